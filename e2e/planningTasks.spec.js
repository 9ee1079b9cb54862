const { randomUUID } = require('node:crypto');

const { dragBy, getButton, pressAndHold } = require('./support/controls');
const { expect, test } = require('./support/fixtures');
const { getTaskRow, openTasksTab } = require('./support/tasks');
const { getDate, getInstant, TIMEZONE } = require('./support/time');

const SUBTASK_ROW_HEIGHT = 48;

const buildDailyTask = (fields) => ({
  title: 'Stretch',
  dueDate: getDate(),
  recurrenceRule: 'FREQ=DAILY',
  recurrenceTimezone: TIMEZONE,
  ...fields,
});

const createSubtasks = (account, task, titles) =>
  account.createRecords(
    'subtask',
    titles.map((title, index) => ({ taskId: task.id, title, position: index + 1 })),
  );

/** Waits until the server holds exactly these tasks, each as "dueDate status". */
const expectSeries = (account, expectedSeries) =>
  expect
    .poll(async () => {
      const tasks = await account.listRecords('task');
      return tasks.map(({ dueDate, status }) => `${dueDate} ${status}`).sort();
    })
    .toEqual(expectedSeries);

const listSubtasksInOrder = async (account) =>
  (await account.listRecords('subtask')).sort((first, second) => first.position - second.position);

/** Opens the Tasks tab and waits until the task named `title` has synced. */
const openTasks = async ({ openPhone, account, title }) => {
  const page = await openPhone({ account });
  await openTasksTab(page);
  await expect(getTaskRow(page, title)).toBeVisible();
  return page;
};

const setOffline = (pages, isOffline) =>
  Promise.all(pages.map((page) => page.context().setOffline(isOffline)));

const getOpenCheckbox = (page, name) => page.getByRole('checkbox', { name, checked: false });

