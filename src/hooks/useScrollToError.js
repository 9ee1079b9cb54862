import { createContext, useRef, useState } from 'react';

import { playErrorHaptic } from '../services/haptics';

// Keeps the invalid field, which sits above its message, in view.
const SPACE_ABOVE_ERROR = 120;

/** Holds the `Set` in which each mounted `FieldError` registers its view. */
export const ErrorViewsContext = createContext(null);

const measureTop = (view, ancestor) =>
  new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));

/**
 * Scrolls a form to its first `FieldError`. Attach `scrollRef` to the scroll view and `contentRef`
 * to its content, and provide `errorViews` through `ErrorViewsContext`.
 */
export const useScrollToError = () => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [errorViews] = useState(() => new Set());

  const scrollToError = async () => {
    if (errorViews.size === 0) return;
    playErrorHaptic();

    const tops = await Promise.all(
      [...errorViews].map((view) => measureTop(view, contentRef.current)),
    );
    scrollRef.current?.scrollTo({ y: Math.max(Math.min(...tops) - SPACE_ABOVE_ERROR, 0) });
  };

  return { scrollRef, contentRef, errorViews, scrollToError };
};
