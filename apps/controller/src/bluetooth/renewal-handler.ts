import {
  applyTimeout,
  areBytesEqual,
  createRefusal,
  decodeDocument,
  RENEWAL_REQUEST_FORMAT,
  RENEWAL_TIMEOUT_MS,
  SECOND_MS,
  type Clock,
  type Grant,
  type RenewalResponse,
} from '@gatepost/protocol';
import type { RelayRenewal } from '../server/renewal-relay.ts';
import type { Claim } from '../storage/claim-store.ts';

export const RENEWAL_BURST_COUNT = 4;
export const RENEWAL_INTERVAL_MS = 5 * SECOND_MS;

export interface RenewalContext {
  clock: Clock;
  getServerSession: () => { relayRenewal: RelayRenewal } | null;
}

export type HandleRenewal = (
  signedRequest: Uint8Array,
  exchange: {
    claim: Claim;
    nonce: Uint8Array;
    /** The sender's grant, which may be expired or revoked; null if it sent none. */
    grant: Grant | null;
  }
) => RenewalResponse | Promise<RenewalResponse>;

/**
 * Relays a request that is bound to this exchange; the server verifies its
 * signature. A phone that proves an earlier grant has its own token bucket,
 * which no unauthenticated sender can exhaust. All other senders share one.
 */
export function createRenewalHandler({
  clock,
  getServerSession,
}: RenewalContext): HandleRenewal {
  /** The monotonic time at which each bucket is full again, by device id. */
  const refilledAtMs = new Map<string | null, number>();

  /** Returns zero after taking a token, and otherwise the time until one is available. */
  function takeToken(deviceId: string | null): number {
    const nowMs = clock.getMonotonicMs();
    for (const [key, timeMs] of refilledAtMs) {
      if (timeMs <= nowMs) refilledAtMs.delete(key);
    }
    const timeMs = (refilledAtMs.get(deviceId) ?? nowMs) + RENEWAL_INTERVAL_MS;
    const delayMs = timeMs - nowMs - RENEWAL_BURST_COUNT * RENEWAL_INTERVAL_MS;
    if (delayMs > 0) return Math.ceil(delayMs);
    refilledAtMs.set(deviceId, timeMs);
    return 0;
  }

  return (signedRequest, { claim: { ticket }, nonce, grant }) => {
    const request = decodeDocument(RENEWAL_REQUEST_FORMAT, signedRequest);
    if (request === null) return createRefusal('invalid_document');
    if (
      request.controllerId !== ticket.controllerId ||
      request.gateId !== ticket.gateId
    ) {
      return createRefusal('wrong_gate');
    }
    if (!areBytesEqual(request.nonce, nonce)) {
      return createRefusal('invalid_document');
    }
    const session = getServerSession();
    if (session === null) return createRefusal('server_unreachable');
    const delayMs = takeToken(grant?.deviceId ?? null);
    if (delayMs > 0) return createRefusal('rate_limited', delayMs);

    return applyTimeout(
      clock,
      session.relayRenewal(signedRequest),
      RENEWAL_TIMEOUT_MS,
      'relayRenewal'
    ).catch(() => createRefusal('server_unreachable'));
  };
}
