import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('sharing', {
  inviteTitle: 'Invite someone',
  email: 'Email address',
  emailRequired: 'Enter the address to invite.',
  emailInvalid: 'That doesn’t look like one email address. Check it for typos.',
  permission: 'Permission',
  read: 'Read',
  write: 'Write',
  readHint:
    'They can browse takes and make reports, but can’t change anything.',
  writeHint:
    'They can log and edit takes, and add cameras, rolls, days and lenses.',
  invite: 'Invite',
  invited: 'Invite sent to {email}.',
  inviteFailed: 'The invite may not have been sent. Check it in Sharing.',
  participants: 'Participants',
  noParticipants:
    'Only you can see this project. Invite another unit, production or post.',
  loading: 'Loading participants',
  loadFailed: 'The participants could not be loaded.',
  retry: 'Try again',
  offline: 'You’re offline. Sharing can be changed when you’re back online.',
  active: 'Active',
  updating: 'Updating…',
  invitePending:
    'Invited · expires {dayCount, plural, =0 {within a day} one {in # day} other {in # days}}',
  inviteExpired: 'Invite expired',
  manage: '{email}: {permission}. Change or remove',
  resend: 'Resend invite',
  remove: 'Remove',
  removeTitle: 'Remove {email}?',
  removeActiveMessage:
    'The project disappears from their devices. The takes that they logged and synced stay in it.',
  removeInvitedMessage: 'Their invite link stops working.',
  removed: '{email} was removed.',
  stopSharing: 'Stop sharing',
  stopTitle: 'Stop sharing {projectName}?',
  stopMessage:
    'The project disappears from everyone else’s devices, and open invites stop working. The takes that they logged and synced stay in it.',
  stopped: 'The project is no longer shared.',
  ownerOnlyTitle: 'Only the owner can share',
  ownerOnlyMessage:
    'Ask the person who shared this project with you to invite others.',
  guide: 'How sharing works',
  leave: 'Leave project',
  leaveTitle: 'Leave {projectName}?',
  leaveMessage:
    'It disappears from your devices, and you’ll need a new invite to come back. The takes that you logged stay in the project.',
  left: 'You left {projectName}.',
  alreadyParticipant: 'That person is already in this project.',
  inviteeIsOwner:
    'That is your own address. Sign in with it on another phone to see the project there.',
  rateLimited: 'You have sent today’s limit of invites. Try again tomorrow.',
  mailFailed:
    'The invite could not be emailed. Check the address and try again.',
  projectNotFound:
    'This project has not synced yet. Check your connection and try again.',
  participantNotFound: 'That person is no longer in this project.',
  subscriptionRequired:
    'This needs a subscription. You can start one in Settings.',
});

export const reasonMessages = {
  alreadyParticipant: messages.alreadyParticipant,
  inviteeIsOwner: messages.inviteeIsOwner,
  rateLimited: messages.rateLimited,
  mailFailed: messages.mailFailed,
  projectNotFound: messages.projectNotFound,
  participantNotFound: messages.participantNotFound,
  subscriptionRequired: messages.subscriptionRequired,
  notOwner: messages.ownerOnlyTitle,
};
