import {setUpSuite} from '../testing/setUpSuite';
import {getOutcome} from '../testing/testCalls';
import {
  addMember,
  fetchParticipant,
  fetchProject,
  inviteAddress,
  seedProject,
} from '../testing/testProjects';
import {
  createSubscriber,
  createTestUser,
  setSubscriptionStatus,
} from '../testing/testUsers';

setUpSuite();

let owner;
let projectId;
let writer;
let reader;
beforeEach(async () => {
  owner = await createSubscriber();
  projectId = await seedProject(owner.id);
  writer = await addMember(owner, projectId, 'write');
  reader = await addMember(owner, projectId, 'read');
});

const setPermission = ({participantId}, permission) =>
  owner.callFunction('setPermission', {projectId, participantId, permission});
const removeParticipant = ({participantId}) =>
  owner.callFunction('removeParticipant', {projectId, participantId});

describe('setPermission', () => {
  it('raises a reader to a writer', async () => {
    await setPermission(reader, 'write');
    expect((await fetchProject(projectId)).writerIds).toEqual([
      writer.id,
      reader.id,
    ]);
    expect((await fetchParticipant(projectId, reader.email)).permission).toBe(
      'write',
    );
  });

  it('lowers a permission without a subscription', async () => {
    await setSubscriptionStatus(owner, 'expired');
    await setPermission(writer, 'read');
    expect(await fetchProject(projectId)).toMatchObject({
      memberIds: [writer.id, reader.id],
      writerIds: [],
    });
  });

  it('needs a subscription to raise a permission', async () => {
    await setSubscriptionStatus(owner, 'expired');
    expect(await getOutcome(setPermission(reader, 'write'))).toBe(
      'subscriptionRequired',
    );
  });

  it('does not bring a removed participant back', async () => {
    await removeParticipant(reader);
    expect(await getOutcome(setPermission(reader, 'read'))).toBe(
      'participantNotFound',
    );
  });
});

describe('removeParticipant', () => {
  it('removes that participant only, also when retried', async () => {
    await removeParticipant(writer);
    await removeParticipant(writer);
    expect(await fetchProject(projectId)).toMatchObject({
      memberIds: [reader.id],
      writerIds: [],
      isShared: true,
    });
  });

  it('works without a subscription', async () => {
    await setSubscriptionStatus(owner, 'expired');
    await removeParticipant(writer);
    expect((await fetchParticipant(projectId, writer.email)).status).toBe(
      'removed',
    );
  });

  it('lets the owner invite the person again', async () => {
    await removeParticipant(writer);
    const token = await inviteAddress(owner, projectId, writer.email, 'write');
    await writer.callFunction('acceptInvite', {token});
    expect((await fetchProject(projectId)).writerIds).toEqual([writer.id]);
  });
});

it('stopSharing removes everybody, also when retried', async () => {
  await owner.callFunction('stopSharing', {projectId});
  await owner.callFunction('stopSharing', {projectId});
  expect(await fetchProject(projectId)).toMatchObject({
    memberIds: [],
    writerIds: [],
    isShared: false,
  });
});

describe('leaveProject', () => {
  it('removes the caller, also when retried', async () => {
    await writer.callFunction('leaveProject', {projectId});
    await writer.callFunction('leaveProject', {projectId});
    expect(await fetchProject(projectId)).toMatchObject({
      memberIds: [reader.id],
      writerIds: [],
    });
  });

  it('refuses the owner', async () => {
    const call = owner.callFunction('leaveProject', {projectId});
    expect(await getOutcome(call)).toBe('invalidRequest');
  });
});

describe.each(['setPermission', 'removeParticipant', 'stopSharing'])(
  '%s',
  name => {
    const getCallerOutcome = caller =>
      getOutcome(
        caller.callFunction(name, {
          projectId,
          participantId: reader.participantId,
          permission: 'write',
        }),
      );

    it('refuses a participant', async () => {
      expect(await getCallerOutcome(writer)).toBe('notOwner');
    });

    it('hides the project from an outsider', async () => {
      expect(await getCallerOutcome(await createTestUser())).toBe(
        'projectNotFound',
      );
    });
  },
);
