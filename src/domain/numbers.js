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
