import type {
  Access,
  EndedAccess,
  Gate,
  RouteOutput,
} from '@gatepost/api-schema';
import { encodeBase64Url } from '@gatepost/protocol';
import { replaceEqualDeep } from '@tanstack/query-core';
import { decodeCredentials } from '../access/decode-credentials.ts';
import { listEntitlements } from '../access/entitlements.ts';
import { filterByGateId, type ByGateId } from '../state/by-gate-id.ts';
import type { ClientState } from '../state/client-state.ts';
import {
  ENDED_ACCESS_RETENTION_MS,
  type EndedAccessRecord,
  type GateCredentials,
  type StoredState,
} from '../state/stored-state.ts';
import { listLostPolicies } from './lost-policies.ts';
import {
  applyObservation,
  type ObservationDependencies,
} from './observations.ts';

interface GateUpdate {
  gates: readonly Gate[];
  credentials: ByGateId<GateCredentials>;
  endedAccess: Pick<EndedAccess, 'gateId' | 'reason' | 'endedAt'>[];
  timeMs: number;
}

/**
 * Applies unless the server lists a reason. It lists none after the retention
 * period, to an owner, or once the owner has deleted their account.
 */
function inferEndedAccess(
  { credentials }: ClientState,
  gate: Gate,
  timeMs: number
): EndedAccessRecord {
  const endsAtMs = Math.max(
    ...listEntitlements(gate, undefined).map(
      (entitlement) => entitlement.endsAtMs
    )
  );
  if (endsAtMs <= timeMs) {
    return { gate, reason: 'ended', endedAtMs: endsAtMs, isDismissed: false };
  }
  const refreshedAtMs = credentials[gate.id]?.refreshedAtMs ?? 0;
  const isRecent = timeMs - refreshedAtMs < ENDED_ACCESS_RETENTION_MS;
  return {
    gate,
    reason: 'gate_removed',
    endedAtMs: isRecent ? timeMs : refreshedAtMs,
    // An owner needs no card for a removal on their other phone.
    isDismissed: gate.role === 'owner',
  };
}

function updateEndedAccess(
  state: ClientState,
  { gates, endedAccess, timeMs }: GateUpdate
): ByGateId<EndedAccessRecord> {
  const records = { ...state.endedAccess };
  const listedIds = new Set(gates.map(({ id }) => id));
  for (const gate of state.gates) {
    if (!listedIds.has(gate.id))
      records[gate.id] = inferEndedAccess(state, gate, timeMs);
  }
  for (const id of listedIds) delete records[id];
  for (const { gateId, reason, endedAt } of endedAccess) {
    const record = records[gateId];
    if (reason === 'left') delete records[gateId];
    else if (record) {
      records[gateId] = { ...record, reason, endedAtMs: Date.parse(endedAt) };
    }
  }
  return filterByGateId(
    records,
    (_gateId, { endedAtMs }) => timeMs - endedAtMs < ENDED_ACCESS_RETENTION_MS
  );
}

/** Replaces the gate list, and updates all that is stored for each gate. */
function replaceGates(
  state: ClientState,
  update: GateUpdate
): Partial<StoredState> {
  const gates = update.gates.map((gate) =>
    applyObservation(gate, state.observations[gate.id])
  );
  const gateById = new Map(gates.map((gate) => [gate.id, gate]));
  const endedAccess = updateEndedAccess(state, update);
  // A list that is being rebuilt does not show which gates are inaccessible.
  const isListed = (gateId: string): boolean =>
    gateById.has(gateId) || !state.hasGateList;
  return {
    gates,
    endedAccess,
    credentials: filterByGateId(update.credentials, isListed),
    peripheralIds: filterByGateId(state.peripheralIds, isListed),
    voiceSettings: filterByGateId(
      state.voiceSettings,
      (gateId) => isListed(gateId) || gateId in endedAccess
    ),
    unresolvedRequests: filterByGateId(state.unresolvedRequests, isListed),
    observations: filterByGateId(state.observations, isListed),
    eventAcknowledgements: filterByGateId(
      state.eventAcknowledgements,
      isListed
    ),
    pendingClaims: filterByGateId(
      state.pendingClaims,
      (gateId) => !gateById.has(gateId)
    ),
    shareLists: filterByGateId(state.shareLists, isListed),
    activityPages: filterByGateId(state.activityPages, isListed),
    // Once the server has a revocation, its record only says that the gate does.
    offlineRevocations: state.offlineRevocations.filter(
      ({ gateId, isReceivedByServer, isReceivedByGate }) =>
        isListed(gateId) &&
        (!isReceivedByServer ||
          (isReceivedByGate && !gateById.get(gateId)?.isPolicyDelivered))
    ),
    policiesToReturn: [
      ...new Set([
        ...state.policiesToReturn,
        ...listLostPolicies(state, update),
      ]),
    ],
  };
}

