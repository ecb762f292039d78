import {Platform} from 'react-native';
import type {Options} from 'react-native-navigation';
import {colors} from '../../helpers/colors';
import {fonts, typography} from '../../helpers/typography';
import {intl} from '../../i18n/intl';
import {messages} from '../messages';

const TAB_FONT_SIZE = 11;

export const DEFAULT_OPTIONS: Options = {
  layout: {
    backgroundColor: colors.background,
    componentBackgroundColor: colors.background,
    // On iOS, Info.plist sets the orientations, and an iPad has all four.
    ...(Platform.OS === 'android' && {orientation: ['portrait']}),
  },
  window: {backgroundColor: colors.background},
  statusBar: {style: 'light', backgroundColor: colors.background},
  navigationBar: {backgroundColor: colors.background},
  topBar: {
    background: {color: colors.background},
    noBorder: true,
    elevation: 0,
    title: {
      alignment: 'center',
      color: colors.textPrimary,
      fontFamily: typography.heading.fontFamily,
      fontSize: typography.heading.fontSize,
    },
    backButton: {
      accessibilityLabel: intl.formatMessage(messages.back),
      color: colors.accent,
      showTitle: false,
      // The long-press history menu would skip the unsaved changes question.
      enableMenu: false,
      hideSharedBackground: true,
    },
  },
  bottomTabs: {
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderWidth: 0.5,
    elevation: 0,
    animateTabSelection: false,
    titleDisplayMode: 'alwaysShow',
    tabsAttachMode: 'afterInitialTab',
  },
  bottomTab: {
    fontFamily: fonts.medium,
    fontSize: TAB_FONT_SIZE,
    selectedFontSize: TAB_FONT_SIZE,
    iconColor: colors.textSecondary,
    textColor: colors.textSecondary,
    selectedIconColor: colors.accent,
    selectedTextColor: colors.accent,
  },
  hardwareBackButton: {bottomTabsOnPress: 'first'},
  animations: {
    setRoot: {waitForRender: true},
    push: {waitForRender: true},
    showModal: {waitForRender: true},
  },
};
