import {
  addDays,
  countDaysBetween,
  countDaysInMonth,
  DAYS_PER_WEEK,
  getWeekStart,
  listDates,
} from './dates';

/** Returns the weeks that cover the month of `monthStart`, each as its 7 dates. */
export const listMonthWeeks = (monthStart, firstWeekday) => {
  const firstDate = getWeekStart(monthStart, firstWeekday);
  const dayCount = countDaysBetween(firstDate, monthStart) + countDaysInMonth(monthStart);

  return Array.from({ length: Math.ceil(dayCount / DAYS_PER_WEEK) }, (_, weekIndex) =>
    listDates(addDays(firstDate, weekIndex * DAYS_PER_WEEK), DAYS_PER_WEEK),
  );
};
