import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getProgressProps } from './progressProps';
import { RADII } from '../../constants/theme';
import { clampNumber } from '../../domain/numbers';
import { useEasedValue } from '../../hooks/useEasedValue';
import { usePalette } from '../../hooks/usePalette';

/** A bar filled to `fraction` (0 to 1). With `label` screen readers announce it. */
const ProgressBar = ({ fraction, label, tone = 'primary', height = 10, style }) => {
  const { container, fill } = usePalette()[tone];
  const clampedFraction = clampNumber(fraction, 0, 1);
  const easedFraction = useEasedValue(clampedFraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${easedFraction.get() * 100}%` }));

  return (
    <View
      style={[styles.track, { height, backgroundColor: container }, style]}
      {...getProgressProps(label, clampedFraction)}
    >
      <Animated.View style={[styles.fill, { backgroundColor: fill }, widthStyle]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: RADII.round },
  fill: { height: '100%', borderRadius: RADII.round },
});

export default ProgressBar;
