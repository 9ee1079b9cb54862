import { useState } from 'react';
import { Pressable } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { MOTION } from '../../constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/**
 * A `Pressable` that shrinks while pressed. `label` is its accessible name. Screens hold dozens,
 * so it uses a CSS transition, which mounts no shared value and no worklet.
 */
const PressableScale = ({ label, role = 'button', isDisabled, style, ...pressableProps }) => {
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, !isMotionReduced && styles.transition, isPressed && styles.pressed]}
      {...pressableProps}
    />
  );
};

const styles = css.create({
  transition: { transitionProperty: 'transform', transitionDuration: MOTION.pressMs },
  pressed: { transform: [{ scale: MOTION.pressScale }] },
});

export default PressableScale;
