import type {RootName} from '../../../app/createApp';
import type {NavigationService} from '../../../services/NavigationService';
import {createObservableValue} from '../../fakes/observableValue';
import type {ObservableValue} from '../../fakes/observableValue';
import {createScreenEvents} from '../../fakes/screenEvents';
import type {FakeNavigation} from '../../fakes/fakeNavigation';
import {
  createRootState,
  createStackEntry,
  updateStack,
} from './navigationState';
import type {NavigationState, Stack} from './navigationState';

export interface PreviewNavigation
  extends NavigationService, Pick<FakeNavigation, 'emitScreenEvent'> {
  state: ObservableValue<NavigationState>;
  setRoot(rootName: RootName | null): void;
}

export const createPreviewNavigation = (): PreviewNavigation => {
  const state = createObservableValue(createRootState(null));
  const changeStack = (screenId: string, update: (stack: Stack) => Stack) =>
    state.setValue(updateStack(state.getValue(), screenId, update));
  const omitScreen = (stack: Stack, screenId: string): Stack =>
    stack.filter(entry => entry.screenId !== screenId);

  return {
    ...createScreenEvents(),
    state,
    setRoot: rootName => state.setValue(createRootState(rootName)),
    push: async (screenId, route, params) =>
      changeStack(screenId, stack => [
        ...stack,
        createStackEntry(route, params),
      ]),
    replace: async (screenId, route, params) =>
      changeStack(screenId, stack => [
        ...omitScreen(stack, screenId),
        createStackEntry(route, params),
      ]),
    async showModal(route, params) {
      const current = state.getValue();
      const stack = [createStackEntry(route, params)];
      state.setValue({
        ...current,
        modalStacks: [...current.modalStacks, stack],
      });
    },
    close: async screenId =>
      changeStack(screenId, stack => omitScreen(stack, screenId)),
    popToRoot: async tab => changeStack(tab, stack => stack.slice(0, 1)),
    selectTab: tab =>
      state.setValue({...state.getValue(), selectedTab: tab, modalStacks: []}),
    setTopBar: (screenId, options) =>
      changeStack(screenId, stack =>
        stack.map(entry =>
          entry.screenId === screenId
            ? {...entry, topBar: {...entry.topBar, ...options}}
            : entry,
        ),
      ),
  };
};
