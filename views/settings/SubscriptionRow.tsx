import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {ListRow} from '../../components/ListRow';
import {hasSubscriptionAccess} from '../../domain/subscription';
import type {BillingStatus} from '../../domain/subscription';
import type {Message} from '../../i18n/createMessages';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectBillingStatus} from '../../store/subscription';
import {refreshSubscription} from '../../store/subscriptionThunks';
import {formatPeriodEnd} from '../paywall/formatPeriodEnd';
import {useNavigation} from '../shell/useNavigation';
import {useScreenEvent} from '../shell/useScreenEvent';
import {messages} from './messages';

const getStatusMessage = (billingStatus: BillingStatus): Message => {
  const {status, currentPeriodEnd, trialEligible} = billingStatus;
  if (currentPeriodEnd === null) {
    return trialEligible
      ? messages.subscriptionTrialAvailable
      : messages.subscriptionNone;
  }
  if (!hasSubscriptionAccess(billingStatus, Date.now(), 'server')) {
    return messages.subscriptionEnded;
  }
  if (status === 'grace') {
    return messages.subscriptionGrace;
  }
  return status === 'trialing'
    ? messages.subscriptionTrial
    : messages.subscriptionActive;
};

export const SubscriptionRow: FC = () => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const billingStatus = useAppSelector(selectBillingStatus);
  useScreenEvent('appear', () => dispatch(refreshSubscription()));

  return (
    <ListRow
      icon={BadgeCheck}
      title={formatMessage(messages.subscription)}
      subtitle={
        billingStatus
          ? formatMessage(getStatusMessage(billingStatus), {
              date: formatPeriodEnd(billingStatus.currentPeriodEnd ?? 0),
            })
          : undefined
      }
      onPress={() => navigation.showModal('Paywall', {})}
    />
  );
};
