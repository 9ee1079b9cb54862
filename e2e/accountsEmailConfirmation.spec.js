const { findMailedCode, openSettings } = require('./support/accountActions');
const { fillField, pressButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');

test.use({ requiresEmailConfirmation: true });

test('the mailed code confirms the email and removes the notice', async ({
  apiUrl,
  account,
  openPhone,
}) => {
  const page = await openSettings(openPhone, account);

  await pressButton(page, 'Enter code');
  await fillField(page, 'Code', await findMailedCode(apiUrl, account.email, /confirm/i));
  await pressButton(page, 'Confirm email');

  await expect(page.getByText('Email confirmed')).toBeVisible();
  await expect(page.getByText('Confirm your email')).toHaveCount(0);
});
