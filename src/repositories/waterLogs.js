import { createRecord, deleteRecord, selectRecords } from './records';
import { getDayRange } from '../domain/dates';

/** Returns the logs from `firstDate` to `lastDate` in the user's timezone, newest first. */
export const listWaterLogs = (source, { firstDate, lastDate, timezone }) =>
  selectRecords(
    source,
    `SELECT data FROM water_log
     WHERE deleted_at IS NULL AND logged_at >= ? AND logged_at < ?
     ORDER BY logged_at DESC`,
    [getDayRange(firstDate, timezone).start, getDayRange(lastDate, timezone).end],
  );

export const logWater = (transaction, amountMl, { now }) =>
  createRecord(transaction, 'waterLog', { amountMl, loggedAt: now });

export const deleteWaterLog = (transaction, id) => deleteRecord(transaction, 'waterLog', id);
