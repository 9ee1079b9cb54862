import fc from 'fast-check';

import { getHabitLog, listChecksInRange } from './habits';
import { editHabit, getHabitCheckId, setHabitCheck, toggleHabitCheck } from './habitWrites';
import { getRecord } from './records';
import { storeServerRecords } from './serverRecords';
import { addDays, getTimeContext, listDates, toInstant } from '../domain/dates';
import { summarizeHabit } from '../domain/habitDays';
import { EVERY_DAY } from '../domain/habitSchedule';
import { insertServerChecks, insertServerHabit } from '../testing/habitFactories';
import { createTestDatabase } from '../testing/testDatabase';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const toggleCheck = (habit, context) =>
  database.write((transaction) => toggleHabitCheck(transaction, habit.id, context));

const saveChanges = (habit, changes, today) =>
  database.write((transaction) =>
    editHabit(transaction, { habitId: habit.id, changes }, { today }),
  );

const getSummary = async ({ id }, today) => {
  const { habit, checkLog } = await getHabitLog(database, id);
  return summarizeHabit(habit, checkLog, today);
};

test('an evening check after travelling west has the local date and extends the streak', async () => {
  const habit = await insertServerHabit(database, { doneDates: listDates('2027-03-07', 3) });

  await toggleCheck(habit, getTimeContext('2027-03-11T05:30:00.000Z', 'America/Los_Angeles'));

  const range = { firstDate: '2027-03-10', lastDate: '2027-03-11' };
  expect(await listChecksInRange(database, range)).toMatchObject([{ date: '2027-03-10' }]);
  expect((await getSummary(habit, '2027-03-10')).currentStreak).toBe(4);
});

test('an undone tap does not raise the best streak', async () => {
  const habit = await insertServerHabit(database, { doneDates: listDates('2027-03-06', 4) });

  await toggleCheck(habit, { today: '2027-03-10' });
  await toggleCheck(habit, { today: '2027-03-10' });

  const expectedStreaks = { currentStreak: 4, bestStreak: 4 };
  expect(await getSummary(habit, '2027-03-10')).toMatchObject(expectedStreaks);
  expect(await getRecord(database, 'habit', habit.id)).toMatchObject(expectedStreaks);
});

test('changing Monday, Wednesday and Friday to daily keeps the streak', async () => {
  const doneDates = [1, 3, 5, 8, 10, 12].map((day) => addDays('2027-02-28', day));
  const habit = await insertServerHabit(database, { daysOfWeek: [1, 3, 5], doneDates });

  await saveChanges(habit, { daysOfWeek: EVERY_DAY }, '2027-03-15');
  await toggleCheck(habit, { today: '2027-03-15' });

  expect(await getRecord(database, 'habit', habit.id)).toMatchObject({
    currentStreak: 7,
    streakExpiryDate: '2027-03-16',
  });
});

test('a rename queues no schedule or streak field', async () => {
  const habit = await insertServerHabit(database, { doneDates: ['2027-03-09'] });

  await saveChanges(habit, { title: 'Breathe' }, '2027-03-10');

  const rows = await database.selectRows('SELECT fields FROM outbox');
  expect(rows.map((row) => JSON.parse(row.fields))).toEqual([
    { title: 'Breathe', deletedAt: null },
  ]);
});

test('skipping a missed day joins the streaks on either side', async () => {
  const doneDates = ['2027-03-07', '2027-03-08', '2027-03-10'];
  const habit = await insertServerHabit(database, { doneDates });
  const check = { habitId: habit.id, date: '2027-03-09', checkState: 'skipped' };

  await database.write((transaction) => setHabitCheck(transaction, check, { today: '2027-03-10' }));

  expect((await getSummary(habit, '2027-03-10')).currentStreak).toBe(3);
});

describe('changes pulled from another device', () => {
  let habit;

  beforeEach(async () => {
    habit = await insertServerHabit(database, { doneDates: listDates('2027-03-05', 5) });
  });

  test('a new check extends the streak', async () => {
    await insertServerChecks(database, { habitId: habit.id, dates: ['2027-03-10'] });

    expect((await getSummary(habit, '2027-03-10')).currentStreak).toBe(6);
  });

  test.each([
    ['a deleted check breaks the streak', { deletedAt: '2027-03-10T08:00:00.000Z' }, 2],
    ['a check changed to skipped no longer counts', { isSkipped: true }, 4],
  ])('%s', async (_, fields, expectedStreak) => {
    await insertServerChecks(database, { habitId: habit.id, dates: ['2027-03-07'], ...fields });

    expect((await getSummary(habit, '2027-03-10')).currentStreak).toBe(expectedStreak);
  });

  test('an erased check breaks the streak', async () => {
    const record = { type: 'habitCheck', id: getHabitCheckId(habit.id, '2027-03-07'), data: null };

    await database.write((transaction) => storeServerRecords(transaction, [record]));

    expect((await getSummary(habit, '2027-03-10')).currentStreak).toBe(2);
  });
});

const DST_CHANGES = [
  ['America/New_York', '2027-03-14'],
  ['America/New_York', '2027-11-07'],
  ['Europe/Berlin', '2027-03-28'],
  ['Europe/Berlin', '2027-10-31'],
  ['Pacific/Auckland', '2027-09-26'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-04-04'],
];

test('one check per local day is an unbroken streak across any DST change', async () => {
  const minuteArbitrary = fc.oneof(fc.nat(1439), fc.constantFrom(0, 150, 1439));
  const minutesArbitrary = fc.array(minuteArbitrary, { minLength: 5, maxLength: 9 });

  const property = fc.asyncProperty(
    fc.constantFrom(...DST_CHANGES),
    minutesArbitrary,
    async ([timezone, changeDate], minutes) => {
      const dates = listDates(addDays(changeDate, -3), minutes.length);
      const habit = await insertServerHabit(database);

      for (const [index, date] of dates.entries()) {
        const now = toInstant(date, minutes[index], timezone);
        await toggleCheck(habit, getTimeContext(now, timezone));
      }

      expect((await getSummary(habit, dates.at(-1))).currentStreak).toBe(dates.length);
    },
  );

  await fc.assert(property, { seed: 20270314, numRuns: 60 });
});
