import { useEffect, useMemo, useState } from 'react';

import { useToday } from './useClock';
import { useFirstWeekday } from './useFormatters';
import { countActiveFilters, getDueRange } from '../domain/taskFilters';
import { useTaskFilterStore } from '../store/taskFilterStore';

const SEARCH_DEBOUNCE_MS = 120;

/** A search can scan every task, so it waits for a pause in typing. Clearing applies at once. */
const useDebouncedSearchText = () => {
  const typedText = useTaskFilterStore((state) => state.searchText.trim());
  const [debouncedText, setDebouncedText] = useState(typedText);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(typedText), typedText ? SEARCH_DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [typedText]);

  return typedText && debouncedText;
};

/** Returns the query `criteria` for the current search and filters, and `isFiltered`. */
export const useTaskCriteria = () => {
  const filters = useTaskFilterStore((state) => state.filters);
  const searchText = useDebouncedSearchText();
  const today = useToday();
  const firstWeekday = useFirstWeekday();

  return useMemo(() => {
    const isFiltered = searchText !== '' || countActiveFilters(filters) > 0;
    const dueRange = getDueRange(filters, { today, firstWeekday });

    return { isFiltered, criteria: isFiltered ? { ...filters, dueRange, searchText } : {} };
  }, [filters, searchText, today, firstWeekday]);
};
