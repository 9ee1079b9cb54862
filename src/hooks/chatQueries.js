import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useIsOnline } from './syncQueries';
import { useToday } from './useClock';
import { useLocalQuery } from './useLocalQuery';
import { useIsPremium } from './userQueries';
import { useServices } from './useServices';
import { loadThread } from '../repositories/chatMessages';
import { getRecord } from '../repositories/records';

const PAGE_SIZE = 30;

/** Reads the newest page of the thread. `loadOlderMessages` extends it by one page. */
export const useThreadQuery = () => {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data, isError, isPlaceholderData, refetch } = useLocalQuery({
    queryKey: ['chatMessage', 'thread', limit],
    relatedTypes: ['localState'],
    read: (database) => loadThread(database, limit),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const loadOlderMessages = () => {
    if (data.hasOlderMessages && !isPlaceholderData) setLimit(limit + PAGE_SIZE);
  };

  return { data, isError, refetch, loadOlderMessages };
};

/** The allowance changes at the user's midnight and with the plan. */
export const useUsageQueryKey = () => ['aiUsage', useToday(), useIsPremium()];

/** `data` is `{ remainingMessageCount, dailyMessageLimit }`. Each mount reads it again. */
export const useUsageQuery = () => {
  const { api } = useServices();

  return useQuery({
    queryKey: useUsageQueryKey(),
    queryFn: () => api.assistant.getUsage(),
    enabled: useIsOnline(),
    staleTime: 0,
  });
};

/** Reads the event or task that `action` created or changed. */
export const useActionRecordQuery = (action) => {
  const type = action.type === 'create_event' ? 'event' : 'task';
  const id = action.payload.taskId ?? action.id;

  return useLocalQuery({
    queryKey: [type, 'actionRecord', id],
    read: (database) => getRecord(database, type, id),
  });
};
