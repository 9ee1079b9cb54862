/** The `use<Action>` hooks return a stable function and confirm with a toast that offers Undo. */
import { useTranslation } from 'react-i18next';

import { useFormatters } from './useFormatters';
import { useLocalAction, useLocalMutation } from './useLocalMutation';
import { getShortTitle, getToggledStatus, isTaskDone } from '../domain/tasks';
import { deleteRecord } from '../repositories/records';
import {
  createTask,
  editTask,
  editTaskWithSubtasks,
  findNextOccurrence,
  moveOverdueTasksToToday,
  skipOccurrence,
} from '../repositories/taskWrites';
import { playSuccessHaptic } from '../services/haptics';
import { showToast } from '../services/toast';

const useUndoableWrite = (write, getMessage) => {
  const onSuccess = ({ value, undo }) => showToast({ message: getMessage(value), onUndo: undo });

  return useLocalMutation(write, { onSuccess }).mutate;
};

const toggleTask = async (transaction, task, context) => {
  const changes = { status: getToggledStatus(task) };
  const editedTask = await editTask(transaction, { taskId: task.id, changes }, context);

  return { task: editedTask, nextTask: await findNextOccurrence(transaction, task.id) };
};

/** Returns `toggleTask(task)`, which completes an open task and reopens a done one. */
export const useToggleTask = () => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  const getMessage = ({ task, nextTask }) => {
    if (!isTaskDone(task)) return t('tasks.toasts.reopened', { title: getShortTitle(task) });
    if (!nextTask?.dueDate) return t('tasks.toasts.completed', { title: getShortTitle(task) });

    return t('tasks.toasts.completedWithNext', { date: formatDate(nextTask.dueDate) });
  };

  const onSuccess = ({ value, undo }) => {
    if (isTaskDone(value.task)) playSuccessHaptic();
    showToast({ message: getMessage(value), onUndo: undo });
  };

  return useLocalAction(toggleTask, { onSuccess });
};

/** Returns `deleteTask(task)`. Subtasks stay stored, so that Undo restores the task whole. */
export const useDeleteTask = () => {
  const { t } = useTranslation();

  return useUndoableWrite(
    (transaction, task) => deleteRecord(transaction, 'task', task.id),
    (task) => t('tasks.toasts.deleted', { title: getShortTitle(task) }),
  );
};

/** Returns `postponeTask({ taskId, dueDate })`. */
export const usePostponeTask = () => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return useUndoableWrite(
    (transaction, { taskId, dueDate }, context) =>
      editTask(transaction, { taskId, changes: { dueDate } }, context),
    ({ dueDate }) => t('tasks.toasts.postponed', { date: formatDate(dueDate) }),
  );
};

/** Returns `skipOccurrence(taskId)`. */
export const useSkipOccurrence = () => {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return useUndoableWrite(skipOccurrence, ({ dueDate }) =>
    t('tasks.toasts.skipped', { date: formatDate(dueDate) }),
  );
};

/** Returns `moveOverdueTasks(criteria)`. */
export const useMoveOverdueTasks = () => {
  const { t } = useTranslation();

  // A second tap moves nothing and must not replace the Undo of the first.
  const onSuccess = ({ value: count, undo }) => {
    if (count > 0) showToast({ message: t('tasks.toasts.movedToToday', { count }), onUndo: undo });
  };

  return useLocalAction(moveOverdueTasksToToday, { onSuccess });
};

export const useCreateTaskMutation = () => useLocalMutation(createTask);

export const useEditTaskMutation = () => useLocalMutation(editTaskWithSubtasks);
