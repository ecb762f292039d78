import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../helpers/colors';
import {radii, sizes, spacing} from '../helpers/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface OptionRowProps {
  label: string;
  detail?: string;
  leading?: ReactNode;
  isSelected: boolean;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
  onPress: () => void;
}

/** One choice in a sheet's list. */
export const OptionRow: FC<OptionRowProps> = ({
  label,
  detail,
  leading,
  isSelected,
  role = 'radio',
  isDisabled,
  onPress,
}) => (
  <Touchable
    role={role}
    aria-checked={isSelected}
    aria-label={[label, detail].filter(Boolean).join(', ')}
    isDisabled={isDisabled}
    onPress={onPress}
    style={[styles.row, isSelected && styles.selected]}>
    {leading}
    <View style={styles.texts}>
      <AppText variant="value" color={isSelected ? 'accent' : 'textPrimary'}>
        {label}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      ) : null}
    </View>
    {isSelected && (
      <Icon glyph={role === 'checkbox' ? CircleCheck : Check} color="accent" />
    )}
    {!isSelected && role === 'checkbox' && <Icon glyph={Circle} />}
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
  selected: {backgroundColor: colors.accentSurface},
  texts: {flex: 1},
});
