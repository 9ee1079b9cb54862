import { getProgressPercent, parseDecimal, sumNumbers } from './numbers';
import { LIMITS } from '../constants/limits';

export const GLASS_ML = 250;

export const sumWaterMl = (waterLogs) => sumNumbers(waterLogs.map((log) => log.amountMl));

/** Returns 0 to 1: the glass never overflows, though the total may exceed the goal. */
export const getFillFraction = (totalMl, goalMl) => Math.min(totalMl / goalMl, 1);

export const getWaterPercent = (totalMl, goalMl) => getProgressPercent(totalMl, goalMl);

/** Returns the typed amount in whole millilitres, or null if it is not from `min` to `max`. */
export const parseWaterAmount = (text, { min, max } = LIMITS.waterAmountMl) => {
  const amountMl = Math.round(parseDecimal(text) ?? 0);
  return amountMl >= min && amountMl <= max ? amountMl : null;
};
