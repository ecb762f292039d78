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
  selectSubscriptionRevision,
  subscriptionChanged,
} from './subscription';
import {selectIsOnline} from './syncStatus';
import type {AppThunk, RootState} from './types';

/** Set Wi-Fi often has no internet; a press must not wait longer than this. */
const ACCESS_CHECK_TIMEOUT_MS = 2500;

/** A response that arrives after sign-out belongs to the previous account. */
const isSameUser = (stateAtRequest: RootState, state: RootState): boolean =>
  selectUser(stateAtRequest)?.id === selectUser(state)?.id;

/** False when a sign-out or a subscription change came between the two states. */
const isReadCurrent = (stateAtRequest: RootState, state: RootState): boolean =>
  isSameUser(stateAtRequest, state) &&
  selectSubscriptionRevision(stateAtRequest) ===
    selectSubscriptionRevision(state);

export const fetchBillingStatus =
  (): AppThunk<Promise<BillingStatus>> =>
  async (dispatch, getState, {billing}) => {
    const stateAtRequest = getState();
    const billingStatus = await billing.getStatus();
    if (isReadCurrent(stateAtRequest, getState())) {
      dispatch(billingStatusReceived(billingStatus));
    }
    return billingStatus;
  };

/** Keeps the last known renewal when the server does not answer. */
export const refreshRenewal =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {serverFunctions}) => {
    const stateAtRequest = getState();
    const renewal = await serverFunctions
      .callFunction('getRenewal', {})
      .catch(() => null);
    if (renewal !== null && isReadCurrent(stateAtRequest, getState())) {
      dispatch(renewalReceived(renewal));
    }
  };

const changeSubscription =
  (
    request: (services: Services) => Promise<BillingStatus>,
  ): AppThunk<Promise<BillingStatus>> =>
  async (dispatch, getState, services) => {
    const stateAtRequest = getState();
    const billingStatus = await request(services);
    if (isSameUser(stateAtRequest, getState())) {
      dispatch(subscriptionChanged(billingStatus));
    }
    return billingStatus;
  };

export const purchasePlan = (
  planId: PlanId,
): AppThunk<Promise<BillingStatus>> =>
  changeSubscription(({billing}) => billing.purchase(planId));

export const restorePurchases = (): AppThunk<Promise<BillingStatus>> =>
  changeSubscription(({billing}) => billing.restore());

export const cancelSubscription =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const stateAtRequest = getState();
    const planId = selectRenewal(stateAtRequest)?.planId ?? null;
    await dispatch(
      changeSubscription(({serverFunctions}) =>
        serverFunctions.callFunction('cancelSubscription', {}),
      ),
    );
    if (isSameUser(stateAtRequest, getState())) {
      dispatch(renewalReceived({planId, willRenew: false, isCancelled: true}));
    }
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
