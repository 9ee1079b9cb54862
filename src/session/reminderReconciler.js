import { addMinutes } from '../domain/dates';
import { createReadWriteQueue } from '../domain/readWriteQueue';
import { buildNotifications } from '../domain/reminderContent';
import { getReminderSchedule } from '../domain/reminders';
import i18n from '../locales';
import { refreshNotificationPermission } from './notificationPermission';
import {
  createOccurrenceCache,
  loadReminderRecords,
  REMINDER_RECORD_TYPES,
} from '../repositories/reminderRecords';
import { getUser } from '../repositories/users';
import { getLocalePreferences } from '../services/deviceLocale';

/** Keeps the work out of the frames that follow a tap, and joins a burst of changes. */
const RECONCILIATION_DELAY_MS = 800;

/** An inexact Android alarm can be this late, and is left to fire instead of being cancelled. */
const LATE_DELIVERY_MIN = 15;

const listExpectedNotifications = async (database, { now, occurrenceCache }) => {
  const user = await getUser(database);
  if (user === null) return [];

  const records = await loadReminderRecords(database, { user, now, occurrenceCache });
  const reminders = getReminderSchedule(records, now);
  const options = { t: i18n.t, timezone: user.timezone, ...getLocalePreferences() };
  return buildNotifications(reminders, options);
};

const isAwaitingDelivery = ({ fireAt }, now) =>
  fireAt <= now && fireAt > addMinutes(now, -LATE_DELIVERY_MIN);

/** Keeps the system's pending notifications equal to the reminder schedule. */
export const createReminderReconciler = ({ database, notifications }) => {
  const { enqueueWrite } = createReadWriteQueue();
  const occurrenceCache = createOccurrenceCache(database);
  // Empty at launch, so everything is scheduled again: a force-stop drops Android's alarms
  // while Notifee still lists them.
  let scheduledContentById = new Map();
  let timer = null;
  let isStopped = false;

  const applySchedule = async () => {
    const { permission, canUseExactAlarms } = await refreshNotificationPermission(notifications);
    const now = new Date().toISOString();
    const expected =
      permission === 'granted'
        ? await listExpectedNotifications(database, { now, occurrenceCache })
        : [];
    const contentById = new Map(
      expected.map((entry) => [entry.id, JSON.stringify([entry, canUseExactAlarms])]),
    );

    const pending = await notifications.listPending();
    const pendingIds = new Set(pending.map(({ id }) => id));
    const obsolete = pending.filter(
      (entry) => !contentById.has(entry.id) && !isAwaitingDelivery(entry, now),
    );
    await notifications.cancel(obsolete.map(({ id }) => id));

    for (const notification of expected) {
      const { id } = notification;
      const isCurrent = pendingIds.has(id) && scheduledContentById.get(id) === contentById.get(id);
      if (!isCurrent) await notifications.schedule(notification, { isExact: canUseExactAlarms });
    }
    scheduledContentById = contentById;
  };

  /** Never rejects: the next change or launch repeats a failed reconciliation. */
  const reconcile = () => {
    clearTimeout(timer);
    timer = null;

    return enqueueWrite(() => (isStopped ? undefined : applySchedule())).catch((error) =>
      console.error('Reminders were not reconciled', error),
    );
  };

  const requestReconciliation = () => {
    timer ??= setTimeout(reconcile, RECONCILIATION_DELAY_MS);
  };

  const handleChange = (changedTypes) => {
    occurrenceCache.clearAfterChange(changedTypes);
    if (REMINDER_RECORD_TYPES.some((type) => changedTypes.has(type))) requestReconciliation();
  };

  const stop = () => {
    isStopped = true;
    clearTimeout(timer);
    return enqueueWrite(notifications.cancelAll);
  };

  return { reconcile, requestReconciliation, handleChange, stop };
};
