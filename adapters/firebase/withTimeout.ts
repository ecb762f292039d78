import {ServerError} from '../../domain/serverApi';

export const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Rejects with the reason `timeout` after `timeoutMs`. The SDK's own timeouts
 * start only once Auth has restored its user, which can take 60 s.
 */
export const withTimeout = <Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new ServerError('timeout', `No reply in ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
