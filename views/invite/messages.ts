import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('invite', {
  title: 'Join a project',
  intro:
    'Open the invite email on this phone and tap its button, or paste its link here.',
  link: 'Invite link',
  linkPlaceholder: 'https://…',
  linkRequired: 'Paste the link from the invite email.',
  linkInvalid:
    'That is not a whole Rollsheet invite link. Copy it from the email again.',
  paste: 'Paste link',
  join: 'Join project',
  accepting: 'Accepting share',
  otherLink: 'Paste another link',
  seePlans: 'See plans',
  switchAccount: 'Sign out and switch account',
  subscriptionRequiredTitle: 'Joining needs a subscription',
  subscriptionRequired:
    'Choose a plan and the project opens straight away. Your invite is kept in the meantime.',
  signInTitle: 'Sign in again to join',
  signInMessage:
    'This phone needs a new sign-in code. Your invite is kept in the meantime.',
  signIn: 'Sign in again',
  inviteExpiredTitle: 'This invite has expired',
  inviteExpired:
    'An invite works for 7 days. Look for a later email, or ask the project’s owner to resend it.',
  inviteUsedTitle: 'This invite was already used',
  inviteUsed:
    'An invite works once. If the project is not in your list, ask its owner for a new one.',
  inviteInvalidTitle: 'This invite no longer works',
  inviteInvalid:
    'It was withdrawn, or the project was deleted. Look for a later email, or ask the project’s owner.',
  inviteAddressMismatchTitle: 'This invite is for another address',
  inviteAddressMismatch:
    'You’re signed in as {email}. Sign in with the address that got the invite, or ask the owner to invite this one.',
  failedTitle: 'The invite could not be opened',
});
