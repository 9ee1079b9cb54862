import { AppState } from 'react-native';

const subscribeToState = (expectedState, listener) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === expectedState) listener();
  });
  return () => subscription.remove();
};

/** Calls `listener` each time the app returns to the foreground. Returns the unsubscriber. */
export const subscribeToForeground = (listener) => subscribeToState('active', listener);

/** Calls `listener` when the app leaves the screen, shortly before its timers stop. */
export const subscribeToBackground = (listener) => subscribeToState('background', listener);
