/** The lines of text that describe a calendar item. `format` holds `t` and the formatters. */
import { addDays, countMinutesBetween, MINUTES_PER_DAY } from '../../domain/dates';
import { toAllDayDate } from '../../domain/eventTimes';
import { ALL_DAY_REMINDER_MINUTE } from '../../domain/reminders';
import { joinDetails } from '../../domain/text';

/** An axis label: "14:00", or "2 PM" on a 12-hour clock. */
export const formatHour = (minute, { formatMinuteOfDay, uses24HourClock }) =>
  uses24HourClock ? formatMinuteOfDay(minute) : formatMinuteOfDay(minute).replace(':00', '');

export const describeProgress = ({ task }, { t }) => {
  if (!task?.progress) return null;

  const { doneCount, totalCount } = task.progress;
  return t('calendar.details.subtasks', { doneCount, count: totalCount });
};

const describeReminder = ({ reminderMin, allDay }, { t, formatDuration, formatMinuteOfDay }) => {
  if (reminderMin === null) return null;
  if (reminderMin >= (allDay ? ALL_DAY_REMINDER_MINUTE : MINUTES_PER_DAY)) {
    return t('calendar.details.hasReminder');
  }
  if (allDay) {
    const time = formatMinuteOfDay(ALL_DAY_REMINDER_MINUTE - reminderMin);
    return t('calendar.details.reminderAt', { time });
  }

  return reminderMin === 0
    ? t('calendar.details.reminderAtStart')
    : t('calendar.details.reminderBefore', { duration: formatDuration(reminderMin) });
};

/** Names the other end of an item that is on more than `date`. */
export const describeOtherDays = (item, date, { t, formatDate }) => {
  const describeDate = (key, otherDate) =>
    t(`calendar.details.${key}`, { date: formatDate(otherDate, 'short') });
  const getMinuteDate = (minute) => addDays(date, Math.floor(minute / MINUTES_PER_DAY));

  if (item.allDay) {
    const lastDate = toAllDayDate(item.end);
    return lastDate > date ? describeDate('until', lastDate) : null;
  }
  if (item.endMinute > MINUTES_PER_DAY) return describeDate('until', getMinuteDate(item.endMinute));

  return item.startMinute < 0 ? describeDate('since', getMinuteDate(item.startMinute)) : null;
};

export const describeEvent = (item, date, format) => {
  const durationMin = item.allDay ? 0 : countMinutesBetween(item.start, item.end);
  const detail =
    describeOtherDays(item, date, format) ??
    describeReminder(item, format) ??
    (durationMin > 0 && format.formatDuration(durationMin));

  return joinDetails([
    format.t('calendar.details.event'),
    detail,
    item.isRecurring && format.t('calendar.details.repeats'),
  ]);
};

export const describeTask = (item, date, format) =>
  joinDetails([
    format.t('calendar.details.task'),
    format.t(`tasks.priorities.${item.task.priority}`),
    describeOtherDays(item, date, format),
    describeProgress(item, format),
    item.teamName,
  ]);
