import { insertRecord } from './testDatabase';
import { listEventOccurrences } from '../repositories/events';

const DEFAULT_DATE = '2027-01-12';

/** Returns the instant of `time`, 'HH:mm' in UTC. */
export const toTestInstant = (time, date = DEFAULT_DATE) => `${date}T${time}:00.000Z`;

export const buildTimes = (startTime, endTime, date) => ({
  start: toTestInstant(startTime, date),
  end: toTestInstant(endTime, date),
});

export const buildBlock = (startTime, endTime, date) => ({
  blockStart: toTestInstant(startTime, date),
  blockEnd: toTestInstant(endTime, date),
});

export const insertEvent = (database, fields) =>
  insertRecord(database, 'event', { title: 'Review', ...buildTimes('11:00', '12:00'), ...fields });

export const insertDueTask = (database, fields) =>
  insertRecord(database, 'task', { title: 'Report', dueDate: DEFAULT_DATE, ...fields });

export const listOccurrencesOn = (database, date = DEFAULT_DATE) =>
  listEventOccurrences(database, { firstDate: date, lastDate: date, timezone: 'UTC' });
