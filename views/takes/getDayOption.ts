import type {SheetOption} from '../../components/OptionSheet';
import type {ShootDay} from '../../domain/rows';
import {formatShootDate} from '../../domain/shootDate';
import {formatDayName} from '../days/formatDayName';

export const getDayOption = (day: ShootDay): SheetOption<string> => ({
  value: day.id,
  label: formatDayName(day),
  detail: formatShootDate(day.date),
});
