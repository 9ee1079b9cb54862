import { selectRecords } from './records';
import { loadTaskRights, MY_TASK_CONDITION } from './teams';
import { insertTeam, insertTeamTask } from '../testing/teamFixtures';
import { createTestDatabase, insertRecord } from '../testing/testDatabase';

const NOW = '2027-01-12T09:00:00.000Z';

test('MY_TASK_CONDITION selects personal tasks and team tasks assigned to the user', async () => {
  const database = await createTestDatabase();
  const { team, membership, teammate } = await insertTeam(database);
  await insertRecord(database, 'task', { title: 'Personal' });
  await insertTeamTask(database, team, { title: 'Mine', assigneeId: membership.id });
  await insertTeamTask(database, team, { title: 'Theirs', assigneeId: teammate.id });
  await insertTeamTask(database, team, { title: 'Unassigned' });

  const tasks = await selectRecords(database, `SELECT data FROM task WHERE ${MY_TASK_CONDITION}`);

  expect(tasks.map((task) => task.title).sort()).toEqual(['Mine', 'Personal']);
});

test("loadTaskRights applies the user's role in the task's team", async () => {
  const database = await createTestDatabase();
  const { team, membership } = await insertTeam(database, { role: 'member' });
  const task = await insertTeamTask(database, team, { assigneeId: membership.id });

  const getRights = await loadTaskRights(database, NOW);

  expect(getRights(task)).toMatchObject({ canChangeStatus: true, canEdit: false });
});

test('loadTaskRights grants nothing once the team is read-only', async () => {
  const database = await createTestDatabase();
  const { team } = await insertTeam(database, { writableUntil: '2027-01-11T00:00:00.000Z' });
  const task = await insertTeamTask(database, team);

  const getRights = await loadTaskRights(database, NOW);

  expect(Object.values(getRights(task))).not.toContain(true);
});
