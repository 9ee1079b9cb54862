import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export const openSqliteDatabase = async (fileName) => ({
  connection: await openDatabaseAsync(fileName),
  deleteFile: () => deleteDatabaseAsync(fileName),
});
