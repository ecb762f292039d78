import type {
  NavigationService,
  ScreenEvent,
} from '../../services/NavigationService';

interface ScreenEvents extends Pick<NavigationService, 'subscribeToScreen'> {
  emitScreenEvent(screenId: string, event: ScreenEvent): void;
}

interface Subscription {
  screenId: string;
  listener: (event: ScreenEvent) => void;
}

export const createScreenEvents = (): ScreenEvents => {
  const subscriptions = new Set<Subscription>();
  return {
    subscribeToScreen(screenId, listener) {
      const subscription = {screenId, listener};
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
    emitScreenEvent(screenId, event) {
      [...subscriptions]
        .filter(subscription => subscription.screenId === screenId)
        .forEach(({listener}) => listener(event));
    },
  };
};
