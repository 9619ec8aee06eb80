import type { ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface KeyboardAvoidanceProps extends Pick<
  ViewProps,
  'style' | 'children'
> {
  /** `app` wraps the navigator; `Screen` supplies `screen`. Only one is active. */
  scope: 'app' | 'screen';
}

// KeyboardAvoidingView reacts only to keyboard events. Android sends none when
// the keyboard stays open for a new screen, so its view must outlive screens.
const ACTIVE_SCOPE = Platform.OS === 'android' ? 'app' : 'screen';

export function KeyboardAvoidance({
  scope,
  style,
  children,
}: KeyboardAvoidanceProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both
    // platforms use padding. The keyboard already covers the bottom inset.
    <KeyboardAvoidingView
      enabled={scope === ACTIVE_SCOPE}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, style]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
