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
  /** Trailing text, such as a gate count. */
  detail?: string;
}

// ARIA does not allow `aria-selected` on a button; React Native has no `aria-current`.
const ACTIVE_ATTRIBUTE =
  Platform.OS === 'web' ? 'aria-current' : 'aria-selected';

export function DrawerRow({
  icon,
  label,
  onPress,
  isActive = false,
  detail,
}: DrawerRowProps): ReactElement {
  const styles = useStyles();
  const tone = isActive ? 'accent' : undefined;
  return (
    <Touchable
      {...{ [ACTIVE_ATTRIBUTE]: isActive }}
      aria-label={label}
      onPress={onPress}
      style={[styles.row, isActive && styles.activeRow]}
    >
      <Icon icon={icon} tone={tone} />
      <Text variant="bodyStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text variant="smallStrong" color="textSecondary" tone={tone}>
          {detail}
        </Text>
      ) : null}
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
  label: { flex: 1 },
}));
