import {getBillingStatus} from '../../../domain/userAccount';
import {reduceSubscriptionEvent} from './subscriptionEvents';

const NOW = 1_000_000;
const NEW_ACCOUNT = {
  email: 'owner@example.com',
  trialUsed: false,
  subscriptionStatus: 'none',
  currentPeriodEnd: null,
  planId: null,
  willRenew: false,
  isCancelled: false,
  isDeleting: false,
};
const PAYMENT = {
  type: 'periodPaid',
  planId: 'monthly',
  currentPeriodEnd: 2_000_000,
  willRenew: true,
};

const applyEvents = (...events) =>
  events.reduce(
    (account, event) => reduceSubscriptionEvent(account, event, NOW),
    NEW_ACCOUNT,
  );

it('refuses a trial to a former subscriber', () => {
  expect(() =>
    applyEvents(PAYMENT, {type: 'trialStarted', planId: 'annual'}),
  ).toThrow(expect.objectContaining({reason: 'trialUsed'}));
});

it('keeps a cancelled period and stops its renewal', () => {
  expect(applyEvents(PAYMENT, {type: 'cancelled'})).toMatchObject({
    subscriptionStatus: 'active',
    currentPeriodEnd: 2_000_000,
    willRenew: false,
    isCancelled: true,
  });
});

it('clears a cancellation on the next payment', () => {
  expect(applyEvents(PAYMENT, {type: 'cancelled'}, PAYMENT)).toMatchObject({
    willRenew: true,
    isCancelled: false,
  });
});

it.each(['cancelled', 'graceStarted', 'expired'])(
  'ignores %s without a subscription',
  type => {
    expect(applyEvents({type})).toEqual(NEW_ACCOUNT);
  },
);

it.each([
  ['active', [PAYMENT], 1_999_999],
  ['expired', [PAYMENT], 2_000_000],
  ['grace', [PAYMENT, {type: 'graceStarted'}], 2_000_000],
  ['expired', [PAYMENT, {type: 'expired'}], NOW],
])('reads as %s after %j at %d', (expectedStatus, events, now) => {
  expect(getBillingStatus(applyEvents(...events), now).status).toBe(
    expectedStatus,
  );
});
