import { getRecord, revertEdits, selectRecords } from './records';
import { listSubtasks } from './subtasks';
import { createTask, editTask, findNextOccurrence, skipOccurrence } from './taskWrites';
import { getTimeContext } from '../domain/dates';
import { getNextOccurrenceId } from '../domain/taskRecurrence';
import { createTestDatabase, insertRecord } from '../testing/testDatabase';

const CONTEXT = getTimeContext('2027-01-12T09:00:00.000Z', 'UTC');
const BLOCK = { blockStart: '2027-01-12T10:00:00.000Z', blockEnd: '2027-01-12T11:00:00.000Z' };
const DAILY = { dueDate: '2027-01-12', recurrenceRule: 'FREQ=DAILY', recurrenceTimezone: 'UTC' };

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const insertTask = (fields) => insertRecord(database, 'task', { title: 'Report', ...fields });

const insertSubtask = (task, fields) =>
  insertRecord(database, 'subtask', { taskId: task.id, title: 'Outline', position: 1, ...fields });

const applyChanges = (task, changes, context = CONTEXT) =>
  database.write((transaction) => editTask(transaction, { taskId: task.id, changes }, context));

const completeTask = async (task, context) => {
  await applyChanges(task, { status: 'done' }, context);
  return findNextOccurrence(database, task.id);
};

const listOpenTasks = () =>
  selectRecords(database, "SELECT data FROM task WHERE deleted_at IS NULL AND status <> 'done'");

describe('completion', () => {
  test('completing a task records the time', async () => {
    const task = await applyChanges(await insertTask(), { status: 'done' });

    expect(task).toMatchObject({ status: 'done', completedAt: CONTEXT.now });
  });

  test('reopening a task clears the completion time', async () => {
    const task = await insertTask({ status: 'done', completedAt: CONTEXT.now });

    expect(await applyChanges(task, { status: 'in_progress' })).toMatchObject({
      completedAt: null,
    });
  });

  test('a task created as done has a completion time', async () => {
    const fields = { title: 'Report', status: 'done' };
    const task = await database.write((transaction) =>
      createTask(transaction, { fields }, CONTEXT),
    );

    expect(task.completedAt).toBe(CONTEXT.now);
  });
});

describe('rescheduling', () => {
  test('a block fills an empty due date with its local date', async () => {
    const context = getTimeContext(CONTEXT.now, 'Pacific/Kiritimati');

    expect(await applyChanges(await insertTask(), BLOCK, context)).toMatchObject({
      dueDate: '2027-01-13',
    });
  });

  test('a block leaves an existing due date alone', async () => {
    const task = await insertTask({ dueDate: '2027-01-20' });

    expect(await applyChanges(task, BLOCK)).toMatchObject({ dueDate: '2027-01-20' });
  });

  test('a block moves by as many days as the due date', async () => {
    const task = await insertTask({ dueDate: '2027-01-14', ...BLOCK });

    expect(await applyChanges(task, { dueDate: '2027-01-17' })).toMatchObject({
      blockStart: '2027-01-15T10:00:00.000Z',
      blockEnd: '2027-01-15T11:00:00.000Z',
    });
  });

  test('a moved block keeps its wall time across a DST change', async () => {
    const task = await insertTask({ dueDate: '2027-01-12', ...BLOCK });
    const context = getTimeContext(CONTEXT.now, 'Europe/Berlin');

    expect(await applyChanges(task, { dueDate: '2027-03-28' }, context)).toMatchObject({
      blockStart: '2027-03-28T09:00:00.000Z',
    });
  });

  test('an overdue task planned for today keeps its block when moved to today', async () => {
    const task = await insertTask({ dueDate: '2027-01-08', ...BLOCK });

    expect(await applyChanges(task, { dueDate: '2027-01-12' })).toMatchObject(BLOCK);
  });
});

