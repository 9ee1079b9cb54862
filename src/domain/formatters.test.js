import i18n from '../locales';
import { createFormatters } from './formatters';

const buildFormatters = (options) =>
  createFormatters({
    t: i18n.t,
    timezone: 'Europe/Berlin',
    today: '2027-01-12',
    uses24HourClock: true,
    decimalSeparator: '.',
    ...options,
  });

test('a time is shown in the timezone of the user', () => {
  expect(buildFormatters().formatTime('2027-01-12T08:05:00.000Z')).toBe('09:05');
});

test.each([
  [600, 660, '10:00–11:00 AM'],
  [690, 750, '11:30 AM–12:30 PM'],
  [1380, 1440, '11:00 PM–12:00 AM'],
])('a 12-hour clock shows minutes %i to %i as %s', (startMinute, endMinute, expected) => {
  const { formatMinuteRange } = buildFormatters({ uses24HourClock: false });

  expect(formatMinuteRange(startMinute, endMinute)).toBe(expected);
});

test('a date in another year includes the year', () => {
  expect(buildFormatters().formatDate('2028-01-12')).toBe('Wed 12 Jan 2028');
});

test('the next day is called Tomorrow', () => {
  expect(buildFormatters().formatRelativeDate('2027-01-13')).toBe('Tomorrow');
});

test('a number uses the decimal separator of the locale', () => {
  expect(buildFormatters({ decimalSeparator: ',' }).formatNumber(0.1 + 0.2)).toBe('0,3');
});
