import { MIN_RELAY_MS, NONCE_BYTES } from '@gatepost/protocol';
import { z } from 'zod';
import { gateResponseSchema } from '../access.ts';
import {
  gateNameSchema,
  placeNameSchema,
  relayMsSchema,
  timeZoneSchema,
} from '../form-fields.ts';
import {
  gateTypeSchema,
  motorInputSchema,
  travelTimeMsSchema,
} from '../gate.ts';
import { MAX_EVENT_BATCHES_PER_UPLOAD } from '../limits.ts';
import type { RouteDefinition } from '../route-definition.ts';
import {
  controllerIdSchema,
  controllerParamsSchema,
  createBytesSchema,
  publicKeySchema,
  signedDocumentSchema,
  uuidSchema,
} from '../wire-fields.ts';

const newGateSchema = z.object({
  name: gateNameSchema,
  place: z
    .union([z.object({ id: uuidSchema }), z.object({ name: placeNameSchema })])
    .describe('A name selects the place of that name, or creates it.'),
  type: gateTypeSchema,
  relayMs: relayMsSchema.default(MIN_RELAY_MS),
  timeZone: timeZoneSchema,
  motorInput: motorInputSchema.optional(),
  travelTimeMs: travelTimeMsSchema.optional(),
  shouldKeepShares: z
    .boolean()
    .optional()
    .describe('For a gate that is added again. Defaults to true.'),
});
export type NewGate = z.infer<typeof newGateSchema>;

export const controllerRoutes = {
  getController: {
    summary: "Get a registered controller's public keys",
    method: 'get',
    path: '/controllers/:id',
    auth: 'session',
    params: controllerParamsSchema,
    status: 200,
    response: z.object({
      controller: z.object({
        id: controllerIdSchema,
        publicKey: publicKeySchema,
        encryptionPublicKey: publicKeySchema,
      }),
      gateId: uuidSchema
        .nullable()
        .describe("The caller's own gate on this controller."),
      shareCount: z
        .int()
        .default(0)
        .describe("That gate's pending and active shares."),
      hasPendingClaim: z
        .boolean()
        .describe('Whether the caller has a claim that can be resumed.'),
      pendingClaim: z
        .object({ ticket: signedDocumentSchema, policy: signedDocumentSchema })
        .nullable()
        .default(null)
        .describe(
          'Lets the phone ask a claimed controller whether it holds this claim.'
        ),
    }),
  },
  createClaimTicket: {
    summary: 'Start or resume a claim',
    method: 'post',
    path: '/controllers/:id/claim-ticket',
    auth: 'session',
    params: controllerParamsSchema,
    body: newGateSchema,
    status: 200,
    response: z.object({
      gateId: uuidSchema,
      ticket: signedDocumentSchema,
      policy: signedDocumentSchema,
    }),
  },
  completeClaim: {
    summary: "Create the gate from the controller's receipt (idempotent)",
    method: 'post',
    path: '/controllers/:id/claim',
    auth: 'session',
    params: controllerParamsSchema,
    body: z.object({ receipt: signedDocumentSchema }),
    status: 200,
    response: gateResponseSchema,
  },
  createTimeToken: {
    summary: "Sign the server's time for a controller's nonce",
    method: 'post',
    path: '/controllers/:id/time-token',
    auth: 'session',
    params: controllerParamsSchema,
    body: z.object({ nonce: createBytesSchema(NONCE_BYTES) }),
    status: 200,
    response: z.object({ timeToken: signedDocumentSchema }),
  },
  uploadControllerReports: {
    summary: 'Upload signed documents that a phone read from a controller',
    method: 'post',
    path: '/controllers/:id/reports',
    auth: 'session',
    params: controllerParamsSchema,
    body: z.object({
      acknowledgement: signedDocumentSchema.optional(),
      eventBatches: z
        .array(signedDocumentSchema)
        .max(MAX_EVENT_BATCHES_PER_UPLOAD)
        .default([]),
    }),
    status: 200,
    response: z.object({
      eventAcknowledgements: z
        .array(signedDocumentSchema)
        .describe('One per batch whose signature is valid.'),
    }),
  },
} as const satisfies Record<string, RouteDefinition>;
