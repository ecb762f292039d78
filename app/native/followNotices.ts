import uniqueId from 'lodash/uniqueId';
import {Navigation} from 'react-native-navigation';
import {colors} from '../../helpers/colors';
import type {NoticeFeed} from '../../services/NoticeFeed';
import type {Unsubscribe} from '../../services/Unsubscribe';

export const NOTICE_OVERLAY_NAME = 'NoticeOverlay';

/** Resolves to the overlay's id once it is on the screen. */
const showOverlay = async (): Promise<string> => {
  const id = uniqueId(NOTICE_OVERLAY_NAME);
  await Navigation.showOverlay({
    component: {
      id,
      name: NOTICE_OVERLAY_NAME,
      options: {
        layout: {
          backgroundColor: colors.transparent,
          componentBackgroundColor: colors.transparent,
        },
        overlay: {interceptTouchOutside: false},
      },
    },
  });
  return id;
};

/**
 * Keeps an overlay up while there is a notice. On iOS each overlay is a new
 * window, which puts it above open sheets and modals.
 */
export const followNotices = (
  notices: NoticeFeed,
  onError: (error: unknown) => void,
): Unsubscribe => {
  let overlayId: Promise<string> | null = null;

  const updateOverlay = (): void => {
    const hasNotice = notices.getNotice() !== null;
    if (hasNotice && !overlayId) {
      overlayId = showOverlay();
      overlayId.catch(error => {
        overlayId = null;
        onError(error);
      });
    } else if (!hasNotice && overlayId) {
      overlayId.then(id => Navigation.dismissOverlay(id)).catch(onError);
      overlayId = null;
    }
  };

  updateOverlay();
  return notices.subscribe(updateOverlay);
};
