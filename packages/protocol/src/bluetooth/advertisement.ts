import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

export interface Advertisement {
  /** A hint only: the encrypted response proves the controller's identity. */
  shortId: string;
  isClaimed: boolean;
}

/** The Bluetooth company identifier that is not assigned to any company. */
export const MANUFACTURER_ID = 0xffff;

const SHORT_ID_BYTES = 5;
const CLAIMED_FLAG = 0b1;

/** The first 5 bytes of the serial's SHA-256, in lower-case hexadecimal. */
export function getShortId(controllerId: string): string {
  const hash = sha256(utf8ToBytes(controllerId));
  return bytesToHex(hash.subarray(0, SHORT_ID_BYTES));
}

/** Returns the 6 bytes of manufacturer data that follow `MANUFACTURER_ID`. */
export function encodeAdvertisement({
  shortId,
  isClaimed,
}: Advertisement): Uint8Array {
  return Uint8Array.of(isClaimed ? CLAIMED_FLAG : 0, ...hexToBytes(shortId));
}

export function decodeAdvertisement(data: Uint8Array): Advertisement | null {
  const flags = data[0];
  if (flags === undefined || data.length !== 1 + SHORT_ID_BYTES) return null;
  return {
    shortId: bytesToHex(data.subarray(1)),
    isClaimed: (flags & CLAIMED_FLAG) !== 0,
  };
}
