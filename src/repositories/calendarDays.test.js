import { getDaySchedule, listMarkedDates } from './calendarDays';
import { listPlanCandidates } from './taskScheduling';
import { buildBlock, insertDueTask, insertEvent, toTestInstant } from '../testing/calendarFixtures';
import { insertTeam, insertTeamTask } from '../testing/teamFixtures';
import { createTestDatabase } from '../testing/testDatabase';

const QUARTER = { firstDate: '2027-01-01', lastDate: '2027-03-31', timezone: 'UTC' };

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const getSchedule = (date) => getDaySchedule(database, { date, timezone: 'UTC' });

test('an event over midnight has a segment and a dot on both days, of one record', async () => {
  const { id: eventId } = await insertEvent(database, {
    start: toTestInstant('23:00', '2027-03-09'),
    end: toTestInstant('02:00', '2027-03-10'),
  });

  expect((await getSchedule('2027-03-09')).segments).toMatchObject([
    { eventId, startMinute: 1380 },
  ]);
  expect((await getSchedule('2027-03-10')).segments).toMatchObject([{ eventId, endMinute: 120 }]);
  expect((await listMarkedDates(database, QUARTER)).eventDates).toEqual([
    '2027-03-09',
    '2027-03-10',
  ]);
});

test.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])(
  'an all-day event has one dot in %s',
  async (timezone) => {
    const midnight = toTestInstant('00:00', '2027-03-10');
    await insertEvent(database, { start: midnight, end: midnight, allDay: true });

    const { eventDates } = await listMarkedDates(database, { ...QUARTER, timezone });

    expect(eventDates).toEqual(['2027-03-10']);
  },
);

test('a task has a dot on its due date and on the date of its block', async () => {
  await insertDueTask(database, buildBlock('09:00', '10:00', '2027-01-08'));

  expect((await listMarkedDates(database, QUARTER)).taskDates).toEqual([
    '2027-01-08',
    '2027-01-12',
  ]);
});

test('a task with its block on its due date is listed once', async () => {
  await insertDueTask(database, buildBlock('09:00', '10:00'));

  expect(await getSchedule('2027-01-12')).toMatchObject({
    segments: [{ title: 'Report' }],
    untimedItems: [],
  });
});

test('a block of several weeks is on each of its days', async () => {
  const blockEnd = toTestInstant('10:00', '2027-02-20');
  await insertDueTask(database, { blockStart: toTestInstant('09:00'), blockEnd });

  expect((await getSchedule('2027-02-10')).segments).toHaveLength(1);
});

test('a team task is shown only when it is assigned to the user', async () => {
  const { team, membership, teammate } = await insertTeam(database);
  const dueDate = '2027-01-12';
  await insertTeamTask(database, team, { title: 'Mine', dueDate, assigneeId: membership.id });
  await insertTeamTask(database, team, { title: 'Theirs', dueDate, assigneeId: teammate.id });

  expect((await getSchedule(dueDate)).untimedItems).toMatchObject([{ title: 'Mine' }]);
});

test('no calendar query scans a table of events or tasks', async () => {
  await insertEvent(database, { recurrenceRule: 'FREQ=DAILY', recurrenceTimezone: 'UTC' });
  const planSteps = [];
  const source = {
    ...database,
    selectRows: async (sql, params) => {
      planSteps.push(...(await database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, params)));
      return database.selectRows(sql, params);
    },
  };

  await listMarkedDates(source, QUARTER);
  await getDaySchedule(source, { date: '2027-01-12', timezone: 'UTC' });
  await listPlanCandidates(source, { date: '2027-01-12', now: toTestInstant('09:00') });

  const scans = planSteps
    .map(({ detail }) => detail)
    .filter((step) => /^SCAN (event|task)/.test(step));
  expect(new Set(scans)).toEqual(new Set(['SCAN event USING INDEX event_recurring']));
});
