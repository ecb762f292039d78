import {buildTake} from '../../dev/testing/builders';
import {RequestDeniedError} from '../../services/RemoteStore';
import {
  closeTestClients,
  createTestUser,
} from '../../functions/src/testing/testUsers';
import {getOutcome} from '../../functions/src/testing/testCalls';

let user;
beforeEach(async () => {
  user = await createTestUser();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await closeTestClients();
});

const waitForUser = () =>
  new Promise(resolve => user.auth.subscribeToUser(resolve));

it('emits the signed-in user', async () => {
  expect(await waitForUser()).toEqual({id: user.id, email: user.email});
});

it('emits null after sign-out', async () => {
  await user.auth.signOut();
  expect(await waitForUser()).toBeNull();
});

it('sends no ID token after sign-out', async () => {
  await user.auth.signOut();
  expect(await getOutcome(user.callFunction('getRenewal', {}))).toBe(
    'unauthenticated',
  );
});

it('reports a function as unreachable when fetch fails', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  expect(await getOutcome(user.callFunction('getServerTime', {}))).toBe(
    'unreachable',
  );
});

it('keeps the rows of a failed write out of the device log', async () => {
  const consoleSpies = ['log', 'info', 'warn', 'error'].map(method =>
    jest.spyOn(console, method).mockImplementation(),
  );
  const row = buildTake({ownerId: user.id, notes: 'Confidential note'});

  await expect(
    user.remoteStore.writeRows([{table: 'takes', row}]),
  ).rejects.toThrow(RequestDeniedError);

  const loggedText = JSON.stringify(consoleSpies.map(spy => spy.mock.calls));
  expect(loggedText).not.toContain('Confidential note');
});
