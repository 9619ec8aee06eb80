import { z } from 'zod';
import { MAX_GATES_PER_REFRESH } from '../limits.ts';
import type { RouteDefinition } from '../route-definition.ts';
import {
  controllerIdSchema,
  publicKeySchema,
  signedDocumentSchema,
  timestampSchema,
  uuidSchema,
} from '../wire-fields.ts';

/** What a phone needs to deliver a policy to a controller over Bluetooth. */
export const gatePolicySchema = z.object({
  gateId: uuidSchema,
  controllerId: controllerIdSchema,
  encryptionPublicKey: publicKeySchema,
  seq: z.int(),
  policy: signedDocumentSchema,
});
export type GatePolicy = z.infer<typeof gatePolicySchema>;

const gateGrantsSchema = gatePolicySchema.extend({
  grants: z
    .array(signedDocumentSchema)
    .describe('One for an owner; one per active share for a member.'),
  isLimitReached: z
    .boolean()
    .describe(
      'True if the limit on ids with unexpired grants withheld a grant. ' +
        'Internet opening is unaffected.'
    ),
});
export type GateGrants = z.infer<typeof gateGrantsSchema>;

export const grantRoutes = {
  refreshGrants: {
    summary: "Issue grants for the caller's device, with each gate's policy",
    method: 'post',
    path: '/grants/refresh',
    auth: 'session',
    body: z.object({
      gateIds: z
        .array(uuidSchema)
        .max(MAX_GATES_PER_REFRESH)
        .optional()
        .describe('Defaults to every gate. Gates without access are omitted.'),
    }),
    status: 200,
    response: z.object({
      gates: z.array(gateGrantsSchema),
      removedGates: z
        .array(gatePolicySchema)
        .describe("The caller's removed gates that are not yet reset."),
      serverTime: timestampSchema,
    }),
  },
} as const satisfies Record<string, RouteDefinition>;
