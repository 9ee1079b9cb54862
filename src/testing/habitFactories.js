import { buildServerRecord, insertServerRecord } from './testDatabase';
import { BLOCK_DAY_COUNT, getBlock, toBlockIndex, toDayNumber } from '../domain/habitCheckLog';
import { EVERY_DAY } from '../domain/habitSchedule';
import { getHabitCheckId } from '../repositories/habitWrites';
import { storeServerRecords } from '../repositories/serverRecords';

export const buildHabit = ({ fromDate = '2027-01-01', daysOfWeek = EVERY_DAY, ...fields } = {}) =>
  buildServerRecord({
    title: 'Meditate',
    categoryId: null,
    daysOfWeek,
    scheduleHistory: [{ fromDate, daysOfWeek }],
    reminderTime: null,
    currentStreak: 0,
    bestStreak: 0,
    streakExpiryDate: null,
    ...fields,
  });

export const buildCheckLog = ({ doneDates = [], skippedDates = [] } = {}) => {
  const checkLog = new Map();
  const setBit = (maskName, date) => {
    const dayNumber = toDayNumber(date);
    const block = { ...getBlock(checkLog, toBlockIndex(dayNumber)) };
    block[maskName] |= 1 << (dayNumber % BLOCK_DAY_COUNT);
    checkLog.set(toBlockIndex(dayNumber), block);
  };

  doneDates.forEach((date) => setBit('doneMask', date));
  skippedDates.forEach((date) => setBit('skippedMask', date));
  return checkLog;
};

/** Stores one check per date as if it had been pulled; `fields` apply to each of them. */
export const insertServerChecks = (database, { habitId, dates, ...fields }) => {
  const records = dates.map((date) => {
    const id = getHabitCheckId(habitId, date);
    const data = buildServerRecord({ id, habitId, date, isSkipped: false, ...fields });
    return { type: 'habitCheck', id, data };
  });

  return database.write((transaction) => storeServerRecords(transaction, records));
};

export const insertServerHabit = async (database, { doneDates = [], ...fields } = {}) => {
  const habit = await insertServerRecord(database, 'habit', buildHabit(fields));
  await insertServerChecks(database, { habitId: habit.id, dates: doneDates });
  return habit;
};
