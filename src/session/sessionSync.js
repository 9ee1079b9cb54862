import { translateErrorCode } from '../locales';
import { hasCompletedFirstPull } from '../repositories/syncState';
import { ApiError } from '../services/api/ApiError';
import { showToast } from '../services/toast';
import { useSyncStore } from '../store/syncStore';
import { createSyncEngine } from '../sync/syncEngine';

const countFirstPullPage = ({ records, hasMore }) =>
  useSyncStore.setState(({ firstPullRecordCount }) => {
    const isInProgress = firstPullRecordCount !== null && hasMore;
    return { firstPullRecordCount: isInProgress ? firstPullRecordCount + records.length : null };
  });

const reportStatus = ({ error }) => {
  useSyncStore.setState({ hasFailed: error !== null });
  if (error !== null && !(error instanceof ApiError)) console.error('Sync failed locally', error);
};

/** Returns a sync engine that reports to the sync store and shows refusals as toasts. */
export const createSessionSync = async ({ database, api }) => {
  const firstPullRecordCount = (await hasCompletedFirstPull(database)) ? null : 0;
  useSyncStore.setState({ hasFailed: false, firstPullRecordCount });

  return createSyncEngine({
    database,
    api,
    onStatusChange: reportStatus,
    onPagePulled: countFirstPullPage,
    onChangeRejected: ({ code }) =>
      showToast({ message: translateErrorCode(code), tone: 'danger' }),
  });
};
