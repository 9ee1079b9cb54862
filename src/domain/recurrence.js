import { RRule } from 'rrule';

import {
  addDays,
  addMilliseconds,
  addMonths,
  countDaysBetween,
  countDaysInMonth,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonthStart,
  getWeekday,
  MS_PER_DAY,
  MS_PER_MINUTE,
  toInstant,
  toLocalDate,
  toMinuteOfDay,
} from './dates';
import { sortWeekdays } from './habitSchedule';
import {
  LAST_POSITION,
  buildRule,
  buildUntilPart,
  createPattern,
  getWeekdayOrdinal,
  isInLastWeekOfMonth,
  parseRule,
} from './recurrencePattern';

/** With a TZID, rrule's results depend on the device's zone, so wall time is passed as UTC. */
const toFloatingTime = (date, offsetMs = 0) => new Date(Date.parse(date) + offsetMs);

const toFloatingDate = (floatingTime) => floatingTime.toISOString().slice(0, 10);

const getMonthIndex = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/**
 * Returns a date on or before `fromDate` that is in phase with the series. rrule visits every
 * period after its start, so starting there makes the cost independent of the series' age.
 */
const skipElapsedPeriods = ({ freq, interval = 1 }, anchorDate, fromDate) => {
  if (freq === RRule.DAILY || freq === RRule.WEEKLY) {
    const periodDayCount = interval * (freq === RRule.WEEKLY ? DAYS_PER_WEEK : 1);
    const periodCount = Math.floor(countDaysBetween(anchorDate, fromDate) / periodDayCount);
    return periodCount > 0 ? addDays(anchorDate, periodCount * periodDayCount) : anchorDate;
  }

  const periodMonthCount = interval * (freq === RRule.YEARLY ? 12 : 1);
  const elapsedMonthCount = getMonthIndex(fromDate) - getMonthIndex(anchorDate);
  const periodCount = Math.floor(elapsedMonthCount / periodMonthCount);
  if (periodCount <= 0) return anchorDate;
  return addMonths(getMonthStart(anchorDate), periodCount * periodMonthCount);
};

/** rrule takes an omitted day of the month from its start, which skipElapsedPeriods moves. */
const getImpliedOptions = ({ freq, byweekday, bymonthday }, anchorDate) => {
  if (byweekday || bymonthday) return {};

  const { month, monthDay } = createPattern('yearly', anchorDate);
  if (freq === RRule.YEARLY) return { bymonth: month, bymonthday: monthDay };
  return freq === RRule.MONTHLY ? { bymonthday: monthDay } : {};
};

/** Returns an RRule in floating time whose occurrences are complete from `fromDate` on. */
const createSeries = ({ rule, anchorDate, fromDate, timeOfDayMs = 0 }) => {
  const options = RRule.parseString(rule);
  const dtstart = toFloatingTime(skipElapsedPeriods(options, anchorDate, fromDate), timeOfDayMs);

  return new RRule({ ...getImpliedOptions(options, anchorDate), ...options, dtstart }, true);
};

/**
 * Returns the ascending start instants in [rangeStart, rangeEnd) of the series that begins at
 * `start` and keeps its wall time in `timezone`. `start` is included only if it matches `rule`.
 */
export const listOccurrenceStarts = ({ rule, timezone, start, rangeStart, rangeEnd }) => {
  const minuteOfDay = toMinuteOfDay(start, timezone);
  const subMinuteMs = Date.parse(start) % MS_PER_MINUTE;
  const fromDate = toLocalDate(rangeStart, timezone);
  const toDate = toLocalDate(rangeEnd, timezone);
  const anchorDate = toLocalDate(start, timezone);

  return createSeries({ rule, anchorDate, fromDate, timeOfDayMs: minuteOfDay * MS_PER_MINUTE })
    .between(toFloatingTime(fromDate), toFloatingTime(toDate, MS_PER_DAY - 1), true)
    .map((floatingTime) => toInstant(toFloatingDate(floatingTime), minuteOfDay, timezone))
    .map((instant) => addMilliseconds(instant, subMinuteMs))
    .filter((instant) => instant >= rangeStart && instant < rangeEnd);
};

/** Returns the first date of the series on or after `fromDate`, or null. */
export const findOccurrenceDate = ({ rule, anchorDate, fromDate }) => {
  const time = createSeries({ rule, anchorDate, fromDate }).after(toFloatingTime(fromDate), true);
  return time ? toFloatingDate(time) : null;
};

/** Returns the first date of the series after both `anchorDate` and `afterDate`, or null. */
export const getNextOccurrenceDate = ({ rule, anchorDate, afterDate }) => {
  const fromDate = addDays(afterDate > anchorDate ? afterDate : anchorDate, 1);
  return findOccurrenceDate({ rule, anchorDate, fromDate });
};

/** Returns `rule` without occurrences on or after `date`. An earlier end is kept. */
export const endRuleBefore = (rule, date) => {
  const { untilDate } = parseRule(rule, date);
  if (untilDate && untilDate < date) return rule;

  const parts = rule.split(';').filter((part) => !part.startsWith('UNTIL='));
  return [...parts, buildUntilPart(addDays(date, -1))].join(';');
};

const isLastDayOfMonth = (date) => getDayOfMonth(date) === countDaysInMonth(date);

const moveWeekdays = (weekdays, fromDate, toDate) => {
  if (weekdays.includes(getWeekday(toDate))) return weekdays;

  const dayOffset = getWeekday(toDate) - getWeekday(fromDate) + DAYS_PER_WEEK;
  return sortWeekdays(weekdays.map((weekday) => (weekday + dayOffset) % DAYS_PER_WEEK));
};

/** A yearly series that changes month takes its new day: that month may never have the old one. */
const keepsMonthDay = (pattern, { month, monthDay }) => {
  if (pattern.monthDay === LAST_POSITION) return true;
  if (pattern.frequency === 'yearly' && pattern.month !== month) return false;

  return pattern.monthDay > monthDay;
};

const moveMonthPosition = (pattern, toDate) => {
  const { weekdays, month, monthDay } = createPattern(pattern.frequency, toDate);

  if (pattern.weekdayOrdinal) {
    const staysLast = pattern.weekdayOrdinal === LAST_POSITION && isInLastWeekOfMonth(toDate);
    const weekdayOrdinal = staysLast ? LAST_POSITION : getWeekdayOrdinal(toDate);
    return { weekdays, month, weekdayOrdinal };
  }

  const keepsDay = isLastDayOfMonth(toDate) && keepsMonthDay(pattern, { month, monthDay });
  return { month, monthDay: keepsDay ? pattern.monthDay : monthDay };
};

/**
 * Returns `rule` for a series whose occurrence on `fromDate` moves to `toDate`. Weekdays stay
 * if they include `toDate` and otherwise all shift. An end before `toDate` moves to `toDate`.
 */
export const reanchorRule = (rule, fromDate, toDate) => {
  if (fromDate === toDate) return rule;

  const pattern = parseRule(rule, fromDate);
  const untilDate = pattern.untilDate && pattern.untilDate < toDate ? toDate : pattern.untilDate;
  const days =
    pattern.frequency === 'weekly'
      ? { weekdays: moveWeekdays(pattern.weekdays, fromDate, toDate) }
      : moveMonthPosition(pattern, toDate);

  return buildRule({ ...pattern, ...days, untilDate });
};
