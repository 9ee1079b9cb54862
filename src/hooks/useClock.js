import { useEffect } from 'react';

import { useFormatters } from './useFormatters';
import { MS_PER_MINUTE } from '../domain/dates';
import { subscribeToForeground } from '../services/appState';
import { useClockStore } from '../store/clockStore';

/** Returns the current instant and renders again each minute. */
export const useNow = () => useClockStore((state) => state.now);

/** Returns the user's date and renders again only at the user's midnight. */
export const useToday = () => useFormatters().today;

/** Advances the clock store. The app's root calls it once. */
export const useClockUpdates = () => {
  useEffect(() => {
    let timer = null;

    const advanceClock = () => {
      useClockStore.setState({ now: new Date().toISOString() });
      clearTimeout(timer);
      timer = setTimeout(advanceClock, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    };

    advanceClock();
    const unsubscribe = subscribeToForeground(advanceClock);

    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, []);
};
