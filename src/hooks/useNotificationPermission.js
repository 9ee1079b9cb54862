import { useServices } from './useServices';
import { refreshNotificationPermission } from '../session/notificationPermission';
import { useNotificationStore } from '../store/notificationStore';

/** `permission` is 'granted', 'denied', 'undetermined', or null until the system has answered. */
export const useNotificationPermission = () => {
  const { notifications } = useServices();
  const permission = useNotificationStore((state) => state.permission);
  const canUseExactAlarms = useNotificationStore((state) => state.canUseExactAlarms);

  const requestPermission = async () => {
    await notifications.requestPermission();
    await refreshNotificationPermission(notifications);
  };

  return {
    permission,
    canUseExactAlarms,
    requestPermission,
    openSystemSettings: notifications.openSettings,
    openAlarmSettings: notifications.openAlarmSettings,
  };
};
