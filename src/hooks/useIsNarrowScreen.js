import { useWindowMetrics } from './useWindowMetrics';
import { NARROW_SCREEN_WIDTH } from '../constants/theme';

/** Returns true on the smallest phones, where decoration gives its width to text. */
export const useIsNarrowScreen = () => useWindowMetrics().width < NARROW_SCREEN_WIDTH;
