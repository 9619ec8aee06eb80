import { expect, test } from '@jest/globals';
import { WIFI_FIELD_MESSAGES, wifiCredentialsSchema } from './wifi-schema.ts';

test.each([
  { ssid: " Bob's ", password: ' a+b="c ' },
  { ssid: 'é'.repeat(16), password: '' },
  { ssid: 'Home', password: 'aB'.repeat(32) },
])('%j passes unchanged', (credentials) => {
  expect(wifiCredentialsSchema.parse(credentials)).toEqual(credentials);
});

test.each([
  [{ ssid: '', password: '' }, WIFI_FIELD_MESSAGES.ssidEmpty],
  [{ ssid: 'é'.repeat(17), password: '' }, WIFI_FIELD_MESSAGES.ssidTooLong],
  [
    { ssid: 'Home', password: 'x'.repeat(7) },
    WIFI_FIELD_MESSAGES.passwordLength,
  ],
  [
    { ssid: 'Home', password: 'x'.repeat(64) },
    WIFI_FIELD_MESSAGES.passwordLength,
  ],
])('%j is refused', (credentials, expectedMessage) => {
  expect(
    wifiCredentialsSchema.safeParse(credentials).error.issues
  ).toMatchObject([{ message: expectedMessage }]);
});
