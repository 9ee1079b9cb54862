import { useMemo } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION } from '../../constants/theme';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 56;
const FADE_DISTANCE = 260;
const VELOCITY_PROJECTION_SEC = 0.1;

/** Follows a horizontal swipe, and calls `onStep(1)` for the next page or `onStep(-1)`. */
const SwipePager = ({ onStep, style, children }) => {
  const offsetX = useSharedValue(0);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({ translationX }) => offsetX.set(translationX))
        .onEnd(({ translationX, velocityX }, isCompleted) => {
          const projectedX = translationX + velocityX * VELOCITY_PROJECTION_SEC;

          if (isCompleted && Math.abs(projectedX) >= COMMIT_DISTANCE) {
            const step = projectedX < 0 ? 1 : -1;
            offsetX.set(step * COMMIT_DISTANCE);
            scheduleOnRN(onStep, step);
          }
          offsetX.set(withSpring(0, MOTION.spring));
        }),
    [offsetX, onStep],
  );

  const pageStyle = useAnimatedStyle(() => ({
    opacity: Math.max(1 - Math.abs(offsetX.get()) / FADE_DISTANCE, 0),
    transform: [{ translateX: offsetX.get() }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[style, pageStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
};

export default SwipePager;
