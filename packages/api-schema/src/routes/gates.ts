import { GATE_TYPES, ROLES, SIGNATURE_BYTES } from '@gatepost/protocol';
import { z } from 'zod';
import {
  gateNameSchema,
  relayMsSchema,
  timeZoneSchema,
} from '../form-fields.ts';
import type { RouteDefinition } from '../route-definition.ts';
import { shareLimitsSchema } from '../share-limits.ts';
import {
  controllerIdSchema,
  createBytesSchema,
  idParamsSchema,
  publicKeySchema,
  timestampSchema,
  uuidSchema,
} from '../wire-fields.ts';
import { gatePolicySchema } from './grants.ts';
import { placeSchema } from './places.ts';

export const gateTypeSchema = z.enum(GATE_TYPES);

export const gateSchema = z.object({
  id: uuidSchema,
  name: z.string(),
  type: gateTypeSchema,
  timeZone: z.string(),
  relayMs: z.int(),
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
  shares: z
    .array(shareLimitsSchema.extend({ id: uuidSchema }))
    .describe("The caller's own active shares, started ones first."),
  controllerId: controllerIdSchema,
  encryptionPublicKey: publicKeySchema.describe("The controller's X25519 key."),
  online: z.boolean(),
  firmware: z.string().nullable().describe('Null for a member.'),
  lastSeenAt: timestampSchema.nullable().describe('Null for a member.'),
  seq: z.int().describe("The seq of the gate's current policy."),
  isPolicyDelivered: z
    .boolean()
    .describe('Whether the controller has acknowledged the current policy.'),
});
export type Gate = z.infer<typeof gateSchema>;

export const gateResponseSchema = z.object({ gate: gateSchema });

export const openResponseSchema = z.discriminatedUnion('result', [
  z.object({ result: z.literal('opened') }),
  z.object({
    result: z.enum(['timeout', 'error']),
    reason: z.string(),
    mayHaveOpened: z.boolean(),
  }),
]);
export type OpenResponse = z.infer<typeof openResponseSchema>;

export const gateRoutes = {
  listGates: {
    summary: 'List the gates that the caller owns or has an active share for',
    method: 'get',
    path: '/gates',
    auth: 'session',
    status: 200,
    response: z.object({
      gates: z.array(gateSchema),
      places: z.array(placeSchema),
      serverTime: timestampSchema,
    }),
  },
  updateGate: {
    summary: "Change a gate's settings (owner)",
    method: 'patch',
    path: '/gates/:id',
    auth: 'session',
    params: idParamsSchema,
    body: z
      .strictObject({
        name: gateNameSchema,
        placeId: uuidSchema,
        timeZone: timeZoneSchema,
        relayMs: relayMsSchema,
        guestBiometric: z.boolean(),
      })
      .partial(),
    status: 200,
    response: gateResponseSchema,
  },
  removeGate: {
    summary: 'Remove a gate, and get the policy that resets it (owner)',
    method: 'delete',
    path: '/gates/:id',
    auth: 'session',
    params: idParamsSchema,
    status: 200,
    response: z.object({ removedGate: gatePolicySchema }),
  },
  openGate: {
    summary: 'Open a gate over the internet',
    method: 'post',
    path: '/gates/:id/open',
    auth: 'session',
    params: idParamsSchema,
    body: z.object({
      requestId: uuidSchema,
      method: z.enum(['internet', 'voice']),
      userVerified: z.boolean(),
      expiresAt: timestampSchema.describe('In server time, at most 8 s ahead.'),
      signature: createBytesSchema(SIGNATURE_BYTES),
    }),
    status: 200,
    response: openResponseSchema,
  },
} as const satisfies Record<string, RouteDefinition>;
