import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/use-theme.ts';
import { RADIUS } from '../tokens/index.ts';

const LEVELS = [1, 2, 3, 4];
const BAR_HEIGHT_STEP = 5;

export interface SignalBarsProps {
  /** 1 (weak) to 4 (strong). */
  level: number;
}

/** Decorative: the enclosing row names the strength. */
export function SignalBars({ level }: SignalBarsProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bars}>
      {LEVELS.map((barLevel) => (
        <View
          key={barLevel}
          style={[
            styles.bar,
            barLevel <= level && styles.activeBar,
            { height: barLevel * BAR_HEIGHT_STEP },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: RADIUS.full, backgroundColor: colors.border },
  activeBar: { backgroundColor: colors.textPrimary },
}));
