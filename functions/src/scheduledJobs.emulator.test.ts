import {randomBytes, randomUUID} from 'node:crypto';
import {millisecondsInHour} from 'date-fns/constants';
import {getFirestore} from 'firebase-admin/firestore';
import {buildTake} from '../../dev/testing/builders';
import {findOrCreateUser} from './accounts/findOrCreateUser';
import {finishInterruptedWork} from './accounts/finishInterruptedWork';
import {backUpChangedProjects} from './backups/backUpChangedProjects';
import {findBackups} from './backups/backupStorage';
import {
  getBackups,
  getJobCursors,
  getProjects,
  getUsers,
} from './shared/collections';
import {setUpSuite} from './testing/setUpSuite';
import {
  fetchProject,
  fetchRows,
  seedProject,
  seedRows,
} from './testing/testProjects';
import {createAddress} from './testing/testUsers';

// The jobs visit every project, so this suite has an emulator project of its own.
setUpSuite(`demo-jobs-${randomUUID().slice(0, 8)}`);

let ownerId;
let projectId;
beforeEach(async () => {
  process.env.BACKUP_KEY = randomBytes(32).toString('base64');
  for (const collection of await getFirestore().listCollections()) {
    await getFirestore().recursiveDelete(collection);
  }
  ownerId = await findOrCreateUser(createAddress());
  projectId = await seedProject(ownerId);
});

const getFutureTime = hourCount => Date.now() + hourCount * millisecondsInHour;
const seedTake = () => seedRows({takes: [buildTake({projectId, ownerId})]});

describe('backUpChangedProjects', () => {
  const runJob = (hourCount = 1) =>
    backUpChangedProjects(getFutureTime(hourCount));
  const listTakeCounts = async () =>
    (await findBackups({ownerId})).map(({takeCount}) => takeCount);
  /** Undoes the run's advance into the future, so that a later write is scanned. */
  const resetCursor = () =>
    getJobCursors().doc('backups').set({scannedUntil: Date.now()});

  it('backs up a new project', async () => {
    await seedTake();
    await runJob();
    expect(await listTakeCounts()).toEqual([1]);
  });

  it('leaves an unchanged project alone', async () => {
    await runJob();
    const backups = await findBackups({ownerId});
    await runJob(48);
    expect(await findBackups({ownerId})).toEqual(backups);
  });

  it('backs up a changed take once the last backup is a day old', async () => {
    await runJob();
    await resetCursor();
    await seedTake();

    await runJob(23);
    expect(await listTakeCounts()).toEqual([0]);

    await runJob(25);
    expect(await listTakeCounts()).toEqual([1, 0]);
  });

  it('retries a failed backup on the next run', async () => {
    const backupKey = process.env.BACKUP_KEY;
    process.env.BACKUP_KEY = 'c2hvcnQ=';
    await expect(runJob()).rejects.toThrow('1 of 1 jobs failed');

    process.env.BACKUP_KEY = backupKey;
    await runJob(2);

    expect(await listTakeCounts()).toEqual([0]);
  });

  it('backs up the other projects when one fails', async () => {
    await seedProject('user-without-account');
    await expect(runJob()).rejects.toThrow('1 of 2 jobs failed');
    expect(await listTakeCounts()).toEqual([0]);
  });

  it('deletes a backup that was never completed', async () => {
    await getBackups()
      .doc('abandoned')
      .set({ownerId, projectId, createdAt: 1, isComplete: false});
    await runJob();
    expect(await findBackups({ownerId})).toMatchObject([{isComplete: true}]);
  });
});

describe('finishInterruptedWork', () => {
  const hideProject = () =>
    getProjects()
      .doc(projectId)
      .set({hiddenOwnerId: ownerId, hiddenAt: Date.now()});

  it('completes an interrupted account deletion', async () => {
    await getUsers().doc(ownerId).update({isDeleting: true});
    await finishInterruptedWork(Date.now());
    expect(await fetchProject(projectId)).toBeUndefined();
    expect((await getUsers().doc(ownerId).get()).exists).toBe(false);
  });

  it('erases a restore that was abandoned a day ago', async () => {
    await seedTake();
    await hideProject();
    await finishInterruptedWork(getFutureTime(25));
    expect(await fetchRows(projectId, 'takes')).toEqual([]);
  });

  it('leaves a recent restore to its retry', async () => {
    await hideProject();
    await finishInterruptedWork(getFutureTime(23));
    expect(await fetchProject(projectId)).toBeDefined();
  });

  it('leaves an ordinary project alone', async () => {
    await finishInterruptedWork(getFutureTime(25));
    expect(await fetchProject(projectId)).toMatchObject({ownerId});
  });
});
