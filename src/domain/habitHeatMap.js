import { addDays, getWeekStart, listDates } from './dates';
import { getCheckState } from './habitCheckLog';
import { listHabitDays } from './habitDays';
import { matchesSchedule } from './habitSchedule';
import { computeStreaks } from './habitStreaks';

export const HEAT_MAP_WEEK_COUNT = 14;
const HEAT_MAP_DAY_COUNT = HEAT_MAP_WEEK_COUNT * 7;

/** Returns the first date of page `pageIndex`. Page 0 ends with the week of `today`. */
export const getHeatMapFirstDate = ({ today, firstWeekday, pageIndex }) =>
  addDays(getWeekStart(today, firstWeekday), 7 - HEAT_MAP_DAY_COUNT * (pageIndex + 1));

/** Returns 1 for a streak of up to 2 days, 2 for 3 to 6 days and 3 for 7 days or more. */
const getHeatLevel = (streak) => {
  if (streak >= 7) return 3;
  return streak >= 3 ? 2 : 1;
};

const getStreakBefore = (habit, checkLog, date) => {
  const { currentStreak } = computeStreaks(habit, checkLog, date);
  const isCounted = getCheckState(checkLog, date) === 'done' && matchesSchedule(habit, date);
  return isCounted ? currentStreak - 1 : currentStreak;
};

/** Returns one array of seven days per week. A done day has a `heatLevel` of 1 to 3, others 0. */
export const buildHeatMap = (habit, checkLog, { firstDate, today }) => {
  const dates = listDates(firstDate, HEAT_MAP_DAY_COUNT);
  let streak = getStreakBefore(habit, checkLog, firstDate);

  const days = listHabitDays(habit, checkLog, { dates, today }).map((day) => {
    if (day.status === 'missed') streak = 0;
    if (day.status !== 'done') return { ...day, heatLevel: 0 };

    if (matchesSchedule(habit, day.date)) streak += 1;
    return { ...day, heatLevel: getHeatLevel(streak) };
  });

  return Array.from({ length: HEAT_MAP_WEEK_COUNT }, (_, index) =>
    days.slice(index * 7, index * 7 + 7),
  );
};
