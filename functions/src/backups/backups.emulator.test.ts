import {randomBytes, randomUUID} from 'node:crypto';
import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';
import range from 'lodash/range';
import times from 'lodash/times';
import {generateProject} from '../../../dev/sample/generateProject';
import {
  buildLut,
  buildTake,
  buildTemplate,
} from '../../../dev/testing/builders';
import {CHILD_TABLES} from '../../../domain/rows';
import {getBackupChunks, getProjects} from '../shared/collections';
import {setUpSuite} from '../testing/setUpSuite';
import {getOutcome} from '../testing/testCalls';
import {
  addMember,
  fetchProject,
  fetchRows,
  seedProject,
  seedRows,
} from '../testing/testProjects';
import {seedRateLimit} from '../testing/testRateLimits';
import {
  createSubscriber,
  createTestUser,
  setSubscriptionStatus,
} from '../testing/testUsers';

setUpSuite();

let owner;
let projectId;
let newProjectId;
beforeEach(async () => {
  owner = await createTestUser();
  projectId = await seedProject(owner.id);
  newProjectId = randomUUID();
});

const seedTake = async (overrides = {}) => {
  const take = buildTake({projectId, ownerId: owner.id, ...overrides});
  await seedRows({takes: [take]});
  return take;
};
const updateProject = fields => getProjects().doc(projectId).update(fields);
const backUpProject = () => owner.callFunction('backupProject', {projectId});
const listBackups = async (user = owner) =>
  (await user.callFunction('listBackups', {})).backups;
const restoreBackup = ({id}, user = owner) =>
  user.callFunction('restoreBackup', {backupId: id, newProjectId});
const runRoundTrip = async () => restoreBackup(await backUpProject());

describe('backupProject', () => {
  it('lists the backup with its count of live takes', async () => {
    await seedTake();
    await seedTake({deletedAt: 1});
    const backup = await backUpProject();
    expect(await listBackups()).toEqual([
      {
        id: backup.id,
        projectId,
        projectName: 'Proj',
        isProjectDeleted: false,
        takeCount: 1,
        createdAt: backup.createdAt,
      },
    ]);
  });

  it('keeps the latest 7, newest first', async () => {
    for (const takeNumber of range(1, 9)) {
      await seedTake({takeNumber});
      await backUpProject();
    }
    const takeCounts = (await listBackups()).map(({takeCount}) => takeCount);
    expect(takeCounts).toEqual([8, 7, 6, 5, 4, 3, 2]);
  });

  it('replaces the backup of an unchanged project, with its chunks', async () => {
    const firstBackup = await backUpProject();
    const secondBackup = await backUpProject();
    expect(await listBackups()).toEqual([secondBackup]);
    expect((await getBackupChunks(firstBackup.id).get()).size).toBe(0);
  });

  it('refuses a participant', async () => {
    await setSubscriptionStatus(owner, 'active');
    const writer = await addMember(owner, projectId, 'write');
    const call = writer.callFunction('backupProject', {projectId});
    expect(await getOutcome(call)).toBe('notOwner');
  });

  it('allows 30 requests an hour', async () => {
    await seedRateLimit('backups', owner.id, 30);
    expect(await getOutcome(backUpProject())).toBe('rateLimited');
  });
});

describe('listBackups', () => {
  it('marks the backups of a deleted project', async () => {
    await backUpProject();
    await updateProject({deletedAt: 1});
    expect(await listBackups()).toMatchObject([{isProjectDeleted: true}]);
  });

  it('leaves out other users’ backups', async () => {
    await backUpProject();
    expect(await listBackups(await createTestUser())).toEqual([]);
  });
});

