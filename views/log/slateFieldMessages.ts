import {MAX_LENGTH, RANGES} from '../../domain/limits';
import {createMessages} from '../../i18n/createMessages';

/** The error messages of `slateFieldSchemas`, for every form that edits a slate. */
export const slateFieldMessages = createMessages('slateFields', {
  episodeTooLong: `An episode has at most ${MAX_LENGTH.episode} characters.`,
  sceneRequired: 'Enter the scene number.',
  sceneTooLong: `A scene has at most ${MAX_LENGTH.scene} characters.`,
  setupInvalid: `Use up to ${MAX_LENGTH.setupSuffix} letters, or leave it empty.`,
  slateNumberInvalid: `Enter a slate from ${RANGES.slateNumber.min} to ${RANGES.slateNumber.max}.`,
  takeNumberInvalid: `Enter a take from ${RANGES.takeNumber.min} to ${RANGES.takeNumber.max}.`,
  clipNumberInvalid: `Enter a clip from ${RANGES.clipNumber.min} to ${RANGES.clipNumber.max}.`,
});
