import { useState } from 'react';

/** Returns `value`, or while `isFrozen`, the last `value` from before that. */
export const useFrozenValue = (value, isFrozen) => {
  const [lastValue, setLastValue] = useState(value);
  if (!isFrozen && lastValue !== value) setLastValue(value);

  return isFrozen ? lastValue : value;
};
