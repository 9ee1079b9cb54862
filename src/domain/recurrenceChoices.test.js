import { getFirstOccurrenceDate, listMonthlyPatterns } from './recurrenceChoices';
import { buildRule, createPattern, parseRule } from './recurrencePattern';

const listMonthlyRules = (pattern, anchorDate) =>
  listMonthlyPatterns(pattern, anchorDate).map(buildRule);

test('a date in the last week of its month offers both its ordinal and the last weekday', () => {
  expect(listMonthlyRules(createPattern('monthly', '2027-01-26'), '2027-01-26')).toEqual([
    'FREQ=MONTHLY;BYMONTHDAY=26',
    'FREQ=MONTHLY;BYDAY=4TU',
    'FREQ=MONTHLY;BYDAY=-1TU',
    'FREQ=MONTHLY;BYMONTHDAY=-1',
  ]);
});

test('a series on the 30th stays on offer while it is due on 28 February', () => {
  const rule = 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1';

  expect(listMonthlyRules(parseRule(rule, '2027-02-28'), '2027-02-28')).toContain(rule);
});

test('getFirstOccurrenceDate skips an anchor that the pattern does not match', () => {
  const pattern = parseRule('FREQ=WEEKLY;BYDAY=MO,TH;UNTIL=20270101T235959', '2027-01-12');

  expect(getFirstOccurrenceDate(pattern, '2027-01-12')).toBe('2027-01-14');
});
