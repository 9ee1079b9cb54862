import { act, render, userEvent, waitFor } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { buildUser, createTestDatabase } from './testDatabase';
import { createTestServices } from './testServices';
import App from '../../App';
import { navigationRef } from '../navigation/navigationRef';
import { TAB_ROUTES } from '../navigation/routes';
import { markFirstPullCompleted } from '../repositories/syncState';
import { attachSession } from '../session/attachSession';
import { useClockStore } from '../store/clockStore';
import { useSessionStore } from '../store/sessionStore';
import { useSyncStore } from '../store/syncStore';

/** Tuesday 12 January 2027, 09:41 in the test user's timezone, UTC. */
export const TEST_NOW = '2027-01-12T09:41:00.000Z';
export const TEST_TODAY = '2027-01-12';
export const TEST_PASSWORD = 'correct horse battery';

const storeSignedInUser = async ({ server, services, user, seed, hasSynced }) => {
  const database = await createTestDatabase({ user, openDatabase: services.openDatabase });
  if (hasSynced) await database.write(markFirstPullCompleted);
  await seed?.(database);
  await database.close();
  await services.tokenStorage.save({ userId: user.id, ...server.issueTokens(user) });
};

const openRoute = (name, params) =>
  act(async () => {
    if (name in TAB_ROUTES) navigationRef.navigate('Tabs', { screen: name, params });
    else navigationRef.navigate(name, params);
  });

export const setOnline = (isOnline) => act(async () => useSyncStore.setState({ isOnline }));

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

export const getCurrentRoute = () => navigationRef.getCurrentRoute();

/**
 * Renders the whole app over real SQL, with fake timers that start at `now`.
 *
 * `seed(database)` fills the database before the launch, `routes` adds to the fake server,
 * `services` replaces services, and `route` and `params` name the screen to open.
 */
export const renderApp = async (options = {}) => {
  const {
    route,
    params,
    seed,
    routes,
    now = TEST_NOW,
    isSignedIn = true,
    hasSynced = true,
  } = options;
  const user = buildUser(options.user);

  jest.useFakeTimers({ now: new Date(now) });
  useClockStore.setState({ now });
  getCalendars.mockReturnValue([
    { timeZone: user.timezone, uses24hourClock: true, firstWeekday: 2 },
  ]);

  const { server, services: baseServices } = createTestServices();
  const services = attachSession({ ...baseServices, ...options.services });
  server.addAccount({ user, password: TEST_PASSWORD });
  Object.assign(server.routes, routes);
  if (isSignedIn) await storeSignedInUser({ server, services, user, seed, hasSynced });

  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) await openRoute(route, params);

  return {
    server,
    services,
    database: useSessionStore.getState().session?.database,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
  };
};
