/** Returns a function that runs asynchronous jobs one at a time, in call order. */
export const createSerialQueue = () => {
  let lastJob = Promise.resolve();

  return (job) => {
    const result = lastJob.then(job);
    // The caller receives the rejection through `result`; the queue only needs to advance.
    lastJob = result.catch(() => {});
    return result;
  };
};
