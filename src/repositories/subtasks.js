import { createRecord, deleteRecord, selectRecords, updateRecord } from './records';

export const listSubtasks = (source, taskId) =>
  selectRecords(
    source,
    'SELECT data FROM subtask WHERE task_id = ? AND deleted_at IS NULL ORDER BY position, id',
    [taskId],
  );

/** The columns of a query over `task` that `selectTasksWithProgress` parses. */
export const TASK_WITH_PROGRESS_COLUMNS = `data, (
  SELECT json_object('doneCount', sum(is_done), 'totalCount', count(*)) FROM subtask
  WHERE task_id = task.id AND subtask.deleted_at IS NULL HAVING count(*) > 0
) AS progress`;

/** Returns the tasks of `sql`. One with subtasks also has `progress: { doneCount, totalCount }`. */
export const selectTasksWithProgress = async (source, sql, params) => {
  const rows = await source.selectRows(sql, params);

  return rows.map(({ data, progress }) =>
    progress ? { ...JSON.parse(data), progress: JSON.parse(progress) } : JSON.parse(data),
  );
};

/** Applies a result of `diffSubtasks`. */
export const saveSubtasks = async (transaction, taskId, { created, updated, deletedIds }) => {
  for (const id of deletedIds) await deleteRecord(transaction, 'subtask', id);
  for (const { id, changes } of updated) await updateRecord(transaction, 'subtask', id, changes);
  for (const fields of created) await createRecord(transaction, 'subtask', { ...fields, taskId });
};
