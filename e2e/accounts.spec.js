const {
  findMailedCode,
  generateEmail,
  openSettings,
  submitSignIn,
  submitSignUp,
} = require('./support/accountActions');
const { signIn, TEST_PASSWORD } = require('./support/accounts');
const { fillField, pressButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const { getNotifications } = require('./support/phone');

const getTodayTab = (page) => page.getByRole('tab', { name: 'Today' });

test('a newcomer signs up, and the answers of onboarding reach the server', async ({
  apiUrl,
  openPhone,
}) => {
  const credentials = { email: generateEmail(), password: TEST_PASSWORD };
  const page = await openPhone();

  await submitSignUp(page, credentials);
  await fillField(page, 'Name', 'Ada Lovelace');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: '2500 ml' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Increase Wake-up time');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Turn on reminders');

  await expect(getTodayTab(page)).toBeVisible();
  expect((await getNotifications(page)).permission).toBe('granted');

  const account = await signIn(apiUrl, credentials);
  await expect
    .poll(() => account.listRecords('user'))
    .toMatchObject([
      { displayName: 'Ada Lovelace', waterGoalMl: 2500, wakeHour: 8, timezone: 'Europe/Berlin' },
    ]);
});

test('a returning user signs in with any letter case and skips onboarding', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone();

  await submitSignIn(page, { ...account, email: ` ${account.email.toUpperCase()} ` });

  await expect(getTodayTab(page)).toBeVisible();
});

test('a refused sign-in shows the message of the server and keeps the email', async ({
  account,
  openPhone,
}) => {
  const page = await openPhone();

  await submitSignIn(page, { ...account, password: 'wrong password' });

  await expect(page.getByRole('alert')).toContainText(/email and password don.t match/);
  await expect(page.getByLabel('Email')).toHaveValue(account.email);
});

test('Sign in is disabled while offline and recovers on reconnection', async ({ openPhone }) => {
  const page = await openPhone();
  const signInButton = page.getByRole('button', { name: 'Sign in' });
  await expect(signInButton).toBeEnabled();

  await page.context().setOffline(true);
  await expect(page.getByText(/You.re offline/)).toBeVisible();
  await expect(signInButton).toBeDisabled();

  await page.context().setOffline(false);
  await expect(signInButton).toBeEnabled();
});

test('the mailed code sets a new password and signs in', async ({ apiUrl, account, openPhone }) => {
  const findResetCode = () => findMailedCode(apiUrl, account.email, /password/i);
  const page = await openPhone();

  await fillField(page, 'Email', account.email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await expect.poll(findResetCode).toBeDefined();
  await fillField(page, 'Code', await findResetCode());
  await fillField(page, 'New password', 'a brand new password');
  await pressButton(page, 'Set new password');

  await expect(getTodayTab(page)).toBeVisible();
  const session = await signIn(apiUrl, { email: account.email, password: 'a brand new password' });
  expect(session.userId).toBe(account.userId);
});

test('a sign-out outlasts a restart', async ({ account, openPhone }) => {
  const page = await openSettings(openPhone, account);

  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
