import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  I18nManager,
  Platform,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';

/** Longer than the interval between the touches of a double tap. */
const SHIELD_DURATION_MS = 500;
/** Wider than the distance between those touches, and narrower than a control. */
const SHIELD_RADIUS = 36;

interface TouchPoint {
  pageX: number;
  pageY: number;
}

interface TouchTracker {
  startTouch: (isRepeatable: boolean) => void;
  endTouch: (point: TouchPoint) => void;
}

const TouchTrackerContext = createContext<TouchTracker | null>(null);
const ShieldPointContext = createContext<TouchPoint | null>(null);

function createTouchTracker(onTap: (point: TouchPoint) => void): TouchTracker {
  let isTouchRepeatable = false;
  return {
    startTouch(isRepeatable) {
      isTouchRepeatable = isRepeatable;
    },
    endTouch({ pageX, pageY }) {
      if (!isTouchRepeatable) onTap({ pageX, pageY });
    },
  };
}

/**
 * Ensures that the second touch of a double tap activates no control, whatever
 * the first one uncovered: an invisible view briefly covers the tapped point.
 * Mount it once, around the whole app.
 */
export function DoubleTapProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [shieldPoint, setShieldPoint] = useState<TouchPoint | null>(null);
  const [tracker] = useState(() => createTouchTracker(setShieldPoint));

  useEffect(() => {
    if (!shieldPoint) return undefined;
    const timer = setTimeout(() => setShieldPoint(null), SHIELD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [shieldPoint]);

  // A browser activates a control at `click`, which it targets after `touchend`.
  useEffect(() => {
    if (Platform.OS !== 'web') return undefined;
    document.addEventListener('click', tracker.endTouch, true);
    return () => document.removeEventListener('click', tracker.endTouch, true);
  }, [tracker]);

  return (
    <TouchTrackerContext value={tracker}>
      <ShieldPointContext value={shieldPoint}>
        <DoubleTapBoundary>{children}</DoubleTapBoundary>
      </ShieldPointContext>
    </TouchTrackerContext>
  );
}

/** Applies `DoubleTapProvider` to one window. Each `Modal` has its own window. */
export function DoubleTapBoundary({
  children,
}: PropsWithChildren): ReactElement {
  const tracker = use(TouchTrackerContext);
  const point = use(ShieldPointContext);
  return (
    <TapArea
      isRepeatable={false}
      onTouchEnd={({ nativeEvent }) => {
        if (Platform.OS !== 'web') tracker?.endTouch(nativeEvent);
      }}
      style={styles.window}
    >
      {children}
      {point && (
        <View
          collapsable={false}
          style={[
            styles.shield,
            {
              top: point.pageY - SHIELD_RADIUS,
              [I18nManager.isRTL ? 'end' : 'start']:
                point.pageX - SHIELD_RADIUS,
            },
          ]}
        />
      )}
    </TapArea>
  );
}

export interface TapAreaProps extends ViewProps {
  /**
   * Lets a second touch through. Only for a control that takes repeated taps
   * and never moves or uncovers another, such as a stepper.
   */
  isRepeatable: boolean;
}

/** The innermost `TapArea` under a touch decides whether it can be repeated. */
export function TapArea({
  isRepeatable,
  ...viewProps
}: TapAreaProps): ReactElement {
  const tracker = use(TouchTrackerContext);
  return (
    <View
      {...viewProps}
      onStartShouldSetResponderCapture={() => {
        tracker?.startTouch(isRepeatable);
        return false;
      }}
    />
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  shield: {
    position: 'absolute',
    width: 2 * SHIELD_RADIUS,
    height: 2 * SHIELD_RADIUS,
  },
});
