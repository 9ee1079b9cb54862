import { loadThread, storeUnsentMessage } from './chatMessages';
import { insertChatMessage } from '../testing/chatFixtures';
import { createTestDatabase } from '../testing/testDatabase';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const storeUnsent = (message) =>
  database.write((transaction) => storeUnsentMessage(transaction, message));

test('a page holds the newest messages first', async () => {
  for (const day of ['02', '03', '01']) {
    await insertChatMessage(database, { text: day, createdAt: `2027-01-${day}T09:00:00.000Z` });
  }

  expect(await loadThread(database, 2)).toMatchObject({
    messages: [{ text: '03' }, { text: '02' }],
    hasOlderMessages: true,
  });
});

test('a page is read from the index, without a sort', async () => {
  const selectRows = jest.fn(database.selectRows);
  await loadThread({ selectRows }, 30);
  const [sql, params] = selectRows.mock.calls[0];

  expect(await database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, params)).toMatchObject([
    { detail: 'SCAN chat_message USING INDEX chat_message_by_time' },
  ]);
});

test('a retried message is listed once, as the newest', async () => {
  for (const id of ['first', 'second', 'first']) await storeUnsent({ id, text: 'Hello' });

  const { unsentMessages } = await loadThread(database, 30);

  expect(unsentMessages.map(({ id }) => id)).toEqual(['first', 'second']);
});

test('a message whose response was lost is no longer unsent once it is pulled', async () => {
  await storeUnsent({ id: 'first', text: 'Hello' });

  await insertChatMessage(database, { id: 'first', role: 'user', text: 'Hello' });

  expect((await loadThread(database, 30)).unsentMessages).toEqual([]);
});
