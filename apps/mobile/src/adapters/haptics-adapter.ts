import type * as ExpoHaptics from 'expo-haptics';
import type { Haptics } from '../ports/app-adapters.ts';

export type HapticsLibrary = Pick<
  typeof ExpoHaptics,
  'notificationAsync' | 'selectionAsync' | 'NotificationFeedbackType'
>;

// A phone without a vibrator rejects, which must not fail the caller's action.
function ignoreError(): void {}

export function createHapticsAdapter(library: HapticsLibrary): Haptics {
  const { Success, Error: Failure } = library.NotificationFeedbackType;
  return {
    playSuccess: () =>
      void library.notificationAsync(Success).catch(ignoreError),
    playFailure: () =>
      void library.notificationAsync(Failure).catch(ignoreError),
    playTick: () => void library.selectionAsync().catch(ignoreError),
  };
}
