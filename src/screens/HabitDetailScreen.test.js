import { screen } from '@testing-library/react-native';

import { insertServerHabit } from '../testing/habitFactories';
import { pressLabel } from '../testing/pressLabel';
import { renderApp } from '../testing/renderApp';

const HABIT_ID = '22222222-2222-4222-8222-222222222222';

const renderDetail = (fields) =>
  renderApp({
    route: 'HabitDetail',
    params: { habitId: HABIT_ID },
    seed: (database) => insertServerHabit(database, { id: HABIT_ID, ...fields }),
  });

test('correcting a missed day joins two streaks', async () => {
  const { user } = await renderDetail({ doneDates: ['2027-01-09', '2027-01-11'] });

  await pressLabel(user, 'Sunday, 10 January, missed');
  await pressLabel(user, 'Done');

  expect(await screen.findByLabelText('3 Best streak')).toBeOnTheScreen();
});

test('the arrows of the day sheet move the edit to the neighbouring day', async () => {
  const { user } = await renderDetail();

  await pressLabel(user, 'Sunday, 10 January, missed');
  await pressLabel(user, 'Previous day');
  await pressLabel(user, 'Skipped');

  expect(await screen.findByLabelText('Saturday, 9 January, skipped')).toBeOnTheScreen();
});

test('skipping today can be undone', async () => {
  const { user } = await renderDetail();

  await pressLabel(user, 'Skip today');
  await screen.findByText('Skipped today');
  await pressLabel(user, 'Undo');

  expect(await screen.findByLabelText('Tuesday, 12 January, not done yet')).toBeOnTheScreen();
});

test('the heat map pages back to the start of an older habit', async () => {
  const { user } = await renderDetail({ fromDate: '2026-08-03', doneDates: ['2026-08-03'] });

  await pressLabel(user, 'Earlier weeks');

  expect(screen.getByLabelText('Monday, 3 August 2026, done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Earlier weeks')).toBeDisabled();
});

test('a deleted habit says so', async () => {
  await renderDetail({ deletedAt: '2027-01-11T08:00:00.000Z' });

  expect(await screen.findByText('This habit has been deleted')).toBeOnTheScreen();
});
