import {act, configure, render} from '@testing-library/react-native';
import type {FC, PropsWithChildren, ReactElement} from 'react';
import {AppProviders} from '../../app/AppProviders';
import type {ScreenEvent} from '../../services/NavigationService';
import {ScreenVisibility} from '../../views/shell/ScreenVisibility';
import {createTestStore} from './createTestStore';
import type {TestStore, TestStoreOptions} from './createTestStore';

// The default of 1 s is too short for `findBy*` and `waitFor` on a busy machine.
configure({asyncUtilTimeout: 20_000});

export const SCREEN_ID = 'screen-under-test';

export interface RenderedScreen extends TestStore {
  /** Sends a navigator event, such as a press on the top bar's action. */
  emitScreenEvent(event: ScreenEvent): Promise<void>;
}

/** Renders `element` under the app's providers; query it through `screen`. */
export const renderScreen = async (
  element: ReactElement,
  options?: TestStoreOptions,
): Promise<RenderedScreen> => {
  const {store, services} = await createTestStore(options);
  const Providers: FC<PropsWithChildren> = ({children}) => (
    <AppProviders store={store} services={services} screenId={SCREEN_ID}>
      <ScreenVisibility isInitiallyVisible>{children}</ScreenVisibility>
    </AppProviders>
  );
  render(element, {wrapper: Providers});
  // Settles the state updates of effects that await a fake.
  await act(() => Promise.resolve());
  return {
    store,
    services,
    emitScreenEvent: event =>
      act(async () => services.navigation.emitScreenEvent(SCREEN_ID, event)),
  };
};
