import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/use-theme.ts';
import type { ColorName } from '../tokens/index.ts';

export interface SpinnerProps {
  /** Without a label the spinner is hidden from screen readers. */
  label?: string;
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({
  label,
  color = 'accentText',
  size = 'small',
}: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={label}
      aria-hidden={!label}
      color={colors[color]}
      size={size}
    />
  );
}
