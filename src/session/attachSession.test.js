import { LOG_WATER_ACTION_ID } from '../constants/notifications';
import { selectRecords } from '../repositories/records';
import { createTestPhone, getSession, runPendingWork } from '../testing/testPhone';

const NOW = '2027-03-10T10:00:00.000Z';

let phone;

const pressWaterAction = () =>
  phone.services.notifications.press({ route: { name: 'Today' } }, LOG_WATER_ACTION_ID);

const listWaterLogs = () => selectRecords(getSession().database, 'SELECT data FROM water_log');

beforeEach(async () => {
  phone = createTestPhone({ now: NOW });
  delete phone.server.routes['POST /sync'];
  await phone.signIn();
  phone.killProcess();
});

test('a launch of the process that handled the water action reuses its session', async () => {
  await pressWaterAction();
  const session = getSession();

  await phone.launch(NOW);

  expect(getSession()).toBe(session);
});

test('the water action during a launch logs one glass', async () => {
  await Promise.all([pressWaterAction(), phone.launch(NOW)]);

  expect(await listWaterLogs()).toMatchObject([{ amountMl: 250 }]);
});

test('a glass that the action logged offline outlives the process', async () => {
  await pressWaterAction();
  await runPendingWork();
  phone.killProcess();

  await phone.launch(NOW);

  expect(await listWaterLogs()).toMatchObject([{ amountMl: 250 }]);
});
