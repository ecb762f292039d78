import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Tag} from '../../components/Tag';
import {Touchable} from '../../components/Touchable';
import type {Plan} from '../../domain/subscription';
import {colors} from '../../helpers/colors';
import {radii, spacing} from '../../helpers/metrics';
import {formatPrice} from './formatPrice';
import {messages} from './messages';

interface PlanOptionProps {
  plan: Plan;
  /** Shown as a tag when above zero. */
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
}

export const PlanOption: FC<PlanOptionProps> = ({
  plan: {monthCount, price, currency},
  savingPercent,
  isSelected,
  onPress,
}) => {
  const {formatMessage} = useIntl();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}>
      <Icon
        glyph={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'accent' : 'textSecondary'}
        size={24}
      />
      <View style={styles.texts}>
        <View style={styles.name}>
          <AppText variant="heading">
            {formatMessage(messages.planName, {monthCount})}
          </AppText>
          {savingPercent > 0 && (
            <Tag
              tone="solid"
              label={formatMessage(messages.saving, {percent: savingPercent})}
            />
          )}
        </View>
        <AppText variant="caption" color="textSecondary">
          {monthCount === 1
            ? formatMessage(messages.shortJob)
            : formatMessage(messages.monthlyPrice, {
                price: formatPrice(price / monthCount, currency),
              })}
        </AppText>
      </View>
      <AppText variant="heading">{formatPrice(price, currency)}</AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 13,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentSurface},
  texts: {flex: 1},
  name: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
