import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/use-theme.ts';
import { RADIUS, SPACING } from '../tokens/index.ts';

export interface StepIndicatorProps {
  /** The accessible name, such as "Step 2 of 5". */
  label: string;
  stepCount: number;
  /** The zero-based index of the current step. */
  stepIndex: number;
}

export function StepIndicator({
  label,
  stepCount,
  stepIndex,
}: StepIndicatorProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepIndex + 1}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.step, index <= stepIndex && styles.reachedStep]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING[1] },
  step: {
    width: 16,
    height: 4,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  reachedStep: { backgroundColor: colors.accent },
}));
