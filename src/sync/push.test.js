import { pushNext } from './push';
import { countPendingChanges } from '../repositories/outbox';
import { queueRequest } from '../repositories/queuedRequests';
import { getRecord, updateRecord } from '../repositories/records';
import { ApiError } from '../services/api/ApiError';
import { acceptChanges, createStubSyncApi } from '../testing/stubSyncApi';
import {
  buildServerRecord,
  createTestDatabase,
  insertRecord,
  insertServerRecord,
} from '../testing/testDatabase';

let database;
let api;
let onChangeRejected;

const pushAll = async () => {
  while (await pushNext({ database, api, onChangeRejected }));
};

const createTask = (title, fields) => insertRecord(database, 'task', { title, ...fields });

const renameTask = (id, title) =>
  database.write((transaction) => updateRecord(transaction, 'task', id, { title }));

const queueTeamCreation = async () => {
  const team = buildServerRecord({ name: 'Book Club' });
  const records = [{ type: 'team', id: team.id, data: team }];

  await database.write((transaction) =>
    queueRequest(transaction, { operation: 'teams.createTeam', params: team, records }),
  );
  return team;
};

const listBatchSizes = () => api.sync.pushChanges.mock.calls.map(([changes]) => changes.length);

beforeEach(async () => {
  database = await createTestDatabase();
  api = createStubSyncApi();
  onChangeRejected = jest.fn();
});

test('501 changes go out as batches of 500 and 1', async () => {
  for (let index = 0; index < 501; index += 1) await createTask(`Task ${index}`);

  await pushAll();

  expect(listBatchSizes()).toEqual([500, 1]);
});

test('long notes split a batch by size', async () => {
  for (let index = 0; index < 100; index += 1)
    await createTask('Task', { notes: 'x'.repeat(10_000) });

  await pushAll();

  expect(listBatchSizes()).toHaveLength(2);
});

test.each([
  [null, 'network_unavailable'],
  [401, 'invalid_token'],
  [408, 'timeout'],
  [429, 'rate_limited'],
  [503, 'unavailable'],
  [403, 'unexpected_response'],
])('a failure with status %s and code %s keeps the queue', async (status, code) => {
  await createTask('Report');
  api.sync.pushChanges.mockRejectedValue(new ApiError({ status, code }));

  await expect(pushAll()).rejects.toMatchObject({ code });

  expect(await countPendingChanges(database)).toBe(1);
});

describe('a rejected change', () => {
  let task;

  beforeEach(async () => {
    task = await insertServerRecord(database, 'task', { title: 'Original', tags: [] });
    await renameTask(task.id, 'Renamed');
    api.sync.pushChanges.mockImplementation(async ([{ changeId }]) => ({
      results: [{ changeId, status: 'rejected', code: 'forbidden', data: task }],
      serverTime: new Date().toISOString(),
    }));
    await pushAll();
  });

  test("reverts to the server's version", async () => {
    expect((await getRecord(database, 'task', task.id)).title).toBe('Original');
  });

  test('is reported with its code', () => {
    expect(onChangeRejected).toHaveBeenCalledWith({ code: 'forbidden' });
  });
});

test('a batch that is refused as a whole loses only the change that caused it', async () => {
  const tasks = [await createTask('First'), await createTask('Invalid'), await createTask('Third')];
  api.sync.pushChanges.mockImplementation(async (changes) => {
    const isInvalid = changes.some(({ fields }) => fields.title === 'Invalid');
    if (isInvalid) throw new ApiError({ status: 422, code: 'validation_failed' });
    return acceptChanges(changes);
  });

  await pushAll();

  const storedTasks = await Promise.all(tasks.map(({ id }) => getRecord(database, 'task', id)));
  expect(storedTasks.map((task) => task?.title)).toEqual(['First', undefined, 'Third']);
});

test('an edit made during a push survives its result', async () => {
  const { id } = await createTask('First');
  api.sync.pushChanges.mockImplementationOnce(async (changes) => {
    await renameTask(id, 'Second');
    return acceptChanges(changes);
  });

  await pushNext({ database, api, onChangeRejected });

  expect((await getRecord(database, 'task', id)).title).toBe('Second');
});

test('a queued request separates the changes before and after it', async () => {
  await createTask('Before');
  await queueTeamCreation();
  await createTask('After');

  await pushAll();

  const [firstPushOrder, secondPushOrder] = api.sync.pushChanges.mock.invocationCallOrder;
  const [requestOrder] = api.teams.createTeam.mock.invocationCallOrder;
  expect(requestOrder).toBeGreaterThan(firstPushOrder);
  expect(requestOrder).toBeLessThan(secondPushOrder);
});

test('a refused request restores the previous data', async () => {
  const team = await queueTeamCreation();
  api.teams.createTeam.mockRejectedValue(new ApiError({ status: 403, code: 'team_limit_reached' }));

  await pushAll();

  expect(await getRecord(database, 'team', team.id)).toBeNull();
});

test('a request that is refused for its rate does not hold back later changes', async () => {
  await queueTeamCreation();
  await createTask('After');
  api.teams.createTeam.mockRejectedValue(new ApiError({ status: 403, code: 'rate_limited' }));

  await pushAll();

  expect(await countPendingChanges(database)).toBe(0);
});
