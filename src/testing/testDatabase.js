import { randomUUID } from 'node:crypto';

import { createDatabaseOpener } from './sqlJsDatabase';
import { openUserDatabase } from '../repositories/database';
import { createRecord } from '../repositories/records';
import { storeServerRecords } from '../repositories/serverRecords';

export const TEST_USER_ID = '11111111-1111-4111-8111-111111111111';

const SERVER_RECORD_TIME = '2026-01-01T00:00:00.000Z';

/** Returns `fields` with an id and the timestamps that the server adds to every record. */
export const buildServerRecord = (fields) => ({
  id: randomUUID(),
  createdAt: SERVER_RECORD_TIME,
  updatedAt: SERVER_RECORD_TIME,
  deletedAt: null,
  ...fields,
});

export const buildUser = (fields) =>
  buildServerRecord({
    id: TEST_USER_ID,
    email: 'maya@example.com',
    avatarUrl: null,
    needsEmailConfirmation: false,
    displayName: 'Maya Lindqvist',
    waterGoalMl: 2000,
    waterReminderMin: 120,
    focusMin: 25,
    wakeHour: 7,
    sleepHour: 23,
    timezone: 'UTC',
    onboardedAt: SERVER_RECORD_TIME,
    ...fields,
  });

/** Stores a record as if it had been pulled, so that nothing is queued. */
export const insertServerRecord = async (database, type, fields) => {
  const data = buildServerRecord(fields);
  await database.write((transaction) =>
    storeServerRecords(transaction, [{ type, id: data.id, data }]),
  );
  return data;
};

/** Creates a record as a user's edit would, with defaults and an outbox row. */
export const insertRecord = (database, type, fields) =>
  database.write((transaction) => createRecord(transaction, type, fields));

/** Returns a migrated in-memory database that holds one user record. */
export const createTestDatabase = async ({ user, openDatabase = createDatabaseOpener() } = {}) => {
  const userRecord = buildUser(user);
  const database = await openUserDatabase({
    userId: userRecord.id,
    openDatabase,
    generateId: randomUUID,
  });

  await insertServerRecord(database, 'user', userRecord);
  return database;
};
