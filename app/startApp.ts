import {Linking} from 'react-native';
import {Navigation} from 'react-native-navigation';
import type {PhoneServices} from '../services/PhoneServices';
import {createApp} from './createApp';
import type {App} from './createApp';
import {DEFAULT_OPTIONS} from './native/defaultOptions';
import {followNotices} from './native/followNotices';
import {followSession} from './native/followSession';
import {registerScreens} from './native/registerScreens';

/** Starts the app on a phone. Call it once a process. */
export const startApp = (services: PhoneServices): App => {
  const reportError = (error: unknown): void =>
    services.crashReporter.reportError(error);
  const app = createApp(services);
  registerScreens(app, services.notices);
  Linking.addEventListener('url', ({url}) => app.handleLink(url));

  let stopPreviousLaunch: (() => void) | undefined;
  // Fires again for each new Android activity, which has no root and can carry a link.
  Navigation.events().registerAppLaunchedListener(() => {
    stopPreviousLaunch?.();
    Navigation.setDefaultOptions(DEFAULT_OPTIONS);
    const subscriptions = [
      followSession(app.store, reportError),
      followNotices(services.notices, reportError),
    ];
    stopPreviousLaunch = () =>
      subscriptions.forEach(unsubscribe => unsubscribe());
    Linking.getInitialURL()
      .then(url => url && app.handleLink(url))
      .catch(reportError);
  });

  app.start().catch(reportError);
  return app;
};
