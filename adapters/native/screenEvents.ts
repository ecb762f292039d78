import {Navigation} from 'react-native-navigation';
import type {ScreenEvent} from '../../services/NavigationService';
import type {Unsubscribe} from '../../services/Unsubscribe';

type ScreenListener = (event: ScreenEvent) => void;

export interface ScreenEvents {
  emit(screenId: string, event: ScreenEvent): void;
  subscribe(screenId: string, listener: ScreenListener): Unsubscribe;
  /** Emits `disappear` ahead of the native event. Returns the function that undoes it. */
  coverVisibleScreens(): () => void;
}

export const createScreenEvents = (): ScreenEvents => {
  const subscriptions = new Set<{screenId: string; listener: ScreenListener}>();
  const visibleScreenIds = new Set<string>();

  const emit = (screenId: string, event: ScreenEvent): void => {
    for (const subscription of [...subscriptions]) {
      if (subscription.screenId === screenId) {
        subscription.listener(event);
      }
    }
  };

  const markVisible = (screenId: string): void => {
    visibleScreenIds.add(screenId);
    emit(screenId, 'appear');
  };
  const markCovered = (screenId: string): void => {
    visibleScreenIds.delete(screenId);
    emit(screenId, 'disappear');
  };

  const events = Navigation.events();
  events.registerComponentDidAppearListener(event =>
    markVisible(event.componentId),
  );
  events.registerComponentDidDisappearListener(event =>
    markCovered(event.componentId),
  );

  return {
    emit,
    coverVisibleScreens() {
      const screenIds = [...visibleScreenIds];
      screenIds.forEach(markCovered);
      return () => screenIds.forEach(markVisible);
    },
    subscribe(screenId, listener) {
      const subscription = {screenId, listener};
      subscriptions.add(subscription);
      // The native event can precede the effect that subscribes.
      if (visibleScreenIds.has(screenId)) {
        listener('appear');
      }
      return () => subscriptions.delete(subscription);
    },
  };
};
