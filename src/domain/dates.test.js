import fc from 'fast-check';
import moment from 'moment-timezone';

import {
  addMonths,
  getDayRange,
  getWeekStart,
  shiftInstantByDays,
  toInstant,
  toLocalDate,
  toMinuteOfDay,
} from './dates';

const TIMEZONES = ['America/New_York', 'Europe/Berlin', 'Australia/Lord_Howe', 'Asia/Kathmandu'];

test('local date and minute agree with moment in every timezone', () => {
  const dates = fc.date({ min: new Date('2020'), max: new Date('2040'), noInvalidDate: true });

  fc.assert(
    fc.property(dates, fc.constantFrom(...TIMEZONES), (date, timezone) => {
      const expected = moment.tz(date, timezone);
      const instant = date.toISOString();

      expect(toLocalDate(instant, timezone)).toBe(expected.format('YYYY-MM-DD'));
      expect(toMinuteOfDay(instant, timezone)).toBe(expected.hours() * 60 + expected.minutes());
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('the day on which DST starts has 23 hours', () => {
  expect(getDayRange('2027-03-14', 'America/New_York')).toEqual({
    start: '2027-03-14T05:00:00.000Z',
    end: '2027-03-15T04:00:00.000Z',
  });
});

test('a wall time that DST skips moves forward', () => {
  expect(toInstant('2027-03-28', 150, 'Europe/Berlin')).toBe('2027-03-28T01:30:00.000Z');
});

test('shifting by days keeps the wall time across DST', () => {
  const instant = shiftInstantByDays('2027-03-27T08:00:00.000Z', 1, 'Europe/Berlin');

  expect(instant).toBe('2027-03-28T07:00:00.000Z');
});

test('adding a month to the 31st gives the last day of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test.each([
  [0, '2027-01-10'],
  [1, '2027-01-04'],
])('with firstWeekday %i, the week of a Sunday starts on %s', (firstWeekday, expected) => {
  expect(getWeekStart('2027-01-10', firstWeekday)).toBe(expected);
});
