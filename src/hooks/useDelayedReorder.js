import { useCallback, useEffect, useRef, useState } from 'react';

import { MOTION } from '../constants/theme';
import { isTaskDone } from '../domain/tasks';

const toggleStatus = (task) => ({ ...task, status: isTaskDone(task) ? 'todo' : 'done' });

/**
 * Keeps a toggled task in its row for a moment, although the write is immediate. Returns the
 * tasks to show and `holdOrder(taskId)`, to call with each toggle. The stable function
 * `onRelease` runs before the rows move. A held task has its former version in `listedTask`.
 */
export const useDelayedReorder = (tasks, onRelease) => {
  const [heldTasks, setHeldTasks] = useState(null);
  const latestTasksRef = useRef(tasks);

  useEffect(() => {
    latestTasksRef.current = tasks;
  }, [tasks]);

  useEffect(() => {
    if (heldTasks === null) return undefined;

    const timer = setTimeout(() => {
      onRelease?.();
      setHeldTasks(null);
    }, MOTION.rowCollapseDelayMs);
    return () => clearTimeout(timer);
  }, [heldTasks, onRelease]);

  const holdOrder = useCallback((taskId) => {
    const latestTasks = latestTasksRef.current;
    setHeldTasks((currentTasks) =>
      (currentTasks ?? latestTasks).map((task) =>
        task.id === taskId ? { ...toggleStatus(task), listedTask: task.listedTask ?? task } : task,
      ),
    );
  }, []);

  return { shownTasks: heldTasks ?? tasks, holdOrder };
};
