import {openSettingsRow, refuseCallable} from '../harness/accountSteps';
import {test} from '../harness/test';

const openPaywall = async (app, billing, expectedText) => {
  await app.signIn({billing});
  await openSettingsRow(app, 'Subscription');
  await app.screen.getByText(expectedText).first().waitFor();
};

test('trial', async ({app, capture}) => {
  await openPaywall(app, undefined, 'Start 14-day');
  await capture('paywall-trial');
  await app.screen.getByRole('button', {name: 'Start 14-day'}).click();
  await app.screen
    .getByText('1 year')
    .and(app.screen.locator(':not([role=radio] *)'))
    .waitFor();
  await capture('paywall-trialing');
  await app.screen.getByRole('button', {name: 'Cancel trial'}).click();
  await capture('paywall-cancel');
});

test('trial used', async ({app, capture}) => {
  await openPaywall(app, {status: 'expired'}, 'Subscribe for');
  await capture('paywall-trial-used');
  await app.useServices(({billing}) => billing.faults.failCalls('purchase'));
  await app.screen.getByRole('button', {name: 'Subscribe for'}).click();
  await app.screen.getByRole('alert').waitFor();
  await capture('paywall-purchase-failed');
});

test('payment unavailable', async ({app, capture}) => {
  await openPaywall(app, {status: 'expired'}, 'Subscribe for');
  // The preview's billing completes purchases, so it is given a phone's error.
  await refuseCallable(app, 'startTrial', 'paymentUnavailable');
  await app.useServices(({billing, serverFunctions}) =>
    serverFunctions
      .callFunction('startTrial', {planId: 'annual'})
      .catch(error => billing.faults.failCalls('purchase', error)),
  );
  await app.screen.getByRole('button', {name: 'Subscribe for'}).click();
  await app.screen.getByText('Payment is not available').waitFor();
  await capture('paywall-payment-unavailable');
});

test('grace', async ({app, capture}) => {
  await openPaywall(app, {status: 'grace'}, 'Was due on');
  await capture('paywall-grace');
});

test('offline and loading', async ({app, capture}) => {
  await app.signIn();
  await app.setOffline();
  await openSettingsRow(app, 'Subscription');
  await app.screen.getByText('could not be loaded').waitFor();
  await capture('paywall-offline');
  await app.setOffline(false);
  await app.useServices(({billing}) =>
    billing.faults.delayCalls('getPlans', 60_000),
  );
  await app.screen.getByRole('button', {name: 'Try again'}).click();
  await capture('paywall-loading');
});
