import type {FC, ReactNode} from 'react';
import {RawIntlProvider} from 'react-intl';
import {Provider} from 'react-redux';
import {intl} from '../i18n/intl';
import {ServicesContext} from '../store/hooks';
import {ScreenContext} from '../views/shell/ScreenContext';
import type {App} from './createApp';

interface AppProvidersProps extends Pick<App, 'store' | 'services'> {
  screenId: string;
  children: ReactNode;
}

/** Each screen is its own React root, so each gets the whole provider stack. */
export const AppProviders: FC<AppProvidersProps> = ({
  store,
  services,
  screenId,
  children,
}) => (
  <Provider store={store}>
    <ServicesContext value={services}>
      <RawIntlProvider value={intl}>
        <ScreenContext value={screenId}>{children}</ScreenContext>
      </RawIntlProvider>
    </ServicesContext>
  </Provider>
);
