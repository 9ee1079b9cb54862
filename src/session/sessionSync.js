import { announceAssignments } from './assignments';
import { hasCompletedFirstPull } from '../repositories/syncState';
import { ApiError } from '../services/api/ApiError';
import { showErrorToast } from '../services/toast';
import { useSyncStore } from '../store/syncStore';
import { createSyncEngine } from '../sync/syncEngine';

const countFirstPullPage = ({ records, hasMore }) =>
  useSyncStore.setState(({ firstPullRecordCount }) => ({
    hasFailed: false,
    firstPullRecordCount: hasMore ? firstPullRecordCount + records.length : null,
  }));

const reportStatus = ({ error }) => {
  useSyncStore.setState({ hasFailed: error !== null });
  if (error !== null && !(error instanceof ApiError)) console.error('Sync failed locally', error);
};

/** Returns a sync engine that reports to the sync store and shows refusals as toasts. */
export const createSessionSync = async ({ database, api, pushGateway }) => {
  const firstPullRecordCount = (await hasCompletedFirstPull(database)) ? null : 0;
  useSyncStore.setState({ hasFailed: false, firstPullRecordCount });

  const handlePage = async (page) => {
    const isFirstPull = useSyncStore.getState().firstPullRecordCount !== null;
    if (isFirstPull) countFirstPullPage(page);
    await announceAssignments({ database, pushGateway, records: page.records, isFirstPull });
  };

  return createSyncEngine({
    database,
    api,
    onStatusChange: reportStatus,
    onPagePulled: handlePage,
    onChangeRejected: showErrorToast,
  });
};
