import { LOG_WATER_ACTION_ID } from '../constants/notifications';
import { startFocusSession } from '../repositories/focusSessions';
import { selectRecords, updateRecord } from '../repositories/records';
import { acceptChanges } from '../testing/stubSyncApi';
import { insertRecord, insertServerRecord } from '../testing/testDatabase';
import { createTestPhone, getSession, runPendingWork } from '../testing/testPhone';

const getInstant = (time) => `2027-03-10T${time}:00.000Z`;

let phone;
let notifications;

const listPendingTimes = () => notifications.getState().pending.map(({ fireAt }) => fireAt);

const listStoredRecords = (table) =>
  selectRecords(getSession().database, `SELECT data FROM ${table}`);

const createEvent = async (start, end) => {
  const fields = {
    title: 'Dentist',
    start: getInstant(start),
    end: getInstant(end),
    reminderMin: 15,
  };
  const event = await insertRecord(getSession().database, 'event', fields);

  await runPendingWork();
  return event;
};

const editEvent = async (id, changes) => {
  await getSession().database.write((transaction) =>
    updateRecord(transaction, 'event', id, changes),
  );
  await runPendingWork();
};

beforeEach(async () => {
  phone = createTestPhone({ now: getInstant('10:00') });
  notifications = phone.services.notifications;
  notifications.setState({ permission: 'granted' });
  await phone.signIn({ waterReminderMin: 0 });
});

test("a reminder names its event and the event's time", async () => {
  await createEvent('14:00', '15:00');

  expect(notifications.getState().pending).toMatchObject([
    { title: 'Dentist', body: 'Today, 14:00–15:00', fireAt: getInstant('13:45') },
  ]);
});

test('moving an event leaves only the new reminder', async () => {
  const { id } = await createEvent('14:00', '15:00');

  await editEvent(id, { start: getInstant('16:00'), end: getInstant('17:00') });

  expect(listPendingTimes()).toEqual([getInstant('15:45')]);
});

test('renaming an event updates its pending reminder', async () => {
  const { id } = await createEvent('14:00', '15:00');

  await editEvent(id, { title: 'Doctor' });

  expect(notifications.getState().pending).toMatchObject([{ title: 'Doctor' }]);
});

test('an event deleted on another phone loses its reminder after the sync', async () => {
  const fields = { title: 'Dentist', start: getInstant('14:00'), end: getInstant('15:00') };
  const event = await insertServerRecord(getSession().database, 'event', {
    ...fields,
    reminderMin: 15,
  });
  await runPendingWork();
  expect(listPendingTimes()).toHaveLength(1);

  await insertServerRecord(getSession().database, 'event', {
    ...event,
    deletedAt: getInstant('10:01'),
  });
  await runPendingWork();

  expect(listPendingTimes()).toEqual([]);
});

test('a launch restores the future reminders that the system lost, and no past one', async () => {
  await createEvent('12:00', '13:00');
  await createEvent('14:00', '15:00');
  phone.killProcess();
  notifications.setState({ pending: [] });

  await phone.launch(getInstant('13:30'));

  expect(listPendingTimes()).toEqual([getInstant('13:45')]);
  expect(notifications.getState().delivered).toEqual([]);
});

test('an unrelated change schedules nothing again', async () => {
  await createEvent('14:00', '15:00');
  const schedule = jest.spyOn(notifications, 'schedule');

  await insertRecord(getSession().database, 'task', { title: 'Report' });
  await runPendingWork();

  expect(schedule).not.toHaveBeenCalled();
});

test('a denied permission turns reminders off', async () => {
  await createEvent('14:00', '15:00');
  notifications.setState({ permission: 'denied' });

  await getSession().reconcileReminders();

  expect(listPendingTimes()).toEqual([]);
});

test('signing out cancels every reminder', async () => {
  await createEvent('14:00', '15:00');

  await phone.signOut();

  expect(listPendingTimes()).toEqual([]);
});

describe('a focus session whose process is killed', () => {
  beforeEach(async () => {
    await getSession().database.write((transaction) =>
      startFocusSession(
        transaction,
        { plannedMin: 25, taskId: null },
        { now: getInstant('10:00') },
      ),
    );
    await runPendingWork();
    phone.killProcess();
    await phone.launch(getInstant('11:00'));
  });

  test('alerts once, at its end', () => {
    expect(notifications.getState()).toMatchObject({
      delivered: [{ kind: 'focus', fireAt: getInstant('10:25') }],
      pending: [],
    });
  });

  test('is finished at the next launch', async () => {
    expect(await listStoredRecords('focus_session')).toMatchObject([
      { state: 'finished', actualSec: 1500 },
    ]);
  });
});

test('the water action logs a glass in a process with no UI', async () => {
  phone.server.routes['POST /sync'] = async ({ body }) => ({
    data: await acceptChanges(body.changes),
  });
  phone.killProcess();

  await notifications.press({ route: { name: 'Today' } }, LOG_WATER_ACTION_ID);

  expect(await listStoredRecords('water_log')).toMatchObject([{ amountMl: 250 }]);
});
