import { create } from 'zustand';

/**
 * `hasFailed` tells whether the last sync cycle failed. `firstPullRecordCount` counts the records
 * of a first pull, and is null once that pull is complete.
 */
export const useSyncStore = create(() => ({
  isOnline: true,
  hasFailed: false,
  firstPullRecordCount: null,
}));
