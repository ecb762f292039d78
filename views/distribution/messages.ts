import {MAX_LENGTH, MAX_PASTE_ROWS, MAX_RECIPIENTS} from '../../domain/limits';
import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('distribution', {
  ownerOnly: 'Only the project’s owner can change the distribution list.',
  recipients:
    '{count, plural, =0 {Recipients} one {# recipient} other {# recipients}}',
  noRecipients: 'No recipients yet',
  noRecipientsHint: 'Add everyone who gets the reports at wrap.',
  noRecipientsReadOnlyHint: 'Ask the owner to add them.',
  reorder: 'Reorder',
  done: 'Done',
  moveUp: 'Move {address} up',
  moveDown: 'Move {address} down',
  remove: 'Remove {address}',
  removed: '{address} removed.',
  addresses: 'Add recipients',
  addressesPlaceholder: 'Type an address or paste a list',
  paste: 'Paste a list',
  add: 'Add',
  added:
    '{addedCount, plural, =0 {No one new to add.} one {# recipient added.} other {# recipients added.}}{repeatCount, plural, =0 {} one { # was already on the list.} other { # were already on the list.}}',
  emptyClipboard: 'There is nothing to paste. Copy the addresses first.',
  addressRequired: 'Enter an email address.',
  addressInvalid:
    '“{entry}” {otherCount, plural, =0 {is not an email address} other {and # more are not email addresses}}. An address looks like post@example.com.',
  pasteTooLarge: `That list is too long. Paste up to ${MAX_PASTE_ROWS} rows and 1 MB.`,
  tooManyRecipients: `The list holds up to ${MAX_RECIPIENTS} recipients. Add fewer, or remove some first.`,
  subject: 'Subject',
  message: 'Message',
  projectToken: 'Project',
  dayToken: 'Day',
  dateToken: 'Date',
  insertToken: 'Insert {token} in {field}',
  example: 'Example',
  guide: 'How sending works',
  saveTemplate: 'Save subject and message',
  templateSaved: 'Subject and message saved.',
  subjectRequired: 'Enter a subject.',
  subjectTooLong: `Keep the subject to ${MAX_LENGTH.subject} characters.`,
  messageTooLong: `Keep the message to ${MAX_LENGTH.message} characters.`,
});
