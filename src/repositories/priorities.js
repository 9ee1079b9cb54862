import { selectRecords } from './records';
import { MY_TASK_CONDITION } from './teams';

const MY_LIVE_TASK = `deleted_at IS NULL AND ${MY_TASK_CONDITION}`;

/** Returns the user's tasks due on `today` or with a block in the half-open `dayRange`. */
const listTasksOfDay = (source, { today, dayRange }) =>
  selectRecords(
    source,
    `SELECT data FROM task INDEXED BY task_by_due_date WHERE due_date = ? AND ${MY_LIVE_TASK}
     UNION
     SELECT data FROM task INDEXED BY task_by_block_end
     WHERE block_end > ? AND block_start < ? AND ${MY_LIVE_TASK}`,
    [today, dayRange.start, dayRange.end],
  );

/** Returns the input of selectPriorities, and whether the account holds any task. */
export const getDayTasks = async (source, { today, dayRange }) => {
  const [{ overdueCount, hasAnyTask }] = await source.selectRows(
    `SELECT count(*) AS overdueCount,
       EXISTS (SELECT 1 FROM task WHERE deleted_at IS NULL) AS hasAnyTask
     FROM task INDEXED BY task_open_in_order
     WHERE status <> 'done' AND due_order < ? AND ${MY_LIVE_TASK}`,
    [today],
  );
  const tasks = await listTasksOfDay(source, { today, dayRange });

  return { tasks, overdueCount, hasAnyTask: Boolean(hasAnyTask) };
};
