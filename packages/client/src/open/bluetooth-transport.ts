import {
  ACCESS_DENIAL_REASONS,
  applyTimeout,
  NEARBY_WINDOW_MS,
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
import type { ServiceContext } from '../session/service-context.ts';
import { isReachableOverInternet } from '../state/selectors.ts';
import type { Attempt, TransportResult } from './attempt.ts';

const MAX_CONNECTION_COUNT = 3;
/** Covers a write at the smallest MTU, with retransmissions. */
const REQUEST_LIFETIME_MS = 3 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = SECOND_MS;

interface Candidate {
  peripheralId: string;
  /** False for a cached id, which may be out of range or no longer valid. */
  isAdvertising: boolean;
}

async function findCandidate(
  context: ServiceContext,
  { gate, deadline }: Attempt,
  failedIds: readonly string[]
): Promise<Candidate | null> {
  const { bluetooth, nearby } = context;
  const sightings = nearby.listPeripherals(gate.controllerId);
  const sighting =
    sightings.find(({ peripheralId }) => !failedIds.includes(peripheralId)) ??
    sightings[0];
  if (sighting)
    return { peripheralId: sighting.peripheralId, isAdvertising: true };

  const { bluetoothState, peripheralIds } = context.getState();
  if (bluetoothState !== 'on' && (await bluetooth.getState()) !== 'on')
    return null;

  // No scan runs in the background, or while Android refuses to start one.
  const scanDurationMs = bluetooth.getScanDurationMs();
  const cachedId = scanDurationMs === null ? peripheralIds[gate.id] : undefined;
  const cached = cachedId
    ? { peripheralId: cachedId, isAdvertising: false }
    : null;
  if (cached && failedIds.length === 0) return cached;

  const peripheralId = await nearby.waitForPeripheralId(
    gate.controllerId,
    Math.min(
      NEARBY_WINDOW_MS - (scanDurationMs ?? 0),
      deadline.getRemainingMs()
    )
  );
  return peripheralId ? { peripheralId, isAdvertising: true } : cached;
}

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
    if (error instanceof LinkError || error instanceof TimeoutError)
      return null;
    throw error;
  }
}

/** Makes one connection if the internet can take over, and otherwise three. */
export async function openOverBluetooth(
  context: ServiceContext,
  attempt: Attempt,
  grant: CachedGrant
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
    const candidate = await findCandidate(context, attempt, failedIds);
    if (!candidate) break;
    attempt.peer?.lease.releaseLease();
    const lease = links.acquireLease(candidate.peripheralId, 'open');
    attempt.peer = { lease, controller: attempt.gate, grant };

    const response = await tryConnection(context, attempt, attempt.peer);
    if (response?.type === 'opened')
      return { type: 'opened', transport: 'bluetooth' };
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
    const prefersInternet =
      reason !== 'nonce_expired' &&
      !mayHaveInvalidId &&
      isReachableOverInternet(getState(), attempt.gate.id);
    // The second connection to a cached id follows a scan that found nothing.
    if (prefersInternet || (!isInRange && failedIds.length > 1)) break;
  }

  attempt.peer?.lease.releaseLease();
  return {
    type: 'undelivered',
    reason:
      findRadioFailure(getState().bluetoothState) ??
      (isInRange ? 'bluetooth_failed' : 'out_of_range_and_offline'),
  };
}
