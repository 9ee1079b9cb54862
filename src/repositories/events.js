import { v5 as createUuidV5 } from 'uuid';

import { getRecord, selectRecords } from './records';
import { addDays, addMinutes, MINUTES_PER_DAY } from '../domain/dates';
import { buildOccurrence, expandEvents, getOccurrenceRanges } from '../domain/eventOccurrences';
import { selectUpNext } from '../domain/upNext';

/** Spans up to this length are found by their start; longer ones have partial indexes. */
export const SHORT_SPAN_DAYS = 7;

/** Up next widens its range in these steps until it has found enough occurrences. */
const UP_NEXT_DAY_COUNTS = [1, 7, 45, 366];

// In the following SQL, ?1 and ?2 are the start and the end of the range.

/** No occurrence of `event` that starts before this date, in any timezone, reaches the range. */
const EARLIEST_DATE_SQL = `
  date(julianday(?1) - (julianday(event.end_at) - julianday(event.start_at)) - 1)`;

const SERIES_SPANS_RANGE_SQL = `
  start_at < ?2 AND (
    instr(recurrence_rule, 'UNTIL=') = 0 OR
    substr(recurrence_rule, instr(recurrence_rule, 'UNTIL=') + length('UNTIL='))
      >= replace(${EARLIEST_DATE_SQL}, '-', ''))`;

const EXCEPTIONS_MOVED_INTO_RANGE_SQL = `
  event_exception INDEXED BY event_exception_by_end
  WHERE deleted_at IS NULL AND end_at >= ?1 AND start_at < ?2`;

/** ?3 is the earliest start of a short span that reaches the range. */
const EVENTS_IN_RANGE_SQL = `
  SELECT data FROM event INDEXED BY event_by_start
  WHERE deleted_at IS NULL AND recurrence_rule IS NULL
    AND start_at >= ?3 AND start_at < ?2 AND end_at >= ?1
  UNION ALL
  SELECT data FROM event INDEXED BY event_long
  WHERE deleted_at IS NULL AND julianday(end_at) - julianday(start_at) > ${SHORT_SPAN_DAYS}
    AND recurrence_rule IS NULL AND start_at < ?3 AND end_at >= ?1
  UNION ALL
  SELECT data FROM event INDEXED BY event_recurring
  WHERE deleted_at IS NULL AND recurrence_rule IS NOT NULL
    AND (${SERIES_SPANS_RANGE_SQL} OR id IN (SELECT event_id FROM ${EXCEPTIONS_MOVED_INTO_RANGE_SQL}))`;

/** The exceptions that can replace an occurrence in the range, and those moved into it. */
const EXCEPTIONS_IN_RANGE_SQL = `
  SELECT exception.data FROM event INDEXED BY event_recurring
  CROSS JOIN event_exception AS exception INDEXED BY event_exception_by_event
  WHERE event.deleted_at IS NULL AND recurrence_rule IS NOT NULL
    AND event_id = event.id AND exception.deleted_at IS NULL
    AND original_start >= ${EARLIEST_DATE_SQL} AND original_start < ?2
  UNION
  SELECT data FROM ${EXCEPTIONS_MOVED_INTO_RANGE_SQL}`;

export const getShortSpanStart = (rangeStart) =>
  addMinutes(rangeStart, -SHORT_SPAN_DAYS * MINUTES_PER_DAY);

export const buildExceptionId = (eventId, originalStart) => createUuidV5(originalStart, eventId);

/** Returns every occurrence that touches `firstDate` to `lastDate` (inclusive), in start order. */
export const listEventOccurrences = async (source, { firstDate, lastDate, timezone }) => {
  const ranges = getOccurrenceRanges({ firstDate, lastDate, timezone });
  const [start] = [ranges.timed.start, ranges.allDay.start].sort();
  const [, end] = [ranges.timed.end, ranges.allDay.end].sort();

  const [events, exceptions] = await Promise.all([
    selectRecords(source, EVENTS_IN_RANGE_SQL, [start, end, getShortSpanStart(start)]),
    selectRecords(source, EXCEPTIONS_IN_RANGE_SQL, [start, end]),
  ]);

  return expandEvents({ events, exceptions, ranges });
};

/** Returns the next `limit` occurrences of the coming year that have not ended at `now`. */
export const listUpNextOccurrences = async (source, { now, today, timezone, limit }) => {
  let upNext = [];

  for (const dayCount of UP_NEXT_DAY_COUNTS) {
    const lastDate = addDays(today, dayCount);
    const occurrences = await listEventOccurrences(source, {
      firstDate: today,
      lastDate,
      timezone,
    });
    upNext = selectUpNext(occurrences, { now, today, timezone, limit });
    if (upNext.length === limit) break;
  }

  return upNext;
};

export const listExceptions = (source, eventId) =>
  selectRecords(
    source,
    'SELECT data FROM event_exception WHERE event_id = ? AND deleted_at IS NULL',
    [eventId],
  );

/**
 * Returns `{ event, occurrence }`, deleted or not, or null if the event is not stored.
 * `originalStart` defaults to the event's first occurrence.
 */
export const getEventOccurrence = async (source, { eventId, originalStart }) => {
  const event = await getRecord(source, 'event', eventId);
  if (!event) return null;
  if (!event.recurrenceRule) return { event, occurrence: buildOccurrence(event, event.start) };

  const start = originalStart ?? event.start;
  const exception = await getRecord(source, 'eventException', buildExceptionId(eventId, start));

  return {
    event,
    occurrence: buildOccurrence(event, start, exception?.deletedAt ? null : exception),
  };
};
