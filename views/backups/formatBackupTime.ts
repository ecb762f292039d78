import {format} from 'date-fns/format';

export const formatBackupTime = (time: number): string =>
  format(time, 'EEE d MMM yyyy, HH:mm');
