import { randomUUID } from 'node:crypto';

import { createDatabaseOpener } from './sqlJsDatabase';
import { createFakeAppleAuth } from '../../dev/fakeAppleAuth';
import { createFakeAuthApi } from '../../dev/fakeAuthApi';
import { createFakeBilling } from '../../dev/fakeBilling';
import FakeDateTimePicker from '../../dev/FakeDateTimePicker';
import { createFakeNotifications } from '../../dev/fakeNotifications';
import { createFakePush } from '../../dev/fakePush';
import { createFakeTokenStorage } from '../../dev/fakeTokenStorage';
import { createApi } from '../services/api/createApi';

/** The feed is empty, and a push is never answered, so that a test can inspect the outbox. */
const SYNC_ROUTES = {
  'GET /sync': () => ({
    data: { records: [], nextCursor: 0, hasMore: false, serverTime: new Date().toISOString() },
  }),
  'POST /sync': () => new Promise(() => {}),
};

/** Returns the services of one simulated phone, and the fake server that they talk to. */
export const createTestServices = () => {
  const server = createFakeAuthApi({ generateId: randomUUID });
  Object.assign(server.routes, SYNC_ROUTES);

  const tokenStorage = createFakeTokenStorage();
  const api = {
    ...createApi({ baseUrl: 'https://api.example.com', tokenStorage, adapter: server.adapter }),
    connectFeed: () => () => {},
  };

  const services = {
    api,
    appleAuth: createFakeAppleAuth(),
    avatarPicker: {},
    billing: createFakeBilling(api),
    DateTimePicker: FakeDateTimePicker,
    fileExport: { shareJson: jest.fn(), deleteFiles: jest.fn() },
    generateId: randomUUID,
    notifications: createFakeNotifications(),
    openDatabase: createDatabaseOpener(),
    pushGateway: createFakePush(),
    tokenStorage,
  };
  return { server, services };
};
