import {useMemo} from 'react';
import type {RouteName, RouteParams, TabName} from '../../services/RouteParams';
import {useServices} from '../../store/hooks';
import {useScreenId} from './ScreenContext';

type OpenRoute = <Route extends RouteName>(
  route: Route,
  params: RouteParams[Route],
) => Promise<void>;

export interface ScreenNavigation {
  push: OpenRoute;
  replace: OpenRoute;
  showModal: OpenRoute;
  /** Closes this screen without asking about unsaved changes. */
  close: () => Promise<void>;
  selectTab: (tab: TabName) => void;
  popToRoot: (tab: TabName) => Promise<void>;
}

/** The navigation service, bound to the enclosing screen. */
export const useNavigation = (): ScreenNavigation => {
  const {navigation} = useServices();
  const screenId = useScreenId();
  return useMemo(
    () => ({
      push: (route, params) => navigation.push(screenId, route, params),
      replace: (route, params) => navigation.replace(screenId, route, params),
      showModal: (route, params) => navigation.showModal(route, params),
      close: () => navigation.close(screenId),
      selectTab: tab => navigation.selectTab(tab),
      popToRoot: tab => navigation.popToRoot(tab),
    }),
    [navigation, screenId],
  );
};
