import { addDays, countDaysBetween } from './dates';

/**
 * A check log holds all checks of one habit as bit masks over blocks of 28 days, so that five
 * years are 66 entries and not 1,826 records. It is a Map from block index to
 * `{ doneMask, skippedMask }`. Bit 0 of every block is a Sunday. The `habit_check_block` table
 * stores the same layout.
 */
export const BLOCK_DAY_COUNT = 28;
const ORIGIN_DATE = '1899-12-31';
const EMPTY_BLOCK = { doneMask: 0, skippedMask: 0 };

export const toDayNumber = (date) => countDaysBetween(ORIGIN_DATE, date);

export const toBlockIndex = (dayNumber) => Math.floor(dayNumber / BLOCK_DAY_COUNT);

/** `serializedLog` is a JSON array of `[blockIndex, doneMask, skippedMask]`. */
export const parseCheckLog = (serializedLog) =>
  new Map(
    JSON.parse(serializedLog).map(([index, doneMask, skippedMask]) => [
      index,
      { doneMask, skippedMask },
    ]),
  );

export const getBlock = (checkLog, blockIndex) => checkLog.get(blockIndex) ?? EMPTY_BLOCK;

export const countBits = (mask) => {
  let bitCount = 0;
  for (let remaining = mask; remaining !== 0; remaining &= remaining - 1) bitCount += 1;
  return bitCount;
};

export const getLowestBit = (mask) => mask & -mask;

/** Returns 'done', 'skipped', or null if `date` has no check. */
export const getCheckState = (checkLog, date) => {
  const dayNumber = toDayNumber(date);
  const { doneMask, skippedMask } = getBlock(checkLog, toBlockIndex(dayNumber));
  const bit = 1 << (dayNumber % BLOCK_DAY_COUNT);

  if (doneMask & bit) return 'done';
  return skippedMask & bit ? 'skipped' : null;
};

export const countDoneChecks = (checkLog) =>
  [...checkLog.values()].reduce((total, { doneMask }) => total + countBits(doneMask), 0);

/** Returns the date of the earliest done check, or null. */
export const findFirstDoneDate = (checkLog) => {
  const blockIndexes = [...checkLog.keys()].filter((index) => checkLog.get(index).doneMask !== 0);
  if (blockIndexes.length === 0) return null;

  const blockIndex = Math.min(...blockIndexes);
  const bitIndex = countBits(getLowestBit(checkLog.get(blockIndex).doneMask) - 1);
  return addDays(ORIGIN_DATE, blockIndex * BLOCK_DAY_COUNT + bitIndex);
};
