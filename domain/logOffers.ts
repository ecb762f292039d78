import {hoursToMilliseconds} from 'date-fns/hoursToMilliseconds';
import maxBy from 'lodash/maxBy';
import {getUnitDays, proposeDay} from './days';
import type {DayFields} from './days';
import {
  getActiveCameras,
  getCameraPosition,
  getCameraState,
  getUnitDayIds,
  getUsedTakeNumbers,
} from './logPosition';
import type {CameraPosition, LogContext, LogPosition} from './logPosition';
import {getNextSetupSlate} from './logTransitions';
import type {RowGroups} from './rowGroups';
import type {ShootDay, Slate} from './rows';
import {toShootDate} from './shootDate';
import {getSlateKey} from './slate';
import {hasNoteOrCircle, isFalseClip} from './takeDraft';
import {findSlateTakes, isSlateNumberUsed} from './takeIndex';

const NEW_DAY_IDLE_MS = hoursToMilliseconds(6);

export interface LateJoinOffer {
  cameraId: string;
  cameraLetter: string;
  otherCameraLetter: string;
  takeNumbers: number[];
}

export interface ResumedSlateOffer {
  lastTakeNumber: number;
  /** The day of that take; `undefined` until the day's row has synced. */
  day: ShootDay | undefined;
}

/** The unit's day that is dated `now` and is not the current one, or else a new day. */
export const proposeNextDay = (
  days: RowGroups<ShootDay>,
  {day}: Pick<LogPosition, 'day'>,
  now: number,
): DayFields => {
  const proposal = proposeDay(days, now, day?.row.unitName);
  const scheduledDay = getUnitDays(days, proposal.unitName).find(
    ({date}) => date === proposal.date && date !== day?.row.date,
  );
  return {...proposal, dayNumber: (scheduledDay ?? proposal).dayNumber};
};

/** A night shoot keeps its day past midnight, until six hours pass without a take. */
export const isNewDayDue = (
  {day, dayTakes}: Pick<LogPosition, 'day' | 'dayTakes'>,
  now: number,
): boolean =>
  day !== null &&
  day.row.date < toShootDate(now) &&
  now - (dayTakes.at(-1)?.createdAt ?? 0) >= NEW_DAY_IDLE_MS;

/** Whether the current day is its unit's latest past day and has no takes, as when made in prep. */
export const isDayPostponed = (
  days: RowGroups<ShootDay>,
  {day, dayTakes}: Pick<LogPosition, 'day' | 'dayTakes'>,
  now: number,
): boolean =>
  day !== null &&
  dayTakes.length === 0 &&
  getUnitDays(days, day.row.unitName).every(
    ({date}) => date <= day.row.date || date > toShootDate(now),
  );

/**
 * Take numbers restart each day, so a slate that is resumed from another day
 * would repeat them. Finds the rolling cameras' highest take, to count on from.
 */
export const findResumedSlateOffer = (
  context: LogContext,
  {slate, rolling}: LogPosition,
): ResumedSlateOffer | null => {
  const isRepeating = rolling.some(
    ({camera, state, takeNumber}) =>
      state.takeNumberOverride === null &&
      getUsedTakeNumbers(context, camera, slate).includes(takeNumber),
  );
  if (!isRepeating) {
    return null;
  }
  const cameraIds = rolling.flatMap(({camera}) => camera.ids);
  const highestTake = maxBy(
    findSlateTakes(context.takesByDay, slate).filter(({cameraId}) =>
      cameraIds.includes(cameraId),
    ),
    'takeNumber',
  );
  return highestTake?.takeNumber
    ? {
        lastTakeNumber: highestTake.takeNumber,
        day: context.days.byRowId[highestTake.dayId]?.row,
      }
    : null;
};

/** Offers another camera's take number to a rolling camera with no take on the slate. */
export const findLateJoinOffer = (
  {cameras}: Pick<LogContext, 'cameras'>,
  {dayTakes, slate, rolling}: LogPosition,
): LateJoinOffer | null => {
  const joining = rolling.find(
    ({loggedTakeNumbers, state}) =>
      loggedTakeNumbers.length === 0 && state.takeNumberOverride === null,
  );
  if (!joining) {
    return null;
  }
  const {id: cameraId, letter: cameraLetter} = joining.camera.row;
  const leading = maxBy(rolling, 'takeNumber');
  if (leading && leading.takeNumber > 1) {
    return {
      cameraId,
      cameraLetter,
      otherCameraLetter: leading.camera.row.letter,
      takeNumbers: [leading.takeNumber],
    };
  }

  const slateKey = getSlateKey(slate);
  const highestTake = maxBy(
    dayTakes.filter(take => getSlateKey(take) === slateKey),
    take => take.takeNumber ?? 0,
  );
  const otherCamera = highestTake && cameras.byRowId[highestTake.cameraId];
  if (!highestTake?.takeNumber || !otherCamera) {
    return null;
  }
  // Logged apart, the other camera's row for the shared take may already exist.
  const {takeNumber} = highestTake;
  return {
    cameraId,
    cameraLetter,
    otherCameraLetter: otherCamera.row.letter,
    takeNumbers: [takeNumber, takeNumber + 1].filter(number => number > 1),
  };
};

/**
 * The cameras to log so that a new setup discards no note or circle. If one of
 * them is rolling, the other rolling cameras shot the same take.
 */
export const findUnloggedCameras = (
  context: LogContext,
  position: LogPosition,
): CameraPosition[] => {
  const annotated = context.cameras.live.filter(camera =>
    hasNoteOrCircle(getCameraState(context.logState, camera).draft),
  );
  const rolling = position.rolling.map(({camera}) => camera);
  const included = annotated.some(camera => rolling.includes(camera))
    ? [...annotated, ...rolling]
    : annotated;
  return context.cameras.live
    .filter(camera => included.includes(camera))
    .map(camera => getCameraPosition(context, position, camera));
};

/** The other rolling cameras that lack the circle or a flag of the camera on screen. */
export const findUnmarkedCameras = ({
  current,
  rolling,
}: LogPosition): CameraPosition[] => {
  if (
    !current ||
    !rolling.includes(current) ||
    isFalseClip(current.state.draft)
  ) {
    return [];
  }
  const {circled, flags} = current.state.draft;
  return rolling.filter(
    ({state: {draft}}) =>
      (circled && !draft.circled) ||
      flags.some(flag => !draft.flags.includes(flag)),
  );
};

/**
 * The first setup after the current one that this device's cameras have not
 * shot. A setup that only another camera has shot is not skipped, because its
 * assistant may be logging the same slate on another device.
 */
export const proposeNextSetup = (
  context: LogContext,
  position: LogPosition,
): Slate => {
  const cameras = getActiveCameras(position);
  const isShot = (slate: Slate): boolean =>
    cameras.some(
      ({camera}) => getUsedTakeNumbers(context, camera, slate).length > 0,
    );
  let slate = getNextSetupSlate(position.slate);
  while (isShot(slate)) {
    slate = getNextSetupSlate(slate);
  }
  return slate;
};

/** A new UK scene takes the next slate number unless the current one is still unused. */
export const proposeSceneSlateNumber = (
  context: LogContext,
  position: LogPosition,
): number | null => {
  const {slateNumber} = position.slate;
  const unitDayIds = getUnitDayIds(context.days, position.day);
  return slateNumber !== null &&
    isSlateNumberUsed(context.takesByDay, unitDayIds, slateNumber)
    ? proposeNextSetup(context, position).slateNumber
    : slateNumber;
};
