import { useFormatters } from './useFormatters';

/** Returns a function that formats a value with `unit`, which may be empty: "42.5 km". */
export const useGoalAmountFormatter = (unit) => {
  const { formatNumber } = useFormatters();

  return (value) => `${formatNumber(value)} ${unit}`.trim();
};
