import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import type {ColorName} from '../helpers/colors';
import {sizes} from '../helpers/metrics';
import {Icon} from './Icon';
import type {IconGlyph} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton: FC<IconButtonProps> = ({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isDisabled,
  style,
}) => (
  <Touchable
    aria-label={accessibilityLabel}
    isDisabled={isDisabled}
    onPress={onPress}
    style={[styles.button, style]}>
    <Icon glyph={icon} color={color} size={22} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
