import { openUserSession } from './userSession';
import { useSessionStore } from '../store/sessionStore';

/**
 * Owns the one user session of the process. The app and the notification handlers share it, so
 * that the database is opened once whichever of them starts first.
 */
export const createSessionManager = (services) => {
  const { api, fileExport, tokenStorage } = services;
  let restoration = null;

  const getSession = () => useSessionStore.getState().session;

  const openSession = async (account) => {
    const session = await openUserSession(services, account);
    useSessionStore.setState({ status: 'signedIn', session, hasExpired: false });
  };

  const openStoredSession = async () => {
    try {
      const tokens = await tokenStorage.load();
      if (tokens === null) useSessionStore.setState({ status: 'signedOut' });
      else await openSession({ userId: tokens.userId });
    } catch (error) {
      console.error('The stored session did not open', error);
      restoration = null;
      useSessionStore.setState({ status: 'failed' });
    }
  };

  /** Resolves to the signed-in session or null. Needs no network. */
  const restoreSession = async () => {
    restoration ??= openStoredSession();
    await restoration;
    return getSession();
  };

  /** Takes the response of any sign-in route. */
  const startSession = async ({ accessToken, refreshToken, user }) => {
    await tokenStorage.save({ userId: user.id, accessToken, refreshToken });
    await openSession({ userId: user.id, user });
  };

  /** An expired session keeps its database, and so its outbox, for that user's next sign-in. */
  const endSession = async ({ hasExpired }) => {
    const session = getSession();
    if (session === null) return;

    useSessionStore.setState({ status: 'loading', session: null });
    try {
      await tokenStorage.clear();
      await session.close();
      await fileExport.deleteFiles();
      if (!hasExpired) await session.database.deleteFile();
    } finally {
      useSessionStore.setState({ status: 'signedOut', hasExpired });
    }
  };

  const signOut = async () => {
    const { refreshToken } = await tokenStorage.load();
    await endSession({ hasExpired: false });

    // Signing out works offline; the server's session then lapses with its refresh token.
    api.auth.signOut({ refreshToken }).catch(() => {});
  };

  const deleteAccount = async () => {
    const { database } = getSession();
    await api.account.deleteAccount();

    // The server closes the socket first, which can expire the session before this line.
    if (getSession() === null) await database.deleteFile();
    else await endSession({ hasExpired: false });
  };

  api.subscribeToSessionExpiry(() => endSession({ hasExpired: true }));

  return { restoreSession, startSession, signOut, deleteAccount };
};
