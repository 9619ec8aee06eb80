import {
  ACCESS_DENIAL_REASONS,
  applyTimeout,
  SECOND_MS,
  TimeoutError,
  type BluetoothResponse,
} from '@gatepost/protocol';
import type { CachedGrant } from '../access/decode-credentials.ts';
import { findRadioFailure } from '../bluetooth/radio-failure.ts';
import { CONNECT_TIMEOUT_MS, LinkError } from '../bluetooth/controller-link.ts';
import {
  beginExchange,
  type Exchange,
  type Peer,
} from '../bluetooth/exchange.ts';
import type { ServiceContext } from '../maintenance/service-context.ts';
import type { Attempt, TransportResult } from './attempt.ts';
import { findPeripheral } from './find-peripheral.ts';

const MAX_CONNECTION_COUNT = 3;
/** Covers a write at the smallest MTU, with retransmissions. */
const REQUEST_LIFETIME_MS = 3 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = SECOND_MS;

async function sendOpenCommand(
  { clock }: ServiceContext,
  attempt: Attempt,
  { challenge, sendCommand }: Exchange
): Promise<BluetoothResponse> {
  const remainingMs = attempt.deadline.getRemainingMs();
  if (remainingMs === 0) throw new TimeoutError('remainingMs is 0');
  const lifetimeMs = Math.min(REQUEST_LIFETIME_MS, remainingMs);
  const request = attempt.requests.addRequest('bluetooth', lifetimeMs);
  const pendingResponse = sendCommand({
    type: 'open',
    requestId: attempt.requests.requestId,
    method: attempt.options.isVoice ? 'voice' : 'ble',
    userVerified: attempt.userVerified,
    deadlineOffsetMs: Math.floor(request.expiresAtMs - challenge.receivedAtMs),
  });
  attempt.showStage('sent', 'bluetooth');

  const timeoutMs = Math.min(lifetimeMs + RESPONSE_TIMEOUT_MS, remainingMs);
  const response = await applyTimeout(
    clock,
    pendingResponse,
    timeoutMs,
    'sendCommand'
  );
  const reason = response.type === 'refused' ? response.reason : null;
  request.status = reason === 'outcome_unknown' ? reason : 'answered';
  if (ACCESS_DENIAL_REASONS.some((denialReason) => denialReason === reason)) {
    attempt.requests.recordAccessDenial();
  }
  attempt.answeredChallenge = challenge;
  return response;
}

/** Resolves with null after a transport failure. */
async function tryConnection(
  context: ServiceContext,
  attempt: Attempt,
  peer: Peer
): Promise<BluetoothResponse | null> {
  try {
    const [exchange] = await applyTimeout(
      context.clock,
      Promise.all([
        beginExchange(context, peer),
        attempt.requests.saveRequestId(),
      ]),
      attempt.deadline.getRemainingMs(),
      'beginExchange'
    );
    return await sendOpenCommand(context, attempt, exchange);
  } catch (error) {
    peer.lease.releaseLease();
    if (error instanceof LinkError || error instanceof TimeoutError) {
      return null;
    }
    throw error;
  }
}

/** Makes three connections, or stops at a failure once `hasFallback` is true. */
export async function openOverBluetooth(
  context: ServiceContext,
  attempt: Attempt,
  { grant, hasFallback }: { grant: CachedGrant; hasFallback: () => boolean }
): Promise<TransportResult> {
  const { clock, getState, links } = context;
  const startedAtMs = clock.getMonotonicMs();
  const failedIds: string[] = [];
  let isInRange = false;
  attempt.showStage('connecting', 'bluetooth');

  while (
    failedIds.length < MAX_CONNECTION_COUNT &&
    attempt.deadline.getRemainingMs() > 0
  ) {
    const candidate = await findPeripheral(context, attempt, failedIds);
    if (!candidate) break;
    attempt.peer?.lease.releaseLease();
    const lease = links.acquireLease(candidate.peripheralId, 'open');
    attempt.peer = { lease, controller: attempt.gate, grant };

    const response = await tryConnection(context, attempt, attempt.peer);
    if (response?.type === 'opened') {
      return { type: 'opened', transport: 'bluetooth' };
    }
    const reason = response?.type === 'refused' ? response.reason : null;
    if (
      reason &&
      reason !== 'nonce_expired' &&
      reason !== 'deadline_exceeded'
    ) {
      return { type: 'refused', transport: 'bluetooth', reason };
    }

    failedIds.push(candidate.peripheralId);
    isInRange ||=
      candidate.isAdvertising ||
      attempt.requests.getLastRequest() !== undefined;
    // An invalid cached id fails at once, and a scan can still find the gate.
    const mayHaveInvalidId =
      !isInRange &&
      clock.getMonotonicMs() - startedAtMs < CONNECT_TIMEOUT_MS / 2;
    const shouldFallBack =
      hasFallback() && reason !== 'nonce_expired' && !mayHaveInvalidId;
    // The second connection to a cached id follows a scan that found nothing.
    if (shouldFallBack || (!isInRange && failedIds.length > 1)) break;
  }

  attempt.peer?.lease.releaseLease();
  return {
    type: 'undelivered',
    reason:
      findRadioFailure(getState().bluetoothState) ??
      (isInRange ? 'bluetooth_failed' : 'out_of_range_and_offline'),
  };
}
