/** A reminder is `{ id, kind, fireAt, subject }`; `subject` is the record that it is about. */
import { addMinutes, listDates, MINUTES_PER_HOUR, toInstant, toLocalDate } from './dates';
import { toAllDayDate } from './eventTimes';
import { getEndTime } from './focus';
import { isScheduledOn, parseReminderTime } from './habitSchedule';
import { compareStrings } from './text';
import { listWaterReminders } from './waterReminders';

/** Android keeps at most 50 pending notifications, and iOS 64. */
export const MAX_REMINDER_COUNT = 50;

/** Frequent water reminders must not crowd these out. */
const RESERVED_APPOINTMENT_COUNT = 25;

const HABIT_DAY_COUNT = 14;

/** An all-day event counts its reminder offset from this minute of its first day. */
export const ALL_DAY_REMINDER_MINUTE = 9 * MINUTES_PER_HOUR;

const compareFireTimes = (first, second) =>
  compareStrings(first.fireAt, second.fireAt) || compareStrings(first.id, second.id);

const listFocusReminders = ({ focusSessions }) =>
  focusSessions
    .filter(({ state }) => state === 'running')
    .map((session) => ({
      id: `focus:${session.id}`,
      kind: 'focus',
      fireAt: getEndTime(session),
      subject: session,
    }));

const getReminderBase = ({ allDay, start }, timezone) =>
  allDay ? toInstant(toAllDayDate(start), ALL_DAY_REMINDER_MINUTE, timezone) : start;

const listEventReminders = ({ occurrences, user }) =>
  occurrences
    .filter(({ reminderMin }) => reminderMin !== null)
    .map((occurrence) => ({
      id: `event:${occurrence.key}`,
      kind: 'event',
      fireAt: addMinutes(getReminderBase(occurrence, user.timezone), -occurrence.reminderMin),
      subject: occurrence,
    }));

const listTaskReminders = ({ tasks }) =>
  tasks.map((task) => ({
    id: `task:${task.id}`,
    kind: 'task',
    fireAt: addMinutes(task.blockStart, -task.reminderMin),
    subject: task,
  }));

const listRemindersOfHabit = (habit, { habitChecks, today, user }) => {
  const minuteOfDay = parseReminderTime(habit.reminderTime);
  const isChecked = (date) =>
    habitChecks.some((check) => check.habitId === habit.id && check.date === date);

  return listDates(today, HABIT_DAY_COUNT)
    .filter((date) => isScheduledOn(habit, date) && !isChecked(date))
    .map((date) => ({
      id: `habit:${habit.id}:${date}`,
      kind: 'habit',
      fireAt: toInstant(date, minuteOfDay, user.timezone),
      subject: habit,
    }));
};

const listHabitReminders = (input) =>
  input.habits
    .filter(({ reminderTime }) => reminderTime !== null)
    .flatMap((habit) => listRemindersOfHabit(habit, input));

/**
 * Returns the next reminders in time order: the end of focus, the nearest 25 for events and
 * tasks, then the rest by time. `records` is the result of `loadReminderRecords`.
 */
export const getReminderSchedule = (records, now) => {
  const input = { ...records, today: toLocalDate(now, records.user.timezone) };
  const sortUpcoming = (reminders) =>
    reminders.filter(({ fireAt }) => fireAt > now).sort(compareFireTimes);

  const appointments = sortUpcoming([...listEventReminders(input), ...listTaskReminders(input)]);
  const remindersByPrecedence = [
    ...sortUpcoming(listFocusReminders(input)),
    ...appointments.slice(0, RESERVED_APPOINTMENT_COUNT),
    ...sortUpcoming([
      ...appointments.slice(RESERVED_APPOINTMENT_COUNT),
      ...listHabitReminders(input),
      ...listWaterReminders(input),
    ]),
  ];

  return remindersByPrecedence.slice(0, MAX_REMINDER_COUNT).sort(compareFireTimes);
};
