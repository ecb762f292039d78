import {randomUUID} from 'node:crypto';
import {CHILD_TABLES} from '../../domain/rows';
import {
  buildRowDocument,
  CALLERS,
  findAllowedCallers,
  seedDocuments,
  seedSharedProject,
  setUpRulesEnvironment,
} from './testing/rulesEnvironment';

setUpRulesEnvironment();

const MEMBERS = ['owner', 'writer', 'reader'];
const SIGNED_IN_CALLERS = CALLERS.filter(caller => caller !== 'signedOut');

const findReaders = path => findAllowedCallers(store => store.doc(path).get());
const findListers = path =>
  findAllowedCallers(store => store.collection(path).get());
const findDeleters = path =>
  findAllowedCallers(store => store.doc(path).delete());
const findWriters = buildDocument =>
  findAllowedCallers((store, caller) => {
    const {path, data} = buildDocument(caller);
    return store.doc(path).set(data, {merge: true});
  });

let projectId;
beforeAll(async () => {
  projectId = await seedSharedProject();
});

describe('users', () => {
  it('is read by that user only', async () => {
    expect(await findReaders('users/reader')).toEqual(['reader']);
  });

  it('is listed by nobody', async () => {
    expect(await findListers('users')).toEqual([]);
  });

  it('is created by nobody', async () => {
    expect(await findWriters(() => ({path: 'users/new', data: {}}))).toEqual(
      [],
    );
  });

  it('lets nobody grant themselves a subscription', async () => {
    const writers = await findWriters(caller => ({
      path: `users/${caller}`,
      data: {subscriptionStatus: 'active'},
    }));
    expect(writers).toEqual([]);
  });

  it('is deleted by nobody', async () => {
    expect(await findDeleters('users/reader')).toEqual([]);
  });
});

describe('projects', () => {
  it('is read by the owner and active participants', async () => {
    expect(await findReaders(`projects/${projectId}`)).toEqual(MEMBERS);
  });

  it('is listed without a filter by nobody', async () => {
    expect(await findListers('projects')).toEqual([]);
  });

  it('is listed by ownerId by that user only', async () => {
    const callers = await findAllowedCallers(store =>
      store.collection('projects').where('ownerId', '==', 'owner').get(),
    );
    expect(callers).toEqual(['owner']);
  });

  it('is listed by memberIds by that user only', async () => {
    const callers = await findAllowedCallers(store =>
      store
        .collection('projects')
        .where('memberIds', 'array-contains', 'reader')
        .get(),
    );
    expect(callers).toEqual(['reader']);
  });

  it('is created by any signed-in user', async () => {
    const writers = await findWriters(caller =>
      buildRowDocument('projects', randomUUID(), caller),
    );
    expect(writers).toEqual(SIGNED_IN_CALLERS);
  });

  it('is updated by the owner only', async () => {
    const writers = await findWriters(caller =>
      buildRowDocument('projects', projectId, caller, {name: 'Renamed'}),
    );
    expect(writers).toEqual(['owner']);
  });

  it('is deleted by nobody', async () => {
    expect(await findDeleters(`projects/${projectId}`)).toEqual([]);
  });
});

describe.each(CHILD_TABLES)('%s', table => {
  const expectedWriters = ['recipients', 'templates', 'logoFiles'].includes(
    table,
  )
    ? ['owner']
    : ['owner', 'writer'];
  const seedVersions = async () => {
    const versions = new Map(
      CALLERS.map(caller => [
        caller,
        buildRowDocument(table, projectId, caller),
      ]),
    );
    await seedDocuments([...versions.values()]);
    return versions;
  };

  it('is created by those with write permission', async () => {
    const writers = await findWriters(caller =>
      buildRowDocument(table, projectId, caller),
    );
    expect(writers).toEqual(expectedWriters);
  });

  it('is updated by those with write permission', async () => {
    const versions = await seedVersions();
    const writers = await findWriters(caller => versions.get(caller));
    expect(writers).toEqual(expectedWriters);
  });

  it('lets nobody else update a user’s version', async () => {
    const {path, data} = (await seedVersions()).get('owner');
    const writers = await findWriters(caller => ({
      path,
      data: {...data, ownerId: caller},
    }));
    expect(writers).toEqual(['owner']);
  });

  it('is read by the owner and active participants', async () => {
    const {path} = (await seedVersions()).get('owner');
    expect(await findReaders(path)).toEqual(MEMBERS);
  });

  it('is listed by the owner and active participants', async () => {
    expect(await findListers(`projects/${projectId}/${table}`)).toEqual(
      MEMBERS,
    );
  });

  it('is listed across projects by nobody', async () => {
    const callers = await findAllowedCallers(store =>
      store.collectionGroup(table).get(),
    );
    expect(callers).toEqual([]);
  });

  it('is deleted by nobody', async () => {
    const versions = await seedVersions();
    const callers = await findAllowedCallers((store, caller) =>
      store.doc(versions.get(caller).path).delete(),
    );
    expect(callers).toEqual([]);
  });
});

