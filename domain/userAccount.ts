import {boolean, number, object, string} from 'yup';
import type {InferType} from 'yup';
import {
  hasSubscriptionAccess,
  PLAN_IDS,
  SUBSCRIPTION_STATUSES,
} from './subscription';
import type {BillingStatus} from './subscription';

/** The document `users/{userId}`, written only by the server. */
export const userAccountSchema = object({
  email: string().required(),
  trialUsed: boolean().required(),
  subscriptionStatus: string().oneOf(SUBSCRIPTION_STATUSES).required(),
  currentPeriodEnd: number().nullable().defined(),
  planId: string().oneOf(PLAN_IDS).nullable().defined(),
  willRenew: boolean().required(),
  isCancelled: boolean().required(),
  /** True from the start of an account deletion until it removes the document. */
  isDeleting: boolean().required(),
});

export type UserAccount = InferType<typeof userAccountSchema>;

export const hasAccountAccess = (account: UserAccount, now: number): boolean =>
  hasSubscriptionAccess(
    {
      status: account.subscriptionStatus,
      currentPeriodEnd: account.currentPeriodEnd,
    },
    now,
    'server',
  );

/** Nothing rewrites the document when a period ends, so `expired` is derived. */
export const getBillingStatus = (
  account: UserAccount,
  now: number,
): BillingStatus => ({
  status:
    account.subscriptionStatus === 'none' || hasAccountAccess(account, now)
      ? account.subscriptionStatus
      : 'expired',
  currentPeriodEnd: account.currentPeriodEnd,
  trialEligible: !account.trialUsed,
});
