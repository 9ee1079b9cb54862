import { countTasksByTeam, getBoard } from './teamTasks';
import { insertComment, insertTeam, insertTeamTask } from '../testing/teamFixtures';
import { createTestDatabase } from '../testing/testDatabase';

const DELETED_AT = '2027-01-01T00:00:00.000Z';

const setUpTeam = async () => {
  const database = await createTestDatabase();
  const records = await insertTeam(database);
  const insertTask = (fields) => insertTeamTask(database, records.team, fields);
  const readBoard = (rowLimit = 10) => getBoard(database, { teamId: records.team.id, rowLimit });

  return { database, insertTask, readBoard, ...records };
};

const listTitles = (column) => column.tasks.map((task) => task.title);

test("countTasksByTeam counts each status and the user's open tasks", async () => {
  const { database, insertTask, team, membership } = await setUpTeam();
  await insertTask({ assigneeId: membership.id });
  await insertTask({ status: 'in_progress' });
  await insertTask({ status: 'done', assigneeId: membership.id });
  await insertTask({ deletedAt: DELETED_AT });

  expect(await countTasksByTeam(database)).toEqual({
    [team.id]: { todo: 1, in_progress: 1, done: 1, assignedToMe: 1 },
  });
});

test('open cards are ordered by due date, then priority, with undated cards last', async () => {
  const { insertTask, readBoard } = await setUpTeam();
  await insertTask({ title: 'Undated', priority: 'high' });
  await insertTask({ title: 'Low', dueDate: '2027-01-13', priority: 'low' });
  await insertTask({ title: 'High', dueDate: '2027-01-13', priority: 'high' });
  await insertTask({ title: 'Earliest', dueDate: '2027-01-12', priority: 'low' });

  const { columns } = await readBoard();

  expect(listTitles(columns[0])).toEqual(['Earliest', 'High', 'Low', 'Undated']);
});

test('rowLimit bounds a column but not its count', async () => {
  const { insertTask, readBoard } = await setUpTeam();
  await insertTask({ title: 'Older', status: 'done', completedAt: '2027-01-10T09:00:00.000Z' });
  await insertTask({ title: 'Newer', status: 'done', completedAt: '2027-01-11T09:00:00.000Z' });

  const { columns, counts } = await readBoard(1);

  expect(listTitles(columns[2])).toEqual(['Newer']);
  expect(counts.done).toBe(2);
});

test('a card counts the comments that are not deleted', async () => {
  const { database, insertTask, readBoard } = await setUpTeam();
  const task = await insertTask();
  await insertComment(database, task);
  await insertComment(database, task, { deletedAt: DELETED_AT });

  const { columns } = await readBoard();

  expect(columns[0].tasks[0].commentCount).toBe(1);
});

test('the board reads no table without an index', async () => {
  const { database, team } = await setUpTeam();
  const planSteps = [];
  const selectRows = async (sql, params) => {
    planSteps.push(...(await database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, params)));
    return [];
  };

  await getBoard({ selectRows }, { teamId: team.id, rowLimit: 10 });

  expect(planSteps.filter((step) => /^SCAN task/.test(step.detail))).toEqual([]);
});
