import {Navigation} from 'react-native-navigation';
import type {ScreenEvent} from '../../services/NavigationService';
import type {Unsubscribe} from '../../services/Unsubscribe';

type ScreenListener = (event: ScreenEvent) => void;

export interface ScreenEvents {
  emit(screenId: string, event: ScreenEvent): void;
  subscribe(screenId: string, listener: ScreenListener): Unsubscribe;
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

  Navigation.events().registerComponentDidAppearListener(({componentId}) => {
    visibleScreenIds.add(componentId);
    emit(componentId, 'appear');
  });
  Navigation.events().registerComponentDidDisappearListener(({componentId}) => {
    visibleScreenIds.delete(componentId);
    emit(componentId, 'disappear');
  });

  return {
    emit,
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
