import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('cameras', {
  emptyTitle: 'No cameras yet',
  emptyMessage:
    'Each camera has a letter, and keeps its own rolls, settings and take numbers.',
  add: 'Add camera',
  allLettersUsed: 'All 26 letters are in use',
  name: 'Camera {letter}',
  serial: 'Serial {serial}',
  noBody: 'No body entered',
  guide: 'Using several cameras',
  newTitle: 'New camera',
  letter: 'Letter',
  delete: 'Delete camera',
  letterInvalid: 'Enter one letter from A to Z.',
  letterTaken: 'That letter is already used in this project.',
  bodyTitle: 'Is this a different body?',
  bodyMessage:
    '{count, plural, one {Roll {firstCode} carries} other {# rolls, {firstCode} to {lastCode}, carry}} the body details that you changed. After a swap, earlier reports stay as they are. A correction changes them too.',
  bodySwap: 'New body from now on',
  bodyCorrection: 'Correct earlier rolls',
});
