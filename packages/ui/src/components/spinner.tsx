import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/use-theme.ts';
import type { ColorName } from '../tokens/index.ts';

export interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

/** Decorative: the enclosing control reports that it is busy. */
export function Spinner({
  color = 'accentText',
  size = 'small',
}: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden color={colors[color]} size={size} />;
}
