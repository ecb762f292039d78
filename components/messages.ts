import {createMessages} from '../i18n/createMessages';

export const messages = createMessages('components', {
  cancel: 'Cancel',
  close: 'Close',
  clearSearch: 'Clear search',
  loading: 'Loading',
  camera: 'Camera {letter}',
  invalidValue: 'Check this value.',
});
