import {useWindowDimensions} from 'react-native';
import {sizes, spacing} from '../../helpers/metrics';

/** The width of the content of a `Screen`, in points. */
export const useColumnWidth = (): number =>
  Math.min(useWindowDimensions().width, sizes.column) - 2 * spacing.lg;