describe('restoreBackup', () => {
  it('restores every row of a project with 10,000 takes', async () => {
    const generated = generateProject({takeCount: 10_000, userId: owner.id});
    projectId = generated.projectId;
    await seedRows(generated.rows);

    await runRoundTrip();

    for (const table of CHILD_TABLES.filter(name => name !== 'templates')) {
      const expectedRows = generated.rows[table].map(row => ({
        ...row,
        projectId: newProjectId,
      }));
      expect(keyBy(await fetchRows(newProjectId, table), 'id')).toEqual(
        keyBy(expectedRows, 'id'),
      );
    }
  }, 300_000);

  it('restores a backup of several chunks', async () => {
    const takes = times(1300, () =>
      buildTake({
        projectId,
        ownerId: owner.id,
        notes: randomBytes(750).toString('base64'),
      }),
    );
    await seedRows({takes});
    const backup = await backUpProject();

    await restoreBackup(backup);

    expect((await getBackupChunks(backup.id).get()).size).toBe(2);
    expect(await fetchRows(newProjectId, 'takes')).toHaveLength(1300);
  });

  it('restores the latest version of a take, as the owner’s', async () => {
    const {id} = await seedTake({notes: 'first', updatedAt: 1});
    await seedTake({
      id,
      notes: 'last',
      updatedAt: 2,
      ownerId: 'unit-2',
      authorId: 'unit-2',
    });
    await runRoundTrip();
    expect(await fetchRows(newProjectId, 'takes')).toMatchObject([
      {id, notes: 'last', ownerId: owner.id, authorId: 'unit-2'},
    ]);
  });

  it('restores the mail template under the new project’s id', async () => {
    const template = buildTemplate({
      projectId,
      ownerId: owner.id,
      subject: 'Day {day}',
    });
    await seedRows({templates: [template]});
    await runRoundTrip();
    expect(await fetchRows(newProjectId, 'templates')).toMatchObject([
      {id: newProjectId, subject: 'Day {day}'},
    ]);
  });

  it('restores the logo under a key of its own', async () => {
    const baseRow = omit(buildLut({projectId, ownerId: owner.id}), 'name');
    await seedRows({logoFiles: [{...baseRow, jpegBase64: '/9j/'}]});
    await updateProject({logoKey: baseRow.id});

    await runRoundTrip();

    const {logoKey} = await fetchProject(newProjectId);
    expect(logoKey).not.toBe(baseRow.id);
    expect(await fetchRows(newProjectId, 'logoFiles')).toMatchObject([
      {id: logoKey, jpegBase64: '/9j/'},
    ]);
  });

  it('does not share the copy', async () => {
    await updateProject({memberIds: ['unit-2'], writerIds: [], isShared: true});
    await runRoundTrip();
    expect(await fetchProject(newProjectId)).not.toHaveProperty('memberIds');
  });

  it.each([
    ['Proj', 'Proj (restored)'],
    ['🎬'.repeat(40), `${'🎬'.repeat(34)} (restored)`],
  ])('names the copy of the live project %s', async (name, expectedName) => {
    await updateProject({name});
    await runRoundTrip();
    expect((await fetchProject(newProjectId)).name).toBe(expectedName);
  });

  it('restores a deleted project as live, under its own name', async () => {
    await updateProject({deletedAt: 1});
    await runRoundTrip();
    expect(await fetchProject(newProjectId)).toMatchObject({
      name: 'Proj',
      deletedAt: null,
    });
  });

  it('gives the project its owner only when every take is stored', async () => {
    await seedTake();
    await runRoundTrip();
    const project = await getProjects().doc(newProjectId).get();
    const [take] = (await project.ref.collection('takes').get()).docs;
    expect(project.get('syncedAt') > take.get('syncedAt')).toBe(true);
  });

  it('gives rows that the owner can edit', async () => {
    await seedTake();
    await runRoundTrip();
    const [take] = await fetchRows(newProjectId, 'takes');
    await owner.remoteStore.writeRows([
      {table: 'takes', row: {...take, circled: true}},
    ]);
    expect(await fetchRows(newProjectId, 'takes')).toMatchObject([
      {circled: true},
    ]);
  });

  it('keeps edits to the copy when the call is retried', async () => {
    const take = await seedTake();
    const backup = await backUpProject();
    await restoreBackup(backup);
    await seedTake({...take, projectId: newProjectId, notes: 'edited'});

    await restoreBackup(backup);

    expect(await fetchRows(newProjectId, 'takes')).toMatchObject([
      {notes: 'edited'},
    ]);
  });

  it('resumes an interrupted restore', async () => {
    await getProjects()
      .doc(newProjectId)
      .set({hiddenOwnerId: owner.id, hiddenAt: Date.now()});
    await runRoundTrip();
    expect((await fetchProject(newProjectId)).ownerId).toBe(owner.id);
  });

  it('refuses another user’s backup', async () => {
    const call = restoreBackup(await backUpProject(), await createSubscriber());
    expect(await getOutcome(call)).toBe('backupNotFound');
  });

  it('refuses another user’s project as the target', async () => {
    newProjectId = await seedProject('other-user');
    expect(await getOutcome(runRoundTrip())).toBe('invalidRequest');
  });
});
