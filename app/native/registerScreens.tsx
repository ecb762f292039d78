import type {FC} from 'react';
import {Platform} from 'react-native';
import {Navigation} from 'react-native-navigation';
import type {Options} from 'react-native-navigation';
import {SheetOverlayContext} from '../../components/SheetOverlayContext';
import {intl} from '../../i18n/intl';
import type {NoticeFeed} from '../../services/NoticeFeed';
import type {RouteName} from '../../services/RouteParams';
import type {App} from '../createApp';
import {ROUTE_NAMES, routes} from '../routes';
import {withProviders} from '../withProviders';
import type {ScreenProps} from '../withProviders';
import {NOTICE_OVERLAY_NAME} from './followNotices';
import {NoticeHost} from './NoticeHost';

const createScreen = (
  route: RouteName,
  app: App,
  notices: NoticeFeed,
): FC<ScreenProps<RouteName>> & {options: Options} => {
  const RouteScreen = withProviders(route, app);
  // An Android sheet is a dialog window, which covers the notice overlay.
  const sheetOverlay = Platform.OS === 'android' && (
    <NoticeHost notices={notices} />
  );
  const Screen: FC<ScreenProps<RouteName>> = props => (
    <SheetOverlayContext value={sheetOverlay}>
      <RouteScreen {...props} />
    </SheetOverlayContext>
  );
  const {title} = routes[route];
  return Object.assign(Screen, {
    options: title ? {topBar: {title: {text: intl.formatMessage(title)}}} : {},
  });
};

export const registerScreens = (app: App, notices: NoticeFeed): void => {
  for (const route of ROUTE_NAMES) {
    Navigation.registerComponent(route, () =>
      createScreen(route, app, notices),
    );
  }
  const NoticeOverlay: FC = () => <NoticeHost notices={notices} />;
  Navigation.registerComponent(NOTICE_OVERLAY_NAME, () => NoticeOverlay);
};
