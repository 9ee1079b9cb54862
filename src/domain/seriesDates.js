import { addDays, addMonths, countDaysBetween, getMonthStart } from './dates';
import { findOccurrenceDate } from './recurrence';
import { parseRule } from './recurrencePattern';

const AVERAGE_DAYS_PER_MONTH = 30.44;

export const isOccurrenceDate = ({ rule, anchorDate, date }) =>
  findOccurrenceDate({ rule, anchorDate, fromDate: date }) === date;

/** Returns the first date of `rule` on or after `anchorDate`, or null if the rule ends before. */
export const findFirstOccurrenceDate = (rule, anchorDate) =>
  findOccurrenceDate({ rule, anchorDate, fromDate: anchorDate });

/**
 * Returns where the occurrence on `date` falls once the one on `fromDate` has moved to `toDate`
 * and the series follows `rule`. Monthly and yearly series move by months, not by days.
 */
export const shiftSeriesDate = (date, { rule, fromDate, toDate }) => {
  if (fromDate === toDate) return date;

  const { frequency } = parseRule(rule, toDate);
  if (frequency === 'daily' || frequency === 'weekly') {
    return addDays(date, countDaysBetween(fromDate, toDate));
  }

  const dayCount = countDaysBetween(getMonthStart(fromDate), getMonthStart(toDate));
  const monthStart = addMonths(getMonthStart(date), Math.round(dayCount / AVERAGE_DAYS_PER_MONTH));

  return findFirstOccurrenceDate(rule, monthStart) ?? monthStart;
};
