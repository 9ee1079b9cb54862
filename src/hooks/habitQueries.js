import { useRoute } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useToday } from './useClock';
import { useLocalAction, useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { parseCheckLog } from '../domain/habitCheckLog';
import { summarizeHabit, toggleTodayStatus } from '../domain/habitDays';
import { getHabitLog, listHabitEntries } from '../repositories/habits';
import {
  createHabit,
  editHabit,
  setHabitCheck,
  toggleHabitCheck,
} from '../repositories/habitWrites';
import { playSuccessHaptic } from '../services/haptics';

const ENTRIES_QUERY_KEY = ['habit', 'entries'];

/** Each route has its own copy, so that a check-in on one tab does not render another. */
export const useHabitEntriesQuery = () => {
  const today = useToday();
  const routeName = useRoute().name;

  return useLocalQuery({
    queryKey: [...ENTRIES_QUERY_KEY, routeName, today],
    relatedTypes: ['habitCheck'],
    read: (database) => listHabitEntries(database, today),
    placeholderData: keepPreviousData,
  });
};

/** Returns `summarizeHabit` of one entry of `useHabitEntriesQuery`. */
export const useHabitSummary = ({ habit, serializedLog }) => {
  const today = useToday();

  return useMemo(
    () => summarizeHabit(habit, parseCheckLog(serializedLog), today),
    [habit, serializedLog, today],
  );
};

export const useHabitLogQuery = (habitId) =>
  useLocalQuery({
    queryKey: ['habit', 'log', habitId],
    relatedTypes: ['habitCheck'],
    read: (database) => getHabitLog(database, habitId),
    gcTime: 0,
  });

/** Takes `{ habitId, changes }`. Without `habitId` it creates a habit. */
export const useSaveHabitMutation = () =>
  useLocalMutation((transaction, { habitId, changes }, context) =>
    habitId
      ? editHabit(transaction, { habitId, changes }, context)
      : createHabit(transaction, changes, context),
  );

/** Returns `toggleHabit(habitId)`. */
export const useToggleHabit = () => {
  const today = useToday();

  const update = (entries, habitId) =>
    entries.map((entry) => (entry.habit.id === habitId ? toggleTodayStatus(entry, today) : entry));

  return useLocalAction(toggleHabitCheck, {
    optimistic: { queryKey: ENTRIES_QUERY_KEY, update },
    onSuccess: ({ value: isDone }) => {
      if (isDone) playSuccessHaptic();
    },
  });
};

/** Takes `{ habitId, date, checkState }`. */
export const useSetHabitCheckMutation = () =>
  useLocalMutation(setHabitCheck, {
    onSuccess: (_result, { checkState }) => {
      if (checkState === 'done') playSuccessHaptic();
    },
  });
