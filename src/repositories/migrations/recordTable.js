/**
 * Returns the SQL that creates a record table: the record as JSON in `data`, and one stored
 * column for each entry of `fieldsByColumn`, which SQLite keeps equal to that field.
 *
 * Released migrations call this function, so its output must never change.
 */
export const buildRecordTableSql = (table, fieldsByColumn = {}) => {
  const generatedColumns = Object.entries({ deleted_at: 'deletedAt', ...fieldsByColumn }).map(
    ([column, field]) => `${column} GENERATED ALWAYS AS (data ->> '$.${field}') STORED`,
  );

  return `CREATE TABLE ${table} (
    id TEXT PRIMARY KEY NOT NULL,
    ${generatedColumns.join(',\n')},
    search_text TEXT,
    data TEXT NOT NULL
  );`;
};
