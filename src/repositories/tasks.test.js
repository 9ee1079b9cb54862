import { deleteRecord, updateRecord } from './records';
import { countTasksByGroup, listTags, listTaskPage, TASK_PAGE_SIZE } from './tasks';
import { moveOverdueTasksToToday } from './taskWrites';
import { removeMember } from './teamRequests';
import { getTimeContext } from '../domain/dates';
import { insertTeam, insertTeamTask } from '../testing/teamFixtures';
import { createTestDatabase, insertRecord } from '../testing/testDatabase';

const CONTEXT = getTimeContext('2027-01-12T09:00:00.000Z', 'UTC');
const TODAY = CONTEXT.today;
const DONE = { status: 'done', completedAt: CONTEXT.now };

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const insertTask = (title, fields) => insertRecord(database, 'task', { title, ...fields });

const listTitles = async (criteria = {}) => {
  const { tasks } = await listTaskPage(database, criteria);
  return tasks.map(({ title }) => title);
};

const moveOverdueTasks = (criteria = {}) =>
  database.write((transaction) => moveOverdueTasksToToday(transaction, criteria, CONTEXT));

describe('order and paging', () => {
  test('tasks are ordered by due date, then undated, then done', async () => {
    await insertTask('Done', { ...DONE, dueDate: '2027-01-01' });
    await insertTask('Undated');
    await insertTask('Later', { dueDate: '2027-02-01' });
    await insertTask('Overdue', { dueDate: '2027-01-08' });

    expect(await listTitles()).toEqual(['Overdue', 'Later', 'Undated', 'Done']);
  });

  test('within a day, blocks come first and the rest follow by priority', async () => {
    const block = { blockStart: `${TODAY}T15:00:00.000Z`, blockEnd: `${TODAY}T16:00:00.000Z` };
    await insertTask('Medium', { dueDate: TODAY });
    await insertTask('High', { dueDate: TODAY, priority: 'high' });
    await insertTask('Block', { dueDate: TODAY, priority: 'low', ...block });

    expect(await listTitles()).toEqual(['Block', 'High', 'Medium']);
  });

  test('the pages hold each open and done task once', async () => {
    const taskCount = TASK_PAGE_SIZE * 2 + 5;
    for (let index = 0; index < taskCount; index += 1) {
      await insertTask(`Task ${index}`, index % 2 === 0 ? {} : DONE);
    }

    const first = await listTaskPage(database, {});
    const second = await listTaskPage(database, {}, first.nextCursor);
    const third = await listTaskPage(database, {}, second.nextCursor);

    const ids = [first, second, third].flatMap(({ tasks }) => tasks.map(({ id }) => id));
    expect(ids).toHaveLength(taskCount);
    expect(new Set(ids).size).toBe(taskCount);
    expect(third.nextCursor).toBeNull();
  });

  test('each group is counted', async () => {
    await insertTask('Overdue', { dueDate: '2027-01-08' });
    await insertTask('Also overdue', { dueDate: '2027-01-11' });
    await insertTask('Today', { dueDate: TODAY });
    await insertTask('Undated');
    await insertTask('Done', DONE);

    expect(await countTasksByGroup(database, {}, TODAY)).toEqual({
      overdue: 2,
      [TODAY]: 1,
      noDate: 1,
      done: 1,
    });
  });
});

describe('subtask progress', () => {
  const getListedProgress = async () => (await listTaskPage(database, {})).tasks[0].progress;

  const insertSubtask = (task, isDone) =>
    insertRecord(database, 'subtask', { taskId: task.id, title: 'Step', position: 0, isDone });

  test('a task counts its done and total subtasks', async () => {
    const task = await insertTask('Pack');
    await insertSubtask(task, true);
    await insertSubtask(task, false);

    expect(await getListedProgress()).toEqual({ doneCount: 1, totalCount: 2 });
  });

  test('a task whose only subtask is deleted has no progress', async () => {
    const subtask = await insertSubtask(await insertTask('Pack'), false);
    await database.write((transaction) => deleteRecord(transaction, 'subtask', subtask.id));

    expect(await getListedProgress()).toBeUndefined();
  });
});

