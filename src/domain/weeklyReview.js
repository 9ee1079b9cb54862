import { addDays, countDaysBetween, getWeekStart, listDates } from './dates';
import { countCompletion, getCompletionPercent, listHabitDays } from './habitDays';
import { clampNumber, sumNumbers } from './numbers';

/** For this many days into a week, the review opens on the week that has just ended. */
const PREVIOUS_WEEK_DAY_COUNT = 3;

const sumField = (items, field) => sumNumbers(items.map((item) => item[field]));

/** `days` holds one `{ taskCount, focusSec, sessionCount, waterMl }` per day. */
export const sumActivity = (days) => ({
  taskCount: sumField(days, 'taskCount'),
  focusMin: Math.round(sumField(days, 'focusSec') / 60),
  sessionCount: sumField(days, 'sessionCount'),
  averageWaterMl: Math.round(sumField(days, 'waterMl') / days.length),
});

/** Returns the 14 dates of the week before `weekStart` and of the week from `weekStart`. */
export const listReviewDates = (weekStart) => listDates(addDays(weekStart, -7), 14);

/** Picks the week that Today previews from the activity of `listReviewDates(this week)`. */
export const selectPreviewWeek = (activity, { today, firstWeekday }) => {
  const previousDays = activity.slice(0, 7);
  const dayIndex = countDaysBetween(getWeekStart(today, firstWeekday), today);
  const hasPreviousActivity = previousDays.some((day) => day.taskCount + day.sessionCount > 0);
  const isComplete = dayIndex < PREVIOUS_WEEK_DAY_COUNT && hasPreviousActivity;
  const days = isComplete ? previousDays : activity.slice(7);
  const { taskCount, focusMin } = sumActivity(days);

  return { weekStart: days[0].date, isComplete, days, taskCount, focusMin };
};

const isTracked = ({ status }) => ['done', 'missed', 'skipped', 'due'].includes(status);

const reviewHabits = (habitLogs, { dates, today, elapsedDayCount }) => {
  const rows = habitLogs.map(({ habit, checkLog }) => {
    const days = listHabitDays(habit, checkLog, { dates, today });
    const previousDays = days.slice(0, elapsedDayCount);
    return { id: habit.id, title: habit.title, days: days.slice(7), previousDays };
  });
  const completion = countCompletion(rows.flatMap((row) => row.days));
  const percent = getCompletionPercent(completion);
  const previousPercent = getCompletionPercent(
    countCompletion(rows.flatMap((row) => row.previousDays)),
  );

  return {
    ...completion,
    percent,
    previousPercent,
    rows: rows.filter((row) => row.days.some(isTracked)),
  };
};

/**
 * Builds the review of the week from `weekStart`. `activity` has one entry per date of
 * `listReviewDates(weekStart)`. A week in progress is compared with the same days of the week
 * before, because a comparison with all seven would nearly always show a decline.
 */
export const buildWeeklyReview = ({ weekStart, today, activity, habitLogs, waterGoalMl }) => {
  const elapsedDayCount = clampNumber(countDaysBetween(weekStart, today) + 1, 1, 7);
  const days = activity.slice(7);
  const elapsedDays = days.slice(0, elapsedDayCount);
  const dates = activity.map(({ date }) => date);

  return {
    weekStart,
    isInProgress: elapsedDayCount < 7,
    days,
    elapsedDays,
    totals: sumActivity(elapsedDays),
    previousTotals: sumActivity(activity.slice(0, elapsedDayCount)),
    waterGoalMl,
    waterGoalDayCount: elapsedDays.filter(({ waterMl }) => waterMl >= waterGoalMl).length,
    habits: reviewHabits(habitLogs, { dates, today, elapsedDayCount }),
  };
};
