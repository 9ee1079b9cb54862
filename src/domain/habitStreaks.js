import { addDays } from './dates';
import {
  BLOCK_DAY_COUNT,
  countBits,
  getBlock,
  getCheckState,
  getLowestBit,
  toBlockIndex,
  toDayNumber,
} from './habitCheckLog';
import { matchesSchedule } from './habitSchedule';
import { clampNumber } from './numbers';

/** The bits of a block's four Sundays. Shifted left by a weekday, it selects that weekday. */
const SUNDAYS_MASK = 1 | (1 << 7) | (1 << 14) | (1 << 21);

/** Returns the bits of block `blockIndex` whose day is before `dayNumber`. */
const getMaskBefore = (blockIndex, dayNumber) =>
  (1 << clampNumber(dayNumber - blockIndex * BLOCK_DAY_COUNT, 0, BLOCK_DAY_COUNT)) - 1;

const toScheduleMasks = (scheduleHistory) =>
  scheduleHistory.map(({ fromDate, daysOfWeek }) => ({
    fromDayNumber: toDayNumber(fromDate),
    mask: daysOfWeek.reduce((mask, weekday) => mask | (SUNDAYS_MASK << weekday), 0),
  }));

/** The bit mask form of `matchesSchedule`, for every day of block `blockIndex`. */
const getScheduledMask = (scheduleMasks, blockIndex) => {
  let scheduledMask = scheduleMasks[0].mask;

  for (let index = 1; index < scheduleMasks.length; index += 1) {
    const { fromDayNumber, mask } = scheduleMasks[index];
    const earlierMask = getMaskBefore(blockIndex, fromDayNumber);
    scheduledMask = (scheduledMask & earlierMask) | (mask & ~earlierMask);
  }

  return scheduledMask;
};

/** Advances `streaks` over one block: done days extend the streak and a missed day resets it. */
const advanceStreaks = (streaks, doneMask, missedMask) => {
  let { currentStreak, bestStreak } = streaks;
  let remainingDoneMask = doneMask;

  for (let misses = missedMask; misses !== 0; misses &= misses - 1) {
    const earlierMask = getLowestBit(misses) - 1;
    bestStreak = Math.max(bestStreak, currentStreak + countBits(remainingDoneMask & earlierMask));
    currentStreak = 0;
    remainingDoneMask &= ~earlierMask;
    if (remainingDoneMask === 0) break;
  }

  currentStreak += countBits(remainingDoneMask);
  return { currentStreak, bestStreak: Math.max(bestStreak, currentStreak) };
};

/**
 * Returns `{ currentStreak, bestStreak }` as of `today`. Only done checks on scheduled days count.
 * A skipped day, an unscheduled day and an unchecked `today` do not break a streak.
 */
export const computeStreaks = (habit, checkLog, today) => {
  const todayNumber = toDayNumber(today);
  const lastBlockIndex = toBlockIndex(todayNumber);
  const firstBlockIndex = Math.min(lastBlockIndex, ...checkLog.keys());
  const scheduleMasks = toScheduleMasks(habit.scheduleHistory);
  let streaks = { currentStreak: 0, bestStreak: 0 };

  for (let blockIndex = firstBlockIndex; blockIndex <= lastBlockIndex; blockIndex += 1) {
    const { doneMask, skippedMask } = getBlock(checkLog, blockIndex);
    const scheduledMask = getScheduledMask(scheduleMasks, blockIndex);

    streaks = advanceStreaks(
      streaks,
      scheduledMask & doneMask & getMaskBefore(blockIndex, todayNumber + 1),
      scheduledMask & ~doneMask & ~skippedMask & getMaskBefore(blockIndex, todayNumber),
    );
  }

  return streaks;
};

const findNextUncheckedDate = (habit, checkLog, today) => {
  let date = today;
  while (!matchesSchedule(habit, date) || getCheckState(checkLog, date)) date = addDays(date, 1);
  return date;
};

/** Returns the streak fields that a habit record stores for the export and the insights. */
export const buildStreakFields = (habit, checkLog, today) => {
  const streaks = computeStreaks(habit, checkLog, today);
  const streakExpiryDate =
    streaks.currentStreak > 0 ? findNextUncheckedDate(habit, checkLog, today) : null;

  return { ...streaks, streakExpiryDate };
};
