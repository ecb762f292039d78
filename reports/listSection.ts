import uniq from 'lodash/uniq';
import {isSameUnit} from '../domain/days';
import {joinParts} from '../domain/joinParts';
import {MAIN_UNIT_NAME} from '../domain/rows';
import type {ShootDay} from '../domain/rows';
import {formatShootDate} from '../domain/shootDate';
import type {ReportFile} from './planReport';
import type {LabeledValue, ReportSection, Table} from './table';

/** `12`, or `3 (Second Unit)`. */
export const formatDayNumber = ({dayNumber, unitName}: ShootDay): string =>
  isSameUnit(unitName, MAIN_UNIT_NAME)
    ? `${dayNumber}`
    : `${dayNumber} (${unitName})`;

/** `first–last`, or one value when both are equal. */
export const formatRange = (
  values: readonly string[],
  separator = '–',
): string => uniq([values[0], values.at(-1)]).join(separator);

/** The single section of a Camera List or a Lens List. */
export const buildListSection = (
  {selection, segments}: ReportFile,
  title: string,
  table: Table,
  totals: LabeledValue[],
): ReportSection => {
  const days = uniq(segments.flatMap(({day}) => day ?? []));
  const cameraLetters = uniq(
    segments.flatMap(({camera}) => camera?.letter ?? []),
  );
  const badges = [
    {label: 'Day', id: selection.dayId, value: days[0]?.dayNumber},
    {label: 'Camera', id: selection.cameraId, value: cameraLetters[0]},
    {label: 'Roll', id: selection.rollId, value: segments[0]?.roll?.code},
  ].map(({label, id, value}) => ({
    label,
    value: id === null ? 'All' : `${value ?? '–'}`,
    isFiltered: id !== null,
  }));
  return {
    title: joinParts(
      title,
      selection.isCircledOnly ? 'Circled takes only' : null,
    ),
    badges,
    details: [
      {
        label: days.length === 1 ? 'Date' : 'Dates',
        value: formatRange(
          days.map(({date}) => formatShootDate(date)),
          ' – ',
        ),
      },
      {label: 'Shoot days', value: `${days.length}`},
      {label: 'Unit', value: uniq(days.map(day => day.unitName)).join(', ')},
      {label: 'Cameras', value: [...cameraLetters].sort().join(', ')},
    ],
    table,
    totals,
    status: '',
    scope: joinParts(
      title,
      ...badges
        .filter(({isFiltered}) => isFiltered)
        .map(({label, value}) => `${label} ${value}`),
    ),
  };
};
