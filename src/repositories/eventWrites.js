/** Edits of events. For a recurring event, `scope` is 'this', 'following' or 'all'. */
import { buildExceptionId, getEventOccurrence, listExceptions } from './events';
import { createRecord, deleteRecord, updateRecord, upsertRecord } from './records';
import { buildOccurrence, pickOccurrenceFields } from '../domain/eventOccurrences';
import { getStartDate } from '../domain/eventTimes';
import { endRuleBefore } from '../domain/recurrence';
import { findFirstOccurrenceDate } from '../domain/seriesDates';
import { reviseSeries } from '../domain/seriesRevision';

const addRecurrenceTimezone = (fields, timezone) =>
  'recurrenceRule' in fields
    ? { ...fields, recurrenceTimezone: fields.recurrenceRule ? timezone : null }
    : fields;

const saveException = (transaction, eventId, exception) =>
  upsertRecord(transaction, 'eventException', {
    ...exception,
    id: buildExceptionId(eventId, exception.originalStart),
    eventId,
  });

const deleteExceptions = async (transaction, exceptions) => {
  for (const { id } of exceptions) await deleteRecord(transaction, 'eventException', id);
};

/** An exception's id derives from its original start, so a moved series needs new records. */
const replaceExceptions = async (transaction, eventId, exceptions) => {
  const originalStarts = new Set(exceptions.map(({ originalStart }) => originalStart));
  const storedExceptions = await listExceptions(transaction, eventId);

  await deleteExceptions(
    transaction,
    storedExceptions.filter(({ originalStart }) => !originalStarts.has(originalStart)),
  );
  for (const exception of exceptions) await saveException(transaction, eventId, exception);
};

const getOriginalDate = (event, originalStart) =>
  getStartDate({ ...event, start: originalStart }, event.recurrenceTimezone);

/** "This and following" covers the whole series when nothing precedes the occurrence. */
const coversWholeSeries = ({ event, occurrence }, scope) => {
  if (scope === 'all') return true;

  const anchorDate = getOriginalDate(event, event.start);
  const firstDate = findFirstOccurrenceDate(event.recurrenceRule, anchorDate);

  return getOriginalDate(event, occurrence.originalStart) <= firstDate;
};

/** Removes `occurrence` and all later ones from the series. Returns their exceptions. */
const truncateSeries = async (transaction, { event, occurrence: { originalStart } }) => {
  const exceptions = await listExceptions(transaction, event.id);
  const laterExceptions = exceptions.filter(
    (exception) => exception.originalStart >= originalStart,
  );
  const recurrenceRule = endRuleBefore(event.recurrenceRule, getOriginalDate(event, originalStart));

  await updateRecord(transaction, 'event', event.id, { recurrenceRule });
  await deleteExceptions(transaction, laterExceptions);

  return laterExceptions;
};

/** A series whose rule is removed becomes the one occurrence that the user edited. */
const getRevision = (input) => {
  if (input.changes.recurrenceRule !== null) return reviseSeries(input);

  const fields = pickOccurrenceFields({ ...input.occurrence, ...input.changes });

  return {
    seriesChanges: { ...fields, recurrenceRule: null, recurrenceTimezone: null },
    exceptions: [],
  };
};

const editWholeSeries = async (transaction, { event, ...edit }) => {
  const exceptions = await listExceptions(transaction, event.id);
  const revision = getRevision({ ...edit, series: event, exceptions });

  await updateRecord(transaction, 'event', event.id, revision.seriesChanges);
  await replaceExceptions(transaction, event.id, revision.exceptions);
};

const editFollowingOccurrences = async (transaction, { event, ...edit }) => {
  const exceptions = await truncateSeries(transaction, { event, occurrence: edit.occurrence });
  const { start, end } = buildOccurrence(event, edit.occurrence.originalStart);
  const series = { ...event, id: undefined, start, end };
  const revision = getRevision({ ...edit, series, exceptions });

  const { id } = await createRecord(transaction, 'event', { ...series, ...revision.seriesChanges });
  await replaceExceptions(transaction, id, revision.exceptions);
};

/**
 * Creates the exception with the series' values and then edits it. Of two complete creates the
 * server would keep only the later, and lose what another offline device changed.
 */
const editSingleOccurrence = async (transaction, occurrence, changes) => {
  const fields = { ...occurrence, isCancelled: false };
  const { id } = await saveException(transaction, occurrence.eventId, fields);

  await updateRecord(transaction, 'eventException', id, changes);
};

const requireEventOccurrence = async (transaction, { eventId, originalStart }) => {
  const target = await getEventOccurrence(transaction, { eventId, originalStart });
  if (!target) throw new Error(`No event record has id=${eventId}`);

  return target;
};

export const createEvent = (transaction, fields, { timezone }) =>
  createRecord(transaction, 'event', addRecurrenceTimezone(fields, timezone));

/** `changes` holds only what the user changed; `start`, `end` and `allDay` come together. */
export const editEvent = async (transaction, { changes, scope, ...identity }, { timezone }) => {
  const target = await requireEventOccurrence(transaction, identity);
  const { event, occurrence } = target;
  const edit = { ...target, changes, userTimezone: timezone };

  if (!occurrence.isRecurring) {
    await updateRecord(transaction, 'event', event.id, addRecurrenceTimezone(changes, timezone));
  } else if (scope === 'this') {
    // An edit restores a series that was deleted elsewhere while the editor was open.
    await updateRecord(transaction, 'event', event.id, {});
    await editSingleOccurrence(transaction, occurrence, changes);
  } else if (coversWholeSeries(target, scope)) {
    await editWholeSeries(transaction, edit);
  } else {
    await editFollowingOccurrences(transaction, edit);
  }
};

export const deleteEvent = async (transaction, { scope, ...identity }) => {
  const target = await requireEventOccurrence(transaction, identity);
  const { event, occurrence } = target;

  if (occurrence.isRecurring && scope === 'this') {
    await saveException(transaction, event.id, { ...occurrence, isCancelled: true });
  } else if (!occurrence.isRecurring || coversWholeSeries(target, scope)) {
    await deleteRecord(transaction, 'event', event.id);
  } else {
    await truncateSeries(transaction, target);
  }
};
