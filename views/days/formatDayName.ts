import {isSameUnit} from '../../domain/days';
import {MAIN_UNIT_NAME} from '../../domain/rows';
import type {ShootDay} from '../../domain/rows';
import {intl} from '../../i18n/intl';
import {messages} from './messages';

/** `Day 12`, with the unit unless it is the main one. */
export const formatDayName = ({dayNumber, unitName}: ShootDay): string =>
  intl.formatMessage(
    isSameUnit(unitName, MAIN_UNIT_NAME)
      ? messages.name
      : messages.nameWithUnit,
    {dayNumber, unitName},
  );
