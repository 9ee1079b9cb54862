const { generateEmail, submitSignIn, submitSignUp } = require('../support/accountActions');
const { TEST_PASSWORD } = require('../support/accounts');
const { fillField, pressButton } = require('../support/controls');
const { expect, test } = require('../support/fixtures');

test('sign in', async ({ openPhone, capture }) => {
  const page = await openPhone();
  await expect(page.getByRole('heading', { name: 'Daytile' })).toBeVisible();
  await capture(page, 'account-sign-in');

  await submitSignIn(page, { email: 'nobody@example.com', password: 'wrong password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'account-sign-in-refused');

  await page.context().setOffline(true);
  await expect(page.getByText(/You.re offline/)).toBeVisible();
  await capture(page, 'account-sign-in-offline');
});

test('sign up', async ({ openPhone, capture }) => {
  const page = await openPhone();
  await pressButton(page, 'Create an account');
  await capture(page, 'account-sign-up');

  await fillField(page, 'Email', 'maya@example');
  await pressButton(page, 'Create account');
  await capture(page, 'account-sign-up-errors');
});

test('password reset', async ({ openPhone, capture }) => {
  const page = await openPhone();
  await fillField(page, 'Email', 'maya@example.com');
  await pressButton(page, 'Forgot password?');
  await capture(page, 'account-forgot-password');

  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await capture(page, 'account-reset-password');
});

test('onboarding', async ({ openPhone, capture }) => {
  const page = await openPhone();
  await submitSignUp(page, { email: generateEmail(), password: TEST_PASSWORD });
  await fillField(page, 'Name', 'Maya Lindqvist');
  await capture(page, 'onboarding-1-name');

  for (const name of ['2-water-goal', '3-waking-hours', '4-reminders']) {
    await pressButton(page, 'Continue');
    await capture(page, `onboarding-${name}`);
  }
});

test('expired session', async ({ account, openPhone, capture }) => {
  await account.request('POST', '/auth/signout', { refreshToken: account.tokens.refreshToken });

  const page = await openPhone({ account });
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await capture(page, 'account-session-expired');
});