test.describe('recurring tasks', () => {
  test('a task set to repeat returns when completed, and Undo removes the copy', async ({
    account,
    openPhone,
  }) => {
    await account.createRecord('task', { title: 'Stretch' });
    const page = await openTasks({ openPhone, account, title: 'Stretch' });
    await getTaskRow(page, 'Stretch').click();
    await getButton(page, 'Repeat, Never').click();
    await page.getByRole('radio', { name: 'Every day' }).click();
    await getButton(page, 'Save').click();

    await getOpenCheckbox(page, 'Stretch').click();
    await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
    await getButton(page, 'Undo').click();

    await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeHidden();
    await expectSeries(account, [`${getDate()} todo`]);
  });

  test('two offline phones create one next occurrence', async ({ account, openPhone }) => {
    const task = await account.createRecord('task', buildDailyTask());
    await createSubtasks(account, task, ['Neck']);
    const options = { openPhone, account, title: 'Stretch' };
    const phones = [await openTasks(options), await openTasks(options)];

    await setOffline(phones, true);
    for (const page of phones) {
      await getOpenCheckbox(page, 'Stretch').click();
      await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
    }
    await setOffline(phones, false);

    for (const page of phones) await expect(page.getByText(/waiting to sync/)).toHaveCount(0);
    await expectSeries(account, [`${getDate()} done`, `${getDate(1)} todo`]);
    expect(await account.listRecords('subtask')).toHaveLength(2);
  });

  test('an occurrence is skipped offline', async ({ account, openPhone }) => {
    await account.createRecord('task', buildDailyTask());
    const page = await openTasks({ openPhone, account, title: 'Stretch' });

    await setOffline([page], true);
    await pressAndHold(getTaskRow(page, 'Stretch'));
    await getButton(page, 'Skip this time').click();
    await expect(page.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
    await setOffline([page], false);

    await expectSeries(account, [`${getDate(1)} todo`]);
  });

  test('a member completes, reopens and completes an assigned team task', async ({
    account: owner,
    createAccount,
    openPhone,
  }) => {
    const account = await createAccount();
    const teamId = randomUUID();
    const assigneeId = randomUUID();
    const invitation = { id: assigneeId, email: account.email, role: 'member' };
    await owner.request('POST', '/teams', { id: teamId, name: 'Studio', colour: 'green' });
    await owner.request('POST', `/teams/${teamId}/members`, invitation);
    const task = await owner.createRecord('task', buildDailyTask({ teamId, assigneeId }));
    await createSubtasks(owner, task, ['Neck']);
    const page = await openTasks({ openPhone, account, title: 'Stretch' });
    const completedSeries = [`${getDate()} done`, `${getDate(1)} todo`];

    await getOpenCheckbox(page, 'Stretch').click();
    await expectSeries(owner, completedSeries);
    await expect(page.getByRole('heading', { name: 'Done' })).toBeVisible();

    await page.getByRole('checkbox', { name: 'Stretch', checked: true }).click();
    await expectSeries(owner, [`${getDate()} todo`]);
    await expect(page.getByRole('heading', { name: 'Done' })).toBeHidden();

    await getOpenCheckbox(page, 'Stretch').click();
    await expectSeries(owner, completedSeries);
    await expect.poll(() => owner.listRecords('subtask')).toHaveLength(2);
  });
});

test.describe('subtasks', () => {
  test('they are added, completed, reordered and deleted offline', async ({
    account,
    openPhone,
  }) => {
    const task = await account.createRecord('task', { title: 'Demo' });
    await createSubtasks(account, task, ['Script', 'Slides']);
    const page = await openTasks({ openPhone, account, title: 'Demo' });
    await setOffline([page], true);

    await getTaskRow(page, 'Demo').click();
    await getButton(page, 'Add subtask').click();
    await page.keyboard.type('Rehearse');
    await page.getByRole('checkbox', { name: 'Slides' }).click();
    await dragBy(getButton(page, 'Reorder Rehearse'), { y: -2 * SUBTASK_ROW_HEIGHT });
    await expect(page.getByRole('textbox', { name: 'Subtask 1' })).toHaveValue('Rehearse');
    await getButton(page, 'Delete Script').click();
    await getButton(page, 'Save').click();

    await expect(getTaskRow(page, 'Demo')).toContainText('1/2');
    await setOffline([page], false);
    await expect
      .poll(() => listSubtasksInOrder(account))
      .toMatchObject([
        { title: 'Rehearse', isDone: false },
        { title: 'Slides', isDone: true },
      ]);
  });

  test('completions on two offline phones both survive', async ({ account, openPhone }) => {
    const titles = ['Script', 'Slides'];
    await createSubtasks(account, await account.createRecord('task', { title: 'Demo' }), titles);
    const options = { openPhone, account, title: 'Demo' };
    const phones = [await openTasks(options), await openTasks(options)];

    await setOffline(phones, true);
    for (const [index, page] of phones.entries()) {
      await getTaskRow(page, 'Demo').click();
      await page.getByRole('checkbox', { name: titles[index] }).click();
      await getButton(page, 'Save').click();
      await expect(getTaskRow(page, 'Demo')).toContainText('1/2');
    }
    await setOffline(phones, false);

    for (const page of phones) await expect(getTaskRow(page, 'Demo')).toContainText('2/2');
  });
});

test.describe('quick add', () => {
  test('one line typed offline on Today becomes a task', async ({ account, openPhone }) => {
    const page = await openPhone({ account });
    await getButton(page, 'Quick add').click();
    await setOffline([page], true);

    const input = page.getByRole('textbox', { name: 'Task' });
    await input.fill('Renew passport tomorrow 3pm !high #admin #travel');
    await expect(getButton(page, 'Remove Tomorrow, 15:00')).toBeVisible();
    await getButton(page, 'Remove travel').click();
    await input.press('Enter');
    await expect(page.getByText('“Renew passport” added').first()).toBeVisible();
    await setOffline([page], false);

    await expect
      .poll(() => account.listRecords('task'))
      .toMatchObject([
        {
          title: 'Renew passport',
          priority: 'high',
          tags: ['admin'],
          dueDate: getDate(1),
          blockStart: getInstant('15:00', getDate(1)),
        },
      ]);
  });

  test('More details carries the line from Tasks into the editor', async ({
    account,
    openPhone,
  }) => {
    const page = await openPhone({ account });
    await openTasksTab(page);

    await getButton(page, 'Quick add').click();
    await page.getByRole('textbox', { name: 'Task', exact: true }).fill('Stretch every day !low');
    await getButton(page, 'More details').click();

    await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Stretch');
    await expect(page.getByRole('radio', { name: 'Low' })).toBeChecked();
    await expect(getButton(page, 'Repeat, Every day')).toBeVisible();
  });
});
