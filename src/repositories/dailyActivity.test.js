import { listDailyActivity } from './dailyActivity';
import { deleteRecord } from './records';
import { createTestDatabase, insertRecord } from '../testing/testDatabase';

const RANGE = { dates: ['2027-03-13', '2027-03-14', '2027-03-15'], timezone: 'America/New_York' };
const NOON = '2027-03-13T17:00:00.000Z';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const listField = async (field) =>
  (await listDailyActivity(database, RANGE)).map((day) => day[field]);

const insertDoneTask = (fields) =>
  insertRecord(database, 'task', { title: 'Report', status: 'done', completedAt: NOON, ...fields });

test('tasks count on their local day around a 23-hour day', async () => {
  await insertDoneTask({ completedAt: '2027-03-14T04:59:59.999Z' });
  await insertDoneTask({ completedAt: '2027-03-14T05:00:00.000Z' });
  await insertDoneTask({ completedAt: '2027-03-15T04:00:00.000Z' });

  expect(await listField('taskCount')).toEqual([1, 1, 1]);
});

test('a team task of another member does not count', async () => {
  await insertDoneTask({ teamId: 'team', assigneeId: 'other-member' });

  expect(await listField('taskCount')).toEqual([0, 0, 0]);
});

test('focus time includes finished and abandoned sessions, and not a paused one', async () => {
  for (const state of ['finished', 'abandoned', 'paused']) {
    const fields = { state, plannedMin: 25, actualSec: 600, startedAt: NOON };
    await insertRecord(database, 'focusSession', fields);
  }

  expect(await listField('focusSec')).toEqual([1200, 0, 0]);
});

test('an undone water log does not count', async () => {
  await insertRecord(database, 'waterLog', { amountMl: 500, loggedAt: NOON });
  const { id } = await insertRecord(database, 'waterLog', { amountMl: 250, loggedAt: NOON });
  await database.write((transaction) => deleteRecord(transaction, 'waterLog', id));

  expect(await listField('waterMl')).toEqual([500, 0, 0]);
});

test('every table is read through an index range', async () => {
  const planSource = {
    selectRows: (sql, params) => database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, params),
  };

  const plan = (await listDailyActivity(planSource, RANGE)).map((step) => step.detail).join('\n');

  for (const column of ['completed_at', 'logged_at', 'started_at']) {
    expect(plan).toContain(`${column}>? AND ${column}<?`);
  }
});
