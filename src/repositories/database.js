import { getLocalState } from './localState';
import { applyMigrations } from './migrations';
import { createReadWriteQueue } from '../domain/readWriteQueue';

const createTransaction = ({ connection, userId, generateId, clockOffsetMs }) => ({
  userId,
  generateId,
  /** Server time minus device time. A new value takes effect when the transaction commits. */
  clockOffsetMs,
  /** Record types that the transaction wrote, plus 'outbox' and 'localState'. */
  changedTypes: new Set(),
  /** The edits that revert the transaction, in write order. */
  undoSteps: [],
  hasQueuedChanges: false,
  selectRows: (sql, params = []) => connection.getAllAsync(sql, params),
  execute: (sql, params = []) => connection.runAsync(sql, params),
});

/**
 * Opens and migrates the database file of one user.
 *
 * A transaction runs alone, because expo-sqlite fails overlapping transactions and shows a
 * concurrent read uncommitted rows. Inside `write`, use only the transaction: a call on the
 * database would wait for the transaction that made it.
 */
export const openUserDatabase = async ({ userId, openDatabase, generateId }) => {
  const { connection, deleteFile } = await openDatabase(`daytile-${userId}.db`);
  await connection.execAsync('PRAGMA journal_mode = WAL');
  await applyMigrations(connection);

  const { enqueueRead, enqueueWrite } = createReadWriteQueue();
  const listeners = new Set();
  const selectRows = (sql, params = []) => enqueueRead(() => connection.getAllAsync(sql, params));
  let clockOffsetMs = (await getLocalState({ selectRows }, 'clockOffsetMs')) ?? 0;

  const runTransaction = async (work) => {
    const transaction = createTransaction({ connection, userId, generateId, clockOffsetMs });
    let value;

    await connection.withTransactionAsync(async () => {
      value = await work(transaction);
    });

    clockOffsetMs = transaction.clockOffsetMs;
    const { changedTypes, hasQueuedChanges } = transaction;
    if (changedTypes.size > 0) {
      listeners.forEach((listener) => listener({ changedTypes, hasQueuedChanges }));
    }
    return value;
  };

  const subscribe = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  return {
    userId,
    selectRows,
    /** Runs `work(transaction)` atomically, then tells subscribers what changed. */
    write: (work) => enqueueWrite(() => runTransaction(work)),
    subscribe,
    close: () => enqueueWrite(() => connection.closeAsync()),
    /** Call it after `close`. */
    deleteFile: () => enqueueWrite(deleteFile),
  };
};
