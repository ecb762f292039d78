import sortBy from 'lodash/sortBy';
import type {ReportSelection} from '../domain/reportOptions';
import type {RowGroups} from '../domain/rowGroups';
import type {BaseRow, Camera, Roll, ShootDay, Take} from '../domain/rows';
import type {ReportSource} from './reportSource';

/**
 * The takes of one roll on one day. A reference is `null` when its row has not
 * synced yet or could not be read; the takes print without it.
 */
export interface RollSegment {
  day: ShootDay | null;
  camera: Camera | null;
  roll: Roll | null;
  /** In no particular order; `listClips` sorts them. */
  takes: Take[];
}

export interface TakeCounts {
  clipCount: number;
  /** Clips that have a take number. */
  takeCount: number;
  circledCount: number;
}

/** The id that represents the row group of `rowId`. */
export const getGroupId = <Row extends BaseRow>(
  groups: RowGroups<Row>,
  rowId: string,
): string => groups.byRowId[rowId]?.row.id ?? rowId;

const createIdFilter = <Row extends BaseRow>(
  groups: RowGroups<Row>,
  selectedId: string | null,
): ((rowId: string) => boolean) => {
  if (selectedId === null) {
    return () => true;
  }
  const ids = new Set(groups.byRowId[selectedId]?.ids ?? [selectedId]);
  return rowId => ids.has(rowId);
};

/** Returns a predicate for the takes that `selection` reports. */
export const createTakeFilter = (
  source: ReportSource,
  selection: ReportSelection,
): ((take: Take) => boolean) => {
  const isDaySelected = createIdFilter(source.days, selection.dayId);
  const isCameraSelected = createIdFilter(source.cameras, selection.cameraId);
  const isRollSelected = createIdFilter(source.rolls, selection.rollId);
  return take =>
    isDaySelected(take.dayId) &&
    isCameraSelected(take.cameraId) &&
    isRollSelected(take.rollId) &&
    (take.circled || !selection.isCircledOnly) &&
    (take.takeNumber !== null || selection.type !== 'lensList');
};

/** Returns the display position of a row; a missing row sorts last. */
export const createRowOrder = <Row extends BaseRow>(
  groups: RowGroups<Row>,
): ((row: Row | null) => number) => {
  const indexByRow = new Map<Row | null, number>(
    groups.all.map(({row}, index) => [row, index]),
  );
  return row => indexByRow.get(row) ?? indexByRow.size;
};

/** Ordered by day, then camera, then roll. */
export const groupIntoSegments = (
  {days, cameras, rolls}: ReportSource,
  takes: readonly Take[],
): RollSegment[] => {
  const segmentsByRoll = new Map<string, RollSegment[]>();
  for (const take of takes) {
    const day = days.byRowId[take.dayId]?.row ?? null;
    const camera = cameras.byRowId[take.cameraId]?.row ?? null;
    const roll = rolls.byRowId[take.rollId]?.row ?? null;
    const rollId = roll?.id ?? take.rollId;
    const rollSegments = segmentsByRoll.get(rollId) ?? [];
    const segment = rollSegments.find(
      candidate => candidate.day === day && candidate.camera === camera,
    );
    if (segment) {
      segment.takes.push(take);
    } else {
      rollSegments.push({day, camera, roll, takes: [take]});
      segmentsByRoll.set(rollId, rollSegments);
    }
  }
  const getDayIndex = createRowOrder(days);
  const getCameraIndex = createRowOrder(cameras);
  const getRollIndex = createRowOrder(rolls);
  return sortBy([...segmentsByRoll.values()].flat(), [
    ({day}) => getDayIndex(day),
    ({camera}) => getCameraIndex(camera),
    ({roll}) => getRollIndex(roll),
  ]);
};

export const countTakes = (segments: readonly RollSegment[]): TakeCounts => {
  const counts = {clipCount: 0, takeCount: 0, circledCount: 0};
  for (const {takes} of segments) {
    counts.clipCount += takes.length;
    for (const take of takes) {
      counts.takeCount += take.takeNumber === null ? 0 : 1;
      counts.circledCount += take.circled ? 1 : 0;
    }
  }
  return counts;
};
