/** Values that belong to this device and never sync: the pull cursor, read markers, caches. */

export const getLocalState = async (source, key) => {
  const [row] = await source.selectRows('SELECT value FROM local_state WHERE key = ?', [key]);
  return row ? JSON.parse(row.value) : null;
};

/** Writes without notifying subscribers, for values that no query reads. */
export const storeLocalState = (transaction, key, value) =>
  transaction.execute('INSERT OR REPLACE INTO local_state (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);

/** Writes and refetches the queries that list the type 'localState'. */
export const setLocalState = async (transaction, key, value) => {
  await storeLocalState(transaction, key, value);
  transaction.changedTypes.add('localState');
};
