import { screen, waitFor } from '@testing-library/react-native';

import { MOTION } from '../constants/theme';
import { getRecord } from '../repositories/records';
import { advanceTime, renderApp, setOnline, TEST_NOW, TEST_TODAY } from '../testing/renderApp';
import { runAccessibilityAction } from '../testing/runAccessibilityAction';
import { insertTeam, insertTeamTask } from '../testing/teamFixtures';
import { insertRecord } from '../testing/testDatabase';

const TASK_ID = '22222222-2222-4222-8222-222222222222';
const REPORT = { id: TASK_ID, title: 'Report', dueDate: TEST_TODAY };

const renderTasks = (tasks, options) =>
  renderApp({
    route: 'Tasks',
    seed: async (database) => {
      for (const fields of tasks) await insertRecord(database, 'task', fields);
    },
    ...options,
  });

const getRowName = (title) => ({ name: new RegExp(`^${title}, `) });
const findRow = (title) => screen.findByRole('button', getRowName(title));
const queryRow = (title) => screen.queryByRole('button', getRowName(title));

const waitForTask = (database, expectedFields) =>
  waitFor(async () =>
    expect(await getRecord(database, 'task', TASK_ID)).toMatchObject(expectedFields),
  );

test('an empty list invites the first task', async () => {
  const { user } = await renderTasks([]);

  await user.press(await screen.findByRole('button', { name: 'Add your first task' }));

  expect(await screen.findByRole('heading', { name: 'New task' })).toBeOnTheScreen();
});

test('tasks are grouped by due date', async () => {
  await renderTasks([
    { title: 'Budget', status: 'done', completedAt: TEST_NOW },
    { title: 'Ramen' },
    { title: 'Dentist', dueDate: '2027-01-15' },
    { title: 'Pricing', dueDate: '2027-01-13' },
    { title: 'Books', dueDate: '2027-01-08' },
    REPORT,
  ]);
  await findRow('Budget');

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual([
    'Tasks',
    'Overdue',
    'Today',
    'Tomorrow',
    'Fri 15 Jan',
    'No date',
    'Done',
  ]);
  expect(screen.getByText('1 left today · 1 overdue')).toBeOnTheScreen();
});

test('a completed task stays in its row for a moment, then moves to Done', async () => {
  const { database } = await renderTasks([REPORT]);

  runAccessibilityAction(await findRow('Report'), 'toggle');

  await waitForTask(database, { status: 'done' });
  expect(screen.queryByRole('heading', { name: 'Done' })).toBeNull();
  await advanceTime(MOTION.rowCollapseDelayMs);
  expect(await screen.findByRole('heading', { name: 'Done' })).toBeOnTheScreen();
});

test('a task deleted by a screen reader returns with Undo', async () => {
  const { user } = await renderTasks([REPORT]);

  runAccessibilityAction(await findRow('Report'), 'delete');
  await waitFor(() => expect(queryRow('Report')).toBeNull());
  await user.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(await findRow('Report')).toBeOnTheScreen();
});

test('a long press postpones a task to next week', async () => {
  const { user, database } = await renderTasks([REPORT]);

  await user.longPress(await findRow('Report'));
  await user.press(await screen.findByRole('button', { name: 'Next week' }));

  await waitForTask(database, { dueDate: '2027-01-19' });
});

test('a search without matches offers to clear it', async () => {
  const { user } = await renderTasks([REPORT]);

  await user.type(screen.getByLabelText('Search tasks'), '100%');
  await user.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await findRow('Report')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search tasks')).toHaveDisplayValue('');
});

test('a failed load offers to try again', async () => {
  const { user, database } = await renderTasks([{ ...REPORT, priority: 'high' }]);
  await findRow('Report');
  const selectRows = jest
    .spyOn(database, 'selectRows')
    .mockRejectedValue(new Error('disk I/O error'));

  await user.press(screen.getByRole('checkbox', { name: 'High' }));
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  selectRows.mockRestore();
  await user.press(retryButton);

  expect(await findRow('Report')).toBeOnTheScreen();
});

test('a queued task says so while offline', async () => {
  await renderTasks([REPORT]);

  await setOnline(false);

  expect(
    await screen.findByRole('button', { name: /^Report, .*Waiting to sync/ }),
  ).toBeOnTheScreen();
});

test('a block made in Bangkok shows in Berlin time under the same due date', async () => {
  const block = { blockStart: '2027-05-12T09:00:00.000Z', blockEnd: '2027-05-12T10:00:00.000Z' };

  await renderTasks([{ ...REPORT, dueDate: '2027-05-12', ...block }], {
    user: { timezone: 'Europe/Berlin' },
  });

  expect(await screen.findByText('11:00–12:00')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Wed 12 May' })).toBeOnTheScreen();
});

test('a member can complete an assigned task and cannot postpone or delete any', async () => {
  const seed = async (database) => {
    const { team, membership } = await insertTeam(database, { role: 'member' });
    const dueDate = '2027-01-08';
    await insertTeamTask(database, team, { title: 'Mine', dueDate, assigneeId: membership.id });
    await insertTeamTask(database, team, { title: 'Other', dueDate });
  };
  await renderApp({ route: 'Tasks', seed });

  const ownRow = await screen.findByRole('button', { name: /^Mine, .*Assigned to Maya/ });

  expect(ownRow.props.accessibilityActions).toEqual([{ name: 'toggle', label: 'Complete' }]);
  expect(queryRow('Other').props.accessibilityActions).toEqual([]);
  expect(screen.getByRole('checkbox', { name: 'Other' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Move to today' })).toBeNull();
});
