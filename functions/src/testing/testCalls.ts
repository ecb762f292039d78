import countBy from 'lodash/countBy';
import times from 'lodash/times';
import {getTestBackend} from '../../../dev/testing/testBackend';
import type {InboxMessage} from '../../../dev/devApi';

/** Resolves to `success`, or to the reason of a `ServerError` or `HttpsError`. */
export const getOutcome = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'success',
    error => error.reason ?? error.details?.reason ?? String(error),
  );

/**
 * Call the handler in this process, with `run`. The emulator starts a process
 * for each parallel request, which takes seconds and staggers them.
 */
export const countParallelOutcomes = async (
  callCount: number,
  sendCall: () => Promise<unknown>,
): Promise<Record<string, number>> =>
  countBy(await Promise.all(times(callCount, () => getOutcome(sendCall()))));

export const readLatestMail = async (to: string): Promise<InboxMessage> => {
  const [message] = await getTestBackend().devApi.listMessages({to});
  if (!message) {
    throw new Error(`The inbox has no message to ${to}`);
  }
  return message;
};
