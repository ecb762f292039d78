import {getSavingPercent, hasSubscriptionAccess, PLANS} from './subscription';

const PERIOD_END = Date.UTC(2027, 0, 28);
const THREE_DAYS_LATER = Date.UTC(2027, 0, 31);

describe('hasSubscriptionAccess', () => {
  it.each([
    ['none', false],
    ['trialing', true],
    ['active', true],
    ['grace', true],
    ['expired', false],
  ])('with status %s before the period end is %s', (status, expected) => {
    expect(
      hasSubscriptionAccess(
        {status, currentPeriodEnd: PERIOD_END},
        PERIOD_END - 1,
        'server',
      ),
    ).toBe(expected);
  });

  it.each([
    ['trialing', false],
    ['active', false],
    ['grace', true],
  ])('with status %s at the period end is %s', (status, expected) => {
    expect(
      hasSubscriptionAccess(
        {status, currentPeriodEnd: PERIOD_END},
        PERIOD_END,
        'server',
      ),
    ).toBe(expected);
  });

  describe.each(['trialing', 'active', 'grace'])(
    'with a cached status %s',
    status => {
      const period = {status, currentPeriodEnd: PERIOD_END};

      it('holds 1 ms before the period end plus 3 days', () => {
        expect(
          hasSubscriptionAccess(period, THREE_DAYS_LATER - 1, 'cache'),
        ).toBe(true);
      });

      it('ends at the period end plus 3 days', () => {
        expect(hasSubscriptionAccess(period, THREE_DAYS_LATER, 'cache')).toBe(
          false,
        );
      });
    },
  );

  it('gives a cached expired status no allowance', () => {
    expect(
      hasSubscriptionAccess(
        {status: 'expired', currentPeriodEnd: PERIOD_END},
        PERIOD_END + 1,
        'cache',
      ),
    ).toBe(false);
  });
});

it('computes the saving of each plan against the monthly price', () => {
  expect(PLANS.map(plan => getSavingPercent(plan, PLANS))).toEqual([33, 16, 0]);
});
