import { screen, waitFor } from '@testing-library/react-native';

import { findButton } from '../testing/findButton';
import { getCurrentRoute, renderApp } from '../testing/renderApp';
import { insertTeam, TEAM_ID } from '../testing/teamFixtures';

const renderMembers = ({ routes, ...teamFields } = {}) =>
  renderApp({
    route: 'TeamMembers',
    params: { teamId: TEAM_ID },
    routes,
    seed: (database) => insertTeam(database, { id: TEAM_ID, ...teamFields }),
  });

test('a refused invitation disappears, with the reason in a toast', async () => {
  const refusal = { status: 403, data: { code: 'member_limit_reached', message: 'No seat' } };
  const { user } = await renderMembers({
    routes: { [`POST /teams/${TEAM_ID}/members`]: () => refusal },
  });

  await user.paste(await screen.findByLabelText('Email address'), 'amara@example.com');
  await user.press(await findButton('Send invite'));

  expect(await screen.findByText(/team is full/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByLabelText(/^amara@example.com/)).toBeNull());
});

test("the owner changes a member's role", async () => {
  const { user } = await renderMembers();

  await user.press(await findButton(/^Jonas Weber, Editor/));
  await screen.findByText('Make owner');
  await user.press(screen.getAllByRole('radio', { name: 'Member' }).at(-1));

  expect(await findButton(/^Jonas Weber, Member/)).toBeOnTheScreen();
});

test('a full team offers Premium in place of the invitation form', async () => {
  const { user } = await renderMembers({ memberLimit: 2 });

  await user.press(await findButton('See Premium'));

  expect(getCurrentRoute().name).toBe('Paywall');
});

test('an editor can leave but cannot invite, manage or delete', async () => {
  const { user } = await renderMembers({ role: 'editor' });

  await user.press(await findButton('Team options'));

  expect(await findButton('Leave team')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Delete|Edit team|Send invite|^Jonas/ })).toBeNull();
});
