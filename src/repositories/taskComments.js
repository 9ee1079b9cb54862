import { createRecord, deleteRecord, selectRecords } from './records';

/** Returns the comments on a task, oldest first. */
export const listComments = (source, taskId) =>
  selectRecords(
    source,
    'SELECT data FROM task_comment WHERE task_id = ? AND deleted_at IS NULL ORDER BY created_at',
    [taskId],
  );

export const addComment = (transaction, { taskId, text }) =>
  createRecord(transaction, 'taskComment', { taskId, text });

export const deleteComment = (transaction, commentId) =>
  deleteRecord(transaction, 'taskComment', commentId);
