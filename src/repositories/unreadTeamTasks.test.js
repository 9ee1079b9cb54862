import { listUnreadTasks, markTaskRead } from './unreadTeamTasks';
import { insertComment, insertTeam, insertTeamTask } from '../testing/teamFixtures';
import { createTestDatabase, insertServerRecord } from '../testing/testDatabase';

const NOW = '2027-01-12T09:00:00.000Z';
const YESTERDAY = '2027-01-11T09:00:00.000Z';

const setUpTask = async ({ isAssigned = false } = {}) => {
  const database = await createTestDatabase();
  const { team, membership, teammate } = await insertTeam(database, { role: 'member' });
  const assignment = {
    assigneeId: membership.id,
    assignedById: team.ownerId,
    assignedAt: YESTERDAY,
  };
  const task = await insertTeamTask(database, team, isAssigned ? assignment : {});

  return {
    database,
    task,
    addComment: (fields) =>
      insertComment(database, task, { authorId: teammate.userId, createdAt: NOW, ...fields }),
    markRead: () => database.write((transaction) => markTaskRead(transaction, task.id)),
    listUnread: () => listUnreadTasks(database, NOW),
  };
};

test('a new assignment and its comments are one unread task', async () => {
  const { task, addComment, listUnread } = await setUpTask({ isAssigned: true });
  await addComment();
  await addComment();

  expect(await listUnread()).toEqual([
    { taskId: task.id, teamId: task.teamId, isNewAssignment: true, commentCount: 2 },
  ]);
});

test('markTaskRead clears the assignment and the comments', async () => {
  const { addComment, markRead, listUnread } = await setUpTask({ isAssigned: true });
  await addComment();

  await markRead();

  expect(await listUnread()).toEqual([]);
});

test('a task that is assigned again becomes unread again', async () => {
  const { database, task, markRead, listUnread } = await setUpTask({ isAssigned: true });
  await markRead();

  await insertServerRecord(database, 'task', { ...task, assignedAt: NOW });

  expect(await listUnread()).toHaveLength(1);
});

test('a self-assigned task is not unread', async () => {
  const { database, task, listUnread } = await setUpTask({ isAssigned: true });

  await insertServerRecord(database, 'task', { ...task, assignedById: database.userId });

  expect(await listUnread()).toEqual([]);
});

test('a comment that arrives late is unread although it predates the last visit', async () => {
  const { addComment, markRead, listUnread } = await setUpTask();
  await addComment();
  await markRead();

  await addComment({ createdAt: YESTERDAY });

  expect(await listUnread()).toMatchObject([{ isNewAssignment: false, commentCount: 1 }]);
});

test("the user's own comments and comments older than 30 days are not unread", async () => {
  const { database, addComment, listUnread } = await setUpTask();
  await addComment({ authorId: database.userId });
  await addComment({ createdAt: '2026-12-01T09:00:00.000Z' });

  expect(await listUnread()).toEqual([]);
});

test('unread tasks are found without scanning tasks or comments', async () => {
  const { database } = await setUpTask();
  const planSteps = [];
  const selectRows = async (sql, params) => {
    planSteps.push(...(await database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, params)));
    return [];
  };

  await listUnreadTasks({ userId: database.userId, selectRows }, NOW);

  expect(planSteps.filter((step) => /^SCAN (task|comment)/.test(step.detail))).toEqual([]);
});
