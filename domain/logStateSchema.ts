import mapValues from 'lodash/mapValues';
import {array, boolean, number, object, string} from 'yup';
import type {Schema} from 'yup';
import {
  EMPTY_TAKE_SETTINGS,
  INITIAL_CAMERA_LOG_STATE,
  INITIAL_LOG_STATE,
} from './logState';
import type {CameraLogState, LogState} from './logState';
import {TAKE_FLAGS} from './rows';
import type {TakeSettings} from './rows';

type FieldSchemas<Value> = {[Key in keyof Value]?: Schema<Value[Key]>};

const optionalText = string().defined().nullable();
const optionalNumber = number().defined().nullable();
const optionalCounter = optionalNumber.integer().min(1);
const idList = array(string().defined()).defined();

const draftSchemas: FieldSchemas<TakeSettings> = {
  lensId: optionalText,
  focalMm: optionalNumber,
  filterIds: idList,
  lutId: optionalText,
  stop: optionalText,
  focusM: optionalNumber,
  focusEndM: optionalNumber,
  isFocusInfinite: boolean().defined(),
  shutter: optionalText,
  iso: optionalNumber,
  whiteBalanceK: optionalNumber,
  fps: optionalNumber,
  heightCm: optionalNumber,
  tilt: optionalText,
  circled: boolean().defined(),
  flags: array(string().oneOf(TAKE_FLAGS).defined()).defined(),
  notes: string().defined(),
};

const cameraSchemas: FieldSchemas<CameraLogState> = {
  currentRollId: optionalText,
  takeNumberOverride: optionalCounter,
  clipNumberOverride: optionalCounter,
};

const positionSchemas: FieldSchemas<LogState> = {
  currentDayId: optionalText,
  currentCameraId: optionalText,
  episode: optionalText,
  scene: optionalText,
  setupSuffix: optionalText,
  nextUkSlate: optionalCounter,
  rollingCameraIds: idList,
  lastClipDayIds: idList,
};

const recordSchema = object().defined();

const toRecord = (value: unknown): Record<string, unknown> =>
  recordSchema.isType(value) ? value : {};

const mergeValidFields = <Value extends object>(
  defaults: Value,
  schemas: FieldSchemas<Value>,
  stored: unknown,
): Value => {
  const storedFields = toRecord(stored);
  const merged = {...defaults};
  for (const key in schemas) {
    const value = storedFields[key];
    if (schemas[key]?.isValidSync(value, {strict: true})) {
      merged[key] = value;
    }
  }
  return merged;
};

/** Never throws: a missing or invalid field of `stored` takes its default value. */
export const parseLogState = (stored: unknown): LogState => ({
  ...mergeValidFields(INITIAL_LOG_STATE, positionSchemas, stored),
  cameras: mapValues(toRecord(toRecord(stored).cameras), camera => ({
    ...mergeValidFields(INITIAL_CAMERA_LOG_STATE, cameraSchemas, camera),
    draft: mergeValidFields(
      EMPTY_TAKE_SETTINGS,
      draftSchemas,
      toRecord(camera).draft,
    ),
  })),
});
