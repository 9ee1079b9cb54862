import initSqlJs from 'sql.js';

const sqlJsPromise = initSqlJs();

/** Implements the part of expo-sqlite's `SQLiteDatabase` that the app calls. */
const createConnection = (file) => {
  let isOpen = true;

  const getFile = () => {
    if (!isOpen) throw new Error('The database connection is closed');
    return file;
  };

  return {
    execAsync: async (sql) => {
      getFile().exec(sql);
    },
    runAsync: async (sql, params) => ({ changes: getFile().run(sql, params).getRowsModified() }),
    getAllAsync: async (sql, params) => {
      const statement = getFile().prepare(sql, params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
    withTransactionAsync: async (work) => {
      getFile().exec('BEGIN');
      try {
        await work();
        file.exec('COMMIT');
      } catch (error) {
        file.exec('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => {
      isOpen = false;
    },
  };
};

/** Returns the `openDatabase` service of one simulated phone. Its files outlive connections. */
export const createDatabaseOpener = () => {
  const files = new Map();

  return async (fileName) => {
    const { Database } = await sqlJsPromise;
    if (!files.has(fileName)) files.set(fileName, new Database());

    return {
      connection: createConnection(files.get(fileName)),
      deleteFile: async () => {
        files.get(fileName).close();
        files.delete(fileName);
      },
    };
  };
};
