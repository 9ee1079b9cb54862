import {
  addMinutes,
  countDaysBetween,
  countMinutesBetween,
  shiftInstantByDays,
  toLocalDate,
} from './dates';

export const PRIORITIES = ['high', 'medium', 'low'];
export const STATUSES = ['todo', 'in_progress', 'done'];
export const DEFAULT_ESTIMATE_MIN = 30;

export const NO_BLOCK = { blockStart: null, blockEnd: null };

const SHORT_TITLE_LENGTH = 40;

export const isTaskDone = (task) => task.status === 'done';

export const getToggledStatus = (task) => (isTaskDone(task) ? 'todo' : 'done');

/** Shortens a long title, so that a toast still shows what happened to the task. */
export const getShortTitle = ({ title }) => {
  const characters = [...title];
  if (characters.length <= SHORT_TITLE_LENGTH) return title;

  return `${characters.slice(0, SHORT_TITLE_LENGTH).join('').trimEnd()}…`;
};

export const isBlockRunning = ({ blockStart, blockEnd }, now) =>
  blockStart !== null && blockStart <= now && now < blockEnd;

/**
 * Returns the block of `task` after its due date moves to `dueDate`: shifted by the same number
 * of days, with its wall time and duration. A block later than the old due date (an overdue
 * task planned for today) moves onto `dueDate`, because the same shift would overshoot it.
 */
export const moveBlockWithDueDate = (task, dueDate, timezone) => {
  if (!task.blockStart || !dueDate) return NO_BLOCK;

  const blockDate = toLocalDate(task.blockStart, timezone);
  const fromDate = task.dueDate > blockDate ? task.dueDate : blockDate;
  const dayCount = countDaysBetween(fromDate, dueDate);
  const blockStart = shiftInstantByDays(task.blockStart, dayCount, timezone);
  const durationMin = countMinutesBetween(task.blockStart, task.blockEnd);

  return { blockStart, blockEnd: addMinutes(blockStart, durationMin) };
};

const deriveCompletion = (task, { status }, { now }) => {
  if (status === undefined || status === task.status) return {};

  return { completedAt: status === 'done' ? now : null };
};

const deriveBlock = (task, { dueDate, blockStart }, { timezone }) => {
  const isRescheduled = dueDate !== undefined && dueDate !== task.dueDate;
  if (!isRescheduled || blockStart !== undefined) return {};

  return moveBlockWithDueDate(task, dueDate, timezone);
};

const deriveDueDate = (task, changes, { timezone }) => {
  const { dueDate = task.dueDate, blockStart } = changes;

  return blockStart && !dueDate ? { dueDate: toLocalDate(blockStart, timezone) } : {};
};

/** A block on the due date repeats in `timezone`; in the stored one it may lie on another date. */
const deriveRecurrenceTimezone = (task, changes, { timezone }) => {
  const { recurrenceRule, dueDate } = { ...task, ...changes };
  if (!recurrenceRule || !changes.blockStart) return {};

  return toLocalDate(changes.blockStart, timezone) === dueDate
    ? { recurrenceTimezone: timezone }
    : {};
};

/** Returns `changes` with the fields that completion and rescheduling imply for `task`. */
export const addImpliedChanges = (task, changes, context) => ({
  ...changes,
  ...deriveCompletion(task, changes, context),
  ...deriveBlock(task, changes, context),
  ...deriveDueDate(task, changes, context),
  ...deriveRecurrenceTimezone(task, changes, context),
});
