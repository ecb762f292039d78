import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('shell', {
  saveFailed:
    'That could not be saved on this phone. Free up some storage and try again.',
  undo: 'Undo',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you changed here has not been saved.',
  discard: 'Discard changes',
  keepEditing: 'Keep editing',
  guide: 'Open the guide',
  crashTitle: 'This screen ran into a problem',
  crashMessage: 'Everything that you logged is safe on this phone.',
  retry: 'Try again',
  goBack: 'Go back',
  goToProjects: 'Go to Projects',
  unreachable:
    'Rollsheet can’t be reached. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  unauthenticated: 'Sign in again in Settings, then try once more.',
  unknown: 'Something went wrong on our side. Try again in a moment.',
});
