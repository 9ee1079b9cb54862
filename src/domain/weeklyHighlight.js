import { sumActivity } from './weeklyReview';

/** Fewer days than this on either side do not support a comparison. */
const MIN_COMPARED_DAY_COUNT = 2;

const getAverageTaskCount = (days) =>
  Math.round((sumActivity(days).taskCount / days.length) * 10) / 10;

const findFocusHighlight = (days) => {
  const focusDays = days.filter(({ sessionCount }) => sessionCount > 0);
  const otherDays = days.filter(({ sessionCount }) => sessionCount === 0);
  if (Math.min(focusDays.length, otherDays.length) < MIN_COMPARED_DAY_COUNT) return null;

  const focusAverage = getAverageTaskCount(focusDays);
  const otherAverage = getAverageTaskCount(otherDays);
  return focusAverage >= otherAverage + 1 ? { type: 'focus', focusAverage, otherAverage } : null;
};

const findBestDayHighlight = (days) => {
  const activeDays = days.filter(({ taskCount }) => taskCount > 0);
  if (activeDays.length < MIN_COMPARED_DAY_COUNT) return null;

  const [first, second] = activeDays.sort((left, right) => right.taskCount - left.taskCount);
  if (first.taskCount === second.taskCount) return null;
  return { type: 'bestDay', date: first.date, taskCount: first.taskCount };
};

/** Returns one fact about the elapsed `days` of a week, or null if the data supports none. */
export const findWeeklyHighlight = (days) => findFocusHighlight(days) ?? findBestDayHighlight(days);
