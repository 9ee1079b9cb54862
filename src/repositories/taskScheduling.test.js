import { deleteRecord, getRecord } from './records';
import { listPlanCandidates, savePlan, scheduleInFreeSlot } from './taskScheduling';
import { getTimeContext } from '../domain/dates';
import {
  buildBlock,
  buildTimes,
  insertDueTask,
  insertEvent,
  toTestInstant,
} from '../testing/calendarFixtures';
import { insertTeam, insertTeamTask } from '../testing/teamFixtures';
import { createTestDatabase } from '../testing/testDatabase';

const CONTEXT = getTimeContext(toTestInstant('09:41'), 'UTC');

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('listPlanCandidates', () => {
  const listTitles = async () => {
    const { tasks } = await listPlanCandidates(database, { date: CONTEXT.today, now: CONTEXT.now });
    return tasks.map(({ title }) => title).sort();
  };

  test('lists open tasks due by the date that have no block ahead', async () => {
    await insertDueTask(database, { title: 'Due' });
    await insertDueTask(database, { title: 'Overdue', dueDate: '2026-12-01' });
    await insertDueTask(database, { title: 'Missed', ...buildBlock('08:00', '09:00') });
    await insertDueTask(database, { title: 'Scheduled', ...buildBlock('15:00', '16:00') });
    await insertDueTask(database, { title: 'Later', dueDate: '2027-01-13' });
    await insertDueTask(database, { title: 'Undated', dueDate: null });
    await insertDueTask(database, { title: 'Done', status: 'done', completedAt: CONTEXT.now });

    expect(await listTitles()).toEqual(['Due', 'Missed', 'Overdue']);
  });

  test('skips a task that the user may not edit', async () => {
    const { team, membership } = await insertTeam(database, { role: 'member' });
    await insertTeamTask(database, team, { dueDate: CONTEXT.today, assigneeId: membership.id });

    expect(await listTitles()).toEqual([]);
  });
});

describe('scheduleInFreeSlot', () => {
  const scheduleTask = async (date, fields) => {
    const task = await insertDueTask(database, { dueDate: date, ...fields });

    return database.write((transaction) =>
      scheduleInFreeSlot(transaction, { task, date, wakeMinute: 7 * 60 }, CONTEXT),
    );
  };

  test('skips an event that leaves too little room', async () => {
    await insertEvent(database, buildTimes('10:00', '11:00'));

    expect(await scheduleTask('2027-01-12')).toEqual(buildTimes('11:00', '11:30'));
  });

  test('starts a later day at the wake time', async () => {
    expect(await scheduleTask('2027-01-14')).toEqual(buildTimes('07:00', '07:30', '2027-01-14'));
  });

  test('puts the task of a past day on today', async () => {
    expect(await scheduleTask('2027-01-05')).toEqual(buildTimes('09:45', '10:15'));
  });

  test('returns null when the day has no room', async () => {
    expect(await scheduleTask('2027-01-12', { estimateMin: 1000 })).toBeNull();
  });
});

test('savePlan does not restore a task that was deleted during the preview', async () => {
  const task = await insertDueTask(database);
  await database.write((transaction) => deleteRecord(transaction, 'task', task.id));

  await database.write((transaction) =>
    savePlan(transaction, [{ task, ...buildTimes('10:00', '10:30') }], CONTEXT),
  );

  expect(await getRecord(database, 'task', task.id)).toMatchObject({
    blockStart: null,
    deletedAt: expect.any(String),
  });
});
