/** The fault that produces each state of a screen. */
const READ_FAULTS = { loading: 'stall', 'load-error': 'fail' };

/** Runs in the page. Wraps `openDatabase` as the preview publishes it, before the app takes it. */
const interceptReads = () => {
  const faultyReads = {
    stall: () => new Promise(() => {}),
    fail: () => Promise.reject(new Error('disk I/O error')),
  };

  const wrapOpenDatabase = (openDatabase) => async (fileName) => {
    const database = await openDatabase(fileName);
    const readRows = database.connection.getAllAsync.bind(database.connection);

    database.connection.getAllAsync = (sql, params) => {
      const { fault, sqlText = '' } = window.readFault ?? {};

      return fault && sql.includes(sqlText) ? faultyReads[fault]() : readRows(sql, params);
    };
    return database;
  };

  Object.defineProperty(window, 'daytileFakes', {
    configurable: true,
    set: (adapters) => {
      adapters.openDatabase = wrapOpenDatabase(adapters.openDatabase);
    },
  });
};

/** Runs in the page. */
const storeReadFault = (readFault) => {
  window.readFault = readFault;
};

/** Restarts the app with a database that obeys `setReadFault`, from `{ fault, sqlText }` if given. */
const enableReadFaults = async (page, initialFault) => {
  await page.addInitScript(interceptReads);
  await page.addInitScript(storeReadFault, initialFault);
  await page.reload();
};

/** Makes later reads 'stall' or 'fail': all, or those whose SQL contains `sqlText`. Null ends it. */
const setReadFault = (page, fault, sqlText) => page.evaluate(storeReadFault, { fault, sqlText });

module.exports = { enableReadFaults, READ_FAULTS, setReadFault };
