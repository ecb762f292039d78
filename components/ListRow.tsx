import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {FC, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../helpers/colors';
import {sizes, spacing} from '../helpers/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconGlyph} from './Icon';
import {Touchable} from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Grey text at the trailing edge. */
  value?: string;
  icon?: IconGlyph;
  /** Takes the icon's position. */
  leading?: ReactNode;
  /** Rendered beside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  /** Shortens the title in the middle instead of wrapping it, for an address. */
  isTitleSingleLine?: boolean;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
}

export const ListRow: FC<ListRowProps> = ({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isTitleSingleLine,
  titleColor,
  subtitleColor = 'textSecondary',
  onPress,
  isDisabled,
  accessibilityLabel,
}) => {
  // A single word cannot wrap, so the value beside it wraps instead.
  const keepsTitleWidth = Boolean(value) && !subtitle && !title.includes(' ');
  const content = (
    <>
      {leading ?? (icon && <Icon glyph={icon} color={titleColor} />)}
      <View style={keepsTitleWidth ? styles.word : styles.texts}>
        <AppText
          variant="row"
          color={titleColor}
          numberOfLines={isTitleSingleLine ? 1 : undefined}
          ellipsizeMode="middle">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText
          color="textSecondary"
          numberOfLines={2}
          style={keepsTitleWidth ? styles.flexibleValue : styles.value}>
          {value}
        </AppText>
      ) : null}
      {onPress && !trailing && <Icon glyph={ChevronRight} size={18} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={
            accessibilityLabel ??
            [title, subtitle, value].filter(Boolean).join(', ')
          }
          isDisabled={isDisabled}
          onPress={onPress}
          style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: 10,
  },
  texts: {flex: 1},
  value: {maxWidth: '55%', textAlign: 'right'},
  word: {maxWidth: '55%'},
  flexibleValue: {flex: 1, textAlign: 'right'},
});
