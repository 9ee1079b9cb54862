import { selectRecords } from './records';
import { parseCheckLog } from '../domain/habitCheckLog';
import { getTodayStatus } from '../domain/habitDays';

const SELECT_HABIT_LOG_SQL = `
  SELECT data, (
    SELECT json_group_array(json_array(block_index, done_mask, skipped_mask))
    FROM habit_check_block WHERE habit_id = habit.id
  ) AS serializedLog
  FROM habit WHERE deleted_at IS NULL`;

const LIST_HABIT_LOGS_SQL = `${SELECT_HABIT_LOG_SQL} ORDER BY created_at, id`;

const parseHabitLog = (row) => ({
  habit: JSON.parse(row.data),
  checkLog: parseCheckLog(row.serializedLog),
});

export const listHabits = (source) =>
  selectRecords(source, 'SELECT data FROM habit WHERE deleted_at IS NULL ORDER BY created_at, id');

/** Returns the done and skipped checks from `firstDate` to `lastDate`, both included. */
export const listChecksInRange = (source, { firstDate, lastDate }) =>
  selectRecords(
    source,
    'SELECT data FROM habit_check WHERE deleted_at IS NULL AND date BETWEEN ? AND ?',
    [firstDate, lastDate],
  );

/** Returns `{ habit, checkLog }` for every habit, oldest first. */
export const listHabitLogs = async (source) => {
  const rows = await source.selectRows(LIST_HABIT_LOGS_SQL);
  return rows.map(parseHabitLog);
};

/** Returns `{ habit, checkLog }`, or null if `habitId` is unknown or deleted. */
export const getHabitLog = async (source, habitId) => {
  const [row] = await source.selectRows(`${SELECT_HABIT_LOG_SQL} AND id = ?`, [habitId]);
  return row ? parseHabitLog(row) : null;
};

/**
 * Returns `{ habit, serializedLog, todayStatus }` for every habit, oldest first. The log stays
 * serialized, so that only a visible row parses it, and only after its checks have changed.
 */
export const listHabitEntries = async (source, today) => {
  const [rows, todayChecks] = await Promise.all([
    source.selectRows(LIST_HABIT_LOGS_SQL),
    listChecksInRange(source, { firstDate: today, lastDate: today }),
  ]);
  const checksByHabitId = new Map(todayChecks.map((check) => [check.habitId, check]));

  return rows.map(({ data, serializedLog }) => {
    const habit = JSON.parse(data);
    const todayStatus = getTodayStatus(habit, checksByHabitId.get(habit.id), today);
    return { habit, serializedLog, todayStatus };
  });
};
