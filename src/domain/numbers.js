const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/** Accepts spaces and a decimal point or comma. Returns null when `text` is not a number. */
export const parseDecimal = (text) => {
  const compactText = text.replace(/\s/g, '');
  if (!DECIMAL_PATTERN.test(compactText)) return null;

  return Number(compactText.replace(',', '.'));
};

export const clampNumber = (value, min, max) => {
  'worklet';
  return Math.min(Math.max(value, min), max);
};

export const sumNumbers = (values) => values.reduce((total, value) => total + value, 0);

/** Returns an integer from 0 to 100; 100 only when `value` has reached `total`. */
export const getProgressPercent = (value, total) => {
  if (value >= total) return 100;
  return Math.min(Math.round((value / total) * 100), 99);
};

export const padTwoDigits = (value) => String(value).padStart(2, '0');
