import { screen } from '@testing-library/react-native';

import { renderApp } from '../testing/renderApp';
import { insertRecord } from '../testing/testDatabase';

const seed = async (database) => {
  for (const date of ['2027-01-05', '2027-01-05', '2027-01-08', '2027-01-11']) {
    const completedAt = `${date}T08:00:00.000Z`;
    await insertRecord(database, 'task', { title: 'Report', status: 'done', completedAt });
  }
};

test('this week is compared with the same days of last week', async () => {
  await renderApp({ route: 'WeeklyReview', seed });

  const summary = '1 task done. Down 1 on the previous week. Monday 1, Tuesday 0.';
  expect(await screen.findByLabelText(summary)).toBeOnTheScreen();
  expect(screen.getByLabelText('Next week')).toBeDisabled();
});

test('the previous week shows its own totals and highlight', async () => {
  const { user } = await renderApp({ route: 'WeeklyReview', seed });

  await user.press(screen.getByLabelText('Previous week'));

  expect(await screen.findByLabelText(/^3 tasks done\. Up 3/)).toBeOnTheScreen();
  expect(screen.getByText('You finished the most on Tuesday: 2 tasks.')).toBeOnTheScreen();
});

test('the tile on Today opens the week that it previews', async () => {
  const { user } = await renderApp({ seed });

  await user.press(await screen.findByLabelText(/^Last week in review, 3 tasks done/));

  expect(await screen.findByText('4–10 Jan')).toBeOnTheScreen();
});
