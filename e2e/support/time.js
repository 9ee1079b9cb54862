const { setTimeout: sleep } = require('node:timers/promises');

const moment = require('moment-timezone');

/** The timezone of the test phones and of the demo data. */
const TIMEZONE = 'Europe/Berlin';

/** Returns the date `dayOffset` days from today as 'YYYY-MM-DD'. */
const getDate = (dayOffset = 0) => moment.tz(TIMEZONE).add(dayOffset, 'days').format('YYYY-MM-DD');

/** Returns the instant of `time`, 'HH:mm', on `date`. */
const getInstant = (time, date = getDate()) => moment.tz(`${date} ${time}`, TIMEZONE).toISOString();

/** Waits for the next day in `timezone` if this one ends within `durationMs`. */
const avoidMidnight = async (timezone, durationMs) => {
  const remainingMs = moment.tz(timezone).endOf('day').diff(moment());

  if (remainingMs < durationMs) await sleep(remainingMs + 1000);
};

module.exports = { avoidMidnight, getDate, getInstant, TIMEZONE };
