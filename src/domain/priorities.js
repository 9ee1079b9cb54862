import { isBlockRunning, isTaskDone } from './tasks';
import { compareStrings } from './text';

const MAX_PRIORITY_COUNT = 5;

/** Open before done, a running block first, then by block and by age. */
const compareTasks = (first, second, now) =>
  Number(isTaskDone(first)) - Number(isTaskDone(second)) ||
  Number(isBlockRunning(second, now)) - Number(isBlockRunning(first, now)) ||
  Number(first.blockStart === null) - Number(second.blockStart === null) ||
  compareStrings(first.blockStart, second.blockStart) ||
  compareStrings(first.createdAt, second.createdAt);

/**
 * The checklist holds the High tasks due today and any task whose block is running.
 * `otherCount` is the number of open tasks due today that `visibleTasks` leaves out.
 */
export const selectPriorities = (tasks, { now, today }) => {
  const priorities = tasks
    .filter(
      (task) => (task.priority === 'high' && task.dueDate === today) || isBlockRunning(task, now),
    )
    .sort((first, second) => compareTasks(first, second, now));
  const visibleTasks = priorities.slice(0, MAX_PRIORITY_COUNT);
  const otherTasks = tasks.filter(
    (task) => task.dueDate === today && !isTaskDone(task) && !visibleTasks.includes(task),
  );

  return {
    visibleTasks,
    doneCount: priorities.filter(isTaskDone).length,
    totalCount: priorities.length,
    otherCount: otherTasks.length,
  };
};
