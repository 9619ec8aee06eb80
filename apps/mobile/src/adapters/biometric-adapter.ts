import type { BiometricFailure, BiometricOutcome } from '@gatepost/client';
import type * as LocalAuthentication from 'expo-local-authentication';
import { i18n } from '../i18n/i18n.ts';
import type {
  BiometricAvailability,
  Biometrics,
  Platform,
} from '../ports/app-adapters.ts';

export type LocalAuthenticationLibrary = Pick<
  typeof LocalAuthentication,
  | 'authenticateAsync'
  | 'hasHardwareAsync'
  | 'isEnrolledAsync'
  | 'supportedAuthenticationTypesAsync'
>;

// The keys are strings because iOS returns values outside the library's union.
const FAILURES_BY_ERROR: Partial<Record<string, BiometricFailure>> = {
  // Android also reports a cancellation by the system as `user_cancel`.
  user_cancel: 'cancelled',
  user_fallback: 'cancelled',
  system_cancel: 'interrupted',
  app_cancel: 'interrupted',
  authentication_failed: 'not_recognized',
  // Android keeps its prompt open after a mismatch, until the sensor times out.
  timeout: 'not_recognized',
  unable_to_process: 'not_recognized',
  lockout: 'locked_out',
  // On Android, `not_enrolled` means that there is no screen lock.
  not_enrolled: 'not_enrolled',
  passcode_not_set: 'not_enrolled',
};

export function createBiometricAdapter(
  library: LocalAuthenticationLibrary,
  platform: Platform
): Biometrics {
  async function checkAvailability(): Promise<BiometricAvailability> {
    if (await library.isEnrolledAsync()) return 'available';
    if (await library.hasHardwareAsync()) return 'not_enrolled';
    // With Face ID refused, iOS reports no hardware but still names the sensor.
    const sensorTypes = await library.supportedAuthenticationTypesAsync();
    return platform === 'ios' && sensorTypes.length > 0
      ? 'permission_denied'
      : 'no_hardware';
  }

  async function showPrompt(gateName: string): Promise<BiometricOutcome> {
    const result = await library.authenticateAsync({
      promptMessage: i18n.t('open:prompt', { gateName }),
      cancelLabel: i18n.t('cancel'),
      disableDeviceFallback: true,
      fallbackLabel: '',
      // Camera-based face recognition on most Android phones is class 2.
      biometricsSecurityLevel: 'weak',
      requireConfirmation: false,
    });
    if (result.success) return 'passed';
    if (result.error !== 'not_available') {
      return FAILURES_BY_ERROR[result.error] ?? 'unknown_error';
    }
    // Either no sensor, nothing enrolled (Android) or Face ID refused (iOS).
    const availability = await checkAvailability();
    return availability === 'available' ? 'unknown_error' : availability;
  }

  return {
    checkAvailability,
    // Android rejects when the app has no activity to attach the prompt to.
    verifyUser: (gateName) =>
      showPrompt(gateName).catch(() => 'unknown_error' as const),
  };
}
