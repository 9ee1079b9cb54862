const { openSettings } = require('../support/accountActions');
const { pressButton } = require('../support/controls');
const { expect, test } = require('../support/fixtures');

const STATUS_BADGES = {
  past_due: 'Payment overdue',
  canceled: 'Cancelled',
  expired: 'Premium expired',
};

test('paywall', async ({ account, openPhone, capture }) => {
  const page = await openPhone({ account });
  await page.route('**/billing/plans', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Unlock');
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await capture(page, 'paywall-error');

  await pressButton(page, 'Try again');
  await expect(page.getByRole('radio', { name: /^Annual/ })).toBeVisible();
  await capture(page, 'paywall');

  await page.context().setOffline(true);
  await page.getByText('Restore purchase').scrollIntoViewIfNeeded();
  await capture(page, 'paywall-offline');
});

test('subscription', async ({ account, openPhone, capture }) => {
  const page = await openSettings(openPhone, account);
  await page.getByRole('button', { name: /^Subscription,/ }).click();
  await capture(page, 'subscription-free');

  await account.request('POST', '/dev/subscription', { plan: 'annual' });
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await capture(page, 'subscription-active');

  await pressButton(page, 'Cancel subscription');
  await capture(page, 'subscription-cancel');
  await pressButton(page, 'Keep Premium');

  for (const [status, badge] of Object.entries(STATUS_BADGES)) {
    await account.request('POST', '/dev/subscription', { plan: 'annual', status });
    await expect(page.getByText(badge, { exact: true }).filter({ visible: true })).toBeVisible();
    await capture(page, `subscription-${status.replace('_', '-')}`);
  }
});
