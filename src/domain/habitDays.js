import { addDays, getWeekday, listDates } from './dates';
import { countDoneChecks, findFirstDoneDate, getCheckState } from './habitCheckLog';
import { matchesSchedule } from './habitSchedule';
import { computeStreaks } from './habitStreaks';
import { getProgressPercent } from './numbers';

const RECENT_DAY_COUNT = 7;
const COMPLETION_RATE_DAY_COUNT = 30;

/** Returns the start of the schedule, or the first done check if that is earlier. */
export const getHabitStartDate = (habit, checkLog) => {
  const { fromDate } = habit.scheduleHistory[0];
  const firstDoneDate = findFirstDoneDate(checkLog);
  return firstDoneDate && firstDoneDate < fromDate ? firstDoneDate : fromDate;
};

const getDayStatus = ({ habit, checkLog, startDate, today }, date) => {
  const checkState = date <= today && getCheckState(checkLog, date);

  if (checkState) return checkState;
  if (!matchesSchedule(habit, date)) return 'unscheduled';
  if (date > today) return 'upcoming';
  if (date === today) return 'due';
  return date < startDate ? 'notStarted' : 'missed';
};

/**
 * Returns `{ date, weekday, status }` for each of `dates`. `status` is done, skipped, missed,
 * due (today, unchecked), upcoming, unscheduled or notStarted.
 */
export const listHabitDays = (habit, checkLog, { dates, today }) => {
  const context = { habit, checkLog, today, startDate: getHabitStartDate(habit, checkLog) };

  return dates.map((date) => ({
    date,
    weekday: getWeekday(date),
    status: getDayStatus(context, date),
  }));
};

/** Counts done days, and done or missed days. Skipped days and an unchecked today are left out. */
export const countCompletion = (days) => {
  const doneCount = days.filter(({ status }) => status === 'done').length;
  const missedCount = days.filter(({ status }) => status === 'missed').length;
  return { doneCount, expectedCount: doneCount + missedCount };
};

/** Returns an integer from 0 to 100, or null if `expectedCount` is 0. */
export const getCompletionPercent = ({ doneCount, expectedCount }) =>
  expectedCount === 0 ? null : getProgressPercent(doneCount, expectedCount);

const listTrailingDates = (lastDate, dayCount) =>
  listDates(addDays(lastDate, 1 - dayCount), dayCount);

/** Returns the streaks and the last seven days. */
export const summarizeHabit = (habit, checkLog, today) => {
  const dates = listTrailingDates(today, RECENT_DAY_COUNT);
  const recentDays = listHabitDays(habit, checkLog, { dates, today });

  return {
    ...computeStreaks(habit, checkLog, today),
    recentDays,
    todayStatus: recentDays.at(-1).status,
  };
};

export const getHabitStatistics = (habit, checkLog, today) => {
  const dates = listTrailingDates(today, COMPLETION_RATE_DAY_COUNT);
  const completion = countCompletion(listHabitDays(habit, checkLog, { dates, today }));

  return {
    checkInCount: countDoneChecks(checkLog),
    completionPercent: getCompletionPercent(completion),
  };
};

/** Returns the status of `today` from its `check` record, which is undefined if there is none. */
export const getTodayStatus = (habit, check, today) => {
  if (check) return check.isSkipped ? 'skipped' : 'done';
  return matchesSchedule(habit, today) ? 'due' : 'unscheduled';
};

/** Returns the habit `entry` with today's done check added or removed. */
export const toggleTodayStatus = (entry, today) => {
  const check = entry.todayStatus === 'done' ? undefined : { isSkipped: false };
  return { ...entry, todayStatus: getTodayStatus(entry.habit, check, today) };
};

/** Returns the habit entries that are due or done today. */
export const filterTodayHabits = (entries) =>
  entries.filter(({ todayStatus }) => todayStatus === 'due' || todayStatus === 'done');

export const countDoneToday = (entries) =>
  entries.filter(({ todayStatus }) => todayStatus === 'done').length;
