import type {Slate, TakeSettings} from './rows';

export interface CameraLogState {
  currentRollId: string | null;
  draft: TakeSettings;
}

/** Device-only logging position in one project; never synced. */
export interface LogState extends Omit<Slate, 'slateNumber'> {
  currentDayId: string | null;
  currentCameraId: string | null;
  /** The slate number that the next UK take will carry. */
  nextUkSlate: number;
  cameras: Record<string, CameraLogState>;
}

export const INITIAL_LOG_STATE: LogState = {
  currentDayId: null,
  currentCameraId: null,
  episode: null,
  scene: null,
  setupSuffix: null,
  nextUkSlate: 1,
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
