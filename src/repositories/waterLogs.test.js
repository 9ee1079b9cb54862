import { listWaterLogs } from './waterLogs';
import { sumWaterMl } from '../domain/hydration';
import { createTestDatabase, insertRecord } from '../testing/testDatabase';

test.each([
  ['2027-03-10', 750],
  ['2027-03-11', 0],
])('logs at 09:00 and 21:30 in Los Angeles give %s a total of %i ml', async (date, expectedMl) => {
  const database = await createTestDatabase();
  await insertRecord(database, 'waterLog', { amountMl: 500, loggedAt: '2027-03-10T17:00:00.000Z' });
  await insertRecord(database, 'waterLog', { amountMl: 250, loggedAt: '2027-03-11T05:30:00.000Z' });

  const range = { firstDate: date, lastDate: date, timezone: 'America/Los_Angeles' };

  expect(sumWaterMl(await listWaterLogs(database, range))).toBe(expectedMl);
});
