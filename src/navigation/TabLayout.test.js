import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../testing/renderApp';
import { insertRecord } from '../testing/testDatabase';

const selectTab = async (user, name) => user.press(await screen.findByRole('tab', { name }));

/** Returns the app on Today, with the Goals tab mounted behind it. */
const renderAfterVisitToGoals = async () => {
  const app = await renderApp();
  await selectTab(app.user, 'Goals');
  await advanceTime(100);
  await selectTab(app.user, 'Today');
  return app;
};

const insertGoal = (database) =>
  act(() => insertRecord(database, 'goal', { title: 'Read 12 books', target: 12 }));

test('a tab that is not selected does not read after a commit', async () => {
  const { database } = await renderAfterVisitToGoals();
  const readSpy = jest.spyOn(database, 'selectRows');

  await insertGoal(database);
  await advanceTime(100);

  expect(readSpy.mock.calls.filter(([sql]) => sql.includes('FROM goal'))).toEqual([]);
});

test('a tab shows the changes that it missed when it is selected again', async () => {
  const { user, database } = await renderAfterVisitToGoals();
  await insertGoal(database);

  await selectTab(user, 'Goals');

  expect(await screen.findByText('Read 12 books')).toBeOnTheScreen();
});
