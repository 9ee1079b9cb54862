/** Every write of a task. `context` is `{ now, today, timezone }`. */
import { createRecord, deleteRecord, getRecord, updateRecord } from './records';
import { listSubtasks, saveSubtasks } from './subtasks';
import { listOverdueTasks } from './tasks';
import { loadTaskRights } from './teams';
import { toLocalDate } from '../domain/dates';
import { listChangedFields, pickChangedFields } from '../domain/objects';
import {
  buildNextOccurrence,
  getNextOccurrenceId,
  getNextSchedule,
} from '../domain/taskRecurrence';
import { addImpliedChanges, isTaskDone, NO_BLOCK } from '../domain/tasks';

const BLANK_TASK = { status: 'todo', dueDate: null, ...NO_BLOCK };

/** Returns the task that completing `taskId` created, or null if it is absent or deleted. */
export const findNextOccurrence = async (source, taskId) => {
  const nextTask = await getRecord(source, 'task', getNextOccurrenceId(taskId));
  return nextTask?.deletedAt ? null : nextTask;
};

const loadNextOccurrenceFields = async (source, task, today) =>
  buildNextOccurrence({ task, subtasks: await listSubtasks(source, task.id), today });

const createNextOccurrence = async (transaction, task, { today }) => {
  if (!task.recurrenceRule || (await findNextOccurrence(transaction, task.id))) return;

  const occurrence = await loadNextOccurrenceFields(transaction, task, today);
  if (occurrence === null) return;

  // Always a create, also of a deleted copy: a team member may create it but may not edit it.
  await createRecord(transaction, 'task', occurrence.task);
  for (const subtask of occurrence.subtasks) await createRecord(transaction, 'subtask', subtask);
};

const hasFields = (record, fields) => listChangedFields(record ?? {}, fields).length === 0;

const isUneditedCopy = (copy, expected) =>
  hasFields(copy.task, expected.task) &&
  copy.subtasks.length === expected.subtasks.length &&
  expected.subtasks.every((fields) => copy.subtasks.some((subtask) => hasFields(subtask, fields)));

/** Keeps a next occurrence that the user has edited since `task` was completed. */
const removeNextOccurrence = async (transaction, task, { timezone }) => {
  const nextTask = await findNextOccurrence(transaction, task.id);
  if (nextTask === null) return;

  const completionDate = toLocalDate(task.completedAt, timezone);
  const expected = await loadNextOccurrenceFields(transaction, task, completionDate);
  const subtasks = await listSubtasks(transaction, nextTask.id);
  if (expected === null || !isUneditedCopy({ task: nextTask, subtasks }, expected)) return;

  for (const { id } of subtasks) await deleteRecord(transaction, 'subtask', id);
  await deleteRecord(transaction, 'task', nextTask.id);
};

/** Applies `changes` with the completion and rescheduling rules. Returns the edited task. */
export const editTask = async (transaction, { taskId, changes }, context) => {
  const task = await getRecord(transaction, 'task', taskId);
  if (task === null) throw new Error(`No task record has id=${taskId}`);

  const allChanges = pickChangedFields(task, addImpliedChanges(task, changes, context));
  const wasDone = isTaskDone(task);
  const isDone = isTaskDone({ status: changes.status ?? task.status });

  // The server lets a team member delete the copy only while the task is open. Undo reverts in
  // reverse order, so the copy is created before the completion and removed after the reopening.
  if (!wasDone && isDone)
    await createNextOccurrence(transaction, { ...task, ...allChanges }, context);
  const editedTask = await updateRecord(transaction, 'task', taskId, allChanges);
  if (wasDone && !isDone) await removeNextOccurrence(transaction, task, context);

  return editedTask;
};

export const createTask = async (transaction, { fields, subtasks = [] }, context) => {
  const allFields = addImpliedChanges(BLANK_TASK, fields, context);
  const task = await createRecord(transaction, 'task', allFields);

  await saveSubtasks(transaction, task.id, { created: subtasks, updated: [], deletedIds: [] });
  if (isTaskDone(task)) await createNextOccurrence(transaction, task, context);

  return task;
};

/** Subtasks are written first, so that a completion in `changes` copies them as edited. */
export const editTaskWithSubtasks = async (transaction, edit, context) => {
  const { taskId, changes, subtaskChanges } = edit;

  await saveSubtasks(transaction, taskId, subtaskChanges);
  return editTask(transaction, { taskId, changes }, context);
};

/** Moves a recurring task to its next occurrence without recording a completion. */
export const skipOccurrence = async (transaction, taskId, context) => {
  const task = await getRecord(transaction, 'task', taskId);
  const schedule = getNextSchedule(task, context.today);
  if (schedule === null) throw new Error(`The task with id=${taskId} has no next occurrence`);

  for (const { id } of await listSubtasks(transaction, taskId)) {
    await updateRecord(transaction, 'subtask', id, { isDone: false });
  }
  return editTask(transaction, { taskId, changes: { ...schedule, status: 'todo' } }, context);
};

/** Moves the overdue tasks that match `criteria` and that the user may edit. Returns their count. */
export const moveOverdueTasksToToday = async (transaction, criteria, context) => {
  const getRights = await loadTaskRights(transaction, context.now);
  const overdueTasks = await listOverdueTasks(transaction, criteria, context.today);
  const editableTasks = overdueTasks.filter((task) => getRights(task).canEdit);

  for (const { id } of editableTasks) {
    await editTask(transaction, { taskId: id, changes: { dueDate: context.today } }, context);
  }
  return editableTasks.length;
};
