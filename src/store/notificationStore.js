import { create } from 'zustand';

/**
 * `permission` is 'granted', 'denied', 'undetermined', or null until the system has answered.
 * `pendingRoute` is the `{ name, params }` of a tapped notification until the navigator opens it.
 */
export const useNotificationStore = create(() => ({
  permission: null,
  canUseExactAlarms: true,
  pendingRoute: null,
}));
