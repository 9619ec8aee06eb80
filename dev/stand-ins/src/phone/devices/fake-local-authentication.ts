import type * as LocalAuthentication from 'expo-local-authentication';

import {
  isAppActive,
  type BiometricResult,
  type DevicePlatform,
  type FakeDevice,
} from './fake-device.ts';

export type FakeLocalAuthentication = Pick<
  typeof LocalAuthentication,
  | 'authenticateAsync'
  | 'hasHardwareAsync'
  | 'isEnrolledAsync'
  | 'supportedAuthenticationTypesAsync'
>;

const FACIAL_RECOGNITION: LocalAuthentication.AuthenticationType = 2;

/** From `convertErrorCode` in LocalAuthenticationModule.swift and .kt. */
const ERROR_STRINGS: Record<
  Exclude<BiometricResult, 'pass'>,
  Record<DevicePlatform, string>
> = {
  cancel: { ios: 'user_cancel', android: 'user_cancel' },
  // Android keeps the prompt open after a mismatch until the sensor times out.
  not_recognized: { ios: 'authentication_failed', android: 'timeout' },
  lockout: { ios: 'lockout', android: 'lockout' },
  not_enrolled: { ios: 'not_enrolled', android: 'not_available' },
  no_screen_lock: { ios: 'passcode_not_set', android: 'not_enrolled' },
  no_hardware: { ios: 'not_available', android: 'not_available' },
  // Android has no such permission; a disabled sensor is its closest state.
  permission_denied: { ios: 'not_available', android: 'not_available' },
  interrupted: { ios: 'system_cancel', android: 'user_cancel' },
  unknown_error: {
    ios: 'unknown: -1000, UI activation timed out.',
    android: 'unknown',
  },
};

/** Conditions in which the system fails the call without showing a prompt. */
const UNAVAILABLE_RESULTS: readonly string[] = [
  'not_enrolled',
  'no_screen_lock',
  'no_hardware',
  'permission_denied',
] satisfies BiometricResult[];

function createFailure(
  error: string
): LocalAuthentication.LocalAuthenticationResult {
  // iOS returns strings that the library's own union omits.
  return {
    success: false,
    error: error as LocalAuthentication.LocalAuthenticationError,
  };
}

function waitForAnswer(device: FakeDevice): Promise<BiometricResult> {
  return new Promise((resolve) => {
    const unsubscribe = device.subscribeToInput((input) => {
      if (input.type !== 'biometric_answer') return;
      unsubscribe();
      resolve(input.result);
    });
  });
}

/** Stand-in for expo-local-authentication. */
export function createFakeLocalAuthentication(
  device: FakeDevice
): FakeLocalAuthentication {
  const { platform, settings } = device;
  let isPromptPending = false;

  function isEnrolled(): boolean {
    return !UNAVAILABLE_RESULTS.includes(settings.getState().biometricResult);
  }

  async function showPrompt(message: string): Promise<BiometricResult> {
    const { biometricResult } = settings.getState();
    if (isEnrolled()) device.recordEvent({ type: 'biometric_prompt', message });
    if (biometricResult !== 'ask') return biometricResult;
    isPromptPending = true;
    const answer = await waitForAnswer(device);
    isPromptPending = false;
    return answer;
  }

  return {
    hasHardwareAsync() {
      const { biometricResult } = settings.getState();
      // iOS reports a refused Face ID permission as biometryNotAvailable.
      const isSensorHidden =
        platform === 'ios' && biometricResult === 'permission_denied';
      return Promise.resolve(
        biometricResult !== 'no_hardware' && !isSensorHidden
      );
    },
    isEnrolledAsync: () => Promise.resolve(isEnrolled()),
    supportedAuthenticationTypesAsync() {
      const hasSensor = settings.getState().biometricResult !== 'no_hardware';
      return Promise.resolve(hasSensor ? [FACIAL_RECOGNITION] : []);
    },
    async authenticateAsync(options = {}) {
      if (!isAppActive(settings.getState())) {
        if (platform === 'ios') {
          return createFailure('unknown: -1004, User interaction required.');
        }
        throw new Error('The current activity is no longer available');
      }
      if (isPromptPending) return createFailure('app_cancel');

      const result = await showPrompt(options.promptMessage ?? 'Authenticate');
      // Unless it is disabled, the passcode passes where the biometric failed.
      const isPasscodeAccepted =
        !options.disableDeviceFallback &&
        ['not_recognized', 'lockout', 'not_enrolled'].includes(result);
      return result === 'pass' || isPasscodeAccepted
        ? { success: true }
        : createFailure(ERROR_STRINGS[result][platform]);
    },
  };
}
