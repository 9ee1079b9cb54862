import { getRecord, updateRecord } from './records';
import { storeServerRecords } from './serverRecords';
import { createTestDatabase, insertRecord, insertServerRecord } from '../testing/testDatabase';

let database;

const pullRecord = (type, id, data) =>
  database.write((transaction) => storeServerRecords(transaction, [{ type, id, data }]));

const insertPulledTask = () => insertServerRecord(database, 'task', { title: 'Report', tags: [] });

beforeEach(async () => {
  database = await createTestDatabase();
});

test('a pending edit stays on top of a pulled record', async () => {
  const task = await insertPulledTask();
  await database.write((transaction) =>
    updateRecord(transaction, 'task', task.id, { title: 'Mine' }),
  );

  await pullRecord('task', task.id, { ...task, title: 'Theirs', status: 'done' });

  expect(await getRecord(database, 'task', task.id)).toMatchObject({
    title: 'Mine',
    status: 'done',
  });
});

test('data: null removes a record', async () => {
  const task = await insertPulledTask();

  await pullRecord('task', task.id, null);

  expect(await getRecord(database, 'task', task.id)).toBeNull();
});

test('data: null keeps a record whose create is pending', async () => {
  const task = await insertRecord(database, 'task', { title: 'Report' });

  await pullRecord('task', task.id, null);

  expect(await getRecord(database, 'task', task.id)).toEqual(task);
});

test('a record of an unknown type is ignored', async () => {
  await expect(pullRecord('journalEntry', 'id', { id: 'id' })).resolves.toBeUndefined();
});

test('pulling an identical record notifies no subscriber', async () => {
  const task = await insertPulledTask();
  const listener = jest.fn();
  database.subscribe(listener);

  await pullRecord('task', task.id, task);

  expect(listener).not.toHaveBeenCalled();
});

test('quotes, emoji and SQL in a title are stored as text', async () => {
  const title = `"Tom's" \\ 🙂 '); DROP TABLE task; --`;

  const { id } = await insertServerRecord(database, 'task', { title, tags: [] });

  expect((await getRecord(database, 'task', id)).title).toBe(title);
});
