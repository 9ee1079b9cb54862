const { randomUUID } = require('node:crypto');

const { getButton, pressAndHold, startDrag } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { getTaskRow, openTasksTab, setBlockTimes } = require('../support/tasks');
const { getDate, getInstant, TIMEZONE } = require('../support/time');

const LONG_TITLE =
  'Compare the three quotes for the kitchen renovation and call back whoever can start in March';

const buildBlock = (start, end) => ({
  dueDate: getDate(),
  blockStart: getInstant(start),
  blockEnd: getInstant(end),
});

const createTeamFields = async (account) => {
  const teamId = randomUUID();
  await account.request('POST', '/teams', {
    id: teamId,
    name: 'Website Relaunch',
    colour: 'violet',
  });
  const [member] = await account.request('GET', `/teams/${teamId}/members`);

  return { teamId, assigneeId: member.id, responsibilityRole: 'responsible' };
};

const createWeekOfTasks = async (account) => {
  const team = await createTeamFields(account);
  const launch = { priority: 'high', tags: ['launch'] };
  const [demo] = await account.createRecords('task', [
    {
      title: 'Prepare sprint demo',
      notes: 'Show the new navigation and the checkout flow.',
      tags: ['launch'],
      recurrenceRule: 'FREQ=DAILY',
      recurrenceTimezone: TIMEZONE,
      ...buildBlock('14:30', '15:30'),
    },
    { title: 'Return library books', priority: 'low', dueDate: getDate(-4), tags: ['errands'] },
    { title: 'Submit expense report', dueDate: getDate(-1), tags: ['admin'] },
    { title: 'Finish launch brief', ...launch, ...buildBlock('09:30', '11:00') },
    { title: 'Review homepage copy', ...launch, ...team, ...buildBlock('11:30', '12:30') },
    { title: LONG_TITLE, status: 'in_progress', dueDate: getDate(1), tags: ['home', 'renovation'] },
    { title: 'Book the dentist', dueDate: getDate(3) },
    { title: 'Learn to make ramen', priority: 'low' },
    {
      title: 'Send Q1 budget',
      priority: 'high',
      dueDate: getDate(),
      status: 'done',
      completedAt: getInstant('08:10'),
    },
  ]);
  await account.createRecords('subtask', [
    { taskId: demo.id, title: 'Record the walkthrough', isDone: true, position: 1 },
    { taskId: demo.id, title: 'Update the slides', position: 2 },
  ]);
};

const openPlannedPhone = async ({ account, openPhone }) => {
  await createWeekOfTasks(account);
  const page = await openPhone({ account, now: getInstant('09:41') });
  await expect(page.getByRole('checkbox', { name: 'Send Q1 budget' })).toBeVisible();
  return page;
};

/** The list renders only rows near the viewport, which holds few of them with large text. */
const scrollToTaskRow = async (page, title) => {
  const row = getTaskRow(page, title);
  await getTaskRow(page, 'Return library books').hover();

  await expect(async () => {
    if (!(await row.isVisible())) await page.mouse.wheel(0, 300);
    await expect(row).toBeVisible({ timeout: 500 });
  }).toPass();
  return row;
};

test('no tasks', async ({ account, openPhone, capture }) => {
  const page = await openPhone({ account, now: getInstant('09:41') });
  await openTasksTab(page);
  await capture(page, 'tasks-empty');

  await getButton(page, 'New task').click();
  await capture(page, 'task-editor-new');
});

test('task list', async ({ account, openPhone, capture }) => {
  const page = await openPlannedPhone({ account, openPhone });
  await capture(page, 'today-priorities');

  await openTasksTab(page);
  await capture(page, 'tasks');

  await startDrag(getTaskRow(page, 'Submit expense report'), { x: -120 });
  await capture(page, 'tasks-swipe');
  await page.mouse.up();
  await expect(getTaskRow(page, 'Submit expense report')).toBeHidden();

  await page.context().setOffline(true);
  await getButton(page, 'Move to today').click();
  await expect(getTaskRow(page, 'Return library books')).toHaveAccessibleName(/Waiting to sync/);
  await capture(page, 'tasks-offline');

  await getTaskRow(page, 'Finish launch brief').hover();
  await page.mouse.wheel(0, 2000);
  await capture(page, 'tasks-scrolled');
});

test('filters and postponing', async ({ account, openPhone, capture }) => {
  const page = await openPlannedPhone({ account, openPhone });
  await openTasksTab(page);

  await pressAndHold(await scrollToTaskRow(page, 'Prepare sprint demo'));
  await capture(page, 'tasks-postpone');
  await getButton(page, 'Close').click();

  await page.getByRole('checkbox', { name: 'High' }).click();
  await getButton(page, 'Filters, 1 active').click();
  await page.getByRole('checkbox', { name: 'To do' }).click();
  await page.getByRole('radio', { name: 'Range' }).click();
  await capture(page, 'tasks-filters');
  await getButton(page, 'Show 2 tasks').click();

  await page.getByRole('textbox', { name: 'Search tasks' }).fill('passport');
  await capture(page, 'tasks-no-matches');
});

test('task editor', async ({ account, openPhone, capture }) => {
  const page = await openPlannedPhone({ account, openPhone });
  await openTasksTab(page);

  const row = await scrollToTaskRow(page, 'Prepare sprint demo');
  await row.click();
  await capture(page, 'task-editor');

  await setBlockTimes(page, '14:30', '14:33');
  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_TITLE);
  await capture(page, 'task-editor-error');

  await getButton(page, 'Delete task').scrollIntoViewIfNeeded();
  await capture(page, 'task-editor-scrolled');
});

test('quick add', async ({ account, openPhone, capture }) => {
  const page = await openPlannedPhone({ account, openPhone });

  await getButton(page, 'Quick add').click();
  await getButton(page, 'Suggest tags').click();
  await capture(page, 'quick-add-empty');

  await getButton(page, 'Suggest tags').click();
  await page.getByRole('textbox', { name: 'Task' }).fill('Renew passport friday 3pm !high #admin');
  await capture(page, 'quick-add');
});
