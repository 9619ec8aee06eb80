import { bytesToNumberLE } from '@noble/curves/utils.js';
import { KEY_BYTES } from '../encoding/codec.ts';

const Y_MASK = (1n << 255n) - 1n;
const FIELD_PRIME = (1n << 255n) - 19n;
const ORDER_8_Y =
  0x05fc536d880238b13933c6d305acdfd5f098eff289f4c345b027b2c28f95e826n;
const SMALL_ORDER_Y = [
  0n,
  1n,
  FIELD_PRIME - 1n,
  ORDER_8_Y,
  FIELD_PRIME - ORDER_8_Y,
];

/**
 * Refuses an Ed25519 public key that is non-canonical or has small order, for
 * which anyone can forge a signature.
 */
export function isAcceptablePublicKey(publicKey: Uint8Array): boolean {
  if (publicKey.length !== KEY_BYTES) return false;
  const y = bytesToNumberLE(publicKey) & Y_MASK;
  return y < FIELD_PRIME && !SMALL_ORDER_Y.includes(y);
}
