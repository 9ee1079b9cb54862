import { keepPreviousData } from '@tanstack/react-query';

import { useNow, useToday } from './useClock';
import { useLocalQuery } from './useLocalQuery';
import { useTimezone } from './useUser';
import {
  getEventOccurrence,
  listEventOccurrences,
  listUpNextOccurrences,
} from '../repositories/events';

export const UP_NEXT_LIMIT = 3;

/** Uncached, so that an editor never starts from an outdated record. */
export const useEventOccurrenceQuery = ({ eventId, originalStart }) =>
  useLocalQuery({
    queryKey: ['event', 'occurrence', eventId, originalStart],
    relatedTypes: ['eventException'],
    read: (database) => getEventOccurrence(database, { eventId, originalStart }),
    gcTime: 0,
  });

export const useEventCountQuery = (date) => {
  const timezone = useTimezone();
  const range = { firstDate: date, lastDate: date, timezone };

  return useLocalQuery({
    queryKey: ['event', 'count', range],
    relatedTypes: ['eventException'],
    read: async (database) => (await listEventOccurrences(database, range)).length,
  });
};

export const useUpNextQuery = () => {
  const params = {
    now: useNow(),
    today: useToday(),
    timezone: useTimezone(),
    limit: UP_NEXT_LIMIT,
  };

  return useLocalQuery({
    queryKey: ['event', 'upNext', params],
    relatedTypes: ['eventException'],
    read: (database) => listUpNextOccurrences(database, params),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
};
