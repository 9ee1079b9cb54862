import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useIsOnline } from './syncQueries';
import { useFormatters } from './useFormatters';
import { useLocalQuery } from './useLocalQuery';
import { useServices } from './useServices';
import { useSession } from './useSession';
import { MS_PER_MINUTE } from '../domain/dates';
import { getLocalState, setLocalState } from '../repositories/localState';
import { useClockStore } from '../store/clockStore';

const INSIGHT_KEY = 'insight';
const REFRESH_INTERVAL_MS = 15 * MS_PER_MINUTE;

const getIntervalIndex = ({ now }) => Math.floor(Date.parse(now) / REFRESH_INTERVAL_MS);

/** Stores a new insight once per interval, while the screen is in view. Edits do not refetch it. */
const useInsightRefreshQuery = () => {
  const { api } = useServices();
  const { database, syncNow } = useSession();
  const { uses24HourClock } = useFormatters();
  const intervalIndex = useClockStore(getIntervalIndex);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();

  const refreshInsight = async () => {
    await syncNow();

    const insight = await api.assistant.getInsight({ uses24HourClock });
    await database.write((transaction) => setLocalState(transaction, INSIGHT_KEY, insight));
    return insight;
  };

  return useQuery({
    queryKey: [INSIGHT_KEY, intervalIndex, uses24HourClock],
    queryFn: refreshInsight,
    enabled: isOnline && isFocused,
  });
};

/**
 * For a Premium user. `insight` is the last one stored, or null. After `markStale()`, the next
 * return to the screen refreshes it.
 */
export const useInsight = () => {
  const queryClient = useQueryClient();
  const { isError, refetch } = useInsightRefreshQuery();
  const { data: insight = null } = useLocalQuery({
    queryKey: ['localState', INSIGHT_KEY],
    read: (database) => getLocalState(database, INSIGHT_KEY),
  });

  const markStale = () =>
    queryClient.invalidateQueries({ queryKey: [INSIGHT_KEY], refetchType: 'none' });

  return { insight, isError, refetch, markStale };
};
