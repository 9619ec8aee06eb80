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
  secondary: 'textPrimary',
  ghost: 'accentText',
  destructive: 'onDanger',
  destructiveGhost: 'danger',
} as const satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

/** A labelled callback that a component renders as a button. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  isBusy?: boolean;
}

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  isDisabled?: boolean;
  /** Sizes the button to its label, for use inside a row. */
  isCompact?: boolean;
  /** The accessible name, where `label` alone is ambiguous. */
  accessibilityLabel?: string;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  isCompact = false,
  accessibilityLabel = label,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-label={accessibilityLabel}
      isBusy={isBusy}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.fullWidth,
        styles[variant],
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon icon={icon} color={color} />}
        <Text
          variant={isCompact ? 'smallStrong' : 'button'}
          color={color}
          isCentered
        >
          {label}
        </Text>
      </View>
      {isBusy && (
        <View style={styles.spinner}>
          <Spinner color={color} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingVertical: SPACING[2],
    borderRadius: RADIUS.control,
  },
  fullWidth: {
    alignSelf: 'stretch',
    minHeight: SIZES.control,
    paddingHorizontal: SPACING[4],
  },
  compact: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    paddingHorizontal: SPACING[3],
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING[2],
  },
  hidden: { opacity: 0 },
  spinner: { position: 'absolute', inset: 0, justifyContent: 'center' },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.surfaceRaised,
    borderWidth: 1,
    borderColor: colors.border,
  },
  ghost: {},
  destructive: { backgroundColor: colors.danger },
  destructiveGhost: {},
}));
