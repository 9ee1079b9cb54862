import { create } from 'zustand';

/**
 * `status` is 'loading', 'signedOut', 'signedIn' or 'failed' (the database did not open).
 * `hasExpired` is true when the server, not the user, ended the last session.
 */
export const useSessionStore = create(() => ({
  status: 'loading',
  session: null,
  hasExpired: false,
}));
