import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {
  createContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Easing, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { announceMessage } from '../hooks/use-announcement.ts';
import { createThemedStyles } from '../theme/use-theme.ts';
import { MOTION, RADIUS, SPACING } from '../tokens/index.ts';
import { Icon, type IconProps } from './icon.tsx';
import { Text } from './text.tsx';

const TOAST_ICONS = {
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'danger' },
  info: { icon: Info, color: 'info' },
} as const satisfies Record<string, IconProps>;

export type ToastType = keyof typeof TOAST_ICONS;

const DISPLAY_MS: Record<ToastType, number> = {
  success: 3000,
  error: 6000,
  info: 4000,
};

export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: DISPLAY_MS[type] });
  announceMessage(message);
}

interface ToastCardProps {
  iconProps: IconProps;
  message: string | undefined;
}

function ToastCard({ iconProps, message }: ToastCardProps): ReactElement {
  const styles = useStyles();
  const maxWidth = useWindowDimensions().width - 2 * SPACING[4];
  return (
    <View role="alert" style={[styles.toast, { maxWidth }]}>
      <Icon {...iconProps} />
      <Text variant="smallStrong">{message}</Text>
    </View>
  );
}

// The library only moves a hidden toast off screen, where a screen reader would
// still find it, so it is unmounted instead.
const TOAST_CONFIG: ToastConfig = Object.fromEntries(
  Object.entries(TOAST_ICONS).map(([type, iconProps]) => [
    type,
    ({ text1, isVisible }) =>
      isVisible && <ToastCard iconProps={iconProps} message={text1} />,
  ])
);

/** Receives the height of the visible screen's footer, with its bottom inset. */
export const SetFooterHeightContext = createContext<
  ((height: number) => void) | null
>(null);

/**
 * Displays the messages of `showToast` above the footer, where they cover
 * neither a title nor the main action. Mount it once, around the navigator.
 */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomOffset = Math.max(footerHeight, insets.bottom) + SPACING[4];
  return (
    <SetFooterHeightContext value={setFooterHeight}>
      <View style={useStyles().container}>
        {' '}
        {children}
        <Toast
          config={TOAST_CONFIG}
          position="bottom"
          bottomOffset={bottomOffset}
          keyboardOffset={bottomOffset - insets.bottom}
          animationConfig={{
            type: 'timing',
            duration: isMotionReduced ? 0 : MOTION.mediumMs,
            easing: Easing.bezier(...MOTION.bezierPoints),
          }}
        />
      </View>
    </SetFooterHeightContext>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { flex: 1, overflow: 'hidden' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING[2],
    paddingHorizontal: SPACING[4],
    paddingVertical: SPACING[3],
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
}));
