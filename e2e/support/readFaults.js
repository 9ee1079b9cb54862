/** Runs in the page. Wraps `openDatabase` as the preview publishes it, before the app takes it. */
const interceptReads = () => {
  const faultyReads = {
    stall: () => new Promise(() => {}),
    fail: () => Promise.reject(new Error('disk I/O error')),
  };

  const wrapOpenDatabase = (openDatabase) => async (fileName) => {
    const database = await openDatabase(fileName);
    const readRows = database.connection.getAllAsync.bind(database.connection);

    database.connection.getAllAsync = (sql, params) =>
      (faultyReads[window.readFault] ?? readRows)(sql, params);
    return database;
  };

  Object.defineProperty(window, 'daytileFakes', {
    set: (adapters) => {
      adapters.openDatabase = wrapOpenDatabase(adapters.openDatabase);
    },
  });
};

/** Restarts the app with a database that obeys `setReadFault`. */
const enableReadFaults = async (page) => {
  await page.addInitScript(interceptReads);
  await page.reload();
};

/** Makes every later read of the device database 'stall' or 'fail'. */
const setReadFault = (page, fault) =>
  page.evaluate((value) => {
    window.readFault = value;
  }, fault);

module.exports = { enableReadFaults, setReadFault };
