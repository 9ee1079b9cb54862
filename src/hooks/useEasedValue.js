import { useEffect, useRef } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION } from '../constants/theme';

/** Returns a shared value that starts at `initialValue` and eases out to each `target`. */
export const useEasedValue = (target, durationMs = MOTION.valueMs, initialValue = target) => {
  const easedValue = useSharedValue(initialValue);
  const previousTargetRef = useRef(initialValue);

  useEffect(() => {
    // An animation to the present value would still run on every frame of `durationMs`.
    if (previousTargetRef.current === target) return;

    previousTargetRef.current = target;
    easedValue.set(withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [easedValue, target, durationMs]);

  return easedValue;
};
