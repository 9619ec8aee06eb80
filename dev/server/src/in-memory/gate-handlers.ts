import { randomUUID } from 'node:crypto';
import type { Gate, Place } from '@gatepost/api-schema';
import type { UserRow } from '@gatepost/db';
import {
  CLAIM_RECEIPT_FORMAT,
  encodeBase64Url,
  POLICY_FORMAT,
  signDocument,
} from '@gatepost/protocol';
import { signClaimTicket } from '@gatepost/server/claim/claim-ticket';
import { serializeGate } from '@gatepost/server/access/list-gates';
import {
  createGrants,
  signGrant,
} from '@gatepost/server/grants/refresh-grants';
import { createApiError } from '@gatepost/server/core/errors';
import { getCurrentDate } from '@gatepost/server/core/server-context';
import { readDocument } from '../fixtures.ts';
import {
  getAccess,
  getOwnedGate,
  listAccessibleGates,
  type MemoryHandlers,
  type MemoryStore,
  type StoredGate,
} from './memory-store.ts';

export function describeGate(
  store: MemoryStore,
  user: UserRow,
  stored: StoredGate
): Gate {
  return serializeGate(getAccess(store, user, stored), getCurrentDate(store));
}

/** A place exists here only through its gates. */
function listPlaces(store: MemoryStore, user: UserRow): Place[] {
  const owned = store.gateById.values().filter(({ owner }) => owner === user);
  return [...Map.groupBy(owned, ({ placeName }) => placeName)].map(
    ([name, gates], sortOrder) => ({
      id: gates[0]?.gate.placeId ?? '',
      name,
      sortOrder,
      gateCount: gates.length,
    })
  );
}

function signPolicy(store: MemoryStore, stored: StoredGate): string {
  const { gate, shares, grantExpiries } = stored;
  const revocations = [...shares, ...store.deviceByToken.values()].flatMap(
    ({ id, revokedAt }) => {
      const expiresAtMs = grantExpiries.get(id)?.getTime();
      return revokedAt && expiresAtMs ? { id, expiresAtMs } : [];
    }
  );
  const policy = {
    ...gate,
    gateId: gate.id,
    gateType: gate.type,
    seq: stored.policy.seq,
    isRemoved: false,
    revocations,
  };
  return encodeBase64Url(signDocument(POLICY_FORMAT, policy, store.signer));
}

export const gateHandlers: MemoryHandlers = {
  createClaimTicket(store, { user, params, body: { place, ...settings } }) {
    const controller = store.controllerById.get(params.id);
    if (!controller) throw createApiError('controller_unregistered');
    const { id: placeId, name: placeName } = listPlaces(store, user).find(
      ({ id, name }) => ('id' in place ? id === place.id : name === place.name)
    ) ?? { id: randomUUID(), name: undefined, ...place };
    if (placeName === undefined) throw createApiError('not_found');

    const gateId = randomUUID();
    const claim = { gateId, ownerId: user.id, controllerId: controller.id };
    const stored: StoredGate = {
      gate: {
        ...settings,
        ...claim,
        id: gateId,
        placeId,
        guestBiometric: false,
        guestBiometricSeq: 0,
        eventRevision: 0,
        eventsCollectedAt: null,
        createdAt: getCurrentDate(store),
        removedAt: null,
      },
      controller,
      policy: { seq: 1, acknowledgedSeq: Infinity },
      owner: user,
      placeName,
      shares: [],
      reports: new Map(),
      grantExpiries: new Map(),
    };
    store.pendingGateById.set(gateId, stored);
    const ticket = signClaimTicket(claim, store.url, store.signer);
    return { gateId, ticket, policy: signPolicy(store, stored) };
  },

  completeClaim(store, { user, body }) {
    const { gateId } = readDocument(CLAIM_RECEIPT_FORMAT, body.receipt);
    const stored = store.pendingGateById.get(gateId);
    if (stored?.owner !== user) throw createApiError('forbidden');
    store.gateById.set(gateId, stored);
    return { gate: describeGate(store, user, stored) };
  },

  listPlaces: (store, { user }) => ({ places: listPlaces(store, user) }),

  listGates: (store, { user }) => ({
    gates: listAccessibleGates(store, user).map((stored) =>
      describeGate(store, user, stored)
    ),
    places: listPlaces(store, user),
    serverTime: getCurrentDate(store).toISOString(),
  }),

  updateGate(store, { user, params, body }) {
    const stored = getOwnedGate(store, user, params.id);
    const { placeId = stored.gate.placeId } = body;
    const place = listPlaces(store, user).find(({ id }) => id === placeId);
    if (!place) throw createApiError('not_found');
    Object.assign(stored.gate, body);
    stored.placeName = place.name;
    stored.policy.seq += 1;
    return { gate: describeGate(store, user, stored) };
  },

  refreshGrants(store, { user, session, body }) {
    const now = getCurrentDate(store);
    const gates = listAccessibleGates(store, user)
      .filter(({ gate }) => body.gateIds?.includes(gate.id) ?? true)
      .map((stored) => {
        const access = getAccess(store, user, stored);
        const grants = createGrants(access, session, now.getTime());
        for (const { shareId, deviceId, accessWindow } of grants) {
          const notAfter = new Date(accessWindow.notAfterMs);
          stored.grantExpiries.set(deviceId, notAfter);
          if (shareId) stored.grantExpiries.set(shareId, notAfter);
        }
        const gate = serializeGate(access, now);
        return {
          gateId: gate.id,
          controllerId: gate.controllerId,
          encryptionPublicKey: gate.encryptionPublicKey,
          seq: gate.seq,
          policy: signPolicy(store, stored),
          grants: grants.map((grant) => signGrant(grant, store.signer)),
          isLimitReached: false,
        };
      });
    return { gates, removedGates: [], serverTime: now.toISOString() };
  },
};
