import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type {FC} from 'react';
import {Platform, Pressable, StyleSheet, Text, View} from 'react-native';
import {
  formatShootDate,
  parseShootDate,
  toShootDate,
} from '../../domain/shootDate';
import {colors} from '../../helpers/colors';
import {opacities, radii, sizes, spacing} from '../../helpers/metrics';
import {MAX_FONT_SCALE, typography} from '../../helpers/typography';
import type {DateInputProps} from '../../services/DatePicker';

export const DateInput: FC<DateInputProps> = ({
  date,
  accessibilityLabel,
  isDisabled,
  onDateChange,
}) => {
  const pickerOptions = {
    mode: 'date',
    value: parseShootDate(date),
    onValueChange: (_event: unknown, value: Date) =>
      onDateChange(toShootDate(value)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <View style={styles.box}>
        <DateTimePicker
          {...pickerOptions}
          display="compact"
          themeVariant="dark"
          accentColor={colors.accent}
          disabled={isDisabled}
          accessibilityLabel={accessibilityLabel}
        />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={formatShootDate(date)}
      disabled={isDisabled}
      onPress={() => DateTimePickerAndroid.open(pickerOptions)}
      style={({pressed}) => [styles.box, pressed && styles.pressed]}>
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.date, isDisabled && styles.disabledDate]}>
        {formatShootDate(date)}
      </Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  pressed: {opacity: opacities.pressed},
  date: {...typography.row, color: colors.textPrimary},
  disabledDate: {color: colors.textSecondary},
});
