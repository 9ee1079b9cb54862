import { openUserDatabase } from '../repositories/database';
import { storeServerRecords } from '../repositories/serverRecords';
import { followDeviceTimezone } from '../repositories/users';
import { subscribeToForeground } from '../services/appState';
import { getDeviceTimezone } from '../services/deviceLocale';
import { useSyncStore } from '../store/syncStore';
import { createQueryClient, invalidateChangedQueries } from './queryClient';
import { createSessionSync } from './sessionSync';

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
  const { api, openDatabase, generateId } = services;
  const database = await openUserDatabase({ userId, openDatabase, generateId });

  if (user) {
    const records = [{ type: 'user', id: userId, data: user }];
    await database.write((transaction) => storeServerRecords(transaction, records));
  }
  await adoptDeviceTimezone(database);

  const queryClient = createQueryClient();
  const syncEngine = await createSessionSync({ database, api });

  const handleCommit = ({ changedTypes, hasQueuedChanges }) => {
    invalidateChangedQueries(queryClient, changedTypes);
    if (hasQueuedChanges) syncEngine.requestSync();
  };

  const handleForeground = () => {
    adoptDeviceTimezone(database);
    syncEngine.requestSync();
  };

  const unsubscribers = [
    database.subscribe(handleCommit),
    subscribeToForeground(handleForeground),
    subscribeToReconnect(syncEngine.requestSync),
  ];
  syncEngine.start();

  const close = async () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    syncEngine.stop();
    queryClient.clear();
    await database.close();
  };

  return { userId, database, queryClient, syncNow: syncEngine.syncNow, close };
};
