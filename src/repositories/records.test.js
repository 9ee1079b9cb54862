import { listOldestOutboxRows } from './outbox';
import {
  createRecord,
  deleteRecord,
  getRecord,
  revertEdits,
  updateRecord,
  upsertRecord,
} from './records';
import { setClockOffset } from './syncState';
import { createTestDatabase, insertRecord, insertServerRecord } from '../testing/testDatabase';

const NOW = '2027-03-10T10:00:00.000Z';

let database;

const getLastOutboxRow = async () => (await listOldestOutboxRows(database, 100)).at(-1);

const editTask = (id, changes, options) =>
  database.write((transaction) => updateRecord(transaction, 'task', id, changes, options));

const deleteTask = (id) => database.write((transaction) => deleteRecord(transaction, 'task', id));

const writeThenUndo = async (work) => {
  const undoSteps = await database.write(async (transaction) => {
    await work(transaction);
    return transaction.undoSteps;
  });
  await database.write((transaction) => revertEdits(transaction, undoSteps));
};

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) });
  database = await createTestDatabase();
});

test('a create stores the record with its defaults', async () => {
  const { id } = await insertRecord(database, 'task', { title: 'Report' });

  expect(await getRecord(database, 'task', id)).toMatchObject({ title: 'Report', status: 'todo' });
});

test('a create does not push server-owned fields', async () => {
  await insertRecord(database, 'task', { title: 'Report', ownerId: 'another-user' });

  expect((await getLastOutboxRow()).fields).not.toHaveProperty('ownerId');
});

test('an edit queues only the changed field and deletedAt', async () => {
  const { id } = await insertRecord(database, 'task', { title: 'Report' });

  await editTask(id, { title: 'Budget', priority: 'medium' });

  expect((await getLastOutboxRow()).fields).toEqual({ title: 'Budget', deletedAt: null });
});

test('an edit queues dependent fields together', async () => {
  const { id } = await insertRecord(database, 'task', { title: 'Report' });

  await editTask(id, { status: 'in_progress' });

  expect((await getLastOutboxRow()).fields).toHaveProperty('completedAt', null);
});

test('an edit that changes nothing is not queued', async () => {
  const { id } = await insertRecord(database, 'task', { title: 'Report' });

  await editTask(id, { title: 'Report', tags: [] });

  expect(await listOldestOutboxRows(database, 100)).toHaveLength(1);
});

test('an edit restores a deleted record', async () => {
  const { id } = await insertRecord(database, 'task', { title: 'Report' });
  await deleteTask(id);

  const task = await editTask(id, { title: 'Budget' });

  expect(task.deletedAt).toBeNull();
});

test('a derived write leaves deletedAt alone', async () => {
  const { id } = await insertRecord(database, 'task', { title: 'Report' });

  await editTask(id, { title: 'Budget' }, { isDerived: true });

  expect((await getLastOutboxRow()).fields).toEqual({ title: 'Budget' });
});

test('updatedAt is corrected by the clock offset', async () => {
  await database.write((transaction) => setClockOffset(transaction, 3_600_000));

  const task = await insertRecord(database, 'task', { title: 'Report' });

  expect(task.updatedAt).toBe('2027-03-10T11:00:00.000Z');
});

test('an edit on a slow clock is dated after the pulled version', async () => {
  const updatedAt = '2027-03-10T11:00:00.000Z';
  const { id } = await insertServerRecord(database, 'task', { title: 'A', tags: [], updatedAt });

  const task = await editTask(id, { title: 'B' });

  expect(task.updatedAt).toBe('2027-03-10T11:00:00.001Z');
});

test('upsertRecord edits a record that exists', async () => {
  const check = await insertRecord(database, 'habitCheck', { habitId: 'h', date: '2027-03-10' });

  await database.write((transaction) =>
    upsertRecord(transaction, 'habitCheck', { ...check, isSkipped: true }),
  );

  expect(await getLastOutboxRow()).toMatchObject({ isCreate: false, fields: { isSkipped: true } });
});

test('a failed transaction stores neither the record nor its outbox row', async () => {
  const write = database.write(async (transaction) => {
    await createRecord(transaction, 'task', { id: 'task-1', title: 'Report' });
    throw new Error('Disk full');
  });

  await expect(write).rejects.toThrow('Disk full');
  expect(await getRecord(database, 'task', 'task-1')).toBeNull();
  expect(await getLastOutboxRow()).toBeUndefined();
});

test('undo deletes a created record', async () => {
  await writeThenUndo((transaction) => createRecord(transaction, 'task', { id: 'a', title: 'A' }));

  expect((await getRecord(database, 'task', 'a')).deletedAt).not.toBeNull();
});

test('undo restores a deleted record', async () => {
  const { id } = await insertRecord(database, 'task', { title: 'Report' });

  await writeThenUndo((transaction) => deleteRecord(transaction, 'task', id));

  expect((await getRecord(database, 'task', id)).deletedAt).toBeNull();
});

test('undo reverts several edits of one field to the first value', async () => {
  const { id } = await insertRecord(database, 'task', { title: 'First' });

  await writeThenUndo(async (transaction) => {
    await updateRecord(transaction, 'task', id, { title: 'Second' });
    await updateRecord(transaction, 'task', id, { title: 'Third' });
  });

  expect((await getRecord(database, 'task', id)).title).toBe('First');
});
