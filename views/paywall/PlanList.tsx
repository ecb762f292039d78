import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {getSavingPercent} from '../../domain/subscription';
import type {Plan} from '../../domain/subscription';
import {spacing} from '../../helpers/metrics';
import {messages} from './messages';
import {PlanOption} from './PlanOption';

interface PlanListProps {
  /** Longest first; only the first shows its saving. */
  plans: readonly Plan[];
  selectedPlan: Plan | undefined;
  onSelect: (plan: Plan) => void;
}

export const PlanList: FC<PlanListProps> = ({
  plans,
  selectedPlan,
  onSelect,
}) => {
  const {formatMessage} = useIntl();
  return (
    <View
      role="radiogroup"
      aria-label={formatMessage(messages.plans)}
      style={styles.plans}>
      {plans.map((plan, index) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          savingPercent={index === 0 ? getSavingPercent(plan, plans) : 0}
          isSelected={plan.id === selectedPlan?.id}
          onPress={() => onSelect(plan)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  plans: {gap: spacing.sm, paddingVertical: spacing.xs},
});
