import {useEffect} from 'react';
import {useServices} from '../../store/hooks';
import {useIsScreenVisible} from '../shell/ScreenVisibility';

/** Keeps the display on while the enclosing screen is visible. */
export const useKeepAwake = (): void => {
  const {keepAwake} = useServices();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    keepAwake.setEnabled(isVisible);
    return () => keepAwake.setEnabled(false);
  }, [isVisible, keepAwake]);
};
