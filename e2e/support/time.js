const moment = require('moment-timezone');

/** The timezone of the test phones and of the demo data. */
const TIMEZONE = 'Europe/Berlin';

/** Returns the date `dayOffset` days from today as 'YYYY-MM-DD'. */
const getDate = (dayOffset = 0) => moment.tz(TIMEZONE).add(dayOffset, 'days').format('YYYY-MM-DD');

/** Returns the instant of `time`, 'HH:mm', on `date`. */
const getInstant = (time, date = getDate()) => moment.tz(`${date} ${time}`, TIMEZONE).toISOString();

module.exports = { getDate, getInstant, TIMEZONE };
