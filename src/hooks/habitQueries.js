import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useToday } from './useClock';
import { useLocalAction, useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { parseCheckLog } from '../domain/habitCheckLog';
import { summarizeHabit } from '../domain/habitDays';
import { getHabitLog, listHabitEntries } from '../repositories/habits';
import {
  createHabit,
  editHabit,
  setHabitCheck,
  toggleHabitCheck,
} from '../repositories/habitWrites';
import { playSuccessHaptic } from '../services/haptics';

export const useHabitEntriesQuery = () => {
  const today = useToday();

  return useLocalQuery({
    queryKey: ['habit', 'entries', today],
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
export const useToggleHabit = () =>
  useLocalAction(toggleHabitCheck, {
    onSuccess: ({ value: isDone }) => {
      if (isDone) playSuccessHaptic();
    },
  });

/** Takes `{ habitId, date, checkState }`. */
export const useSetHabitCheckMutation = () =>
  useLocalMutation(setHabitCheck, {
    onSuccess: (_result, { checkState }) => {
      if (checkState === 'done') playSuccessHaptic();
    },
  });
