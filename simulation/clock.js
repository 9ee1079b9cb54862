import { MS_PER_MINUTE } from '../src/domain/dates';

const START_TIME = '2027-03-10T10:00:00.000Z';

/**
 * The true time of a simulation, which the server shares. Phones act one at a time, and `runAs`
 * makes `Date.now` show the acting phone's skewed clock.
 */
export const createClock = () => {
  let trueTimeMs = Date.parse(START_TIME);

  const runAs = async (phone, work) => {
    const previousNow = Date.now;
    Date.now = () => trueTimeMs + phone.skewMin * MS_PER_MINUTE;
    try {
      return await work();
    } finally {
      Date.now = previousNow;
    }
  };

  return {
    runAs,
    getTrueTime: () => new Date(trueTimeMs).toISOString(),
    advanceMinutes: (minuteCount) => {
      trueTimeMs += minuteCount * MS_PER_MINUTE;
    },
  };
};
