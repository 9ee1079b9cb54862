/**
 * The edits that a simulated user makes. Each calls the app's repositories and returns its intent,
 * `{ type, id, isCreate, values }`, or nothing if the phone holds no record that it applies to.
 */
import { v5 as createUuidV5 } from 'uuid';

import {
  createRecord,
  deleteRecord,
  updateRecord,
  upsertRecord,
} from '../src/repositories/records';
import { addComment } from '../src/repositories/taskComments';
import { editTask } from '../src/repositories/taskWrites';

/** Few dates, so that two offline phones often create the same check. */
const CHECK_DATES = ['2027-03-09', '2027-03-10'];

const pickRecord = async ({ phone, random }, type) =>
  random.pickItem(await phone.listRecords(type));

const createIntent = (type, id, values, isCreate = false) => ({
  type,
  id,
  isCreate,
  values: { isDeleted: false, ...values },
});

const createWithValues = async ({ phone }, type, values) => {
  const { id } = await phone.write((transaction) => createRecord(transaction, type, values));
  return createIntent(type, id, values, true);
};

const updateRandomRecord = async (step, type, getValues) => {
  const record = await pickRecord(step, type);
  if (!record) return undefined;

  const values = await getValues(record);
  await step.phone.write((transaction, context) =>
    type === 'task'
      ? editTask(transaction, { taskId: record.id, changes: values }, context)
      : updateRecord(transaction, type, record.id, values),
  );
  return createIntent(type, record.id, values);
};

const deleteRandomRecord = async (step, type) => {
  const record = await pickRecord(step, type);
  if (!record) return undefined;

  await step.phone.write((transaction) => deleteRecord(transaction, type, record.id));
  return createIntent(type, record.id, { isDeleted: true });
};

const getTeamId = async (step) => (await pickRecord(step, 'team'))?.id ?? null;

const createTask = async (step) => {
  const teamId = step.random.nextBoolean() ? await getTeamId(step) : null;
  return createWithValues(step, 'task', { title: step.text, notes: null, status: 'todo', teamId });
};

const renameTask = (step) => updateRandomRecord(step, 'task', () => ({ title: step.text }));

const setTaskNotes = (step) => updateRandomRecord(step, 'task', () => ({ notes: step.text }));

const toggleTask = (step) =>
  updateRandomRecord(step, 'task', ({ status }) => ({
    status: status === 'done' ? 'todo' : 'done',
  }));

const moveTask = async (step) => {
  const teamId = await getTeamId(step);
  if (teamId === null) return undefined;

  return updateRandomRecord(step, 'task', (task) => ({ teamId: task.teamId ? null : teamId }));
};

const createSubtask = async (step) => {
  const task = await pickRecord(step, 'task');
  const values = { taskId: task?.id, title: step.text, isDone: false, position: 1 };
  return task && createWithValues(step, 'subtask', values);
};

const toggleSubtask = (step) =>
  updateRandomRecord(step, 'subtask', ({ isDone }) => ({ isDone: !isDone }));

const commentOnTask = async (step) => {
  const task = await pickRecord(step, 'task');
  if (!task?.teamId) return undefined;

  const values = { taskId: task.id, text: step.text };
  const { id } = await step.phone.write((transaction) => addComment(transaction, values));
  return createIntent('taskComment', id, values, true);
};

const createGoal = (step) =>
  createWithValues(step, 'goal', { title: step.text, target: 10, current: 0 });

/** Merging the two fields separately could leave `current` above `target`. */
const setGoalProgress = (step) =>
  updateRandomRecord(step, 'goal', (goal) => {
    const target = (goal.target % 90) + step.random.nextInteger(1, 9);
    return { target, current: step.random.nextInteger(0, target) };
  });

export const createHabit = (step) =>
  createWithValues(step, 'habit', {
    title: step.text,
    daysOfWeek: [2, 3],
    scheduleHistory: [{ fromDate: '2027-03-01', daysOfWeek: [2, 3] }],
  });

const markHabitDay = async (step) => {
  const habit = await pickRecord(step, 'habit');
  if (!habit) return undefined;

  const date = step.random.pickItem(CHECK_DATES);
  const id = createUuidV5(date, habit.id);
  const check = (await step.phone.listRecords('habitCheck')).find((record) => record.id === id);
  const values = {
    habitId: habit.id,
    date,
    isSkipped: check ? !check.isSkipped : step.random.nextBoolean(),
  };

  await step.phone.write((transaction) =>
    upsertRecord(transaction, 'habitCheck', { id, ...values }),
  );
  return createIntent('habitCheck', id, values, check === undefined);
};

const deleteAnyRecord = (step) =>
  deleteRandomRecord(step, step.random.pickItem(['task', 'task', 'subtask', 'goal', 'habitCheck']));

/** Repeats weight the choice towards conflicting edits of few tasks. */
export const EDITS = [
  createTask,
  createTask,
  renameTask,
  renameTask,
  renameTask,
  setTaskNotes,
  toggleTask,
  toggleTask,
  moveTask,
  createSubtask,
  toggleSubtask,
  commentOnTask,
  createGoal,
  setGoalProgress,
  markHabitDay,
  markHabitDay,
  deleteAnyRecord,
  deleteAnyRecord,
];
