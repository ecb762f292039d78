import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('syncStatus', {
  title: 'Sync',
  buttonLabel: 'Sync: {status}',
  offlineGuide: 'How sync works',
  syncNow: 'Sync now',
  signInAgain: 'Sign in again',
  syncFailed: 'Could not sync. Rollsheet will keep trying.',

  syncedLabel: 'Synced {time}',
  upToDateLabel: 'Up to date',
  connectingLabel: 'Connecting…',
  waitingLabel:
    '{count, plural, one {# change waiting} other {# changes waiting}}',
  offlineLabel: 'Offline',
  offlineSinceLabel: 'Offline · synced {time}',
  downloadingLabel: 'Downloading…',
  downloadProgressLabel: 'Downloading {fraction, number, percent}',
  refusedLabel:
    '{count, plural, one {# change refused} other {# changes refused}}',
  signedOutLabel: 'Sign in to sync',
  failedLabel: 'Sync stopped',

  justNow: 'just now',
  minutesAgo: '{count} min ago',
  hoursAgo: '{count} h ago',
  daysAgo: '{count, plural, one {# day ago} other {# days ago}}',

  synced: 'No changes are waiting to go to the cloud.',
  connecting: 'Checking for changes from other devices.',
  pending: 'Saved on this phone and on the way to the cloud.',
  offline:
    'No connection. Keep logging: everything is saved on this phone and syncs by itself when you are back online.',
  downloading:
    'Getting takes from the cloud. Lists and reports are complete once this ends.',
  refused:
    'The server did not accept a value. The change stays on this phone and in your reports. Correct it or update Rollsheet to send it again, or delete it.',
  signedOut:
    'Your sign-in has ended. Everything is saved on this phone and syncs once you sign in again.',
  failed:
    'Something went wrong. Check that the phone has free storage; Rollsheet will keep trying.',

  refusedTake: 'Slate {slate}, clip {clip}',
  refusedRow:
    '{table, select, projects {Project details} cameras {A camera} rolls {A roll} days {A shoot day} lenses {A lens} filters {A filter} luts {A LUT} crew {A crew member} recipients {A recipient} templates {The mail template} logoFiles {The logo} other {A take}}',
  refusedTag: 'Refused',

  loadingTakes: 'Loading takes: {loadedCount, number} of {totalCount, number}',
  downloadingTakes:
    'Downloading takes: {pulledCount, number} of {totalCount, number}',
  downloadIncomplete:
    'This project has not finished downloading, so some takes may be missing.',
  unreadableRows:
    '{count, plural, one {# entry} other {# entries}} on this phone could not be read. Rollsheet gets the cloud’s copy at the next sync.',

  unsyncedTakes: 'Unsynced takes',
  unsyncedHint: 'Kept on this phone. Save them as CSV.',
  unsyncedIntroduction:
    'These takes never reached the cloud, so this phone has the only copy. Save them as CSV and pass the file to the project’s owner.',
  unsyncedEmptyTitle: 'No unsynced takes',
  unsyncedEmptyMessage:
    'If you lose access to a project before your takes have synced, they are kept here.',
  unsyncedFailedTitle: 'Could not open the takes',
  unsyncedFailedMessage:
    'The phone’s storage could not be read. Nothing was deleted.',
  retry: 'Try again',
  unsyncedSummary:
    '{reason, select, accessLost {No longer shared with you} readOnly {Changed to read only} other {Project deleted}} · {date}',
  takeCount: '{count, plural, one {# take} other {# takes}}',
  takeTitle: '{slate} take {takeNumber}',
  falseClip: 'False clip',
  moreTakes: 'and {count, number} more',
  saveCsv: 'Save as CSV',
  saveCsvLabel: 'Save as CSV: {projectName}',
  csvSaved: 'CSV saved.',
  csvFailed: 'Could not save the CSV. Check the free storage and try again.',
  delete: 'Delete',
  deleteLabel: 'Delete the unsynced takes of {projectName}',
  deleteTitle: 'Delete {count, plural, one {# take} other {# takes}}?',
  deleteMessage:
    'There is no copy in the cloud. Unless you have saved the CSV, this cannot be undone.',
  deleteConfirm: 'Delete takes',
});
