import {millisecondsInDay} from 'date-fns/constants';
import {ServerError} from '../../../domain/serverApi';
import {TRIAL_DAYS} from '../../../domain/subscription';
import type {PlanId} from '../../../domain/subscription';
import {getBillingStatus} from '../../../domain/userAccount';
import type {UserAccount} from '../../../domain/userAccount';

export type SubscriptionEvent =
  | {type: 'trialStarted'; planId: PlanId}
  | {
      type: 'periodPaid';
      planId: PlanId;
      currentPeriodEnd: number;
      /** True only when a store will charge for another period. */
      willRenew: boolean;
    }
  | {type: 'cancelled'}
  | {type: 'graceStarted'}
  | {type: 'expired'};

const startTrial = (
  account: UserAccount,
  planId: PlanId,
  now: number,
): UserAccount => {
  // A retry gets the running trial back, with its original end.
  if (getBillingStatus(account, now).status === 'trialing') {
    return account;
  }
  if (account.trialUsed) {
    throw new ServerError('trialUsed', 'The account has trialUsed set');
  }
  return {
    ...account,
    trialUsed: true,
    subscriptionStatus: 'trialing',
    currentPeriodEnd: now + TRIAL_DAYS * millisecondsInDay,
    planId,
    willRenew: false,
    isCancelled: false,
  };
};

/** Returns the account after `event`. Applying an event twice changes nothing. */
export const reduceSubscriptionEvent = (
  account: UserAccount,
  event: SubscriptionEvent,
  now: number,
): UserAccount => {
  if (event.type === 'trialStarted') {
    return startTrial(account, event.planId, now);
  }
  if (event.type === 'periodPaid') {
    return {
      ...account,
      // The trial is for first-time subscribers only.
      trialUsed: true,
      subscriptionStatus: 'active',
      currentPeriodEnd: event.currentPeriodEnd,
      planId: event.planId,
      willRenew: event.willRenew,
      isCancelled: false,
    };
  }
  if (account.subscriptionStatus === 'none') {
    return account;
  }
  switch (event.type) {
    case 'cancelled':
      return {...account, willRenew: false, isCancelled: true};
    case 'graceStarted':
      return {...account, subscriptionStatus: 'grace'};
    case 'expired':
      return {...account, subscriptionStatus: 'expired', willRenew: false};
  }
};
