import {addDays} from 'date-fns/addDays';
import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {hasSubscriptionAccess, TRIAL_DAYS} from '../../domain/subscription';
import type {BillingStatus, Plan} from '../../domain/subscription';
import type {Message} from '../../i18n/createMessages';
import {useAppDispatch} from '../../store/hooks';
import {purchasePlan, restorePurchases} from '../../store/subscriptionThunks';
import type {AppThunk} from '../../store/types';
import {useInlineAction} from '../shell/useInlineAction';
import {Benefits} from './Benefits';
import {formatPeriodEnd} from './formatPeriodEnd';
import {formatPrice} from './formatPrice';
import {messages} from './messages';
import {PaywallTitle} from './PaywallTitle';
import {PlanList} from './PlanList';
import {useIsShortWindow} from './useIsShortWindow';

const REASON_MESSAGES = {
  paymentUnavailable: messages.paymentUnavailable,
  trialUsed: messages.trialUsed,
};

interface PlanPickerProps {
  /** Longest first; the first is preselected. */
  plans: readonly Plan[];
  isTrialEligible: boolean;
  /** Called after a purchase or restore, even if the picker has unmounted. */
  onActivated: (billingStatus: BillingStatus) => void;
}

export const PlanPicker: FC<PlanPickerProps> = ({
  plans,
  isTrialEligible,
  onActivated,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const isShortWindow = useIsShortWindow();
  const [selectedPlan, setSelectedPlan] = useState(plans[0]);
  const [isRestoring, setIsRestoring] = useState(false);
  const {isBusy, failure, setFailure, runAction} =
    useInlineAction(REASON_MESSAGES);

  const requestAccess = (
    thunk: AppThunk<Promise<BillingStatus>>,
    noAccessMessage: Message,
  ): Promise<void> =>
    runAction(async () => {
      const billingStatus = await dispatch(thunk);
      if (hasSubscriptionAccess(billingStatus, Date.now(), 'server')) {
        onActivated(billingStatus);
      } else {
        setFailure({message: noAccessMessage});
      }
    });

  const restoreSubscription = async (): Promise<void> => {
    setIsRestoring(true);
    await requestAccess(restorePurchases(), messages.nothingToRestore);
    setIsRestoring(false);
  };

  const restoreButton = (
    <Button
      variant="text"
      size="inline"
      label={formatMessage(messages.restore)}
      isBusy={isRestoring}
      isDisabled={isBusy}
      onPress={restoreSubscription}
    />
  );
  const trialEnd = addDays(Date.now(), TRIAL_DAYS).getTime();

  // A short window shows the plans first, so that no price is chosen unseen.
  return (
    <Screen
      footer={
        <>
          {failure && (
            <Banner tone="error" message={formatMessage(failure.message)} />
          )}
          {selectedPlan && (
            <Button
              label={formatMessage(
                isTrialEligible ? messages.startTrial : messages.subscribe,
                {
                  dayCount: TRIAL_DAYS,
                  price: formatPrice(selectedPlan.price, selectedPlan.currency),
                },
              )}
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
              {date: formatPeriodEnd(trialEnd)},
            )}
          </AppText>
          {!isShortWindow && restoreButton}
        </>
      }>
      <PaywallTitle title={formatMessage(messages.title)} />
      {!isShortWindow && <Benefits />}
      <PlanList
        plans={plans}
        selectedPlan={selectedPlan}
        onSelect={setSelectedPlan}
      />
      {isShortWindow && (
        <>
          <Benefits />
          {restoreButton}
        </>
      )}
    </Screen>
  );
};
