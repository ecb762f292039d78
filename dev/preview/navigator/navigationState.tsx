import mapValues from 'lodash/mapValues';
import once from 'lodash/once';
import uniqueId from 'lodash/uniqueId';
import type {ReactNode} from 'react';
import type {App, RootName} from '../../../app/createApp';
import {withProviders} from '../../../app/withProviders';
import type {TopBarOptions} from '../../../services/NavigationService';
import type {
  RouteName,
  RouteParams,
  TabName,
} from '../../../services/RouteParams';

export interface StackEntry {
  screenId: string;
  route: RouteName;
  topBar: TopBarOptions;
  /** Returns the same element on every call, so navigation re-renders no screen. */
  getElement: (app: App) => ReactNode;
}

export type Stack = readonly StackEntry[];

export interface NavigationState {
  /** The root stack while signed out; empty otherwise. */
  signInStack: Stack;
  /** Empty stacks while signed out. */
  tabStacks: Record<TabName, Stack>;
  selectedTab: TabName;
  modalStacks: readonly Stack[];
}

export const createStackEntry = (
  route: RouteName,
  params: RouteParams[RouteName],
  screenId = uniqueId(`${route}-`),
): StackEntry => ({
  screenId,
  route,
  topBar: {},
  getElement: once((app: App) => {
    const Screen = withProviders(route, app);
    return <Screen {...params} componentId={screenId} />;
  }),
});

export const createRootState = (rootName: RootName | null): NavigationState => {
  const createTabStack = (tab: TabName): Stack =>
    rootName === 'tabs' ? [createStackEntry(tab, {}, tab)] : [];
  return {
    signInStack: rootName === 'signIn' ? [createStackEntry('SignIn', {})] : [],
    tabStacks: {
      Projects: createTabStack('Projects'),
      Log: createTabStack('Log'),
      Reports: createTabStack('Reports'),
      Settings: createTabStack('Settings'),
    },
    selectedTab: 'Projects',
    modalStacks: [],
  };
};

export const getVisibleEntry = (
  state: NavigationState,
): StackEntry | undefined =>
  state.modalStacks.at(-1)?.at(-1) ??
  state.signInStack.at(-1) ??
  state.tabStacks[state.selectedTab].at(-1);

/** Applies `update` to the stack that holds `screenId`. An emptied modal is dismissed. */
export const updateStack = (
  state: NavigationState,
  screenId: string,
  update: (stack: Stack) => Stack,
): NavigationState => {
  const updateIfMatching = (stack: Stack): Stack =>
    stack.some(entry => entry.screenId === screenId) ? update(stack) : stack;
  return {
    ...state,
    signInStack: updateIfMatching(state.signInStack),
    tabStacks: mapValues(state.tabStacks, updateIfMatching),
    modalStacks: state.modalStacks
      .map(updateIfMatching)
      .filter(stack => stack.length > 0),
  };
};
