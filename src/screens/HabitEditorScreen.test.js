import { screen, waitFor } from '@testing-library/react-native';

import { listHabits } from '../repositories/habits';
import { insertServerHabit } from '../testing/habitFactories';
import { pressLabel } from '../testing/pressLabel';
import { getCurrentRoute, renderApp, TEST_TODAY } from '../testing/renderApp';

const HABIT_ID = '22222222-2222-4222-8222-222222222222';

const renderEditor = (fields) =>
  renderApp({
    route: 'HabitEditor',
    params: { habitId: HABIT_ID },
    seed: (database) => insertServerHabit(database, { id: HABIT_ID, ...fields }),
  });

const saveHabit = async ({ user, database }) => {
  await pressLabel(user, 'Save');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Today'));
  return (await listHabits(database))[0];
};

test('a new habit starts today on the chosen weekdays', async () => {
  const app = await renderApp({ route: 'HabitEditor' });

  await app.user.type(screen.getByLabelText('Title'), ' Swim ');
  await pressLabel(app.user, 'Weekends');
  await pressLabel(app.user, 'Wednesday');

  expect(await saveHabit(app)).toMatchObject({
    title: 'Swim',
    scheduleHistory: [{ fromDate: TEST_TODAY, daysOfWeek: [0, 3, 6] }],
  });
});

test('a habit needs at least one weekday', async () => {
  const { user } = await renderEditor({ daysOfWeek: [1] });

  await pressLabel(user, 'Monday');
  await pressLabel(user, 'Save');

  expect(await screen.findByText('Pick at least one day')).toBeOnTheScreen();
});

test('a picked reminder time is saved as HH:MM', async () => {
  const app = await renderEditor();

  await pressLabel(app.user, 'Reminder, Add time');
  await pressLabel(app.user, 'Done');

  expect((await saveHabit(app)).reminderTime).toBe('09:00');
});

test('a reminder can be cleared', async () => {
  const app = await renderEditor({ reminderTime: '00:00' });

  await pressLabel(app.user, 'Clear Reminder');

  expect((await saveHabit(app)).reminderTime).toBeNull();
});
