import {Timestamp} from 'firebase-admin/firestore';
import range from 'lodash/range';
import {getRateLimitLog} from '../shared/rateLimits';
import type {RateLimitName} from '../shared/rateLimits';

/** Records `eventCount` events for `subject`, `ageMs` ago. */
export const seedRateLimit = async (
  name: RateLimitName,
  subject: string,
  eventCount: number,
  ageMs = 0,
): Promise<void> => {
  await getRateLimitLog(name, subject).set({
    eventTimes: range(eventCount).map(index => Date.now() - ageMs - index),
    deleteAt: Timestamp.now(),
  });
};
