import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/use-theme.ts';
import { RADIUS, SIZES, SPACING, type ColorName } from '../tokens/index.ts';
import { Icon, type IconComponent } from './icon.tsx';
import { Spinner } from './spinner.tsx';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

const LABEL_COLORS = {
  primary: 'onAccent',
  /** For the actions that do not open, such as Close. */
  secondary: 'accentText',
  /** For an action that is expected to be refused. It stays pressable. */
  muted: 'textSecondary',
} as const satisfies Record<string, ColorName>;

export interface OpenButtonProps {
  label: string;
  /** The accessible name, which includes the gate's name. */
  accessibilityLabel: string;
  onPress: () => void;
  icon?: IconComponent;
  size?: 'regular' | 'large';
  variant?: keyof typeof LABEL_COLORS;
  /** Replaces the icon with a spinner. The button stays pressable. */
  isInProgress?: boolean;
}

// The circle has a fixed diameter, which a larger or longer label would overflow.
const MAX_FONT_SCALE = 1.4;
const MAX_SHORT_LABEL_LENGTH = 6;

const METRICS = {
  regular: { iconSize: SIZES.iconLarge, short: 'button', long: 'caption' },
  large: { iconSize: 48, short: 'title', long: 'heading' },
} as const;

export function OpenButton({
  label,
  accessibilityLabel,
  icon = LockKeyholeOpen,
  size = 'regular',
  variant = 'primary',
  isInProgress = false,
  onPress,
}: OpenButtonProps): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  const { iconSize, short, long } = METRICS[size];
  const isLabelShort = label.length <= MAX_SHORT_LABEL_LENGTH;
  return (
    <View
      style={
        size === 'large' && [
          styles.ring,
          variant === 'primary' && styles.tintedRing,
        ]
      }
    >
      <Touchable
        onPress={onPress}
        aria-label={accessibilityLabel}
        style={[styles.button, styles[size], styles[variant]]}
      >
        <View style={[styles.icon, { height: iconSize }]}>
          {isInProgress ? (
            <Spinner color={color} size={size === 'large' ? size : 'small'} />
          ) : (
            <Icon icon={icon} color={color} size={iconSize} />
          )}
        </View>
        <Text
          variant={isLabelShort ? short : long}
          color={color}
          isCentered
          style={!isLabelShort && styles.longLabel}
          maxFontSizeMultiplier={isLabelShort ? MAX_FONT_SCALE : 1}
        >
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones, shadows }) => ({
  ring: { alignSelf: 'center', padding: SPACING[3], borderRadius: RADIUS.full },
  tintedRing: { backgroundColor: tones.accent.background },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  longLabel: { paddingHorizontal: SPACING[4] },
  icon: { justifyContent: 'center' },
  regular: { width: SIZES.openButton, height: SIZES.openButton },
  large: {
    width: SIZES.openButtonLarge,
    height: SIZES.openButtonLarge,
    gap: SPACING[1],
  },
  primary: { backgroundColor: colors.accent, boxShadow: shadows.accentGlow },
  secondary: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: tones.accent.background,
  },
  muted: {
    borderWidth: 1,
    borderColor: colors.borderInput,
    backgroundColor: tones.neutral.background,
  },
}));
