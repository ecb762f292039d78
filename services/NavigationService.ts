import type {RouteName, RouteParams, TabName} from './RouteParams';
import type {Unsubscribe} from './Unsubscribe';

export interface TopBarOptions {
  title?: string;
  /** The text button at the trailing edge; `null` removes it. */
  actionLabel?: string | null;
  /**
   * While true, the back or close button and Android back emit `closeRequest`
   * instead of closing the screen, and the back gesture is disabled.
   */
  isCloseIntercepted?: boolean;
}

export type ScreenEvent =
  'appear' | 'disappear' | 'actionPress' | 'closeRequest';

export interface NavigationService {
  push<Route extends RouteName>(
    screenId: string,
    route: Route,
    params: RouteParams[Route],
  ): Promise<void>;
  /** Pushes `route` and removes the pushed screen `screenId` from its stack. */
  replace<Route extends RouteName>(
    screenId: string,
    route: Route,
    params: RouteParams[Route],
  ): Promise<void>;
  /** Presents `route` above the tabs, in its own stack, with a close button. */
  showModal<Route extends RouteName>(
    route: Route,
    params: RouteParams[Route],
  ): Promise<void>;
  /** Pops a pushed screen or dismisses a modal. */
  close(screenId: string): Promise<void>;
  /** Pops the stack of `tab` to its root, without selecting the tab. */
  popToRoot(tab: TabName): Promise<void>;
  /** Also dismisses every modal, which would cover the tab. */
  selectTab(tab: TabName): void;
  /** Merges `options` into the top bar of `screenId`. A tab's id is its name. */
  setTopBar(screenId: string, options: TopBarOptions): void;
  subscribeToScreen(
    screenId: string,
    listener: (event: ScreenEvent) => void,
  ): Unsubscribe;
}
