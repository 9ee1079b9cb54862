import { useCallback, useEffect, useState } from 'react';

import { useToggleTask } from './taskMutations';
import { MOTION } from '../constants/theme';
import { getToggledStatus } from '../domain/tasks';

/**
 * The state of a list's checkboxes. `toggleTask(task)` starts the write, and `applyToggle(task)`
 * returns the task with its new status at once. `isHolding` stays true for a moment after the last
 * toggle, so that a list can keep its order. The stable function `onRelease` runs when that ends.
 */
export const useTaskCheckboxes = (onRelease) => {
  const saveToggle = useToggleTask();
  const [statusesById, setStatusesById] = useState(null);

  useEffect(() => {
    if (statusesById === null) return undefined;

    const timer = setTimeout(() => {
      onRelease?.();
      setStatusesById(null);
    }, MOTION.rowCollapseDelayMs);
    return () => clearTimeout(timer);
  }, [statusesById, onRelease]);

  const toggleTask = useCallback(
    (task) => {
      setStatusesById((current) => ({ ...current, [task.id]: getToggledStatus(task) }));
      saveToggle(task);
    },
    [saveToggle],
  );

  const applyToggle = useCallback(
    (task) => {
      const status = statusesById?.[task.id];
      return status ? { ...task, status } : task;
    },
    [statusesById],
  );

  return { toggleTask, applyToggle, isHolding: statusesById !== null };
};
