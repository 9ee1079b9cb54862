import { getDayTasks } from './priorities';
import { getDayRange, getTimeContext } from '../domain/dates';
import { selectPriorities } from '../domain/priorities';
import { insertTeam, insertTeamTask } from '../testing/teamFixtures';
import { createTestDatabase, insertRecord } from '../testing/testDatabase';

const CONTEXT = getTimeContext('2027-01-12T09:41:00.000Z', 'UTC');
const HIGH_TODAY = { priority: 'high', dueDate: CONTEXT.today };

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const insertTask = (title, fields) => insertRecord(database, 'task', { title, ...fields });

const loadPriorities = async () => {
  const { today, timezone } = CONTEXT;
  const dayRange = getDayRange(today, timezone);
  const { tasks, overdueCount } = await getDayTasks(database, { today, dayRange });
  const { visibleTasks, ...counts } = selectPriorities(tasks, CONTEXT);

  return { titles: visibleTasks.map(({ title }) => title), overdueCount, ...counts };
};

test('High tasks due today are listed, and other open tasks are counted', async () => {
  await insertTask('Report', HIGH_TODAY);
  await insertTask('Tomorrow', { priority: 'high', dueDate: '2027-01-13' });
  await insertTask('Overdue', { priority: 'high', dueDate: '2027-01-11' });
  await insertTask('Medium', { dueDate: CONTEXT.today });

  expect(await loadPriorities()).toMatchObject({
    titles: ['Report'],
    otherCount: 1,
    overdueCount: 1,
  });
});

test('a task whose block is running comes first whatever its priority and due date', async () => {
  await insertTask('Report', HIGH_TODAY);
  await insertTask('Night shift', {
    priority: 'low',
    dueDate: '2027-01-11',
    blockStart: '2027-01-11T23:00:00.000Z',
    blockEnd: '2027-01-12T10:00:00.000Z',
  });

  expect((await loadPriorities()).titles).toEqual(['Night shift', 'Report']);
});

test('a block that has just ended no longer lists its task', async () => {
  const block = { blockStart: '2027-01-12T09:00:00.000Z', blockEnd: CONTEXT.now };
  await insertTask('Email', { dueDate: CONTEXT.today, ...block });

  expect((await loadPriorities()).titles).toEqual([]);
});

test('five tasks are listed at most, open ones before done ones', async () => {
  await insertTask('Done', { ...HIGH_TODAY, status: 'done', completedAt: CONTEXT.now });
  for (const title of 'ABCDEF') await insertTask(title, HIGH_TODAY);

  const { titles, ...counts } = await loadPriorities();

  expect(titles).toHaveLength(5);
  expect(titles).not.toContain('Done');
  expect(counts).toMatchObject({ doneCount: 1, totalCount: 7, otherCount: 1 });
});

test('a team task is listed only for its assignee', async () => {
  const { team, membership, teammate } = await insertTeam(database);
  await insertTeamTask(database, team, { ...HIGH_TODAY, title: 'Mine', assigneeId: membership.id });
  await insertTeamTask(database, team, { ...HIGH_TODAY, title: 'Other', assigneeId: teammate.id });

  expect((await loadPriorities()).titles).toEqual(['Mine']);
});
