import { casual, GB } from 'chrono-node/en';
import moment from 'moment-timezone';

import { addDays, MINUTES_PER_HOUR, toInstant, toLocalDate, toMinuteOfDay } from './dates';

const NOON_MINUTE = 12 * MINUTES_PER_HOUR;
const LAST_AFTERNOON_HOUR = 6;
const YEAR_OFFSET = { min: -1, max: 100 };

const PREPOSITION_PATTERN = /\b(?:due\s+(?:on\s+|by\s+)?|(?:on|by|at|from)\s+)$/i;
const RELATIVE_MARKER_PATTERN = /\b(?:in|within|next|from|later)\b/i;

/** Also ordinary words or fractions, as in "sun cream", "weekend bag" and "1/2 kg". */
const AMBIGUOUS_PATTERN = /^(?:sun|sat|wed|mon|weekend|weekday|\d+\/\d+)$/i;

/** "the 1st" at the end or before a time, which leaves "the 2nd floor" in the title. */
const MONTH_DAY_PATTERN = /\bthe\s+(3[01]|[12]\d|[1-9])(?:st|nd|rd|th)(?=\s*$|\s+(?:at\s|\d))/i;

/** A chrono parser for the next date, from today on, with the named day of the month. */
const monthDayParser = {
  pattern: () => MONTH_DAY_PATTERN,
  extract: ({ option }, match) => {
    const date = moment.utc(option.today);
    while (date.date() !== Number(match[1])) date.add(1, 'day');

    return { year: date.year(), month: date.month() + 1, day: date.date() };
  },
};

const extendChrono = (chrono) => {
  const extended = chrono.clone();
  extended.parsers.push(monthDayParser);
  return extended;
};

const DAY_FIRST_CHRONO = extendChrono(GB);
const MONTH_FIRST_CHRONO = extendChrono(casual);

const namesDay = (components) => components.isCertain('day') || components.isCertain('weekday');

/** A date such as "14 July 1789" is the task's subject, and the server would reject it. */
const isPlausibleYear = ({ start }, today) => {
  const yearOffset = start.get('year') - Number(today.slice(0, 4));
  return yearOffset >= YEAR_OFFSET.min && yearOffset <= YEAR_OFFSET.max;
};

const isIntendedDate = (result, text) => {
  const tags = result.tags();

  if (tags.has('casualReference/now')) return false;
  if (tags.has('result/relativeDate')) return RELATIVE_MARKER_PATTERN.test(result.text);
  if (AMBIGUOUS_PATTERN.test(result.text)) {
    const isLastWord = text.slice(result.index + result.text.length).trim() === '';
    return isLastWord || PREPOSITION_PATTERN.test(text.slice(0, result.index));
  }
  return namesDay(result.start) || result.start.isCertain('hour');
};

const readDate = (components) =>
  moment
    .utc([components.get('year'), components.get('month') - 1, components.get('day')])
    .format('YYYY-MM-DD');

const readMinuteOfDay = (components) =>
  components.get('hour') * MINUTES_PER_HOUR + components.get('minute');

/** "at 3" means the afternoon; "at 03:00" and "3am" do not. */
const isBareAfternoonHour = ({ start, text }) =>
  !start.isCertain('meridiem') &&
  start.get('hour') >= 1 &&
  start.get('hour') <= LAST_AFTERNOON_HOUR &&
  !/\b0\d:|morning/i.test(text);

const readStart = (result, { timezone }) => {
  // "in 2 hours" and "3pm EST" name an instant. Everything else names a wall time.
  if (result.start.isCertain('timezoneOffset')) {
    const instant = result.start.date().toISOString();
    return { date: toLocalDate(instant, timezone), minuteOfDay: toMinuteOfDay(instant, timezone) };
  }

  const afternoonOffset = isBareAfternoonHour(result) ? NOON_MINUTE : 0;
  return {
    date: namesDay(result.start) ? readDate(result.start) : null,
    minuteOfDay: readMinuteOfDay(result.start) + afternoonOffset,
  };
};

const readDurationMin = ({ start, end }) =>
  end?.isCertain('hour') ? moment(end.date()).diff(start.date(), 'minutes') : null;

const readSchedule = (result, context) => {
  if (!result.start.isCertain('hour')) {
    return { date: readDate(result.start), minuteOfDay: null, durationMin: null };
  }

  const { date, minuteOfDay } = readStart(result, context);
  const isPastToday = toInstant(context.today, minuteOfDay, context.timezone) < context.now;

  return {
    date: date ?? addDays(context.today, isPastToday ? 1 : 0),
    minuteOfDay,
    durationMin: readDurationMin(result),
  };
};

/**
 * Returns the last date phrase of `text` as `{ start, end, value }`, or null. `value` holds
 * `date`, `minuteOfDay` and `durationMin` in the wall time of `context.timezone`.
 */
export const findDatePhrase = (text, context) => {
  const { now, today, timezone, isDayFirst } = context;
  const reference = { instant: new Date(now), timezone: moment.tz(now, timezone).utcOffset() };
  const result = (isDayFirst ? DAY_FIRST_CHRONO : MONTH_FIRST_CHRONO)
    .parse(text, reference, { forwardDate: true, today })
    .findLast(
      (candidate) => isPlausibleYear(candidate, context.today) && isIntendedDate(candidate, text),
    );
  if (!result) return null;

  const preposition = PREPOSITION_PATTERN.exec(text.slice(0, result.index));
  return {
    start: preposition?.index ?? result.index,
    end: result.index + result.text.length,
    value: readSchedule(result, context),
  };
};
