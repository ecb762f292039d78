import uniqueId from 'lodash/uniqueId';
import {AccessibilityInfo} from 'react-native';
import type {NoticeFeed, ShownNotice} from '../../services/NoticeFeed';
import type {NoticeService} from '../../services/NoticeService';

export const createNotices = (): NoticeService & NoticeFeed => {
  const listeners = new Set<() => void>();
  let currentNotice: ShownNotice | null = null;

  const setNotice = (notice: ShownNotice | null): void => {
    currentNotice = notice;
    listeners.forEach(listener => listener());
  };

  return {
    showNotice(notice) {
      setNotice({...notice, id: uniqueId('notice')});
      // Screen readers do not announce a view because of its `alert` role.
      AccessibilityInfo.announceForAccessibility(notice.message);
    },
    getNotice: () => currentNotice,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    dismissNotice(noticeId) {
      if (currentNotice?.id === noticeId) {
        setNotice(null);
      }
    },
  };
};
