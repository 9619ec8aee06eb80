import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/use-theme.ts';
import { RADIUS, SIZES, SPACING, type Tone } from '../tokens/index.ts';
import { Icon, type IconComponent } from './icon.tsx';
import { Text } from './text.tsx';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon icon={icon} tone={tone} size={SIZES.iconSmall} />}
        <Text variant="caption" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content width in both a row and a column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING[1],
    paddingHorizontal: SPACING[2],
    paddingVertical: SPACING[1],
    borderRadius: RADIUS.full,
  },
});
