import { sha256 } from '@noble/hashes/sha2.js';
import {
  BOOLEAN,
  defineEnum,
  defineList,
  defineStruct,
  SHA256,
  TEXT,
  TIME_MS,
  UINT16,
  UINT32,
  UUID,
} from '../encoding/codec.ts';
import { GATE_TYPES, type GateType } from '../enums.ts';
import { defineDocument, getPayload } from './signed-document.ts';

export interface Revocation {
  /** A share id or a device id. */
  id: string;
  /** When the last grant issued for `id` expires. */
  expiresAtMs: number;
}

/** Signed by the server. A controller accepts only a higher `seq`. */
export interface ControllerPolicy {
  controllerId: string;
  gateId: string;
  seq: number;
  gateType: GateType;
  relayMs: number;
  guestBiometric: boolean;
  isRemoved: boolean;
  revocations: Revocation[];
}

/** Signed by the controller: the policy that it enforces. */
export interface PolicyAcknowledgement {
  controllerId: string;
  gateId: string;
  claimEpoch: number;
  seq: number;
  policyHash: Uint8Array;
  firmware: string;
  /** The controller's time, so that a replay cannot advance `lastSeenAt`. */
  issuedAtMs: number;
}

export const POLICY_FORMAT = defineDocument<ControllerPolicy>('policy', {
  controllerId: TEXT,
  gateId: UUID,
  seq: UINT32,
  gateType: defineEnum(GATE_TYPES),
  relayMs: UINT16,
  guestBiometric: BOOLEAN,
  isRemoved: BOOLEAN,
  revocations: defineList(
    defineStruct<Revocation>({ id: UUID, expiresAtMs: TIME_MS })
  ),
});

export const POLICY_ACKNOWLEDGEMENT_FORMAT =
  defineDocument<PolicyAcknowledgement>('policy_acknowledgement', {
    controllerId: TEXT,
    gateId: UUID,
    claimEpoch: UINT32,
    seq: UINT32,
    policyHash: SHA256,
    firmware: TEXT,
    issuedAtMs: TIME_MS,
  });

/** SHA-256 of a signed policy's payload. */
export function hashPolicy(signedPolicy: Uint8Array): Uint8Array {
  return sha256(getPayload(signedPolicy));
}
