import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { TIMINGS } from '../theme/motion.ts';
import { createThemedStyles } from '../theme/use-theme.ts';
import { MOTION, OPACITY, RADIUS, SPACING } from '../tokens/index.ts';
import { Card } from './card.tsx';

export interface SkeletonListProps {
  /** The accessible name, such as "Loading". */
  label: string;
  rowCount?: number;
}

export function SkeletonList({
  label,
  rowCount = 3,
}: SkeletonListProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(OPACITY.disabled, TIMINGS.long);
    opacity.set(withRepeat(withDelay(MOTION.longMs, fade), -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.list}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Card key={rowIndex}>
          <Animated.View style={[styles.row, animatedStyle]}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.title]} />
              <View style={styles.line} />
            </View>
          </Animated.View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING[3] },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING[3] },
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.control,
    backgroundColor: colors.border,
  },
  lines: { flex: 1, gap: SPACING[2] },
  line: {
    width: '40%',
    height: 10,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  title: { width: '65%', height: 14 },
}));
