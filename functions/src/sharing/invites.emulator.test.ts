import {randomUUID} from 'node:crypto';
import {millisecondsInDay} from 'date-fns/constants';
import {getInvites, getProjects} from '../shared/collections';
import {hashText} from '../shared/hashText';
import {setUpSuite} from '../testing/setUpSuite';
import {getOutcome, readLatestMail} from '../testing/testCalls';
import {
  addMember,
  fetchParticipant,
  fetchProject,
  inviteAddress,
  seedProject,
} from '../testing/testProjects';
import {seedRateLimit} from '../testing/testRateLimits';
import {
  createSubscriber,
  createTestClient,
  setSubscriptionStatus,
} from '../testing/testUsers';

setUpSuite();

let owner;
let invitee;
let projectId;
beforeEach(async () => {
  [owner, invitee] = await Promise.all([
    createSubscriber(),
    createSubscriber(),
  ]);
  projectId = await seedProject(owner.id);
});

const sendInvite = (permission?) =>
  inviteAddress(owner, projectId, invitee.email, permission);
const getInviteOutcome = (overrides = {}, caller = owner) =>
  getOutcome(
    caller.callFunction('createInvite', {
      projectId,
      email: invitee.email,
      permission: 'read',
      ...overrides,
    }),
  );
const getAcceptOutcome = (token, caller = invitee) =>
  getOutcome(caller.callFunction('acceptInvite', {token}));
const removeInvitee = () =>
  owner.callFunction('removeParticipant', {
    projectId,
    participantId: hashText(invitee.email),
  });

describe('createInvite', () => {
  it('lists the address as invited for 7 days', async () => {
    await sendInvite('write');
    expect(await fetchParticipant(projectId, invitee.email)).toEqual({
      id: expect.any(String),
      projectId,
      userId: null,
      email: invitee.email,
      permission: 'write',
      status: 'invited',
      inviteExpiresAt: expect.closeTo(Date.now() + 7 * millisecondsInDay, -5),
    });
  });

  it('gives no access before the invite is accepted', async () => {
    await sendInvite('write');
    expect(await invitee.remoteStore.fetchProjects(invitee.id)).toEqual([]);
  });

  it('stores the token only as a hash', async () => {
    const token = await sendInvite();
    const {docs} = await getInvites().where('projectId', '==', projectId).get();
    const storedText = JSON.stringify(docs.map(doc => [doc.id, doc.data()]));
    expect(storedText).toContain(hashText(token));
    expect(storedText).not.toContain(token);
  });

  it('links to the invite page, with the token in the fragment', async () => {
    const token = await sendInvite();
    const url = new URL(
      /http\S+/.exec((await readLatestMail(invitee.email)).text)[0],
    );
    expect([url.search, url.hash]).toEqual(['', `#${token}`]);
    expect(await (await fetch(url)).text()).toContain('Open in Rollsheet');
  });

  it('keeps a project’s name as text in the mail', async () => {
    projectId = await seedProject(owner.id, {
      name: '<b>Żółć</b>\r\nBcc: other@example.com',
    });
    await sendInvite();

    const {subject, html} = await readLatestMail(invitee.email);

    expect(subject).toBe(
      'You’re invited to “<b>Żółć</b> Bcc: other@example.com” on Rollsheet',
    );
    expect(html).not.toContain('<b>');
  });

  it.each([
    ['invalidRequest', {email: 'no-domain'}],
    ['invalidRequest', {permission: 'owner'}],
    ['invalidRequest', {projectId: 'a/takes/b'}],
    ['projectNotFound', {projectId: randomUUID()}],
  ])('gives %s for %j', async (expectedOutcome, overrides) => {
    expect(await getInviteOutcome(overrides)).toBe(expectedOutcome);
  });

  it('refuses the owner’s address', async () => {
    expect(await getInviteOutcome({email: owner.email})).toBe('inviteeIsOwner');
  });

  it('refuses an active participant’s address', async () => {
    const {email} = await addMember(owner, projectId, 'read');
    expect(await getInviteOutcome({email})).toBe('alreadyParticipant');
  });

  it('refuses an owner whose subscription has ended', async () => {
    await setSubscriptionStatus(owner, 'expired');
    expect(await getInviteOutcome()).toBe('subscriptionRequired');
  });

  it('refuses a writer', async () => {
    const writer = await addMember(owner, projectId, 'write');
    expect(await getInviteOutcome({}, writer)).toBe('notOwner');
  });

  it('hides the project from an outsider', async () => {
    expect(await getInviteOutcome({}, invitee)).toBe('projectNotFound');
  });

  it('refuses a signed-out caller', async () => {
    expect(await getInviteOutcome({}, createTestClient())).toBe(
      'unauthenticated',
    );
  });

  it('refuses a deleted project', async () => {
    await getProjects().doc(projectId).update({deletedAt: 1});
    expect(await getInviteOutcome()).toBe('projectNotFound');
  });

  it('allows 50 invites a day', async () => {
    await seedRateLimit('invites', owner.id, 49);
    const outcomes = [await getInviteOutcome(), await getInviteOutcome()];
    expect(outcomes).toEqual(['success', 'rateLimited']);
  });
});

