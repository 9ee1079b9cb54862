import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useUnreadTasks } from './teamQueries';
import { useLocalMutation } from './useLocalMutation';
import { markTaskRead } from '../repositories/unreadTeamTasks';

/** Keeps the task read while its screen has focus, also when comments arrive meanwhile. */
export const useMarkTaskRead = (taskId) => {
  const isFocused = useIsFocused();
  const unreadTask = useUnreadTasks().find((task) => task.taskId === taskId);
  const { mutate: markRead } = useLocalMutation(markTaskRead);

  useEffect(() => {
    if (isFocused && unreadTask) markRead(taskId);
  }, [isFocused, unreadTask, taskId, markRead]);
};
