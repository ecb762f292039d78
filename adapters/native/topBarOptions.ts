import type {Options, OptionsTopBarButton} from 'react-native-navigation';
import {colors} from '../../helpers/colors';
import {fonts} from '../../helpers/typography';
import {intl} from '../../i18n/intl';
import type {TopBarOptions} from '../../services/NavigationService';
import closeIcon from './icons/close.png';
import {messages} from './messages';

export const BUTTON_IDS = {
  action: 'action',
  close: 'close',
} as const;

export const createCloseButton = (): OptionsTopBarButton => ({
  id: BUTTON_IDS.close,
  icon: closeIcon,
  color: colors.accent,
  accessibilityLabel: intl.formatMessage(messages.close),
  hideSharedBackground: true,
});

const createActionButton = (text: string): OptionsTopBarButton => ({
  id: BUTTON_IDS.action,
  text,
  allCaps: false,
  color: colors.accent,
  fontFamily: fonts.semibold,
  fontSize: 16,
  showAsAction: 'always',
  hideSharedBackground: true,
});

/** An undefined field of `TopBarOptions` leaves the native option unchanged. */
export const toNavigationOptions = ({
  title,
  actionLabel,
  isCloseIntercepted,
}: TopBarOptions): Options => {
  const topBar: Options['topBar'] = {};
  if (title !== undefined) {
    topBar.title = {text: title};
  }
  if (actionLabel !== undefined) {
    topBar.rightButtons =
      actionLabel === null ? [] : [createActionButton(actionLabel)];
  }
  if (isCloseIntercepted === undefined) {
    return {topBar};
  }
  const canClose = !isCloseIntercepted;
  return {
    topBar: {
      ...topBar,
      // Android rebuilds the button from these options alone.
      backButton: {popStackOnPress: canClose, color: colors.accent},
    },
    popGesture: canClose,
    hardwareBackButton: {
      popStackOnPress: canClose,
      dismissModalOnPress: canClose,
    },
  };
};
