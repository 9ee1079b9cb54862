import { useDeferredValue } from 'react';

/**
 * Returns true at mount, then false in a background render that input can interrupt. A component
 * uses it to leave what is off screen out of its first frame.
 */
export const useIsFirstRender = () => useDeferredValue(false, true);
