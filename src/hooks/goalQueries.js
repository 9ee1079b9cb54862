import { useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { editGoal, listGoals } from '../repositories/goals';
import { createRecord } from '../repositories/records';

export const useGoalsQuery = () => useLocalQuery({ queryKey: ['goal', 'list'], read: listGoals });

/** Takes `{ goalId, changes }`. Without `goalId` it creates a goal. */
export const useSaveGoalMutation = () =>
  useLocalMutation((transaction, { goalId, changes }) =>
    goalId
      ? editGoal(transaction, { goalId, changes })
      : createRecord(transaction, 'goal', changes),
  );
