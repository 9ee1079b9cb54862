import { listEventOccurrences } from './events';
import { createEvent, deleteEvent, editEvent } from './eventWrites';
import { revertEdits } from './records';
import { createTestDatabase } from '../testing/testDatabase';

const CONTEXT = { timezone: 'UTC' };

let database;
let eventId;

const toTestInstant = (dateTime) => `2027-${dateTime.replace(' ', 'T')}:00.000Z`;
const buildTimes = (date, startTime, endTime) => ({
  start: toTestInstant(`${date} ${startTime}`),
  end: toTestInstant(`${date} ${endTime}`),
  allDay: false,
});

const insertSeries = async (recurrenceRule, times, context = CONTEXT) => {
  const fields = { title: 'Yoga', recurrenceRule, ...times };
  ({ id: eventId } = await database.write((transaction) =>
    createEvent(transaction, fields, context),
  ));
};

const editOccurrence = (originalStart, scope, changes) =>
  database.write(async (transaction) => {
    const identity = { eventId, originalStart: toTestInstant(originalStart) };
    await editEvent(transaction, { ...identity, scope, changes }, CONTEXT);
    return transaction.undoSteps;
  });

const deleteOccurrence = (originalStart, scope) =>
  database.write((transaction) =>
    deleteEvent(transaction, { eventId, originalStart: toTestInstant(originalStart), scope }),
  );

