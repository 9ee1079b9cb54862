import { MONDAY_TO_FRIDAY } from './habitSchedule';
import {
  LAST_POSITION,
  buildRule,
  createPattern,
  getWeekdayOrdinal,
  isInLastWeekOfMonth,
} from './recurrencePattern';
import { findFirstOccurrenceDate } from './seriesDates';

export const FREQUENCIES = ['daily', 'weekly', 'monthly', 'yearly'];
export const INTERVAL_LIMITS = { min: 1, max: 99 };

/** Returns the patterns that the Repeat field offers with one tap. */
export const listPresetPatterns = (anchorDate) => [
  createPattern('daily', anchorDate),
  { ...createPattern('weekly', anchorDate), weekdays: MONDAY_TO_FRIDAY },
  createPattern('weekly', anchorDate),
  createPattern('monthly', anchorDate),
  createPattern('yearly', anchorDate),
];

/** Returns the variants of a monthly `pattern`: by day, by ordinal weekday, and the last day. */
export const listMonthlyPatterns = (pattern, anchorDate) => {
  const { weekdays, monthDay } = createPattern('monthly', anchorDate);
  const ordinals = [getWeekdayOrdinal(anchorDate)];
  if (isInLastWeekOfMonth(anchorDate)) ordinals.push(LAST_POSITION);

  const variants = [
    { ...pattern, monthDay, weekdayOrdinal: null },
    ...ordinals.map((weekdayOrdinal) => ({ ...pattern, weekdays, weekdayOrdinal })),
    { ...pattern, monthDay: LAST_POSITION, weekdayOrdinal: null },
    // The stored choice may not follow from `anchorDate`, as with the 30th seen from 28 February.
    pattern,
  ];

  return [...new Map(variants.map((variant) => [buildRule(variant), variant])).values()];
};

/** Returns the first date on or after `anchorDate` that `pattern` matches, ignoring its end. */
export const getFirstOccurrenceDate = (pattern, anchorDate) => {
  const rule = buildRule({ ...pattern, untilDate: null });
  return findFirstOccurrenceDate(rule, anchorDate);
};
