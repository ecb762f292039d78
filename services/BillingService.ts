import type {BillingStatus, Plan, PlanId} from '../domain/subscription';

/** Every method rejects with a `ServerError`. */
export interface BillingService {
  getPlans(): Promise<readonly Plan[]>;
  /** Starts the trial when the user is eligible, and a paid period otherwise. */
  purchase(planId: PlanId): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
  /** Reads the status from the server, never from a cache. */
  getStatus(): Promise<BillingStatus>;
}
