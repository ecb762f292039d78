import {addDays} from 'date-fns/addDays';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Hero} from '../../components/Hero';
import {Screen} from '../../components/Screen';
import {
  getSavingPercent,
  hasSubscriptionAccess,
  TRIAL_DAYS,
} from '../../domain/subscription';
import type {BillingStatus, Plan} from '../../domain/subscription';
import {spacing} from '../../helpers/metrics';
import type {Message} from '../../i18n/createMessages';
import {useAppDispatch} from '../../store/hooks';
import {purchasePlan, restorePurchases} from '../../store/subscriptionThunks';
import type {AppThunk} from '../../store/types';
import {useInlineAction} from '../shell/useInlineAction';
import {Benefits} from './Benefits';
import {formatPeriodEnd} from './formatPeriodEnd';
import {formatPrice} from './formatPrice';
import {messages} from './messages';
import {PlanOption} from './PlanOption';

const REASON_MESSAGES = {
  paymentUnavailable: messages.paymentUnavailable,
  trialUsed: messages.trialUsed,
};

interface PlanPickerProps {
  /** Longest first; the first is preselected. */
  plans: readonly Plan[];
  isTrialEligible: boolean;
}

export const PlanPicker: FC<PlanPickerProps> = ({plans, isTrialEligible}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const [selectedPlan, setSelectedPlan] = useState(plans[0]);
  const [isRestoring, setIsRestoring] = useState(false);
  const {isBusy, failure, setFailure, runAction} =
    useInlineAction(REASON_MESSAGES);

  const requestAccess = (
    thunk: AppThunk<Promise<BillingStatus>>,
    noAccessMessage: Message,
  ): Promise<void> =>
    runAction(async () => {
      if (!hasSubscriptionAccess(await dispatch(thunk), Date.now(), 'server')) {
        setFailure({message: noAccessMessage});
      }
    });

  const restore = async (): Promise<void> => {
    setIsRestoring(true);
    await requestAccess(restorePurchases(), messages.nothingToRestore);
    setIsRestoring(false);
  };

  return (
    <Screen
      footer={
        <>
          {failure && (
            <Banner tone="error" message={formatMessage(failure.message)} />
          )}
          {selectedPlan && (
            <Button
              label={
                isTrialEligible
                  ? formatMessage(messages.startTrial, {dayCount: TRIAL_DAYS})
                  : formatMessage(messages.subscribe, {
                      price: formatPrice(
                        selectedPlan.price,
                        selectedPlan.currency,
                      ),
                    })
              }
              isBusy={isBusy && !isRestoring}
              isDisabled={isRestoring}
              onPress={() =>
                requestAccess(
                  purchasePlan(selectedPlan.id),
                  messages.notActivated,
                )
              }
            />
          )}
          <AppText variant="caption" color="textSecondary" isCentered>
            {formatMessage(
              isTrialEligible ? messages.trialTerms : messages.paidTerms,
              {
                date: formatPeriodEnd(
                  addDays(Date.now(), TRIAL_DAYS).getTime(),
                ),
              },
            )}
          </AppText>
          <Button
            variant="text"
            size="inline"
            label={formatMessage(messages.restore)}
            isBusy={isRestoring}
            isDisabled={isBusy}
            onPress={restore}
          />
        </>
      }>
      <Hero title={formatMessage(messages.title)} />
      <Benefits />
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
            onPress={() => setSelectedPlan(plan)}
          />
        ))}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  plans: {gap: spacing.sm, paddingTop: spacing.sm},
});
