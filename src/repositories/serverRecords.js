import { listOutboxRowsOfRecords, setPreviousData } from './outbox';
import { removeRecords, storeRecords } from './recordTables';
import { isKnownRecordType } from './recordTypes';
import { groupItems } from '../domain/objects';

const applyPendingRow = (data, row) => {
  if (data === null || row.fields === null) return null;

  const isLater = row.updatedAt !== null && row.updatedAt > data.updatedAt;
  return { ...data, ...row.fields, updatedAt: isLater ? row.updatedAt : data.updatedAt };
};

const storeRecordsOfType = async (transaction, type, serverRecords) => {
  // A push answers each change of a record separately; the last answer is the current one.
  const dataById = new Map(serverRecords.map(({ id, data }) => [id, data]));
  const pendingRows = await listOutboxRowsOfRecords(transaction, type, [...dataById.keys()]);

  for (const [id, rows] of groupItems(pendingRows, (row) => row.id)) {
    const data = dataById.get(id);
    await setPreviousData(transaction, { type, id, data });

    const awaitsCreation = data === null && rows.some((row) => row.isCreate);
    if (awaitsCreation) dataById.delete(id);
    else dataById.set(id, rows.reduce(applyPendingRow, data));
  }

  const records = [...dataById.values()].filter((data) => data !== null);
  const removedIds = [...dataById.keys()].filter((id) => dataById.get(id) === null);
  await storeRecords(transaction, type, records);
  await removeRecords(transaction, type, removedIds);
};

/**
 * Stores the server's version of records, `[{ type, id, data }]`, with pending edits on top.
 * `data: null` removes a record unless its create is pending. Unknown types are ignored.
 */
export const storeServerRecords = async (transaction, serverRecords) => {
  for (const [type, records] of groupItems(serverRecords, (record) => record.type)) {
    if (isKnownRecordType(type)) await storeRecordsOfType(transaction, type, records);
  }
};
