/** What the calendar shows for a day: event occurrences together with the user's tasks. */
import { getShortSpanStart, listEventOccurrences, SHORT_SPAN_DAYS } from './events';
import { selectTasksWithProgress, TASK_WITH_PROGRESS_COLUMNS } from './subtasks';
import { MY_TASK_CONDITION } from './teams';
import { buildDaySchedule, listEventDates } from '../domain/calendarItems';
import { countDaysBetween, getDayRange, listDates } from '../domain/dates';

/** Returns the SQL for the user's tasks that are due on a day or have a block on it. */
const buildDayTasksSql = (column, { date, earliestStart, start, end }) => `
  SELECT ${column} FROM task
  WHERE deleted_at IS NULL AND due_date = ${date} AND ${MY_TASK_CONDITION}
  UNION ALL
  SELECT ${column} FROM task INDEXED BY task_by_block_range
  WHERE deleted_at IS NULL AND block_start >= ${earliestStart} AND block_start < ${end}
    AND block_end > ${start} AND due_date IS NOT ${date} AND ${MY_TASK_CONDITION}
  UNION ALL
  SELECT ${column} FROM task INDEXED BY task_long_block
  WHERE deleted_at IS NULL AND julianday(block_end) - julianday(block_start) > ${SHORT_SPAN_DAYS}
    AND block_start < ${earliestStart} AND block_end > ${start} AND due_date IS NOT ${date}
    AND ${MY_TASK_CONDITION}`;

const DAY_TASKS_SQL = buildDayTasksSql(TASK_WITH_PROGRESS_COLUMNS, {
  date: '?1',
  earliestStart: '?2',
  start: '?3',
  end: '?4',
});

const TASK_DATES_SQL = `
  SELECT day.value ->> 'date' AS date FROM json_each(?) AS day
  WHERE EXISTS (${buildDayTasksSql('1', {
    date: "day.value ->> 'date'",
    earliestStart: "day.value ->> 'earliestStart'",
    start: "day.value ->> 'start'",
    end: "day.value ->> 'end'",
  })})`;

const getDayBounds = (date, timezone) => {
  const { start, end } = getDayRange(date, timezone);

  return { date, earliestStart: getShortSpanStart(start), start, end };
};

export const getDaySchedule = async (source, { date, timezone }) => {
  const { earliestStart, start, end } = getDayBounds(date, timezone);
  const [occurrences, tasks] = await Promise.all([
    listEventOccurrences(source, { firstDate: date, lastDate: date, timezone }),
    selectTasksWithProgress(source, DAY_TASKS_SQL, [date, earliestStart, start, end]),
  ]);

  return buildDaySchedule({ occurrences, tasks, date, timezone });
};

/** Returns the `eventDates` and `taskDates` from `firstDate` to `lastDate` that get a dot. */
export const listMarkedDates = async (source, { firstDate, lastDate, timezone }) => {
  const dates = listDates(firstDate, countDaysBetween(firstDate, lastDate) + 1);
  const days = dates.map((date) => getDayBounds(date, timezone));
  const [occurrences, taskRows] = await Promise.all([
    listEventOccurrences(source, { firstDate, lastDate, timezone }),
    source.selectRows(TASK_DATES_SQL, [JSON.stringify(days)]),
  ]);

  return {
    eventDates: listEventDates(occurrences, days),
    taskDates: taskRows.map(({ date }) => date),
  };
};
