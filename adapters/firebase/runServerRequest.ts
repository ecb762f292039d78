import {FirebaseError} from 'firebase/app';
import get from 'lodash/get';
import {SERVER_ERROR_REASONS, ServerError} from '../../domain/serverApi';
import type {ServerErrorReason} from '../../domain/serverApi';
import {withTimeout} from '../../domain/timeout';

export const REQUEST_TIMEOUT_MS = 15_000;

const REASON_BY_ERROR_CODE = new Map<string, ServerErrorReason>([
  // The Functions SDK reports a failed fetch as `internal`. A function's own
  // failure has `details.reason`, which takes precedence.
  ['functions/internal', 'unreachable'],
  ['functions/unavailable', 'unreachable'],
  ['functions/deadline-exceeded', 'timeout'],
  ['functions/unauthenticated', 'unauthenticated'],
  ['auth/network-request-failed', 'unreachable'],
  ['auth/timeout', 'timeout'],
  ['auth/too-many-requests', 'rateLimited'],
  ['auth/user-token-expired', 'unauthenticated'],
  ['auth/user-disabled', 'unauthenticated'],
  // Firestore Lite reports a failed fetch as `unknown`.
  ['unknown', 'unreachable'],
  ['unavailable', 'unreachable'],
  ['deadline-exceeded', 'timeout'],
  ['unauthenticated', 'unauthenticated'],
]);

const toServerError = (error: unknown): ServerError => {
  if (error instanceof ServerError) {
    return error;
  }
  if (!(error instanceof FirebaseError)) {
    return new ServerError('unknown', String(error));
  }
  const sentReason: unknown = get(error, 'details.reason');
  const reason =
    sentReason === undefined
      ? REASON_BY_ERROR_CODE.get(error.code)
      : SERVER_ERROR_REASONS.find(candidate => candidate === sentReason);
  return new ServerError(
    reason ?? 'unknown',
    `${error.code}: ${error.message}`,
  );
};

/**
 * Runs an SDK call and rejects only with a `ServerError`. The timeout is raced,
 * since the SDK's own starts after Auth has restored its user, which can take 60 s.
 */
export const runServerRequest = async <Result>(
  sendRequest: () => Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> => {
  try {
    return await withTimeout(sendRequest(), timeoutMs);
  } catch (error) {
    throw toServerError(error);
  }
};
