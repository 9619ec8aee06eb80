import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING, TEXT_VARIANTS, type ColorName } from '../tokens/index.ts';
import { Icon, type IconComponent } from './icon.tsx';
import { Text } from './text.tsx';

export interface IconLabelProps {
  icon: IconComponent;
  label: string;
  color?: ColorName;
}

/** One item of metadata: small text with an icon beside its first line. */
export function IconLabel({
  icon,
  label,
  color = 'textSecondary',
}: IconLabelProps): ReactElement {
  const height =
    TEXT_VARIANTS.small.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height }]}>
        <Icon icon={icon} color={color} size={16} />
      </View>
      <Text variant="small" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, gap: SPACING[2] },
  icon: { justifyContent: 'center' },
});
