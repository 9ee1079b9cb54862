import { listEventOccurrences } from './events';
import { listActiveFocusSessions } from './focusSessions';
import { listChecksInRange, listHabits } from './habits';
import { selectRecords } from './records';
import { MY_TASK_CONDITION } from './teams';
import { listWaterLogs } from './waterLogs';
import { addDays, getDayRange, toLocalDate } from '../domain/dates';

/** Covers the longest reminder offset, 28 days, for a month in which the app is never opened. */
const LOOKAHEAD_DAY_COUNT = 60;

const EVENT_RECORD_TYPES = ['event', 'eventException'];

/** The record types whose changes can alter the reminder schedule. */
export const REMINDER_RECORD_TYPES = [
  'user',
  'waterLog',
  'focusSession',
  ...EVENT_RECORD_TYPES,
  'task',
  'teamMember',
  'habit',
  'habitCheck',
];

const listTasksWithReminder = (source, { start, end }) =>
  selectRecords(
    source,
    `SELECT data FROM task INDEXED BY task_by_block_end
     WHERE deleted_at IS NULL AND block_end > ? AND block_end < ?
       AND reminder_min IS NOT NULL AND status <> 'done' AND ${MY_TASK_CONDITION}`,
    [start, end],
  );

/**
 * Expanding two months of events is most of a reconciliation's work, and follows every tap. The
 * cache keeps the result until `clearAfterChange` receives a change of events.
 */
export const createOccurrenceCache = (source) => {
  let occurrencesByRange = new Map();

  const listOccurrences = async (range) => {
    // A change during the read replaces the map, which discards this result.
    const cache = occurrencesByRange;
    const key = JSON.stringify(range);

    if (!cache.has(key)) {
      const occurrences = await listEventOccurrences(source, range);
      cache.set(
        key,
        occurrences.filter(({ reminderMin }) => reminderMin !== null),
      );
    }
    return cache.get(key);
  };

  const clearAfterChange = (changedTypes) => {
    if (EVENT_RECORD_TYPES.some((type) => changedTypes.has(type))) occurrencesByRange = new Map();
  };

  return { listOccurrences, clearAfterChange };
};

/** Returns the input of `getReminderSchedule`. */
export const loadReminderRecords = async (source, { user, now, occurrenceCache }) => {
  const { timezone } = user;
  const today = toLocalDate(now, timezone);
  const lastDate = addDays(today, LOOKAHEAD_DAY_COUNT);
  const end = getDayRange(lastDate, timezone).end;

  return {
    user,
    focusSessions: await listActiveFocusSessions(source),
    occurrences: await occurrenceCache.listOccurrences({ firstDate: today, lastDate, timezone }),
    tasks: await listTasksWithReminder(source, { start: now, end }),
    habits: await listHabits(source),
    habitChecks: await listChecksInRange(source, { firstDate: today, lastDate }),
    waterLogs: await listWaterLogs(source, {
      firstDate: addDays(today, -1),
      lastDate: today,
      timezone,
    }),
  };
};
