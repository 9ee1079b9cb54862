import { getWeekStart, listDates } from './dates';
import { buildScheduleFields, isScheduledOn, listWeekdays } from './habitSchedule';
import { buildHabit } from '../testing/habitFactories';

test.each([0, 1])('a Monday habit is on Monday when the week starts on weekday %i', (first) => {
  const habit = buildHabit({ daysOfWeek: [1] });
  const dates = listDates(getWeekStart('2027-03-10', first), 7);

  expect(dates.filter((date) => isScheduledOn(habit, date))).toEqual(['2027-03-08']);
  expect(dates[listWeekdays(first).indexOf(1)]).toBe('2027-03-08');
});

test('a habit is not scheduled before its start', () => {
  expect(isScheduledOn(buildHabit({ fromDate: '2027-03-10' }), '2027-03-09')).toBe(false);
});

describe('buildScheduleFields', () => {
  const firstSchedule = { fromDate: '2027-01-01', daysOfWeek: [1] };
  const history = [firstSchedule, { fromDate: '2027-03-10', daysOfWeek: [2] }];

  test('replaces an edit of the same date', () => {
    expect(buildScheduleFields(history, [5, 3], '2027-03-10').scheduleHistory).toEqual([
      firstSchedule,
      { fromDate: '2027-03-10', daysOfWeek: [3, 5] },
    ]);
  });

  test('adds no entry when an edit is reverted on the same date', () => {
    expect(buildScheduleFields(history, [1], '2027-03-10').scheduleHistory).toEqual([
      firstSchedule,
    ]);
  });

  test('keeps the history ascending when the local date has moved back', () => {
    expect(buildScheduleFields(history, [4], '2027-03-09').scheduleHistory).toEqual([
      firstSchedule,
      { fromDate: '2027-03-09', daysOfWeek: [4] },
    ]);
  });
});
