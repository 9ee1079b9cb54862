import { measureClockOffset, updateClockOffset } from './clockOffset';
import {
  CHANGE_OPERATION,
  listOldestOutboxRows,
  listOutboxRowsOfChange,
  removeOutboxRows,
} from '../repositories/outbox';
import { storeServerRecords } from '../repositories/serverRecords';
import { UNEXPECTED_RESPONSE_CODE } from '../services/api/ApiError';

const MAX_BATCH_CHANGE_COUNT = 500;

/** A character takes at most 3 bytes of UTF-8, so a batch stays under the 10 MB body limit. */
const MAX_BATCH_CHARACTER_COUNT = 900_000;

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Only the server's own answer can drop a change; a proxy's or a captive portal's cannot. */
const isRefusal = ({ status, code }) =>
  status >= 400 &&
  status < 500 &&
  !RETRYABLE_CLIENT_STATUSES.includes(status) &&
  code !== UNEXPECTED_RESPONSE_CODE;

const toChange = ({ changeId, type, id, isCreate, fields, updatedAt }) => ({
  changeId,
  type,
  id,
  isCreate,
  fields,
  updatedAt,
});

/** Returns the leading record changes of `rows` that fit into one request. */
const takeBatch = (rows) => {
  const batch = [];
  let characterCount = 0;

  for (const row of rows) {
    characterCount += JSON.stringify(toChange(row)).length;
    const isFull = batch.length > 0 && characterCount > MAX_BATCH_CHARACTER_COUNT;
    if (isFull || row.operation !== CHANGE_OPERATION) break;
    batch.push(row);
  }
  return batch;
};

const dropRefusedRows = async ({ database, onChangeRejected }, rows, error) => {
  const previousRecords = rows
    .filter(({ type }) => type !== null)
    .map(({ type, id, previousData }) => ({ type, id, data: previousData }));

  await database.write(async (transaction) => {
    await removeOutboxRows(transaction, [rows[0].changeId]);
    await storeServerRecords(transaction, previousRecords);
  });
  onChangeRejected({ code: error.code });
};

const storeResults = async ({ database, onChangeRejected }, rows, { response, offsetRange }) => {
  const rowsByChangeId = new Map(rows.map((row) => [row.changeId, row]));
  const changeIds = response.results.map(({ changeId }) => changeId);
  const records = response.results.map(({ changeId, data }) => {
    const { type, id } = rowsByChangeId.get(changeId);
    return { type, id, data };
  });

  await database.write(async (transaction) => {
    await removeOutboxRows(transaction, changeIds);
    await storeServerRecords(transaction, records);
    await updateClockOffset(transaction, offsetRange);
  });

  // Later changes to a refused record fail for the same cause, so the first code explains them.
  const rejection = response.results.find(({ status }) => status === 'rejected');
  if (rejection) onChangeRejected({ code: rejection.code });
};

/** If the request as a whole is refused, halving it isolates the change that caused that. */
const pushBatch = async (context, rows) => {
  try {
    const answer = await measureClockOffset(() => context.api.sync.pushChanges(rows.map(toChange)));
    await storeResults(context, rows, answer);
  } catch (error) {
    const isSplittable = rows.length > 1 && (isRefusal(error) || error.status === 413);
    if (isSplittable) return pushBatch(context, rows.slice(0, Math.ceil(rows.length / 2)));
    if (!isRefusal(error)) throw error;

    await dropRefusedRows(context, rows, error);
  }
};

const sendQueuedRequest = async (context, { changeId, operation, params }) => {
  const { api, database } = context;
  const [resourceName, callName] = operation.split('.');

  try {
    await api[resourceName][callName](params);
    await database.write((transaction) => removeOutboxRows(transaction, [changeId]));
  } catch (error) {
    if (!isRefusal(error)) throw error;
    await dropRefusedRows(context, await listOutboxRowsOfChange(database, changeId), error);
  }
};

/**
 * Sends the oldest request or batch of changes in the outbox. Returns false if the outbox is
 * empty. A retryable failure rejects and leaves the outbox as it was.
 */
export const pushNext = async (context) => {
  const rows = await listOldestOutboxRows(context.database, MAX_BATCH_CHANGE_COUNT);
  if (rows.length === 0) return false;

  if (rows[0].operation === CHANGE_OPERATION) await pushBatch(context, takeBatch(rows));
  else await sendQueuedRequest(context, rows[0]);
  return true;
};
