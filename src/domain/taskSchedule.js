/** The editor's schedule edits. Each returns the form values that change. */
import {
  addMinutes,
  countMinutesBetween,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toInstant,
  toLocalDate,
  toMinuteOfDay,
} from './dates';
import { reanchorRule } from './recurrence';
import { moveBlockWithDueDate, NO_BLOCK } from './tasks';

const DEFAULT_BLOCK_MINUTE = 9 * MINUTES_PER_HOUR;
const BLOCK_STEP_MIN = 30;

const NO_RECURRENCE = { recurrenceRule: null, recurrenceTimezone: null };

export const REMOVED_BLOCK = { ...NO_BLOCK, reminderMin: null };

/** A block and a recurrence need a date, so removing the date removes them. */
export const changeDueDate = (values, dueDate, { timezone }) => {
  if (dueDate === null) return { dueDate, ...REMOVED_BLOCK, ...NO_RECURRENCE };
  if (dueDate === values.dueDate) return {};

  const { recurrenceRule: rule } = values;
  return {
    dueDate,
    ...moveBlockWithDueDate(values, dueDate, timezone),
    recurrenceRule: rule && reanchorRule(rule, values.dueDate ?? dueDate, dueDate),
  };
};

export const changeRecurrence = (values, recurrenceRule, { today, timezone }) => {
  if (recurrenceRule === null) return NO_RECURRENCE;

  return { recurrenceRule, recurrenceTimezone: timezone, dueDate: values.dueDate ?? today };
};

const getNextStepMinute = (now, timezone) => {
  const nextMinute = Math.ceil(toMinuteOfDay(now, timezone) / BLOCK_STEP_MIN) * BLOCK_STEP_MIN;
  return Math.min(nextMinute, MINUTES_PER_DAY - BLOCK_STEP_MIN);
};

/** The block lasts the estimate, from 09:00 on a later due date or else from the next half hour. */
export const addBlock = ({ dueDate, estimateMin }, { now, today, timezone }) => {
  const blockStart =
    dueDate !== null && dueDate > today
      ? toInstant(dueDate, DEFAULT_BLOCK_MINUTE, timezone)
      : toInstant(today, getNextStepMinute(now, timezone), timezone);

  return { blockStart, blockEnd: addMinutes(blockStart, estimateMin), dueDate: dueDate ?? today };
};

/** Keeps the block's date and duration. */
export const changeBlockStart = (values, minuteOfDay, { timezone }) => {
  const blockStart = toInstant(toLocalDate(values.blockStart, timezone), minuteOfDay, timezone);
  const durationMin = countMinutesBetween(values.blockStart, values.blockEnd);

  return { blockStart, blockEnd: addMinutes(blockStart, durationMin) };
};

/** An end earlier in the day than the start is on the next day. */
export const changeBlockEnd = ({ blockStart }, minuteOfDay, { timezone }) => {
  const crossesMidnight = minuteOfDay < toMinuteOfDay(blockStart, timezone);
  const endMinute = minuteOfDay + (crossesMidnight ? MINUTES_PER_DAY : 0);

  return { blockEnd: toInstant(toLocalDate(blockStart, timezone), endMinute, timezone) };
};
