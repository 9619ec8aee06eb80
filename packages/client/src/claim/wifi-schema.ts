import type { WifiCredentials } from '@gatepost/protocol';
import { z } from 'zod';

const MAX_SSID_BYTES = 32;
const MIN_PASSPHRASE_BYTES = 8;
const MAX_PASSPHRASE_BYTES = 63;
const RAW_KEY_PATTERN = /^[\da-f]{64}$/i;

/** The text that a form shows beside a field that fails validation. */
export const WIFI_FIELD_MESSAGES = {
  ssidEmpty: 'Enter the network name',
  ssidTooLong: 'This is too long for a Wi-Fi network name',
  passwordLength: `Use ${MIN_PASSPHRASE_BYTES} to ${MAX_PASSPHRASE_BYTES} characters, or none for an open network`,
} as const;

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function isValidPassword(password: string): boolean {
  const byteCount = countUtf8Bytes(password);
  return (
    byteCount === 0 ||
    (byteCount >= MIN_PASSPHRASE_BYTES && byteCount <= MAX_PASSPHRASE_BYTES) ||
    RAW_KEY_PATTERN.test(password)
  );
}

/** Nothing is trimmed or normalised: every byte of both values is significant. */
export const wifiCredentialsSchema = z.object({
  ssid: z
    .string()
    .min(1, WIFI_FIELD_MESSAGES.ssidEmpty)
    .refine(
      (ssid) => countUtf8Bytes(ssid) <= MAX_SSID_BYTES,
      WIFI_FIELD_MESSAGES.ssidTooLong
    ),
  password: z
    .string()
    .refine(isValidPassword, WIFI_FIELD_MESSAGES.passwordLength),
}) satisfies z.ZodType<WifiCredentials>;
