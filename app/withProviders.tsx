import type {Attributes, FC} from 'react';
import {TAB_NAMES} from '../services/RouteParams';
import type {RouteName, RouteParams} from '../services/RouteParams';
import {ScreenErrorBoundary} from '../views/shell/ScreenErrorBoundary';
import type {ScreenExit} from '../views/shell/ScreenErrorState';
import {ScreenFrame} from '../views/shell/ScreenFrame';
import {ScreenVisibility} from '../views/shell/ScreenVisibility';
import {SlateBar} from '../views/slate-bar/SlateBar';
import {AppProviders} from './AppProviders';
import type {App} from './createApp';
import {routes} from './routes';
import {TabsCoordinator} from './TabsCoordinator';

export type ScreenProps<Route extends RouteName> = RouteParams[Route] &
  Attributes & {
    componentId: string;
  };

const isBackgroundTab = (route: RouteName): boolean =>
  route !== 'Projects' && TAB_NAMES.some(tab => tab === route);

const getScreenExit = (route: RouteName): ScreenExit => {
  if (route === 'Projects' || route === 'SignIn') {
    return 'none';
  }
  return isBackgroundTab(route) ? 'projectsTab' : 'close';
};

/** The component that a navigator registers for `route`. */
export const withProviders = <Route extends RouteName>(
  route: Route,
  {store, services}: Pick<App, 'store' | 'services'>,
): FC<ScreenProps<Route>> => {
  const {getComponent, hidesSlateBar} = routes[route];
  const RouteScreen: FC<ScreenProps<Route>> = props => {
    const Component = getComponent();
    return (
      <AppProviders
        store={store}
        services={services}
        screenId={props.componentId}>
        <ScreenVisibility isInitiallyVisible={!isBackgroundTab(route)}>
          <ScreenFrame bottomBar={hidesSlateBar ? null : <SlateBar />}>
            <ScreenErrorBoundary exit={getScreenExit(route)}>
              <Component {...props} />
            </ScreenErrorBoundary>
          </ScreenFrame>
          {route === 'Projects' && <TabsCoordinator />}
        </ScreenVisibility>
      </AppProviders>
    );
  };
  return RouteScreen;
};
