import {millisecondsInMinute} from 'date-fns/constants';
import {useEffect, useReducer} from 'react';
import {AppState} from 'react-native';
import {useIsScreenVisible} from '../shell/ScreenVisibility';

/** The present time. Re-renders each minute while visible, and when the app resumes. */
export const useNow = (): number => {
  const isVisible = useIsScreenVisible();
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const intervalId = setInterval(forceRender, millisecondsInMinute);
    const subscription = AppState.addEventListener('change', forceRender);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [isVisible]);
  return Date.now();
};
