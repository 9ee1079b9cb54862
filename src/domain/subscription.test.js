import { getSavingPercent, getSubscriptionState } from './subscription';

test('a subscription whose grace has ended is expired before the server marks it', () => {
  expect(getSubscriptionState({ plan: 'monthly', status: 'past_due' }, false)).toBe('expired');
});

test.each([
  { monthlyPrice: 4.99, annualPrice: 39.99, expectedPercent: 33 },
  { monthlyPrice: 4.99, annualPrice: 99, expectedPercent: 0 },
  { monthlyPrice: 0, annualPrice: 10, expectedPercent: 0 },
])(
  '$annualPrice a year saves $expectedPercent% over $monthlyPrice a month',
  ({ monthlyPrice, annualPrice, expectedPercent }) => {
    const annualPlan = { id: 'annual', price: annualPrice };
    const plans = [{ id: 'monthly', price: monthlyPrice }, annualPlan];

    expect(getSavingPercent(annualPlan, plans)).toBe(expectedPercent);
  },
);
