import { listEventOccurrences, listUpNextOccurrences } from './events';
import { deleteRecord } from './records';
import { pickOccurrenceFields } from '../domain/eventOccurrences';
import { createTestDatabase, insertRecord } from '../testing/testDatabase';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const insertEvent = (title, start, end, fields) =>
  insertRecord(database, 'event', {
    title,
    start: `${start}:00.000Z`,
    end: `${end}:00.000Z`,
    ...fields,
  });

const listOccurrencesOn = (date, timezone = 'UTC') =>
  listEventOccurrences(database, { firstDate: date, lastDate: date, timezone });

describe('listEventOccurrences', () => {
  test.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'an all-day event stays on its date in %s',
    async (timezone) => {
      await insertEvent('Birthday', '2027-03-10T00:00', '2027-03-10T00:00', { allDay: true });

      expect(await listOccurrencesOn('2027-03-09', timezone)).toHaveLength(0);
      expect(await listOccurrencesOn('2027-03-10', timezone)).toHaveLength(1);
      expect(await listOccurrencesOn('2027-03-11', timezone)).toHaveLength(0);
    },
  );

  test('a weekly event keeps its local time when DST starts in Berlin', async () => {
    await insertEvent('Run', '2027-03-21T08:00', '2027-03-21T09:00', {
      recurrenceRule: 'FREQ=WEEKLY;BYDAY=SU',
      recurrenceTimezone: 'Europe/Berlin',
    });

    expect(await listOccurrencesOn('2027-03-28', 'Europe/Berlin')).toMatchObject([
      { start: '2027-03-28T07:00:00.000Z', end: '2027-03-28T08:00:00.000Z', isRecurring: true },
    ]);
  });

  test('an event that ends at midnight is not on the next day', async () => {
    await insertEvent('Film', '2027-03-09T22:00', '2027-03-10T00:00');

    expect(await listOccurrencesOn('2027-03-10')).toEqual([]);
  });

  test('a zero-length event at midnight is only on the day that it starts', async () => {
    await insertEvent('Deadline', '2027-03-10T00:00', '2027-03-10T00:00');

    expect(await listOccurrencesOn('2027-03-09')).toHaveLength(0);
    expect(await listOccurrencesOn('2027-03-10')).toHaveLength(1);
  });

  test.each(['2027-01-01', '2027-01-08', '2027-01-09', '2027-06-30'])(
    'an event of six months is listed once on %s',
    async (date) => {
      await insertEvent('Sabbatical', '2027-01-01T09:00', '2027-06-30T17:00');

      expect(await listOccurrencesOn(date)).toHaveLength(1);
    },
  );

  test('an occurrence that began the day before is listed', async () => {
    await insertEvent('Night shift', '2027-03-01T22:00', '2027-03-02T06:00', {
      recurrenceRule: 'FREQ=WEEKLY;BYDAY=MO',
      recurrenceTimezone: 'UTC',
    });

    expect(await listOccurrencesOn('2027-03-09')).toMatchObject([
      { start: '2027-03-08T22:00:00.000Z' },
    ]);
  });

  test('a deleted event is not listed', async () => {
    const { id } = await insertEvent('Lunch', '2027-03-10T12:00', '2027-03-10T13:00');
    await database.write((transaction) => deleteRecord(transaction, 'event', id));

    expect(await listOccurrencesOn('2027-03-10')).toEqual([]);
  });
});

describe('a series that ends on 9 March', () => {
  const insertSeries = (start, end, recurrenceTimezone = 'UTC') =>
    insertEvent('Course', start, end, {
      recurrenceRule: 'FREQ=WEEKLY;UNTIL=20270309T235959;BYDAY=TU',
      recurrenceTimezone,
    });

  const insertException = (event, originalStart, fields) =>
    insertRecord(database, 'eventException', {
      ...pickOccurrenceFields(event),
      eventId: event.id,
      originalStart,
      ...fields,
    });

  test('its last occurrence is listed where that is already the next day', async () => {
    await insertSeries('2027-03-03T06:00', '2027-03-03T07:00', 'America/Los_Angeles');

    expect(await listOccurrencesOn('2027-03-10')).toHaveLength(1);
  });

  test('a last occurrence of five days is listed on its fifth day', async () => {
    await insertSeries('2027-03-02T09:00', '2027-03-06T17:00');

    expect(await listOccurrencesOn('2027-03-13')).toHaveLength(1);
  });

  test('a cancelled occurrence of five days is not listed on its fifth day', async () => {
    const event = await insertSeries('2027-03-02T09:00', '2027-03-06T17:00');
    await insertException(event, '2027-03-09T09:00:00.000Z', { isCancelled: true });

    expect(await listOccurrencesOn('2027-03-13')).toEqual([]);
  });

  test.each(['2027-02-01', '2027-04-01'])(
    'an occurrence that was moved outside it, to %s, is listed',
    async (date) => {
      const event = await insertSeries('2027-03-02T09:00', '2027-03-02T10:00');
      const times = { start: `${date}T09:00:00.000Z`, end: `${date}T10:00:00.000Z` };
      await insertException(event, event.start, times);

      expect(await listOccurrencesOn(date)).toMatchObject([times]);
    },
  );
});

describe('listUpNextOccurrences', () => {
  const listUpNextTitles = async () => {
    const context = { now: '2027-03-10T10:30:00.000Z', today: '2027-03-10', timezone: 'UTC' };
    const occurrences = await listUpNextOccurrences(database, { ...context, limit: 3 });

    return occurrences.map(({ title }) => title);
  };

  test('includes a running event and leaves out a finished one', async () => {
    await insertEvent('Finished', '2027-03-10T09:00', '2027-03-10T10:30');
    await insertEvent('Running', '2027-03-10T10:00', '2027-03-10T11:00');

    expect(await listUpNextTitles()).toEqual(['Running']);
  });

  test('continues into later days up to the limit', async () => {
    for (const date of ['2027-03-11', '2027-04-01', '2027-09-01', '2027-10-01']) {
      await insertEvent(date, `${date}T09:00`, `${date}T10:00`);
    }

    expect(await listUpNextTitles()).toEqual(['2027-03-11', '2027-04-01', '2027-09-01']);
  });

  test("lists an all-day event after that day's timed events", async () => {
    await insertEvent('Birthday', '2027-03-10T00:00', '2027-03-10T00:00', { allDay: true });
    await insertEvent('Lunch', '2027-03-10T12:00', '2027-03-10T13:00');
    await insertEvent('Tomorrow', '2027-03-11T09:00', '2027-03-11T10:00');

    expect(await listUpNextTitles()).toEqual(['Lunch', 'Birthday', 'Tomorrow']);
  });
});
