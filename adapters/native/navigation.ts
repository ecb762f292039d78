import uniqueId from 'lodash/uniqueId';
import {
  Navigation,
  OptionsModalPresentationStyle,
} from 'react-native-navigation';
import type {NavigationService} from '../../services/NavigationService';
import {TAB_NAMES} from '../../services/RouteParams';
import type {RouteName} from '../../services/RouteParams';
import {createScreenEvents} from './screenEvents';
import {
  BUTTON_IDS,
  createCloseButton,
  toNavigationOptions,
} from './topBarOptions';
import {waitForSheetDismissal} from '../../helpers/sheetDismissal';

const MODAL_STACK_PREFIX = 'modal:';
/** A command that is interrupted by a new root may never settle. */
const MAX_TRANSITION_MS = 1000;

interface OpenScreen {
  /** The screen that pushed it; `null` for the root of a modal. */
  parentId: string | null;
  isCloseIntercepted: boolean;
}

const presentModal = (
  id: string,
  name: RouteName,
  passProps: object,
): Promise<string> => {
  const options = {topBar: {leftButtons: [createCloseButton()]}};
  return Navigation.showModal({
    stack: {
      id: MODAL_STACK_PREFIX + id,
      children: [{component: {id, name, passProps, options}}],
      options: {
        modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
      },
    },
  });
};

export const createNavigation = (): NavigationService => {
  const screenEvents = createScreenEvents();
  /** Pushed and modal screens by id; tab roots are never in it. */
  const openScreens = new Map<string, OpenScreen>();
  const commandStartTimes = new Map<string, number>();

  const addScreen = (route: RouteName, parentId: string | null): string => {
    const screenId = uniqueId(route);
    openScreens.set(screenId, {parentId, isCloseIntercepted: false});
    return screenId;
  };

  const findChildIds = (parentId: string | null): string[] =>
    [...openScreens.keys()].filter(
      id => openScreens.get(id)?.parentId === parentId,
    );

  /** Forgets the screens above `screenId`; returns whether there were any. */
  const removeChildScreens = (screenId: string): boolean => {
    const childIds = findChildIds(screenId);
    childIds.forEach(removeScreen);
    return childIds.length > 0;
  };

  const removeScreen = (screenId: string): void => {
    removeChildScreens(screenId);
    openScreens.delete(screenId);
  };

  /** Drops a repeat during the transition, so a double tap opens one screen. */
  const runExclusively = async (
    commandKey: string,
    runCommand: () => Promise<unknown>,
  ): Promise<void> => {
    const startTime = commandStartTimes.get(commandKey) ?? -Infinity;
    if (Math.abs(Date.now() - startTime) < MAX_TRANSITION_MS) {
      return;
    }
    commandStartTimes.set(commandKey, Date.now());
    try {
      await runCommand();
    } finally {
      commandStartTimes.delete(commandKey);
    }
  };

  const pushScreen: NavigationService['push'] = async (
    screenId,
    route,
    params,
  ) => {
    const id = addScreen(route, screenId);
    await Navigation.push(screenId, {
      component: {id, name: route, passProps: params},
    });
  };

  const close: NavigationService['close'] = async screenId => {
    const screen = openScreens.get(screenId);
    // A save can finish after the user has already left its screen.
    if (!screen) {
      return;
    }
    const isCovered = removeChildScreens(screenId);
    openScreens.delete(screenId);
    if (screen.parentId === null) {
      await waitForSheetDismissal();
      await Navigation.dismissModal(screenId);
    } else if (isCovered) {
      // `pop` removes the top of the stack, whichever screen it is given.
      await Navigation.popTo(screen.parentId);
    } else {
      await Navigation.pop(screenId);
    }
  };

  const events = Navigation.events();
  events.registerScreenPoppedListener(event => removeScreen(event.componentId));
  events.registerModalDismissedListener(event =>
    removeScreen(event.componentId.replace(MODAL_STACK_PREFIX, '')),
  );
  events.registerNavigationButtonPressedListener(({componentId, buttonId}) => {
    if (buttonId === BUTTON_IDS.action) {
      screenEvents.emit(componentId, 'actionPress');
    } else if (openScreens.get(componentId)?.isCloseIntercepted) {
      screenEvents.emit(componentId, 'closeRequest');
    } else if (buttonId === BUTTON_IDS.close) {
      void close(componentId);
    }
  });

  return {
    push: (screenId, route, params) =>
      runExclusively(`push ${screenId}`, () =>
        pushScreen(screenId, route, params),
      ),
    close,
    async replace(screenId, route, params) {
      const parentId = openScreens.get(screenId)?.parentId;
      if (!parentId) {
        return;
      }
      removeScreen(screenId);
      await Navigation.pop(screenId, {animations: {pop: {enabled: false}}});
      await pushScreen(parentId, route, params);
    },
    showModal: (route, params) =>
      runExclusively(`showModal ${route}`, async () => {
        // This hides a sheet that is still open, as when a link arrives.
        const uncoverScreens = screenEvents.coverVisibleScreens();
        await waitForSheetDismissal();
        try {
          await presentModal(addScreen(route, null), route, params);
        } catch (error) {
          uncoverScreens();
          throw error;
        }
      }),
    async popToRoot(tab) {
      if (removeChildScreens(tab)) {
        await Navigation.popToRoot(tab);
      }
    },
    selectTab(tab) {
      Navigation.mergeOptions(tab, {
        bottomTabs: {currentTabIndex: TAB_NAMES.indexOf(tab)},
      });
      const modalIds = findChildIds(null);
      if (modalIds.length > 0) {
        modalIds.forEach(removeScreen);
        void Navigation.dismissAllModals();
      }
    },
    setTopBar(screenId, options) {
      const screen = openScreens.get(screenId);
      if (screen && options.isCloseIntercepted !== undefined) {
        screen.isCloseIntercepted = options.isCloseIntercepted;
      }
      Navigation.mergeOptions(screenId, toNavigationOptions(options));
    },
    subscribeToScreen: screenEvents.subscribe,
  };
};
