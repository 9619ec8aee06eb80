import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import {
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useAnnouncement } from '../hooks/use-announcement.ts';
import { useTimedDismissal } from '../hooks/use-timed-dismissal.ts';
import { createThemedStyles } from '../theme/use-theme.ts';
import { RADIUS, SIZES, SPACING, type Tone } from '../tokens/index.ts';
import { Button, type Action } from './button.tsx';
import { DoubleTapBoundary } from './double-tap-boundary.tsx';
import {
  FullScreenModal,
  type FullScreenModalProps,
} from './full-screen-modal.tsx';
import { IconTile } from './icon-tile.tsx';
import { Icon, type IconComponent } from './icon.tsx';
import { Spinner } from './spinner.tsx';
import { Text } from './text.tsx';

export type ResultStatus =
  'pending' | 'success' | 'info' | 'question' | 'failure';

/** Each action has a fixed position, which stays empty without it. */
export interface ResultOverlayProps {
  status: ResultStatus;
  /** What the result applies to, such as the gate's name. */
  subject: string;
  title: string;
  message?: string;
  /** Emphasised below the message, and announced before it. */
  warning?: string | null;
  /** Replaces the icon of `status`, or the spinner while pending. */
  icon?: IconComponent;
  /** A control that replaces the icon. */
  control?: ReactElement;
  topAction?: Action;
  /** In the middle. */
  mainAction?: Action;
  /** At the bottom. Without it, any tap or a timeout dismisses the overlay. */
  dismissLabel?: string;
  /** Also called for the system Back action. */
  onDismiss: () => void;
}

const ICON_AREA_HEIGHT = 112;
const STATUS_SYMBOLS: Record<
  ResultStatus,
  { icon?: IconComponent; tone: Tone }
> = {
  pending: { tone: 'accent' },
  success: { icon: CircleCheck, tone: 'success' },
  info: { icon: Info, tone: 'info' },
  question: { icon: CircleQuestionMark, tone: 'warning' },
  failure: { icon: CircleX, tone: 'danger' },
};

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
        <DoubleTapBoundary>{windowProps.children}</DoubleTapBoundary>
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
  icon = STATUS_SYMBOLS[status].icon,
  control,
  topAction,
  mainAction,
  dismissLabel,
  onDismiss,
}: ResultOverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTransient = dismissLabel === undefined;
  const isHidden = useTimedDismissal(isTransient, onDismiss);
  useAnnouncement(
    [title, warning, message].filter(Boolean).join('. '),
    status === 'pending' ? 'replaceable' : 'urgent'
  );
  useEffect(() => Keyboard.dismiss(), []);

  const symbol = icon ? (
    <IconTile icon={icon} tone={STATUS_SYMBOLS[status].tone} size="hero" />
  ) : (
    <Spinner size="large" />
  );

  return (
    <OverlayWindow label={subject} onDismiss={onDismiss}>
      <View
        style={[
          styles.surface,
          { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING[6] },
          isHidden && styles.hidden,
        ]}
      >
        <ScrollView contentContainerStyle={[styles.column, styles.body]}>
          <View style={styles.symbol}>{control ?? symbol}</View>
          <View role="alert" style={styles.text}>
            <Text variant="subheading" color="textSecondary" isCentered>
              {subject}
            </Text>
            <Text variant="display" role="heading" isCentered>
              {title}
            </Text>
            {message ? (
              <Text color="textSecondary" isCentered>
                {message}
              </Text>
            ) : null}
          </View>
          {warning ? (
            <View role="alert" style={styles.warning}>
              <Icon
                icon={TriangleAlert}
                tone="warning"
                size={SIZES.iconLarge}
              />
              <Text variant="bodyStrong" tone="warning">
                {warning}
              </Text>
            </View>
          ) : null}
        </ScrollView>
        <View style={[styles.column, styles.actions]}>
          {topAction && <Button {...topAction} />}
          <View style={styles.actionSlot}>
            {mainAction && (
              <Button
                {...mainAction}
                variant={topAction ? 'secondary' : 'primary'}
              />
            )}
          </View>
          {dismissLabel ? (
            <Button
              label={dismissLabel}
              variant="secondary"
              onPress={onDismiss}
            />
          ) : null}
        </View>
      </View>
      {isTransient && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
      )}
    </OverlayWindow>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  surface: { flex: 1, backgroundColor: colors.surface },
  hidden: { opacity: 0 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    paddingHorizontal: SPACING[5],
  },
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING[5],
    paddingVertical: SPACING[4],
  },
  symbol: { minHeight: ICON_AREA_HEIGHT, justifyContent: 'center' },
  text: { alignSelf: 'stretch', gap: SPACING[2] },
  warning: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACING[3],
    padding: SPACING[4],
    borderRadius: RADIUS.card,
    backgroundColor: tones.warning.background,
  },
  actionSlot: { minHeight: SIZES.control },
  actions: { gap: SPACING[3] },
}));
