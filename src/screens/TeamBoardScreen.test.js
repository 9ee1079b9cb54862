import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, renderApp } from '../testing/renderApp';
import { insertTeam, insertTeamTask, TEAM_ID, TEAM_TASK_ID } from '../testing/teamFixtures';

const renderBoard = (teamFields) =>
  renderApp({
    route: 'TeamBoard',
    params: { teamId: TEAM_ID },
    seed: async (database) => {
      const { team } = await insertTeam(database, { id: TEAM_ID, ...teamFields });
      await insertTeamTask(database, team, { id: TEAM_TASK_ID });
    },
  });

const findCardInColumn = async (columnName) => {
  const column = await screen.findByLabelText(columnName);
  return within(column).findByRole('button', { name: /^Build pricing page/ });
};

test('a card dropped on another column takes its status', async () => {
  await renderBoard();
  await findCardInColumn('To do');
  const start = { x: 40, y: 40, absoluteX: 60, absoluteY: 300, translationX: 0, translationY: 0 };
  const end = { ...start, absoluteX: 330, translationX: 270 };

  await act(async () =>
    fireGestureHandler(getByGestureTestId(`drag-${TEAM_TASK_ID}`), [start, start, end, end]),
  );

  expect(await findCardInColumn('In progress')).toBeOnTheScreen();
});

test('a screen-reader action moves a card without dragging', async () => {
  await renderBoard();

  fireEvent(await findCardInColumn('To do'), 'accessibilityAction', {
    nativeEvent: { actionName: 'done' },
  });

  expect(await findCardInColumn('Done')).toBeOnTheScreen();
});

test('a member can neither add a task nor move one that is not theirs', async () => {
  await renderBoard({ role: 'member' });

  const card = await findCardInColumn('To do');

  expect(card.props.accessibilityActions).toEqual([]);
  expect(getByGestureTestId(`drag-${TEAM_TASK_ID}`).config.enabled).toBe(false);
  expect(screen.queryByRole('button', { name: 'Add task' })).toBeNull();
});

test("an open board becomes read-only when the owner's Premium ends, and says why", async () => {
  await renderBoard({ role: 'editor', writableUntil: '2027-01-12T09:41:30.000Z' });
  await screen.findByRole('button', { name: 'Add task' });

  await advanceTime(60_000);

  expect(screen.getByText(/^Jonas’s Premium has ended/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add task' })).toBeNull();
});
