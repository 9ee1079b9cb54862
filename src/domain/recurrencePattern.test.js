import { LAST_POSITION, buildRule, createPattern, parseRule } from './recurrencePattern';

const ANCHOR_DATE = '2027-01-12';

const RULE_CASES = [
  ['FREQ=DAILY', { frequency: 'daily' }],
  ['FREQ=DAILY;UNTIL=20270630T235959', { frequency: 'daily', untilDate: '2027-06-30' }],
  ['FREQ=WEEKLY;BYDAY=TU', { frequency: 'weekly' }],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TH', { frequency: 'weekly', interval: 2, weekdays: [0, 4] }],
  ['FREQ=MONTHLY;BYMONTHDAY=12', { frequency: 'monthly' }],
  ['FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1', { frequency: 'monthly', monthDay: 30 }],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', { frequency: 'monthly', monthDay: LAST_POSITION }],
  ['FREQ=MONTHLY;BYDAY=2TU', { frequency: 'monthly', weekdayOrdinal: 2 }],
  ['FREQ=MONTHLY;BYDAY=-1TU', { frequency: 'monthly', weekdayOrdinal: LAST_POSITION }],
  ['FREQ=YEARLY;BYMONTH=1;BYMONTHDAY=31', { frequency: 'yearly', monthDay: 31 }],
  [
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=28,29;BYSETPOS=-1',
    { frequency: 'yearly', month: 2, monthDay: 29 },
  ],
];

const createTestPattern = (choices) => ({
  ...createPattern(choices.frequency, ANCHOR_DATE),
  ...choices,
});

test.each(RULE_CASES)('buildRule writes %s', (expectedRule, choices) => {
  expect(buildRule(createTestPattern(choices))).toBe(expectedRule);
});

test.each(RULE_CASES)('parseRule reads %s', (rule, expectedChoices) => {
  expect(parseRule(rule, ANCHOR_DATE)).toEqual(createTestPattern(expectedChoices));
});

test('parseRule takes the days that a rule omits from anchorDate', () => {
  expect(parseRule('FREQ=WEEKLY', '2027-01-15').weekdays).toEqual([5]);
});

test('parseRule reads an ordinal weekday that is written with BYSETPOS', () => {
  const pattern = parseRule('FREQ=MONTHLY;BYDAY=FR;BYSETPOS=3', ANCHOR_DATE);

  expect(pattern).toMatchObject({ weekdays: [5], weekdayOrdinal: 3 });
});
