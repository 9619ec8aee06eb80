import type { Gate } from '@gatepost/api-schema';
import { MINUTE_MS, SECOND_MS, type Challenge } from '@gatepost/protocol';
import { sendCommand, type Peer } from '../bluetooth/exchange.ts';
import type { ServiceContext } from './service-context.ts';
import { isReachableOverInternet } from '../state/selectors.ts';
import { collectEvents } from './event-collection.ts';
import { carryAcknowledgement, deliverPolicy } from './policy-delivery.ts';
import { relayTimeToken, restoreClock } from './time-delivery.ts';

const MAX_CLOCK_DRIFT_MS = 30 * SECOND_MS;
const LAST_SEEN_RESOLUTION_MS = 5 * MINUTE_MS;

function needsStatusReport(gate: Gate, timeMs: number): boolean {
  return (
    !gate.isPolicyDelivered ||
    gate.lastSeenAt === null ||
    timeMs - Date.parse(gate.lastSeenAt) > LAST_SEEN_RESOLUTION_MS
  );
}

/**
 * Does over Bluetooth what the server connection does for a controller with
 * Wi-Fi. The policy goes first, because it carries revocations.
 */
export async function maintainGate(
  context: ServiceContext,
  peer: Peer,
  gate: Gate,
  challenge: Challenge
): Promise<void> {
  const { estimateTimeMs } = context.serverClock;
  const credentials = context.getState().credentials[gate.id];
  if (!credentials || !challenge.isClaimed) return;

  const isControllerAhead = challenge.policySeq > credentials.seq;
  if (isControllerAhead) void context.synchronizer.synchronizeGates();
  const isPolicyStale = challenge.policySeq < credentials.seq;
  if (isPolicyStale) await deliverPolicy(context, peer, credentials);
  if (!challenge.isClockSet) await restoreClock(context, peer);
  if (
    gate.role !== 'owner' ||
    isReachableOverInternet(context.getState(), gate.id)
  ) {
    return;
  }

  const controllerTimeMs = await collectEvents(context, peer, gate.id);
  if (
    controllerTimeMs === null ||
    Math.abs(controllerTimeMs - estimateTimeMs()) > MAX_CLOCK_DRIFT_MS
  ) {
    await relayTimeToken(context, peer);
  }
  // The server reissues its policy when it learns of a `seq` that a restore lost.
  if (
    isControllerAhead ||
    (!isPolicyStale && needsStatusReport(gate, estimateTimeMs()))
  ) {
    const response = await sendCommand(context, peer, { type: 'get_status' });
    await carryAcknowledgement(context, credentials, response);
  }
}
