import { memo, useId } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { useEasedValue } from '../../hooks/useEasedValue';
import { usePalette } from '../../hooks/usePalette';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const ASPECT_RATIO = 80 / 100;
const OUTLINE = 'M7 2H73Q78 2 77.5 7L69.5 87Q68.4 98 57 98H23Q11.6 98 10.5 87L2.5 7Q2 2 7 2Z';
const SCALE_MARKS = 'M62 26h7M60.5 50h6.5M58 74h6.5';

/** A bubble shows once the water covers it. */
const BUBBLES = [
  { cx: 44, cy: 82, r: 1.7, minFraction: 0.22 },
  { cx: 28, cy: 74, r: 1.3, minFraction: 0.31 },
  { cx: 52, cy: 70, r: 2.6, minFraction: 0.37 },
];

const buildWavePath = (fraction, { offset, amplitude }) => {
  'worklet';
  // An empty glass hides the waves below its floor.
  const surfaceY = fraction > 0 ? 96 - 88 * fraction + offset : 104;
  return `M0 ${surfaceY}q10 ${amplitude} 20 0t20 0t20 0t20 0V104H0Z`;
};

const GlassDefinitions = memo(function GlassDefinitions({ id }) {
  const { glassGradient } = usePalette();

  return (
    <Defs>
      <ClipPath id={`${id}clip`}>
        <Path d={OUTLINE} />
      </ClipPath>
      <LinearGradient id={`${id}water`} x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={glassGradient[0]} />
        <Stop offset="1" stopColor={glassGradient[1]} />
      </LinearGradient>
    </Defs>
  );
});

const GlassRim = memo(function GlassRim({ width }) {
  const palette = usePalette();

  return (
    <G fill="none" stroke={palette.water.fill} strokeLinecap="round">
      <Path d={OUTLINE} strokeWidth={Math.min(2.2, 220 / width)} />
      <Path d={SCALE_MARKS} strokeWidth={Math.min(1.8, 180 / width)} opacity={0.5} />
    </G>
  );
});

/** `level` is a shared value, so the waves move without a render. */
const Waves = memo(function Waves({ id, level }) {
  const palette = usePalette();

  const backWaveProps = useAnimatedProps(() => ({
    d: buildWavePath(level.get(), { offset: -2.2, amplitude: 4 }),
  }));
  const frontWaveProps = useAnimatedProps(() => ({
    d: buildWavePath(level.get(), { offset: 0, amplitude: -4 }),
  }));

  return (
    <G clipPath={`url(#${id}clip)`}>
      <AnimatedPath animatedProps={backWaveProps} fill={palette.glassGradient[0]} opacity={0.4} />
      <AnimatedPath animatedProps={frontWaveProps} fill={`url(#${id}water)`} />
    </G>
  );
});

/** A decorative glass, filled to `fraction` (0 to 1). */
const WaterGlass = ({ fraction, width }) => {
  const palette = usePalette();
  const id = useId();
  const level = useEasedValue(fraction);

  return (
    <View aria-hidden>
      <Svg width={width} height={width / ASPECT_RATIO} viewBox="0 0 80 100">
        <GlassDefinitions id={id} />
        <Path d={OUTLINE} fill={palette.inset} />
        <Waves id={id} level={level} />
        {BUBBLES.filter(({ minFraction }) => fraction >= minFraction).map(({ cx, cy, r }) => (
          <Circle key={cy} cx={cx} cy={cy} r={r} fill={palette.white} opacity={0.55} />
        ))}
        <GlassRim width={width} />
      </Svg>
    </View>
  );
};

export default WaterGlass;
