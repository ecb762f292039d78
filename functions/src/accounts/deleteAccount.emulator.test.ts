import {randomUUID} from 'node:crypto';
import {getAuth} from 'firebase-admin/auth';
import {buildProject, buildTake} from '../../../dev/testing/builders';
import {RequestDeniedError} from '../../../services/RemoteStore';
import {findBackups} from '../backups/backupStorage';
import {
  getBackupChunks,
  getInvites,
  getProjects,
  getUsers,
} from '../shared/collections';
import {setUpSuite} from '../testing/setUpSuite';
import {getOutcome} from '../testing/testCalls';
import {
  addMember,
  fetchParticipant,
  fetchProject,
  fetchRows,
  seedProject,
  seedRows,
} from '../testing/testProjects';
import {createSubscriber, createTestUser} from '../testing/testUsers';

setUpSuite();

const deleteAccount = user => user.callFunction('deleteAccount', {});

describe('a project’s owner', () => {
  let owner;
  let projectId;
  beforeEach(async () => {
    owner = await createSubscriber();
    projectId = await seedProject(owner.id);
  });

  it('loses the account and its sign-in record', async () => {
    await deleteAccount(owner);
    expect((await getUsers().doc(owner.id).get()).exists).toBe(false);
    expect((await getAuth().getUsers([{uid: owner.id}])).users).toEqual([]);
  });

  it('loses the project with its rows, participants and invites', async () => {
    await seedRows({takes: [buildTake({projectId, ownerId: owner.id})]});
    await addMember(owner, projectId, 'write');

    await deleteAccount(owner);

    const invites = await getInvites()
      .where('projectId', '==', projectId)
      .get();
    expect(await fetchProject(projectId)).toBeUndefined();
    expect(await getProjects().doc(projectId).listCollections()).toEqual([]);
    expect(invites.size).toBe(0);
  });

  it('loses the backups with their chunks', async () => {
    const backup = await owner.callFunction('backupProject', {projectId});
    await deleteAccount(owner);
    expect(await findBackups({ownerId: owner.id})).toEqual([]);
    expect((await getBackupChunks(backup.id).get()).size).toBe(0);
  });

  it('can retry the call', async () => {
    await deleteAccount(owner);
    expect(await getOutcome(deleteAccount(owner))).toBe('success');
  });

  it.each([
    ['the old project', () => projectId],
    ['a new project', randomUUID],
  ])('cannot push %s with the remaining ID token', async (_name, getId) => {
    await deleteAccount(owner);
    const row = buildProject({id: getId(), ownerId: owner.id});
    await expect(
      owner.remoteStore.writeRows([{table: 'projects', row}]),
    ).rejects.toThrow(RequestDeniedError);
  });

  it('cannot start a trial with the remaining ID token', async () => {
    await deleteAccount(owner);
    expect(await getOutcome(owner.billing.purchase('annual'))).toBe(
      'unauthenticated',
    );
  });
});

describe('a participant', () => {
  let projectId;
  let writer;
  beforeEach(async () => {
    const owner = await createSubscriber();
    projectId = await seedProject(owner.id);
    writer = await addMember(owner, projectId, 'write');
  });

  it('leaves the project, and no address behind', async () => {
    await deleteAccount(writer);
    expect(await fetchProject(projectId)).toMatchObject({
      memberIds: [],
      writerIds: [],
    });
    expect(await fetchParticipant(projectId, writer.email)).toBeUndefined();
  });

  it('leaves their takes in the project', async () => {
    const take = buildTake({
      projectId,
      ownerId: writer.id,
      authorId: writer.id,
    });
    await writer.remoteStore.writeRows([{table: 'takes', row: take}]);
    await deleteAccount(writer);
    expect(await fetchRows(projectId, 'takes')).toEqual([take]);
  });
});

describe('a new account for the same address', () => {
  it('gets no second trial', async () => {
    const user = await createTestUser();
    await user.billing.purchase('annual');
    await deleteAccount(user);

    const newUser = await createTestUser(user.email);

    expect(await newUser.billing.getStatus()).toEqual({
      status: 'none',
      currentPeriodEnd: null,
      trialEligible: false,
    });
  });

  it('gets the trial that the first account did not use', async () => {
    const user = await createTestUser();
    await deleteAccount(user);
    const newUser = await createTestUser(user.email);
    expect((await newUser.billing.getStatus()).trialEligible).toBe(true);
  });

  it('is not the account that is still being deleted', async () => {
    const user = await createTestUser();
    await getUsers().doc(user.id).update({isDeleting: true});
    expect((await createTestUser(user.email)).id).not.toBe(user.id);
  });
});
