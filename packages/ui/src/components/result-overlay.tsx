import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useAnnouncement } from '../hooks/use-announcement.ts';
import { createThemedStyles } from '../theme/use-theme.ts';
import { RADIUS, SIZES, SPACING } from '../tokens/index.ts';
import { Button, type Action, type ButtonVariant } from './button.tsx';
import {
  FullScreenModal,
  type FullScreenModalProps,
} from './full-screen-modal.tsx';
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
  /** Emphasised below the message of a failure, and announced before it. */
  warning?: string | null;
  /** Replaces the icon of `status`, or the spinner while pending. */
  icon?: IconComponent;
  /** The first action of a failure is the primary one. */
  actions?: readonly Action[];
  /** Called for the system Back action, and after a success has been shown. */
  onDismiss: () => void;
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

function OverlayWindow(windowProps: FullScreenModalProps): ReactElement {
  if (Platform.OS !== 'ios') return <FullScreenModal {...windowProps} />;
  // A voice request can arrive while a sheet is open. iOS then presents no second
  // modal, and draws the sheet above every view of the app's root.
  return (
    <FullWindowOverlay>
      <View
        collapsable={false}
        onAccessibilityEscape={windowProps.onDismiss}
        style={StyleSheet.absoluteFill}
      >
        {windowProps.children}
      </View>
    </FullWindowOverlay>
  );
}

/** Covers the whole screen while mounted. Mount it at the root, after the navigator. */
export function ResultOverlay({
  status,
  subject,
  title,
  message,
  warning,
  icon = STATUS_ICONS[status],
  actions = [],
  onDismiss,
}: ResultOverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const color = status === 'pending' ? 'textPrimary' : 'onStatusFill';
  const iconColor = status === 'pending' ? 'accentText' : color;
  const handleTimeout = useEffectEvent(onDismiss);
  useAnnouncement(
    [title, warning, message].filter(Boolean).join('. '),
    status === 'pending' ? 'replaceable' : 'urgent'
  );
  useEffect(() => Keyboard.dismiss(), []);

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
          {warning ? (
            <View role="alert" style={styles.warning}>
              <Icon icon={TriangleAlert} color={color} size={SIZES.iconLarge} />
              <Text variant="bodyStrong" color={color}>
                {warning}
              </Text>
            </View>
          ) : null}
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
  warning: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACING[3],
    padding: SPACING[4],
    borderRadius: RADIUS.card,
    backgroundColor: colors.onStatusButton,
  },
  actions: { gap: SPACING[3], minHeight: SIZES.control },
}));
