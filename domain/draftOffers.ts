import findLast from 'lodash/findLast';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {getCameraState} from './logPosition';
import type {CameraPosition, LogContext, LogPosition} from './logPosition';
import {EMPTY_TAKE_SETTINGS} from './logState';
import type {LogState} from './logState';
import {patchCameraState, setSlate} from './logTransitions';
import type {Take, TakeSettings} from './rows';
import {getSlateKey} from './slate';
import {clearSetupFields, clearTakeFields, toTakeSettings} from './takeDraft';

/** The settings that cameras on one set usually have in common. */
const SHARED_SETTING_NAMES = [
  'fps',
  'shutter',
  'iso',
  'whiteBalanceK',
  'lutId',
] as const;

export interface SharedSettingsOffer {
  sourceLetter: string;
  settings: Pick<TakeSettings, (typeof SHARED_SETTING_NAMES)[number]>;
}

/** The last of `takes` that is not a false clip, among those of `cameraIds` if given. */
export const findLastTake = (
  takes: readonly Take[],
  cameraIds?: readonly string[],
): Take | undefined =>
  findLast(
    takes,
    take =>
      take.takeNumber !== null && (cameraIds?.includes(take.cameraId) ?? true),
  );

/** The day's last take, on a device that has not slated in the project yet. */
export const findHandoverTake = (
  {logState}: Pick<LogContext, 'logState'>,
  {dayTakes}: LogPosition,
): Take | undefined =>
  logState.scene === null && logState.nextUkSlate === null
    ? findLastTake(dayTakes)
    : undefined;

/** Moves to the slate of `take`, and fills each empty draft from its camera's last take. */
export const continueFromTake = (
  logState: LogState,
  {cameras}: Pick<LogContext, 'cameras'>,
  {dayTakes}: LogPosition,
  take: Take,
): LogState =>
  cameras.live.reduce(
    (updated, camera) => {
      const lastTake = findLastTake(dayTakes, camera.ids);
      const {draft} = getCameraState(updated, camera);
      if (!lastTake || !isEqual(draft, EMPTY_TAKE_SETTINGS)) {
        return updated;
      }
      const settings = clearTakeFields(toTakeSettings(lastTake));
      const isSameSetup = getSlateKey(lastTake) === getSlateKey(take);
      return patchCameraState(updated, camera, {
        draft: isSameSetup ? settings : clearSetupFields(settings),
      });
    },
    setSlate(logState, take),
  );

const hasSharedSetting = ({state}: CameraPosition): boolean =>
  SHARED_SETTING_NAMES.some(name => state.draft[name] !== null);

/** Offers a rolling camera's shared settings while the camera on screen has none. */
export const findSharedSettingsOffer = ({
  current,
  rolling,
}: LogPosition): SharedSettingsOffer | null => {
  const source = rolling.find(hasSharedSetting);
  return current && source && !hasSharedSetting(current)
    ? {
        sourceLetter: source.camera.row.letter,
        settings: pick(source.state.draft, SHARED_SETTING_NAMES),
      }
    : null;
};
