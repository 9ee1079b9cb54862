import { useEffect } from 'react';

import { useLocalQuery } from './useLocalQuery';
import { countPendingChanges, listPendingIds } from '../repositories/outbox';
import { configureConnectivity, subscribeToConnectivity } from '../services/connectivity';
import { useSyncStore } from '../store/syncStore';

const NO_IDS = new Set();

const toSet = (ids) => new Set(ids);

export const useIsOnline = () => useSyncStore((state) => state.isOnline);

/** True while queued changes are held up, as opposed to being on their way. */
export const useIsSyncDelayed = () => useSyncStore((state) => !state.isOnline || state.hasFailed);

export const usePendingChangeCount = () =>
  useLocalQuery({ queryKey: ['outbox', 'count'], read: countPendingChanges }).data ?? 0;

/**
 * Returns the ids of the records of `type` whose changes are held up. It is empty while sync
 * works, so that rows do not flash an offline icon after every edit.
 */
export const usePendingIds = (type) => {
  const isSyncDelayed = useIsSyncDelayed();
  const { data: ids = NO_IDS } = useLocalQuery({
    queryKey: ['outbox', 'ids', type],
    read: (database) => listPendingIds(database, type),
    select: toSet,
    enabled: isSyncDelayed,
  });

  return isSyncDelayed ? ids : NO_IDS;
};

/** Keeps `isOnline` current. The app's root calls it once. */
export const useConnectivityUpdates = (baseUrl) => {
  useEffect(() => {
    configureConnectivity(baseUrl);
    return subscribeToConnectivity((isOnline) => useSyncStore.setState({ isOnline }));
  }, [baseUrl]);
};
