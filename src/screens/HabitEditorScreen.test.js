import { screen, waitFor } from '@testing-library/react-native';

import { listHabits } from '../repositories/habits';
import { insertServerHabit } from '../testing/habitFactories';
import { getCurrentRoute, renderApp, TEST_TODAY } from '../testing/renderApp';

const HABIT_ID = '22222222-2222-4222-8222-222222222222';

const pressControl = async (user, role, name) =>
  user.press(await screen.findByRole(role, { name }));

const renderEditor = (fields) =>
  renderApp({
    route: 'HabitEditor',
    params: { habitId: HABIT_ID },
    seed: (database) => insertServerHabit(database, { id: HABIT_ID, ...fields }),
  });

const saveHabit = async ({ user, database }) => {
  await pressControl(user, 'button', 'Save');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Today'));
  return (await listHabits(database))[0];
};

test('a new habit starts today on the chosen weekdays', async () => {
  const app = await renderApp({ route: 'HabitEditor' });

  await app.user.type(screen.getByLabelText('Title'), ' Swim ');
  await pressControl(app.user, 'radio', 'Weekends');
  await pressControl(app.user, 'checkbox', 'Wednesday');

  expect(await saveHabit(app)).toMatchObject({
    title: 'Swim',
    scheduleHistory: [{ fromDate: TEST_TODAY, daysOfWeek: [0, 3, 6] }],
  });
});

test('a habit needs at least one weekday', async () => {
  const { user } = await renderEditor({ daysOfWeek: [1] });

  await pressControl(user, 'checkbox', 'Monday');
  await pressControl(user, 'button', 'Save');

  expect(await screen.findByText('Pick at least one day')).toBeOnTheScreen();
});

test('a picked reminder time is saved as HH:MM', async () => {
  const app = await renderEditor();

  await pressControl(app.user, 'button', 'Reminder, Add time');
  await pressControl(app.user, 'button', 'Done');

  expect((await saveHabit(app)).reminderTime).toBe('09:00');
});

test('a reminder can be cleared', async () => {
  const app = await renderEditor({ reminderTime: '00:00' });

  await pressControl(app.user, 'button', 'Clear Reminder');

  expect((await saveHabit(app)).reminderTime).toBeNull();
});
