/** Text for recurrence patterns. `context` holds `t` and the result of createFormatters. */
import { hasSameWeekdays, listWeekdays, MONDAY_TO_FRIDAY } from './habitSchedule';
import { LAST_POSITION } from './recurrencePattern';

const LEAP_YEAR = 2028;

/** "Monday", or "Mon, Wed, Fri" in the order of the phone's week. */
export const describeWeekdays = (weekdays, { formatWeekday, firstWeekday }) => {
  if (weekdays.length === 1) return formatWeekday(weekdays[0], 'long');

  return listWeekdays(firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, 'short'))
    .join(', ');
};

/** "day 12", "the last day" or "the second Tuesday". */
export const describeMonthPosition = ({ monthDay, weekdayOrdinal, weekdays }, context) => {
  const { t, formatWeekday } = context;

  if (weekdayOrdinal) {
    const weekday = formatWeekday(weekdays[0], 'long');
    return t(`recurrence.ordinalWeekday.${weekdayOrdinal}`, { weekday });
  }
  if (monthDay === LAST_POSITION) return t('recurrence.lastDay');
  return t('recurrence.monthDay', { day: monthDay });
};

const describeDays = (pattern, context) => {
  const { frequency, month, monthDay, weekdayOrdinal } = pattern;

  if (frequency === 'weekly') return describeWeekdays(pattern.weekdays, context);
  if (frequency === 'yearly' && !weekdayOrdinal && monthDay !== LAST_POSITION) {
    const date = new Date(Date.UTC(LEAP_YEAR, month - 1, monthDay)).toISOString().slice(0, 10);
    return context.formatDate(date, 'dayLongMonth');
  }
  return describeMonthPosition(pattern, context);
};

const describeCycle = (pattern, context) => {
  const { t } = context;
  const { frequency, interval, weekdays } = pattern;
  const every = t(`recurrence.every.${frequency}`, { count: interval });
  if (frequency === 'daily') return every;

  const days = describeDays(pattern, context);
  if (frequency !== 'weekly' || interval > 1) return t('recurrence.everyOn', { every, days });
  if (hasSameWeekdays(weekdays, MONDAY_TO_FRIDAY)) return t('recurrence.everyWeekday');
  return t('recurrence.everyDayName', { days });
};

/** "Every Tuesday", "Every 2 weeks on Mon, Thu, until 30 Jun". */
export const describePattern = (pattern, context) => {
  const description = describeCycle(pattern, context);
  if (!pattern.untilDate) return description;

  const date = context.formatDate(pattern.untilDate, 'dayMonth');
  return context.t('recurrence.until', { description, date });
};