describe('participants', () => {
  const getPath = id => `projects/${projectId}/participants/${id}`;

  it.each([
    ['writer', ['owner', 'writer']],
    ['removed', ['owner', 'removed']],
    ['invited', ['owner']],
  ])('lets the %s record be read by %j', async (id, expectedReaders) => {
    expect(await findReaders(getPath(id))).toEqual(expectedReaders);
  });

  it('is listed by the owner only', async () => {
    const listers = await findListers(`projects/${projectId}/participants`);
    expect(listers).toEqual(['owner']);
  });

  it('is created by nobody, even in the shape of a row', async () => {
    const writers = await findWriters(caller => {
      const {path, data} = buildRowDocument('luts', projectId, caller);
      return {path: path.replace('/luts/', '/participants/'), data};
    });
    expect(writers).toEqual([]);
  });

  it('lets nobody raise a permission', async () => {
    const writers = await findWriters(() => ({
      path: getPath('reader'),
      data: {permission: 'write'},
    }));
    expect(writers).toEqual([]);
  });

  it('is deleted by nobody', async () => {
    expect(await findDeleters(getPath('reader'))).toEqual([]);
  });
});

describe.each([
  'signInCodes',
  'rateLimits',
  'usedTrials',
  'invites',
  'backups',
  'backups/backup-1/chunks',
  'backupQueue',
  'jobCursors',
])('%s', collection => {
  const path = `${collection}/owner`;
  const data = {ownerId: 'owner'};
  beforeAll(() => seedDocuments([{path, data}]));

  it.each([
    ['read', () => findReaders(path)],
    ['list', () => findListers(collection)],
    ['create', () => findWriters(() => ({path: `${collection}/new`, data}))],
    ['update', () => findWriters(() => ({path, data}))],
    ['delete', () => findDeleters(path)],
  ])('denies %s to everybody', async (_operation, findCallers) => {
    expect(await findCallers()).toEqual([]);
  });
});

describe('a tombstoned project', () => {
  let deletedId;
  beforeAll(async () => {
    deletedId = await seedSharedProject({deletedAt: 1});
  });

  it('shows its tombstone to participants', async () => {
    expect(await findReaders(`projects/${deletedId}`)).toEqual(MEMBERS);
  });

  it('has its rows read by the owner only', async () => {
    expect(await findListers(`projects/${deletedId}/takes`)).toEqual(['owner']);
  });

  it('has its rows written by the owner only', async () => {
    const writers = await findWriters(caller =>
      buildRowDocument('takes', deletedId, caller),
    );
    expect(writers).toEqual(['owner']);
  });
});

describe('a project hidden for a restore or an erasure', () => {
  const hiddenId = randomUUID();
  beforeAll(() =>
    seedDocuments([
      {
        path: `projects/${hiddenId}`,
        data: {hiddenOwnerId: 'owner', hiddenAt: 1},
      },
    ]),
  );

  it('is read by nobody', async () => {
    expect(await findReaders(`projects/${hiddenId}`)).toEqual([]);
  });

  it('has its rows read by nobody', async () => {
    expect(await findListers(`projects/${hiddenId}/takes`)).toEqual([]);
  });

  it.each(['projects', 'takes'])('has %s written by nobody', async table => {
    const writers = await findWriters(caller =>
      buildRowDocument(table, hiddenId, caller),
    );
    expect(writers).toEqual([]);
  });
});
