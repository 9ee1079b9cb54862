import { screen, waitFor } from '@testing-library/react-native';

import { findButton } from '../testing/findButton';
import { getCurrentRoute, renderApp, setOnline } from '../testing/renderApp';
import { insertTeam, insertTeamTask } from '../testing/teamFixtures';

test("a team's card sums up its members and tasks", async () => {
  await renderApp({
    route: 'Teams',
    seed: async (database) => {
      const { team, membership } = await insertTeam(database);
      await insertTeamTask(database, team, { assigneeId: membership.id });
      await insertTeamTask(database, team, { status: 'done' });
    },
  });

  const name = 'Website Relaunch, Owner, 2 members, 1 of 2 done, 1 assigned to you';
  expect(await findButton(name)).toBeOnTheScreen();
});

test('a team created offline is listed as waiting to sync', async () => {
  const routes = { 'POST /teams': () => new Promise(() => {}) };
  const { user } = await renderApp({ route: 'Teams', routes });
  await setOnline(false);

  await user.press(await findButton('Create a team'));
  await user.paste(await screen.findByLabelText('Team name'), ' Book Club ');
  await user.press(await findButton('Save'));

  expect(await findButton('Book Club, Owner, 1 member, Waiting to sync')).toBeOnTheScreen();
});

test('a free user who owns a team is offered Premium in place of a second', async () => {
  const { user } = await renderApp({ route: 'Teams', seed: insertTeam });
  await findButton(/^Website Relaunch/);

  await user.press(await findButton('New team'));
  await user.press(await findButton('See Premium'));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Paywall'));
});

test("another owner's team does not count against the plan", async () => {
  const seed = (database) => insertTeam(database, { role: 'editor' });
  const { user } = await renderApp({ route: 'Teams', seed });
  await findButton(/^Website Relaunch/);

  await user.press(await findButton('New team'));

  expect(getCurrentRoute().name).toBe('TeamEditor');
});
