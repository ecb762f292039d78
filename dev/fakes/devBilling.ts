import type {AuthService, AuthUser} from '../../services/AuthService';
import {ServerError} from '../../domain/serverApi';
import type {BillingService} from '../../services/BillingService';
import {createDevApiClient} from '../devApi';
import {getPaidPeriodEnd} from './fakeBilling';
import {createUnreachableError} from './fakeServer';
import {createFaultInjector} from './faultInjector';
import type {FaultInjector} from './faultInjector';

interface DevBillingOptions {
  auth: AuthService;
  /** The real adapter, connected to the emulators. */
  billing: BillingService;
  devApiUrl: string;
}

export interface DevBilling extends BillingService {
  faults: FaultInjector<keyof BillingService>;
}

/** Stands in for a store: the dev server records a paid period without payment. */
export const createDevBilling = ({
  auth,
  billing,
  devApiUrl,
}: DevBillingOptions): DevBilling => {
  const devApi = createDevApiClient(devApiUrl);
  const faults = createFaultInjector<keyof BillingService>(
    createUnreachableError,
  );
  let user: AuthUser | null = null;
  auth.subscribeToUser(nextUser => {
    user = nextUser;
  });
  return {
    faults,
    async getPlans() {
      await faults.applyFaults('getPlans');
      return billing.getPlans();
    },
    async purchase(planId) {
      await faults.applyFaults('purchase');
      const {trialEligible} = await billing.getStatus();
      if (trialEligible) {
        return billing.purchase(planId);
      }
      if (!user) {
        throw new ServerError('unauthenticated', 'purchase needs a user');
      }
      await devApi.completePurchase({
        userId: user.id,
        planId,
        currentPeriodEnd: getPaidPeriodEnd(planId),
      });
      return billing.getStatus();
    },
    async restore() {
      await faults.applyFaults('restore');
      return billing.restore();
    },
    async getStatus() {
      await faults.applyFaults('getStatus');
      return billing.getStatus();
    },
  };
};
