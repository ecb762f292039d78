import {FirebaseError} from 'firebase/app';
import {runServerRequest} from './runServerRequest';

afterEach(() => jest.useRealTimers());

const rejectRequest = error => runServerRequest(() => Promise.reject(error));

it('returns the result of the request', async () => {
  expect(await runServerRequest(async () => 'reply')).toBe('reply');
});

it('times out after 15 s when the SDK never settles', async () => {
  jest.useFakeTimers();
  const onRejected = jest.fn();
  runServerRequest(() => new Promise(() => {})).catch(onRejected);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onRejected).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalledWith(
    expect.objectContaining({reason: 'timeout'}),
  );
});

it.each([
  ['functions/internal', 'unreachable'],
  ['functions/deadline-exceeded', 'timeout'],
  ['functions/not-found', 'unknown'],
  ['auth/network-request-failed', 'unreachable'],
  ['auth/user-token-expired', 'unauthenticated'],
  ['auth/invalid-custom-token', 'unknown'],
])('maps the code %s to %s', async (code, reason) => {
  await expect(
    rejectRequest(new FirebaseError(code, '')),
  ).rejects.toMatchObject({reason});
});

it.each([
  ['mailFailed', 'mailFailed'],
  ['addedInALaterVersion', 'unknown'],
])('maps the sent reason %s to %s', async (sentReason, reason) => {
  const error = Object.assign(new FirebaseError('functions/unavailable', ''), {
    details: {reason: sentReason},
  });
  await expect(rejectRequest(error)).rejects.toMatchObject({reason});
});

it('maps any other error to unknown', async () => {
  await expect(rejectRequest(new TypeError('x'))).rejects.toMatchObject({
    reason: 'unknown',
  });
});
