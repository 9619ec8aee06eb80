import {
  gateGrantsSchema,
  gateSchema,
  placeSchema,
  removedGateSchema,
  userSchema,
} from '@gatepost/api-schema';
import { DAY_MS } from '@gatepost/protocol';
import { z } from 'zod';
import type { ByGateId } from './by-gate-id.ts';
import { unresolvedRequestSchema } from './unresolved-request.ts';

/** How long the phone can say why access, or its session, has ended. */
export const ENDED_ACCESS_RETENTION_MS = 30 * DAY_MS;

function defineList<Item>(item: z.ZodType<Item>): z.ZodType<readonly Item[]> {
  return z.array(item).default([]);
}

function defineByGateId<Value>(
  value: z.ZodType<Value>
): z.ZodType<ByGateId<Value>> {
  return z.record(z.string(), value).default({});
}

const signedInSessionSchema = z.object({
  status: z.literal('signed_in'),
  user: userSchema,
  deviceId: z.string(),
});
export type SignedInSession = z.infer<typeof signedInSessionSchema>;

/**
 * `session_ended`: the server revoked this device.
 * `credentials_lost`: secure storage lost the device key, as after a restore.
 */
const signOutCauseSchema = z.enum([
  'session_ended',
  'account_deleted',
  'credentials_lost',
]);
export type SignOutCause = z.infer<typeof signOutCauseSchema>;

/** Refusals that every later request with the same grants would also get. */
export const FINAL_REFUSALS = [
  'access_revoked',
  'device_revoked',
  'gate_removed',
  'controller_reset',
] as const;
export type FinalRefusal = (typeof FINAL_REFUSALS)[number];

/** One gate's signed grants and policy, as the last refresh returned them. */
const gateCredentialsSchema = gateGrantsSchema
  .omit({ gate: true, isLimitReached: true })
  .extend({
    /** Server time of the refresh. */
    refreshedAtMs: z.number(),
    /** The user's shares were edited after the refresh. */
    isOutdated: z.boolean().optional(),
    /** Received after the refresh. */
    finalRefusal: z.enum(FINAL_REFUSALS).optional(),
  });
export type GateCredentials = z.infer<typeof gateCredentialsSchema>;

const endedAccessRecordSchema = z.object({
  /** As it was last listed. */
  gate: gateSchema,
  reason: z.enum(['ended', 'revoked', 'gate_removed']),
  endedAtMs: z.number(),
  /** Hides its card. The voice assistant still gives the reason. */
  isDismissed: z.boolean(),
});
export type EndedAccessRecord = z.infer<typeof endedAccessRecordSchema>;

const voiceSettingSchema = z.object({
  isAllowedWhileLocked: z.boolean(),
  /** The spoken name that this phone's user chose. */
  ownName: z.string().nullable().default(null),
  /** The other names that open the gate, which a rename never removes. */
  names: z.array(z.string()).default([]),
});
export type VoiceSetting = z.infer<typeof voiceSettingSchema>;

/** A Revoke that is stored before the server or the gate has received it. */
const offlineRevocationSchema = z.object({
  gateId: z.string(),
  shareId: z.string(),
  revokedAtMs: z.number(),
  isReceivedByServer: z.boolean(),
  isReceivedByGate: z.boolean(),
});
export type OfflineRevocation = z.infer<typeof offlineRevocationSchema>;

/** What this phone read from a controller over Bluetooth, in server time. */
const observationSchema = z.object({
  seenAtMs: z.number(),
  /** When its log was last read to the end. */
  collectedAtMs: z.number().optional(),
  acknowledgement: gateSchema
    .pick({ seq: true, firmware: true, capabilities: true, faults: true })
    .extend({ receivedAtMs: z.number() })
    .optional(),
});
export type Observation = z.infer<typeof observationSchema>;

const preferencesSchema = z.object({
  /** Whether a tap on a gate that is not Nearby asks first. */
  confirmsRemoteOpen: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/**
 * The state that persists across restarts; each field is one row of `documents`. A
 * new field needs a default, and any other change a migration.
 */
export const storedStateSchema = z.object({
  session: signedInSessionSchema.optional(),
  /** Why the last session ended, unless the user ended it. In phone time. */
  lastSignOut: z
    .object({ cause: signOutCauseSchema, endedAtMs: z.number() })
    .nullable()
    .default(null),
  /** The address that a code was last sent to. In phone time. */
  pendingSignIn: z
    .object({ email: z.string(), requestedAtMs: z.number() })
    .nullable()
    .default(null),
  /** Tokens of share links that await sign-in or acceptance, oldest first. */
  heldShareTokens: defineList(z.string()),
  preferences: preferencesSchema.prefault({}),
  /** Server time minus phone time. */
  serverTimeOffsetMs: z.number().default(0),

  /** The server's list, updated with `observations`. */
  gates: defineList(gateSchema),
  /** In `sortOrder`. */
  places: defineList(placeSchema),
  /** False until the first gate list arrives; `gates` is incomplete before. */
  hasGateList: z.boolean().default(false),
  credentials: defineByGateId(gateCredentialsSchema),
  /** Removed gates whose controllers have not confirmed their reset. */
  removedGates: defineList(
    removedGateSchema.extend({ isDismissed: z.boolean().default(false) })
  ),
  /** Claims that a controller has stored, and whose receipt awaits upload. */
  pendingClaims: defineByGateId(
    removedGateSchema.pick({ gateName: true, gateType: true })
  ),
  /** Gates that left `gates` other than by an action on this phone. */
  endedAccess: defineByGateId(endedAccessRecordSchema),
  /** Gates that this phone has seen, which it can reach in the background. */
  peripheralIds: defineByGateId(z.string()),
  /** Gates that the user added to the voice assistant. */
  voiceSettings: defineByGateId(voiceSettingSchema),
  unresolvedRequests: defineByGateId(unresolvedRequestSchema),
  observations: defineByGateId(observationSchema),
  offlineRevocations: defineList(offlineRevocationSchema),
  /** Signed by the server, to be delivered to each gate's controller. */
  eventAcknowledgements: defineByGateId(defineList(z.string())),
  /** Signed policies that a restored server may have lost, to be uploaded. */
  policiesToReturn: defineList(z.string()),

  // These are large and no open needs them, so their selectors parse them.
  shareLists: defineByGateId(z.looseObject({})),
  activityPages: defineByGateId(z.looseObject({})),
});
export type StoredState = z.infer<typeof storedStateSchema>;
