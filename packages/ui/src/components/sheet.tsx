import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TIMINGS } from '../theme/motion.ts';
import { createThemedStyles } from '../theme/use-theme.ts';
import { RADIUS, SIZES, SPACING } from '../tokens/index.ts';
import { Button } from './button.tsx';
import { FullScreenModal } from './full-screen-modal.tsx';
import { Text } from './text.tsx';

export const IsInSheetContext = createContext(false);

export interface SheetControlProps {
  isOpen: boolean;
  title: string;
  /** The text action in the title row, which closes the sheet. */
  closeLabel: string;
  onClose: () => void;
}

export interface SheetProps extends SheetControlProps {
  /** When `false`, only the text action closes the sheet, which protects typed text. */
  isDismissible?: boolean;
  /** Fixes the height and omits the scroll view, for a virtualised list. */
  isFullHeight?: boolean;
  /** Keeps the sheet open until a request that it started has a result. */
  isBusy?: boolean;
  /** Pass `false` for content with vertical gestures, such as a picker wheel. */
  isContentDraggable?: boolean;
  /** Called when the opening animation ends. */
  onOpened?: () => void;
  children: ReactNode;
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];

/**
 * A modal bottom sheet whose children are mounted only while it is open. iOS
 * presents one modal per parent: to stack two, render one inside the other.
 */
export function Sheet({
  isOpen,
  ...sheetProps
}: SheetProps): ReactElement | null {
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

// React Native's Modal is used in place of BottomSheetModal because it confines
// screen-reader focus, handles Android's Back button and keeps React context.
function PresentedSheet({
  title,
  closeLabel,
  onClose,
  isDismissible = true,
  isFullHeight = false,
  isBusy = false,
  isContentDraggable = true,
  onOpened,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const snapIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: snapIndex.get() + 1 }));

  const canDismiss = isDismissible && !isBusy;

  // The keyboard of the screen below would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  function closeSheet(): void {
    sheetRef.current?.forceClose();
  }

  function dismissSheet(): void {
    if (canDismiss) closeSheet();
  }

  const content = (
    <View
      style={[
        styles.content,
        isFullHeight
          ? styles.fill
          : { paddingBottom: insets.bottom + SPACING[5] },
      ]}
    >
      <View style={styles.titleRow}>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        <Button
          label={closeLabel}
          variant="ghost"
          isCompact
          isDisabled={isBusy}
          onPress={closeSheet}
        />
      </View>
      <IsInSheetContext value>{children}</IsInSheetContext>
    </View>
  );

  return (
    <FullScreenModal label={title} onDismiss={dismissSheet}>
      <GestureHandlerRootView
        onAccessibilityEscape={dismissSheet}
        style={styles.root}
      >
        <Animated.View style={[styles.scrim, scrimStyle]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={dismissSheet}
            style={styles.scrimButton}
          />
        </Animated.View>
        <BottomSheet
          ref={sheetRef}
          // The defaults expose the whole sheet as one slider, hiding its controls.
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          animatedIndex={snapIndex}
          animationConfigs={TIMINGS.medium}
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          enableOverDrag={false}
          enablePanDownToClose={canDismiss}
          enableContentPanningGesture={isContentDraggable}
          keyboardBlurBehavior="restore"
          topInset={insets.top + SPACING[8]}
          onChange={(index) => index === 0 && onOpened?.()}
          onClose={onClose}
        >
          {isFullHeight ? (
            content
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {content}
            </BottomSheetScrollView>
          )}
        </BottomSheet>
      </GestureHandlerRootView>
    </FullScreenModal>
  );
}

function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  scrimButton: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopWidth: 1,
    borderColor: colors.border,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: SPACING[10],
    height: SPACING[1],
    marginTop: SPACING[2],
    marginBottom: SPACING[3],
    borderRadius: RADIUS.full,
    backgroundColor: colors.borderInput,
  },
  content: {
    alignSelf: 'center',
    gap: SPACING[4],
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    paddingHorizontal: SPACING[5],
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginEnd: -SPACING[3],
  },
  title: { flex: 1, alignSelf: 'center' },
}));
