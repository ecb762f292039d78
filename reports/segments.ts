import type {ReportSelection} from '../domain/reportOptions';
import type {RowGroups} from '../domain/rowGroups';
import {isLiveRow} from '../domain/rows';
import type {BaseRow, Camera, Roll, ShootDay, Take} from '../domain/rows';
import type {ReportSource} from './reportSource';

export interface TakeCounts {
  clipCount: number;
  /** Clips that have a take number. */
  takeCount: number;
  circledCount: number;
}

/**
 * The takes of one roll on one day. A reference is `null` when its row has not
 * synced yet or could not be read; the takes print without it.
 */
export interface RollSegment extends TakeCounts {
  day: ShootDay | null;
  camera: Camera | null;
  roll: Roll | null;
  /** In no particular order; `listClips` sorts them. */
  takes: Take[];
  /** The nearest earlier day with clips on this roll. */
  previousDay: ShootDay | null;
  /** The nearest later day with clips on this roll. */
  nextDay: ShootDay | null;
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

/**
 * When two devices each added a roll, often only one of them entered its
 * details. A blank detail of the group's row is read from the other rows.
 */
export const getReportedRoll = (
  rolls: RowGroups<Roll>,
  rollId: string,
): Roll | null => {
  const group = rolls.byRowId[rollId];
  if (!group || group.rows.length === 1) {
    return group?.row ?? null;
  }
  const rows = [group.row, ...group.rows.filter(isLiveRow)];
  const bodyRow = rows.find(row => row.cameraModel ?? row.cameraSerial);
  return {
    ...group.row,
    cameraModel: bodyRow?.cameraModel ?? null,
    cameraSerial: bodyRow?.cameraSerial ?? null,
    media: rows.find(row => row.media)?.media ?? null,
    crewMemberIds:
      rows.find(row => row.crewMemberIds.length > 0)?.crewMemberIds ?? [],
  };
};

/** Returns the display position of a row; a missing row sorts last. */
export const createRowOrder = <Row extends BaseRow>(
  groups: RowGroups<Row>,
): ((row: Row | null) => number) => {
  const indexById = new Map<string | undefined, number>(
    groups.all.map(({row}, index) => [row.id, index]),
  );
  return row => indexById.get(row?.id) ?? indexById.size;
};

/** Ordered by day, then camera, then roll. */
const sortSegments = (
  {days, cameras, rolls}: ReportSource,
  segments: RollSegment[],
): RollSegment[] => {
  const getDayIndex = createRowOrder(days);
  const getCameraIndex = createRowOrder(cameras);
  const getRollIndex = createRowOrder(rolls);
  return segments.sort(
    (first, second) =>
      getDayIndex(first.day) - getDayIndex(second.day) ||
      getCameraIndex(first.camera) - getCameraIndex(second.camera) ||
      getRollIndex(first.roll) - getRollIndex(second.roll),
  );
};

/** Sets `previousDay` and `nextDay`; `segments` is in day order. */
const linkRollDays = (segments: readonly RollSegment[]): void => {
  const lastSegmentByRollId = new Map<string | undefined, RollSegment>();
  for (const segment of segments) {
    const previous = segment.roll && lastSegmentByRollId.get(segment.roll.id);
    if (previous && segment.day && previous.day !== segment.day) {
      previous.nextDay = segment.day;
      segment.previousDay = previous.day;
    }
    lastSegmentByRollId.set(segment.roll?.id, segment);
  }
};

/** Returns a function that gives the segment of a take, created on first use. */
const createSegmentLookup = (
  {days, cameras, rolls}: ReportSource,
  segmentsByKey: Map<string, RollSegment>,
): ((take: Take) => RollSegment) => {
  const findSegment = ({dayId, cameraId, rollId}: Take): RollSegment => {
    const day = days.byRowId[dayId]?.row ?? null;
    const camera = cameras.byRowId[cameraId]?.row ?? null;
    const roll = getReportedRoll(rolls, rollId);
    const key = `${day?.id} ${camera?.id} ${roll?.id ?? rollId}`;
    const segment = segmentsByKey.get(key) ?? {
      day,
      camera,
      roll,
      takes: [],
      previousDay: null,
      nextDay: null,
      clipCount: 0,
      takeCount: 0,
      circledCount: 0,
    };
    segmentsByKey.set(key, segment);
    return segment;
  };

  // A take is nearly always in the segment of its roll's previous take.
  const lastByRollId = new Map<string, {take: Take; segment: RollSegment}>();
  return take => {
    const last = lastByRollId.get(take.rollId);
    if (
      last?.take.dayId === take.dayId &&
      last.take.cameraId === take.cameraId
    ) {
      return last.segment;
    }
    const segment = findSegment(take);
    lastByRollId.set(take.rollId, {take, segment});
    return segment;
  };
};

/**
 * Groups and counts the takes that pass `isSelected`, in one pass and in report
 * order. The other takes only tell on which further days a roll was used.
 */
export const groupIntoSegments = (
  source: ReportSource,
  takes: readonly Take[],
  isSelected: (take: Take) => boolean = () => true,
): RollSegment[] => {
  const segmentsByKey = new Map<string, RollSegment>();
  const getSegment = createSegmentLookup(source, segmentsByKey);
  takes.forEach(take => {
    const segment = getSegment(take);
    if (isSelected(take)) {
      segment.clipCount = segment.takes.push(take);
      segment.takeCount += take.takeNumber === null ? 0 : 1;
      segment.circledCount += take.circled ? 1 : 0;
    }
  });
  const segments = sortSegments(source, [...segmentsByKey.values()]);
  linkRollDays(segments);
  return segments.filter(({clipCount}) => clipCount > 0);
};

export const sumSegmentCounts = (
  segments: readonly TakeCounts[],
): TakeCounts => {
  const counts = {clipCount: 0, takeCount: 0, circledCount: 0};
  segments.forEach(({clipCount, takeCount, circledCount}) => {
    counts.clipCount += clipCount;
    counts.takeCount += takeCount;
    counts.circledCount += circledCount;
  });
  return counts;
};
