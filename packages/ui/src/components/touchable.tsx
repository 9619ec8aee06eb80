import { use, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION, OPACITY } from '../tokens/index.ts';
import { IsReadOnlyContext } from './fieldset.tsx';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'disabled' | 'onPress'
> {
  onPress: () => void;
  style?: ViewProps['style'];
  isDisabled?: boolean;
  /** Ignores presses like `isDisabled`, but keeps the full opacity. */
  isBusy?: boolean;
  children: ReactNode;
}

/** A `Pressable` with the app's pressed and disabled appearance. */
export function Touchable({
  onPress,
  style,
  isDisabled = false,
  isBusy = false,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const isReadOnly = use(IsReadOnlyContext);
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy || isReadOnly}
      onPress={() => onPress()}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.scaled,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  scaled: { transform: [{ scale: MOTION.pressedScale }] },
  disabled: { opacity: OPACITY.disabled },
});
