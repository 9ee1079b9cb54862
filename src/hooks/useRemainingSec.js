import { useCallback, useSyncExternalStore } from 'react';

import { getRemainingSec } from '../domain/focus';

/** Shorter than a second, so that the display never skips one. */
const POLL_INTERVAL_MS = 250;

/** Returns the seconds left of an active `session`, or null. Renders only when they change. */
export const useRemainingSec = (session) => {
  const isRunning = session?.state === 'running';

  const subscribe = useCallback(
    (onChange) => {
      const timer = isRunning ? setInterval(onChange, POLL_INTERVAL_MS) : null;
      return () => clearInterval(timer);
    },
    [isRunning],
  );

  return useSyncExternalStore(
    subscribe,
    () => session && getRemainingSec(session, new Date().toISOString()),
  );
};
