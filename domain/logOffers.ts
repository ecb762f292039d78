import {hoursToMilliseconds} from 'date-fns/hoursToMilliseconds';
import maxBy from 'lodash/maxBy';
import {getUnitDays, proposeDay} from './days';
import type {DayFields} from './days';
import {getCameraPosition, getCameraState, getUnitDayIds} from './logPosition';
import type {CameraPosition, LogContext, LogPosition} from './logPosition';
import type {RowGroups} from './rowGroups';
import type {ShootDay} from './rows';
import {toShootDate} from './shootDate';
import {getSlateKey} from './slate';
import {hasNoteOrCircle, isFalseClip} from './takeDraft';
import {isSlateNumberUsed} from './takeIndex';

const NEW_DAY_IDLE_MS = hoursToMilliseconds(6);

export interface LateJoinOffer {
  cameraId: string;
  cameraLetter: string;
  otherCameraLetter: string;
  takeNumbers: number[];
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

/** A new UK scene takes the next slate number unless the current one is still unused. */
export const proposeSceneSlateNumber = (
  {days, takesByDay}: LogContext,
  {day, slate: {slateNumber}}: LogPosition,
): number | null =>
  slateNumber !== null &&
  isSlateNumberUsed(takesByDay, getUnitDayIds(days, day), slateNumber)
    ? slateNumber + 1
    : slateNumber;
