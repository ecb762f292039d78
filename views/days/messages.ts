import {MAX_LENGTH, RANGES} from '../../domain/limits';
import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('days', {
  emptyTitle: 'No shoot days yet',
  emptyMessage:
    'Takes and reports are filed by shoot day. A night shoot keeps its day past midnight.',
  add: 'Add day',
  name: 'Day {dayNumber}',
  nameWithUnit: 'Day {dayNumber} · {unitName}',
  currentDate: '{date} · Current',
  guide: 'Adding a second unit',
  newTitle: 'New day',
  dayNumber: 'Day number',
  date: 'Date',
  unitName: 'Unit',
  unitHint: 'Each unit counts its own days.',
  secondUnit: '2nd Unit',
  delete: 'Delete day',
  dayNumberInvalid: `Enter a whole number from ${RANGES.dayNumber.min} to ${RANGES.dayNumber.max}.`,
  dayNumberTaken: 'This unit has already used Day {value}.',
  dateInvalid: 'Choose a date.',
  unitNameRequired: 'Name the unit, such as Main.',
  unitNameTooLong: `Keep the unit to ${MAX_LENGTH.name} characters.`,
});
