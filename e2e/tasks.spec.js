const { dragBy, fillPicker, getButton, pressAndHold } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const { getTaskRow, openTasksTab, setBlockTimes } = require('./support/tasks');
const { getDate, getInstant } = require('./support/time');

const SWIPE_DISTANCE = 120;

const expectTasks = (account, expectedTasks) =>
  expect.poll(() => account.listRecords('task')).toMatchObject(expectedTasks);

const openTasks = async (openPhone, account) => {
  const page = await openPhone({ account });
  await openTasksTab(page);
  return page;
};

test('a High task due today is a priority, and ticking it completes it', async ({
  account,
  openPhone,
}) => {
  const page = await openTasks(openPhone, account);

  await getButton(page, 'New task').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Report');
  await page.getByRole('radio', { name: 'High' }).click();
  await getButton(page, 'Due, Add date').click();
  await fillPicker(page, getDate());
  await getButton(page, 'Save').click();

  await page.getByRole('tab', { name: 'Today' }).click();
  await page.getByRole('checkbox', { name: 'Report' }).click();

  await expect(page.getByText('1 of 1 done')).toBeVisible();
  await expectTasks(account, [{ title: 'Report', priority: 'high', status: 'done' }]);
});

test('a block of three minutes is refused, and one across midnight is saved', async ({
  account,
  openPhone,
}) => {
  const page = await openTasks(openPhone, account);
  await getButton(page, 'New task').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Night shift');
  await getButton(page, 'Time block, Add time').click();

  await setBlockTimes(page, '10:00', '10:03');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Block must be at least 5 minutes')).toBeVisible();

  await setBlockTimes(page, '23:00', '01:00');
  await expect(page.getByText('ends next day')).toBeVisible();
  await getButton(page, 'Save').click();

  await expectTasks(account, [
    {
      dueDate: getDate(),
      blockStart: getInstant('23:00'),
      blockEnd: getInstant('01:00', getDate(1)),
    },
  ]);
});

test('a swipe right completes a task, but a short one does nothing', async ({
  account,
  openPhone,
}) => {
  await account.createRecord('task', { title: 'Report' });
  const page = await openTasks(openPhone, account);

  await dragBy(getTaskRow(page, 'Report'), { x: SWIPE_DISTANCE / 2 });
  await expect(getTaskRow(page, 'Report')).toBeEnabled();
  await expect(page.getByRole('checkbox', { name: 'Report' })).not.toBeChecked();

  await dragBy(getTaskRow(page, 'Report'), { x: SWIPE_DISTANCE });
  await expect(page.getByRole('heading', { name: 'Done' })).toBeVisible();
  await expectTasks(account, [{ status: 'done' }]);
});

test('a swipe left deletes a task, and Undo restores it', async ({ account, openPhone }) => {
  await account.createRecord('task', { title: 'Report' });
  const page = await openTasks(openPhone, account);

  await dragBy(getTaskRow(page, 'Report'), { x: -SWIPE_DISTANCE });
  await expect(getTaskRow(page, 'Report')).toBeHidden();
  await getButton(page, 'Undo').click();

  await expect(getTaskRow(page, 'Report')).toBeVisible();
  await expectTasks(account, [{ title: 'Report' }]);
});

test('an overdue task moves to today and is postponed with its block', async ({
  account,
  openPhone,
}) => {
  const dueDate = getDate(-2);
  const block = {
    blockStart: getInstant('10:00', dueDate),
    blockEnd: getInstant('11:00', dueDate),
  };
  await account.createRecord('task', { title: 'Report', dueDate, ...block });
  const page = await openTasks(openPhone, account);

  await getButton(page, 'Move to today').click();
  await expectTasks(account, [{ dueDate: getDate(), blockStart: getInstant('10:00') }]);

  await pressAndHold(getTaskRow(page, 'Report'));
  await getButton(page, 'Pick a date').click();
  await fillPicker(page, getDate(9));
  await expectTasks(account, [
    { dueDate: getDate(9), blockStart: getInstant('10:00', getDate(9)) },
  ]);
});

test('search and filters narrow the list together', async ({ account, openPhone }) => {
  await account.createRecords('task', [
    { title: 'Ärzte anrufen', priority: 'high' },
    { title: 'Ärzte bezahlen', priority: 'low' },
    { title: 'Report', priority: 'high' },
  ]);
  const page = await openTasks(openPhone, account);

  await page.getByRole('textbox', { name: 'Search tasks' }).fill('arzte');
  await getButton(page, 'Filters').click();
  await page
    .getByRole('group', { name: 'Priority' })
    .getByRole('checkbox', { name: 'High' })
    .click();
  await getButton(page, 'Show 1 task').click();

  await expect(page.getByRole('button', { name: /, \w+ priority/ })).toHaveText([/Ärzte anrufen/]);
});

test('scrolling loads the list to its last task', async ({ account, openPhone }) => {
  const tasks = Array.from({ length: 150 }, (_, index) => ({
    title: `Task ${index + 1}`,
    dueDate: getDate(index),
  }));
  await account.createRecords('task', tasks);
  const page = await openTasks(openPhone, account);
  await getTaskRow(page, 'Task 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(getTaskRow(page, 'Task 150')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [100], timeout: 30_000 });
});

test('a task due today in New York is under Today on a second phone', async ({
  createAccount,
  openPhone,
}) => {
  const timezoneId = 'America/New_York';
  const account = await createAccount({ timezone: timezoneId });
  const phoneOptions = { account, timezoneId, now: '2027-03-10T14:00:00.000Z' };
  const firstPhone = await openPhone(phoneOptions);

  await getButton(firstPhone, 'Add your first task').click();
  await firstPhone.getByRole('textbox', { name: 'Title' }).fill('Report');
  await getButton(firstPhone, 'Save').click();
  await expectTasks(account, [{ dueDate: '2027-03-10' }]);

  for (const page of [firstPhone, await openPhone(phoneOptions)]) {
    await expect(page.getByRole('checkbox', { name: 'Report' })).toBeVisible();
    await openTasksTab(page);
    await expect(page.getByText('1 left today')).toBeVisible();
  }
});
