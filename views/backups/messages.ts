import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('backups', {
  intro:
    'Each project that you own is backed up, encrypted, once a day when it has changed. The latest 7 backups are kept.',
  loading: 'Loading backups',
  loadFailed: 'Backups could not be loaded',
  emptyTitle: 'No backups yet',
  emptyMessage:
    'Create a project, and it is backed up every day that it changes.',
  goToProjects: 'Go to Projects',
  noBackups: 'Not backed up yet',
  deletedProject: 'Deleted',
  backUp: 'Back up now',
  backUpProject: 'Back up {projectName} now',
  backedUp:
    'Backed up {projectName} with {takeCount, plural, one {# take} other {# takes}}.',
  takeCount: '{takeCount, plural, one {# take} other {# takes}}',
  restore: 'Restore',
  restoreTitle: 'Restore {projectName}?',
  restoreMessage:
    'The backup from {date}, with {takeCount, plural, one {# take} other {# takes}}, becomes a new project that only you can see. Nothing is overwritten.',
  restoreConfirm: 'Restore as a new project',
  restoring: 'Restoring',
  hideProgress: 'Continue in the background',
  restored: '{projectName} was restored as a new project.',
  open: 'Open',
  restoreFailed:
    'The restore did not finish. Check your connection and your projects, then try again in Backups.',
  projectNotFound:
    'This project has not synced yet. Check your connection and try again.',
  backupNotFound:
    'That backup has been replaced by a newer one. Choose another.',
  rateLimited:
    'That is too many backups and restores for one hour. Try again later; the daily backup still runs.',
  guide: 'How backups work',
});

export const reasonMessages = {
  projectNotFound: messages.projectNotFound,
  backupNotFound: messages.backupNotFound,
  rateLimited: messages.rateLimited,
};
