import {useEffect, useEffectEvent} from 'react';
import type {ScreenEvent} from '../../services/NavigationService';
import {useServices} from '../../store/hooks';
import {useScreenId} from './ScreenContext';

/** Not for `memo` components, in which React 19.2 keeps a stale effect event. */
export const useScreenEvent = (
  expectedEvent: ScreenEvent,
  listener: () => void,
): void => {
  const {navigation} = useServices();
  const screenId = useScreenId();
  const onEvent = useEffectEvent((event: ScreenEvent) => {
    if (event === expectedEvent) {
      listener();
    }
  });
  useEffect(
    () => navigation.subscribeToScreen(screenId, event => onEvent(event)),
    [navigation, screenId],
  );
};
