import {millisecondsInDay} from 'date-fns/constants';

export const SUBSCRIPTION_STATUSES = [
  'none',
  'trialing',
  'active',
  'grace',
  'expired',
] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const PLAN_IDS = ['annual', 'semiannual', 'monthly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export interface Plan {
  id: PlanId;
  monthCount: number;
  /** In major units of `currency`. */
  price: number;
  currency: string;
}

export const PLANS: readonly Plan[] = [
  {id: 'annual', monthCount: 12, price: 39.99, currency: 'USD'},
  {id: 'semiannual', monthCount: 6, price: 24.99, currency: 'USD'},
  {id: 'monthly', monthCount: 1, price: 4.99, currency: 'USD'},
];

export const TRIAL_DAYS = 14;
const OFFLINE_ALLOWANCE_MS = 3 * millisecondsInDay;

export interface SubscriptionPeriod {
  status: SubscriptionStatus;
  currentPeriodEnd: number | null;
}

export interface BillingStatus extends SubscriptionPeriod {
  trialEligible: boolean;
}

export interface SubscriptionRenewal {
  planId: PlanId | null;
  /** True only when a store will charge for another period. */
  willRenew: boolean;
  isCancelled: boolean;
}

/**
 * The gating rule of the app and the functions. `source` is `server` for a
 * status that was just read and `cache` for the last known one.
 */
export const hasSubscriptionAccess = (
  {status, currentPeriodEnd}: SubscriptionPeriod,
  now: number,
  source: 'server' | 'cache',
): boolean => {
  if (status === 'none' || status === 'expired' || currentPeriodEnd === null) {
    return false;
  }
  if (source === 'cache') {
    return now < currentPeriodEnd + OFFLINE_ALLOWANCE_MS;
  }
  // A grace period starts at `currentPeriodEnd` and lasts until the store ends it.
  return status === 'grace' || now < currentPeriodEnd;
};

/** What `plan` saves a month against the dearest of `plans`, rounded down. */
export const getSavingPercent = (
  plan: Plan,
  plans: readonly Plan[],
): number => {
  const getMonthlyPrice = ({price, monthCount}: Plan): number =>
    price / monthCount;
  return Math.floor(
    100 * (1 - getMonthlyPrice(plan) / Math.max(...plans.map(getMonthlyPrice))),
  );
};
