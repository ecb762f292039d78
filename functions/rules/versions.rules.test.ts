import {millisecondsInMinute} from 'date-fns/constants';
import {randomUUID} from 'node:crypto';
import {
  buildRowDocument,
  canWrite,
  seedDocuments,
  seedSharedProject,
  setUpRulesEnvironment,
} from './testing/rulesEnvironment';

setUpRulesEnvironment();

let projectId;
beforeEach(async () => {
  projectId = await seedSharedProject();
});

describe.each(['projects', 'takes'])('a version in %s', table => {
  const canWriteVersion = overrides =>
    canWrite(
      'owner',
      buildRowDocument(table, projectId, 'owner', {
        id: projectId,
        ...overrides,
      }),
    );

  it.each([
    ['a forged ownerId', {ownerId: 'writer'}],
    ['another projectId', {projectId: 'other'}],
    ['a syncedAt chosen by the client', {syncedAt: new Date()}],
    ['an updatedAt that is not an integer', {updatedAt: '1'}],
    ['a deletedAt that is not an integer', {deletedAt: true}],
  ])('is refused with %s', async (_description, overrides) => {
    expect(await canWriteVersion(overrides)).toBe(false);
  });

  it('is accepted 4 minutes ahead of the server’s clock', async () => {
    const updatedAt = Date.now() + 4 * millisecondsInMinute;
    expect(await canWriteVersion({updatedAt})).toBe(true);
  });

  it('is refused 6 minutes ahead of the server’s clock', async () => {
    const updatedAt = Date.now() + 6 * millisecondsInMinute;
    expect(await canWriteVersion({updatedAt})).toBe(false);
  });

  it('is refused when older than the stored one', async () => {
    const updatedAt = Date.now();
    await canWriteVersion({updatedAt});
    expect(await canWriteVersion({updatedAt: updatedAt - 1})).toBe(false);
  });

  it('is accepted again after a lost acknowledgement', async () => {
    const updatedAt = Date.now();
    await canWriteVersion({updatedAt});
    expect(await canWriteVersion({updatedAt})).toBe(true);
  });

  it('is accepted as a tombstone', async () => {
    expect(await canWriteVersion({deletedAt: Date.now()})).toBe(true);
  });
});

describe('a row', () => {
  it('is refused under a document id of another row', async () => {
    const {path, data} = buildRowDocument('takes', projectId, 'owner');
    const document = {path, data: {...data, id: 'other'}};
    expect(await canWrite('owner', document)).toBe(false);
  });

  it('is refused in an unknown table', async () => {
    const {path, data} = buildRowDocument('luts', projectId, 'owner');
    const document = {path: path.replace('/luts/', '/other/'), data};
    expect(await canWrite('owner', document)).toBe(false);
  });

  it('is refused before its project exists', async () => {
    const document = buildRowDocument('takes', randomUUID(), 'owner');
    expect(await canWrite('owner', document)).toBe(false);
  });

  it('keeps another user’s authorId through an edit', async () => {
    const document = buildRowDocument('takes', projectId, 'writer', {
      authorId: 'owner',
    });
    expect(await canWrite('writer', document)).toBe(true);
  });
});

describe.each([
  {memberIds: ['outsider']},
  {writerIds: ['reader']},
  {isShared: false},
  {hiddenOwnerId: 'outsider'},
])('the server-only field %j', fields => {
  it('is refused on a new project', async () => {
    const document = buildRowDocument(
      'projects',
      randomUUID(),
      'owner',
      fields,
    );
    expect(await canWrite('owner', document)).toBe(false);
  });

  it('is refused in the owner’s update', async () => {
    const document = buildRowDocument('projects', projectId, 'owner', fields);
    expect(await canWrite('owner', document)).toBe(false);
  });
});

describe('a new project', () => {
  it('is refused for another user', async () => {
    const document = buildRowDocument('projects', randomUUID(), 'owner');
    expect(await canWrite('outsider', document)).toBe(false);
  });

  it('is refused with the ID token of a deleted account', async () => {
    const document = buildRowDocument('projects', randomUUID(), 'deleted');
    expect(await canWrite('deleted', document)).toBe(false);
  });

  it('is refused while the account is being deleted', async () => {
    await seedDocuments([{path: 'users/deleting', data: {isDeleting: true}}]);
    const document = buildRowDocument('projects', randomUUID(), 'deleting');
    expect(await canWrite('deleting', document)).toBe(false);
  });
});
