import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { findButton } from '../testing/findButton';
import { advanceTime, getCurrentRoute, renderApp, setOnline, TEST_NOW } from '../testing/renderApp';
import { buildPage } from '../testing/stubSyncApi';
import { buildServerRecord, insertRecord } from '../testing/testDatabase';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const MINUTE_MS = 60_000;

const seedWater =
  (amountMl, loggedAt = TEST_NOW) =>
  (database) =>
    insertRecord(database, 'waterLog', { amountMl, loggedAt });

describe('water', () => {
  test('+250 ml adds a glass to the meter', async () => {
    const { user } = await renderApp();

    await user.press(await findButton('+250 ml'));

    expect(await findButton('Water, 250 of 2000 ml')).toBeOnTheScreen();
  });

  test('a failed load says so, and Try again shows the meter', async () => {
    const { user, database } = await renderApp({ now: '2027-01-12T23:59:00.000Z' });
    await findButton('Water, 0 of 2000 ml');
    const { selectRows } = database;
    const readSpy = jest
      .spyOn(database, 'selectRows')
      .mockImplementation((sql, params) =>
        sql.includes('water_log')
          ? Promise.reject(new Error('disk I/O error'))
          : selectRows(sql, params),
      );

    await advanceTime(2 * MINUTE_MS);
    expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();

    readSpy.mockRestore();
    await user.press(await findButton('Try again'));
    expect(await findButton('Water, 0 of 2000 ml')).toBeOnTheScreen();
  });

  test('the real total shows beyond the goal', async () => {
    await renderApp({ seed: seedWater(2400) });

    expect(await findButton('Water, 2400 of 2000 ml')).toBeOnTheScreen();
    expect(screen.getByText('100%')).toBeOnTheScreen();
  });

  test('a long press offers a custom amount', async () => {
    const { user } = await renderApp();
    await user.longPress(await findButton('+250 ml'), { duration: 600 });

    await user.press(await screen.findByRole('radio', { name: '330 ml' }));
    await user.press(await findButton('Add 330 ml'));

    expect(await findButton('Water, 330 of 2000 ml')).toBeOnTheScreen();
  });

  test('staying open over midnight shows the new date and 0 ml', async () => {
    const now = '2027-01-12T23:59:00.000Z';
    await renderApp({ now, seed: seedWater(1500, '2027-01-12T23:50:00.000Z') });
    await findButton('Water, 1500 of 2000 ml');

    await advanceTime(MINUTE_MS);

    expect(await findButton('Water, 0 of 2000 ml')).toBeOnTheScreen();
    expect(screen.getByText('Wednesday, 13 January')).toBeOnTheScreen();
  });
});

describe('focus', () => {
  test("the timer counts down from the user's focus length", async () => {
    const { user } = await renderApp({ user: { focusMin: 50 } });
    await user.press(await findButton('Start'));
    await findButton('Pause');

    await advanceTime(3000);

    expect(screen.getByText(/^49:5\d$/)).toBeOnTheScreen();
  });

  test('a running timer keeps the screen on', async () => {
    useKeepAwake.mockClear();
    const { user } = await renderApp();

    await user.press(await findButton('Start'));
    await findButton('Pause');

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('an idle timer lets the screen turn off', async () => {
    useKeepAwake.mockClear();

    await renderApp();
    await findButton('Start');

    expect(useKeepAwake).not.toHaveBeenCalled();
  });

  test('choosing a task starts a session on it', async () => {
    const seed = (database) =>
      insertRecord(database, 'task', { title: 'Report', dueDate: '2027-01-11' });
    const { user } = await renderApp({ seed });
    await user.press(await findButton(/^Focus timer/));

    await user.press(await findButton('Report'));

    expect(await findButton(/^Focus timer.* on Report$/)).toBeOnTheScreen();
  });
});

test('offline, the indicator counts the waiting changes', async () => {
  await renderApp({ seed: seedWater(250) });

  await setOnline(false);

  expect(await screen.findByText('1 change waiting to sync')).toBeOnTheScreen();
});

test('a first sync shows its progress', async () => {
  const log = buildServerRecord({ amountMl: 250, loggedAt: TEST_NOW });
  const records = [{ type: 'waterLog', id: log.id, data: log }];
  const answerPull = ({ params }) =>
    params.since === 0
      ? { data: buildPage({ records, nextCursor: 1, hasMore: true }) }
      : new Promise(() => {});

  await renderApp({ routes: { 'GET /sync': answerPull }, hasSynced: false });

  expect(await screen.findByText('1 item so far')).toBeOnTheScreen();
});

test('tapping a notification opens its screen', async () => {
  const { services } = await renderApp();

  await act(() => services.notifications.press({ route: { name: 'Notifications' } }));

  expect(getCurrentRoute().name).toBe('Notifications');
});
