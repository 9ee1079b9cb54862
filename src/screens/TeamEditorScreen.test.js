import { act, screen, waitFor } from '@testing-library/react-native';

import { getRecord } from '../repositories/records';
import { listTeamRecords } from '../repositories/teams';
import { renderApp } from '../testing/renderApp';
import { insertTeam, TEAM_ID } from '../testing/teamFixtures';
import { insertServerRecord } from '../testing/testDatabase';

const waitForever = () => new Promise(() => {});

const renderEditor = () =>
  renderApp({
    route: 'TeamEditor',
    params: { teamId: TEAM_ID },
    routes: { [`PATCH /teams/${TEAM_ID}`]: waitForever, [`DELETE /teams/${TEAM_ID}`]: waitForever },
    seed: (database) => insertTeam(database, { id: TEAM_ID }),
  });

test('Save stores the new name and colour', async () => {
  const { user, database } = await renderEditor();

  await user.paste(await screen.findByLabelText('Team name'), 'Launch');
  await user.press(screen.getByRole('radio', { name: 'Teal' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(async () => {
    const { teams } = await listTeamRecords(database);
    expect(teams).toMatchObject([{ name: 'Launch', colour: 'teal' }]);
  });
});

test('a rename keeps a colour that was pulled while the editor was open', async () => {
  const { user, database } = await renderEditor();
  await user.paste(await screen.findByLabelText('Team name'), 'Launch');
  const team = await getRecord(database, 'team', TEAM_ID);
  await act(() => insertServerRecord(database, 'team', { ...team, colour: 'red' }));

  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(async () => {
    const { teams } = await listTeamRecords(database);
    expect(teams).toMatchObject([{ name: 'Launch', colour: 'red' }]);
  });
});

test('Delete asks first, then returns to the list without the team', async () => {
  const { user } = await renderEditor();

  await user.press(await screen.findByRole('button', { name: 'Delete team' }));
  await screen.findByText('Delete “Website Relaunch”?');
  await user.press(screen.getAllByRole('button', { name: 'Delete team' })[0]);

  expect(await screen.findByText('Plan together')).toBeOnTheScreen();
});
