import {
  BOOLEAN,
  decodeOrNull,
  defineVersioned,
  NONCE,
  TEXT,
  UINT32,
} from '../encoding/codec.ts';
import { defineExtensible } from '../encoding/extensions.ts';

/** Readable by anyone and unauthenticated, so every field is only a hint. */
export interface Challenge {
  controllerId: string;
  nonce: Uint8Array;
  /** Zero while unclaimed. */
  policySeq: number;
  isClockSet: boolean;
  isClaimed: boolean;
}

const CHALLENGE = defineVersioned(
  defineExtensible<Challenge>({
    controllerId: TEXT,
    nonce: NONCE,
    policySeq: UINT32,
    isClockSet: BOOLEAN,
    isClaimed: BOOLEAN,
  })
);

export function encodeChallenge(challenge: Challenge): Uint8Array {
  return CHALLENGE.encode(challenge);
}

/** Returns null for a malformed challenge or another protocol version. */
export function decodeChallenge(message: Uint8Array): Challenge | null {
  return decodeOrNull(CHALLENGE, message);
}
