const { expect, test } = require('../support/fixtures');
const { getInstant } = require('../support/time');

test('new account', async ({ account, openPhone, capture }) => {
  const page = await openPhone({ account, now: getInstant('09:41') });
  await expect(page.getByText('Log your first glass')).toBeVisible();
  await capture(page, 'today-empty');
});
