import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/use-theme.ts';
import { RADIUS, SIZES, SPACING } from '../tokens/index.ts';
import { Icon, type IconComponent } from './icon.tsx';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

export interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconComponent;
  /** A `button` chip opens a picker, and shows a chevron. */
  role?: 'checkbox' | 'button';
  isSelected: boolean;
  /** A circle for a short label, in a compact `ChipGroup`. */
  isCompact?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  role = 'checkbox',
  isSelected,
  isCompact = false,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = isSelected ? 'accent' : undefined;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        isCompact && styles.compactChip,
        isSelected && styles.selectedChip,
      ]}
    >
      {icon && <Icon icon={icon} tone={tone} size={16} />}
      <Text variant="smallStrong" tone={tone} numberOfLines={1}>
        {label}
      </Text>
      {role === 'button' && <Icon icon={ChevronDown} tone={tone} size={16} />}
    </Touchable>
  );
}

export interface ChipGroupProps {
  /** The accessible name. */
  label: string;
  isCompact?: boolean;
  children: ReactNode;
}

export function ChipGroup({
  label,
  isCompact = false,
  children,
}: ChipGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.group, isCompact && styles.compactGroup]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING[2] },
  // Seven chips fit inside a card on a 390-point screen.
  compactGroup: { columnGap: 2 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING[2],
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING[4],
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  compactChip: { paddingHorizontal: SPACING[1] },
  selectedChip: {
    borderColor: colors.accent,
    backgroundColor: tones.accent.background,
  },
}));
