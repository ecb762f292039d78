import {useEffect} from 'react';
import {useServices} from '../../store/hooks';
import {useScreenId} from './ScreenContext';
import {useScreenEvent} from './useScreenEvent';

interface TopBar {
  /** Replaces the route's static title. */
  title?: string;
  action?: {label: string; onPress: () => void} | null;
}

/** Sets the native top bar of the enclosing screen. Call it once a screen. */
export const useTopBar = ({title, action}: TopBar): void => {
  const {navigation} = useServices();
  const screenId = useScreenId();
  const actionLabel = action?.label ?? null;
  useEffect(() => {
    navigation.setTopBar(
      screenId,
      title === undefined ? {actionLabel} : {title, actionLabel},
    );
  }, [navigation, screenId, title, actionLabel]);
  useScreenEvent('actionPress', () => action?.onPress());
};
