import {
  addDays,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonthStart,
  getWeekday,
} from '../../domain/dates';

const getDirection = (change) => {
  if (change === 0) return 'same';
  return change > 0 ? 'up' : 'down';
};

const DIRECTION_ICONS = { up: 'arrow-up', down: 'arrow-down', same: 'reorder-two' };

/** Returns the icon, the short text and the screen-reader sentence of a change between weeks. */
export const describeChange = (t, change, formatAmount) => {
  const direction = getDirection(change);
  const amount = formatAmount(Math.abs(change));

  return {
    icon: DIRECTION_ICONS[direction],
    text: direction === 'same' ? t('review.change.none') : amount,
    sentence: t(`review.change.${direction}`, { amount }),
  };
};

/** Returns "Monday 4, Tuesday 6" for screen readers. */
export const describeDailyValues = (days, { formatWeekday, formatDay }) =>
  days.map((day) => `${formatWeekday(getWeekday(day.date), 'long')} ${formatDay(day)}`).join(', ');

/** Returns "4–10 Jan", or "28 Dec 2026 – 3 Jan" for a week in two months. */
export const formatWeekRange = (weekStart, formatDate) => {
  const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
  const endText = formatDate(weekEnd, 'dayMonth');

  if (getMonthStart(weekStart) === getMonthStart(weekEnd))
    return `${getDayOfMonth(weekStart)}–${endText}`;
  return `${formatDate(weekStart, 'dayMonth')} – ${endText}`;
};
