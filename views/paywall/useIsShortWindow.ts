import {useWindowDimensions} from 'react-native';

/** The height, in points at 100% text size, that the full Paywall needs. */
const MIN_FULL_LAYOUT_HEIGHT = 780;

export const useIsShortWindow = (): boolean => {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
};
