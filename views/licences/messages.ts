import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('licences', {
  introduction:
    'Rollsheet is built with these fonts and open-source libraries. Tap one to read its licence.',
  fonts: 'Fonts',
  libraries: 'Libraries',
  done: 'Done',
});
