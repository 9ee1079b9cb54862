import { startApiServer } from '../e2e/support/servers';

/** Starts the real server before the file's tests and stops it after them. Returns `{ url }`. */
export const setUpServer = () => {
  const server = {};

  beforeAll(async () => {
    Object.assign(server, await startApiServer({ entryModule: 'dev.simulation_server' }));
  });
  afterAll(() => server.stop());

  return server;
};
