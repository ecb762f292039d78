import {createMessages} from '../i18n/createMessages';

export const syncMessages = createMessages('sync', {
  accessLost:
    'This project is no longer shared with you: {projectName}.{keptTakeCount, plural, =0 {} one { Your # unsynced take is kept in Settings.} other { Your # unsynced takes are kept in Settings.}}',
  readOnly:
    'You can now only read {projectName}, so your latest changes were discarded.{keptTakeCount, plural, =0 {} one { Your # unsynced take is kept in Settings.} other { Your # unsynced takes are kept in Settings.}}',
  projectDeleted:
    '{projectName} was deleted. Your {keptTakeCount, plural, one {# unsynced take is} other {# unsynced takes are}} kept in Settings.',
  viewTakes: 'View',
});
