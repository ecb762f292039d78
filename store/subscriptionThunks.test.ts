import {millisecondsInDay} from 'date-fns/constants';
import {
  createTestStore,
  flushPersistedState,
} from '../dev/testing/createTestStore';
import {signOut} from './sessionThunks';
import {selectBillingStatus, selectRenewal} from './subscription';
import {
  checkSubscriptionAccess,
  fetchBillingStatus,
  purchasePlan,
  refreshRenewal,
  refreshSubscription,
} from './subscriptionThunks';

const createStoreWithCachedStatus = async status => {
  const testStore = await createTestStore();
  testStore.services.billing.setStatus(status);
  await testStore.store.dispatch(refreshSubscription());
  return testStore;
};

it('prefers the server status to the cached one', async () => {
  const {store, services} = await createStoreWithCachedStatus({
    status: 'active',
  });
  services.billing.setStatus({status: 'expired'});
  expect(await store.dispatch(checkSubscriptionAccess())).toBe(false);
});

it.each([
  [2, true],
  [4, false],
])(
  'offline, %i days after the period end, access is %s',
  async (dayCount, expected) => {
    const {store, services} = await createStoreWithCachedStatus({
      status: 'active',
      currentPeriodEnd: Date.now() - dayCount * millisecondsInDay,
    });
    services.connectivity.setConnected(false);
    expect(await store.dispatch(checkSubscriptionAccess())).toBe(expected);
  },
);

it('uses the cached status when the server is unreachable', async () => {
  const {store, services} = await createStoreWithCachedStatus({
    status: 'active',
  });
  services.billing.faults.failCalls('getStatus');
  expect(await store.dispatch(checkSubscriptionAccess())).toBe(true);
});

it('keeps the cached status across a restart', async () => {
  const {services, store: previousStore} = await createStoreWithCachedStatus({
    status: 'active',
  });
  await flushPersistedState(previousStore);
  const {store} = await createTestStore({services, user: null});
  expect(selectBillingStatus(store.getState()).status).toBe('active');
});

it('forgets the cached status on sign-out', async () => {
  const {store} = await createStoreWithCachedStatus({status: 'active'});
  await store.dispatch(signOut());
  expect(selectBillingStatus(store.getState())).toBeNull();
});

it('ignores a status that was read before a purchase and arrives after it', async () => {
  const {store, services} = await createTestStore();
  const outdatedStatus = await services.billing.getStatus();
  let sendResponse;
  jest
    .spyOn(services.billing, 'getStatus')
    .mockReturnValueOnce(new Promise(resolve => (sendResponse = resolve)));
  const read = store.dispatch(fetchBillingStatus());

  await store.dispatch(purchasePlan('monthly'));
  sendResponse(outdatedStatus);
  await read;

  expect(selectBillingStatus(store.getState()).status).toBe('trialing');
});

it('ignores a renewal that arrives after sign-out', async () => {
  const {store, services} = await createTestStore();
  services.serverFunctions.handlers.getRenewal = async () => {
    await store.dispatch(signOut());
    return {planId: 'annual', willRenew: true, isCancelled: false};
  };
  await store.dispatch(refreshRenewal());
  expect(selectRenewal(store.getState())).toBeNull();
});
