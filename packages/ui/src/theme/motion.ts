import { Easing, type WithTimingConfig } from 'react-native-reanimated';
import { MOTION } from '../tokens/index.ts';

const easing = Easing.bezier(...MOTION.bezierPoints);

/** Reanimated skips these animations when the system asks for reduced motion. */
export const TIMINGS = {
  short: { duration: MOTION.shortMs, easing },
  medium: { duration: MOTION.mediumMs, easing },
  long: { duration: MOTION.longMs, easing },
} satisfies Record<string, WithTimingConfig>;
