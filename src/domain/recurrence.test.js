import fc from 'fast-check';
import { RRule } from 'rrule';

import { addDays } from './dates';
import {
  endRuleBefore,
  getNextOccurrenceDate,
  listOccurrenceStarts,
  reanchorRule,
} from './recurrence';
import { buildRule, createPattern } from './recurrencePattern';
import recurrenceCases from '../../fixtures/recurrence-cases.json';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

describe('listOccurrenceStarts', () => {
  test.each(recurrenceCases)('$name', ({ expectedStarts, ...series }) => {
    expect(listOccurrenceStarts(series)).toEqual(expectedStarts);
  });

  test('skipping elapsed periods gives the same result as expanding from the start', () => {
    const ruleArbitrary = fc.constantFrom(
      'FREQ=DAILY',
      'FREQ=WEEKLY',
      'FREQ=WEEKLY;BYDAY=SU,MO,TH',
      'FREQ=MONTHLY',
      'FREQ=MONTHLY;BYDAY=-1FR',
      'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
      'FREQ=YEARLY',
    );
    const intervalArbitrary = fc.integer({ min: 1, max: 5 });
    const toMorning = (dayIndex) => `${addDays('2022-01-01', dayIndex)}T09:00:00.000Z`;

    const matchesFullExpansion = (baseRule, interval, startIndex, rangeIndex) => {
      const rule = `${baseRule};INTERVAL=${interval}`;
      const start = toMorning(startIndex);
      const rangeStart = toMorning(rangeIndex);
      const rangeEnd = toMorning(rangeIndex + 200);
      const expectedStarts = new RRule({ ...RRule.parseString(rule), dtstart: new Date(start) })
        .between(new Date(rangeStart), new Date(Date.parse(rangeEnd) - 1), true)
        .map((time) => time.toISOString());

      const starts = listOccurrenceStarts({ rule, timezone: 'UTC', start, rangeStart, rangeEnd });

      expect(starts).toEqual(expectedStarts);
    };

    fc.assert(
      fc.property(
        ruleArbitrary,
        intervalArbitrary,
        fc.nat(400),
        fc.nat(2000),
        matchesFullExpansion,
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getNextOccurrenceDate', () => {
  const getDateAfter = (rule, date) =>
    getNextOccurrenceDate({ rule, anchorDate: date, afterDate: date });

  test('a monthly series on the 30th returns to the 30th after February', () => {
    const rule = buildRule(createPattern('monthly', '2027-01-30'));

    const dates = ['2027-01-30', '2027-02-28', '2027-03-30'].map((date) =>
      getDateAfter(rule, date),
    );

    expect(dates).toEqual(['2027-02-28', '2027-03-30', '2027-04-30']);
  });

  test('an overdue series continues after afterDate and keeps its phase', () => {
    const rule = 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU';

    const date = getNextOccurrenceDate({ rule, anchorDate: '2026-12-08', afterDate: '2027-01-10' });

    expect(date).toBe('2027-01-19');
  });

  test('a series completed early continues after anchorDate', () => {
    const rule = 'FREQ=DAILY';

    const date = getNextOccurrenceDate({ rule, anchorDate: '2027-01-15', afterDate: '2027-01-12' });

    expect(date).toBe('2027-01-16');
  });

  test('returns null after the end date', () => {
    expect(getDateAfter('FREQ=DAILY;UNTIL=20270112T235959', '2027-01-12')).toBeNull();
  });
});

describe('endRuleBefore', () => {
  test.each([
    ['adds an end', 'FREQ=DAILY', 'FREQ=DAILY;UNTIL=20270228T235959'],
    [
      'replaces a later end',
      'FREQ=DAILY;UNTIL=20270630T235959',
      'FREQ=DAILY;UNTIL=20270228T235959',
    ],
    [
      'keeps an earlier end',
      'FREQ=DAILY;UNTIL=20270201T235959',
      'FREQ=DAILY;UNTIL=20270201T235959',
    ],
  ])('%s', (_name, rule, expectedRule) => {
    expect(endRuleBefore(rule, '2027-03-01')).toBe(expectedRule);
  });
});

describe('reanchorRule', () => {
  test.each([
    ['FREQ=WEEKLY;BYDAY=TU', '2027-01-12', '2027-01-15', 'FREQ=WEEKLY;BYDAY=FR'],
    ['FREQ=WEEKLY;BYDAY=MO,TH', '2027-01-14', '2027-01-15', 'FREQ=WEEKLY;BYDAY=TU,FR'],
    ['FREQ=WEEKLY;BYDAY=MO,TH', '2027-01-11', '2027-01-14', 'FREQ=WEEKLY;BYDAY=MO,TH'],
    ['FREQ=MONTHLY;BYMONTHDAY=12', '2027-01-12', '2027-01-20', 'FREQ=MONTHLY;BYMONTHDAY=20'],
    ['FREQ=MONTHLY;BYMONTHDAY=-1', '2027-01-31', '2027-02-28', 'FREQ=MONTHLY;BYMONTHDAY=-1'],
    ['FREQ=MONTHLY;BYMONTHDAY=-1', '2027-01-31', '2027-02-10', 'FREQ=MONTHLY;BYMONTHDAY=10'],
    ['FREQ=MONTHLY;BYDAY=2TU', '2027-01-12', '2027-01-21', 'FREQ=MONTHLY;BYDAY=3TH'],
    ['FREQ=MONTHLY;BYDAY=-1FR', '2027-01-29', '2027-01-28', 'FREQ=MONTHLY;BYDAY=-1TH'],
    ['FREQ=YEARLY', '2027-01-12', '2027-03-31', 'FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=31'],
    [
      'FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=31',
      '2027-03-31',
      '2027-04-30',
      'FREQ=YEARLY;BYMONTH=4;BYMONTHDAY=30',
    ],
    [
      'FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=31',
      '2027-03-31',
      '2027-02-28',
      'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=28',
    ],
    [
      'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=28,29;BYSETPOS=-1',
      '2028-02-29',
      '2029-02-28',
      'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=28,29;BYSETPOS=-1',
    ],
    [
      'FREQ=DAILY;UNTIL=20270114T235959',
      '2027-01-12',
      '2027-01-20',
      'FREQ=DAILY;UNTIL=20270120T235959',
    ],
  ])('%s moved from %s to %s becomes %s', (rule, fromDate, toDate, expectedRule) => {
    expect(reanchorRule(rule, fromDate, toDate)).toBe(expectedRule);
  });
});
