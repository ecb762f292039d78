import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../helpers/colors';
import {radii, sizes, spacing} from '../helpers/metrics';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

const TRACK_PADDING = 3;

export interface Segment<Value extends string> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** For a control on a card or sheet. */
  isSunken?: boolean;
  isDisabled?: boolean;
}

export const SegmentedControl = <Value extends string>({
  accessibilityLabel,
  segments,
  value,
  onChange,
  isSunken,
  isDisabled,
}: SegmentedControlProps<Value>): ReactElement => (
  <View
    role="radiogroup"
    aria-label={accessibilityLabel}
    style={[styles.track, isSunken && styles.sunken]}>
    {segments.map(segment => {
      const isSelected = segment.value === value;
      return (
        <Touchable
          key={segment.value}
          role="radio"
          aria-checked={isSelected}
          aria-label={segment.label}
          hitSlop={{top: TRACK_PADDING, bottom: TRACK_PADDING}}
          isDisabled={isDisabled}
          staysOpaque={isSelected}
          onPress={() => onChange(segment.value)}
          style={[styles.segment, isSelected && styles.selected]}>
          <AppText
            variant="control"
            color={isSelected ? 'textPrimary' : 'textSecondary'}
            isCentered>
            {segment.label}
          </AppText>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  sunken: {backgroundColor: colors.background},
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    padding: spacing.xs / 2,
    borderRadius: radii.tile - TRACK_PADDING,
  },
  selected: {backgroundColor: colors.border},
});
