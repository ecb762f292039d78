import {hasSubscriptionAccess} from '../domain/subscription';
import type {BillingStatus, PlanId} from '../domain/subscription';
import {withTimeout} from '../domain/timeout';
import type {Services} from '../services/Services';
import {selectUser} from './session';
import {
  billingStatusReceived,
  renewalReceived,
  selectBillingStatus,
  selectRenewal,
} from './subscription';
import {selectIsOnline} from './syncStatus';
import type {AppThunk} from './types';

/** Set Wi-Fi often has no internet; a press must not wait longer than this. */
const ACCESS_CHECK_TIMEOUT_MS = 2500;

const updateBillingStatus =
  (
    request: (services: Services) => Promise<BillingStatus>,
  ): AppThunk<Promise<BillingStatus>> =>
  async (dispatch, getState, services) => {
    const userId = selectUser(getState())?.id;
    const billingStatus = await request(services);
    // A response that arrives after sign-out belongs to the previous account.
    if (selectUser(getState())?.id === userId) {
      dispatch(billingStatusReceived(billingStatus));
    }
    return billingStatus;
  };

export const fetchBillingStatus = (): AppThunk<Promise<BillingStatus>> =>
  updateBillingStatus(({billing}) => billing.getStatus());

export const purchasePlan = (
  planId: PlanId,
): AppThunk<Promise<BillingStatus>> =>
  updateBillingStatus(({billing}) => billing.purchase(planId));

export const restorePurchases = (): AppThunk<Promise<BillingStatus>> =>
  updateBillingStatus(({billing}) => billing.restore());

/** Keeps the last known renewal when the server does not answer. */
export const refreshRenewal =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, {serverFunctions}) => {
    const renewal = await serverFunctions
      .callFunction('getRenewal', {})
      .catch(() => null);
    if (renewal !== null) {
      dispatch(renewalReceived(renewal));
    }
  };

export const cancelSubscription =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    await dispatch(
      updateBillingStatus(({serverFunctions}) =>
        serverFunctions.callFunction('cancelSubscription', {}),
      ),
    );
    const planId = selectRenewal(getState())?.planId ?? null;
    dispatch(renewalReceived({planId, willRenew: false, isCancelled: true}));
  };

/** Resolves to the server's status, or to `null` when it cannot be read in time. */
export const refreshSubscription =
  (): AppThunk<Promise<BillingStatus | null>> => async (dispatch, getState) =>
    selectUser(getState()) === null
      ? null
      : withTimeout(
          dispatch(fetchBillingStatus()),
          ACCESS_CHECK_TIMEOUT_MS,
        ).catch(() => null);

/** Asks the server, and uses the last known status when it does not answer. */
export const checkSubscriptionAccess =
  (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
    const serverStatus = selectIsOnline(getState())
      ? await dispatch(refreshSubscription())
      : null;
    if (serverStatus !== null) {
      return hasSubscriptionAccess(serverStatus, Date.now(), 'server');
    }
    const cachedStatus = selectBillingStatus(getState());
    return (
      cachedStatus !== null &&
      hasSubscriptionAccess(cachedStatus, Date.now(), 'cache')
    );
  };
