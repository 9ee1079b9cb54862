import { applyMigrations, MIGRATIONS } from '.';
import { createDatabaseOpener } from '../../testing/sqlJsDatabase';
import { buildServerRecord } from '../../testing/testDatabase';

const openConnection = async () => (await createDatabaseOpener()('test.db')).connection;

const listRecordTables = async (connection) => {
  const rows = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND sql LIKE '%search_text%'",
    [],
  );
  return rows.map(({ name }) => name);
};

const populateDatabase = async (connection) => {
  const record = buildServerRecord({
    title: 'Report',
    tags: ['work'],
    habitId: 'h',
    date: '2027-01-12',
  });

  for (const table of await listRecordTables(connection)) {
    await connection.runAsync(`INSERT INTO ${table} (id, data) VALUES (?, ?)`, [
      record.id,
      JSON.stringify(record),
    ]);
  }
  await connection.execAsync(
    `INSERT INTO outbox (change_id, operation, params, is_create, fields, previous_data)
     VALUES ('change', 'sync.change', 'null', 0, '{"title":"Report"}', 'null')`,
  );
};

const readContent = async (connection, recordTables) => {
  const content = {
    outbox: await connection.getAllAsync('SELECT change_id, fields FROM outbox', []),
  };

  for (const table of recordTables) {
    content[table] = await connection.getAllAsync(`SELECT id, data FROM ${table}`, []);
  }
  return content;
};

test.each(MIGRATIONS.map((_, index) => index + 1))(
  'a populated database of version %i keeps its records and outbox',
  async (version) => {
    const connection = await openConnection();
    await applyMigrations(connection, MIGRATIONS.slice(0, version));
    await populateDatabase(connection);
    const recordTables = await listRecordTables(connection);
    const expectedContent = await readContent(connection, recordTables);

    await applyMigrations(connection);

    expect(await readContent(connection, recordTables)).toEqual(expectedContent);
  },
);

test('a failed migration leaves the database as it was', async () => {
  const connection = await openConnection();
  await applyMigrations(connection);

  const migration = applyMigrations(connection, [...MIGRATIONS, 'DROP TABLE task; INVALID SQL;']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await listRecordTables(connection)).toContain('task');
});
