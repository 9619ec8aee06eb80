import { z } from 'zod';
import { gateSchema } from './gate.ts';
import { placeSchema } from './routes/places.ts';
import {
  controllerIdSchema,
  createListSchema,
  publicKeySchema,
  signedDocumentSchema,
  timestampSchema,
  uuidSchema,
} from './wire-fields.ts';

/** What a phone needs to deliver a policy to a controller over Bluetooth. */
export const gatePolicySchema = z.object({
  gateId: uuidSchema,
  controllerId: controllerIdSchema,
  encryptionPublicKey: publicKeySchema,
  seq: z.int(),
  policy: signedDocumentSchema,
});
export type GatePolicy = z.infer<typeof gatePolicySchema>;

export const removedGateSchema = gatePolicySchema.extend({
  gateName: z.string().default(''),
  gateType: gateSchema.shape.type,
});
export type RemovedGate = z.infer<typeof removedGateSchema>;

const grantRefusalSchema = z.object({
  reason: z
    .string()
    .describe(
      'device_limit: too many phones of the account have an unexpired grant.'
    ),
  until: timestampSchema,
});
export type GrantRefusal = z.infer<typeof grantRefusalSchema>;

export const gateGrantsSchema = gatePolicySchema.extend({
  gate: gateSchema,
  grants: z
    .array(signedDocumentSchema)
    .describe('One for an owner; one per active share for a member.'),
  isLimitReached: z.boolean().describe('Whether grantRefusal is set.'),
  grantRefusal: grantRefusalSchema
    .nullable()
    .default(null)
    .describe('Why grants is empty. Internet opening is unaffected.'),
});
export type GateGrants = z.infer<typeof gateGrantsSchema>;

/** A gate whose last share for the caller ended within 30 days. */
export const endedAccessSchema = z.object({
  gateId: uuidSchema,
  gateName: z.string(),
  gateType: gateSchema.shape.type,
  ownerName: z.string(),
  timeZone: z.string(),
  reason: z.enum(['ended', 'revoked', 'left', 'gate_removed']),
  endedAt: timestampSchema,
});
export type EndedAccess = z.infer<typeof endedAccessSchema>;

/**
 * All that a phone needs offline for the gates that a request concerned. Every
 * route that changes access returns it, so no change needs a second request.
 */
export const accessSchema = z.object({
  gates: createListSchema(gateGrantsSchema),
  inaccessibleGateIds: z
    .array(uuidSchema)
    .describe('The concerned gates that the caller has no access to.'),
  removedGates: z
    .array(removedGateSchema)
    .describe("All of the caller's removed gates that are not yet reset."),
  endedAccess: createListSchema(endedAccessSchema),
  places: z.array(placeSchema).describe("All of the caller's places."),
  serverTime: timestampSchema,
});
export type Access = z.infer<typeof accessSchema>;

export const accessResponseSchema = z.object({ access: accessSchema });

export const gateResponseSchema = accessResponseSchema.extend({
  gate: gateSchema,
});
