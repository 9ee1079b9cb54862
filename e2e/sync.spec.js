const { getButton } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const { getTaskRow, openTasksTab } = require('./support/tasks');
const { getDate } = require('./support/time');

const addFirstTask = async (page, title) => {
  await getButton(page, 'Add your first task').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: title })).toBeVisible();
};

test('a task added in airplane mode reaches a second phone', async ({ account, openPhone }) => {
  const firstPhone = await openPhone({ account });
  const secondPhone = await openPhone({ account });
  await expect(getButton(firstPhone, 'Add your first task')).toBeVisible();
  await firstPhone.context().setOffline(true);
  await addFirstTask(firstPhone, 'Renew passport');
  await expect(firstPhone.getByText('1 change waiting to sync')).toBeVisible();

  await firstPhone.context().setOffline(false);

  await expect(secondPhone.getByRole('checkbox', { name: 'Renew passport' })).toBeVisible();
  await expect(firstPhone.getByText('waiting to sync')).toBeHidden();
});

test('with the server unreachable, edits survive a restart', async ({
  account,
  apiUrl,
  openPhone,
}) => {
  const page = await openPhone({ account });
  await expect(getButton(page, 'Add your first task')).toBeVisible();
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await addFirstTask(page, 'Renew passport');

  await page.reload();

  await expect(page.getByRole('checkbox', { name: 'Renew passport' })).toBeVisible();
  await expect(page.getByText('You’re offline')).toBeVisible();
});

test('a task deleted elsewhere disappears', async ({ account, openPhone }) => {
  const task = await account.createRecord('task', { title: 'Report', dueDate: getDate() });
  const page = await openPhone({ account });
  await openTasksTab(page);
  await expect(getTaskRow(page, 'Report')).toBeVisible();

  await account.updateRecord('task', task.id, { deletedAt: new Date().toISOString() });

  await expect(getTaskRow(page, 'Report')).toBeHidden();
});

test('a reinstall restores tasks and preferences without onboarding', async ({
  createAccount,
  openPhone,
}) => {
  const account = await createAccount({ waterGoalMl: 3000 });
  const tasks = Array.from({ length: 40 }, (_, index) => ({
    title: `Task ${index}`,
    dueDate: getDate(),
  }));
  await account.createRecords('task', tasks);
  const page = await openPhone();

  await page.getByRole('textbox', { name: 'Email' }).fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await getButton(page, 'Sign in').click();

  await expect(page.getByText('0 / 3000 ml')).toBeVisible();
  await openTasksTab(page);
  await expect(page.getByText('40 left today')).toBeVisible();
});
