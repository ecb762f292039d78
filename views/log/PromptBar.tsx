import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {colors} from '../../helpers/colors';
import {radii, sizes, spacing} from '../../helpers/metrics';

export interface PromptAction {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

interface PromptBarProps {
  leading?: ReactNode;
  message: string;
  actions: PromptAction[];
}

/** One line above the Log buttons, in thumb reach; it covers no control. */
export const PromptBar: FC<PromptBarProps> = ({leading, message, actions}) => (
  <View style={[styles.bar, !leading && styles.padded]}>
    {leading}
    <AppText
      variant="control"
      aria-live="polite"
      numberOfLines={3}
      style={styles.message}>
      {message}
    </AppText>
    {actions.map(({label, accessibilityLabel = label, onPress}) => (
      <Touchable
        key={label}
        aria-label={accessibilityLabel}
        onPress={onPress}
        style={styles.action}>
        <AppText variant="control" color="accent">
          {label}
        </AppText>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.accentSurface,
  },
  padded: {paddingLeft: 14},
  message: {flex: 1, paddingVertical: spacing.xs},
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
  },
});
