import { getDaySchedule } from './calendarDays';
import { getRecord } from './records';
import { editTask } from './taskWrites';
import { loadTaskRights, MY_TASK_CONDITION } from './teams';
import { isUnscheduled } from '../domain/calendarItems';
import { getDayRange, toInstant } from '../domain/dates';
import { findFreeSlot } from '../domain/dayPlan';

/** More than twice the 144 shortest blocks that fit in one day. */
const MAX_CANDIDATE_COUNT = 300;

const CANDIDATES_SQL = `
  SELECT data, count(*) OVER () AS total_count FROM task
  WHERE deleted_at IS NULL AND status <> 'done' AND due_order <= ?1
    AND (block_end IS NULL OR block_end <= ?2) AND ${MY_TASK_CONDITION}
  ORDER BY priority_order, due_date, created_at
  LIMIT ${MAX_CANDIDATE_COUNT}`;

/**
 * Returns the most urgent unscheduled `tasks` due by `date` that the user may edit, and the
 * `omittedCount` of those past the limit.
 */
export const listPlanCandidates = async (source, { date, now }) => {
  const rows = await source.selectRows(CANDIDATES_SQL, [date, now]);
  const getRights = await loadTaskRights(source, now);

  return {
    tasks: rows.map((row) => JSON.parse(row.data)).filter((task) => getRights(task).canEdit),
    omittedCount: (rows[0]?.total_count ?? 0) - rows.length,
  };
};

export const setTaskBlock = (transaction, { taskId, start, end }, context) =>
  editTask(transaction, { taskId, changes: { blockStart: start, blockEnd: end } }, context);

/** Skips a task that was deleted, completed or scheduled since the plan was shown. */
export const savePlan = async (transaction, proposals, context) => {
  for (const { task, start, end } of proposals) {
    const storedTask = await getRecord(transaction, 'task', task.id);
    const isStillOpen =
      storedTask && !storedTask.deletedAt && isUnscheduled(storedTask, context.now);

    if (isStillOpen) await setTaskBlock(transaction, { taskId: task.id, start, end }, context);
  }
};

/**
 * Gives `task` the first free slot after `wakeMinute` on `date`, or today if `date` has passed.
 * Returns the slot, or null if that day has no room.
 */
export const scheduleInFreeSlot = async (transaction, { task, date, wakeMinute }, context) => {
  const { now, today, timezone } = context;
  const slotDate = date < today ? today : date;
  const wakeTime = toInstant(slotDate, wakeMinute, timezone);
  const { segments } = await getDaySchedule(transaction, { date: slotDate, timezone });

  const slot = findFreeSlot({
    range: { start: wakeTime > now ? wakeTime : now, end: getDayRange(slotDate, timezone).end },
    busyRanges: segments,
    durationMin: task.estimateMin,
  });
  if (slot) await setTaskBlock(transaction, { taskId: task.id, ...slot }, context);

  return slot;
};
