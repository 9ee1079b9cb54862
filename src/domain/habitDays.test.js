import { getHabitStartDate, getHabitStatistics, summarizeHabit } from './habitDays';
import { MONDAY_TO_FRIDAY } from './habitSchedule';
import { buildCheckLog, buildHabit } from '../testing/habitFactories';

const TODAY = '2027-01-12';
const habit = buildHabit({ fromDate: '2027-01-07', daysOfWeek: MONDAY_TO_FRIDAY });
const checkLog = buildCheckLog({ doneDates: ['2027-01-07'], skippedDates: ['2027-01-11'] });

test('each of the last seven days has its status', () => {
  const { recentDays } = summarizeHabit(habit, checkLog, TODAY);

  expect(recentDays.map(({ status }) => status)).toEqual([
    'notStarted',
    'done',
    'missed',
    'unscheduled',
    'unscheduled',
    'skipped',
    'due',
  ]);
});

test('the completion rate counts only done and missed days', () => {
  expect(getHabitStatistics(habit, checkLog, TODAY)).toEqual({
    checkInCount: 1,
    completionPercent: 50,
  });
});

test('a habit created today has no completion rate', () => {
  const statistics = getHabitStatistics(buildHabit({ fromDate: TODAY }), buildCheckLog(), TODAY);

  expect(statistics.completionPercent).toBeNull();
});

test('a check before the start moves the start back', () => {
  const earlierLog = buildCheckLog({ doneDates: ['2026-11-18', '2027-01-07'] });

  expect(getHabitStartDate(habit, earlierLog)).toBe('2026-11-18');
});
