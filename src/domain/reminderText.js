import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from './dates';
import { ALL_DAY_REMINDER_MINUTE } from './reminders';

const describeTimedOffset = (offset, { t }) => {
  if (offset === 0) return t('common.reminder.atStart');
  if (offset % MINUTES_PER_DAY === 0)
    return t('common.reminder.daysBefore', { count: offset / MINUTES_PER_DAY });
  if (offset % MINUTES_PER_HOUR === 0)
    return t('common.reminder.hoursBefore', { count: offset / MINUTES_PER_HOUR });
  return t('common.reminder.minutesBefore', { count: offset });
};

const describeAllDayOffset = (offset, { t, formatMinuteOfDay }) => {
  const dayCount = Math.ceil((offset - ALL_DAY_REMINDER_MINUTE) / MINUTES_PER_DAY);
  const time = formatMinuteOfDay(ALL_DAY_REMINDER_MINUTE - offset + dayCount * MINUTES_PER_DAY);

  if (dayCount === 0) return t('common.reminder.onTheDay', { time });
  return t('common.reminder.daysBeforeAt', { count: dayCount, time });
};

/** Describes a reminder `offset` minutes before the start. `formatters` has `t` and `formatMinuteOfDay`. */
export const describeReminder = ({ offset, isAllDay }, formatters) =>
  isAllDay ? describeAllDayOffset(offset, formatters) : describeTimedOffset(offset, formatters);
