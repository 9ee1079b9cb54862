import { z } from 'zod';

import {
  addDays,
  addMinutes,
  countDaysBetween,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toInstant,
  toLocalDate,
  toMinuteOfDay,
} from './dates';
import { toAllDayDate, toAllDayInstant } from './eventTimes';
import { listChangedFields, pickChangedFields, pickFields } from './objects';
import { reanchorRule } from './recurrence';
import { findFirstOccurrenceDate } from './seriesDates';
import { LIMITS } from '../constants/limits';

export const SLOT_MINUTES = 30;

const DEFAULT_START_MINUTE = 9 * MINUTES_PER_HOUR;
const DEFAULT_DURATION_MINUTES = 60;
const TIME_FIELDS = ['start', 'end', 'allDay'];

/** Returns the wall-clock minutes from start to end of the form's `times`; whole days if all-day. */
export const getFormDuration = ({ allDay, startDate, startMinute, endDate, endMinute }) =>
  countDaysBetween(startDate, endDate) * MINUTES_PER_DAY + (allDay ? 0 : endMinute - startMinute);

export const setFormDuration = (times, durationMin) => {
  const minute = times.startMinute + durationMin;
  const endDate = addDays(times.startDate, Math.floor(minute / MINUTES_PER_DAY));

  return { ...times, endDate, endMinute: minute % MINUTES_PER_DAY };
};

/** Applies `changes` to the start and keeps the duration, unless that is invalid. */
export const moveFormStart = (times, changes) => {
  const durationMin = getFormDuration({ ...times, allDay: false });
  const movedTimes = { ...times, ...changes };

  return durationMin < 0 && getFormDuration(times) < 0
    ? movedTimes
    : setFormDuration(movedTimes, durationMin);
};

/** The form keeps the rule as chosen for `anchorDate`, and derives it for the current start. */
export const getFormRule = ({ recurrence: { rule, anchorDate }, times }) =>
  rule && reanchorRule(rule, anchorDate, times.startDate);

/** A stored rule is not checked: an occurrence may have been moved past the end of its series. */
const hasOccurrences = (values) => {
  const rule = getFormRule(values);

  return (
    !rule ||
    !values.recurrence.isEdited ||
    findFirstOccurrenceDate(rule, values.times.startDate) !== null
  );
};

export const eventFormSchema = z
  .object({
    title: z
      .string()
      .trim()
      .min(1, 'events.errors.titleRequired')
      .max(LIMITS.titleLength, 'events.errors.titleTooLong'),
    times: z.custom((times) => getFormDuration(times) >= 0, {
      error: 'events.errors.endBeforeStart',
      abort: false,
    }),
    recurrence: z.object({
      rule: z.string().nullable(),
      anchorDate: z.string(),
      isEdited: z.boolean(),
    }),
    reminderMin: z.number().nullable(),
    notes: z.string().max(LIMITS.notesLength, 'events.errors.notesTooLong'),
  })
  .refine(hasOccurrences, { path: ['recurrence'], error: 'events.errors.noOccurrences' });

/** Returns the times of a new event on `date`: the next half hour today, otherwise 09:00. */
export const getDefaultEventTimes = ({ date, now, timezone }) => {
  const nextStepMinute = Math.ceil(toMinuteOfDay(now, timezone) / SLOT_MINUTES) * SLOT_MINUTES;
  const isToday = date === toLocalDate(now, timezone);

  return getSlotEventTimes({
    date,
    minute: isToday ? nextStepMinute : DEFAULT_START_MINUTE,
    timezone,
  });
};

export const getSlotStartMinute = (minute) => Math.floor(minute / SLOT_MINUTES) * SLOT_MINUTES;

/** Returns the times of a new event that starts at `minute`. */
export const getSlotEventTimes = ({ date, minute, timezone }) => {
  const start = toInstant(date, minute, timezone);

  return { start, end: addMinutes(start, DEFAULT_DURATION_MINUTES) };
};

const toFormTimes = ({ start, end, allDay = false }, timezone) => {
  if (allDay) {
    return {
      allDay,
      startDate: toAllDayDate(start),
      startMinute: DEFAULT_START_MINUTE,
      endDate: toAllDayDate(end),
      endMinute: DEFAULT_START_MINUTE + DEFAULT_DURATION_MINUTES,
    };
  }

  return {
    allDay,
    startDate: toLocalDate(start, timezone),
    startMinute: toMinuteOfDay(start, timezone),
    endDate: toLocalDate(end, timezone),
    endMinute: toMinuteOfDay(end, timezone),
  };
};

export const fromFormTimes = ({ allDay, startDate, startMinute, endDate, endMinute }, timezone) => {
  if (allDay) return { start: toAllDayInstant(startDate), end: toAllDayInstant(endDate), allDay };

  const start = toInstant(startDate, startMinute, timezone);
  const end = toInstant(endDate, endMinute, timezone);

  // A start in the hour that DST skips moves forward, possibly past the end.
  return { start, end: end < start ? start : end, allDay };
};

/** `fields` are those of an event record; only `start` and `end` are required. */
export const toEventFormValues = (fields, timezone) => {
  const times = toFormTimes(fields, timezone);

  return {
    title: fields.title ?? '',
    times,
    recurrence: {
      rule: fields.recurrenceRule ?? null,
      anchorDate: times.startDate,
      isEdited: false,
    },
    reminderMin: fields.reminderMin ?? null,
    notes: fields.notes ?? '',
  };
};

export const toEventFields = (values, timezone) => ({
  title: values.title.trim(),
  ...fromFormTimes(values.times, timezone),
  recurrenceRule: getFormRule(values),
  reminderMin: values.reminderMin,
  notes: values.notes.trim() || null,
});

/** Returns the event fields that the user changed. A rule that only follows the date is not one. */
export const getEventChanges = ({ values, initialValues, timezone }) => {
  const fields = toEventFields(values, timezone);
  const initialFields = {
    ...toEventFields(initialValues, timezone),
    recurrenceRule: getFormRule({ ...initialValues, times: values.times }),
  };
  const times = pickFields(fields, TIME_FIELDS);
  const hasTimeChanges = listChangedFields(initialFields, times).length > 0;

  return { ...pickChangedFields(initialFields, fields), ...(hasTimeChanges && times) };
};
