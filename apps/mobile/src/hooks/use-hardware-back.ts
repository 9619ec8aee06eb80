import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `onBack` is defined, it replaces the navigation of Android's Back. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!onBack || !isFocused || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      }
    );
    return () => subscription.remove();
  }, [onBack, isFocused]);
}
