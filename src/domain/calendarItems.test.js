import { getDroppedTimes, isUnscheduled, toDaySegment } from './calendarItems';

describe('on the 23-hour day in New York', () => {
  const date = '2027-03-14';
  const timezone = 'America/New_York';
  const event = { start: '2027-03-14T17:00:00.000Z', end: '2027-03-14T18:00:00.000Z' };
  const segment = toDaySegment(event, date, timezone);

  test('an event at 13:00 is drawn at the 13:00 label', () => {
    expect(segment).toMatchObject({ startMinute: 780, endMinute: 840 });
  });

  test('an event dragged to 16:00 starts at 20:00Z', () => {
    const range = { startMinute: 960, endMinute: 1020 };

    expect(getDroppedTimes({ segment, range, date, timezone })).toEqual({
      start: '2027-03-14T20:00:00.000Z',
      end: '2027-03-14T21:00:00.000Z',
    });
  });

  test('a resize changes only the end', () => {
    const range = { startMinute: 780, endMinute: 870 };

    expect(getDroppedTimes({ segment, range, date, timezone })).toEqual({
      start: event.start,
      end: '2027-03-14T18:30:00.000Z',
    });
  });
});

describe('on the 25-hour day in New York', () => {
  const date = '2027-11-07';
  const timezone = 'America/New_York';

  test('a segment in the repeated hour never has a negative length', () => {
    const event = { start: '2027-11-07T05:45:00.000Z', end: '2027-11-07T06:15:00.000Z' };

    expect(toDaySegment(event, date, timezone)).toMatchObject({ startMinute: 105, endMinute: 105 });
  });

  test('a resize in the second 01:00 hour ends after the start', () => {
    const event = { start: '2027-11-07T06:15:00.000Z', end: '2027-11-07T07:00:00.000Z' };
    const segment = toDaySegment(event, date, timezone);
    const range = { startMinute: 75, endMinute: 90 };

    expect(getDroppedTimes({ segment, range, date, timezone }).end).toBe(
      '2027-11-07T06:30:00.000Z',
    );
  });
});

test.each([
  ['without a block', { status: 'todo', blockEnd: null }, true],
  ['whose block has passed', { status: 'todo', blockEnd: '2027-03-10T09:00:00.000Z' }, true],
  ['whose block is running', { status: 'todo', blockEnd: '2027-03-10T11:00:00.000Z' }, false],
  ['that is done', { status: 'done', blockEnd: null }, false],
])('isUnscheduled for a task %s', (_, task, expected) => {
  expect(isUnscheduled(task, '2027-03-10T10:00:00.000Z')).toBe(expected);
});
