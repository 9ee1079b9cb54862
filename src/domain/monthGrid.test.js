import { listMonthWeeks } from './monthGrid';

test.each([
  [1, '2026-12-28', '2027-01-31'],
  [0, '2026-12-27', '2027-02-06'],
  [6, '2026-12-26', '2027-02-05'],
])('January 2027 with first weekday %i runs from %s to %s', (firstWeekday, firstDate, lastDate) => {
  const dates = listMonthWeeks('2027-01-01', firstWeekday).flat();

  expect([dates[0], dates.at(-1)]).toEqual([firstDate, lastDate]);
});
