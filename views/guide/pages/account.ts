import CircleUser from 'lucide-react-native/icons/circle-user';
import {createGuidePage} from '../guidePageModel';

export const account = createGuidePage('account', {
  icon: CircleUser,
  title: 'Your account',
  summary: 'Signing in, signing out and deleting your account.',
  sections: [
    {
      heading: 'Signing in',
      paragraphs: [
        'There is no password. Rollsheet emails you a six-digit code, which works once, for 10 minutes. If it doesn’t arrive, look in your junk folder or tap <b>Send a new code</b>.',
        'If Settings shows <b>Sign in again</b>, tap it and enter a new code. You can keep logging in the meantime, and it all syncs afterwards.',
      ],
    },
    {
      heading: 'Signing out',
      paragraphs: [
        'Your projects stay on the phone, encrypted, and anyone else who signs in sees none of them. Changes that have not synced are kept for your next sign-in on this phone.',
        'Signing in again needs a connection, so don’t sign out on location.',
      ],
    },
    {
      heading: 'Deleting your account',
      paragraphs: [
        '<b>Delete account</b> in Settings removes your projects, backups and memberships for good. Takes that you logged in other people’s projects stay there.',
        'It needs a connection. If the app can’t confirm the deletion, tap <b>Delete account</b> again.',
      ],
    },
  ],
});
