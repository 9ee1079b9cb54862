import { v5 as uuidv5 } from 'uuid';

import { getHabitLog } from './habits';
import { createRecord, deleteRecord, getRecord, updateRecord, upsertRecord } from './records';
import { buildScheduleFields } from '../domain/habitSchedule';
import { buildStreakFields } from '../domain/habitStreaks';

/** Deterministic, so that two devices that check the same day write one record. */
export const getHabitCheckId = (habitId, date) => uuidv5(date, habitId);

const storeStreaks = async (transaction, habitId, today) => {
  const habitLog = await getHabitLog(transaction, habitId);
  if (habitLog === null) return;

  const fields = buildStreakFields(habitLog.habit, habitLog.checkLog, today);
  await updateRecord(transaction, 'habit', habitId, fields, { isDerived: true });
};

export const createHabit = (transaction, fields, { today }) =>
  createRecord(transaction, 'habit', {
    ...fields,
    ...buildScheduleFields([], fields.daysOfWeek, today),
  });

/** A change of `daysOfWeek` applies from `today`; earlier days keep their schedule. */
export const editHabit = async (transaction, { habitId, changes }, { today }) => {
  const { scheduleHistory } = await getRecord(transaction, 'habit', habitId);
  const scheduleFields =
    changes.daysOfWeek && buildScheduleFields(scheduleHistory, changes.daysOfWeek, today);

  await updateRecord(transaction, 'habit', habitId, { ...changes, ...scheduleFields });
  if (scheduleFields) await storeStreaks(transaction, habitId, today);
};

/** `checkState` is 'done', 'skipped', or null to remove the check of `date`. */
export const setHabitCheck = async (transaction, { habitId, date, checkState }, { today }) => {
  const id = getHabitCheckId(habitId, date);

  if (checkState !== null) {
    const isSkipped = checkState === 'skipped';
    await upsertRecord(transaction, 'habitCheck', { id, habitId, date, isSkipped });
  } else if (await getRecord(transaction, 'habitCheck', id)) {
    await deleteRecord(transaction, 'habitCheck', id);
  }

  await storeStreaks(transaction, habitId, today);
};

/** Checks `habitId` for today, or removes today's done check. Returns whether it is now done. */
export const toggleHabitCheck = async (transaction, habitId, context) => {
  const date = context.today;
  const check = await getRecord(transaction, 'habitCheck', getHabitCheckId(habitId, date));
  const wasDone = check !== null && !check.deletedAt && !check.isSkipped;

  await setHabitCheck(transaction, { habitId, date, checkState: wasDone ? null : 'done' }, context);
  return !wasDone;
};
