import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default, a zero timeout, delays each result by up to a frame.
notifyManager.setScheduler(queueMicrotask);

/**
 * Local queries never go stale by age, only by a commit. Without `networkMode: 'always'`
 * react-query would pause them offline.
 */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });

const readsAnyType = ({ queryKey, meta }, types) =>
  [queryKey[0], ...(meta?.relatedTypes ?? [])].some((type) => types.has(type));

export const invalidateChangedQueries = async (queryClient, changedTypes) => {
  const filters = { predicate: (query) => readsAnyType(query, changedTypes) };

  // An invalidation alone would join a first fetch that may have read before the commit.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
};

/** Refetches the enabled queries that missed a commit, or a first fetch, while they were paused. */
export const refetchOutdatedQueries = (queryClient) =>
  queryClient.refetchQueries(
    { type: 'active', predicate: (query) => query.isStaleByTime(Infinity) },
    { cancelRefetch: false },
  );
