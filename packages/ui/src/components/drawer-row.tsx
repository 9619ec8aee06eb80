import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { createThemedStyles } from '../theme/use-theme.ts';
import { RADIUS, SIZES, SPACING } from '../tokens/index.ts';
import { Icon, type IconComponent } from './icon.tsx';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

export interface DrawerRowProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  isActive?: boolean;
}

// ARIA does not allow `aria-selected` on a button; React Native has no `aria-current`.
const ACTIVE_ATTRIBUTE =
  Platform.OS === 'web' ? 'aria-current' : 'aria-selected';

export function DrawerRow({
  icon,
  label,
  onPress,
  isActive = false,
}: DrawerRowProps): ReactElement {
  const styles = useStyles();
  const tone = isActive ? 'accent' : undefined;
  return (
    <Touchable
      {...{ [ACTIVE_ATTRIBUTE]: isActive }}
      onPress={onPress}
      style={[styles.row, isActive && styles.activeRow]}
    >
      <Icon icon={icon} tone={tone} />
      <Text variant="bodyStrong" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING[3],
    minHeight: SIZES.control,
    paddingHorizontal: SPACING[3],
    paddingVertical: SPACING[2],
    borderRadius: RADIUS.control,
  },
  activeRow: { backgroundColor: tones.accent.background },
}));
