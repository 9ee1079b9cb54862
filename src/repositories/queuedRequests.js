import { appendOutboxRow } from './outbox';
import { getRecord } from './records';
import { removeRecords, storeRecords } from './recordTables';
import { pickChangedFields } from '../domain/objects';

const storeOptimisticRecord = (transaction, { type, id, data }) =>
  data === null ? removeRecords(transaction, type, [id]) : storeRecords(transaction, type, [data]);

/**
 * Queues an API call in order with record changes. `operation` is its path in the API object,
 * such as 'teams.inviteMember', and `params` is its only argument.
 *
 * `records`, `[{ type, id, data }]`, is the expected outcome: each whole record, or null for a
 * removal. It is stored at once and reverted if the server refuses the call.
 */
export const queueRequest = async (transaction, { operation, params, records = [] }) => {
  const request = { changeId: transaction.generateId(), operation, params };
  if (records.length === 0) await appendOutboxRow(transaction, request);

  for (const { type, id, data } of records) {
    const previousData = await getRecord(transaction, type, id);

    await storeOptimisticRecord(transaction, { type, id, data });
    await appendOutboxRow(transaction, {
      ...request,
      type,
      id,
      isCreate: previousData === null,
      fields: data && pickChangedFields(previousData ?? {}, data),
      previousData,
    });
  }
};
