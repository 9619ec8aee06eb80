import {
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/use-theme.ts';
import { SIZES, SPACING } from '../tokens/index.ts';
import { IconButton, type IconButtonProps } from './icon-button.tsx';
import { KeyboardAvoidance } from './keyboard-avoidance.tsx';
import {
  BottomInsetContext,
  ScreenScrollView,
  type RefreshProps,
} from './screen-content.tsx';
import { Text } from './text.tsx';
import { SetFooterHeightContext } from './toast.tsx';

export interface ScreenProps extends RefreshProps {
  /** The header is omitted when there is no title and no navigation button. */
  title?: string;
  subtitle?: string;
  /** The Back or menu button. */
  navigationButton?: IconButtonProps;
  /** Controls at the end of the header. */
  headerActions?: ReactNode;
  /** Stays above the keyboard and the home bar; holds the main action. */
  footer?: ReactNode;
  /** Pass `false` when the child is a `ScreenList`, which scrolls by itself. */
  isScrollable?: boolean;
  /** Pass `false` while the navigator keeps it mounted below another screen. */
  isFocused?: boolean;
  children: ReactNode;
}

/** The header does not scroll, so larger text would displace the content. */
const MAX_HEADER_FONT_SCALE = 1.4;

export function Screen({
  title,
  subtitle,
  navigationButton,
  headerActions,
  footer,
  isScrollable = true,
  isFocused = true,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const setFooterHeight = use(SetFooterHeightContext);

  useEffect(() => {
    if (isFocused) setFooterHeight?.(footerHeight);
  }, [footerHeight, isFocused, setFooterHeight]);

  return (
    <KeyboardAvoidance scope="screen" style={[styles.screen, safeAreaStyle]}>
      <View style={styles.column}>
        {(title !== undefined || navigationButton) && (
          <View style={styles.header}>
            {navigationButton && <IconButton {...navigationButton} />}
            <View
              style={[styles.titles, !navigationButton && styles.insetTitles]}
            >
              {title ? (
                <Text
                  variant="heading"
                  role="heading"
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                >
                  {title}
                </Text>
              ) : null}
              {subtitle ? (
                <Text
                  variant="small"
                  color="textSecondary"
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                >
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {headerActions}
          </View>
        )}
        <BottomInsetContext value={footer ? 0 : insets.bottom}>
          <View style={styles.body}>
            {isScrollable ? (
              <ScreenScrollView onRefresh={onRefresh}>
                {children}
              </ScreenScrollView>
            ) : (
              children
            )}
          </View>
        </BottomInsetContext>
        {footer ? (
          <ScrollView
            alwaysBounceVertical={false}
            scrollsToTop={false}
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent }) =>
              setMeasuredFooterHeight(nativeEvent.layout.height)
            }
            style={styles.footer}
            contentContainerStyle={[
              styles.footerContent,
              { paddingBottom: insets.bottom + SPACING[3] },
            ]}
          >
            {footer}
          </ScrollView>
        ) : null}
      </View>
    </KeyboardAvoidance>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING[1],
    minHeight: SPACING[16],
    paddingHorizontal: SPACING[2],
    paddingVertical: SPACING[2],
  },
  titles: { flex: 1 },
  insetTitles: { paddingStart: SPACING[2] },
  body: { flex: 1 },
  footerContent: {
    gap: SPACING[2],
    paddingHorizontal: SPACING[4],
    paddingTop: SPACING[3],
  },
  // With large text and the keyboard open, it would otherwise cover the body.
  footer: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '50%',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
