import sortBy from 'lodash/sortBy';
import {RANGES} from './limits';
import {EMPTY_TAKE_SETTINGS} from './logState';
import type {RowGroups} from './rowGroups';
import type {BaseRow, Camera, Take, UnstampedRow} from './rows';
import {getSlateKey} from './slate';
import {clearTakeFields} from './takeDraft';

export type TakePatch = Partial<
  Omit<UnstampedRow<Take>, 'id' | 'projectId' | 'authorId' | 'createdAt'>
>;

export interface TakeEdit {
  takeId: string;
  patch: TakePatch;
}

/** The ids of the rows that count as the same camera, roll or day as `rowId`. */
export const getGroupIds = <Row extends BaseRow>(
  groups: RowGroups<Row>,
  rowId: string,
): string[] => groups.byRowId[rowId]?.ids ?? [rowId];

const getSlateTakes = (take: Take, dayTakes: readonly Take[]): Take[] => {
  const slateKey = getSlateKey(take);
  return dayTakes.filter(
    other => other.takeNumber !== null && getSlateKey(other) === slateKey,
  );
};

/** The other takes of the same slate and camera, without false clips. */
export const findSetupTakes = (
  take: Take,
  dayTakes: readonly Take[],
  cameras: RowGroups<Camera>,
): Take[] => {
  const cameraIds = getGroupIds(cameras, take.cameraId);
  return getSlateTakes(take, dayTakes).filter(
    other => other.id !== take.id && cameraIds.includes(other.cameraId),
  );
};

/**
 * The same take on the other cameras. Takes logged with one tap share
 * `createdAt`, even if a camera joined late and has another take number; takes
 * logged apart, such as on two devices, share the take number.
 */
export const findOtherCameraTakes = (
  take: Take,
  dayTakes: readonly Take[],
  cameras: RowGroups<Camera>,
): Take[] => {
  const cameraIds = getGroupIds(cameras, take.cameraId);
  const slateTakes = getSlateTakes(take, dayTakes);
  const otherTakes = slateTakes.filter(
    other => !cameraIds.includes(other.cameraId),
  );
  const simultaneousTakes = otherTakes.filter(
    other => other.createdAt === take.createdAt,
  );
  if (simultaneousTakes.length > 0) {
    return simultaneousTakes;
  }
  const ownTimestamps = new Set(
    findSetupTakes(take, slateTakes, cameras).map(({createdAt}) => createdAt),
  );
  return otherTakes.filter(
    other =>
      other.takeNumber === take.takeNumber &&
      !ownTimestamps.has(other.createdAt),
  );
};

/**
 * The takes that move up by one to free `clipNumber`, in clip order. The run
 * ends at the first gap, since the clips after it already match the camera.
 */
export const findDisplacedTakes = (
  rollTakes: readonly Take[],
  clipNumber: number,
): Take[] => {
  const displacedTakes: Take[] = [];
  let nextClipNumber = clipNumber;
  for (const take of sortBy(rollTakes, 'clipNumber')) {
    if (take.clipNumber >= clipNumber && take.clipNumber <= nextClipNumber) {
      displacedTakes.push(take);
      nextClipNumber = take.clipNumber + 1;
    }
  }
  return displacedTakes;
};

export interface MissedClip {
  /** Relative to the clip that it is inserted next to. */
  position: 'before' | 'after';
  /** `null` inserts a false clip. */
  takeNumber: number | null;
}

/** A gap directly before `neighbor` is filled, and nothing is renumbered. */
export const getMissedClipNumber = (
  neighbor: Take,
  position: MissedClip['position'],
  rollTakes: readonly Take[],
): number => {
  if (position === 'after') {
    return neighbor.clipNumber + 1;
  }
  const previousNumber = neighbor.clipNumber - 1;
  const isPreviousFree =
    previousNumber >= RANGES.clipNumber.min &&
    rollTakes.every(({clipNumber}) => clipNumber !== previousNumber);
  return isPreviousFree ? previousNumber : neighbor.clipNumber;
};

/** A clip with the slate of `neighbor` and, unless false, its settings. */
export const createMissedClipRow = (
  neighbor: Take,
  {position, takeNumber}: MissedClip,
  fields: Pick<Take, 'id' | 'authorId' | 'clipNumber'>,
): UnstampedRow<Take> => {
  const row = {
    ...neighbor,
    ...fields,
    takeNumber,
    // Lists order takes by `createdAt`, and the clip was shot beside `neighbor`.
    createdAt: neighbor.createdAt + (position === 'after' ? 1 : -1),
  };
  return takeNumber === null
    ? {...row, ...EMPTY_TAKE_SETTINGS, flags: ['falseClip']}
    : {...row, ...clearTakeFields(row)};
};
