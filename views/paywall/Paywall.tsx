import {useCallback, useEffect, useEffectEvent} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {hasSubscriptionAccess} from '../../domain/subscription';
import type {BillingStatus} from '../../domain/subscription';
import type {RouteParams} from '../../services/RouteParams';
import {useAppDispatch, useAppSelector, useServices} from '../../store/hooks';
import {selectBillingStatus} from '../../store/subscription';
import {
  fetchBillingStatus,
  refreshRenewal,
} from '../../store/subscriptionThunks';
import {FailureState} from '../shell/FailureState';
import {useIsMounted} from '../shell/useIsMounted';
import {useNavigation} from '../shell/useNavigation';
import {useNotice} from '../shell/useNotice';
import {useServerData} from '../shell/useServerData';
import {messages} from './messages';
import {PlanPicker} from './PlanPicker';
import {SubscriptionDetails} from './SubscriptionDetails';

export const Paywall: FC<RouteParams['Paywall']> = ({onSubscribed}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {billing} = useServices();
  const {showSuccess} = useNotice();
  const isMounted = useIsMounted();
  const billingStatus = useAppSelector(selectBillingStatus);
  const [plans, reload] = useServerData(
    useCallback(async () => {
      const [loadedPlans] = await Promise.all([
        billing.getPlans(),
        dispatch(fetchBillingStatus()),
      ]);
      return loadedPlans;
    }, [billing, dispatch]),
  );
  const hasAccess =
    plans.status !== 'loading' &&
    billingStatus !== null &&
    hasSubscriptionAccess(
      billingStatus,
      Date.now(),
      plans.status === 'loaded' ? 'server' : 'cache',
    );

  const handleAccess = useEffectEvent(async () => {
    if (onSubscribed) {
      await navigation.close();
      onSubscribed();
    } else {
      await dispatch(refreshRenewal());
    }
  });
  useEffect(() => {
    if (hasAccess) {
      handleAccess();
    }
  }, [hasAccess]);

  // Only a Paywall that stays open confirms the purchase itself.
  const confirmActivation = ({status}: BillingStatus): void => {
    if (onSubscribed || !isMounted()) {
      showSuccess(
        formatMessage(messages.activated, {isTrial: status === 'trialing'}),
      );
    }
  };

  if (hasAccess && !onSubscribed && billingStatus.currentPeriodEnd !== null) {
    return (
      <SubscriptionDetails
        status={billingStatus.status}
        periodEnd={billingStatus.currentPeriodEnd}
      />
    );
  }
  if (plans.status === 'loaded' && billingStatus !== null && !hasAccess) {
    return (
      <PlanPicker
        plans={plans.data}
        isTrialEligible={billingStatus.trialEligible}
        onActivated={confirmActivation}
      />
    );
  }
  return (
    <Screen>
      {plans.status === 'failed' ? (
        <FailureState
          title={formatMessage(messages.loadFailed)}
          error={plans.error}
          onRetry={reload}
        />
      ) : (
        <LoadingState label={formatMessage(messages.loading)} />
      )}
    </Screen>
  );
};
