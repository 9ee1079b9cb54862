import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import Icon from './Icon';
import { MOTION, RADII, resolveColor } from '../../constants/theme';
import { useEasedValue } from '../../hooks/useEasedValue';
import { usePalette } from '../../hooks/usePalette';

/** The ring and check of a `Checkbox`, for use inside a larger control. */
const CheckMark = ({ isChecked, color = 'primary', ringColor = 'outline', size = 24 }) => {
  const palette = usePalette();
  const scale = useEasedValue(isChecked ? 1 : 0, MOTION.checkMs);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const sizeStyle = { width: size, height: size };
  const fill = resolveColor(palette, color);
  const border = isChecked ? fill : resolveColor(palette, ringColor);

  return (
    <View style={[styles.circle, styles.ring, sizeStyle, { borderColor: border }]}>
      {isChecked && (
        <Animated.View style={[styles.circle, sizeStyle, { backgroundColor: fill }, scaleStyle]}>
          <Icon name="checkmark-sharp" size={Math.round(size * 0.66)} color="onAccent" />
        </Animated.View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  ring: { borderWidth: 2 },
});

export default CheckMark;
