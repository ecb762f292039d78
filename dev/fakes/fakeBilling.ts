import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {PLANS, TRIAL_DAYS} from '../../domain/subscription';
import type {BillingStatus, PlanId} from '../../domain/subscription';
import type {BillingService} from '../../services/BillingService';
import {createUnreachableError} from './fakeServer';
import {createFaultInjector} from './faultInjector';
import type {FaultInjector} from './faultInjector';

export interface FakeBilling extends BillingService {
  /** Replaces the status with `buildBillingStatus(status)`. */
  setStatus(status: Partial<BillingStatus>): void;
  purchasedPlanIds: PlanId[];
  faults: FaultInjector<keyof BillingService>;
}

const PERIOD_END_OFFSET_DAYS = {
  trialing: TRIAL_DAYS,
  active: 30,
  grace: -1,
  expired: -10,
};

/** Fills the fields that `overrides` leaves out with values that fit its status. */
export const buildBillingStatus = ({
  status = 'none',
  ...overrides
}: Partial<BillingStatus> = {}): BillingStatus => ({
  status,
  currentPeriodEnd:
    status === 'none'
      ? null
      : addDays(Date.now(), PERIOD_END_OFFSET_DAYS[status]).getTime(),
  trialEligible: status === 'none',
  ...overrides,
});

export const getPaidPeriodEnd = (planId: PlanId): number =>
  addMonths(
    Date.now(),
    PLANS.find(({id}) => id === planId)?.monthCount ?? 0,
  ).getTime();

export const createFakeBilling = (): FakeBilling => {
  let currentStatus = buildBillingStatus();
  const purchasedPlanIds: PlanId[] = [];
  const faults = createFaultInjector<keyof BillingService>(
    createUnreachableError,
  );
  return {
    faults,
    purchasedPlanIds,
    setStatus(status) {
      currentStatus = buildBillingStatus(status);
    },
    async getPlans() {
      await faults.applyFaults('getPlans');
      return PLANS;
    },
    async purchase(planId) {
      await faults.applyFaults('purchase');
      purchasedPlanIds.push(planId);
      currentStatus = buildBillingStatus(
        currentStatus.trialEligible
          ? {status: 'trialing'}
          : {status: 'active', currentPeriodEnd: getPaidPeriodEnd(planId)},
      );
      return currentStatus;
    },
    async restore() {
      await faults.applyFaults('restore');
      return currentStatus;
    },
    async getStatus() {
      await faults.applyFaults('getStatus');
      return currentStatus;
    },
  };
};
