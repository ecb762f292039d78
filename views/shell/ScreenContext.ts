import {createContext, useContext} from 'react';

export const ScreenContext = createContext<string | null>(null);

/** The navigator's id of the enclosing screen. */
export const useScreenId = (): string => {
  const screenId = useContext(ScreenContext);
  if (screenId === null) {
    throw new Error('useScreenId requires a ScreenContext provider');
  }
  return screenId;
};
