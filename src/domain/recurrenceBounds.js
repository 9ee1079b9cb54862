import { RRule } from 'rrule';

import { countDaysBetween, DAYS_PER_WEEK, getWeekday } from './dates';

const MONTHS_PER_YEAR = 12;

const getMonth = (date) => Number(date.slice(5, 7));

const countMonthsBetween = (fromDate, toDate) =>
  (toDate.slice(0, 4) - fromDate.slice(0, 4)) * MONTHS_PER_YEAR +
  getMonth(toDate) -
  getMonth(fromDate);

/** Returns whether one of `positions` in a cycle is at most `stepCount` steps after `first`. */
const reachesAnyPosition = (positions, { first, stepCount, cycleLength }) =>
  [positions]
    .flat()
    .some((position) => (position - first + cycleLength) % cycleLength <= stepCount);

/**
 * Returns false only if the series has no occurrence from `fromDate` to `toDate`, both included.
 * It costs a fraction of an expansion, and rules out most series for a day or a month.
 */
export const canOccurBetween = ({ rule, anchorDate, fromDate, toDate }) => {
  const { freq, until, bymonth, bymonthday, byweekday } = RRule.parseString(rule);
  if (until && until.toISOString() < fromDate) return false;

  const namesDays = Boolean(byweekday || bymonthday);

  if (freq === RRule.YEARLY && (bymonth || !namesDays)) {
    return reachesAnyPosition(bymonth ?? getMonth(anchorDate), {
      first: getMonth(fromDate),
      stepCount: countMonthsBetween(fromDate, toDate),
      cycleLength: MONTHS_PER_YEAR,
    });
  }

  if (freq === RRule.WEEKLY && (byweekday || !namesDays)) {
    const weekdays = byweekday?.map((weekday) => weekday.getJsWeekday());
    return reachesAnyPosition(weekdays ?? getWeekday(anchorDate), {
      first: getWeekday(fromDate),
      stepCount: countDaysBetween(fromDate, toDate),
      cycleLength: DAYS_PER_WEEK,
    });
  }

  return true;
};
