import { addDays, addMinutes, countMinutesBetween, toInstant, toLocalDate } from './dates';
import { overlapsRange, toAllDayInstant } from './eventTimes';
import { pickFields } from './objects';
import { listOccurrenceStarts } from './recurrence';
import { canOccurBetween } from './recurrenceBounds';
import { compareStrings } from './text';

/** The fields that an exception holds in place of its series' values. */
export const pickOccurrenceFields = (record) =>
  pickFields(record, ['title', 'start', 'end', 'allDay', 'reminderMin', 'notes']);

const buildOccurrenceKey = (eventId, originalStart) => `${eventId}:${originalStart}`;

const moveEvent = (event, start) =>
  start === event.start
    ? event
    : { ...event, start, end: addMinutes(start, countMinutesBetween(event.start, event.end)) };

/** Returns the occurrence of `event` at `originalStart`, as changed by `exception` if given. */
export const buildOccurrence = (event, originalStart, exception) => {
  const fields = exception ?? moveEvent(event, originalStart);

  return {
    key: buildOccurrenceKey(event.id, originalStart),
    eventId: event.id,
    exceptionId: exception?.id,
    originalStart,
    ...pickOccurrenceFields(fields),
    isRecurring: Boolean(event.recurrenceRule),
  };
};

/** Returns the half-open instant ranges that the dates cover for timed and for all-day events. */
export const getOccurrenceRanges = ({ firstDate, lastDate, timezone }) => {
  const nextDate = addDays(lastDate, 1);

  return {
    timed: { start: toInstant(firstDate, 0, timezone), end: toInstant(nextDate, 0, timezone) },
    allDay: { start: toAllDayInstant(firstDate), end: toAllDayInstant(nextDate) },
  };
};

/** The end of an all-day event is inclusive. */
const isInRanges = (occurrence, ranges) =>
  occurrence.allDay
    ? occurrence.start < ranges.allDay.end && occurrence.end >= ranges.allDay.start
    : overlapsRange(occurrence, ranges.timed);

const listOriginalStarts = (event, ranges) => {
  const { recurrenceRule: rule, start, end } = event;
  if (!rule) return [start];

  const range = event.allDay ? ranges.allDay : ranges.timed;
  if (start >= range.end) return [];

  const timezone = event.allDay ? 'UTC' : event.recurrenceTimezone;
  const rangeStart = addMinutes(range.start, -countMinutesBetween(start, end));
  const [anchorDate, fromDate, toDate] = [start, rangeStart, range.end].map((instant) =>
    toLocalDate(instant, timezone),
  );
  if (!canOccurBetween({ rule, anchorDate, fromDate, toDate })) return [];

  return listOccurrenceStarts({ rule, timezone, start, rangeStart, rangeEnd: range.end });
};

export const compareByStart = (first, second) =>
  compareStrings(first.start, second.start) || compareStrings(first.key, second.key);

/** Returns the occurrences of `events` in `ranges`, in start order, with `exceptions` applied. */
export const expandEvents = ({ events, exceptions, ranges }) => {
  const seriesById = new Map(
    events.filter((event) => event.recurrenceRule).map((event) => [event.id, event]),
  );
  const seriesExceptions = exceptions.filter(({ eventId }) => seriesById.has(eventId));
  const replacedKeys = new Set(
    seriesExceptions.map(({ eventId, originalStart }) =>
      buildOccurrenceKey(eventId, originalStart),
    ),
  );

  const regularOccurrences = events
    .flatMap((event) =>
      listOriginalStarts(event, ranges).map((start) => buildOccurrence(event, start)),
    )
    .filter(({ key }) => !replacedKeys.has(key));
  const changedOccurrences = seriesExceptions
    .filter(({ isCancelled }) => !isCancelled)
    .map((exception) =>
      buildOccurrence(seriesById.get(exception.eventId), exception.originalStart, exception),
    );

  return [...regularOccurrences, ...changedOccurrences]
    .filter((occurrence) => isInRanges(occurrence, ranges))
    .sort(compareByStart);
};
