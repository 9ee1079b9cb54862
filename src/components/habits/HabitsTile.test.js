import { screen } from '@testing-library/react-native';

import i18n from '../../locales';
import { insertServerHabit } from '../../testing/habitFactories';
import { advanceTime, getCurrentRoute, renderApp } from '../../testing/renderApp';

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

test('a check-in is ticked before it is stored', async () => {
  const { user, database } = await renderApp({ seed: insertServerHabit });
  const checkbox = await screen.findByLabelText('Check in: Meditate');
  jest.spyOn(database, 'write').mockReturnValueOnce(new Promise(() => {}));

  await user.press(checkbox);

  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});

test('a check-in that fails to save loses its tick', async () => {
  const { user, database } = await renderApp({ seed: insertServerHabit });
  const checkbox = await screen.findByLabelText('Check in: Meditate');
  jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('disk full'));

  await user.press(checkbox);
  await advanceTime(100);

  expect(screen.getByText(i18n.t('errors.save_failed'))).toBeOnTheScreen();
  expect(checkbox).not.toBeChecked();
});
