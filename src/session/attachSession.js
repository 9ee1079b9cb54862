import { refreshNotificationPermission } from './notificationPermission';
import { createSessionManager } from './sessionManager';
import { LOG_WATER_ACTION_ID } from '../constants/notifications';
import { GLASS_ML } from '../domain/hydration';
import { logWater } from '../repositories/waterLogs';
import { useNotificationStore } from '../store/notificationStore';

/** The system may suspend the process as soon as this resolves, so nothing is left to a timer. */
const logGlassOfWater = async (session) => {
  const context = { now: new Date().toISOString() };

  await session.database.write((transaction) => logWater(transaction, GLASS_ML, context));
  await Promise.all([session.reconcileReminders(), session.syncNow()]);
};

/**
 * Adds `sessionManager` to `services` and connects notification presses to it. An entry point
 * calls this at module scope, because a notification action can start the process with no UI.
 */
export const attachSession = (services) => {
  const sessionManager = createSessionManager(services);

  refreshNotificationPermission(services.notifications);
  services.notifications.setEventHandler(async ({ route, actionId }) => {
    const session = await sessionManager.restoreSession();
    if (session === null) return;

    if (actionId === LOG_WATER_ACTION_ID) await logGlassOfWater(session);
    else useNotificationStore.setState({ pendingRoute: route });
  });

  return { ...services, sessionManager };
};
