import {MAX_LENGTH, RANGES} from './limits';
import {getActiveCameras} from './logPosition';
import type {CameraPosition, LogPosition} from './logPosition';
import type {LogState} from './logState';
import {patchCameraState, setSlate} from './logTransitions';
import type {Take, UnstampedRow} from './rows';
import {formatSlateLabel} from './slate';
import {clearTakeFields, isFalseClip} from './takeDraft';

/** What the user has to provide before a take can be logged. */
export type TakeBlocker =
  | {reason: 'noCamera' | 'noDay' | 'noScene'}
  | {reason: 'noOpenRoll' | 'numberOutOfRange'; cameraId: string};

export interface TakeStamp {
  authorId: string;
  now: number;
  createId: () => string;
}

export interface NextTakes {
  takes: UnstampedRow<Take>[];
  logState: LogState;
}

/**
 * The cameras that Next Take logs. A false clip is one camera's accidental
 * roll, so while a draft is flagged as one, the other cameras log nothing.
 */
export const getNextTakeCameras = (position: LogPosition): CameraPosition[] => {
  const falseClipCameras = getActiveCameras(position).filter(({state}) =>
    isFalseClip(state.draft),
  );
  return falseClipCameras.length > 0 ? falseClipCameras : position.rolling;
};

export const findCameraWithoutOpenRoll = (
  cameras: CameraPosition[],
): CameraPosition | undefined =>
  cameras.find(({roll}) => roll?.row.status !== 'open');

export const findTakeBlocker = (
  {day, slate}: LogPosition,
  cameras: CameraPosition[],
): TakeBlocker | null => {
  if (cameras.length === 0) {
    return {reason: 'noCamera'};
  }
  if (!day) {
    return {reason: 'noDay'};
  }
  const unloaded = findCameraWithoutOpenRoll(cameras);
  if (unloaded) {
    return {reason: 'noOpenRoll', cameraId: unloaded.camera.row.id};
  }
  if (formatSlateLabel(slate) === '') {
    return {reason: 'noScene'};
  }
  const outOfRange = cameras.find(
    ({takeNumber, clipNumber}) =>
      takeNumber > RANGES.takeNumber.max ||
      clipNumber > RANGES.clipNumber.max ||
      (slate.slateNumber ?? 0) > RANGES.slateNumber.max ||
      (slate.setupSuffix ?? '').length > MAX_LENGTH.setupSuffix,
  );
  return outOfRange
    ? {reason: 'numberOutOfRange', cameraId: outOfRange.camera.row.id}
    : null;
};

const advanceCamera = (
  logState: LogState,
  {camera, roll, state, clipNumber, countedClipNumber}: CameraPosition,
): LogState =>
  patchCameraState(logState, camera, {
    currentRollId: roll?.row.id ?? null,
    draft: clearTakeFields(state.draft),
    takeNumberOverride: isFalseClip(state.draft)
      ? state.takeNumberOverride
      : null,
    // After a downward correction the count follows the camera, not the highest clip.
    clipNumberOverride:
      clipNumber + 1 < countedClipNumber ? clipNumber + 1 : null,
  });

/** Builds one take for each of `cameras`, for which `findTakeBlocker` must return `null`. */
export const buildNextTakes = (
  logState: LogState,
  {day, dayTakes, slate}: LogPosition,
  cameras: CameraPosition[],
  {authorId, now, createId}: TakeStamp,
): NextTakes => {
  // Lists sort by `createdAt`, which must increase within one millisecond too.
  const createdAt = Math.max(now, (dayTakes.at(-1)?.createdAt ?? 0) + 1);
  const takes = cameras.map(({camera, roll, state, takeNumber, clipNumber}) => {
    if (!day || !roll) {
      throw new Error(`Camera ${camera.key} has no current day or roll.`);
    }
    return {
      ...state.draft,
      ...slate,
      id: createId(),
      projectId: day.row.projectId,
      dayId: day.row.id,
      cameraId: camera.row.id,
      rollId: roll.row.id,
      takeNumber: isFalseClip(state.draft) ? null : takeNumber,
      clipNumber,
      authorId,
      createdAt,
      deletedAt: null,
    };
  });
  return {
    takes,
    logState: cameras.reduce(advanceCamera, setSlate(logState, slate)),
  };
};
