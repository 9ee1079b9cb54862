import fc from 'fast-check';

import { addDays } from './dates';
import { findOccurrenceDate } from './recurrence';
import { canOccurBetween } from './recurrenceBounds';

const RULES = [
  'FREQ=DAILY;UNTIL=20270301T235959',
  'FREQ=WEEKLY',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TH',
  'FREQ=WEEKLY;BYMONTHDAY=13',
  'FREQ=MONTHLY;BYDAY=-1FR',
  'FREQ=YEARLY',
  'FREQ=YEARLY;BYDAY=20MO',
  'FREQ=YEARLY;BYMONTHDAY=1',
  'FREQ=YEARLY;BYMONTH=1,12;BYMONTHDAY=2',
];

test('a range with an occurrence is never ruled out', () => {
  const dateArbitrary = fc.nat(800).map((dayCount) => addDays('2026-01-01', dayCount));
  const marginArbitrary = fc.nat(45);

  const property = fc.property(
    fc.constantFrom(...RULES),
    dateArbitrary,
    fc.tuple(marginArbitrary, marginArbitrary),
    (rule, anchorDate, [daysBefore, daysAfter]) => {
      const date = findOccurrenceDate({ rule, anchorDate, fromDate: '2026-12-20' });
      fc.pre(date !== null);

      const range = { fromDate: addDays(date, -daysBefore), toDate: addDays(date, daysAfter) };
      expect(canOccurBetween({ rule, anchorDate, ...range })).toBe(true);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each([
  ['has ended', 'FREQ=DAILY;UNTIL=20270111T235959'],
  ['falls on other weekdays', 'FREQ=WEEKLY;BYDAY=MO,TH'],
  ['falls in another month', 'FREQ=YEARLY'],
])('a series that %s is ruled out', (_description, rule) => {
  const range = { fromDate: '2027-01-12', toDate: '2027-01-13' };

  expect(canOccurBetween({ rule, anchorDate: '2026-06-01', ...range })).toBe(false);
});
