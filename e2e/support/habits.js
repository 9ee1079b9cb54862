const moment = require('moment');
const { v5: uuidv5 } = require('uuid');

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

const listDates = (firstDate, dayCount) =>
  Array.from({ length: dayCount }, (_, index) =>
    moment.utc(firstDate).add(index, 'days').format('YYYY-MM-DD'),
  );

/** Creates a habit that starts on `fromDate`, and its checks, on the server. */
const createHabit = async (account, options) => {
  const {
    fromDate,
    daysOfWeek = EVERY_DAY,
    doneDates = [],
    skippedDates = [],
    ...fields
  } = options;
  const scheduleHistory = [{ fromDate, daysOfWeek }];
  const habit = await account.createRecord('habit', { daysOfWeek, scheduleHistory, ...fields });

  const checks = [...doneDates, ...skippedDates].map((date) => ({
    id: uuidv5(date, habit.id),
    habitId: habit.id,
    date,
    isSkipped: skippedDates.includes(date),
  }));
  await account.createRecords('habitCheck', checks);
  return habit;
};

const openGoalsTab = (page) => page.getByRole('tab', { name: 'Goals' }).click();

module.exports = { createHabit, listDates, MONDAY_TO_FRIDAY, openGoalsTab };
