import type { Gate } from '@gatepost/api-schema';
import { MAX_CLOCK_DRIFT_MS, type Challenge } from '@gatepost/protocol';
import { sendCommand, type Peer } from '../bluetooth/exchange.ts';
import type { ClientState } from '../state/client-state.ts';
import { isReachableOverInternet } from '../state/selectors.ts';
import type { Synchronizer } from '../sync/synchronizer.ts';
import { collectEvents } from './event-collection.ts';
import { needsRenewal, renewGrants } from './grant-renewal.ts';
import {
  collectPolicy,
  deliverOfflineRevocations,
  deliverPolicy,
  enqueueAcknowledgement,
  listUndeliveredShareIds,
  type DeliveryDependencies,
} from './policy-delivery.ts';
import {
  relayTimeToken,
  restoreClock,
  type TimeDependencies,
} from './time-delivery.ts';

export type MaintenanceDependencies = DeliveryDependencies &
  TimeDependencies & { synchronizer: Pick<Synchronizer, 'synchronizeGates'> };

/** Changes whenever the phone can deliver a new restriction to `gate`. */
export function getDeliveryKey(state: ClientState, gate: Gate): string {
  const { seq, refreshedAtMs } = state.credentials[gate.id] ?? {};
  const shareIds = listUndeliveredShareIds(state, gate);
  // The controller refuses a revocation that comes with an expired grant.
  return [seq, ...shareIds, shareIds.length > 0 && refreshedAtMs].join();
}

function hasClockDrift(
  { serverClock }: MaintenanceDependencies,
  controllerTimeMs: number
): boolean {
  const driftMs = controllerTimeMs - serverClock.estimateTimeMs();
  return Math.abs(driftMs) > MAX_CLOCK_DRIFT_MS;
}

function isUnacknowledgedSinceRestore(
  { observations }: ClientState,
  gate: Gate
): boolean {
  const receivedAtMs =
    observations[gate.id]?.acknowledgement?.receivedAtMs ?? 0;
  return gate.restoredAt !== null && receivedAtMs < Date.parse(gate.restoredAt);
}

/** Reads what a controller with Wi-Fi would send to the server. */
async function collectReports(
  context: MaintenanceDependencies,
  peer: Peer,
  gate: Gate
): Promise<void> {
  const status = await sendCommand(context, peer, { type: 'get_status' });
  await enqueueAcknowledgement(context, status);
  const deliveryKey = getDeliveryKey(context.getState(), gate);
  const controllerTimeMs = await collectEvents(
    context,
    peer,
    gate.id,
    () => getDeliveryKey(context.getState(), gate) !== deliveryKey
  );
  if (controllerTimeMs === null || hasClockDrift(context, controllerTimeMs)) {
    await relayTimeToken(context, peer);
  }
}

/**
 * Does over Bluetooth what the server connection does for a controller with
 * Wi-Fi. Revocations go first, since the link can fail at any time.
 */
export async function maintainGate(
  context: MaintenanceDependencies,
  peer: Peer,
  gate: Gate,
  challenge: Challenge,
  controllerTimeMs: number | null
): Promise<void> {
  const credentials = context.getState().credentials[gate.id];
  if (!credentials || !challenge.isClaimed) return;
  const needsTimeToken =
    controllerTimeMs !== null && hasClockDrift(context, controllerTimeMs);
  const isControllerAhead = challenge.policySeq > credentials.seq;
  if (isControllerAhead) void context.synchronizer.synchronizeGates();

  const isReachable = isReachableOverInternet(context.getState(), gate.id);
  const isPolicyStale = challenge.policySeq < credentials.seq;
  const mayHoldLostPolicy =
    isControllerAhead ||
    ((isPolicyStale || gate.role === 'owner') &&
      isUnacknowledgedSinceRestore(context.getState(), gate));

  await deliverOfflineRevocations(context, peer, gate);
  if (mayHoldLostPolicy && !isReachable)
    await collectPolicy(context, peer, gate);
  if (isPolicyStale) {
    await deliverPolicy(context, peer, credentials);
  }
  if (!challenge.isClockSet) await restoreClock(context, peer);
  else if (needsTimeToken) await relayTimeToken(context, peer);
  const timeMs = context.serverClock.estimateTimeMs();
  if (needsRenewal(context.getState(), gate, timeMs)) {
    await renewGrants(context, peer, gate);
  }

  if (gate.role === 'owner' && !isReachable) {
    await collectReports(context, peer, gate);
  }
}
