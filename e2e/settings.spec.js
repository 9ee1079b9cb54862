const { readFile } = require('node:fs/promises');
const path = require('node:path');

const { createTeamWithMember, openSettings } = require('./support/accountActions');
const { signIn } = require('./support/accounts');
const { pressButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const { ROOT_DIRECTORY } = require('./support/paths');

const PHOTO_PATH = path.join(ROOT_DIRECTORY, 'assets/icon.png');

test('a preference changed offline reaches a second phone', async ({ account, openPhone }) => {
  const page = await openSettings(openPhone, account);
  const secondPage = await openSettings(openPhone, account);

  await page.context().setOffline(true);
  await pressButton(page, 'Focus length, 25 min');
  await page.getByRole('radio', { name: '45 min' }).click();
  await pressButton(page, 'Save');
  await page.context().setOffline(false);

  await expect(secondPage.getByRole('button', { name: 'Focus length, 45 min' })).toBeVisible();
});

test('a picked photo becomes the avatar and can be removed', async ({ account, openPhone }) => {
  const page = await openSettings(openPhone, account);
  const photo = page.getByRole('img', { name: 'Maya Lindqvist' }).locator('img');
  await pressButton(page, 'Profile, Maya Lindqvist');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await expect(photo).toHaveJSProperty('naturalWidth', 512);

  await pressButton(page, 'Remove photo');
  await expect(photo).toHaveCount(0);
  expect(await account.listRecords('user')).toMatchObject([{ avatarUrl: null }]);
});

test('the export is a JSON file of the records', async ({ account, openPhone }) => {
  await account.createRecord('task', { title: 'Ärzte anrufen' });
  const page = await openSettings(openPhone, account);

  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, 'Export my data, JSON');
  const download = await pendingDownload;

  const exportedText = JSON.stringify(JSON.parse(await readFile(await download.path(), 'utf8')));
  expect(download.suggestedFilename()).toMatch(/^daytile-\d{4}-\d\d-\d\d\.json$/);
  expect(exportedText).toContain('Ärzte anrufen');
  expect(exportedText).toContain(account.email);
});

test('deleting the account does what its confirmation states', async ({
  apiUrl,
  account,
  createAccount,
  openPhone,
}) => {
  const jonas = await createAccount({ displayName: 'Jonas Weber' });
  await createTeamWithMember({ owner: account, member: jonas, name: 'Website Relaunch' });
  const teamId = await createTeamWithMember({ owner: jonas, member: account, name: 'Book Club' });
  await account.createRecord('task', {
    title: 'Pick a book',
    teamId,
    assigneeId: null,
    responsibilityRole: null,
  });
  const page = await openSettings(openPhone, account);

  await pressButton(page, 'Delete account');
  await expect(page.getByRole('dialog')).toContainText(
    /deleted for everyone in it.*Website Relaunch/,
  );
  await expect(page.getByRole('dialog')).toContainText(/Book Club.*pass to Jonas Weber/);
  await pressButton(page, 'Delete my account');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByText('You’ve been signed out')).toHaveCount(0);
  await expect(
    signIn(apiUrl, { email: account.email, password: account.password }),
  ).rejects.toThrow('401');
  expect(await jonas.listRecords('team')).toMatchObject([{ name: 'Book Club' }]);
  expect(await jonas.listRecords('task')).toMatchObject([{ ownerId: jonas.userId }]);
});
