import {MAX_LENGTH} from '../../domain/limits';
import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('projectParts', {
  save: 'Save',
  checkFields: 'Not saved yet. Check the fields marked above.',
  readOnly: 'You have read-only access to this project.',
  takeCount: '{count, plural, =0 {No takes} one {# take} other {# takes}}',
  rowDeleted:
    '{name} deleted.{count, plural, =0 {} one { Its take is kept.} other { Its # takes are kept.}}',
  takesKept:
    'Deleting it keeps its {count, plural, one {take, which still prints} other {# takes, which still print}} on reports.',
  missingTitle: 'This project is gone',
  missingMessage: 'It was deleted, or it is no longer shared with you.',
  backToProjects: 'Back to Projects',
  logo: 'Logo',
  model: 'Body',
  modelPlaceholder: 'Make and model',
  serial: 'Serial',
});

/** The errors of `cameraModelSchema` and `cameraSerialSchema`. */
export const bodyErrorMessages = createMessages('bodyErrors', {
  modelTooLong: `Keep the body to ${MAX_LENGTH.name} characters.`,
  serialTooLong: `Keep the serial to ${MAX_LENGTH.serial} characters.`,
});
