import { createMemoryStorage } from './memoryStorage';

const STORAGE_KEY = 'daytile.notifications';
const INITIAL_STATE = { permission: 'undetermined', pending: [], delivered: [] };

/**
 * Stands in for the system's notification centre. Its state lives in `storage`, so it outlives a
 * reload as the system's outlives the app. A pending notification counts as delivered once its
 * time has passed.
 */
export const createFakeNotifications = (storage = createMemoryStorage()) => {
  let handleEvent = null;

  const getState = () => {
    const state = { ...INITIAL_STATE, ...JSON.parse(storage.getItem(STORAGE_KEY)) };
    const now = new Date().toISOString();

    return {
      ...state,
      pending: state.pending.filter(({ fireAt }) => fireAt > now),
      delivered: [...state.delivered, ...state.pending.filter(({ fireAt }) => fireAt <= now)],
    };
  };

  const setState = (changes) =>
    storage.setItem(STORAGE_KEY, JSON.stringify({ ...getState(), ...changes }));

  const listPendingExcept = (ids) => getState().pending.filter(({ id }) => !ids.includes(id));

  return {
    getSettings: async () => ({ permission: getState().permission, canUseExactAlarms: true }),
    requestPermission: async () => {
      if (getState().permission === 'undetermined') setState({ permission: 'granted' });
    },
    openSettings: async () => setState({ permission: 'granted' }),
    openAlarmSettings: async () => setState({ permission: 'granted' }),
    listPending: async () => getState().pending,
    schedule: async (notification) =>
      setState({ pending: [...listPendingExcept([notification.id]), notification] }),
    cancel: async (ids) => setState({ pending: listPendingExcept(ids) }),
    cancelAll: async () => setState({ pending: [], delivered: [] }),
    display: async (notification) =>
      setState({ delivered: [...getState().delivered, notification] }),
    setEventHandler: (handler) => {
      handleEvent = handler;
    },

    // For tests: inspect the system, change it, and act as the user.
    getState,
    setState,
    press: (notification, actionId = null) => handleEvent({ ...notification, actionId }),
  };
};
