import { buildUser } from './testDatabase';
import { createTestServices } from './testServices';
import { attachSession } from '../session/attachSession';
import { useSessionStore } from '../store/sessionStore';

const PASSWORD = 'correct horse battery';

/** Long enough for a delayed sync and a delayed reminder reconciliation. */
const SETTLE_DURATION_MS = 2000;

export const runPendingWork = () => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);

export const getSession = () => useSessionStore.getState().session;

/** Returns the session layer of one phone with no UI, on fake timers that start at `now`. */
export const createTestPhone = ({ now }) => {
  jest.useFakeTimers({ now: new Date(now) });

  const { server, services } = createTestServices();
  let { sessionManager } = attachSession(services);

  const signIn = async (userFields) => {
    const user = buildUser(userFields);
    server.addAccount({ user, password: PASSWORD });

    const response = await services.api.auth.signIn({ email: user.email, password: PASSWORD });
    await sessionManager.startSession(response);
    await runPendingWork();
  };

  /** Ends the process as the system would: storage and pending notifications remain. */
  const killProcess = () => {
    jest.clearAllTimers();
    useSessionStore.setState(useSessionStore.getInitialState());
    ({ sessionManager } = attachSession(services));
  };

  const launch = async (launchTime) => {
    jest.setSystemTime(new Date(launchTime));
    await sessionManager.restoreSession();
    await runPendingWork();
  };

  return { server, services, signIn, signOut: () => sessionManager.signOut(), killProcess, launch };
};
