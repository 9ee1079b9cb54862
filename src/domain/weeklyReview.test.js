import { listDates } from './dates';
import { findWeeklyHighlight } from './weeklyHighlight';
import { buildWeeklyReview, listReviewDates, selectPreviewWeek } from './weeklyReview';
import { buildCheckLog, buildHabit } from '../testing/habitFactories';

const WEEK_START = '2027-01-11';

const buildActivity = (getFields = () => ({})) =>
  listReviewDates(WEEK_START).map((date, index) => ({
    date,
    taskCount: 0,
    sessionCount: 0,
    focusSec: 0,
    waterMl: 0,
    ...getFields(index),
  }));

const buildReview = (options) =>
  buildWeeklyReview({
    weekStart: WEEK_START,
    today: '2027-01-20',
    activity: buildActivity(),
    habitLogs: [],
    waterGoalMl: 2000,
    ...options,
  });

test('a past week is compared with all seven days before it', () => {
  const activity = buildActivity((index) => ({ taskCount: index < 7 ? 1 : 2 }));

  expect(buildReview({ activity })).toMatchObject({
    totals: { taskCount: 14 },
    previousTotals: { taskCount: 7 },
  });
});

test('a week in progress is compared with the same days of the week before', () => {
  const activity = buildActivity((index) => ({ taskCount: index < 9 ? 1 : 0 }));

  expect(buildReview({ activity, today: '2027-01-12' })).toMatchObject({
    totals: { taskCount: 2 },
    previousTotals: { taskCount: 2 },
  });
});

test('the water average leaves out days that have not started', () => {
  const activity = buildActivity((index) => ({ waterMl: { 7: 2000, 8: 1000 }[index] ?? 0 }));

  expect(buildReview({ activity, today: '2027-01-12' })).toMatchObject({
    totals: { averageWaterMl: 1500 },
    waterGoalDayCount: 1,
  });
});

test('habit completion leaves out skipped days', () => {
  const checks = { doneDates: listDates(WEEK_START, 3), skippedDates: ['2027-01-14'] };
  const habitLogs = [{ habit: buildHabit(), checkLog: buildCheckLog(checks) }];

  expect(buildReview({ habitLogs }).habits).toMatchObject({
    doneCount: 3,
    expectedCount: 6,
    percent: 50,
    previousPercent: 0,
  });
});

test('a habit that started after the week is not listed', () => {
  const habitLogs = [{ habit: buildHabit({ fromDate: '2027-01-19' }), checkLog: buildCheckLog() }];

  expect(buildReview({ habitLogs }).habits.rows).toEqual([]);
});

test.each([
  ['the previous week early in a week', '2027-01-12', 1, '2027-01-04'],
  ['this week from its fourth day', '2027-01-14', 1, WEEK_START],
  ['this week if the previous one is empty', '2027-01-12', 0, WEEK_START],
])('Today previews %s', (_, today, taskCount, expectedWeekStart) => {
  const activity = buildActivity(() => ({ taskCount }));

  expect(selectPreviewWeek(activity, { today, firstWeekday: 1 }).weekStart).toBe(expectedWeekStart);
});

test.each([
  ['focus days', [4, 5, 1, 1], [1, 2, 0, 0], { type: 'focus', focusAverage: 4.5, otherAverage: 1 }],
  [
    'the best day',
    [4, 5, 1, 1],
    [0, 1, 0, 0],
    { type: 'bestDay', date: '2027-01-05', taskCount: 5 },
  ],
  ['nothing for a tie', [3, 3, 3, 3], [1, 1, 0, 0], null],
  ['nothing for one active day', [3, 0, 0, 0], [0, 0, 0, 0], null],
])('the highlight names %s', (_, taskCounts, sessionCounts, expectedHighlight) => {
  const days = buildActivity((index) => ({
    taskCount: taskCounts[index],
    sessionCount: sessionCounts[index],
  })).slice(0, 4);

  expect(findWeeklyHighlight(days)).toEqual(expectedHighlight);
});
