const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtemp, rm } = require('node:fs/promises');
const http = require('node:http');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const serveDirectory = require('serve-handler');

const { PREVIEW_DIRECTORY, SERVER_DIRECTORY } = require('./paths');

const HOST = '127.0.0.1';
const HEALTH_POLL_INTERVAL_MS = 100;

const listenOnFreePort = async (server) => {
  await once(server.listen(0, HOST), 'listening');
  return server.address().port;
};

const findFreePort = async () => {
  const server = http.createServer();
  const port = await listenOnFreePort(server);

  await once(server.close(), 'close');
  return port;
};

const isHealthy = (url) =>
  fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );

/** Starts the dev server on a new database. `environment` adds to its variables. */
const startApiServer = async ({ environment = {}, entryModule = 'dev.main' }) => {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'daytile-'));
  const port = await findFreePort();
  const url = `http://${HOST}:${port}`;
  const databaseUrl = `sqlite:///${path.join(dataDirectory, 'daytile.db')}`;

  const child = spawn(path.join(SERVER_DIRECTORY, '.venv/bin/python'), ['-m', entryModule], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST, PORT: port, DATABASE_URL: databaseUrl, ...environment },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(child, 'exit');
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  while (!(await isHealthy(url))) {
    if (child.exitCode !== null) throw new Error(`The dev server did not start:\n${errorOutput}`);
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }

  const stop = async () => {
    child.kill('SIGKILL');
    await exit;
    await rm(dataDirectory, { recursive: true });
  };
  return { url, stop };
};

const startPreviewServer = async () => {
  const server = http.createServer((request, response) =>
    serveDirectory(request, response, { public: PREVIEW_DIRECTORY }),
  );
  const port = await listenOnFreePort(server);

  return { url: `http://localhost:${port}`, stop: () => server.close() };
};

module.exports = { startApiServer, startPreviewServer };
