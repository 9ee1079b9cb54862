import { MY_MEMBER_IDS_SQL } from './teams';
import { STATUSES } from '../domain/tasks';
import { EMPTY_TASK_COUNTS } from '../domain/teamBoard';

const OPEN_TASK_ORDER = `
  due_date NULLS LAST, CASE priority WHEN 'high' THEN 0 WHEN 'medium' THEN 1 ELSE 2 END,
  created_at, id`;
const DONE_TASK_ORDER = 'completed_at DESC, id DESC';

/** Returns `{ [teamId]: counts }`: tasks by status, and the open ones assigned to the user. */
export const countTasksByTeam = async (source) => {
  const rows = await source.selectRows(
    `SELECT team_id,
            SUM(status = 'todo') AS todo,
            SUM(status = 'in_progress') AS in_progress,
            SUM(status = 'done') AS done,
            TOTAL(status <> 'done' AND assignee_id IN (${MY_MEMBER_IDS_SQL})) AS assignedToMe
     FROM task WHERE deleted_at IS NULL AND team_id IS NOT NULL GROUP BY team_id`,
  );

  return Object.fromEntries(rows.map(({ team_id: teamId, ...counts }) => [teamId, counts]));
};

const countTeamTasks = async (source, teamId) => {
  const rows = await source.selectRows(
    `SELECT status, COUNT(*) AS total FROM task
     WHERE deleted_at IS NULL AND team_id = ? GROUP BY status`,
    [teamId],
  );

  return {
    ...EMPTY_TASK_COUNTS,
    ...Object.fromEntries(rows.map((row) => [row.status, row.total])),
  };
};

const listColumnTasks = async (source, { teamId, status, rowLimit }) => {
  const order = status === 'done' ? DONE_TASK_ORDER : OPEN_TASK_ORDER;
  const rows = await source.selectRows(
    `SELECT data,
            (SELECT COUNT(*) FROM task_comment
             WHERE task_id = page.id AND deleted_at IS NULL) AS comment_count
     FROM (SELECT * FROM task WHERE deleted_at IS NULL AND team_id = ? AND status = ?
           ORDER BY ${order} LIMIT ?) AS page
     ORDER BY ${order}`,
    [teamId, status, rowLimit],
  );

  return rows.map((row) => ({ ...JSON.parse(row.data), commentCount: row.comment_count }));
};

/** Returns the team's task `counts` and, in `columns`, the first `rowLimit` tasks of each status. */
export const getBoard = async (source, { teamId, rowLimit }) => {
  const [counts, ...taskLists] = await Promise.all([
    countTeamTasks(source, teamId),
    ...STATUSES.map((status) => listColumnTasks(source, { teamId, status, rowLimit })),
  ]);

  const columns = STATUSES.map((status, index) => ({ status, tasks: taskLists[index] }));
  return { counts, columns };
};
