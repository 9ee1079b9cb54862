import { createCheckLog } from '../domain/habitCheckLog';
import { selectRecords } from './records';

const SELECT_HABIT_LOG_SQL = `
  SELECT data, (
    SELECT json_group_array(json_array(block_index, done_mask, skipped_mask))
    FROM habit_check_block WHERE habit_id = habit.id
  ) AS blocks
  FROM habit WHERE deleted_at IS NULL`;

const parseHabitLog = (row) => ({
  habit: JSON.parse(row.data),
  checkLog: createCheckLog(JSON.parse(row.blocks)),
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
  const rows = await source.selectRows(`${SELECT_HABIT_LOG_SQL} ORDER BY created_at, id`);
  return rows.map(parseHabitLog);
};

/** Returns `{ habit, checkLog }`, or null if `habitId` is unknown or deleted. */
export const getHabitLog = async (source, habitId) => {
  const [row] = await source.selectRows(`${SELECT_HABIT_LOG_SQL} AND id = ?`, [habitId]);
  return row ? parseHabitLog(row) : null;
};
