import type {NoticeFeed} from './NoticeFeed';
import type {NoticeService} from './NoticeService';
import type {Services} from './Services';

/** The services that `startApp` takes. */
export interface PhoneServices extends Services {
  notices: NoticeService & NoticeFeed;
}
