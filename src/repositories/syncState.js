import { getLocalState, storeLocalState } from './localState';

export const getPullCursor = async (source) => (await getLocalState(source, 'pullCursor')) ?? 0;

export const setPullCursor = (transaction, cursor) =>
  storeLocalState(transaction, 'pullCursor', cursor);

export const hasCompletedFirstPull = async (source) =>
  (await getLocalState(source, 'hasCompletedFirstPull')) === true;

export const markFirstPullCompleted = (transaction) =>
  storeLocalState(transaction, 'hasCompletedFirstPull', true);

export const setClockOffset = async (transaction, clockOffsetMs) => {
  await storeLocalState(transaction, 'clockOffsetMs', clockOffsetMs);
  transaction.clockOffsetMs = clockOffsetMs;
};
