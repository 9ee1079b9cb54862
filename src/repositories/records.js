/** Reads and edits of synced records. Each edit stores the record and queues its change. */
import { appendOutboxRow, CHANGE_OPERATION } from './outbox';
import { storeRecords } from './recordTables';
import { addDependentFields, listWritableFields, RECORD_TYPES } from './recordTypes';
import { addMilliseconds } from '../domain/dates';
import { listChangedFields, pickFields } from '../domain/objects';

/** `sql` must select the column `data`. */
export const selectRecords = async (source, sql, params) => {
  const rows = await source.selectRows(sql, params);
  return rows.map((row) => JSON.parse(row.data));
};

/** Returns the record, a deleted one too, or null. */
export const getRecord = async (source, type, id) => {
  const sql = `SELECT data FROM ${RECORD_TYPES[type].table} WHERE id = ?`;
  const [record = null] = await selectRecords(source, sql, [id]);
  return record;
};

/** Returns the estimated server time, kept later than the version of the record being edited. */
const getEditTime = (transaction, previousRecord) => {
  const serverNow = new Date(Date.now() + transaction.clockOffsetMs).toISOString();
  if (previousRecord === null || serverNow > previousRecord.updatedAt) return serverNow;

  return addMilliseconds(previousRecord.updatedAt, 1);
};

const saveChange = async (transaction, { type, record, previousRecord, fieldNames, isCreate }) => {
  await storeRecords(transaction, type, [record]);
  await appendOutboxRow(transaction, {
    changeId: transaction.generateId(),
    operation: CHANGE_OPERATION,
    type,
    id: record.id,
    isCreate,
    fields: pickFields(record, fieldNames),
    updatedAt: record.updatedAt,
    previousData: previousRecord,
  });
};

const pickWritableFields = (type, fields) => {
  const fieldNames = listWritableFields(type).filter((name) => fields[name] !== undefined);
  return pickFields(fields, fieldNames);
};

/** Fills defaults and ignores server-owned `fields`. `fields.id` is optional. */
export const createRecord = async (transaction, type, fields) => {
  const { defaults, predictServerFields } = RECORD_TYPES[type];
  const previousRecord = fields.id ? await getRecord(transaction, type, fields.id) : null;
  const editTime = getEditTime(transaction, previousRecord);
  const record = {
    id: fields.id ?? transaction.generateId(),
    ...predictServerFields?.(transaction.userId),
    ...defaults,
    ...pickWritableFields(type, fields),
    createdAt: editTime,
    updatedAt: editTime,
    deletedAt: null,
  };

  const fieldNames = [...listWritableFields(type), 'deletedAt'];
  await saveChange(transaction, { type, record, previousRecord, fieldNames, isCreate: true });
  transaction.undoSteps.push({ type, id: record.id, fields: {}, isDeleted: true });
  return record;
};

/** `isDeleted` is true or false to write `deletedAt`, and undefined to leave it alone. */
const editRecord = async (transaction, { type, id, fields, isDeleted }) => {
  const previousRecord = await getRecord(transaction, type, id);
  if (previousRecord === null) throw new Error(`No ${type} record has id=${id}`);

  const writesDeletedAt = isDeleted !== undefined;
  const wasDeleted = Boolean(previousRecord.deletedAt);
  const changes = pickWritableFields(type, fields);
  const changedNames = addDependentFields(type, listChangedFields(previousRecord, changes));
  const changesDeletion = writesDeletedAt && isDeleted !== wasDeleted;
  if (changedNames.length === 0 && !changesDeletion) return previousRecord;

  const editTime = getEditTime(transaction, previousRecord);
  const record = { ...previousRecord, ...changes, updatedAt: editTime };
  if (writesDeletedAt) record.deletedAt = isDeleted ? editTime : null;

  const fieldNames = writesDeletedAt ? [...changedNames, 'deletedAt'] : changedNames;
  await saveChange(transaction, { type, record, previousRecord, fieldNames, isCreate: false });
  transaction.undoSteps.push({
    type,
    id,
    fields: pickFields(previousRecord, changedNames),
    isDeleted: writesDeletedAt ? wasDeleted : undefined,
  });
  return record;
};

/**
 * Queues the fields of `changes` that differ, with their dependent fields. A user's edit also
 * restores a deleted record; a write with `isDerived` leaves `deletedAt` alone.
 */
export const updateRecord = (transaction, type, id, changes, { isDerived = false } = {}) =>
  editRecord(transaction, { type, id, fields: changes, isDeleted: isDerived ? undefined : false });

export const deleteRecord = (transaction, type, id) =>
  editRecord(transaction, { type, id, fields: {}, isDeleted: true });

/**
 * For a record with a deterministic id. A second create would lose to any earlier edit on the
 * server, so an existing record, a deleted one too, is edited instead.
 */
export const upsertRecord = async (transaction, type, fields) => {
  const existingRecord = await getRecord(transaction, type, fields.id);
  if (existingRecord === null) return createRecord(transaction, type, fields);

  return updateRecord(transaction, type, fields.id, fields);
};

/** Reverts the `undoSteps` of an earlier transaction through new edits. */
export const revertEdits = async (transaction, undoSteps) => {
  for (const step of [...undoSteps].reverse()) {
    const isStillStored = (await getRecord(transaction, step.type, step.id)) !== null;
    if (isStillStored) await editRecord(transaction, step);
  }
};
