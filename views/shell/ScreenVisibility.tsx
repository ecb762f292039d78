import {createContext, useContext, useState} from 'react';
import type {FC, ReactNode} from 'react';
import {useScreenEvent} from './useScreenEvent';

const VisibilityContext = createContext(true);

interface ScreenVisibilityProps {
  /** False for a tab that is mounted before it is selected. */
  isInitiallyVisible: boolean;
  children: ReactNode;
}

export const ScreenVisibility: FC<ScreenVisibilityProps> = ({
  isInitiallyVisible,
  children,
}) => {
  const [isVisible, setIsVisible] = useState(isInitiallyVisible);
  useScreenEvent('appear', () => setIsVisible(true));
  useScreenEvent('disappear', () => setIsVisible(false));
  return <VisibilityContext value={isVisible}>{children}</VisibilityContext>;
};

/** False while another tab or screen covers the enclosing screen. */
export const useIsScreenVisible = (): boolean => useContext(VisibilityContext);
