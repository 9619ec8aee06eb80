import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import {
  gateSchema,
  type Access,
  type Gate,
  type GateGrants,
  type User,
} from '@gatepost/api-schema';
import {
  CLAIM_RECEIPT_FORMAT,
  CLAIM_TICKET_FORMAT,
  encodeBase64Url,
  GRANT_FORMAT,
  GRANT_MAX_VALIDITY_MS,
  POLICY_FORMAT,
  signDocument,
  type ControllerPolicy,
  type DocumentFormat,
  type Grant,
} from '@gatepost/protocol';
import { createCredentials } from '@gatepost/server/access/create-credential';
import { createApiError } from '@gatepost/server/core/errors';
import type { AccessState } from '@gatepost/server/opens/authorize-open';
import { readDocument } from '../fixtures.ts';
import {
  formatCurrentTime,
  type Caller,
  type MemoryHandlers,
  type MemoryStore,
} from './memory-store.ts';

function signText<Value>(
  { signer }: MemoryStore,
  format: DocumentFormat<Value>,
  value: NoInfer<Value>
): string {
  return encodeBase64Url(signDocument(format, value, signer));
}

export function listGates(store: MemoryStore, user: User): Gate[] {
  return [...store.gateById.values()].flatMap(
    ({ gate, ownerId, ...stored }) => {
      if (ownerId === user.id) return gate;
      const shares = stored.shares.filter(
        ({ recipientId, status }) =>
          recipientId === user.id && status === 'active'
      );
      const ownerFields = { placeId: null, placeName: null, firmware: null };
      return shares[0]
        ? { ...gate, ...ownerFields, role: shares[0].role, shares }
        : [];
    }
  );
}

function createPolicy(store: MemoryStore, gate: Gate): ControllerPolicy {
  const expiresAtMs = store.clock.getTimeMs() + GRANT_MAX_VALIDITY_MS;
  const revocations = (store.gateById.get(gate.id)?.shares ?? [])
    .filter(({ status }) => status === 'revoked')
    .map(({ id }) => ({ id, expiresAtMs }));
  return {
    ...gate,
    gateId: gate.id,
    gateType: gate.type,
    isRemoved: false,
    revocations,
  };
}

/** The caller's access to `gate`, as the server's access rules take it. */
export function getAccessState(
  store: MemoryStore,
  { user, device }: Caller,
  gate: Gate
): AccessState {
  const stored = store.gateById.get(gate.id);
  assert(stored, `store must contain gate ${gate.id}`);
  return {
    session: { userId: user.id, deviceId: device.id },
    gate: { ...gate, ownerId: stored.ownerId, removedAt: null },
    seq: gate.seq,
    shares: gate.shares.map(({ startsAt, endsAt, ...share }) => ({
      ...share,
      status: 'active',
      startsAt: startsAt === null ? null : new Date(startsAt),
      endsAt: endsAt === null ? null : new Date(endsAt),
    })),
  };
}

function createGrants(store: MemoryStore, caller: Caller, gate: Gate): Grant[] {
  const issuedAtMs = store.clock.getTimeMs();
  return createCredentials(getAccessState(store, caller, gate), issuedAtMs).map(
    (credential) => ({
      ...credential,
      gateId: gate.id,
      devicePublicKey: Buffer.from(caller.device.publicKey, 'base64url'),
      issuedAtMs,
    })
  );
}

/** Covers all of the caller's gates, each of which has its own place. */
export function issueAccess(store: MemoryStore, caller: Caller): Access {
  const gates = listGates(store, caller.user);
  return {
    gates: gates.map((gate): GateGrants => ({
      gate,
      gateId: gate.id,
      controllerId: gate.controllerId,
      encryptionPublicKey: gate.encryptionPublicKey,
      seq: gate.seq,
      policy: signText(store, POLICY_FORMAT, createPolicy(store, gate)),
      grants: createGrants(store, caller, gate).map((grant) =>
        signText(store, GRANT_FORMAT, grant)
      ),
      isLimitReached: false,
      grantRefusal: null,
    })),
    places: gates.flatMap(({ placeId: id, placeName: name }, sortOrder) =>
      id && name ? { id, name, sortOrder, gateCount: 1 } : []
    ),
    inaccessibleGateIds: [],
    removedGates: [],
    endedAccess: [],
    serverTime: formatCurrentTime(store),
  };
}

export function issueGateResponse(
  store: MemoryStore,
  caller: Caller,
  gateId: string
): { gate: Gate; access: Access } {
  const access = issueAccess(store, caller);
  const gate = access.gates.find((item) => item.gateId === gateId)?.gate;
  if (!gate) throw createApiError('forbidden');
  return { gate, access };
}

export const gateHandlers: MemoryHandlers = {
  /** Creates the gate at once, with a controller that is always online. */
  createClaimTicket(store, { user, params, body }) {
    const gate = gateSchema.parse({
      ...body,
      id: randomUUID(),
      guestBiometric: false,
      isGuestBiometricDelivered: true,
      createdAt: formatCurrentTime(store),
      role: 'owner',
      ownerName: user.displayName,
      placeId: randomUUID(),
      placeName: 'name' in body.place ? body.place.name : null,
      shares: [],
      controllerId: params.id,
      encryptionPublicKey: store.encryptionKeyByControllerId.get(params.id),
      online: true,
      firmware: '1.0.0',
      lastSeenAt: null,
      seq: 1,
      isPolicyDelivered: true,
    });
    store.gateById.set(gate.id, {
      gate,
      ownerId: user.id,
      shares: [],
      events: [],
    });
    return {
      gateId: gate.id,
      ticket: signText(store, CLAIM_TICKET_FORMAT, {
        controllerId: params.id,
        gateId: gate.id,
        ownerId: user.id,
        serverPublicKey: store.signer.publicKey,
        serverUrl: store.url,
      }),
      policy: signText(store, POLICY_FORMAT, createPolicy(store, gate)),
    };
  },

  completeClaim(store, request) {
    const { gateId } = readDocument(CLAIM_RECEIPT_FORMAT, request.body.receipt);
    return issueGateResponse(store, request, gateId);
  },

  listGates: (store, caller) => ({
    ...issueAccess(store, caller),
    gates: listGates(store, caller.user),
  }),

  refreshGrants: issueAccess,
};
