import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { base64, base64urlnopad } from '@scure/base';

export { equalBytes as areBytesEqual } from '@noble/ciphers/utils.js';

/** Returns `byteCount` cryptographically secure random bytes. */
export type RandomSource = (byteCount: number) => Uint8Array;

export const UUID_BYTES = 16;

export function encodeBase64(bytes: Uint8Array): string {
  return base64.encode(bytes);
}

export function decodeBase64(text: string): Uint8Array {
  return base64.decode(text);
}

export function encodeBase64Url(bytes: Uint8Array): string {
  return base64urlnopad.encode(bytes);
}

/** @throws If `text` is not canonical, unpadded base64url. */
export function decodeBase64Url(text: string): Uint8Array {
  return base64urlnopad.decode(text);
}

export function formatUuid(bytes: Uint8Array): string {
  const hex = bytesToHex(bytes);
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    hex.slice(12, 16),
    hex.slice(16, 20),
    hex.slice(20),
  ].join('-');
}

export function parseUuid(uuid: string): Uint8Array {
  return hexToBytes(uuid.replaceAll('-', ''));
}

/** Creates a version 4 UUID (RFC 9562). */
export function createUuid(getRandomBytes: RandomSource): string {
  const bytes = getRandomBytes(UUID_BYTES);
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  view.setUint8(6, (view.getUint8(6) & 0x0f) | 0x40);
  view.setUint8(8, (view.getUint8(8) & 0x3f) | 0x80);
  return formatUuid(bytes);
}
