import {millisecondsInDay} from 'date-fns/constants';
import times from 'lodash/times';
import {getUsers} from '../shared/collections';
import {setUpSuite} from '../testing/setUpSuite';
import {getOutcome} from '../testing/testCalls';
import {
  createAddress,
  createTestClient,
  createTestUser,
} from '../testing/testUsers';
import {grantPaidPeriod} from './grantPaidPeriod';
import {startTrial} from './subscriptionCallables';

setUpSuite();

let user;
beforeEach(async () => {
  user = await createTestUser();
});

const endPeriod = () =>
  getUsers().doc(user.id).update({currentPeriodEnd: Date.now()});

describe('the trial', () => {
  it('is offered to a new account', async () => {
    expect(await user.billing.getStatus()).toEqual({
      status: 'none',
      currentPeriodEnd: null,
      trialEligible: true,
    });
  });

  it('runs for 14 days from the choice of a plan', async () => {
    expect(await user.billing.purchase('annual')).toEqual({
      status: 'trialing',
      currentPeriodEnd: expect.closeTo(Date.now() + 14 * millisecondsInDay, -5),
      trialEligible: false,
    });
  });

  it('is granted once under parallel calls', async () => {
    const statuses = await Promise.all(
      times(4, () =>
        startTrial.run({auth: {uid: user.id}, data: {planId: 'monthly'}}),
      ),
    );
    expect(statuses).toEqual(Array(4).fill(await user.billing.getStatus()));
  });

  it('reads as expired after its end', async () => {
    await user.billing.purchase('annual');
    await endPeriod();
    expect((await user.billing.restore()).status).toBe('expired');
  });

  it('is followed by paymentUnavailable, not by another trial', async () => {
    await user.billing.purchase('annual');
    await endPeriod();
    expect(await getOutcome(user.billing.purchase('annual'))).toBe(
      'paymentUnavailable',
    );
  });

  it('keeps its end when cancelled', async () => {
    const status = await user.billing.purchase('annual');
    expect(await user.callFunction('cancelSubscription', {})).toEqual(status);
  });

  it('shows the plan and the cancellation in the renewal', async () => {
    await user.billing.purchase('semiannual');
    await user.callFunction('cancelSubscription', {});
    expect(await user.callFunction('getRenewal', {})).toEqual({
      planId: 'semiannual',
      willRenew: false,
      isCancelled: true,
    });
  });

  it('refuses an unknown plan', async () => {
    expect(await getOutcome(user.billing.purchase('lifetime'))).toBe(
      'invalidRequest',
    );
  });

  it('ignores subscription fields in the request', async () => {
    const {status} = await user.callFunction('startTrial', {
      planId: 'annual',
      type: 'periodPaid',
      currentPeriodEnd: Number.MAX_SAFE_INTEGER,
    });
    expect(status).toBe('trialing');
  });
});

it.each(['purchase', 'getStatus'])(
  '%s needs a signed-in user',
  async method => {
    const call = createTestClient().billing[method]('annual');
    expect(await getOutcome(call)).toBe('unauthenticated');
  },
);

describe('the operator’s grant', () => {
  const grantPeriod = overrides =>
    grantPaidPeriod({
      email: user.email,
      plan: 'annual',
      until: '2099-06-30',
      ...overrides,
    });

  it('gives access through the end of the UTC day', async () => {
    await grantPeriod({email: user.email.toUpperCase()});
    expect(await user.billing.getStatus()).toEqual({
      status: 'active',
      currentPeriodEnd: Date.parse('2099-06-30T23:59:59.999Z'),
      trialEligible: false,
    });
  });

  it.each(['2020-01-01', '2099-02-30', '30/06/2099'])(
    'refuses until=%s',
    async until => {
      await expect(grantPeriod({until})).rejects.toThrow(
        'until must be a date',
      );
    },
  );

  it('refuses an address with no account', async () => {
    await expect(grantPeriod({email: createAddress()})).rejects.toThrow(
      'has no account',
    );
  });
});
