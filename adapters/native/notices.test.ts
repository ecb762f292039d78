import {AccessibilityInfo} from 'react-native';
import {createNotices} from './notices';

const SAVED = {message: 'Saved', tone: 'success'};
const FAILED = {message: 'Not saved', tone: 'error'};

it('replaces the current notice', () => {
  const notices = createNotices();

  notices.showNotice(SAVED);
  notices.showNotice(FAILED);

  expect(notices.getNotice()).toMatchObject(FAILED);
});

it('ignores the dismissal of a replaced notice', () => {
  const notices = createNotices();
  notices.showNotice(SAVED);
  const replacedId = notices.getNotice().id;
  notices.showNotice(FAILED);

  notices.dismissNotice(replacedId);

  expect(notices.getNotice()).toMatchObject(FAILED);
});

it('announces the message to screen readers', () => {
  createNotices().showNotice(SAVED);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Saved',
  );
});
