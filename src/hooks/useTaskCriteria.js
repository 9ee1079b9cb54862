import { useMemo } from 'react';

import { useToday } from './useClock';
import { useFirstWeekday } from './useFormatters';
import { countActiveFilters, getDueRange } from '../domain/taskFilters';
import { useTaskFilterStore } from '../store/taskFilterStore';

/** Returns the query `criteria` for the current search and filters, and `isFiltered`. */
export const useTaskCriteria = () => {
  const filters = useTaskFilterStore((state) => state.filters);
  const searchText = useTaskFilterStore((state) => state.searchText.trim());
  const today = useToday();
  const firstWeekday = useFirstWeekday();

  return useMemo(() => {
    const isFiltered = searchText !== '' || countActiveFilters(filters) > 0;
    const dueRange = getDueRange(filters, { today, firstWeekday });

    return { isFiltered, criteria: isFiltered ? { ...filters, dueRange, searchText } : {} };
  }, [filters, searchText, today, firstWeekday]);
};
