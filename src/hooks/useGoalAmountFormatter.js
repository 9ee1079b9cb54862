import { useFormatters } from './useFormatters';
import { groupDigits } from '../domain/goals';

/** Returns `formatAmount(value, unit)`, which gives "42.5 km", or "42.5" without a unit. */
export const useGoalAmountFormatter = () => {
  const { formatNumber } = useFormatters();

  return (value, unit = '') => `${groupDigits(formatNumber(value))} ${unit}`.trim();
};
