import { createTimer, HOUR_MS, SECOND_MS } from '@gatepost/protocol';
import { getRandomFraction } from '../context/random-fraction.ts';
import {
  applyServerTime,
  getNonceAgeMs,
  issueNonce,
  verifyTimeToken,
  type IssuedNonce,
} from '../context/time-token.ts';
import type { SessionContext } from './session-context.ts';

export const TIME_REFRESH_MS = HOUR_MS;
export const TIME_RETRY_MS = 10 * SECOND_MS;
/** A slower round trip shortens deadlines enough to be worth repeating. */
const MAX_ACCURATE_ROUND_TRIP_MS = SECOND_MS;

export interface ServerTime {
  /** The result is early by up to one round trip, and never late. */
  convertToMonotonicMs(serverTimeMs: number): number;
  requestTime(): void;
  acceptTimeToken(timeToken: Uint8Array): void;
}

/** Tracks the server's clock, starting from the time in its handshake proof. */
export function trackServerTime(
  context: SessionContext,
  proofTimeMs: number,
  connectionNonce: IssuedNonce
): ServerTime {
  const { clock, serverVerifier, getRandomBytes } = context;
  const requestTimer = createTimer(clock, sendTimeRequest);
  let pendingNonce: IssuedNonce | null = null;
  let offsetMs = 0;

  // The server read its clock after the nonce was issued. Counting from the
  // issue overestimates its time, so a delayed token extends no deadline.
  function applySample(timeMs: number, issuedNonce: IssuedNonce): void {
    offsetMs = timeMs - issuedNonce.issuedAtMs;
    applyServerTime(context, timeMs, issuedNonce);
    const isAccurate =
      getNonceAgeMs(context, issuedNonce) <= MAX_ACCURATE_ROUND_TRIP_MS;
    const intervalMs = isAccurate ? TIME_REFRESH_MS : TIME_RETRY_MS;
    const jitterMs = (intervalMs / 2) * getRandomFraction(getRandomBytes);
    requestTimer.restartTimer(intervalMs - jitterMs);
  }

  function sendTimeRequest(): void {
    pendingNonce = issueNonce(context);
    requestTimer.restartTimer(TIME_RETRY_MS);
    context.sendMessage({ type: 'time_request', nonce: pendingNonce.nonce });
  }

  applySample(proofTimeMs, connectionNonce);

  return {
    convertToMonotonicMs: (serverTimeMs) => serverTimeMs - offsetMs,

    requestTime() {
      if (pendingNonce === null) sendTimeRequest();
    },

    acceptTimeToken(timeToken) {
      if (pendingNonce === null) return;
      const timeMs = verifyTimeToken(context, {
        timeToken,
        nonce: pendingNonce.nonce,
        serverVerifier,
      });
      if (timeMs === null) return;
      applySample(timeMs, pendingNonce);
      pendingNonce = null;
    },
  };
}
