import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand';

// iOS refuses to present a modal while another one is being dismissed.
const closingCountStore = createStore(() => 0);

/** UIKit ends a dismissal asynchronously, after React has unmounted the sheet. */
const NATIVE_DISMISSAL_MS = 50;

const registerClosingSheet = () => {
  closingCountStore.setState((count) => count + 1);
  return () => closingCountStore.setState((count) => count - 1);
};

/** Calls `callback` once, as soon as no sheet is closing. Returns an effect's cleanup. */
const runWhenNoSheetIsClosing = (callback) => {
  if (closingCountStore.getState() === 0) {
    callback();
    return undefined;
  }

  let timer = null;
  const unsubscribe = closingCountStore.subscribe((closingCount) => {
    if (closingCount > 0) return;

    unsubscribe();
    timer = setTimeout(callback, NATIVE_DISMISSAL_MS);
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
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
 * Returns `runAfterSheetCloses(callback)`, to open or close a screen from a sheet. Call it in the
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
