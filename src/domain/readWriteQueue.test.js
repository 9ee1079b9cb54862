import { setImmediate as flushPromises } from 'node:timers/promises';

import { createReadWriteQueue } from './readWriteQueue';

/** Returns a job that stays pending until `job.resolve()`. */
const createPendingJob = () => {
  const job = jest.fn(() => new Promise((resolve) => Object.assign(job, { resolve })));
  return job;
};

test('a read starts while an earlier read is running', async () => {
  const { enqueueRead } = createReadWriteQueue();

  enqueueRead(createPendingJob());

  await expect(enqueueRead(() => 'rows')).resolves.toBe('rows');
});

test('a write waits for every earlier read', async () => {
  const { enqueueRead, enqueueWrite } = createReadWriteQueue();
  const slowRead = createPendingJob();
  const write = jest.fn();

  enqueueRead(slowRead);
  enqueueRead(() => 'rows');
  const result = enqueueWrite(write);
  await flushPromises();
  expect(write).not.toHaveBeenCalled();

  slowRead.resolve();
  await result;
  expect(write).toHaveBeenCalled();
});

test.each(['enqueueRead', 'enqueueWrite'])('%s waits for an earlier write', async (name) => {
  const queue = createReadWriteQueue();
  const write = createPendingJob();
  const laterJob = jest.fn();

  queue.enqueueWrite(write);
  const result = queue[name](laterJob);
  await flushPromises();
  expect(laterJob).not.toHaveBeenCalled();

  write.resolve();
  await result;
  expect(laterJob).toHaveBeenCalled();
});

test.each(['enqueueRead', 'enqueueWrite'])(
  'a failure in %s rejects only that job',
  async (name) => {
    const queue = createReadWriteQueue();

    const failure = queue[name](() => Promise.reject(new Error('disk full')));
    const laterResults = [queue.enqueueRead(() => 'read'), queue.enqueueWrite(() => 'written')];

    await expect(failure).rejects.toThrow('disk full');
    await expect(Promise.all(laterResults)).resolves.toEqual(['read', 'written']);
  },
);
