import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK_HOST} from '../../../dev/backendAddress';
import {getInvites} from '../shared/collections';
import {requestCode} from '../signIn/requestCode';
import {setUpSuite} from '../testing/setUpSuite';
import {
  fetchParticipant,
  inviteAddress,
  seedProject,
} from '../testing/testProjects';
import {createAddress, createSubscriber} from '../testing/testUsers';
import {createInvite} from './createInvite';

// These handlers run in this process, against an SMTP server that refuses mail.
jest.mock('firebase-functions/logger');
setUpSuite();

const MAIL_FAILURE = {details: {reason: 'mailFailed'}};
const onRcptTo = jest.fn((_address, _session, callback) =>
  callback(new Error('Mailbox unavailable')),
);
const smtpServer = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo,
});

beforeAll(() => once(smtpServer.listen(0, LOOPBACK_HOST), 'listening'));
afterAll(() => new Promise(resolve => smtpServer.close(resolve)));

let owner;
let projectId;
let email;
beforeEach(async () => {
  Object.assign(process.env, {
    SMTP_PORT: String(smtpServer.server.address().port),
    SMTP_SECURITY: 'none',
  });
  onRcptTo.mockClear();
  owner = await createSubscriber();
  projectId = await seedProject(owner.id);
  email = createAddress();
});

const runCreateInvite = () =>
  createInvite.run({
    auth: {uid: owner.id},
    data: {projectId, email, permission: 'write'},
  });

it('reports a code mail that was refused', async () => {
  await expect(requestCode.run({data: {email}})).rejects.toMatchObject(
    MAIL_FAILURE,
  );
  expect(onRcptTo).toHaveBeenCalledTimes(1);
});

it('sends nothing in plain text when STARTTLS is required', async () => {
  process.env.SMTP_SECURITY = 'starttls';
  await expect(requestCode.run({data: {email}})).rejects.toMatchObject(
    MAIL_FAILURE,
  );
  expect(onRcptTo).not.toHaveBeenCalled();
});

it('leaves nothing behind when an invite mail is refused', async () => {
  await expect(runCreateInvite()).rejects.toMatchObject(MAIL_FAILURE);

  const invites = await getInvites().where('projectId', '==', projectId).get();
  expect(invites.size).toBe(0);
  expect(await fetchParticipant(projectId, email)).toBeUndefined();
});

it('keeps the earlier invite when a resend is refused', async () => {
  await inviteAddress(owner, projectId, email, 'read');
  const participant = await fetchParticipant(projectId, email);

  await expect(runCreateInvite()).rejects.toMatchObject(MAIL_FAILURE);

  expect(await fetchParticipant(projectId, email)).toEqual(participant);
});
