import { countDaysBetween } from './dates';
import { clampNumber, getProgressPercent } from './numbers';

const GOAL_DECIMAL_COUNT = 2;
const GOAL_SCALE = 10 ** GOAL_DECIMAL_COUNT;

export const getGoalPercent = ({ current, target }) => getProgressPercent(current, target);

export const isGoalCompleted = ({ current, target }) => current >= target;

/** Rounds to GOAL_DECIMAL_COUNT decimals, which also removes binary floating-point error. */
export const roundGoalValue = (value) => Math.round(value * GOAL_SCALE) / GOAL_SCALE;

export const stepGoalValue = (value, amount, target) =>
  clampNumber(roundGoalValue(value + amount), 0, target);

const listStepFactors = (stepCount) => {
  if (stepCount < 20) return [1, 2, 5];
  return stepCount <= 200 ? [1, 5, 10] : [1, 10, 50];
};

/** Returns the stepper's increments, ascending. The first is that of its + and − buttons. */
export const listGoalSteps = (target) => {
  const magnitude = 10 ** Math.max(Math.ceil(Math.log10(target)) - 3, 0);
  const fractionalStep = target < 0.5 ? 0.01 : 0.1;
  const hasFractionalSteps = target < 10 && !Number.isInteger(target);
  const baseStep = hasFractionalSteps ? fractionalStep : magnitude;
  const factors = listStepFactors(target / baseStep);

  return factors
    .map((factor) => roundGoalValue(baseStep * factor))
    .filter((step) => step <= target);
};

const PACE_PERIODS = [
  { period: 'day', periodDayCount: 1 },
  { period: 'week', periodDayCount: 7 },
  { period: 'month', periodDayCount: 30 },
];

/** Uses the shortest period with an amount of at least 1: 9 books in a year is a monthly pace. */
const computePace = (remainingAmount, dayCount) => {
  const paces = PACE_PERIODS.filter(({ periodDayCount }) => periodDayCount <= dayCount).map(
    ({ period, periodDayCount }) => ({
      period,
      amount: (remainingAmount * periodDayCount) / dayCount,
    }),
  );
  const { period, amount } = paces.find((pace) => pace.amount >= 1) ?? paces.at(-1);

  // Rounded up, so that keeping the stated pace reaches the target.
  return { period, amount: Math.ceil(roundGoalValue(amount * 10)) / 10 };
};

/**
 * Returns the amount that remains and the pace that reaches `target` by `deadline`.
 * `remainingDayCount` is null without a deadline and negative after it. `pace` is
 * `{ amount, period }` with a period of day, week or month, or null if no pace applies.
 */
export const getGoalPace = ({ current, target, deadline }, today) => {
  const remainingAmount = roundGoalValue(target - current);
  const remainingDayCount = deadline ? countDaysBetween(today, deadline) : null;
  const hasPace = remainingAmount > 0 && remainingDayCount !== null && remainingDayCount >= 0;

  return {
    remainingAmount,
    remainingDayCount,
    pace: hasPace ? computePace(remainingAmount, Math.max(remainingDayCount, 1)) : null,
  };
};

/** Separates the thousands of a formatted number of five or more digits with no-break spaces. */
export const groupDigits = (text) =>
  text.replace(/^\d{5,}/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, '\u00a0'));
