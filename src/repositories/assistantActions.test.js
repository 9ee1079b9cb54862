import { confirmAction, discardAction } from './assistantActions';
import { listOldestOutboxRows } from './outbox';
import { getRecord } from './records';
import { findNextOccurrence } from './taskWrites';
import { getTimeContext } from '../domain/dates';
import {
  buildEventAction,
  buildTaskAction,
  buildUpdateAction,
  insertChatMessage,
} from '../testing/chatFixtures';
import { insertTeam, insertTeamTask } from '../testing/teamFixtures';
import { createTestDatabase, insertRecord } from '../testing/testDatabase';

const CONTEXT = getTimeContext('2027-01-12T09:41:00.000Z', 'UTC');

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const insertAction = async (action) => {
  const message = await insertChatMessage(database, { actions: [action] });
  return { messageId: message.id, actionId: action.id };
};

const confirm = (actionKey) =>
  database.write((transaction) => confirmAction(transaction, actionKey, CONTEXT));

const proposeAndConfirm = async (action) => confirm(await insertAction(action));

/** A request has one outbox row for each record that it predicts. */
const listQueuedOperations = async () => {
  const rows = await listOldestOutboxRows(database, 100);
  return [...new Map(rows.map(({ changeId, operation }) => [changeId, operation])).values()];
};

const insertAssignedTask = async () => {
  const { team, membership } = await insertTeam(database, { role: 'member' });
  return insertTeamTask(database, team, { assigneeId: membership.id });
};

test('a confirmed event shows at once, and only the confirmation is sent', async () => {
  const action = buildEventAction();

  await proposeAndConfirm(action);

  expect(await getRecord(database, 'event', action.id)).toMatchObject({
    ...action.payload,
    source: 'ai',
  });
  expect(await listQueuedOperations()).toEqual(['assistant.confirmAction']);
});

test('a confirmed task has the defaults of a new task', async () => {
  const action = buildTaskAction();

  await proposeAndConfirm(action);

  expect(await getRecord(database, 'task', action.id)).toMatchObject({ status: 'todo', tags: [] });
});

test('a double tap confirms once', async () => {
  const actionKey = await insertAction(buildEventAction());

  await Promise.all([confirm(actionKey), confirm(actionKey)]);

  expect(await listQueuedOperations()).toEqual(['assistant.confirmAction']);
});

test('a discarded action creates nothing', async () => {
  const actionKey = await insertAction(buildEventAction());

  await database.write((transaction) => discardAction(transaction, actionKey));

  expect(await getRecord(database, 'event', actionKey.actionId)).toBeNull();
  expect(await listQueuedOperations()).toEqual(['assistant.discardAction']);
});

test('completing a recurring task creates its next occurrence, as a tap does', async () => {
  const task = await insertRecord(database, 'task', {
    title: 'Water the plants',
    dueDate: CONTEXT.today,
    recurrenceRule: 'FREQ=DAILY',
    recurrenceTimezone: 'UTC',
  });

  await proposeAndConfirm(buildUpdateAction(task, { status: 'done' }));

  expect(await findNextOccurrence(database, task.id)).toMatchObject({ dueDate: '2027-01-13' });
});

test('a member may complete an assigned task, and the edit precedes the confirmation', async () => {
  const task = await insertAssignedTask();

  await proposeAndConfirm(buildUpdateAction(task, { status: 'done' }));

  expect(await listQueuedOperations()).toEqual(['sync.change', 'assistant.confirmAction']);
});

test('a member may not reschedule an assigned task', async () => {
  const task = await insertAssignedTask();

  const result = await proposeAndConfirm(buildUpdateAction(task, { dueDate: '2027-01-15' }));

  expect(result).toEqual({ refusal: 'forbidden' });
  expect(await listQueuedOperations()).toEqual([]);
});

test('an update does not restore a task that was deleted since', async () => {
  const { team } = await insertTeam(database);
  const task = await insertTeamTask(database, team, { deletedAt: CONTEXT.now });

  const result = await proposeAndConfirm(buildUpdateAction(task, { status: 'done' }));

  expect(result).toEqual({ refusal: 'taskUnavailable' });
  expect(await listQueuedOperations()).toEqual([]);
});
