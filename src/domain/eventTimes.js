import { addMinutes, countMinutesBetween, toInstant, toLocalDate, toMinuteOfDay } from './dates';

/** An all-day event stores the UTC midnights of its first and last date. */
export const toAllDayInstant = (date) => `${date}T00:00:00.000Z`;

export const toAllDayDate = (instant) => instant.slice(0, 10);

export const getStartDate = ({ start, allDay }, timezone) =>
  allDay ? toAllDayDate(start) : toLocalDate(start, timezone);

/** Converts `{ start, end, allDay }` to the wall-clock form that survives a change of date. */
export const toWallTimes = ({ start, end, allDay }, timezone) => ({
  date: getStartDate({ start, allDay }, timezone),
  minuteOfDay: allDay ? 0 : toMinuteOfDay(start, timezone),
  durationMin: countMinutesBetween(start, end),
  allDay,
});

export const fromWallTimes = ({ date, minuteOfDay, durationMin, allDay }, timezone) => {
  const start = allDay ? toAllDayInstant(date) : toInstant(date, minuteOfDay, timezone);

  return { start, end: addMinutes(start, durationMin), allDay };
};

/** `range` is half-open. A zero-length span belongs to the range that contains its start. */
export const overlapsRange = ({ start, end }, range) =>
  start < range.end && (end > range.start || start >= range.start);
