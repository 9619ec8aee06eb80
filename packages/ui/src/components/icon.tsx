import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/use-theme.ts';
import { SIZES, type ColorName, type Tone } from '../tokens/index.ts';

/** The default export of a `lucide-react-native/icons/*` module. */
export type IconComponent = LucideIcon;

export interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with the foreground colour of a tinted background. */
  tone?: Tone;
}

/** A decorative icon: the enclosing control supplies the accessible name. */
export function Icon({
  icon: Glyph,
  size = SIZES.icon,
  color = 'textSecondary',
  tone,
}: IconProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={tone ? tones[tone].foreground : colors[color]}
        strokeWidth={SIZES.iconStroke}
      />
    </View>
  );
}
