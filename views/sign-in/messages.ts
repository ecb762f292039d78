import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('signIn', {
  title: 'Every take,\none tap',
  intro:
    'Rollsheet logs your camera reports on set and sends them at wrap. Sign in once, and it works with no signal.',
  againTitle: 'Sign in again\nto sync',
  againIntro: 'Everything that you logged is still on this phone.',
  inviteWaiting:
    'Sign in with the address that was invited to join the project.',
  email: 'Email address',
  emailPlaceholder: 'you@example.com',
  emailHint: 'We’ll email you a six-digit code. There is no password.',
  emailRequired: 'Enter your email address.',
  emailInvalid: 'That doesn’t look like an email address. Check it for typos.',
  sendCode: 'Email me a code',
  sendingCode: 'Sending your code',
  codeTitle: 'Check your email',
  codeIntro:
    'Enter the six-digit code that we sent to {email}. It works for 10 minutes.',
  code: 'Six-digit code',
  codeIncomplete: 'Enter all six digits of the code.',
  paste: 'Paste code',
  nothingToPaste:
    'There is no six-digit code on the clipboard. Copy it from the email first.',
  signIn: 'Sign in',
  signingIn: 'Signing in',
  retry: 'Try again',
  resend: 'Send a new code',
  resendIn: 'New code in {seconds} s',
  resent: 'A new code is on its way. The old one no longer works.',
  changeEmail: 'Use another address',
  codeIncorrect: 'That code is wrong. Check the latest email and try again.',
  codeExpired: 'That code has expired. Send a new code.',
  tooManyAttempts: 'Too many wrong tries for that code. Send a new code.',
  rateLimited:
    'There have been too many tries for this address. Wait a while, then try again.',
  mailFailed: 'The email could not be sent. Check the address and try again.',
  lockedTitle: 'Rollsheet can’t open its storage',
  lockedMessage:
    'Nothing has been deleted. Unlock the phone and try again. If that doesn’t help, restart it.',
});

export const reasonMessages = {
  codeIncorrect: messages.codeIncorrect,
  codeExpired: messages.codeExpired,
  tooManyAttempts: messages.tooManyAttempts,
  rateLimited: messages.rateLimited,
  mailFailed: messages.mailFailed,
  invalidRequest: messages.emailInvalid,
};
