import { createContext, useContext } from 'react';

export const WindowMetricsContext = createContext(null);

/** Returns the window's `width`, `height` and `fontScale`. */
export const useWindowMetrics = () => useContext(WindowMetricsContext);