export function applyGateList(
  state: ClientState,
  { gates, places, endedAccess, serverTime }: RouteOutput<'listGates'>
): Partial<StoredState> {
  const credentials = { ...state.credentials };
  const sharesByGateId = new Map(
    state.gates.map(({ id, shares }) => [id, shares])
  );
  for (const { id, shares } of gates) {
    const held = credentials[id];
    const heldShares = sharesByGateId.get(id);
    if (held && replaceEqualDeep(heldShares, shares) !== heldShares) {
      credentials[id] = { ...held, isOutdated: true };
    }
  }
  const timeMs = Date.parse(serverTime);
  const listState = { places, hasGateList: true };
  return {
    ...listState,
    ...replaceGates(
      { ...state, ...listState },
      { gates, credentials, endedAccess, timeMs }
    ),
  };
}

/** Keeps each held grant that the server did not replace, and its age. */
function retainWithheldGrants(
  refreshed: GateCredentials,
  held: GateCredentials
): GateCredentials {
  const shareIds = decodeCredentials(refreshed).grants.map(
    ({ shareId }) => shareId
  );
  const retainedGrants = decodeCredentials(held)
    .grants.filter(({ shareId }) => !shareIds.includes(shareId))
    .map(({ document }) => encodeBase64Url(document));
  return {
    ...refreshed,
    grants: [...refreshed.grants, ...retainedGrants],
    refreshedAtMs: held.refreshedAtMs,
  };
}

/** Applies the part that every route that changes access has in its response. */
export function applyAccess(
  state: ClientState,
  access: Access
): Partial<StoredState> {
  const { endedAccess, places, removedGates } = access;
  const timeMs = Date.parse(access.serverTime);
  const gateById = new Map(state.gates.map((gate) => [gate.id, gate]));
  const credentials = { ...state.credentials };

  for (const gateId of access.inaccessibleGateIds) gateById.delete(gateId);
  for (const { gate, isLimitReached, ...issued } of access.gates) {
    const held = credentials[gate.id];
    // Two responses can arrive in the reverse of the server's order.
    if (held && issued.seq < held.seq && timeMs < held.refreshedAtMs) continue;
    const refreshed = { ...issued, refreshedAtMs: timeMs };
    gateById.set(gate.id, gate);
    credentials[gate.id] =
      held && isLimitReached
        ? retainWithheldGrants(refreshed, held)
        : refreshed;
  }
  const gates = [...gateById.values()];
  return {
    ...replaceGates(state, { gates, credentials, endedAccess, timeMs }),
    places,
    removedGates: removedGates.map((removedGate) => ({
      ...removedGate,
      isDismissed: state.removedGates.some(
        ({ gateId, isDismissed }) =>
          isDismissed && gateId === removedGate.gateId
      ),
    })),
  };
}

/** For a gate that the user removes or leaves, which needs no record. */
export function omitGate(state: ClientState, gateId: string): ClientState {
  return {
    ...state,
    gates: state.gates.filter(({ id }) => id !== gateId),
    endedAccess: filterByGateId(state.endedAccess, (id) => id !== gateId),
  };
}

export function applyLeave(
  state: ClientState,
  gateId: string
): Partial<StoredState> {
  const remaining = omitGate(state, gateId);
  // The response has no server time, and at time 0 no record expires.
  return replaceGates(remaining, { ...remaining, endedAccess: [], timeMs: 0 });
}

/** Moves a gate to `endedAccess` after a refusal that a controller relayed. */
export function saveEndedAccess(
  context: ObservationDependencies,
  gateId: string,
  reason: EndedAccessRecord['reason']
): Promise<void> {
  const state = context.getState();
  const timeMs = context.serverClock.estimateTimeMs();
  return context.saveState(
    replaceGates(state, {
      gates: state.gates.filter(({ id }) => id !== gateId),
      credentials: state.credentials,
      endedAccess: [
        { gateId, reason, endedAt: new Date(timeMs).toISOString() },
      ],
      timeMs,
    })
  );
}
