import {
  areBytesEqual,
  NONCE_BYTES,
  NONCE_LIFETIME_MS,
  TIME_TOKEN_FORMAT,
  verifyDocument,
  type Verifier,
} from '@gatepost/protocol';
import type { ControllerContext } from './controller-context.ts';

export type TimeContext = Pick<
  ControllerContext,
  'controllerId' | 'clock' | 'wallClock' | 'getRandomBytes'
>;

export interface IssuedNonce {
  nonce: Uint8Array;
  /** Monotonic time. */
  issuedAtMs: number;
}

export function issueNonce(context: TimeContext): IssuedNonce {
  return {
    nonce: context.getRandomBytes(NONCE_BYTES),
    issuedAtMs: context.clock.getMonotonicMs(),
  };
}

export function getNonceAgeMs(
  context: TimeContext,
  { issuedAtMs }: IssuedNonce
): number {
  return context.clock.getMonotonicMs() - issuedAtMs;
}

/** Returns the token's time, or null unless it answers `nonce`. */
export function verifyTimeToken(
  context: TimeContext,
  options: {
    timeToken: Uint8Array;
    nonce: Uint8Array;
    serverVerifier: Verifier;
  }
): number | null {
  const { timeToken, nonce, serverVerifier } = options;
  const token = verifyDocument(TIME_TOKEN_FORMAT, timeToken, serverVerifier);
  return token?.controllerId === context.controllerId &&
    areBytesEqual(token.nonce, nonce)
    ? token.timeMs
    : null;
}

/** Sets the clock to a verified server time, unless its nonce has expired. */
export function applyServerTime(
  context: TimeContext,
  timeMs: number,
  issuedNonce: IssuedNonce
): boolean {
  const elapsedMs = getNonceAgeMs(context, issuedNonce);
  if (elapsedMs >= NONCE_LIFETIME_MS) return false;
  context.wallClock.setTime(timeMs, elapsedMs);
  return true;
}
