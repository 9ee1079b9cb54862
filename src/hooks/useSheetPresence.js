import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { create } from 'zustand';

const useClosingCount = create(() => 0);

const registerClosingSheet = () => {
  useClosingCount.setState((count) => count + 1);
  return () => useClosingCount.setState((count) => count - 1);
};

/**
 * Keeps a sheet mounted until `unmount` reports the end of its closing animation, and delays
 * mounting while another sheet closes: iOS refuses to present a modal during a dismissal.
 */
export const useSheetPresence = (isVisible) => {
  const [isMounted, setIsMounted] = useState(false);
  const unmount = useCallback(() => setIsMounted(false), []);

  useLayoutEffect(() => {
    if (isMounted && !isVisible) return registerClosingSheet();
  }, [isMounted, isVisible]);

  useEffect(() => {
    if (isMounted || !isVisible) return;

    const mountIfIdle = (closingCount) => closingCount === 0 && setIsMounted(true);
    mountIfIdle(useClosingCount.getState());
    return useClosingCount.subscribe(mountIfIdle);
  }, [isMounted, isVisible]);

  return { isMounted, unmount };
};
