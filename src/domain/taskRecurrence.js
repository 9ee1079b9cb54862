import { v5 as createUuidV5 } from 'uuid';

import { pickFields } from './objects';
import { getNextOccurrenceDate } from './recurrence';
import { moveBlockWithDueDate } from './tasks';

const INHERITED_FIELDS = [
  'title',
  'notes',
  'priority',
  'tags',
  'reminderMin',
  'estimateMin',
  'recurrenceRule',
  'recurrenceTimezone',
  'teamId',
  'assigneeId',
  'responsibilityRole',
];

/** Deterministic, so that two offline devices create the same task or subtask. */
export const getNextOccurrenceId = (id) => createUuidV5('next', id);

/** Returns the due date and block of the first occurrence after `today` and `task`, or null. */
export const getNextSchedule = (task, today) => {
  if (!task.recurrenceRule) return null;

  const dueDate = getNextOccurrenceDate({
    rule: task.recurrenceRule,
    anchorDate: task.dueDate ?? today,
    afterDate: today,
  });
  if (dueDate === null) return null;

  return { dueDate, ...moveBlockWithDueDate(task, dueDate, task.recurrenceTimezone) };
};

/** Returns the fields of the task and subtasks that follow `task`, or null if none does. */
export const buildNextOccurrence = ({ task, subtasks, today }) => {
  const schedule = getNextSchedule(task, today);
  if (schedule === null) return null;

  const taskId = getNextOccurrenceId(task.id);
  return {
    task: {
      ...pickFields(task, INHERITED_FIELDS),
      ...schedule,
      id: taskId,
      previousTaskId: task.id,
      status: 'todo',
    },
    subtasks: subtasks.map(({ id, title, position }) => ({
      id: getNextOccurrenceId(id),
      taskId,
      title,
      position,
      isDone: false,
    })),
  };
};
