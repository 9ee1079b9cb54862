import { createSyncEngine, POLL_INTERVAL_MS, SYNC_DELAY_MS } from './syncEngine';
import { countPendingChanges } from '../repositories/outbox';
import { getPullCursor } from '../repositories/syncState';
import { ApiError } from '../services/api/ApiError';
import { acceptChanges, buildPage, createStubSyncApi } from '../testing/stubSyncApi';
import { createTestDatabase, insertRecord } from '../testing/testDatabase';

const HOUR_MS = 3_600_000;

let database;
let api;
let engine;

const getFeedHandlers = () => api.connectFeed.mock.calls[0][0];

const startAndSettle = async () => {
  engine.start();
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
};

const connectSocket = async () => {
  getFeedHandlers().onConnectionChange(true);
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
  api.sync.pullRecords.mockClear();
};

beforeEach(async () => {
  database = await createTestDatabase();
  jest.useFakeTimers({ now: new Date('2027-03-10T10:00:00.000Z') });
  api = createStubSyncApi();
  engine = createSyncEngine({
    database,
    api,
    onStatusChange: jest.fn(),
    onPagePulled: jest.fn(),
    onChangeRejected: jest.fn(),
  });
});

afterEach(() => {
  engine.stop();
  jest.useRealTimers();
});

test('a pull follows the cursor through every page', async () => {
  api.sync.pullRecords
    .mockResolvedValueOnce(buildPage({ nextCursor: 10, hasMore: true }))
    .mockResolvedValueOnce(buildPage({ nextCursor: 20 }));

  await engine.syncNow();

  expect(api.sync.pullRecords.mock.calls).toEqual([[0], [10]]);
  expect(await getPullCursor(database)).toBe(20);
});

test("edits after a sync are dated by the server's clock", async () => {
  api.sync.pullRecords.mockResolvedValue(buildPage({ serverTime: '2027-03-10T11:00:00.000Z' }));
  await engine.syncNow();

  const task = await insertRecord(database, 'task', { title: 'Report' });

  expect(task.updatedAt).toBe('2027-03-10T11:00:00.000Z');
});

test('a slow response does not shift a correct clock', async () => {
  api.sync.pullRecords.mockImplementation(async () => {
    const page = buildPage();
    jest.setSystemTime(Date.now() + HOUR_MS);
    return page;
  });
  await engine.syncNow();

  const task = await insertRecord(database, 'task', { title: 'Report' });

  expect(task.updatedAt).toBe(new Date().toISOString());
});

describe('two queued tasks during a timeout and three hours of 503', () => {
  beforeEach(async () => {
    await insertRecord(database, 'task', { title: 'First' });
    await insertRecord(database, 'task', { title: 'Second' });
    api.sync.pushChanges
      .mockRejectedValueOnce(new ApiError({ status: null, code: 'network_unavailable' }))
      .mockRejectedValue(new ApiError({ status: 503, code: 'unexpected_response' }));
    engine.start();
    await jest.advanceTimersByTimeAsync(3 * HOUR_MS);
  });

  test('stay stored', async () => {
    expect(await database.selectRows('SELECT id FROM task')).toHaveLength(2);
  });

  test('are retried with backoff', () => {
    expect(api.sync.pushChanges.mock.calls.length).toBeLessThan(100);
  });

  test('upload afterwards', async () => {
    api.sync.pushChanges.mockImplementation(acceptChanges);

    await jest.advanceTimersByTimeAsync(HOUR_MS / 10);

    expect(await countPendingChanges(database)).toBe(0);
  });
});

test('only one request is in flight', async () => {
  api.sync.pullRecords.mockReturnValue(new Promise(() => {}));

  await startAndSettle();
  engine.syncNow();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(api.sync.pullRecords).toHaveBeenCalledTimes(1);
});

test('a rate-limited push does not hold back the pull', async () => {
  await insertRecord(database, 'task', { title: 'Report' });
  api.sync.pushChanges.mockRejectedValue(new ApiError({ status: 429, code: 'rate_limited' }));

  await engine.syncNow();

  expect(api.sync.pullRecords).toHaveBeenCalled();
});

test('a socket announcement starts a pull', async () => {
  await startAndSettle();
  await connectSocket();

  getFeedHandlers().onFeedChange();
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);

  expect(api.sync.pullRecords).toHaveBeenCalledTimes(1);
});

test('the engine does not poll while the socket is connected', async () => {
  await startAndSettle();
  await connectSocket();

  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(api.sync.pullRecords).not.toHaveBeenCalled();
});

test('the engine polls after the socket drops', async () => {
  await startAndSettle();
  await connectSocket();

  getFeedHandlers().onConnectionChange(false);
  await jest.advanceTimersByTimeAsync(2 * POLL_INTERVAL_MS);

  expect(api.sync.pullRecords).toHaveBeenCalledTimes(2);
});

test('a stopped engine sends nothing', async () => {
  await insertRecord(database, 'task', { title: 'Report' });
  engine.stop();

  await engine.syncNow();

  expect(api.sync.pushChanges).not.toHaveBeenCalled();
});
