import { measureClockOffset, updateClockOffset } from './clockOffset';
import { storeServerRecords } from '../repositories/serverRecords';
import { getPullCursor, markFirstPullCompleted, setPullCursor } from '../repositories/syncState';

/** Stores the next page of the feed together with its cursor, and returns the page. */
export const pullPage = async ({ database, api }) => {
  const cursor = await getPullCursor(database);
  const { response: page, offsetRange } = await measureClockOffset(() =>
    api.sync.pullRecords(cursor),
  );

  await database.write(async (transaction) => {
    await storeServerRecords(transaction, page.records);
    await updateClockOffset(transaction, offsetRange);
    if (page.nextCursor !== cursor) await setPullCursor(transaction, page.nextCursor);
    if (!page.hasMore) await markFirstPullCompleted(transaction);
  });
  return page;
};
