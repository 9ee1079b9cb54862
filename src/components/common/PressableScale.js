import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION } from '../../constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A `Pressable` that shrinks while pressed. `label` is its accessible name. */
const PressableScale = ({ label, role = 'button', isDisabled, style, ...pressableProps }) => {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const animateScale = (target) => scale.set(withTiming(target, { duration: MOTION.pressMs }));

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPressIn={() => animateScale(MOTION.pressScale)}
      onPressOut={() => animateScale(1)}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
};

export default PressableScale;
