import { randomUUID } from 'node:crypto';

import { createClock } from './clock';
import { createPhone } from './phone';
import { createRandom } from './random';
import { setUpServer } from './server';
import { createEvent, editEvent } from '../src/repositories/eventWrites';
import { createRecord, deleteRecord, getRecord } from '../src/repositories/records';
import { editTask } from '../src/repositories/taskWrites';

const NINE_MONTHS_MIN = 388_800;

const server = setUpServer();

let clock;
let phoneA;
let phoneB;
let taskId;

const syncInOrder = async (...phones) => {
  for (const phone of phones) await phone.sync();
};

const createTask = async (phone, fields) =>
  (await phone.write((transaction) => createRecord(transaction, 'task', fields))).id;

const createDailyEvent = (phone) => {
  const times = { start: '2027-03-10T11:00:00.000Z', end: '2027-03-10T12:00:00.000Z' };
  const fields = { title: 'Yoga', recurrenceRule: 'FREQ=DAILY', ...times };

  return phone.write((transaction, context) => createEvent(transaction, fields, context));
};

const changeTask = (phone, changes) =>
  phone.write((transaction, context) => editTask(transaction, { taskId, changes }, context));

const getTask = (phone) => getRecord(phone.database, 'task', taskId);

const expectTaskOnBothPhones = async (expectedFields) => {
  expect(await getTask(phoneA)).toMatchObject(expectedFields);
  expect(await getTask(phoneB)).toMatchObject(expectedFields);
};

beforeEach(async () => {
  clock = createClock();
  const world = { baseUrl: server.url, clock, random: createRandom(1) };
  const email = `${randomUUID()}@example.com`;

  phoneA = await createPhone(world, { email, isNewAccount: true });
  phoneB = await createPhone(world, { email });
  taskId = await createTask(phoneA, { title: 'Report' });
  await syncInOrder(phoneA, phoneB);
  clock.advanceMinutes(1);
});

test.each(['A', 'B'])(
  'a rename and a completion both survive when %s syncs first',
  async (name) => {
    await changeTask(phoneA, { title: 'Budget' });
    clock.advanceMinutes(5);
    await changeTask(phoneB, { status: 'done' });

    const [first, second] = name === 'A' ? [phoneA, phoneB] : [phoneB, phoneA];
    await syncInOrder(first, second, first);

    await expectTaskOnBothPhones({ title: 'Budget', status: 'done' });
  },
);

test('an earlier offline edit that arrives later loses', async () => {
  await changeTask(phoneA, { notes: 'From A' });
  clock.advanceMinutes(60);
  await changeTask(phoneB, { notes: 'From B' });
  await phoneB.sync();
  clock.advanceMinutes(60);

  await syncInOrder(phoneA, phoneB);

  await expectTaskOnBothPhones({ notes: 'From B' });
});

test('a deletion reaches the other phone', async () => {
  await phoneB.write((transaction) => deleteRecord(transaction, 'task', taskId));

  await syncInOrder(phoneB, phoneA);

  expect((await getTask(phoneA)).deletedAt).not.toBeNull();
});

test('an edit is kept although the clock was set back an hour after the pull', async () => {
  phoneB.skewMin = -60;
  await changeTask(phoneB, { title: 'Budget' });

  await syncInOrder(phoneB, phoneA);

  await expectTaskOnBothPhones({ title: 'Budget' });
});

test('a task dated nine months ahead does not block later changes', async () => {
  phoneA.skewMin = NINE_MONTHS_MIN;
  taskId = await createTask(phoneA, { title: 'From the future' });
  await syncInOrder(phoneA, phoneB);
  clock.advanceMinutes(1);

  await changeTask(phoneB, { title: 'Edited' });
  await createTask(phoneB, { title: 'Added' });
  await syncInOrder(phoneB, phoneA);

  const titles = (await phoneA.listRecords('task')).map(({ title }) => title);
  expect(titles).toEqual(['Report', 'Edited', 'Added']);
});

test('two offline completions of a recurring task create one next occurrence', async () => {
  await changeTask(phoneA, {
    dueDate: '2027-03-10',
    recurrenceRule: 'FREQ=DAILY',
    recurrenceTimezone: 'UTC',
  });
  await syncInOrder(phoneA, phoneB);

  await changeTask(phoneA, { status: 'done' });
  await changeTask(phoneB, { status: 'done' });
  await syncInOrder(phoneA, phoneB, phoneA);

  const dueDates = (await phoneA.listRecords('task')).map(({ dueDate }) => dueDate);
  expect(dueDates).toEqual(['2027-03-10', '2027-03-11']);
});

test('a rename and a move of one event occurrence both survive', async () => {
  const { id: eventId, start: originalStart } = await createDailyEvent(phoneA);
  const changeOccurrence = (phone, changes) =>
    phone.write((transaction, context) =>
      editEvent(transaction, { eventId, originalStart, scope: 'this', changes }, context),
    );
  const times = { start: '2027-03-10T14:00:00.000Z', end: '2027-03-10T15:00:00.000Z' };
  await syncInOrder(phoneA, phoneB);

  await changeOccurrence(phoneA, { title: 'Pilates' });
  clock.advanceMinutes(5);
  await changeOccurrence(phoneB, { ...times, allDay: false });
  await syncInOrder(phoneA, phoneB, phoneA);

  expect(await phoneA.listRecords('eventException')).toMatchObject([
    { title: 'Pilates', ...times },
  ]);
});
