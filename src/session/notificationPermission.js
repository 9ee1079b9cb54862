import { useNotificationStore } from '../store/notificationStore';

/** Reads the system's settings into the store. The user can change them while the app sleeps. */
export const refreshNotificationPermission = async (notifications) => {
  const { permission, canUseExactAlarms } = await notifications.getSettings();
  useNotificationStore.setState({ permission, canUseExactAlarms });
  return { permission, canUseExactAlarms };
};

export const subscribeToPermissionChange = (listener) =>
  useNotificationStore.subscribe((state, previousState) => {
    if (state.permission !== previousState.permission) listener();
  });
