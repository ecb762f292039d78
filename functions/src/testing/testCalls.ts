import countBy from 'lodash/countBy';
import times from 'lodash/times';
import {getTestBackend} from '../../../dev/testing/testBackend';
import type {InboxMessage} from '../../../dev/devApi';
import {getServerErrorReason} from '../../../domain/serverApi';

/** Resolves to `success`, or to the reason of the call's `ServerError`. */
export const getOutcome = (call: Promise<unknown>): Promise<string> =>
  call.then(() => 'success', getServerErrorReason);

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
