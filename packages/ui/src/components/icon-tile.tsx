import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/use-theme.ts';
import { RADIUS, SIZES, type Tone } from '../tokens/index.ts';
import { Icon, type IconComponent } from './icon.tsx';

export interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  /** `regular` is a rounded square for rows; the others are circles. */
  size?: 'regular' | 'large' | 'hero';
}

const ICON_SIZES = { regular: SIZES.icon, large: 30, hero: 64 };

export function IconTile({
  icon,
  tone = 'accent',
  size = 'regular',
}: IconTileProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={[styles.tile, styles[size], { backgroundColor }]}>
      <Icon icon={icon} tone={tone} size={ICON_SIZES[size]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 40, height: 40, borderRadius: RADIUS.control },
  large: { width: 64, height: 64, borderRadius: RADIUS.full },
  hero: { width: 112, height: 112, borderRadius: RADIUS.full },
});
