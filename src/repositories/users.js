import { getLocalState, storeLocalState } from './localState';
import { getRecord, updateRecord } from './records';

export const getUser = (source) => getRecord(source, 'user', source.userId);

export const updateUser = (transaction, changes) =>
  updateRecord(transaction, 'user', transaction.userId, changes, { isDerived: true });

/**
 * Adopts the phone's timezone only when it has changed on this phone, so that two phones in
 * different zones do not overwrite each other at every launch.
 */
export const followDeviceTimezone = async (transaction, deviceTimezone) => {
  const isUnchanged = (await getLocalState(transaction, 'deviceTimezone')) === deviceTimezone;
  if (isUnchanged || (await getUser(transaction)) === null) return;

  await updateUser(transaction, { timezone: deviceTimezone });
  await storeLocalState(transaction, 'deviceTimezone', deviceTimezone);
};

export const getSubscription = (source) => getRecord(source, 'subscription', source.userId);
