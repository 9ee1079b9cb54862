const { openSettings } = require('./support/accountActions');
const { pressButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

const openSubscription = async (openPhone, account) => {
  const page = await openSettings(openPhone, account);
  await page.getByRole('button', { name: /^Subscription,/ }).click();
  return page;
};

test('a purchase returns to Subscription with the plan active', async ({ account, openPhone }) => {
  const page = await openSubscription(openPhone, account);

  await pressButton(page, 'See Premium plans');
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await page.getByRole('button', { name: /^Subscribe for .* a month$/ }).click();

  await expect(page.getByText(/^Monthly plan\. Renews on/)).toBeVisible();
  expect(await account.listRecords('subscription')).toMatchObject([
    { plan: 'monthly', status: 'active' },
  ]);
});

test('a purchase from Today unlocks the insight', async ({ account, openPhone }) => {
  const page = await openPhone({ account });

  await pressButton(page, 'Unlock');
  await page.getByRole('button', { name: /^Subscribe for .* a year$/ }).click();

  await expect(page.getByText(/^There isn't enough to go on yet/)).toBeVisible();
});

test('cancelling keeps Premium until the period ends', async ({ createAccount, openPhone }) => {
  const account = await createAccount({ plan: 'annual' });
  const [{ periodEnd }] = await account.listRecords('subscription');
  const page = await openSubscription(openPhone, account);

  await pressButton(page, 'Cancel subscription');
  await pressButton(page, 'Cancel Premium');

  await expect(page.getByText(/It won’t renew\.$/)).toBeVisible();
  expect(await account.listRecords('subscription')).toMatchObject([
    { status: 'canceled', premiumUntil: periodEnd },
  ]);
});
