import type { Gate } from '@gatepost/api-schema';
import {
  decodeBase64Url,
  areBytesEqual,
  hashPolicy,
  MINUTE_MS,
  type PolicyAcknowledgement,
} from '@gatepost/protocol';
import type { ServerClock } from '../api/server-clock.ts';
import { replaceEntry } from '../state/by-gate-id.ts';
import type { ClientState } from '../state/client-state.ts';
import { findGate } from '../state/selectors.ts';
import type { StateContainer } from '../state/state-container.ts';
import type { Observation } from '../state/stored-state.ts';

export interface ObservationDependencies extends Pick<
  StateContainer,
  'getState' | 'saveState'
> {
  serverClock: Pick<ServerClock, 'estimateTimeMs'>;
}

/** Returns `gate` as the server will list it once it has this phone's reports. */
export function applyObservation(
  gate: Gate,
  observation: Observation | undefined
): Gate {
  if (!observation || gate.role !== 'owner') return gate;
  const { seenAtMs, acknowledgement } = observation;
  const listedSeenAtMs = gate.lastSeenAt ? Date.parse(gate.lastSeenAt) : 0;
  const lastSeenAt = new Date(Math.max(seenAtMs, listedSeenAtMs)).toISOString();
  if (!acknowledgement) return { ...gate, lastSeenAt };

  const { seq, receivedAtMs, ...condition } = acknowledgement;
  const isDelivered = seq >= gate.seq;
  return {
    ...gate,
    ...(receivedAtMs >= listedSeenAtMs && condition),
    lastSeenAt,
    isPolicyDelivered: gate.isPolicyDelivered || isDelivered,
    isGuestBiometricDelivered: gate.isGuestBiometricDelivered || isDelivered,
    undeliveredChanges: gate.undeliveredChanges.filter(
      (change) => change.seq === null || change.seq > seq
    ),
  };
}

/** After a restore, only the held policy's hash proves what a `seq` includes. */
function getAcknowledgedSeq(
  state: ClientState,
  { gateId, seq, policyHash }: PolicyAcknowledgement
): number {
  const policy = state.credentials[gateId]?.policy;
  if (!policy || !findGate(state, gateId)?.restoredAt) return seq;
  return areBytesEqual(hashPolicy(decodeBase64Url(policy)), policyHash)
    ? seq
    : 0;
}

/** Records an authenticated exchange with the controller of `gateId`. */
export function recordObservation(
  context: ObservationDependencies,
  gateId: string,
  {
    acknowledgement,
    isLogCollected,
  }: { acknowledgement?: PolicyAcknowledgement; isLogCollected?: boolean } = {}
): Promise<void> {
  const { gates, observations } = context.getState();
  const timeMs = context.serverClock.estimateTimeMs();
  // The screens show minutes, so a finer time would only cause more writes.
  const minuteMs = timeMs - (timeMs % MINUTE_MS);
  const observation: Observation = {
    ...observations[gateId],
    seenAtMs: minuteMs,
    ...(isLogCollected && { collectedAtMs: minuteMs }),
    ...(acknowledgement && {
      acknowledgement: {
        seq: getAcknowledgedSeq(context.getState(), acknowledgement),
        firmware: acknowledgement.firmware,
        capabilities: acknowledgement.capabilities ?? [],
        faults: acknowledgement.faults ?? [],
        receivedAtMs: timeMs,
      },
    }),
  };
  return context.saveState({
    observations: replaceEntry(observations, gateId, observation),
    gates: gates.map((gate) =>
      gate.id === gateId ? applyObservation(gate, observation) : gate
    ),
  });
}
