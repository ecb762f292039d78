import {format} from 'date-fns/format';

export const formatPeriodEnd = (time: number): string =>
  format(time, 'd MMMM yyyy');
