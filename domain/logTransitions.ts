import mapValues from 'lodash/mapValues';
import uniq from 'lodash/uniq';
import {isSameUnit} from './days';
import {
  getActiveCameras,
  getCameraState,
  getCameraStateKey,
  getLoggedTakeNumbers,
  getNextTakeNumber,
} from './logPosition';
import type {LogContext, LogPosition} from './logPosition';
import type {CameraLogState, LogState} from './logState';
import type {RowGroup} from './rowGroups';
import type {Camera, ShootDay, Slate} from './rows';
import {formatSlateLabel, getNextSetupSuffix, getSlateKey} from './slate';
import {clearSetupFields, clearTakeFields} from './takeDraft';
import {listHighestClips} from './takeIndex';

/** The second day keeps the count correct if the last day's takes are deleted. */
const LAST_CLIP_DAY_COUNT = 2;

export interface SlateCorrection {
  slate: Slate;
  /** The next take and clip of the camera on screen. */
  takeNumber: number;
  clipNumber: number;
}

export const patchCameraState = (
  logState: LogState,
  camera: RowGroup<Camera>,
  patch: Partial<CameraLogState>,
): LogState => ({
  ...logState,
  cameras: {
    ...logState.cameras,
    [getCameraStateKey(logState, camera)]: {
      ...getCameraState(logState, camera),
      ...patch,
    },
  },
});

const patchEveryCameraState = (
  logState: LogState,
  getPatch: (state: CameraLogState) => Partial<CameraLogState>,
): LogState => ({
  ...logState,
  cameras: mapValues(logState.cameras, state => ({
    ...state,
    ...getPatch(state),
  })),
});

/**
 * Stores the day, camera and rolls that `position` resolved by default, so that
 * rows from another device no longer change them.
 */
export const pinPosition = (
  logState: LogState,
  position: LogPosition,
): LogState =>
  getActiveCameras(position).reduce(
    (pinned, {camera, roll, state}) =>
      roll && state.currentRollId === null
        ? patchCameraState(pinned, camera, {currentRollId: roll.row.id})
        : pinned,
    {
      ...logState,
      currentDayId: logState.currentDayId ?? position.day?.row.id ?? null,
      currentCameraId: position.current?.camera.row.id ?? null,
    },
  );

/** The value of `LogState.lastClipDayIds` for the open current rolls of `logState`. */
export const findLastClipDayIds = (
  context: LogContext,
  logState: LogState,
): string[] =>
  uniq(
    Object.values(logState.cameras).flatMap(({currentRollId}) => {
      const roll = currentRollId
        ? context.rolls.byRowId[currentRollId]
        : undefined;
      return roll?.row.status === 'open'
        ? listHighestClips(context, roll.ids)
            .slice(0, LAST_CLIP_DAY_COUNT)
            .map(({dayId}) => dayId)
        : [];
    }),
  );

export const setSlate = (
  logState: LogState,
  {episode, scene, setupSuffix, slateNumber}: Slate,
): LogState => ({
  ...logState,
  episode,
  scene,
  setupSuffix,
  nextUkSlate: slateNumber,
});

export const getNextSetupSlate = (slate: Slate): Slate =>
  slate.slateNumber === null
    ? {...slate, setupSuffix: getNextSetupSuffix(slate.setupSuffix)}
    : {...slate, slateNumber: slate.slateNumber + 1};

/** Moves every camera to `slate` with the draft of a new setup. */
export const startSetup = (
  logState: LogState,
  position: LogPosition,
  slate: Slate,
): LogState => {
  // Values entered before the first scene, or for this same slate, are not stale.
  const previous = {
    ...position.slate,
    episode: position.slate.episode ?? slate.episode,
  };
  const isSameSetup =
    formatSlateLabel(previous) === '' ||
    getSlateKey(previous) === getSlateKey(slate);
  const slated = setSlate(logState, slate);
  return isSameSetup
    ? slated
    : patchEveryCameraState(slated, ({draft}) => ({
        draft: clearSetupFields(clearTakeFields(draft)),
        takeNumberOverride: null,
      }));
};

/**
 * Applies a typed slate, take and clip. Leaving a slate that has takes starts
 * another setup; renaming one that has none keeps its measurements.
 */
export const correctSlate = (
  logState: LogState,
  {current, dayTakes, slate: previousSlate}: LogPosition,
  {slate, takeNumber, clipNumber}: SlateCorrection,
): LogState => {
  const previousKey = getSlateKey(previousSlate);
  let corrected = setSlate(logState, slate);
  if (getSlateKey(slate) !== previousKey) {
    const wasShot = dayTakes.some(take => getSlateKey(take) === previousKey);
    corrected = patchEveryCameraState(corrected, ({draft}) => ({
      draft: wasShot ? clearSetupFields(draft) : draft,
      takeNumberOverride: null,
    }));
  }
  if (!current) {
    return corrected;
  }
  const countedTake = getNextTakeNumber(
    getLoggedTakeNumbers(dayTakes, current.camera, slate),
  );
  return patchCameraState(corrected, current.camera, {
    takeNumberOverride: takeNumber === countedTake ? null : takeNumber,
    clipNumberOverride:
      clipNumber === current.countedClipNumber ? null : clipNumber,
  });
};

/** Each unit counts its own UK slates, so a change of unit resets the number. */
export const setDay = (
  logState: LogState,
  position: LogPosition,
  day: Pick<ShootDay, 'id' | 'unitName'>,
): LogState => {
  if (position.day?.ids.includes(day.id)) {
    return logState;
  }
  const isOtherUnit =
    position.day !== null &&
    !isSameUnit(position.day.row.unitName, day.unitName);
  return {
    ...patchEveryCameraState(logState, () => ({takeNumberOverride: null})),
    currentDayId: day.id,
    nextUkSlate: isOtherUnit ? null : logState.nextUkSlate,
  };
};

export const setRoll = (
  logState: LogState,
  camera: RowGroup<Camera>,
  rollId: string,
): LogState =>
  patchCameraState(logState, camera, {
    currentRollId: rollId,
    clipNumberOverride: null,
  });

/** Also moves the screen to a rolling camera if the current one stops rolling. */
export const setRollingCameras = (
  logState: LogState,
  {current}: LogPosition,
  cameraIds: string[],
): LogState => ({
  ...logState,
  rollingCameraIds: cameraIds.length > 1 ? cameraIds : [],
  currentCameraId:
    cameraIds.find(id => current?.camera.ids.includes(id)) ??
    cameraIds[0] ??
    logState.currentCameraId,
});
