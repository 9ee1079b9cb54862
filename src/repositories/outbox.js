/**
 * The ordered queue of everything that the server has not yet answered.
 *
 * A row is either a record change for POST /sync, or one record's share of a queued API request,
 * whose rows have the same `changeId`. `fields` is what the row applies on top of the server's
 * version of the record (null removes it), and `previousData` is what a refusal restores.
 */

export const CHANGE_OPERATION = 'sync.change';

const parseOutboxRow = (row) => ({
  changeId: row.change_id,
  operation: row.operation,
  params: JSON.parse(row.params),
  type: row.record_type,
  id: row.record_id,
  isCreate: row.is_create === 1,
  fields: JSON.parse(row.fields),
  updatedAt: row.updated_at,
  previousData: JSON.parse(row.previous_data),
});

const selectOutboxRows = async (source, clause, params) => {
  const rows = await source.selectRows(`SELECT * FROM outbox ${clause}`, params);
  return rows.map(parseOutboxRow);
};

export const appendOutboxRow = async (transaction, row) => {
  await transaction.execute(
    `INSERT INTO outbox (change_id, operation, params, record_type, record_id, is_create, fields,
                         updated_at, previous_data)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      row.changeId,
      row.operation,
      JSON.stringify(row.params ?? null),
      row.type ?? null,
      row.id ?? null,
      row.isCreate ? 1 : 0,
      JSON.stringify(row.fields ?? null),
      row.updatedAt ?? null,
      JSON.stringify(row.previousData ?? null),
    ],
  );
  transaction.changedTypes.add('outbox');
  transaction.hasQueuedChanges = true;
};

export const listOldestOutboxRows = (source, limit) =>
  selectOutboxRows(source, 'ORDER BY sequence LIMIT ?', [limit]);

export const listOutboxRowsOfChange = (source, changeId) =>
  selectOutboxRows(source, 'WHERE change_id = ? ORDER BY sequence', [changeId]);

export const listOutboxRowsOfRecords = (source, type, ids) =>
  selectOutboxRows(
    source,
    'WHERE record_type = ? AND record_id IN (SELECT value FROM json_each(?)) ORDER BY sequence',
    [type, JSON.stringify(ids)],
  );

export const setPreviousData = (transaction, { type, id, data }) =>
  transaction.execute(
    'UPDATE outbox SET previous_data = ? WHERE record_type = ? AND record_id = ?',
    [JSON.stringify(data), type, id],
  );

export const removeOutboxRows = async (transaction, changeIds) => {
  await transaction.execute(
    'DELETE FROM outbox WHERE change_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(changeIds)],
  );
  transaction.changedTypes.add('outbox');
};

export const countPendingChanges = async (source) => {
  const [row] = await source.selectRows('SELECT COUNT(DISTINCT change_id) AS total FROM outbox');
  return row.total;
};

export const listPendingIds = async (source, type) => {
  const rows = await source.selectRows(
    'SELECT DISTINCT record_id FROM outbox WHERE record_type = ?',
    [type],
  );
  return rows.map((row) => row.record_id);
};
