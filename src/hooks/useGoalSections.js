import { useMemo } from 'react';

import { useCategoriesQuery } from './categoryQueries';
import { useGoalsQuery } from './goalQueries';
import { useHabitEntriesQuery } from './habitQueries';
import { groupByCategory } from '../domain/goalSections';

/** Returns categories, goals and habit entries, and `sections`, which is null until all load. */
export const useGoalSections = () => {
  const queries = [useCategoriesQuery(), useGoalsQuery(), useHabitEntriesQuery()];
  const [categories, goals, habitEntries] = queries.map((query) => query.data);

  const sections = useMemo(
    () =>
      categories && goals && habitEntries
        ? groupByCategory({ categories, goals, habitEntries })
        : null,
    [categories, goals, habitEntries],
  );

  return {
    categories,
    goals,
    habitEntries,
    sections,
    isError: queries.some((query) => query.isError),
    refetch: () => queries.forEach((query) => query.refetch()),
  };
};
