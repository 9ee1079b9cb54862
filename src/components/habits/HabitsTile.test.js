import { screen } from '@testing-library/react-native';

import { insertServerHabit } from '../../testing/habitFactories';
import { getCurrentRoute, renderApp } from '../../testing/renderApp';

test('without habits the tile leads to the habit editor', async () => {
  const { user } = await renderApp();

  await user.press(await screen.findByLabelText('Start a habit'));

  expect(getCurrentRoute().name).toBe('HabitEditor');
});

test('a check-in updates the streak and counts only habits that are due today', async () => {
  const seed = async (database) => {
    await insertServerHabit(database, { doneDates: ['2027-01-11'] });
    await insertServerHabit(database, { title: 'Swim', daysOfWeek: [6] });
  };
  const { user } = await renderApp({ seed });

  await user.press(await screen.findByLabelText('Check in: Meditate'));

  expect(await screen.findByLabelText('Meditate, streak 2')).toBeOnTheScreen();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

test('with no habit due the tile names a rest day', async () => {
  await renderApp({ seed: (database) => insertServerHabit(database, { daysOfWeek: [6] }) });

  expect(await screen.findByText('Nothing due today. Enjoy the rest.')).toBeOnTheScreen();
});
