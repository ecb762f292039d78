import type {Slate, TakeSettings} from './rows';

export interface CameraLogState {
  /** `null` until this device first uses the camera. */
  currentRollId: string | null;
  draft: TakeSettings;
  /** Replaces the counted take number until a take is logged or the slate changes. */
  takeNumberOverride: number | null;
  /** Replaces the counted clip number on `currentRollId`. */
  clipNumberOverride: number | null;
}

/** Device-only logging position in one project; never synced. */
export interface LogState extends Omit<Slate, 'slateNumber'> {
  currentDayId: string | null;
  currentCameraId: string | null;
  /**
   * The slate number that the next UK take will carry. `null` until this device
   * first slates for the unit, which starts after the unit's highest slate.
   */
  nextUkSlate: number | null;
  /** Two or more cameras that roll together; empty for the current camera alone. */
  rollingCameraIds: string[];
  /**
   * The days that hold the highest clips of each current roll. They load with
   * the current day, so clip numbers are correct before the other days load.
   */
  lastClipDayIds: string[];
  cameras: Record<string, CameraLogState>;
}

export const INITIAL_LOG_STATE: LogState = {
  currentDayId: null,
  currentCameraId: null,
  episode: null,
  scene: null,
  setupSuffix: null,
  nextUkSlate: null,
  rollingCameraIds: [],
  lastClipDayIds: [],
  cameras: {},
};

export const EMPTY_TAKE_SETTINGS: TakeSettings = {
  lensId: null,
  focalMm: null,
  filterIds: [],
  lutId: null,
  stop: null,
  focusM: null,
  focusEndM: null,
  isFocusInfinite: false,
  shutter: null,
  iso: null,
  whiteBalanceK: null,
  fps: null,
  heightCm: null,
  tilt: null,
  circled: false,
  flags: [],
  notes: '',
};

export const INITIAL_CAMERA_LOG_STATE: CameraLogState = {
  currentRollId: null,
  draft: EMPTY_TAKE_SETTINGS,
  takeNumberOverride: null,
  clipNumberOverride: null,
};
