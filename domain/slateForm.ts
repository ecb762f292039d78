import {object} from 'yup';
import type {ObjectSchema} from 'yup';
import type {Slate} from './rows';
import {
  parseSlateNumber,
  parseSlateText,
  requireSlateField,
  slateFieldSchemas,
} from './slateSchema';

/** A slate as typed. */
export type SlateTexts = Record<keyof Slate, string>;

export interface SlateCorrectionTexts extends SlateTexts {
  takeNumber: string;
  clipNumber: string;
}

export const toSlateTexts = (slate: Slate): SlateTexts => ({
  episode: slate.episode ?? '',
  scene: slate.scene ?? '',
  setupSuffix: slate.setupSuffix ?? '',
  slateNumber: String(slate.slateNumber ?? ''),
});

export const parseSlateTexts = (texts: SlateTexts): Slate => ({
  episode: parseSlateText(texts.episode),
  scene: parseSlateText(texts.scene),
  setupSuffix: parseSlateText(texts.setupSuffix),
  slateNumber: parseSlateNumber(texts.slateNumber),
});

const {episode, scene, setupSuffix, slateNumber, takeNumber, clipNumber} =
  slateFieldSchemas;
const requiredScene = requireSlateField(scene, 'sceneRequired');

export const createNewSceneSchema = (isUk: boolean): ObjectSchema<SlateTexts> =>
  object({
    episode,
    scene: requiredScene,
    setupSuffix,
    slateNumber: isUk
      ? requireSlateField(slateNumber, 'slateNumberInvalid')
      : slateNumber,
  });

/** A UK slate is complete without a scene. */
export const createSlateCorrectionSchema = (
  isUk: boolean,
): ObjectSchema<SlateCorrectionTexts> =>
  createNewSceneSchema(isUk).shape({
    scene: isUk ? scene : requiredScene,
    takeNumber: requireSlateField(takeNumber, 'takeNumberInvalid'),
    clipNumber: requireSlateField(clipNumber, 'clipNumberInvalid'),
  });
