import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/use-theme.ts';
import { RADIUS, SIZES, SPACING } from '../tokens/index.ts';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { Touchable } from './touchable.tsx';

export interface OpenButtonProps {
  label: string;
  /** The accessible name, which includes the gate's name. */
  accessibilityLabel: string;
  onPress: () => void;
  size?: 'regular' | 'large';
}

/** The circle has a fixed diameter, which a larger label would overflow. */
const MAX_FONT_SCALE = 1.4;

export function OpenButton({
  label,
  accessibilityLabel,
  size = 'regular',
  onPress,
}: OpenButtonProps): ReactElement {
  const styles = useStyles();
  const isLarge = size === 'large';
  return (
    <View style={isLarge && styles.ring}>
      <Touchable
        onPress={onPress}
        aria-label={accessibilityLabel}
        style={[styles.button, styles[size]]}
      >
        <Icon
          icon={LockKeyholeOpen}
          color="onAccent"
          size={isLarge ? 48 : SIZES.iconLarge}
        />
        <Text
          variant={isLarge ? 'title' : 'button'}
          color="onAccent"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones, shadows }) => ({
  ring: {
    alignSelf: 'center',
    padding: SPACING[3],
    borderRadius: RADIUS.full,
    backgroundColor: tones.accent.background,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
    boxShadow: shadows.accentGlow,
  },
  regular: { width: SIZES.openButton, height: SIZES.openButton },
  large: {
    width: SIZES.openButtonLarge,
    height: SIZES.openButtonLarge,
    gap: SPACING[1],
  },
}));
