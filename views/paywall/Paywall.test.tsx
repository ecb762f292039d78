import {act, screen} from '@testing-library/react-native';
import {createFakeServices} from '../../dev/fakes/createFakeServices';
import {renderScreen} from '../../dev/testing/renderScreen';
import {
  pressButton,
  pressControl,
  pressSheetButton,
} from '../../dev/testing/screenActions';
import {ServerError} from '../../domain/serverApi';
import {Paywall} from './Paywall';

const PERIOD_END = new Date(2099, 0, 28, 12).getTime();

const renderPaywall = async ({status = {}, renewal, onSubscribed} = {}) => {
  const services = createFakeServices();
  services.billing.setStatus(status);
  services.serverFunctions.handlers.getRenewal = () => ({
    planId: 'annual',
    willRenew: false,
    isCancelled: false,
    ...renewal,
  });
  await renderScreen(<Paywall onSubscribed={onSubscribed} />, {services});
  return services;
};

it('purchases the chosen plan', async () => {
  const services = await renderPaywall();
  await pressControl('radio', /6 months/);
  await pressButton('Start 14-day free trial');
  expect(services.billing.purchasedPlanIds).toEqual(['semiannual']);
});

it('carries on with the gated action after a purchase', async () => {
  const onSubscribed = jest.fn();
  await renderPaywall({onSubscribed});
  await pressButton('Start 14-day free trial');
  expect(onSubscribed).toHaveBeenCalledTimes(1);
});

it('does not carry on after a failed purchase', async () => {
  const onSubscribed = jest.fn();
  const services = await renderPaywall({onSubscribed});
  services.billing.faults.failNextCall('purchase');
  await pressButton('Start 14-day free trial');
  expect(onSubscribed).not.toHaveBeenCalled();
});

it('says that nothing was charged when payment is unavailable', async () => {
  const services = await renderPaywall({status: {status: 'expired'}});
  jest
    .spyOn(services.billing, 'purchase')
    .mockRejectedValue(new ServerError('paymentUnavailable', 'No vendor'));
  await pressButton('Subscribe for $39.99');
  expect(
    screen.getByText(
      /Payment is not available in this version, and nothing was charged/,
    ),
  ).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await renderPaywall();
  await pressButton('Restore purchase');
  expect(
    screen.getByText(/No active subscription was found/),
  ).toBeOnTheScreen();
});

it('loads the plans on a retry', async () => {
  const services = createFakeServices();
  services.billing.faults.failNextCall('getPlans');
  await renderScreen(<Paywall />, {services});
  await pressButton('Try again');
  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

it.each([
  [true, 'Renews on'],
  [false, 'Ends on'],
])(
  'with willRenew %s labels the date "%s"',
  async (willRenew, expectedLabel) => {
    await renderPaywall({
      status: {status: 'active', currentPeriodEnd: PERIOD_END},
      renewal: {willRenew},
    });
    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  },
);

it('links a subscriber to the guide', async () => {
  const services = await renderPaywall({
    status: {status: 'active', currentPeriodEnd: PERIOD_END},
  });
  await pressButton('How subscriptions work');
  expect(services.navigation.commands).toMatchObject([
    {route: 'GuidePage', params: {pageId: 'subscription'}},
  ]);
});

it('names the last day of access after a cancellation', async () => {
  const services = await renderPaywall({
    status: {status: 'trialing', currentPeriodEnd: PERIOD_END},
  });
  services.serverFunctions.handlers.cancelSubscription = () =>
    services.billing.getStatus();
  await pressButton('Cancel trial');
  await pressSheetButton('Cancel your trial?', 'Cancel trial');
  expect(services.notices.shownNotices[0].message).toBe(
    'Cancelled. You can send and share until 28 January 2099.',
  );
});

it('promises no past date when an overdue subscription is cancelled', async () => {
  await renderPaywall({status: {status: 'grace', currentPeriodEnd: 1}});
  await pressButton('Cancel subscription');
  expect(await screen.findByText(/^It will not renew/)).toBeOnTheScreen();
});

describe('a purchase that ends after the Paywall was closed', () => {
  const closeDuringPurchase = async ({onSubscribed, shouldFail} = {}) => {
    const services = await renderPaywall({onSubscribed});
    const resumePurchase = services.billing.faults.suspendCalls('purchase');
    await pressButton('Start 14-day free trial');
    screen.unmount();
    if (shouldFail) {
      services.billing.faults.failNextCall(
        'purchase',
        new ServerError('timeout', 'No response'),
      );
    }
    await act(async () => resumePurchase());
    return services.notices.shownNotices.map(({message}) => message);
  };

  it('is confirmed in a notice', async () => {
    expect(await closeDuringPurchase()).toEqual([
      'Your free trial is running.',
    ]);
  });

  it('has its failure shown in a notice', async () => {
    expect(await closeDuringPurchase({shouldFail: true})).toEqual([
      'That took too long. Check your connection and try again.',
    ]);
  });

  it('does not run the gated action', async () => {
    const onSubscribed = jest.fn();
    await closeDuringPurchase({onSubscribed});
    expect(onSubscribed).not.toHaveBeenCalled();
  });
});
