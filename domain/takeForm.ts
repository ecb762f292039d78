import pick from 'lodash/pick';
import {object, string} from 'yup';
import type {Schema} from 'yup';
import {getChangedValues} from './getChangedValues';
import type {Take, TakeSettings} from './rows';
import {
  createSlateCorrectionSchema,
  parseSlateTexts,
  toSlateTexts,
} from './slateForm';
import type {SlateCorrectionTexts} from './slateForm';
import {
  parseSlateNumber,
  requireSlateField,
  slateFieldSchemas,
} from './slateSchema';
import {isFalseClip} from './takeDraft';
import type {MissedClip, TakePatch} from './takeEdits';
import {getChangedSettings} from './takeFields';

export type TakeFormValues = SlateCorrectionTexts &
  Pick<Take, 'dayId' | 'cameraId' | 'rollId'>;

export const toTakeFormValues = (take: Take): TakeFormValues => ({
  ...toSlateTexts(take),
  takeNumber: String(take.takeNumber ?? ''),
  clipNumber: String(take.clipNumber),
  ...pick(take, 'dayId', 'cameraId', 'rollId'),
});

/** `take` keeps the slating style that it was logged in. */
export const createTakeSchema = (take: Take): Schema => {
  const schema = createSlateCorrectionSchema(take.slateNumber !== null);
  return isFalseClip(take) ? schema.omit(['takeNumber']) : schema;
};

const parseTakeFormValues = (
  values: TakeFormValues,
  settings: TakeSettings,
): TakePatch => ({
  ...parseSlateTexts(values),
  takeNumber: isFalseClip(settings)
    ? null
    : parseSlateNumber(values.takeNumber),
  clipNumber: parseSlateNumber(values.clipNumber) ?? undefined,
  ...pick(values, 'dayId', 'cameraId', 'rollId'),
});

interface TakeFormState {
  /** The take when the form opened, which `values` started from. */
  initialTake: Take;
  values: TakeFormValues;
  /** The take as it is stored now, and with the user's setting changes. */
  currentTake: Take;
  editedTake: Take;
}

/** Only what the user changed, so a newer change to another field survives. */
export const getTakePatch = ({
  initialTake,
  values,
  currentTake,
  editedTake,
}: TakeFormState): TakePatch => ({
  ...getChangedValues(parseTakeFormValues(values, editedTake), initialTake),
  ...getChangedValues(
    pick(editedTake, 'circled', 'flags', 'notes'),
    currentTake,
  ),
  ...getChangedSettings(editedTake, currentTake),
});

export interface MissedClipValues extends Pick<MissedClip, 'position'> {
  kind: 'falseClip' | 'take';
  takeNumber: string;
}

export const missedClipSchema = object({
  takeNumber: string().when('kind', ([kind], schema) =>
    kind === 'take'
      ? requireSlateField(slateFieldSchemas.takeNumber, 'takeNumberInvalid')
      : schema,
  ),
});

export const parseMissedClip = ({
  position,
  kind,
  takeNumber,
}: MissedClipValues): MissedClip => ({
  position,
  takeNumber: kind === 'take' ? parseSlateNumber(takeNumber) : null,
});
