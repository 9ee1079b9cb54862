const { createTeamWithMember, openSettings } = require('../support/accountActions');
const { fillField, pressButton } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { setNotificationPermission } = require('../support/phone');

const PREFERENCE_SHEETS = {
  'water-goal': /^Water goal/,
  'water-reminder': /^Water reminder/,
  'focus-length': /^Focus length/,
  'waking-hours': /^Waking hours/,
};

test('settings', async ({ createAccount, openPhone, capture }) => {
  const page = await openSettings(openPhone, await createAccount({ plan: 'annual' }));
  await setNotificationPermission(page, 'denied');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await capture(page, 'settings-notifications-denied');

  for (const [name, rowName] of Object.entries(PREFERENCE_SHEETS)) {
    await page.getByRole('button', { name: rowName }).click();
    await capture(page, `settings-${name}`);
    await pressButton(page, 'Close');
  }

  await pressButton(page, 'Privacy');
  await capture(page, 'settings-privacy');
});

test('profile', async ({ account, openPhone, capture }) => {
  const page = await openSettings(openPhone, account);
  await page.getByRole('button', { name: /^Profile,/ }).click();
  await capture(page, 'settings-profile');

  await fillField(page, 'Name', 'Maya');
  await pressButton(page, 'Back');
  await capture(page, 'settings-profile-discard');
});

test('offline with a long name', async ({ createAccount, openPhone, capture }) => {
  const displayName = 'Maximiliane Alexandra von Hohenberg-Lindqvist';
  const page = await openSettings(openPhone, await createAccount({ displayName }));
  await page.context().setOffline(true);
  await page.getByRole('button', { name: /^Water reminder/ }).click();
  await page.getByRole('radio', { name: 'Off' }).click();
  await capture(page, 'settings-offline');

  await pressButton(page, 'Sign out');
  await capture(page, 'settings-sign-out-unsynced');
});

test('account deletion', async ({ account, createAccount, openPhone, capture }) => {
  const jonas = await createAccount({ displayName: 'Jonas Weber' });
  await createTeamWithMember({ owner: account, member: jonas, name: 'Website Relaunch' });
  await createTeamWithMember({
    owner: jonas,
    member: account,
    name: 'Book Club',
    colour: 'orange',
  });

  const page = await openSettings(openPhone, account);
  await pressButton(page, 'Delete account');
  await expect(page.getByText('Book Club')).toBeVisible();
  await capture(page, 'settings-delete-account');
});
