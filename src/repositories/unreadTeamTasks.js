/**
 * Unread assignments and comments. The read marker of a task lists what the user has seen rather
 * than when, because a comment written offline can arrive with a time before the last visit.
 */
import { setLocalState } from './localState';
import { getRecord } from './records';
import { listComments } from './taskComments';
import { MY_MEMBER_IDS_SQL } from './teams';
import { addMinutes, MINUTES_PER_DAY } from '../domain/dates';

const MARKER_KEY_PREFIX = 'taskReadMarker:';

/** Markers do not sync, so without this limit a new phone would show all history as unread. */
const UNREAD_DAY_COUNT = 30;

const MARKER_JOIN = `LEFT JOIN local_state AS marker ON marker.key = '${MARKER_KEY_PREFIX}' || task.id`;

const UNREAD_ASSIGNMENTS_SQL = `
  SELECT task.id, task.team_id, 1 AS is_assignment
  FROM task ${MARKER_JOIN}
  WHERE task.deleted_at IS NULL
    AND task.team_id IN (SELECT id FROM team)
    AND task.status IN ('todo', 'in_progress')
    AND task.assignee_id IN (${MY_MEMBER_IDS_SQL})
    AND task.data ->> 'assignedById' <> ?1
    AND task.data ->> 'assignedAt' > ?2
    AND task.data ->> 'assignedAt' IS NOT marker.value ->> 'assignedAt'`;

const UNREAD_COMMENTS_SQL = `
  SELECT task.id, task.team_id, 0 AS is_assignment
  FROM task_comment AS comment CROSS JOIN task ON task.id = comment.task_id ${MARKER_JOIN}
  WHERE comment.created_at > ?2 AND comment.deleted_at IS NULL AND comment.author_id IS NOT ?1
    AND task.deleted_at IS NULL AND task.team_id IS NOT NULL
    AND comment.id NOT IN (SELECT value FROM json_each(marker.value, '$.commentIds'))`;

/** Returns `[{ taskId, teamId, isNewAssignment, commentCount }]`, one for each unread task. */
export const listUnreadTasks = async (source, now) => {
  const rows = await source.selectRows(
    `SELECT id, team_id, MAX(is_assignment) AS is_assignment,
            SUM(NOT is_assignment) AS comment_count
     FROM (${UNREAD_ASSIGNMENTS_SQL} UNION ALL ${UNREAD_COMMENTS_SQL}) GROUP BY id`,
    [source.userId, addMinutes(now, -UNREAD_DAY_COUNT * MINUTES_PER_DAY)],
  );

  return rows.map((row) => ({
    taskId: row.id,
    teamId: row.team_id,
    isNewAssignment: row.is_assignment === 1,
    commentCount: row.comment_count,
  }));
};

export const markTaskRead = async (transaction, taskId) => {
  const task = await getRecord(transaction, 'task', taskId);
  const comments = await listComments(transaction, taskId);

  await setLocalState(transaction, MARKER_KEY_PREFIX + taskId, {
    assignedAt: task?.assignedAt ?? null,
    commentIds: comments.map((comment) => comment.id),
  });
};
