import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import {isLiveRow} from './rows';
import type {
  BaseRow,
  Camera,
  DistroRecipient,
  Roll,
  RowsById,
  ShootDay,
} from './rows';

/**
 * Rows with an equal unique key. Two offline devices can both add Day 12;
 * screens, numbering and reports treat the group as one day.
 */
export interface RowGroup<Row extends BaseRow> {
  key: string;
  /** The row to display and refer to; a tombstone only if all rows are. */
  row: Row;
  /** Every row of the group, tombstones included. An edit applies to all. */
  rows: Row[];
  ids: string[];
}

export interface RowGroups<Row extends BaseRow> {
  /** Groups with a live row, in display order. */
  live: RowGroup<Row>[];
  /** Every group, deleted ones included, in display order. */
  all: RowGroup<Row>[];
  byRowId: Record<string, RowGroup<Row>>;
}

const groupRows = <Row extends BaseRow>(
  rowsById: RowsById<Row>,
  getKey: (row: Row) => string,
  getSortValues: ((row: Row) => string | number)[],
): RowGroups<Row> => {
  const rowsByKey = groupBy(sortBy(Object.values(rowsById), 'id'), getKey);
  const groups = Object.entries(rowsByKey).flatMap(([key, rows]) => {
    const row =
      maxBy(rows.filter(isLiveRow), 'updatedAt') ?? maxBy(rows, 'updatedAt');
    return row ? [{key, row, rows, ids: rows.map(({id}) => id)}] : [];
  });
  const all = sortBy(
    groups,
    getSortValues.map(
      getValue => (group: RowGroup<Row>) => getValue(group.row),
    ),
  );
  return {
    all,
    live: all.filter(group => isLiveRow(group.row)),
    byRowId: Object.fromEntries(
      all.flatMap(group => group.ids.map(id => [id, group])),
    ),
  };
};

const getCameraKey = ({letter}: Pick<Camera, 'letter'>): string => letter;

export const getRollKey = ({code}: Pick<Roll, 'code'>): string =>
  code.toUpperCase();

export const getDayKey = ({
  unitName,
  dayNumber,
}: Pick<ShootDay, 'unitName' | 'dayNumber'>): string =>
  `${dayNumber}/${unitName.toLowerCase()}`;

export const groupCameras = (cameras: RowsById<Camera>): RowGroups<Camera> =>
  groupRows(cameras, getCameraKey, [getCameraKey]);

/** Pads each run of digits, so that `A99` sorts before `A100`. */
const getRollSortValue = (roll: Roll): string =>
  getRollKey(roll).replace(/\d+/g, digits => digits.padStart(20, '0'));

export const groupRolls = (rolls: RowsById<Roll>): RowGroups<Roll> =>
  groupRows(rolls, getRollKey, [getRollSortValue]);

export const groupDays = (days: RowsById<ShootDay>): RowGroups<ShootDay> =>
  groupRows(days, getDayKey, [
    day => day.date,
    day => day.dayNumber,
    getDayKey,
  ]);

export const groupRecipients = (
  recipients: RowsById<DistroRecipient>,
): RowGroups<DistroRecipient> =>
  groupRows(recipients, ({email}) => email, [
    ({position}) => position,
    ({email}) => email,
  ]);
