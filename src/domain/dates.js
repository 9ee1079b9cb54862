/**
 * Calendar arithmetic. A `date` is 'YYYY-MM-DD' and has no timezone. An `instant` is the result
 * of `Date.toISOString()`, so two instants compare correctly as strings.
 *
 * These functions run in per-row loops, so they read offsets from moment's zone table and
 * construct no moment objects.
 */
import moment from 'moment-timezone';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const DAYS_PER_WEEK = 7;
export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

const formatInstant = (epochMs) => new Date(epochMs).toISOString();

const formatUtcDate = (epochMs) => formatInstant(epochMs).slice(0, 10);

export const addDays = (date, dayCount) => formatUtcDate(Date.parse(date) + dayCount * MS_PER_DAY);

export const countDaysBetween = (fromDate, toDate) =>
  (Date.parse(toDate) - Date.parse(fromDate)) / MS_PER_DAY;

/** Returns 0 for Sunday to 6 for Saturday. */
export const getWeekday = (date) => new Date(date).getUTCDay();

export const listDates = (firstDate, dayCount) =>
  Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));

export const getWeekStart = (date, firstWeekday) => {
  const dayIndex = (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(date, -dayIndex);
};

export const getDayOfMonth = (date) => Number(date.slice(8));

export const getMonthStart = (date) => `${date.slice(0, 7)}-01`;

/** A day that the target month lacks becomes that month's last day. */
export const addMonths = (date, monthCount) =>
  moment.utc(date).add(monthCount, 'months').format('YYYY-MM-DD');

export const countDaysInMonth = (date) => moment.utc(date).daysInMonth();

export const addMilliseconds = (instant, millisecondCount) =>
  formatInstant(Date.parse(instant) + millisecondCount);

export const addMinutes = (instant, minuteCount) =>
  addMilliseconds(instant, minuteCount * MS_PER_MINUTE);

export const countMinutesBetween = (start, end) =>
  (Date.parse(end) - Date.parse(start)) / MS_PER_MINUTE;

export const isKnownTimezone = (timezone) => moment.tz.zone(timezone) !== null;

/** Returns the wall clock of `timezone` at `instant`, as milliseconds in a UTC calendar. */
const toWallClockMs = (instant, timezone) => {
  const epochMs = Date.parse(instant);
  return epochMs - moment.tz.zone(timezone).utcOffset(epochMs) * MS_PER_MINUTE;
};

const fromWallClockMs = (wallClockMs, timezone) =>
  formatInstant(wallClockMs + moment.tz.zone(timezone).parse(wallClockMs) * MS_PER_MINUTE);

export const toLocalDate = (instant, timezone) => formatUtcDate(toWallClockMs(instant, timezone));

/** Returns the wall-clock minute, 0 to 1439, which differs from elapsed time on a DST change. */
export const toMinuteOfDay = (instant, timezone) => {
  const wallClock = new Date(toWallClockMs(instant, timezone));
  return wallClock.getUTCHours() * MINUTES_PER_HOUR + wallClock.getUTCMinutes();
};

/**
 * `minuteOfDay` is wall-clock time and may lie outside 0 to 1439. A time that DST skips moves
 * forward; a repeated time resolves to its first occurrence.
 */
export const toInstant = (date, minuteOfDay, timezone) =>
  fromWallClockMs(Date.parse(date) + minuteOfDay * MS_PER_MINUTE, timezone);

/** Returns the half-open range of instants that belong to `date` in `timezone`. */
export const getDayRange = (date, timezone) => ({
  start: toInstant(date, 0, timezone),
  end: toInstant(date, MINUTES_PER_DAY, timezone),
});

/** Keeps the wall-clock time, also across a DST change. */
export const shiftInstantByDays = (instant, dayCount, timezone) =>
  fromWallClockMs(toWallClockMs(instant, timezone) + dayCount * MS_PER_DAY, timezone);

/** Returns the time values that every write of a record receives. */
export const getTimeContext = (now, timezone) => ({
  now,
  timezone,
  today: toLocalDate(now, timezone),
});
