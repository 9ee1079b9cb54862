import { getRetryDelayMs } from './retryDelay';
import { runSyncCycle } from './syncCycle';

/** Lets the tap paint first, and joins a burst of edits into one request. */
export const SYNC_DELAY_MS = 300;

export const POLL_INTERVAL_MS = 30_000;

/**
 * Decides when sync cycles run: on request, when the socket announces a change, on a timer while
 * the socket is down, and with backoff after a failure. `onStatusChange` receives each cycle's
 * `{ error }`, which is null after a success.
 */
export const createSyncEngine = ({ onStatusChange, ...cycleOptions }) => {
  let isStopped = false;
  let isSocketConnected = false;
  let failureCount = 0;
  let timer = null;
  let timerDeadlineMs = 0;
  let closeSocket = null;
  let runningCycle = Promise.resolve();
  let waitingCycle = null;

  const context = { ...cycleOptions, isStopped: () => isStopped };

  const cancelTimer = () => {
    clearTimeout(timer);
    timer = null;
  };

  /** An earlier deadline replaces a later one, never the reverse. */
  const scheduleSync = (delayMs) => {
    const deadlineMs = performance.now() + delayMs;
    if (isStopped || (timer !== null && timerDeadlineMs <= deadlineMs)) return;

    cancelTimer();
    timerDeadlineMs = deadlineMs;
    timer = setTimeout(syncNow, delayMs);
  };

  const runCycle = async () => {
    if (isStopped) return false;

    cancelTimer();
    const error = await runSyncCycle(context).then(
      () => null,
      (cycleError) => cycleError,
    );
    if (isStopped) return false;

    const isSynced = error === null;
    failureCount = isSynced ? 0 : failureCount + 1;
    onStatusChange({ error });
    if (!isSynced) scheduleSync(getRetryDelayMs(failureCount));
    else if (!isSocketConnected) scheduleSync(POLL_INTERVAL_MS);
    return isSynced;
  };

  /** Resolves to whether a cycle that began after this call succeeded. Never rejects. */
  const syncNow = () => {
    waitingCycle ??= runningCycle.then(() => {
      waitingCycle = null;
      runningCycle = runCycle();
      return runningCycle;
    });
    return waitingCycle;
  };

  const requestSync = () => scheduleSync(SYNC_DELAY_MS);

  const handleConnectionChange = (isConnected) => {
    isSocketConnected = isConnected;
    // Announcements are not replayed, so a new connection needs one pull.
    scheduleSync(isConnected ? SYNC_DELAY_MS : POLL_INTERVAL_MS);
  };

  const start = () => {
    closeSocket = cycleOptions.api.connectFeed({
      onFeedChange: requestSync,
      onConnectionChange: handleConnectionChange,
    });
    syncNow();
  };

  const stop = () => {
    isStopped = true;
    cancelTimer();
    closeSocket?.();
  };

  return { start, stop, requestSync, syncNow };
};
