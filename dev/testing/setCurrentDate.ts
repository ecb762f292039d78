import {parseShootDate} from '../../domain/shootDate';
import {addTestCleanup} from './testCleanups';

/**
 * Moves `Date.now` to noon on `date` for the current test, which therefore never
 * crosses midnight. The clock still advances, and the timers stay real.
 */
export const setCurrentDate = (date: string): void => {
  const getRealTime = Date.now;
  const offsetMs = parseShootDate(date).getTime() - getRealTime();
  Date.now = () => getRealTime() + offsetMs;
  addTestCleanup(async () => {
    Date.now = getRealTime;
  });
};
