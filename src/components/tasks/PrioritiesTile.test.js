import { screen, waitFor } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../domain/dates';
import { advanceTime, getCurrentRoute, renderApp, TEST_TODAY } from '../../testing/renderApp';
import { insertRecord } from '../../testing/testDatabase';

const seedTask = (fields) => (database) =>
  insertRecord(database, 'task', { title: 'Report', dueDate: TEST_TODAY, ...fields });

test('the add action presets High and today', async () => {
  const { user } = await renderApp();

  await user.press(await screen.findByRole('button', { name: 'Add your first task' }));

  expect(await screen.findByRole('radio', { name: 'High' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Due, Today, 12 Jan' })).toBeOnTheScreen();
});

test('ticking a priority advances the progress', async () => {
  const { user } = await renderApp({ seed: seedTask({ priority: 'high' }) });

  await user.press(await screen.findByRole('checkbox', { name: 'Report' }));

  expect(await screen.findByText('1 of 1 done')).toBeOnTheScreen();
});

test('a Low task appears when its block starts', async () => {
  const block = { blockStart: '2027-01-12T09:42:00.000Z', blockEnd: '2027-01-12T10:30:00.000Z' };
  await renderApp({ seed: seedTask({ priority: 'low', ...block }) });
  await screen.findByRole('button', { name: '1 more today' });

  await advanceTime(MS_PER_MINUTE);

  expect(await screen.findByRole('checkbox', { name: 'Report' })).toBeOnTheScreen();
  expect(screen.getByText(/^(Now|Until 10:30)$/)).toBeOnTheScreen();
});

test('the footer opens the overdue tasks', async () => {
  const { user } = await renderApp({ seed: seedTask({ dueDate: '2027-01-08' }) });

  await user.press(await screen.findByRole('button', { name: '1 overdue' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tasks'));
});
