import { buildServerRecord } from './testDatabase';

export const buildPage = (fields) => ({
  records: [],
  nextCursor: 0,
  hasMore: false,
  serverTime: new Date().toISOString(),
  ...fields,
});

export const acceptChanges = async (changes) => ({
  results: changes.map(({ changeId, id, fields }) => ({
    changeId,
    status: 'applied',
    data: buildServerRecord({ id, tags: [], title: '', ...fields }),
  })),
  serverTime: new Date().toISOString(),
});

/** An `api` of mocks that accept every change and have an empty feed. */
export const createStubSyncApi = () => ({
  connectFeed: jest.fn(() => () => {}),
  sync: {
    pushChanges: jest.fn(acceptChanges),
    pullRecords: jest.fn(async () => buildPage()),
  },
  teams: { createTeam: jest.fn(async () => {}) },
});
