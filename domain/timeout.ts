import {ServerError} from './serverApi';

/** Rejects with a `timeout` `ServerError` unless `request` settles in time. */
export const withTimeout = <Result>(
  request: Promise<Result>,
  timeoutMs: number,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () =>
        reject(
          new ServerError('timeout', `Request exceeded timeoutMs=${timeoutMs}`),
        ),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
