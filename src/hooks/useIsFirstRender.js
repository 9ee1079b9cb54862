import { startTransition, useEffect, useState } from 'react';

/**
 * Returns true at mount and after each change of `key`, then false in a background render that
 * input can interrupt. A component uses it to leave what is off screen out of its first frame.
 */
export const useIsFirstRender = (key = null) => {
  const [renderedKey, setRenderedKey] = useState(undefined);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setRenderedKey(key)));
    return () => cancelAnimationFrame(frameId);
  }, [key]);

  return renderedKey !== key;
};