describe('recurrence', () => {
  test('the next occurrence has the block and incomplete copies of the subtasks', async () => {
    const task = await insertTask({ ...DAILY, ...BLOCK });
    await insertSubtask(task, { isDone: true });

    const nextTask = await completeTask(task);

    expect(nextTask).toMatchObject({
      previousTaskId: task.id,
      status: 'todo',
      dueDate: '2027-01-13',
      blockStart: '2027-01-13T10:00:00.000Z',
    });
    expect(await listSubtasks(database, nextTask.id)).toMatchObject([
      { title: 'Outline', isDone: false },
    ]);
  });

  test('a block set after travelling west repeats on the next local day', async () => {
    const context = getTimeContext('2027-01-12T20:00:00.000Z', 'America/Los_Angeles');
    const task = await insertTask({ ...DAILY, recurrenceTimezone: 'Europe/Berlin' });
    const block = { blockStart: '2027-01-13T02:00:00.000Z', blockEnd: '2027-01-13T03:00:00.000Z' };
    await applyChanges(task, block, context);

    const nextTask = await completeTask(task, context);

    expect(nextTask).toMatchObject({
      dueDate: '2027-01-13',
      blockStart: '2027-01-14T02:00:00.000Z',
    });
  });

  test('the next occurrence of an overdue task is after today', async () => {
    const task = await insertTask({ ...DAILY, dueDate: '2026-12-01' });

    expect(await completeTask(task)).toMatchObject({ dueDate: '2027-01-13' });
  });

  test('a daily task completed in Auckland on the eve of DST is next due a day later', async () => {
    const timezone = 'Pacific/Auckland';
    const task = await insertTask({
      ...DAILY,
      dueDate: '2027-09-25',
      recurrenceTimezone: timezone,
    });

    const nextTask = await completeTask(task, getTimeContext('2027-09-25T09:00:00.000Z', timezone));

    expect(nextTask.dueDate).toBe('2027-09-26');
  });

  test('a monthly task due on the 30th returns to the 30th after February', async () => {
    const recurrenceRule = 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1';
    const january = await insertTask({ ...DAILY, dueDate: '2027-01-30', recurrenceRule });

    const february = await completeTask(january);
    const march = await completeTask(february);
    const april = await completeTask(march);

    const dueDates = [february, march, april].map((task) => task.dueDate);
    expect(dueDates).toEqual(['2027-02-28', '2027-03-30', '2027-04-30']);
  });

  test('the last occurrence of a series has no successor', async () => {
    const task = await insertTask({ ...DAILY, recurrenceRule: 'FREQ=DAILY;UNTIL=20270112T235959' });

    expect(await completeTask(task)).toBeNull();
  });

  test('two devices give the next occurrence the same id', async () => {
    const task = await insertTask(DAILY);
    const firstCopy = await completeTask(task);

    database = await createTestDatabase();
    const secondCopy = await completeTask(await insertTask(task));

    expect(secondCopy.id).toBe(firstCopy.id);
  });

  test('undoing a completion removes the next occurrence', async () => {
    const task = await insertTask(DAILY);
    const undoSteps = await database.write(async (transaction) => {
      await editTask(transaction, { taskId: task.id, changes: { status: 'done' } }, CONTEXT);
      return transaction.undoSteps;
    });

    await database.write((transaction) => revertEdits(transaction, undoSteps));

    expect(await listOpenTasks()).toMatchObject([{ id: task.id }]);
  });

  test('reopening a task removes its unedited next occurrence', async () => {
    const task = await insertTask(DAILY);
    await insertSubtask(task);
    await completeTask(task);

    await applyChanges(task, { status: 'todo' });

    expect(await listOpenTasks()).toMatchObject([{ id: task.id }]);
  });

  test('an edited next occurrence survives reopening and completing again', async () => {
    const task = await insertTask(DAILY);
    await applyChanges(await completeTask(task), { notes: 'Ask for the figures' });

    await applyChanges(task, { status: 'todo' });

    expect(await completeTask(task)).toMatchObject({ notes: 'Ask for the figures' });
  });

  test('completing a reopened task creates the next occurrence again', async () => {
    const task = await insertTask(DAILY);
    await completeTask(task);
    await applyChanges(task, { status: 'todo' });

    expect(await completeTask(task)).toMatchObject({ dueDate: '2027-01-13', deletedAt: null });
  });

  test('skipping moves the task to its next date and resets its subtasks', async () => {
    const task = await insertTask({ ...DAILY, ...BLOCK });
    await insertSubtask(task, { isDone: true });

    await database.write((transaction) => skipOccurrence(transaction, task.id, CONTEXT));

    expect(await listOpenTasks()).toMatchObject([
      { id: task.id, dueDate: '2027-01-13', blockStart: '2027-01-13T10:00:00.000Z' },
    ]);
    expect(await listSubtasks(database, task.id)).toMatchObject([{ isDone: false }]);
    expect(await getRecord(database, 'task', getNextOccurrenceId(task.id))).toBeNull();
  });
});
