import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {colors} from '../../helpers/colors';
import {radii, sizes, spacing} from '../../helpers/metrics';
import {messages} from './messages';

export interface FieldTileContent {
  label: string;
  /** Empty when the field is not set. */
  value: string;
  detail?: string;
  placeholder?: string;
  /** Replace `label` and `value` for a screen reader. */
  spokenLabel?: string;
  spokenValue?: string;
}

interface FieldTileProps extends FieldTileContent {
  isChanged: boolean;
  isDisabled: boolean;
  isCondensed: boolean;
  maxLineCount?: number;
  onPress: () => void;
}

export const FieldTile: FC<FieldTileProps> = ({
  label,
  value,
  detail,
  placeholder = '–',
  spokenLabel = label,
  spokenValue = value,
  isChanged,
  isDisabled,
  isCondensed,
  maxLineCount,
  onPress,
}) => {
  const {formatMessage} = useIntl();
  const accessibilityLabel = [
    spokenLabel,
    spokenValue || formatMessage(messages.notSet),
    isChanged && formatMessage(messages.changed),
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      aria-label={accessibilityLabel}
      isDisabled={isDisabled}
      staysOpaque
      onPress={onPress}
      style={styles.tile}>
      <AppText variant="label" color="textSecondary" numberOfLines={1}>
        {label}
      </AppText>
      {value ? (
        <AppText
          variant={isCondensed ? 'captionStrong' : 'value'}
          color={isChanged ? 'accent' : 'textPrimary'}
          numberOfLines={maxLineCount}
          style={isCondensed && styles.condensed}>
          {value}
          {detail ? (
            <AppText variant="caption" color="textSecondary">
              {` ${detail}`}
            </AppText>
          ) : null}
        </AppText>
      ) : (
        <AppText
          variant="caption"
          color={isChanged ? 'accent' : 'textSecondary'}
          style={styles.placeholder}>
          {isDisabled ? '–' : placeholder}
        </AppText>
      )}
      {isChanged && <View style={styles.changeMark} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 1,
    minHeight: sizes.control,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  condensed: {marginTop: 3},
  placeholder: {lineHeight: 21},
  changeMark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 5,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
