import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createServerBilling } from '../services/serverBilling';
import { buildSubscription, insertSubscription } from '../testing/chatFixtures';
import { pressLabel } from '../testing/pressLabel';
import { getCurrentRoute, renderApp } from '../testing/renderApp';

const renderSubscription = (fields, options) =>
  renderApp({
    route: 'Subscription',
    seed: (database) => insertSubscription(database, fields),
    ...options,
  });

test.each([
  [{ status: 'active' }, 'Annual plan. Renews on Monday, 1 March.'],
  [{ status: 'canceled' }, 'You keep Premium until Monday, 1 March. It won’t renew.'],
  [
    { status: 'past_due', premiumUntil: '2027-01-14T12:00:00.000Z' },
    /didn’t go through\. You keep Premium until Thursday, 14 January\.$/,
  ],
  [{ status: 'expired', premiumUntil: null }, /^Nothing was deleted/],
])('the subscription %j is explained', async (fields, expectedText) => {
  await renderSubscription(fields);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a free user is offered the Paywall and nothing to cancel', async () => {
  const { user } = await renderApp({ route: 'Subscription' });
  await screen.findByText('Free plan');
  expect(screen.queryByLabelText('Cancel subscription')).toBeNull();

  await pressLabel(user, 'See Premium plans');

  expect(getCurrentRoute().name).toBe('Paywall');
});

test('cancelling keeps the end of the paid period', async () => {
  const subscription = buildSubscription();
  const setSubscription = jest.fn(() => ({ data: subscription }));
  const routes = {
    'GET /billing/subscription': () => ({ data: subscription }),
    'POST /dev/subscription': setSubscription,
  };
  const { user } = await renderSubscription({}, { routes });

  await pressLabel(user, 'Cancel subscription');
  await pressLabel(user, 'Cancel Premium');

  await waitFor(() => expect(setSubscription).toHaveBeenCalled());
  expect(setSubscription.mock.calls[0][0].body).toEqual({
    plan: 'annual',
    status: 'canceled',
    periodEnd: subscription.periodEnd,
  });
});

test("a plan that the server's operator set is not said to renew", async () => {
  await renderSubscription({}, { services: { billing: createServerBilling({ billing: {} }) } });

  expect(await screen.findByText('Annual plan, until Monday, 1 March.')).toBeOnTheScreen();
});

test("a release build's cancel link opens the store's subscriptions", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const services = { billing: createServerBilling({ billing: {} }) };
  const { user } = await renderSubscription({}, { services });

  await pressLabel(user, 'Cancel subscription');
  await pressLabel(user, 'Open store subscriptions');

  await waitFor(() =>
    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/\/account\/subscriptions$/)),
  );
});
