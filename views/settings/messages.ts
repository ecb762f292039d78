import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('settings', {
  title: 'Settings',
  signedIn: 'Signed in',
  subscription: 'Subscription',
  subscriptionNone: 'Not subscribed',
  subscriptionTrialAvailable: 'Free trial available',
  subscriptionTrial: 'Free trial until {date}',
  subscriptionActive: 'Active until {date}',
  subscriptionGrace: 'Renewal overdue',
  subscriptionEnded: 'Ended on {date}',
  backups: 'Backups',
  guide: 'User guide',
  licences: 'Licences',
  version: 'Version',
  signOut: 'Sign out',
  signOutTitle:
    '{changeCount, plural, =0 {Sign out?} one {Sign out with # change not synced?} other {Sign out with # changes not synced?}}',
  signOutMessage:
    '{changeCount, plural, =0 {Your projects stay on this phone, encrypted.} other {What has not synced is on this phone only. It is kept, and syncs the next time that you sign in here.}} You’ll need a connection to sign in again.',
  deleteAccount: 'Delete account',
  deleteIntro:
    'Deleting {email} is permanent. Save any reports that you still need first.',
  whatGoes: 'What goes',
  projectsGo:
    '{projectCount, plural, =0 {Any project that you own, with its takes} one {The project that you own, with all its takes} other {The # projects that you own, with all their takes}}, also for everyone you share with',
  backupsGo: 'All your backups',
  membershipsGo: 'Your access to projects that others share with you',
  deviceDataGoes:
    'Everything that Rollsheet keeps for you on this phone{changeCount, plural, =0 {} one {, including # change that has not synced} other {, including # changes that have not synced}}',
  subscriptionGoes: 'The rest of your subscription or trial',
  whatStays: 'What stays',
  takesStay: 'Takes that you logged in other people’s projects',
  trialStays:
    'A record of a used free trial, so a new account with this address gets no second one',
  deleteOffline: 'You’re offline. Deleting your account needs a connection.',
  deleteTitle: 'Delete your account for good?',
  deleteMessage: 'Your projects and backups can’t be recovered afterwards.',
  deleteUnconfirmed:
    'The deletion could not be confirmed. Check your connection and tap Delete account again.',
  accountGuide: 'About your account',
  deleted: 'Your account was deleted.',
});
