import {useWindowDimensions} from 'react-native';

/** In points at 100% text size; below it `23.976` does not fit a quarter. */
const MIN_REGULAR_WIDTH = 335;

/** Whether the screen width and text size call for fewer tile columns. */
export const useIsNarrowLayout = (): boolean => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
};
