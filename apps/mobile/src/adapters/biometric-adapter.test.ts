import { createFakeDevice } from '@gatepost/dev-stand-ins/phone/devices/fake-device';
import { createFakeLocalAuthentication } from '@gatepost/dev-stand-ins/phone/devices/fake-local-authentication';
import { describe, expect, test } from '@jest/globals';
import { createBiometricAdapter } from './biometric-adapter.ts';

function createPhone(platform, settings) {
  const device = createFakeDevice({ platform, settings });
  const library = createFakeLocalAuthentication(device);
  return { device, biometrics: createBiometricAdapter(library, platform) };
}

describe.each(['ios', 'android'])('%s', (platform) => {
  const isIos = platform === 'ios';

  test.each([
    ['pass', 'passed'],
    ['cancel', 'cancelled'],
    ['not_recognized', 'not_recognized'],
    ['lockout', 'locked_out'],
    ['not_enrolled', 'not_enrolled'],
    ['no_screen_lock', 'not_enrolled'],
    ['no_hardware', 'no_hardware'],
    ['permission_denied', isIos ? 'permission_denied' : 'not_enrolled'],
    ['interrupted', isIos ? 'interrupted' : 'cancelled'],
    ['unknown_error', 'unknown_error'],
  ])(
    'maps the condition %s to %s',
    async (biometricResult, expectedOutcome) => {
      const { biometrics } = createPhone(platform, { biometricResult });
      expect(await biometrics.verifyUser('Front gate')).toBe(expectedOutcome);
    }
  );

  test.each([
    ['pass', 'available'],
    ['lockout', 'available'],
    ['not_enrolled', 'not_enrolled'],
    ['no_hardware', 'no_hardware'],
  ])(
    'reports %s as %s without a prompt',
    async (biometricResult, expectedAvailability) => {
      const { device, biometrics } = createPhone(platform, { biometricResult });
      expect(await biometrics.checkAvailability()).toBe(expectedAvailability);
      expect(device.events).toEqual([]);
    }
  );

  test('fails without rejecting when the app is in the background', async () => {
    const { biometrics } = createPhone(platform, { isAppInForeground: false });
    expect(await biometrics.verifyUser('Front gate')).toBe('unknown_error');
  });

  test('names the gate exactly as it was typed', async () => {
    const gateName = `<Tom & Jo's> {{gateName}} $t(cancel) $&`;
    const { device, biometrics } = createPhone(platform);
    await biometrics.verifyUser(gateName);
    expect(device.events).toEqual([
      {
        type: 'biometric_prompt',
        message: `Confirm it's you to open ${gateName}`,
      },
    ]);
  });
});
