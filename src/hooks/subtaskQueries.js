import { keepPreviousData } from '@tanstack/react-query';

import { useLocalQuery } from './useLocalQuery';
import { getSubtaskProgress } from '../repositories/subtasks';

const NO_PROGRESS = {};

/** Returns `{ [taskId]: { doneCount, totalCount } }` for those of `taskIds` that have subtasks. */
export const useSubtaskProgress = (taskIds) => {
  const { data = NO_PROGRESS } = useLocalQuery({
    queryKey: ['subtask', 'progress', taskIds],
    read: (database) => getSubtaskProgress(database, taskIds),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return data;
};
