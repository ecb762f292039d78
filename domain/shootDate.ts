import {format} from 'date-fns/format';
import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';

/** The local calendar date of `instant`, as `yyyy-MM-dd`. */
export const toShootDate = (instant: Date | number): string =>
  format(instant, 'yyyy-MM-dd');

/** Local noon, which exists on every date whatever the daylight saving rule. */
export const parseShootDate = (date: string): Date =>
  parseISO(`${date}T12:00:00`);

export const isShootDate = (text: string): boolean =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseShootDate(text));

/** `pattern` is a date-fns pattern; the default gives `Thu 14 Jan 2027`. */
export const formatShootDate = (
  date: string,
  pattern = 'EEE d MMM yyyy',
): string => format(parseShootDate(date), pattern);
