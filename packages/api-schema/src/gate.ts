import {
  CAPABILITIES,
  CONTROLLER_FAULTS,
  DAY_MS,
  DEFAULT_TRAVEL_TIME_MS,
  GATE_TYPES,
  MAX_TRAVEL_TIME_MS,
  MIN_TRAVEL_TIME_MS,
  MINUTE_MS,
  MOTOR_INPUTS,
  GATE_POSITIONS,
  ROLES,
  WIFI_STATES,
} from '@gatepost/protocol';
import { z } from 'zod';
import { shareLimitsSchema } from './share-limits.ts';
import {
  controllerIdSchema,
  createListSchema,
  publicKeySchema,
  timestampSchema,
  uuidSchema,
} from './wire-fields.ts';

export const gateTypeSchema = z.enum(GATE_TYPES);
export const motorInputSchema = z.enum(MOTOR_INPUTS);

export const travelTimeMsSchema = z
  .int()
  .min(MIN_TRAVEL_TIME_MS)
  .max(MAX_TRAVEL_TIME_MS);

export const leftOpenAlertMsSchema = z
  .int()
  .min(MINUTE_MS)
  .max(DAY_MS)
  .nullable()
  .describe('How long the gate may stay open without an alert. Null is off.');

export const positionStatusSchema = z.object({
  state: z.enum(GATE_POSITIONS).catch('unknown'),
  changedAt: timestampSchema.describe('When the gate entered this state.'),
  reportedAt: timestampSchema.describe(
    'When the state was last known to hold: now, while the gate is online.'
  ),
});
export type PositionStatus = z.infer<typeof positionStatusSchema>;

const undeliveredChangeSchema = z.object({
  kind: z.enum(['revocation', 'narrowing', 'sign_out', 'setting']),
  seq: z
    .int()
    .nullable()
    .describe(
      'The first policy with every change of this kind. Null if there is ' +
        'none yet, because the policy is full or a capability is missing.'
    ),
});
export type UndeliveredChange = z.infer<typeof undeliveredChangeSchema>;

const wifiNetworkStatusSchema = z
  .object({ ssid: z.string(), state: z.enum(WIFI_STATES).catch('failed') })
  .nullable();

/** A phone parses its stored gates with this schema, so a new field needs a default. */
export const gateSchema = z.object({
  id: uuidSchema,
  name: z.string(),
  // A gate of an unknown type must still open.
  type: gateTypeSchema.catch('gate'),
  timeZone: z.string(),
  relayMs: z.int(),
  motorInput: motorInputSchema.default('open_only'),
  travelTimeMs: z.int().default(DEFAULT_TRAVEL_TIME_MS),
  leftOpenAlertMs: z
    .int()
    .nullable()
    .default(null)
    .describe('Null if the alert is off, and for a member.'),
  hasOfflineAlert: z.boolean().default(false).describe('False for a member.'),
  guestBiometric: z.boolean(),
  isGuestBiometricDelivered: z
    .boolean()
    .describe('Whether the controller has acknowledged guestBiometric.'),
  createdAt: timestampSchema,
  role: z
    .enum(ROLES)
    .describe('For a member, the role of the first entry of shares.'),
  ownerName: z.string(),
  placeId: uuidSchema.nullable().describe('Null for a member.'),
  placeName: z.string().nullable().describe('Null for a member.'),
  shares: createListSchema(
    shareLimitsSchema.extend({ id: uuidSchema })
  ).describe("The caller's own active shares, started ones first."),
  controllerId: controllerIdSchema,
  encryptionPublicKey: publicKeySchema.describe("The controller's X25519 key."),
  online: z.boolean(),
  hasConnected: z
    .boolean()
    .default(true)
    .describe('Whether the controller has been online since its claim.'),
  firmware: z.string().nullable().describe('Null for a member.'),
  capabilities: createListSchema(z.enum(CAPABILITIES)).default([]),
  faults: createListSchema(z.enum(CONTROLLER_FAULTS))
    .default([])
    .describe('Empty for a member.'),
  wifi: z
    .object({
      network: wifiNetworkStatusSchema.describe('The stored network.'),
      update: wifiNetworkStatusSchema.describe(
        'The latest change, while it connects or after it has failed.'
      ),
    })
    .nullable()
    .default(null)
    .describe('Null for a member, and if the controller has not reported it.'),
  hasSensor: z.boolean().default(false),
  position: positionStatusSchema
    .nullable()
    .default(null)
    .describe('Null without a sensor, and for a member who may not open now.'),
  lastSeenAt: timestampSchema.nullable().describe('Null for a member.'),
  seq: z.int().describe("The seq of the gate's current policy."),
  openSettingsSeq: z
    .int()
    .default(0)
    .describe(
      'The first policy with the current settings that affect an open.'
    ),
  isPolicyDelivered: z
    .boolean()
    .describe('Whether the controller has acknowledged the current policy.'),
  undeliveredChanges: createListSchema(undeliveredChangeSchema)
    .default([])
    .describe('What the controller has not acknowledged. Empty for a member.'),
  restoredAt: timestampSchema
    .nullable()
    .default(null)
    .describe(
      'When the database was last restored. A phone that sees a new value ' +
        'returns the policy that it holds.'
    ),
});
export type Gate = z.infer<typeof gateSchema>;
