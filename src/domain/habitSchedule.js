import { getWeekday, MINUTES_PER_HOUR } from './dates';
import { padTwoDigits } from './numbers';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
export const WEEKEND = [0, 6];

export const SCHEDULE_PRESETS = {
  everyDay: EVERY_DAY,
  mondayToFriday: MONDAY_TO_FRIDAY,
  weekend: WEEKEND,
};

export const sortWeekdays = (daysOfWeek) => EVERY_DAY.filter((day) => daysOfWeek.includes(day));

export const hasSameWeekdays = (first, second) =>
  EVERY_DAY.every((day) => first.includes(day) === second.includes(day));

/** Returns the seven weekdays in display order, starting with `firstWeekday`. */
export const listWeekdays = (firstWeekday) => EVERY_DAY.map((day) => (day + firstWeekday) % 7);

/** Returns the key in SCHEDULE_PRESETS that equals `daysOfWeek`, or undefined. */
export const findSchedulePreset = (daysOfWeek) =>
  Object.keys(SCHEDULE_PRESETS).find((key) => hasSameWeekdays(SCHEDULE_PRESETS[key], daysOfWeek));

/**
 * Returns whether the schedule in force on `date` includes its weekday. The first schedule also
 * covers earlier dates, so that a check recorded for a date before the start counts.
 */
export const matchesSchedule = ({ scheduleHistory }, date) => {
  const schedule = scheduleHistory.findLast(({ fromDate }) => fromDate <= date);
  return (schedule ?? scheduleHistory[0]).daysOfWeek.includes(getWeekday(date));
};

export const isScheduledOn = (habit, date) =>
  date >= habit.scheduleHistory[0].fromDate && matchesSchedule(habit, date);

/** Returns the habit fields that apply `daysOfWeek` from `fromDate` and keep earlier schedules. */
export const buildScheduleFields = (scheduleHistory, daysOfWeek, fromDate) => {
  const sortedDays = sortWeekdays(daysOfWeek);
  const earlierSchedules = scheduleHistory.filter((schedule) => schedule.fromDate < fromDate);
  const previousSchedule = earlierSchedules.at(-1);

  if (previousSchedule && hasSameWeekdays(previousSchedule.daysOfWeek, sortedDays)) {
    return { daysOfWeek: sortedDays, scheduleHistory: earlierSchedules };
  }

  return {
    daysOfWeek: sortedDays,
    scheduleHistory: [...earlierSchedules, { fromDate, daysOfWeek: sortedDays }],
  };
};

/** Converts a habit's `reminderTime`, 'HH:MM', to the minute of day. */
export const parseReminderTime = (reminderTime) => {
  const [hour, minute] = reminderTime.split(':').map(Number);
  return hour * MINUTES_PER_HOUR + minute;
};

export const toReminderTime = (minuteOfDay) =>
  [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR]
    .map(padTwoDigits)
    .join(':');
