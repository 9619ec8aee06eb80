import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { createThemedStyles } from '../theme/use-theme.ts';
import { RADIUS, SIZES, SPACING } from '../tokens/index.ts';
import type { Action } from './button.tsx';
import { IsReadOnlyContext } from './fieldset.tsx';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';

export interface SwipeableRowProps {
  /** A destructive action, which must ask for confirmation. */
  action: Action;
  /** Must offer `action` as a button too: screen readers get no swipe. */
  children: ReactNode;
}

/** Starts `action` when the row is swiped towards its start edge. */
export function SwipeableRow({
  action,
  children,
}: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={() => {
        swipeableRef.current?.close();
        action.onPress();
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          {action.icon && (
            <Icon icon={action.icon} color="onDanger" size={SIZES.iconLarge} />
          )}
          <Text variant="smallStrong" color="onDanger">
            {action.label}
          </Text>
        </View>
      )}
    >
      {/* The release that ends a swipe must not press the row. */}
      <IsReadOnlyContext value={isSwiping}>{children}</IsReadOnlyContext>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { overflow: 'visible' },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING[1],
    // The inset keeps it from showing at the corners of the closed row.
    margin: SPACING[1],
    marginStart: SPACING[2],
    paddingHorizontal: SPACING[6],
    borderRadius: RADIUS.card,
    backgroundColor: colors.danger,
  },
}));