/** Returns each occurrence as 'MM-DD HH:mm-HH:mm title'. */
const listSummaries = async (lastDate = '2027-03-28') => {
  const range = { firstDate: '2027-02-01', lastDate, timezone: 'UTC' };
  const occurrences = await listEventOccurrences(database, range);

  return occurrences.map(
    ({ start, end, title }) =>
      `${start.slice(5, 10)} ${start.slice(11, 16)}-${end.slice(11, 16)} ${title}`,
  );
};

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('a weekly series', () => {
  beforeEach(() => insertSeries('FREQ=WEEKLY;BYDAY=MO', buildTimes('03-08', '09:00', '10:00')));

  test('an edit of this occurrence leaves the others', async () => {
    await editOccurrence('03-15 09:00', 'this', buildTimes('03-16', '11:00', '12:00'));

    expect(await listSummaries()).toEqual([
      '03-08 09:00-10:00 Yoga',
      '03-16 11:00-12:00 Yoga',
      '03-22 09:00-10:00 Yoga',
    ]);
  });

  test('an occurrence moved before the start of its series is listed on its new date', async () => {
    await editOccurrence('03-22 09:00', 'this', buildTimes('02-10', '09:00', '10:00'));

    expect(await listSummaries('2027-02-28')).toEqual(['02-10 09:00-10:00 Yoga']);
  });

  test('an edit of this and following leaves earlier occurrences', async () => {
    await editOccurrence('03-15 09:00', 'following', { title: 'Pilates' });

    expect(await listSummaries()).toEqual([
      '03-08 09:00-10:00 Yoga',
      '03-15 09:00-10:00 Pilates',
      '03-22 09:00-10:00 Pilates',
    ]);
  });

  test('an edit of this and following keeps a later cancellation', async () => {
    await deleteOccurrence('03-22 09:00', 'this');
    await editOccurrence('03-15 09:00', 'following', buildTimes('03-15', '18:00', '19:00'));

    expect(await listSummaries()).toEqual(['03-08 09:00-10:00 Yoga', '03-15 18:00-19:00 Yoga']);
  });

  test('an edit of this and following from the first occurrence keeps one record', async () => {
    await editOccurrence('03-08 09:00', 'following', { title: 'Pilates' });

    expect(await database.selectRows('SELECT id FROM event')).toEqual([{ id: eventId }]);
  });

  test('an edit of all carries a changed title to an exception and keeps its time', async () => {
    await editOccurrence('03-15 09:00', 'this', buildTimes('03-16', '11:00', '12:00'));
    await editOccurrence('03-22 09:00', 'all', { title: 'Pilates' });

    expect(await listSummaries()).toEqual([
      '03-08 09:00-10:00 Pilates',
      '03-16 11:00-12:00 Pilates',
      '03-22 09:00-10:00 Pilates',
    ]);
  });

  test('an edit of all carries a changed time to an exception and keeps its title', async () => {
    await editOccurrence('03-15 09:00', 'this', { title: 'Outdoor yoga' });
    await editOccurrence('03-22 09:00', 'all', buildTimes('03-23', '07:00', '07:30'));

    expect(await listSummaries()).toEqual([
      '03-09 07:00-07:30 Yoga',
      '03-16 07:00-07:30 Outdoor yoga',
      '03-23 07:00-07:30 Yoga',
    ]);
  });

  test("an edit of all from an exception does not spread that exception's other fields", async () => {
    await editOccurrence('03-15 09:00', 'this', buildTimes('03-16', '11:00', '12:00'));
    await editOccurrence('03-15 09:00', 'all', buildTimes('03-16', '11:00', '11:30'));

    expect(await listSummaries()).toEqual([
      '03-08 09:00-09:30 Yoga',
      '03-16 11:00-11:30 Yoga',
      '03-22 09:00-09:30 Yoga',
    ]);
  });

  test('making all occurrences all-day keeps a cancellation', async () => {
    await deleteOccurrence('03-15 09:00', 'this');
    await editOccurrence('03-22 09:00', 'all', {
      ...buildTimes('03-22', '00:00', '00:00'),
      allDay: true,
    });

    expect(await listSummaries()).toEqual(['03-08 00:00-00:00 Yoga', '03-22 00:00-00:00 Yoga']);
  });

  test('a new rule drops the exceptions of dates that it lacks', async () => {
    await editOccurrence('03-15 09:00', 'this', { title: 'Outdoor yoga' });
    await editOccurrence('03-08 09:00', 'all', {
      recurrenceRule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO',
    });

    expect(await listSummaries()).toEqual(['03-08 09:00-10:00 Yoga', '03-22 09:00-10:00 Yoga']);
  });

  test('removing the rule keeps the edited occurrence', async () => {
    await editOccurrence('03-15 09:00', 'all', { recurrenceRule: null });

    expect(await listSummaries()).toEqual(['03-15 09:00-10:00 Yoga']);
  });

  test('one undo reverts a split series and its exceptions', async () => {
    await editOccurrence('03-22 09:00', 'this', { title: 'Outdoor yoga' });
    const expectedSummaries = await listSummaries();
    const changes = buildTimes('03-15', '18:00', '19:00');
    const undoSteps = await editOccurrence('03-15 09:00', 'following', changes);

    await database.write((transaction) => revertEdits(transaction, undoSteps));

    expect(await listSummaries()).toEqual(expectedSummaries);
  });

  test.each([
    ['this', ['03-08 09:00-10:00 Yoga', '03-22 09:00-10:00 Outdoor yoga']],
    ['following', ['03-08 09:00-10:00 Yoga']],
    ['all', []],
  ])('deleting with scope %s', async (scope, expectedSummaries) => {
    await editOccurrence('03-22 09:00', 'this', { title: 'Outdoor yoga' });
    await deleteOccurrence('03-15 09:00', scope);

    expect(await listSummaries()).toEqual(expectedSummaries);
  });
});

test('moving an nth-weekday series keeps its first month', async () => {
  await insertSeries('FREQ=MONTHLY;BYDAY=SU;BYSETPOS=2', buildTimes('03-14', '09:00', '10:00'));
  await editOccurrence('04-11 09:00', 'all', buildTimes('04-12', '09:00', '10:00'));

  expect(await listSummaries('2027-04-30')).toEqual([
    '03-08 09:00-10:00 Yoga',
    '04-12 09:00-10:00 Yoga',
  ]);
});

test('moving all after a DST change sets the same local time before it', async () => {
  const times = buildTimes('03-21', '08:00', '09:00');
  await insertSeries('FREQ=WEEKLY;BYDAY=SU', times, { timezone: 'Europe/Berlin' });
  await editOccurrence('03-28 07:00', 'all', buildTimes('03-28', '10:00', '11:00'));

  expect(await listSummaries()).toEqual(['03-21 11:00-12:00 Yoga', '03-28 10:00-11:00 Yoga']);
});
