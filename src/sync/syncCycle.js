import { pullPage } from './pull';
import { pushNext } from './push';

const pushOutbox = async (context) => {
  let hasSentChanges = true;
  while (hasSentChanges && !context.isStopped()) hasSentChanges = await pushNext(context);
};

const pullFeed = async (context) => {
  let hasMore = true;

  while (hasMore && !context.isStopped()) {
    const page = await pullPage(context);
    await context.onPagePulled(page);
    hasMore = page.hasMore;
  }
};

/**
 * Pushes the whole outbox, then pulls the whole feed, one request at a time. `context` holds
 * `database`, `api`, `isStopped()`, `onPagePulled(page)` and `onChangeRejected({ code })`.
 */
export const runSyncCycle = async (context) => {
  try {
    await pushOutbox(context);
  } catch (error) {
    // A rate limit on one queued request must not hold back other devices' changes.
    if (error.status === 429) await pullFeed(context);
    throw error;
  }
  await pullFeed(context);
};
