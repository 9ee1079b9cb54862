/** Row-level access to the record tables. Nothing here queues a change for the server. */
import { RECORD_TYPES } from './recordTypes';

const execute = async (transaction, type, sql, params) => {
  const { changes } = await transaction.execute(sql, params);
  if (changes > 0) transaction.changedTypes.add(type);
};

/** Inserts or replaces `records` in one statement. An identical row counts as unchanged. */
export const storeRecords = async (transaction, type, records) => {
  if (records.length === 0) return;

  const { table, getSearchText } = RECORD_TYPES[type];
  const rows = records.map((record) => [record.id, record, getSearchText?.(record)]);

  await execute(
    transaction,
    type,
    `INSERT INTO ${table} (id, data, search_text)
     SELECT value ->> 0, value -> 1, value ->> 2 FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET data = excluded.data, search_text = excluded.search_text
     WHERE data <> excluded.data`,
    [JSON.stringify(rows)],
  );
};

export const removeRecords = async (transaction, type, ids) => {
  if (ids.length === 0) return;

  await execute(
    transaction,
    type,
    `DELETE FROM ${RECORD_TYPES[type].table} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
};
