import {object, string} from 'yup';
import type {AnyObjectSchema} from 'yup';
import {formatDistance} from './distance';
import {getFocusRange, getFocusSettings} from './focus';
import type {FocusSettings} from './focus';
import type {DistanceUnit} from './rows';
import {createFocusParser, createTextSchema} from './takeFields';

/** The typed text of the focus form. `endText` counts only on a pull. */
export interface FocusTexts {
  mode: 'fixed' | 'pull';
  startText: string;
  endText: string;
}

export const formatFocusTexts = (
  settings: FocusSettings,
  distanceUnit: DistanceUnit,
): FocusTexts => {
  const {startM, endM} = getFocusRange(settings);
  const formatText = (metres: number | null): string =>
    metres === null ? '' : formatDistance(metres, distanceUnit);
  return {
    mode: endM === null ? 'fixed' : 'pull',
    startText: formatText(startM),
    endText: formatText(endM),
  };
};

export const parseFocusTexts = (
  {mode, startText, endText}: FocusTexts,
  distanceUnit: DistanceUnit,
): FocusSettings => {
  const parse = createFocusParser(distanceUnit);
  return getFocusSettings({
    startM: parse(startText).value,
    endM: mode === 'pull' ? parse(endText).value : null,
  });
};

export const createFocusSchema = (
  distanceUnit: DistanceUnit,
): AnyObjectSchema => {
  const distanceSchema = createTextSchema(createFocusParser(distanceUnit));
  return object({
    startText: distanceSchema.when(
      ['mode', 'endText'],
      ([mode, endText], schema) =>
        mode === 'pull' && endText
          ? schema.trim().required('focusStartRequired')
          : schema,
    ),
    endText: string().when('mode', ([mode], schema) =>
      mode === 'pull' ? distanceSchema : schema,
    ),
  });
};
