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

const getSelectedIds = <Row extends BaseRow>(
  groups: RowGroups<Row>,
  selectedId: string | null,
): string[] | null =>
  selectedId === null
    ? null
    : (groups.byRowId[selectedId]?.ids ?? [selectedId]);

/** Returns a predicate for the takes that `selection` reports. */
export const createTakeFilter = (
  {days, cameras, rolls}: ReportSource,
  {type, dayId, cameraId, rollId, isCircledOnly}: ReportSelection,
): ((take: Take) => boolean) => {
  const dayIds = getSelectedIds(days, dayId);
  const cameraIds = getSelectedIds(cameras, cameraId);
  const rollIds = getSelectedIds(rolls, rollId);
  return take =>
    (dayIds?.includes(take.dayId) ?? true) &&
    (cameraIds?.includes(take.cameraId) ?? true) &&
    (rollIds?.includes(take.rollId) ?? true) &&
    (!isCircledOnly || take.circled) &&
    (type !== 'lensList' || take.takeNumber !== null);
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

/** Splits `takes` into runs with equal stored ids, at one look-up a take. */
const groupByStoredIds = (takes: readonly Take[]): [Take, ...Take[]][] => {
  const runs: [Take, ...Take[]][] = [];
  const lastRunByRollId = new Map<string, [Take, ...Take[]]>();
  for (const take of takes) {
    const run = lastRunByRollId.get(take.rollId);
    if (run?.[0].dayId === take.dayId && run[0].cameraId === take.cameraId) {
      run.push(take);
    } else {
      const newRun: [Take] = [take];
      runs.push(newRun);
      lastRunByRollId.set(take.rollId, newRun);
    }
  }
  return runs;
};

/** Ordered by day, then camera, then roll. */
export const groupIntoSegments = (
  {days, cameras, rolls}: ReportSource,
  takes: readonly Take[],
): RollSegment[] => {
  const segments = new Map<string, RollSegment>();
  for (const run of groupByStoredIds(takes)) {
    const [{dayId, cameraId, rollId}] = run;
    const day = days.byRowId[dayId]?.row ?? null;
    const camera = cameras.byRowId[cameraId]?.row ?? null;
    const roll = rolls.byRowId[rollId]?.row ?? null;
    const key = `${day?.id} ${camera?.id} ${roll?.id ?? rollId}`;
    const earlierTakes = segments.get(key)?.takes ?? [];
    segments.set(key, {day, camera, roll, takes: earlierTakes.concat(run)});
  }
  const getDayIndex = createRowOrder(days);
  const getCameraIndex = createRowOrder(cameras);
  const getRollIndex = createRowOrder(rolls);
  return sortBy(
    [...segments.values()],
    [
      ({day}) => getDayIndex(day),
      ({camera}) => getCameraIndex(camera),
      ({roll}) => getRollIndex(roll),
    ],
  );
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
