import { PULSE_ACTIONS, SIGNATURE_BYTES } from '@gatepost/protocol';
import { z } from 'zod';
import {
  accessSchema,
  endedAccessSchema,
  gateResponseSchema,
  removedGateSchema,
} from '../access.ts';
import {
  gateNameSchema,
  relayMsSchema,
  timeZoneSchema,
} from '../form-fields.ts';
import {
  gateSchema,
  gateTypeSchema,
  leftOpenAlertMsSchema,
  motorInputSchema,
  travelTimeMsSchema,
} from '../gate.ts';
import type { RouteDefinition } from '../route-definition.ts';
import {
  createBytesSchema,
  createListSchema,
  idParamsSchema,
  timestampSchema,
  uuidSchema,
} from '../wire-fields.ts';
import { placeSchema } from './places.ts';

export const openResponseSchema = z.discriminatedUnion('result', [
  z.object({
    result: z.literal('opened'),
    ageMs: z
      .int()
      .nullish()
      .describe(
        'For a repeated requestId: the time since its pulse, or null if unknown.'
      ),
    action: z
      .enum(PULSE_ACTIONS)
      .optional()
      .catch('toggle')
      .describe('What the pulse did. Absent if it opened.'),
  }),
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
      gates: createListSchema(gateSchema),
      endedAccess: createListSchema(endedAccessSchema),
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
        type: gateTypeSchema,
        motorInput: motorInputSchema,
        travelTimeMs: travelTimeMsSchema,
        leftOpenAlertMs: leftOpenAlertMsSchema,
        hasOfflineAlert: z.boolean(),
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
    response: z.object({
      removedGate: removedGateSchema,
      access: accessSchema,
    }),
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
      requestAgeMs: z
        .uint32()
        .optional()
        .describe('The time since the phone first sent this requestId.'),
      allowsToggle: z
        .boolean()
        .optional()
        .describe('The user has confirmed that the pulse may close the door.'),
      signature: createBytesSchema(SIGNATURE_BYTES),
    }),
    status: 200,
    response: openResponseSchema,
  },
} as const satisfies Record<string, RouteDefinition>;
