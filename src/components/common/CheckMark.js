import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import Icon from './Icon';
import { MOTION, RADII, resolveColor } from '../../constants/theme';
import { useEasedValue } from '../../hooks/useEasedValue';
import { usePalette } from '../../hooks/usePalette';

const GrowingView = ({ style, children }) => {
  const scale = useEasedValue(1, MOTION.checkMs, 0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return <Animated.View style={[style, scaleStyle]}>{children}</Animated.View>;
};

/**
 * The ring and check of a `Checkbox`, for use inside a larger control. In a recycled row,
 * pass `isAnimated` only after a press, or a change of record would animate the check.
 */
const CheckMark = ({
  isChecked,
  color = 'primary',
  ringColor = 'outline',
  size = 24,
  isAnimated = true,
}) => {
  const palette = usePalette();

  // Lists show many of these, so only one that is checked while on screen gets an animated node.
  const [hasBeenUnchecked, setHasBeenUnchecked] = useState(!isChecked);
  if (!isChecked && !hasBeenUnchecked) setHasBeenUnchecked(true);
  const FillView = hasBeenUnchecked && isAnimated ? GrowingView : View;

  const sizeStyle = { width: size, height: size };
  const fill = resolveColor(palette, color);
  const border = isChecked ? fill : resolveColor(palette, ringColor);

  return (
    <View style={[styles.circle, styles.ring, sizeStyle, { borderColor: border }]}>
      {isChecked && (
        <FillView style={[styles.circle, sizeStyle, { backgroundColor: fill }]}>
          <Icon name="checkmark-sharp" size={Math.round(size * 0.66)} color="onAccent" />
        </FillView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  ring: { borderWidth: 2 },
});

export default memo(CheckMark);
