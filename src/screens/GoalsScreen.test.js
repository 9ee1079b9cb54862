import { act, screen } from '@testing-library/react-native';

import { listDates } from '../domain/dates';
import { listGoals } from '../repositories/goals';
import { findButton } from '../testing/findButton';
import { insertServerChecks, insertServerHabit } from '../testing/habitFactories';
import { advanceTime, getCurrentRoute, renderApp, TEST_TODAY } from '../testing/renderApp';
import { insertServerRecord } from '../testing/testDatabase';

const RUN_GOAL = {
  title: 'Run',
  categoryId: null,
  current: 38,
  target: 100,
  unit: 'km',
  deadline: '2027-01-31',
};

const findCheckIn = () => screen.findByRole('checkbox', { name: 'Check in: Meditate' });

const renderWithHabit = (fields) =>
  renderApp({ route: 'Goals', seed: (database) => insertServerHabit(database, fields) });

const openStepper = async () => {
  const seed = (database) => insertServerRecord(database, 'goal', RUN_GOAL);
  const app = await renderApp({ route: 'Goals', seed });
  await app.user.press(await findButton('Run, 38 of 100 km, 38%, 19 days left'));
  return app;
};

const typeValue = async (user, text) => {
  const input = await screen.findByLabelText('Current value');
  await user.clear(input);
  await user.type(input, text);
};

test('the empty tab leads straight to the goal editor', async () => {
  const { user } = await renderApp({ route: 'Goals' });

  await user.press(await findButton('Set a goal'));

  expect(getCurrentRoute().name).toBe('GoalEditor');
});

test('a check-in extends the streak and a second tap undoes it', async () => {
  const { user } = await renderWithHabit({ doneDates: listDates('2027-01-08', 4) });

  await user.press(await findCheckIn());
  expect(await findButton(/^Streak 5, best 5\./)).toBeOnTheScreen();
  expect(screen.getByText('1 of 1 habit done today')).toBeOnTheScreen();

  await user.press(await findCheckIn());
  expect(await findButton(/^Streak 4, best 4\./)).toBeOnTheScreen();
});

test('a pulled check updates the card', async () => {
  const habitId = '22222222-2222-4222-8222-222222222222';
  const { database } = await renderWithHabit({ id: habitId, doneDates: ['2027-01-11'] });
  await findButton(/^Streak 1, best 1\./);

  await act(() => insertServerChecks(database, { habitId, dates: ['2027-01-10', TEST_TODAY] }));

  expect(await findButton(/^Streak 3, best 3\./)).toBeOnTheScreen();
});

test('an unscheduled day offers no check-in', async () => {
  await renderWithHabit({ daysOfWeek: [1] });

  expect(await screen.findByText('Rest day')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a step updates the pace before it is saved', async () => {
  const { user, database } = await openStepper();

  await user.press(await findButton('+5 km'));

  expect(screen.getByLabelText('3 km a day to finish')).toBeOnTheScreen();
  expect(await listGoals(database)).toMatchObject([{ current: 38 }]);
});

test('the stepper saves a value typed with a decimal comma', async () => {
  const { user } = await openStepper();

  await typeValue(user, '42,5');
  await user.press(await findButton('Save progress'));

  expect(await findButton(/^Run, 42.5 of 100 km/)).toBeOnTheScreen();
});

test('the stepper refuses a value above the target', async () => {
  const { user, database } = await openStepper();

  await typeValue(user, '101');
  await user.press(await findButton('Save progress'));

  expect(screen.getByText('This can’t be more than the target')).toBeOnTheScreen();
  expect(await listGoals(database)).toMatchObject([{ current: 38 }]);
});

test('the list stays on screen while the new day loads', async () => {
  const { database } = await renderApp({
    route: 'Goals',
    now: `${TEST_TODAY}T23:59:00.000Z`,
    seed: insertServerHabit,
  });
  await findCheckIn();
  jest.spyOn(database, 'selectRows').mockReturnValue(new Promise(() => {}));

  await advanceTime(2 * 60_000);

  expect(screen.getByRole('checkbox', { name: 'Check in: Meditate' })).toBeOnTheScreen();
});
