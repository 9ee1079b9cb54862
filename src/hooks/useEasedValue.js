import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION } from '../constants/theme';

/** Returns a shared value that starts at `target` and eases out to each later `target`. */
export const useEasedValue = (target, durationMs = MOTION.valueMs) => {
  const easedValue = useSharedValue(target);

  useEffect(() => {
    easedValue.set(withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [easedValue, target, durationMs]);

  return easedValue;
};
