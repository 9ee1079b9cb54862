/** Reads of the task list. `criteria` is the argument of buildTaskCondition. */
import { selectRecords } from './records';
import { selectTasksWithProgress, TASK_WITH_PROGRESS_COLUMNS } from './subtasks';
import { buildTaskCondition } from './taskConditions';
import { addDays } from '../domain/dates';
import { DONE_GROUP, MAX_TASK_COUNT, NO_DATE_GROUP, OVERDUE_GROUP } from '../domain/taskGroups';

export const TASK_PAGE_SIZE = 60;
export const FIRST_TASK_CURSOR = { segmentIndex: 0, offset: 0 };

/** The list is the open tasks followed by the done tasks. Each segment is one index scan. */
const OPEN_SEGMENT = {
  from: "task INDEXED BY task_open_in_order WHERE status <> 'done'",
  order: 'due_order, block_order, priority_order, created_at, id',
};
const DONE_SEGMENT = {
  from: "task INDEXED BY task_done_in_order WHERE status = 'done'",
  order: 'completed_at DESC, id DESC',
};
const SEGMENTS = [OPEN_SEGMENT, DONE_SEGMENT];

const listSegmentTasks = (source, segment, { sql, params }, { limit, offset }) =>
  selectTasksWithProgress(
    source,
    `SELECT ${TASK_WITH_PROGRESS_COLUMNS} FROM ${segment.from} AND ${sql}
     ORDER BY ${segment.order} LIMIT ? OFFSET ?`,
    [...params, limit, offset],
  );

/** Returns `{ tasks, nextCursor }`; `nextCursor` is null after the last page. */
export const listTaskPage = async (source, criteria, cursor = FIRST_TASK_CURSOR) => {
  const condition = buildTaskCondition(criteria);
  const tasks = [];

  for (let index = cursor.segmentIndex; index < SEGMENTS.length; index += 1) {
    const offset = index === cursor.segmentIndex ? cursor.offset : 0;
    const limit = TASK_PAGE_SIZE - tasks.length;
    tasks.push(...(await listSegmentTasks(source, SEGMENTS[index], condition, { limit, offset })));

    if (tasks.length === TASK_PAGE_SIZE) {
      return { tasks, nextCursor: { segmentIndex: index, offset: offset + limit } };
    }
  }
  return { tasks, nextCursor: null };
};

const countDoneTasks = async (source, { sql, params }) => {
  const [{ taskCount }] = await source.selectRows(
    `SELECT count(*) AS taskCount FROM (SELECT 1 FROM ${DONE_SEGMENT.from} AND ${sql} LIMIT ?)`,
    [...params, MAX_TASK_COUNT],
  );
  return taskCount;
};

const countOpenTasksByGroup = async (source, { sql, params }, today) => {
  const rows = await source.selectRows(
    `SELECT
       CASE WHEN due_order = 'none' THEN ? WHEN due_order < ? THEN ? ELSE due_order END AS groupKey,
       sum(dateCount) AS taskCount
     FROM (SELECT due_order, count(*) AS dateCount FROM ${OPEN_SEGMENT.from} AND ${sql}
           GROUP BY due_order)
     GROUP BY groupKey`,
    [NO_DATE_GROUP, today, OVERDUE_GROUP, ...params],
  );
  return Object.fromEntries(rows.map(({ groupKey, taskCount }) => [groupKey, taskCount]));
};

/** Returns the task count of each group key. The count of done tasks stops at MAX_TASK_COUNT. */
export const countTasksByGroup = async (source, criteria, today) => {
  const condition = buildTaskCondition(criteria);
  const [openCounts, doneCount] = await Promise.all([
    countOpenTasksByGroup(source, condition, today),
    countDoneTasks(source, condition),
  ]);

  return { ...openCounts, [DONE_GROUP]: doneCount };
};

export const listOverdueTasks = (source, criteria, today) => {
  const { sql, params } = buildTaskCondition(criteria);

  return selectRecords(
    source,
    `SELECT data FROM ${OPEN_SEGMENT.from} AND ${sql} AND due_order <= ?`,
    [...params, addDays(today, -1)],
  );
};

/** Returns every tag in use, the most used first. */
export const listTags = async (source) => {
  const rows = await source.selectRows(
    'SELECT tag FROM task_tag GROUP BY tag ORDER BY count(*) DESC, tag',
  );
  return rows.map(({ tag }) => tag);
};
