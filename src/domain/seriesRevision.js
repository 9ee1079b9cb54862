import { pickOccurrenceFields } from './eventOccurrences';
import { fromWallTimes, getStartDate, toWallTimes } from './eventTimes';
import { reanchorRule } from './recurrence';
import { findFirstOccurrenceDate, isOccurrenceDate, shiftSeriesDate } from './seriesDates';

const DETAIL_FIELDS = ['title', 'reminderMin', 'notes'];

const pickDetailChanges = (changes) =>
  Object.fromEntries(Object.entries(changes).filter(([field]) => DETAIL_FIELDS.includes(field)));

/** Returns `times` with the time of day and the duration that changed from `before` to `after`. */
const carryTimeChanges = (times, { before, after }) => {
  if (before.allDay !== after.allDay) return after;
  if (times.allDay !== after.allDay) return times;

  const carryField = (field) => (before[field] === after[field] ? times[field] : after[field]);

  return {
    ...times,
    minuteOfDay: carryField('minuteOfDay'),
    durationMin: carryField('durationMin'),
  };
};

/** Expresses `changes` to one occurrence as wall-clock changes that apply to any occurrence. */
const describeEdit = ({ series, occurrence, changes, userTimezone }) => {
  const isRuleChanged = Boolean(changes.recurrenceRule);
  const isAllDayChanged = 'allDay' in changes && changes.allDay !== occurrence.allDay;
  // The user picks a rule, or the time of an all-day event, in their current timezone.
  const timezone = isRuleChanged || isAllDayChanged ? userTimezone : series.recurrenceTimezone;

  const before = toWallTimes(occurrence, timezone);
  const after = toWallTimes({ ...occurrence, ...changes }, timezone);
  const fromDate = getStartDate({ ...series, start: occurrence.originalStart }, timezone);
  const toDate = after.date === before.date ? fromDate : after.date;
  const rule = changes.recurrenceRule ?? reanchorRule(series.recurrenceRule, fromDate, toDate);

  return { before, after, fromDate, toDate, rule, timezone, details: pickDetailChanges(changes) };
};

const getSeriesTimes = (series, edit) => {
  const times = toWallTimes(series, edit.timezone);
  const anchorDate = shiftSeriesDate(times.date, edit);
  const date = findFirstOccurrenceDate(edit.rule, anchorDate) ?? anchorDate;

  return { ...carryTimeChanges(times, edit), date };
};

/** Returns null if the revised series has no occurrence for `exception` to replace. */
const reviseException = (exception, { series, seriesTimes, edit }) => {
  const { rule, timezone } = edit;
  const previousDate = getStartDate({ ...series, start: exception.originalStart }, timezone);
  const originalDate = [previousDate, shiftSeriesDate(previousDate, edit)].find((date) =>
    isOccurrenceDate({ rule, anchorDate: seriesTimes.date, date }),
  );
  if (!originalDate) return null;

  const times = toWallTimes(exception, timezone);
  // An occurrence that the user moved to another date stays on that date.
  const keepsDate = times.date !== previousDate && previousDate !== edit.fromDate;
  const isEditedInPlace = previousDate === edit.fromDate && edit.toDate === edit.fromDate;
  const date = keepsDate || isEditedInPlace ? times.date : originalDate;

  return {
    ...pickOccurrenceFields(exception),
    ...edit.details,
    ...fromWallTimes({ ...carryTimeChanges(times, edit), date }, timezone),
    originalStart: fromWallTimes({ ...seriesTimes, date: originalDate }, timezone).start,
    isCancelled: exception.isCancelled,
  };
};

/**
 * Applies the `changes` made to one `occurrence` to its whole `series`. Returns the changes of the
 * series record, and the complete new set of its `exceptions`.
 */
export const reviseSeries = ({ series, exceptions, occurrence, changes, userTimezone }) => {
  const edit = describeEdit({ series, occurrence, changes, userTimezone });
  const seriesTimes = getSeriesTimes(series, edit);

  return {
    seriesChanges: {
      ...edit.details,
      ...fromWallTimes(seriesTimes, edit.timezone),
      recurrenceRule: edit.rule,
      recurrenceTimezone: edit.timezone,
    },
    exceptions: exceptions
      .map((exception) => reviseException(exception, { series, seriesTimes, edit }))
      .filter(Boolean),
  };
};
