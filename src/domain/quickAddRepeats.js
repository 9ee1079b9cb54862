import { MONDAY_TO_FRIDAY, sortWeekdays, WEEKEND } from './habitSchedule';

const WEEKDAY_PREFIXES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const FREQUENCY_BY_UNIT = { day: 'daily', week: 'weekly', month: 'monthly', year: 'yearly' };
const WEEKDAYS_BY_GROUP = { weekday: MONDAY_TO_FRIDAY, weekend: WEEKEND };

const INTERVAL = '(?:other|[1-9]\\d?)\\s+';
const UNIT = '(?:weekday|weekend|day|week|month|year)s?';
const WEEKDAY = '(?:sun|mon|tues?|wed|wednes|thu|thurs?|fri|sat|satur)(?:days?)?';
const WEEKDAY_LIST = `${WEEKDAY}(?:(?:\\s*[,&]\\s*|,?\\s+and\\s+|\\s+)${WEEKDAY})*`;

/** Its groups are the preceding space, the phrase and the words after "every". */
export const REPEAT_PATTERN = new RegExp(
  `(^|\\s)(every\\s+((?:${INTERVAL})?(?:${UNIT}|${WEEKDAY_LIST})))(?=[\\s,]|$)`,
  'gi',
);

const readInterval = ([firstWord]) => (firstWord === 'other' ? 2 : Number(firstWord) || 1);

const readWeekdays = (words) =>
  sortWeekdays(words.map((word) => WEEKDAY_PREFIXES.indexOf(word.slice(0, 3))));

/** Returns the pattern fields of the lower-case words after "every", such as "other mon and thu". */
export const parseRepeat = (text) => {
  const words = text.split(/[\s,&]+/);
  const interval = readInterval(words);
  const unit = words.at(-1).replace(/s$/, '');

  if (unit in FREQUENCY_BY_UNIT) return { frequency: FREQUENCY_BY_UNIT[unit], interval };

  const weekdays = WEEKDAYS_BY_GROUP[unit] ?? readWeekdays(words);
  return { frequency: 'weekly', interval, weekdays };
};
