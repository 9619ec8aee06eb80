import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { expect, test } from '@jest/globals';

import { createFakeDevice } from './fake-device.ts';
import { createFakeLocalAuthentication } from './fake-local-authentication.ts';

const LIBRARY_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve(
    'expo-local-authentication/package.json'
  )
);
const FAILURES = [
  'cancel',
  'not_recognized',
  'lockout',
  'not_enrolled',
  'no_screen_lock',
  'no_hardware',
  'permission_denied',
  'interrupted',
  'unknown_error',
];

function authenticateUser(platform, biometricResult, disableDeviceFallback) {
  const device = createFakeDevice({ platform, settings: { biometricResult } });
  return createFakeLocalAuthentication(device).authenticateAsync({
    disableDeviceFallback,
  });
}

test.each([
  ['ios', 'ios/LocalAuthenticationModule.swift'],
  [
    'android',
    'android/src/main/java/expo/modules/localauthentication/LocalAuthenticationModule.kt',
  ],
])(
  "each %s error string occurs in the library's source",
  async (platform, sourcePath) => {
    const source = readFileSync(
      path.join(LIBRARY_DIRECTORY, sourcePath),
      'utf8'
    );
    for (const failure of FAILURES) {
      const { error } = await authenticateUser(platform, failure, true);
      // iOS appends the system's code and description to "unknown".
      expect(source).toMatch(
        new RegExp(`(return|->|error =) "${error.split(':')[0]}[":]`)
      );
    }
  }
);

test('the passcode passes unless disableDeviceFallback is set', async () => {
  expect(await authenticateUser('ios', 'lockout', false)).toEqual({
    success: true,
  });
  expect(await authenticateUser('ios', 'lockout', true)).toEqual({
    success: false,
    error: 'lockout',
  });
});
