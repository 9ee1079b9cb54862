import { groupItems } from './objects';
import { isTaskDone } from './tasks';

export const OVERDUE_GROUP = 'overdue';
export const NO_DATE_GROUP = 'noDate';
export const DONE_GROUP = 'done';

/** Counting stops here, so that its cost does not grow with the account. */
export const MAX_TASK_COUNT = 1000;

/** Returns one of the three named groups, or the due date. */
export const getGroupKey = (task, today) => {
  if (isTaskDone(task)) return DONE_GROUP;
  if (task.dueDate === null) return NO_DATE_GROUP;

  return task.dueDate < today ? OVERDUE_GROUP : task.dueDate;
};

/** Returns the number of `tasks` in each group, by group key. */
export const countGroupTasks = (tasks, today) => {
  const groups = groupItems(tasks, (task) => getGroupKey(task, today));
  return Object.fromEntries([...groups].map(([key, groupTasks]) => [key, groupTasks.length]));
};

const buildGroupItems = (groupKey, tasks) => [
  { type: 'header', key: groupKey, groupKey },
  ...tasks.map((task, index) => ({
    type: 'task',
    key: task.id,
    task,
    isFirst: index === 0,
    isLast: index === tasks.length - 1,
  })),
];

/**
 * Returns the header and task items of the list for `tasks` in list order. With
 * `showsEmptyToday`, today's header is present without tasks too, followed by a prompt.
 */
export const buildListItems = ({ tasks, today, showsEmptyToday }) => {
  // A write between two page reads can repeat a task until the pages are read again.
  const distinctTasks = [...new Map(tasks.map((task) => [task.id, task])).values()];
  const groups = groupItems(distinctTasks, (task) => getGroupKey(task, today));
  const items = [...groups].flatMap(([key, groupTasks]) => buildGroupItems(key, groupTasks));
  if (!showsEmptyToday || groups.has(today) || items.length === 0) return items;

  const todayIndex = groups.has(OVERDUE_GROUP) ? groups.get(OVERDUE_GROUP).length + 1 : 0;
  items.splice(todayIndex, 0, ...buildGroupItems(today, []), { type: 'prompt', key: 'prompt' });
  return items;
};
