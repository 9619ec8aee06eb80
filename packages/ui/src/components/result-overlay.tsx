import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import {
  useEffect,
  useEffectEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/use-announcement.ts';
import { createThemedStyles } from '../theme/use-theme.ts';
import { SIZES, SPACING } from '../tokens/index.ts';
import { Button, type Action, type ButtonVariant } from './button.tsx';
import { Icon, type IconComponent } from './icon.tsx';
import { Spinner } from './spinner.tsx';
import { Text } from './text.tsx';

export type ResultStatus = 'pending' | 'success' | 'failure';

export interface ResultOverlayProps {
  status: ResultStatus;
  /** What the result applies to, such as the gate's name. */
  subject?: string;
  title: string;
  message?: string;
  /** Replaces the icon of `status`, or the spinner while pending. */
  icon?: IconComponent;
  /** The first action of a failure is the primary one. */
  actions?: readonly Action[];
  /** Called for the system Back action, and after a success has been shown. */
  onDismiss: () => void;
  children?: ReactNode;
}

const SUCCESS_DISPLAY_MS = 2000;
const ICON_SIZE = 72;
const STATUS_ICONS = {
  pending: undefined,
  success: CircleCheck,
  failure: CircleX,
};

function getActionVariant(
  status: ResultStatus,
  actionIndex: number
): ButtonVariant {
  if (status === 'pending') return 'secondary';
  return status === 'failure' && actionIndex === 0
    ? 'overlayPrimary'
    : 'overlaySecondary';
}

interface OverlayWindowProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

function OverlayWindow({
  label,
  onDismiss,
  children,
}: OverlayWindowProps): ReactElement {
  // iOS does not present a modal while an unrelated one, such as a sheet, is open.
  if (Platform.OS === 'ios') {
    return (
      <View
        aria-modal
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}

/** Covers the whole screen while mounted. Mount it at the root, after the navigator. */
export function ResultOverlay({
  status,
  subject,
  title,
  message,
  icon = STATUS_ICONS[status],
  actions = [],
  onDismiss,
  children,
}: ResultOverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const color = status === 'pending' ? 'textPrimary' : 'onStatusFill';
  const iconColor = status === 'pending' ? 'accentText' : color;
  const handleTimeout = useEffectEvent(onDismiss);
  useAnnouncement([title, message].filter(Boolean).join('. '));

  useEffect(() => {
    if (status !== 'success') return undefined;
    const timer = setTimeout(() => handleTimeout(), SUCCESS_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [status]);

  return (
    <OverlayWindow label={subject ?? title} onDismiss={onDismiss}>
      <ScrollView
        style={styles[status]}
        contentContainerStyle={[
          styles.content,
          {
            paddingTop: insets.top + SPACING[6],
            paddingBottom: insets.bottom + SPACING[6],
          },
        ]}
      >
        <View style={styles.body}>
          <View style={styles.icon}>
            {icon ? (
              <Icon icon={icon} color={iconColor} size={ICON_SIZE} />
            ) : (
              <Spinner size="large" />
            )}
          </View>
          <View role="alert" style={styles.text}>
            {subject ? (
              <Text variant="subheading" color={color} isCentered>
                {subject}
              </Text>
            ) : null}
            <Text variant="display" role="heading" color={color} isCentered>
              {title}
            </Text>
            {message ? (
              <Text variant="bodyStrong" color={color} isCentered>
                {message}
              </Text>
            ) : null}
          </View>
          {children}
        </View>
        <View style={styles.actions}>
          {actions.map((action, actionIndex) => (
            <Button
              key={action.label}
              {...action}
              variant={getActionVariant(status, actionIndex)}
            />
          ))}
        </View>
      </ScrollView>
    </OverlayWindow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pending: { backgroundColor: colors.background },
  success: { backgroundColor: colors.successFill },
  failure: { backgroundColor: colors.dangerFill },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: SPACING[6],
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    paddingHorizontal: SPACING[5],
  },
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING[5],
  },
  icon: { height: ICON_SIZE, justifyContent: 'center' },
  text: { alignSelf: 'stretch', gap: SPACING[2] },
  actions: { gap: SPACING[3], minHeight: SIZES.control },
}));
