import { screen, waitFor } from '@testing-library/react-native';

import { createFakeNotifications } from '../../dev/fakeNotifications';
import { countPendingChanges } from '../repositories/outbox';
import { getUser } from '../repositories/users';
import { renderApp, setOnline } from '../testing/renderApp';
import { insertTeam } from '../testing/teamFixtures';
import { insertRecord, insertServerRecord } from '../testing/testDatabase';

const renderSettings = async (options) => {
  const app = await renderApp({ route: 'Settings', ...options });
  const press = async (name, role = 'button') =>
    app.user.press(await screen.findByRole(role, { name }));

  return { ...app, press };
};

describe('preferences', () => {
  test('Save stores the water goal and updates its row', async () => {
    const { press, database } = await renderSettings();

    await press('Water goal, 2000 ml');
    await press('Increase Water goal');
    await press('Save');

    expect(await screen.findByRole('button', { name: 'Water goal, 2050 ml' })).toBeOnTheScreen();
    expect((await getUser(database)).waterGoalMl).toBe(2050);
  });

  test('closing a sheet without Save changes nothing', async () => {
    const { press, database } = await renderSettings();

    await press(/^Waking hours/);
    await press('Decrease Wake-up time');
    await press('Close');

    expect(await countPendingChanges(database)).toBe(0);
  });

  test('the focus length steps from its minimum back to multiples of five', async () => {
    const { press } = await renderSettings({ user: { focusMin: 1 } });

    await press('Focus length, 1 min');
    await press('Increase Focus length');
    await press('Save');

    expect(await screen.findByRole('button', { name: 'Focus length, 5 min' })).toBeOnTheScreen();
  });

  test('Off turns the water reminder off', async () => {
    const { press, database } = await renderSettings();

    await press('Water reminder, Every 2 hours');
    await press('Off', 'radio');

    await screen.findByRole('button', { name: 'Water reminder, Off' });
    expect((await getUser(database)).waterReminderMin).toBe(0);
  });
});

test('denied notifications show a banner that opens the system settings', async () => {
  const notifications = { ...createFakeNotifications(), openSettings: jest.fn() };
  notifications.setState({ permission: 'denied' });
  const { press } = await renderSettings({ services: { notifications } });

  await press('Open settings');

  expect(notifications.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  ['active', '2027-02-12T12:00:00.000Z', 'Premium, annual'],
  ['past_due', '2027-01-14T12:00:00.000Z', 'Payment overdue'],
  ['past_due', '2027-01-11T12:00:00.000Z', 'Premium expired'],
  ['canceled', '2027-02-12T12:00:00.000Z', 'Premium until 12 Feb'],
  ['canceled', '2027-01-11T12:00:00.000Z', 'Premium expired'],
  ['expired', null, 'Premium expired'],
])('a subscription that is %s until %s reads "%s"', async (status, premiumUntil, expectedText) => {
  const fields = { plan: 'annual', status, premiumUntil };

  await renderSettings({
    seed: (database) =>
      insertServerRecord(database, 'subscription', { id: database.userId, ...fields }),
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('export', () => {
  test('shares the document of the server under a dated name', async () => {
    const routes = { 'GET /export': () => ({ data: '{"tasks":[]}' }) };
    const { press, services } = await renderSettings({ routes });

    await press('Export my data, JSON');

    const expectedFile = { fileName: 'daytile-2027-01-12.json', json: '{"tasks":[]}' };
    await waitFor(() => expect(services.fileExport.shareJson).toHaveBeenCalledWith(expectedFile));
  });

  test('reports an unreachable server and shares nothing', async () => {
    const { press, services } = await renderSettings();

    await press('Export my data, JSON');

    expect(await screen.findByText(/You.re offline/)).toBeOnTheScreen();
    expect(services.fileExport.shareJson).not.toHaveBeenCalled();
  });
});

describe('sign out with two unsynced changes', () => {
  const openConfirmation = async () => {
    const app = await renderSettings({
      seed: async (database) => {
        await insertRecord(database, 'task', { title: 'Report' });
        await insertRecord(database, 'task', { title: 'Budget' });
      },
    });

    await setOnline(false);
    await app.press('Sign out');
    return app;
  };

  test('the dialog states the count, and Cancel keeps the changes', async () => {
    const { press, database } = await openConfirmation();

    expect(await screen.findByText('2 changes haven’t synced')).toBeOnTheScreen();
    await press('Cancel');

    expect(await countPendingChanges(database)).toBe(2);
  });

  test('Sign out anyway returns to Sign in', async () => {
    const { press } = await openConfirmation();

    await press('Sign out anyway');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('names the teams that go with it and who receives the tasks in the others', async () => {
    const { press } = await renderSettings({
      seed: async (database) => {
        await insertTeam(database, { name: 'Website Relaunch' });
        await insertTeam(database, { name: 'Book Club', role: 'editor' });
      },
    });

    await press('Delete account');

    expect(await screen.findByText('This team is deleted for everyone in it')).toBeOnTheScreen();
    expect(screen.getByText('Website Relaunch')).toBeOnTheScreen();
    expect(screen.getByText('Tasks you created pass to Jonas Weber')).toBeOnTheScreen();
  });

  test('is disabled while offline', async () => {
    const { press } = await renderSettings();

    await setOnline(false);
    await press('Delete account');

    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('keeps the user signed in when the server fails', async () => {
    const routes = { 'DELETE /account': () => ({ status: 503 }) };
    const { press, services } = await renderSettings({ routes });

    await press('Delete account');
    await press('Delete my account');

    expect(await screen.findByText(/The server isn’t available/)).toBeOnTheScreen();
    expect(await services.tokenStorage.load()).not.toBeNull();
  });
});
