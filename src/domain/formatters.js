/** Text for dates, times and numbers. Names come from `t`, so every platform prints the same. */
import {
  countDaysBetween,
  getWeekday,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toMinuteOfDay,
} from './dates';
import { padTwoDigits } from './numbers';

const RELATIVE_DAY_KEYS = { '-1': 'format.yesterday', 0: 'format.today', 1: 'format.tomorrow' };

/** Returns `getCachedText(key, buildText)`. i18next is too slow to call for each row or date. */
const createTextCache = () => {
  const textsByKey = new Map();

  return (key, buildText) => {
    if (!textsByKey.has(key)) textsByKey.set(key, buildText());
    return textsByKey.get(key);
  };
};

const createTimeFormatters = ({ t, timezone, uses24HourClock }) => {
  const periods = { am: ` ${t('format.am')}`, pm: ` ${t('format.pm')}` };

  const splitMinuteOfDay = (minuteOfDay) => {
    const minuteInDay = ((minuteOfDay % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    const hour = Math.floor(minuteInDay / MINUTES_PER_HOUR);
    const minute = padTwoDigits(minuteInDay % MINUTES_PER_HOUR);
    if (uses24HourClock) return { digits: `${padTwoDigits(hour)}:${minute}`, period: '' };

    return { digits: `${hour % 12 || 12}:${minute}`, period: hour < 12 ? periods.am : periods.pm };
  };

  const formatMinuteOfDay = (minuteOfDay) => {
    const { digits, period } = splitMinuteOfDay(minuteOfDay);
    return digits + period;
  };

  /** A period that both ends share is printed once: "10:00–11:00 AM". */
  const formatMinuteRange = (startMinute, endMinute) => {
    const start = splitMinuteOfDay(startMinute);
    const end = splitMinuteOfDay(endMinute);
    const startPeriod = start.period === end.period ? '' : start.period;
    return `${start.digits}${startPeriod}–${end.digits}${end.period}`;
  };

  return {
    formatMinuteOfDay,
    formatMinuteRange,
    formatTime: (instant) => formatMinuteOfDay(toMinuteOfDay(instant, timezone)),
    formatTimeRange: (start, end) =>
      formatMinuteRange(toMinuteOfDay(start, timezone), toMinuteOfDay(end, timezone)),
  };
};

const createDateFormatters = ({ t, today }) => {
  const weekdayNames = t('format.weekdays', { returnObjects: true });
  const monthNames = t('format.months', { returnObjects: true });
  const getCachedText = createTextCache();

  /** `width` is 'long', 'short' or 'narrow'. */
  const formatWeekday = (weekday, width = 'short') => weekdayNames[width][weekday];

  const buildDateText = (date, style) => {
    const [year, month, day] = date.split('-').map(Number);
    const weekday = getWeekday(date);

    return t(`format.dates.${style}`, {
      context: date.slice(0, 4) === today.slice(0, 4) ? undefined : 'otherYear',
      year,
      day,
      month: monthNames.long[month - 1],
      shortMonth: monthNames.short[month - 1],
      weekday: weekdayNames.long[weekday],
      shortWeekday: weekdayNames.short[weekday],
    });
  };

  /** `style` is a key of `format.dates`. 'short' and 'long' add the year when it is not this one. */
  const formatDate = (date, style = 'short') =>
    getCachedText(`${style} ${date}`, () => buildDateText(date, style));

  const formatRelativeDate = (date, style) => {
    const key = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
    return key ? t(key) : formatDate(date, style);
  };

  return { formatWeekday, formatDate, formatRelativeDate };
};

const createAmountFormatters = ({ t, decimalSeparator }) => {
  /** "45 min", "2 hours", "1h 30m". */
  const formatDuration = (minuteCount) => {
    const hours = Math.floor(Math.round(minuteCount) / MINUTES_PER_HOUR);
    const minutes = Math.round(minuteCount) % MINUTES_PER_HOUR;

    if (hours === 0) return t('format.minutes', { count: minutes });
    if (minutes === 0) return t('format.hours', { count: hours });
    return t('format.hoursAndMinutes', { hours, minutes: padTwoDigits(minutes) });
  };

  /** At most two decimals and no digit grouping, so that `parseDecimal` reads it back. */
  const formatNumber = (value) => String(Number(value.toFixed(2))).replace('.', decimalSeparator);

  return { formatDuration, formatNumber };
};

/** Returns `t` with a cache for the keys that take no values. */
const cacheFixedTexts = (t) => {
  const getCachedText = createTextCache();

  return (key, values) => (values ? t(key, values) : getCachedText(key, () => t(key)));
};

/** `options` holds `t`, `timezone`, `today` and the phone's locale preferences. */
export const createFormatters = (options) => ({
  t: cacheFixedTexts(options.t),
  today: options.today,
  timezone: options.timezone,
  uses24HourClock: options.uses24HourClock,
  firstWeekday: options.firstWeekday,
  ...createTimeFormatters(options),
  ...createDateFormatters(options),
  ...createAmountFormatters(options),
});
