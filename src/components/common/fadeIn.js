import { FadeIn, ReduceMotion } from 'react-native-reanimated';

import { MOTION } from '../../constants/theme';

/** An `entering` animation. A fade involves no motion, so it also runs with reduced motion. */
export const FADE_IN = FadeIn.duration(MOTION.fadeMs).reduceMotion(ReduceMotion.Never);
