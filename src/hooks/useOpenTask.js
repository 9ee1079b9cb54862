import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable function that opens a team task's details, or a personal task's editor. */
export const useOpenTask = () => {
  const navigation = useNavigation();

  return useCallback(
    (task) => navigation.navigate(task.teamId ? 'TaskDetail' : 'TaskEditor', { taskId: task.id }),
    [navigation],
  );
};
