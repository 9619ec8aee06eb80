import { createHmac, hash, hkdfSync, randomBytes } from 'node:crypto';
import type { Configuration } from './configuration.ts';

const TOKEN_BYTES = 32;

/** Creates a session token or a share token. */
export function createToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

export function hashToken(token: string): Uint8Array {
  return hash('sha256', token, 'buffer');
}

/** Hashes a guessable value, so that a copy of the database does not reveal it. */
export function hashWithServerKey(
  { signingKey }: Configuration,
  value: string
): Buffer {
  const key = hkdfSync('sha256', signingKey, '', 'gatepost keyed hash', 32);
  return createHmac('sha256', Buffer.from(key)).update(value).digest();
}
