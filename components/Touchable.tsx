import type {FC} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';
import {opacities} from '../helpers/metrics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
  /** Keeps full contrast while disabled, for a control that shows a value. */
  staysOpaque?: boolean;
}

/** The base of every control: a button role, and pressed and disabled looks. */
export const Touchable: FC<TouchableProps> = ({
  style,
  isDisabled = false,
  staysOpaque = false,
  ...pressableProps
}) => (
  <Pressable
    role="button"
    {...pressableProps}
    disabled={isDisabled}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      isDisabled && !staysOpaque && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});