describe('search', () => {
  beforeEach(async () => {
    await insertTask('Купить хлеб', { notes: 'Rye, sliced' });
    await insertTask('Ärzte anrufen', { tags: ['health'] });
  });

  test.each([
    ['купить', ['Купить хлеб']],
    ['ärzte', ['Ärzte anrufen']],
    ['ARZTE', ['Ärzte anrufen']],
    ['sliced  rye', ['Купить хлеб']],
    ['#health', ['Ärzte anrufen']],
    ['100%', []],
    ['%', []],
    ['_', []],
    ["' OR 1=1 --", []],
  ])('"%s" finds %j', async (searchText, expectedTitles) => {
    expect(await listTitles({ searchText })).toEqual(expectedTitles);
  });
});

describe('filters', () => {
  beforeEach(async () => {
    await insertTask('Brief', { priority: 'high', dueDate: TODAY, tags: ['launch'] });
    await insertTask('Slides', {
      status: 'in_progress',
      dueDate: '2027-01-20',
      tags: ['launchpad'],
    });
    await insertTask('Budget', { ...DONE, priority: 'high' });
  });

  test.each([
    [{ priorities: ['high'] }, ['Brief', 'Budget']],
    [{ statuses: ['in_progress', 'done'] }, ['Slides', 'Budget']],
    [{ tags: ['launch'] }, ['Brief']],
    [{ dueRange: { firstDate: '2027-01-13', lastDate: '2027-01-20' } }, ['Slides']],
    [{ priorities: ['high'], statuses: ['todo'] }, ['Brief']],
  ])('%j matches %j', async (criteria, expectedTitles) => {
    expect(await listTitles(criteria)).toEqual(expectedTitles);
  });

  test('team and assignee select team tasks', async () => {
    const { team, teammate } = await insertTeam(database);
    await insertTeamTask(database, team, { title: 'Pricing', assigneeId: teammate.id });

    expect(await listTitles({ teamIds: [team.id] })).toEqual(['Pricing']);
    expect(await listTitles({ assigneeIds: [teammate.id] })).toEqual(['Pricing']);
    expect(await listTitles({ teamIds: ['personal'] })).toEqual(['Brief', 'Slides', 'Budget']);
  });
});

test('the tasks of a team that the user has left are hidden before the next pull', async () => {
  const { team, membership } = await insertTeam(database, { role: 'editor' });
  await insertTeamTask(database, team);
  await insertTask('Personal');

  await database.write((transaction) =>
    removeMember(transaction, { teamId: team.id, memberId: membership.id }),
  );

  expect(await listTitles()).toEqual(['Personal']);
});

describe('tags', () => {
  test('the most used tag is listed first', async () => {
    await insertTask('Brief', { tags: ['admin', 'launch'] });
    await insertTask('Slides', { tags: ['launch'] });

    expect(await listTags(database)).toEqual(['launch', 'admin']);
  });

  test('a tag disappears with its last use', async () => {
    const edited = await insertTask('Brief', { tags: ['admin'] });
    const deleted = await insertTask('Slides', { tags: ['launch'] });

    await database.write(async (transaction) => {
      await updateRecord(transaction, 'task', edited.id, { tags: ['home'] });
      await deleteRecord(transaction, 'task', deleted.id);
    });

    expect(await listTags(database)).toEqual(['home']);
  });
});

describe('moving overdue tasks to today', () => {
  const listTodayTitles = () => listTitles({ dueRange: { firstDate: TODAY, lastDate: TODAY } });

  test('only open tasks that match the filters move', async () => {
    await insertTask('High', { dueDate: '2027-01-11', priority: 'high' });
    await insertTask('Medium', { dueDate: '2027-01-11' });
    await insertTask('Done', { ...DONE, dueDate: '2027-01-11', priority: 'high' });

    expect(await moveOverdueTasks({ priorities: ['high'] })).toBe(1);
    expect(await listTodayTitles()).toEqual(['High']);
  });

  test('a team task that the user may not edit stays', async () => {
    const { team, membership } = await insertTeam(database, { role: 'member' });
    await insertTeamTask(database, team, { dueDate: '2027-01-08', assigneeId: membership.id });

    expect(await moveOverdueTasks()).toBe(0);
    expect(await listTodayTitles()).toEqual([]);
  });
});
