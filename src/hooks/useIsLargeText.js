import { useWindowMetrics } from './useWindowMetrics';
import { LARGE_FONT_SCALE } from '../constants/theme';

/** Returns true when the system font scale calls for a single-column layout. */
export const useIsLargeText = () => useWindowMetrics().fontScale > LARGE_FONT_SCALE;