describe('acceptInvite', () => {
  it.each(['read', 'write'])('grants %s permission', async permission => {
    await getAcceptOutcome(await sendInvite(permission));
    expect(await fetchProject(projectId)).toMatchObject({
      memberIds: [invitee.id],
      writerIds: permission === 'write' ? [invitee.id] : [],
      isShared: true,
    });
  });

  it('makes the participant active', async () => {
    await getAcceptOutcome(await sendInvite());
    expect(await fetchParticipant(projectId, invitee.email)).toMatchObject({
      userId: invitee.id,
      status: 'active',
      inviteExpiresAt: null,
    });
  });

  it('returns the project to a retry', async () => {
    const token = await sendInvite();
    await getAcceptOutcome(token);
    expect(await invitee.callFunction('acceptInvite', {token})).toEqual({
      projectId,
    });
  });

  it('keeps both of two people who accept at once', async () => {
    const members = await Promise.all([
      addMember(owner, projectId, 'write'),
      addMember(owner, projectId, 'write'),
    ]);
    const {writerIds} = await fetchProject(projectId);
    expect(new Set(writerIds)).toEqual(new Set(members.map(({id}) => id)));
  });

  it('gives an earlier link the permission of the resend', async () => {
    const firstToken = await sendInvite('write');
    await sendInvite('read');
    await getAcceptOutcome(firstToken);
    expect(await fetchProject(projectId)).toMatchObject({
      memberIds: [invitee.id],
      writerIds: [],
    });
  });

  it('refuses an unknown token', async () => {
    expect(await getAcceptOutcome('a'.repeat(43))).toBe('inviteInvalid');
  });

  it('refuses another address', async () => {
    const outcome = await getAcceptOutcome(
      await sendInvite(),
      await createSubscriber(),
    );
    expect(outcome).toBe('inviteAddressMismatch');
  });

  it('refuses an expired invite', async () => {
    const token = await sendInvite();
    await getInvites().doc(hashText(token)).update({expiresAt: Date.now()});
    expect(await getAcceptOutcome(token)).toBe('inviteExpired');
  });

  it('refuses a user without a subscription, and keeps the invite', async () => {
    const token = await sendInvite();
    await setSubscriptionStatus(invitee, 'expired');
    expect(await getAcceptOutcome(token)).toBe('subscriptionRequired');

    await setSubscriptionStatus(invitee, 'active');
    expect(await getAcceptOutcome(token)).toBe('success');
  });

  it('does not let a removed member return with any earlier link', async () => {
    const tokens = [await sendInvite(), await sendInvite()];
    await getAcceptOutcome(tokens[0]);
    await removeInvitee();
    expect(await getAcceptOutcome(tokens[0])).toBe('inviteUsed');
    expect(await getAcceptOutcome(tokens[1])).toBe('inviteUsed');
  });

  it('does not revive a withdrawn link with a new invite', async () => {
    const withdrawnToken = await sendInvite();
    await removeInvitee();
    await sendInvite();
    expect(await getAcceptOutcome(withdrawnToken)).toBe('inviteInvalid');
  });

  it('refuses an invite after Stop sharing', async () => {
    const token = await sendInvite();
    await owner.callFunction('stopSharing', {projectId});
    expect(await getAcceptOutcome(token)).toBe('inviteInvalid');
  });

  it('refuses an invite to a deleted project', async () => {
    const token = await sendInvite();
    await getProjects().doc(projectId).update({deletedAt: 1});
    expect(await getAcceptOutcome(token)).toBe('inviteInvalid');
  });
});
