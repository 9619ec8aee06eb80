import type { HapticsLibrary } from '@gatepost/mobile/adapters/haptics-adapter';

import type { FakeDevice } from './fake-device.ts';

/** Stand-in for expo-haptics. A selection is recorded as the `tick` pattern. */
export function createFakeHaptics(device: FakeDevice): HapticsLibrary {
  function recordPattern(pattern: string): Promise<void> {
    device.recordEvent({ type: 'haptic', pattern });
    return Promise.resolve();
  }

  return {
    NotificationFeedbackType: {
      Success: 'success',
      Warning: 'warning',
      Error: 'error',
    } as HapticsLibrary['NotificationFeedbackType'],
    notificationAsync: (type) => recordPattern(type ?? 'success'),
    selectionAsync: () => recordPattern('tick'),
  };
}
