import { listDates } from './dates';
import { buildHeatMap, getHeatMapFirstDate } from './habitHeatMap';
import { buildCheckLog, buildHabit } from '../testing/habitFactories';

const TODAY = '2027-01-12';
const habit = buildHabit({ fromDate: '2026-01-01' });

const listFirstWeekLevels = (checks) => {
  const range = { firstDate: '2026-10-12', today: TODAY };
  return buildHeatMap(habit, buildCheckLog(checks), range)[0].map((day) => day.heatLevel);
};

test.each([
  [0, '2026-10-12'],
  [1, '2026-07-06'],
])('page %i starts on %s', (pageIndex, expectedDate) => {
  expect(getHeatMapFirstDate({ today: TODAY, firstWeekday: 1, pageIndex })).toBe(expectedDate);
});

test('the heat level rises on the third and seventh day of a streak', () => {
  const levels = listFirstWeekLevels({ doneDates: listDates('2026-10-12', 7) });

  expect(levels).toEqual([1, 1, 2, 2, 2, 2, 3]);
});

test('a streak from before the page continues until a missed day', () => {
  const levels = listFirstWeekLevels({ doneDates: [...listDates('2026-10-07', 7), '2026-10-15'] });

  expect(levels).toEqual([2, 3, 0, 1, 0, 0, 0]);
});
