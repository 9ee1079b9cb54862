import { screen, waitFor } from '@testing-library/react-native';

import { buildSubscription, insertSubscription } from '../testing/chatFixtures';
import { pressLabel } from '../testing/pressLabel';
import { getCurrentRoute, renderApp, setOnline } from '../testing/renderApp';

const PLANS = [
  { id: 'monthly', price: 4.99, currency: 'USD' },
  { id: 'annual', price: 39.99, currency: 'USD' },
];

const renderPaywall = ({ routes, ...options } = {}) =>
  renderApp({
    route: 'Paywall',
    ...options,
    routes: { 'GET /billing/plans': () => ({ data: PLANS }), ...routes },
  });

const waitUntilClosed = () => waitFor(() => expect(getCurrentRoute().name).toBe('Today'));

test('buying the chosen plan returns to the previous screen', async () => {
  const purchase = jest.fn(() => ({ data: buildSubscription() }));
  const { user } = await renderPaywall({ routes: { 'POST /dev/subscription': purchase } });

  await pressLabel(user, /^Monthly/);
  await pressLabel(user, /^Subscribe for .*4.99.* a month$/);

  await waitUntilClosed();
  expect(purchase.mock.calls[0][0].body).toEqual({ plan: 'monthly' });
});

test('a subscriber cannot buy the current plan again', async () => {
  await renderPaywall({ seed: insertSubscription });

  expect(await screen.findByLabelText('Your current plan')).toBeDisabled();
});

test('a failed purchase says so and stays on the Paywall', async () => {
  const { user } = await renderPaywall({
    routes: { 'POST /dev/subscription': () => ({ status: 503 }) },
  });

  await pressLabel(user, /^Subscribe for/);

  expect(await screen.findByText(/^The server isn’t available/)).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Paywall');
});

test('restoring Premium returns to the previous screen', async () => {
  const { user } = await renderPaywall({
    routes: { 'GET /billing/subscription': () => ({ data: buildSubscription() }) },
  });

  await pressLabel(user, 'Restore purchase');

  await waitUntilClosed();
  expect(await screen.findByText('Premium is restored')).toBeOnTheScreen();
});

test('restoring without Premium says that there is none', async () => {
  const { user } = await renderPaywall({
    routes: { 'GET /billing/subscription': () => ({ data: { premiumUntil: null } }) },
  });

  await pressLabel(user, 'Restore purchase');

  expect(await screen.findByText('This account has no Premium to restore.')).toBeOnTheScreen();
});

test('buying and restoring are disabled offline', async () => {
  await renderPaywall();
  await screen.findByLabelText(/^Annual.*Save 33%$/);

  await setOnline(false);

  expect(screen.getByLabelText(/^Subscribe for/)).toBeDisabled();
  expect(screen.getByLabelText('Restore purchase')).toBeDisabled();
});

test('a build without a store says so in place of the button', async () => {
  const billing = { canPurchase: false, getPlans: async () => PLANS };

  await renderPaywall({ services: { billing } });

  await screen.findByLabelText(/^Annual/);
  expect(screen.getByText('Premium can’t be bought in this app')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Subscribe/)).toBeNull();
});
