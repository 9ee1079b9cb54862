import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';

// iOS refuses to present a modal while another one is being dismissed.
const closingCountStore = createStore(() => 0);

const registerClosingSheet = () => {
  closingCountStore.setState((count) => count + 1);
  return () => closingCountStore.setState((count) => count - 1);
};

/** Calls `callback` once, as soon as no sheet is closing. Returns a function that cancels it. */
const runWhenNoSheetIsClosing = (callback) => {
  const runIfIdle = (closingCount) => {
    if (closingCount > 0) return;

    unsubscribe();
    callback();
  };

  const unsubscribe = closingCountStore.subscribe(runIfIdle);
  runIfIdle(closingCountStore.getState());
  return unsubscribe;
};

/**
 * Keeps a sheet mounted until `unmount` reports the end of its closing animation, and delays
 * mounting while another sheet closes.
 */
export const useSheetPresence = (isVisible) => {
  const [isMounted, setIsMounted] = useState(false);
  const unmount = useCallback(() => setIsMounted(false), []);

  useLayoutEffect(() => {
    if (isMounted && !isVisible) return registerClosingSheet();
  }, [isMounted, isVisible]);

  useEffect(() => {
    if (!isMounted && isVisible) return runWhenNoSheetIsClosing(() => setIsMounted(true));
  }, [isMounted, isVisible]);

  return { isMounted, unmount };
};

/**
 * Returns `runAfterSheetCloses(callback)`, for opening a modal screen from a sheet. Call it in the
 * handler that closes the sheet, from a component that outlives the sheet.
 */
export const useAfterSheetCloses = () => {
  const [request, setRequest] = useState(null);

  const runRequest = useCallback(() => {
    setRequest(null);
    request.callback();
  }, [request]);

  useEffect(() => {
    if (request) return runWhenNoSheetIsClosing(runRequest);
  }, [request, runRequest]);

  return useCallback((callback) => setRequest({ callback }), []);
};
