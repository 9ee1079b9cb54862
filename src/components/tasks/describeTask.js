import { toLocalDate } from '../../domain/dates';
import { isTaskDone } from '../../domain/tasks';

/** The group header names the due date, except for overdue and done tasks. */
const describeDueDate = (task, { today, formatRelativeDate }) => {
  const isDone = isTaskDone(task);
  if (!task.dueDate || (!isDone && task.dueDate >= today)) return null;

  const color = isDone ? undefined : 'danger';
  return {
    icon: 'calendar-clear-outline',
    text: formatRelativeDate(task.dueDate),
    color,
  };
};

const describeBlock = (task, { today, timezone, formatRelativeDate, formatTimeRange }) => {
  if (!task.blockStart || isTaskDone(task)) return null;

  const blockDate = toLocalDate(task.blockStart, timezone);
  const range = formatTimeRange(task.blockStart, task.blockEnd);
  return {
    icon: 'time-outline',
    text: blockDate === task.dueDate ? range : `${formatRelativeDate(blockDate)} ${range}`,
    color: blockDate >= today ? 'primary' : undefined,
  };
};

/**
 * Returns the metadata of a task row as `{ icon, text, label, color }` entries.
 * `label` is what a screen reader says in place of `text`.
 */
export const listTaskDetails = ({ task, teamName, isPending }, context) => {
  const { progress } = task;
  const { t } = context;

  return [
    isPending && { icon: 'cloud-offline-outline', label: t('tasks.row.pending') },
    describeDueDate(task, context),
    describeBlock(task, context),
    task.status === 'in_progress' && {
      text: t('tasks.statuses.in_progress'),
      color: 'ai',
    },
    progress && {
      icon: 'list-outline',
      text: `${progress.doneCount}/${progress.totalCount}`,
      label: t('tasks.row.subtasks', progress),
    },
    task.recurrenceRule && { icon: 'repeat-outline', label: t('tasks.row.repeats') },
    ...task.tags.map((tag) => ({ text: `#${tag}` })),
    teamName && { icon: 'people-outline', text: teamName },
  ].filter(Boolean);
};

/** Returns the accessible name of a task row. */
export const describeTask = ({ task, details, assigneeName }, t) =>
  [
    task.title,
    t(`tasks.row.priorities.${task.priority}`),
    ...details.map(({ label, text }) => label ?? text),
    assigneeName && t('tasks.row.assignee', { name: assigneeName }),
  ]
    .filter(Boolean)
    .join(', ');
