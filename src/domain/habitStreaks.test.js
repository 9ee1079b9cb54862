import fc from 'fast-check';

import { addDays, listDates } from './dates';
import { EVERY_DAY, matchesSchedule, MONDAY_TO_FRIDAY } from './habitSchedule';
import { buildStreakFields, computeStreaks } from './habitStreaks';
import { buildCheckLog, buildHabit } from '../testing/habitFactories';

const dailyHabit = buildHabit();
const weekdayHabit = buildHabit({ daysOfWeek: MONDAY_TO_FRIDAY });

const getStreaks = (habit, checks, today) => computeStreaks(habit, buildCheckLog(checks), today);

test('an unscheduled weekend does not break a streak', () => {
  const doneDates = ['2027-01-06', '2027-01-07', '2027-01-08', '2027-01-11'];

  expect(getStreaks(weekdayHabit, { doneDates }, '2027-01-11').currentStreak).toBe(4);
});

test('an unchecked today does not break a streak', () => {
  const doneDates = listDates('2027-01-09', 3);

  expect(getStreaks(dailyHabit, { doneDates }, '2027-01-12').currentStreak).toBe(3);
});

test('a missed day resets the current streak and keeps the best', () => {
  const doneDates = listDates('2027-01-08', 3);

  expect(getStreaks(dailyHabit, { doneDates }, '2027-01-12')).toEqual({
    currentStreak: 0,
    bestStreak: 3,
  });
});

test('a skipped day neither counts nor breaks a streak', () => {
  const checks = { doneDates: ['2027-01-09', '2027-01-11'], skippedDates: ['2027-01-10'] };

  expect(getStreaks(dailyHabit, checks, '2027-01-11').currentStreak).toBe(2);
});

test('a check on an unscheduled day does not count', () => {
  const doneDates = ['2027-01-08', '2027-01-09'];

  expect(getStreaks(weekdayHabit, { doneDates }, '2027-01-10').currentStreak).toBe(1);
});

test('a check before the start of the habit counts', () => {
  const doneDates = listDates('2026-12-30', 3);

  expect(getStreaks(dailyHabit, { doneDates }, '2027-01-01').currentStreak).toBe(3);
});

test('five years without a miss are one streak', () => {
  const doneDates = listDates('2022-01-13', 1826);

  expect(getStreaks(dailyHabit, { doneDates }, '2027-01-12').currentStreak).toBe(1826);
});

test.each([
  ['today while today is unchecked', ['2027-01-07'], '2027-01-08'],
  ['the next scheduled day once today is checked', ['2027-01-08'], '2027-01-11'],
  ['null without a current streak', ['2027-01-06'], null],
])('streakExpiryDate is %s', (_, doneDates, expectedDate) => {
  const fields = buildStreakFields(weekdayHabit, buildCheckLog({ doneDates }), '2027-01-08');

  expect(fields.streakExpiryDate).toBe(expectedDate);
});

/** The reference implementation: the streak rules applied one day at a time. */
const computeStreaksByDay = (habit, checks, today) => {
  let currentStreak = 0;
  let bestStreak = 0;

  for (const { date, checkState } of checks) {
    if (date > today || !matchesSchedule(habit, date)) continue;

    if (checkState === 'done') currentStreak += 1;
    if (checkState === null && date < today) currentStreak = 0;
    bestStreak = Math.max(bestStreak, currentStreak);
  }
  return { currentStreak, bestStreak };
};

const HISTORY_DAY_COUNT = 120;
const dayIndexArbitrary = fc.nat(HISTORY_DAY_COUNT - 1);
const historyArbitrary = fc.record({
  firstDate: fc.nat(1500).map((dayCount) => addDays('2025-01-01', dayCount)),
  todayIndex: dayIndexArbitrary,
  checkStates: fc.array(fc.constantFrom(...Array(8).fill('done'), 'skipped', null), {
    minLength: HISTORY_DAY_COUNT,
    maxLength: HISTORY_DAY_COUNT,
  }),
  schedules: fc.uniqueArray(fc.tuple(dayIndexArbitrary, fc.subarray(EVERY_DAY, { minLength: 1 })), {
    selector: ([dayIndex]) => dayIndex,
    minLength: 1,
    maxLength: 5,
  }),
});

test('streaks equal a day-by-day count for any checks and schedule history', () => {
  const property = fc.property(historyArbitrary, (history) => {
    const dates = listDates(history.firstDate, HISTORY_DAY_COUNT);
    const today = dates[history.todayIndex];
    const scheduleHistory = [...history.schedules]
      .sort(([left], [right]) => left - right)
      .map(([dayIndex, daysOfWeek]) => ({ fromDate: dates[dayIndex], daysOfWeek }));
    const habit = { scheduleHistory };
    const checks = dates.map((date, index) => ({ date, checkState: history.checkStates[index] }));
    const filterDates = (state) => dates.filter((_, index) => history.checkStates[index] === state);
    const checkDates = { doneDates: filterDates('done'), skippedDates: filterDates('skipped') };

    expect(getStreaks(habit, checkDates, today)).toEqual(computeStreaksByDay(habit, checks, today));
  });

  fc.assert(property, { seed: 20270112, numRuns: 1000 });
});
