import type {Notice} from './NoticeService';
import type {Unsubscribe} from './Unsubscribe';

export interface ShownNotice extends Notice {
  id: string;
}

/** The phone's current notice, for the components that draw it. */
export interface NoticeFeed {
  getNotice(): ShownNotice | null;
  subscribe(listener: () => void): Unsubscribe;
  /** Does nothing when another notice has replaced `noticeId`. */
  dismissNotice(noticeId: string): void;
}
