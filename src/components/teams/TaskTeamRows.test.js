import { screen } from '@testing-library/react-native';

import { renderApp } from '../../testing/renderApp';
import { insertTeam, insertTeamTask, TEAM_TASK_ID } from '../../testing/teamFixtures';

test('a task can go only to a team in which the user may create tasks', async () => {
  const { user } = await renderApp({
    route: 'TaskEditor',
    seed: async (database) => {
      await insertTeam(database, { role: 'editor' });
      await insertTeam(database, { role: 'member', name: 'Book Club' });
    },
  });

  await user.press(await screen.findByRole('button', { name: 'Team, Personal' }));

  expect(await screen.findByRole('radio', { name: 'Website Relaunch' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Book Club' })).toBeNull();
});

test("an editor can assign another person's task but cannot move it out of the team", async () => {
  await renderApp({
    route: 'TaskEditor',
    params: { taskId: TEAM_TASK_ID },
    seed: async (database) => {
      const { team } = await insertTeam(database, { role: 'editor' });
      await insertTeamTask(database, team, { id: TEAM_TASK_ID });
    },
  });

  expect(await screen.findByRole('button', { name: 'Assignee, Unassigned' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Team,/ })).toBeNull();
});
