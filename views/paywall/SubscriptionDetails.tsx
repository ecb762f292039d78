import {useState} from 'react';
import type {FC} from 'react';
import {useIntl} from 'react-intl';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {PLANS} from '../../domain/subscription';
import type {SubscriptionStatus} from '../../domain/subscription';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectRenewal} from '../../store/subscription';
import {cancelSubscription} from '../../store/subscriptionThunks';
import {GuideLink} from '../shell/GuideLink';
import {useBusyAction} from '../shell/useBusyAction';
import {useNavigation} from '../shell/useNavigation';
import {useNotice} from '../shell/useNotice';
import {Benefits} from './Benefits';
import {formatPeriodEnd} from './formatPeriodEnd';
import {messages} from './messages';
import {PaywallTitle} from './PaywallTitle';

interface SubscriptionDetailsProps {
  status: SubscriptionStatus;
  periodEnd: number;
}

export const SubscriptionDetails: FC<SubscriptionDetailsProps> = ({
  status,
  periodEnd,
}) => {
  const {formatMessage} = useIntl();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {showSuccess} = useNotice();
  const renewal = useAppSelector(selectRenewal);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isBusy, runAction] = useBusyAction();

  const isTrial = status === 'trialing';
  const isOverdue = status === 'grace';
  const values = {isTrial, isOverdue, date: formatPeriodEnd(periodEnd)};
  const plan = PLANS.find(({id}) => id === renewal?.planId);
  const currentLabel = isTrial ? messages.trialing : messages.active;
  const statusLabel = renewal?.isCancelled ? messages.cancelled : currentLabel;
  const dateLabel = renewal?.willRenew ? messages.renewsOn : messages.endsOn;

  const confirmCancellation = async (): Promise<void> => {
    if (await runAction(() => dispatch(cancelSubscription()))) {
      showSuccess(formatMessage(messages.cancelledNotice, values));
    }
    setIsConfirming(false);
  };

  return (
    <Screen
      footer={
        <>
          <Button
            label={formatMessage(messages.done)}
            onPress={navigation.close}
          />
          {!renewal?.isCancelled && (
            <Button
              variant="dangerQuiet"
              label={formatMessage(messages.cancel, values)}
              onPress={() => setIsConfirming(true)}
            />
          )}
        </>
      }>
      <PaywallTitle
        title={formatMessage(
          isTrial ? messages.trialingTitle : messages.activeTitle,
        )}
      />
      {isOverdue && (
        <Banner tone="warning" message={formatMessage(messages.graceMessage)} />
      )}
      <Section title={formatMessage(messages.details)}>
        <ListCard>
          <ListRow
            title={formatMessage(messages.status)}
            value={formatMessage(isOverdue ? messages.grace : statusLabel)}
          />
          {plan && (
            <ListRow
              title={formatMessage(messages.plans)}
              value={formatMessage(messages.planName, {
                monthCount: plan.monthCount,
              })}
            />
          )}
          <ListRow
            title={formatMessage(isOverdue ? messages.dueOn : dateLabel)}
            value={values.date}
          />
        </ListCard>
      </Section>
      <Benefits />
      <GuideLink pageId="subscription" label={formatMessage(messages.guide)} />
      {isConfirming && (
        <ConfirmSheet
          title={formatMessage(messages.cancelTitle, values)}
          message={formatMessage(messages.cancelMessage, values)}
          confirmLabel={formatMessage(messages.cancel, values)}
          cancelLabel={formatMessage(messages.keep)}
          isDestructive
          isBusy={isBusy}
          onConfirm={confirmCancellation}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
};
