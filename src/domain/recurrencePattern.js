import { RRule } from 'rrule';

import { countDaysInMonth, DAYS_PER_WEEK, getDayOfMonth, getWeekday } from './dates';
import { sortWeekdays } from './habitSchedule';

/**
 * The choices of the Repeat field, from which a rule is built.
 *
 * @typedef {object} RecurrencePattern
 * @property {'daily' | 'weekly' | 'monthly' | 'yearly'} frequency
 * @property {number} interval
 * @property {number[]} weekdays Ascending; 0 is Sunday.
 * @property {number} month 1 to 12; used by yearly patterns.
 * @property {number} monthDay 1 to 31, or LAST_POSITION.
 * @property {?number} weekdayOrdinal 1 to 4 or LAST_POSITION; when set, replaces `monthDay`.
 * @property {?string} untilDate The last date on which an occurrence may fall.
 */

export const LAST_POSITION = -1;

const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
export const SHORTEST_MONTH_DAY_COUNT = 28;
const FEBRUARY = 2;

/** Returns which of the month's Mondays, Tuesdays, ... `date` is; a fifth counts as the last. */
export const getWeekdayOrdinal = (date) => {
  const ordinal = Math.ceil(getDayOfMonth(date) / DAYS_PER_WEEK);
  return ordinal === 5 ? LAST_POSITION : ordinal;
};

export const isInLastWeekOfMonth = (date) =>
  getDayOfMonth(date) + DAYS_PER_WEEK > countDaysInMonth(date);

/** Returns the pattern that repeats `anchorDate` at `frequency`, without an end. */
export const createPattern = (frequency, anchorDate) => ({
  frequency,
  interval: 1,
  weekdays: [getWeekday(anchorDate)],
  month: Number(anchorDate.slice(5, 7)),
  monthDay: getDayOfMonth(anchorDate),
  weekdayOrdinal: null,
  untilDate: null,
});

/** RFC 5545 skips a month that lacks the day; the last of the days from 28 on never skips. */
const buildMonthDayParts = (monthDay) => {
  if (monthDay <= SHORTEST_MONTH_DAY_COUNT) return [`BYMONTHDAY=${monthDay}`];

  const candidateDays = [28, 29, 30, 31].filter((day) => day <= monthDay);
  return [`BYMONTHDAY=${candidateDays.join(',')}`, 'BYSETPOS=-1'];
};

const buildDayParts = ({ frequency, weekdays, month, monthDay, weekdayOrdinal }) => {
  const weekdayCodes = weekdays.map((weekday) => WEEKDAY_CODES[weekday]);

  if (frequency === 'daily') return [];
  if (frequency === 'weekly') return [`BYDAY=${weekdayCodes.join(',')}`];

  const monthParts = frequency === 'yearly' ? [`BYMONTH=${month}`] : [];
  if (weekdayOrdinal) return [...monthParts, `BYDAY=${weekdayOrdinal}${weekdayCodes[0]}`];
  if (frequency === 'yearly' && month !== FEBRUARY) {
    return [...monthParts, `BYMONTHDAY=${monthDay}`];
  }
  return [...monthParts, ...buildMonthDayParts(monthDay)];
};

export const buildUntilPart = (untilDate) => `UNTIL=${untilDate.replaceAll('-', '')}T235959`;

/** Returns the RRULE value for `pattern`. It names its days, so it survives a moved due date. */
export const buildRule = (pattern) => {
  const parts = [`FREQ=${pattern.frequency.toUpperCase()}`];

  if (pattern.interval > 1) parts.push(`INTERVAL=${pattern.interval}`);
  parts.push(...buildDayParts(pattern));
  if (pattern.untilDate) parts.push(buildUntilPart(pattern.untilDate));

  return parts.join(';');
};

const toArray = (value) => [value ?? []].flat();

/** The inverse of buildRule. Days that `rule` does not name are taken from `anchorDate`. */
export const parseRule = (rule, anchorDate) => {
  const options = RRule.parseString(rule);
  const pattern = createPattern(RRule.FREQUENCIES[options.freq].toLowerCase(), anchorDate);
  const ruleWeekdays = toArray(options.byweekday);
  const monthDays = toArray(options.bymonthday);

  if (ruleWeekdays.length > 0) {
    pattern.weekdays = sortWeekdays(ruleWeekdays.map((weekday) => weekday.getJsWeekday()));
    pattern.weekdayOrdinal = ruleWeekdays[0].n ?? toArray(options.bysetpos)[0] ?? null;
  }
  if (monthDays.length > 0) pattern.monthDay = Math.max(...monthDays);

  return {
    ...pattern,
    interval: options.interval ?? 1,
    month: toArray(options.bymonth)[0] ?? pattern.month,
    untilDate: options.until?.toISOString().slice(0, 10) ?? null,
  };
};
