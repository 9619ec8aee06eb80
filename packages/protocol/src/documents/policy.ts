import { sha256 } from '@noble/hashes/sha2.js';
import type { WeeklySchedule } from '../access/access-window.ts';
import {
  BOOLEAN,
  defineEnum,
  defineList,
  defineNullable,
  defineStruct,
  TEXT,
  TIME_MS,
  UINT16,
  UINT32,
  UUID,
} from '../encoding/codec.ts';
import {
  GATE_TYPES,
  SHARE_ROLES,
  type Capability,
  type GateType,
  type ShareRole,
} from '../enums.ts';
import { SCHEDULE_FIELDS } from './grant.ts';
import { defineDocument, getPayload } from './signed-document.ts';

export interface Revocation {
  /** A share id or a device id. */
  id: string;
  /** When the last grant issued for `id` expires. */
  expiresAtMs: number;
}

/** Refuses the share's grants whose `seq` is below `minSeq`. */
export interface Narrowing {
  shareId: string;
  minSeq: number;
  /** When the last of those grants expires. */
  expiresAtMs: number;
}

/** A controller ignores the new limits; a restored server applies them again. */
export interface PolicyNarrowing extends Narrowing, WeeklySchedule {
  role: ShareRole;
  startsAtMs: number | null;
  endsAtMs: number | null;
  isBluetoothOnly: boolean;
}

/** Identifies a revocation that an owner's phone gave directly to a controller. */
export interface OwnerRevocationKey {
  shareId: string;
  /** The owner's phone. */
  deviceId: string;
}

export interface ToggleMotor {
  travelTimeMs: number;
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
  /**
   * Owner revocations that the controller deletes although `revocations` does
   * not list their share.
   */
  settledRevocations?: OwnerRevocationKey[];
  narrowings?: PolicyNarrowing[];
  /** Absent for a motor with an open-only input. */
  toggleMotor?: ToggleMotor;
}

export const OWNER_REVOCATION_KEY_FIELDS = { shareId: UUID, deviceId: UUID };

const NARROWING = defineStruct<PolicyNarrowing>({
  shareId: UUID,
  minSeq: UINT32,
  expiresAtMs: TIME_MS,
  role: defineEnum(SHARE_ROLES),
  startsAtMs: defineNullable(TIME_MS),
  endsAtMs: defineNullable(TIME_MS),
  ...SCHEDULE_FIELDS,
  isBluetoothOnly: BOOLEAN,
});

export const POLICY_FORMAT = defineDocument<ControllerPolicy>(
  'policy',
  {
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
  },
  {
    settledRevocations: [
      0x01,
      defineList(defineStruct<OwnerRevocationKey>(OWNER_REVOCATION_KEY_FIELDS)),
    ],
    narrowings: [0x81, defineList(NARROWING)],
    toggleMotor: [0x82, defineStruct<ToggleMotor>({ travelTimeMs: UINT16 })],
  }
);

/** Omits the extensions that `capabilities` does not cover. */
export function restrictPolicy(
  { settledRevocations, narrowings, toggleMotor, ...fields }: ControllerPolicy,
  capabilities: readonly Capability[]
): ControllerPolicy {
  return {
    ...fields,
    ...(capabilities.includes('owner_revocation') && { settledRevocations }),
    ...(capabilities.includes('narrowing') && { narrowings }),
    ...(capabilities.includes('toggle_motor') && { toggleMotor }),
  };
}

/** SHA-256 of a signed policy's payload. */
export function hashPolicy(signedPolicy: Uint8Array): Uint8Array {
  return sha256(getPayload(signedPolicy));
}
