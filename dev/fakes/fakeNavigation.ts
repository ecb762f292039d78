import type {
  NavigationService,
  ScreenEvent,
  TopBarOptions,
} from '../../services/NavigationService';
import type {RouteName, TabName} from '../../services/RouteParams';
import {createScreenEvents} from './screenEvents';

export type NavigationCommand =
  | {type: 'push' | 'replace' | 'showModal'; route: RouteName; params: object}
  | {type: 'close'}
  | {type: 'popToRoot' | 'selectTab'; tab: TabName};

/** Records commands and renders nothing. */
export interface FakeNavigation extends NavigationService {
  commands: NavigationCommand[];
  /** The merged options, by screen id. */
  topBars: Map<string, TopBarOptions>;
  emitScreenEvent(screenId: string, event: ScreenEvent): void;
}

export const createFakeNavigation = (): FakeNavigation => {
  const commands: NavigationCommand[] = [];
  const topBars = new Map<string, TopBarOptions>();
  return {
    ...createScreenEvents(),
    commands,
    topBars,
    async push(_screenId, route, params) {
      commands.push({type: 'push', route, params});
    },
    async replace(_screenId, route, params) {
      commands.push({type: 'replace', route, params});
    },
    async showModal(route, params) {
      commands.push({type: 'showModal', route, params});
    },
    async close() {
      commands.push({type: 'close'});
    },
    async popToRoot(tab) {
      commands.push({type: 'popToRoot', tab});
    },
    selectTab(tab) {
      commands.push({type: 'selectTab', tab});
    },
    setTopBar(screenId, options) {
      topBars.set(screenId, {...topBars.get(screenId), ...options});
    },
  };
};
