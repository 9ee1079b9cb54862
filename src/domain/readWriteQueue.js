const ignoreOutcome = () => {};

/**
 * Orders asynchronous jobs by call order. Consecutive reads overlap; a write runs alone, after
 * every earlier job. Both functions return the promise of their job.
 */
export const createReadWriteQueue = () => {
  let lastWrite = Promise.resolve();
  let earlierJobs = Promise.resolve();

  const enqueueRead = (job) => {
    const result = lastWrite.then(job);
    earlierJobs = Promise.allSettled([earlierJobs, result]).then(ignoreOutcome);
    return result;
  };

  const enqueueWrite = (job) => {
    const result = earlierJobs.then(job);
    lastWrite = result.then(ignoreOutcome, ignoreOutcome);
    earlierJobs = lastWrite;
    return result;
  };

  return { enqueueRead, enqueueWrite };
};
