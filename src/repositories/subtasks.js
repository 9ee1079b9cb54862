import { createRecord, deleteRecord, selectRecords, updateRecord } from './records';

export const listSubtasks = (source, taskId) =>
  selectRecords(
    source,
    'SELECT data FROM subtask WHERE task_id = ? AND deleted_at IS NULL ORDER BY position, id',
    [taskId],
  );

/** Returns `{ [taskId]: { doneCount, totalCount } }` for those of `taskIds` that have subtasks. */
export const getSubtaskProgress = async (source, taskIds) => {
  const rows = await source.selectRows(
    `SELECT task_id AS taskId, sum(is_done) AS doneCount, count(*) AS totalCount FROM subtask
     WHERE task_id IN (SELECT value FROM json_each(?)) AND deleted_at IS NULL
     GROUP BY task_id`,
    [JSON.stringify(taskIds)],
  );
  return Object.fromEntries(rows.map(({ taskId, ...progress }) => [taskId, progress]));
};

/** Applies a result of `diffSubtasks`. */
export const saveSubtasks = async (transaction, taskId, { created, updated, deletedIds }) => {
  for (const id of deletedIds) await deleteRecord(transaction, 'subtask', id);
  for (const { id, changes } of updated) await updateRecord(transaction, 'subtask', id, changes);
  for (const fields of created) await createRecord(transaction, 'subtask', { ...fields, taskId });
};
