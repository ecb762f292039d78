import {createMessages} from '../i18n/createMessages';

export const messages = createMessages('app', {
  cameras: 'Cameras',
  rolls: 'Rolls',
  days: 'Days',
  library: 'Library',
  lensSetEditor: 'Add a lens set',
  lensImport: 'Paste a lens list',
  takes: 'All takes',
  reportPreview: 'Preview',
  reportChecks: 'Before you send',
  distribution: 'Distribution',
  sharing: 'Sharing',
  backups: 'Backups',
  unsyncedTakes: 'Unsynced takes',
  deleteAccount: 'Delete account',
  guide: 'User guide',
  licences: 'Licences',
  back: 'Back',
  close: 'Close',
});

export const tabMessages = createMessages('tabs', {
  Projects: 'Projects',
  Log: 'Log',
  Reports: 'Reports',
  Settings: 'Settings',
});
