import { countPendingChanges } from './outbox';
import { followDeviceTimezone, getUser, updateUser } from './users';
import { createTestDatabase } from '../testing/testDatabase';

let database;

const launchInTimezone = (timezone) =>
  database.write((transaction) => followDeviceTimezone(transaction, timezone));

beforeEach(async () => {
  database = await createTestDatabase({ user: { timezone: 'Asia/Bangkok' } });
  await launchInTimezone('Asia/Bangkok');
});

test("a launch in the user's timezone queues nothing", async () => {
  expect(await countPendingChanges(database)).toBe(0);
});

test('the timezone follows the phone when it changes', async () => {
  await launchInTimezone('Europe/Berlin');

  expect((await getUser(database)).timezone).toBe('Europe/Berlin');
});

test('a phone that stayed at home does not take the timezone back', async () => {
  await database.write((transaction) => updateUser(transaction, { timezone: 'Europe/Berlin' }));

  await launchInTimezone('Asia/Bangkok');

  expect((await getUser(database)).timezone).toBe('Europe/Berlin');
});
