import { createFocusCompletion } from './focusCompletion';
import { subscribeToPermissionChange } from './notificationPermission';
import { createQueryClient, invalidateChangedQueries } from './queryClient';
import { createReminderReconciler } from './reminderReconciler';
import { createSessionSync } from './sessionSync';
import { openUserDatabase } from '../repositories/database';
import { storeServerRecords } from '../repositories/serverRecords';
import { followDeviceTimezone } from '../repositories/users';
import { subscribeToBackground, subscribeToForeground } from '../services/appState';
import { getDeviceTimezone } from '../services/deviceLocale';
import { useSyncStore } from '../store/syncStore';

const adoptDeviceTimezone = async (database) => {
  const timezone = getDeviceTimezone();
  if (timezone === null) return;

  await database.write((transaction) => followDeviceTimezone(transaction, timezone));
};

const subscribeToReconnect = (listener) =>
  useSyncStore.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) listener();
  });

/**
 * Opens the database of `userId` and starts everything that follows its commits. `user` is the
 * record from a sign-in response, and is absent when a stored session is restored.
 */
export const openUserSession = async (services, { userId, user }) => {
  const { api, generateId, notifications, openDatabase, pushGateway } = services;
  const database = await openUserDatabase({ userId, openDatabase, generateId });

  if (user) {
    const records = [{ type: 'user', id: userId, data: user }];
    await database.write((transaction) => storeServerRecords(transaction, records));
  }
  await adoptDeviceTimezone(database);
  await pushGateway.register(userId);

  const queryClient = createQueryClient();
  const syncEngine = await createSessionSync({ database, api, pushGateway });
  const reminders = createReminderReconciler({ database, notifications });
  const focusCompletion = createFocusCompletion(database);

  const handleCommit = ({ changedTypes, hasQueuedChanges }) => {
    invalidateChangedQueries(queryClient, changedTypes);
    reminders.handleChange(changedTypes);
    if (changedTypes.has('focusSession')) focusCompletion.check();
    if (hasQueuedChanges) syncEngine.requestSync();
  };

  const handleForeground = () => {
    adoptDeviceTimezone(database);
    focusCompletion.check();
    reminders.requestReconciliation();
    syncEngine.requestSync();
  };

  const unsubscribers = [
    database.subscribe(handleCommit),
    subscribeToForeground(handleForeground),
    subscribeToBackground(reminders.reconcile),
    subscribeToReconnect(syncEngine.requestSync),
    subscribeToPermissionChange(reminders.requestReconciliation),
  ];
  focusCompletion.check();
  reminders.requestReconciliation();
  syncEngine.start();

  const close = async () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    syncEngine.stop();
    focusCompletion.stop();
    await reminders.stop();
    queryClient.clear();
    await database.close();
  };

  return {
    userId,
    database,
    queryClient,
    syncNow: syncEngine.syncNow,
    reconcileReminders: reminders.reconcile,
    close,
  };
};
