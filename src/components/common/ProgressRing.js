import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { getProgressProps } from './progressProps';
import { resolveColor } from '../../constants/theme';
import { clampNumber } from '../../domain/numbers';
import { useEasedValue } from '../../hooks/useEasedValue';
import { usePalette } from '../../hooks/usePalette';

const END_DOT_RATIO = 0.28;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A dot on the end of the arc. `fraction` is a shared value. */
const EndDot = ({ fraction, centre, ringRadius, ...circleProps }) => {
  const positionProps = useAnimatedProps(() => {
    const angle = 2 * Math.PI * fraction.get();

    return { cx: centre + ringRadius * Math.cos(angle), cy: centre + ringRadius * Math.sin(angle) };
  });

  return <AnimatedCircle animatedProps={positionProps} {...circleProps} />;
};

/** A ring filled clockwise to `fraction` (0 to 1), around centred children. */
const ProgressRing = ({
  fraction,
  label,
  tone = 'primary',
  trackColor,
  endDotColor,
  size = 96,
  strokeWidth = 8,
  style,
  children,
}) => {
  const palette = usePalette();
  const clampedFraction = clampNumber(fraction, 0, 1);
  const easedFraction = useEasedValue(clampedFraction);

  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - easedFraction.get()),
    // A round cap would draw a dot at 0.
    strokeOpacity: easedFraction.get() > 0 ? 1 : 0,
  }));

  return (
    <View
      style={[styles.ring, { width: size, height: size }, style]}
      {...getProgressProps(label, clampedFraction)}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle
            stroke={resolveColor(palette, trackColor ?? palette[tone].container)}
            {...circleProps}
          />
          <AnimatedCircle
            stroke={palette[tone].fill}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
            {...circleProps}
          />
          {endDotColor && clampedFraction > 0 && (
            <EndDot
              fraction={easedFraction}
              centre={size / 2}
              ringRadius={radius}
              r={strokeWidth * END_DOT_RATIO}
              fill={resolveColor(palette, endDotColor)}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

export default ProgressRing;
