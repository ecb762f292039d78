import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import type {DocumentReference, Transaction} from 'firebase-admin/firestore';
import {ServerError} from '../../../domain/serverApi';
import {getRateLimitLogs} from './collections';
import type {RateLimitLog} from './collections';
import {hashText} from './hashText';

const RATE_LIMITS = {
  codeRequests: {maxCount: 10, windowMs: millisecondsInHour},
  codeFailures: {maxCount: 20, windowMs: millisecondsInDay},
  invites: {maxCount: 50, windowMs: millisecondsInDay},
  backups: {maxCount: 30, windowMs: millisecondsInHour},
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;

export const getRateLimitLog = (
  name: RateLimitName,
  subject: string,
): DocumentReference<RateLimitLog> =>
  getRateLimitLogs().doc(`${name}-${hashText(subject)}`);

/**
 * Counts one event for `subject` (an address or a user id) in a sliding window,
 * or throws `rateLimited`. It writes, so call it after the transaction's reads.
 */
export const consumeRateLimit = async (
  transaction: Transaction,
  name: RateLimitName,
  subject: string,
  now: number,
): Promise<void> => {
  const {maxCount, windowMs} = RATE_LIMITS[name];
  const reference = getRateLimitLog(name, subject);
  const log = (await transaction.get(reference)).data();
  const eventTimes = (log?.eventTimes ?? []).filter(
    time => time > now - windowMs,
  );
  if (eventTimes.length >= maxCount) {
    throw new ServerError(
      'rateLimited',
      `Rate limit "${name}" allows ${maxCount} events in ${windowMs} ms`,
    );
  }
  transaction.set(reference, {
    eventTimes: [...eventTimes, now],
    deleteAt: Timestamp.fromMillis(now + windowMs),
  });
};

/** Takes back the event that `consumeRateLimit` counted at `eventTime`. */
export const refundRateLimit = (
  transaction: Transaction,
  name: RateLimitName,
  subject: string,
  eventTime: number,
): void => {
  transaction.update(getRateLimitLog(name, subject), {
    eventTimes: FieldValue.arrayRemove(eventTime),
  });
};
