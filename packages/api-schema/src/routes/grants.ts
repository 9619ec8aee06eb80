import { z } from 'zod';
import { accessResponseSchema, accessSchema } from '../access.ts';
import { MAX_GATES_PER_REFRESH } from '../limits.ts';
import type { RouteDefinition } from '../route-definition.ts';
import { signedDocumentSchema, uuidSchema } from '../wire-fields.ts';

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
        .describe('Defaults to every gate.'),
    }),
    status: 200,
    response: accessSchema,
  },
  returnPolicy: {
    summary: 'Reapply the restrictions of a policy that a restore has lost',
    method: 'post',
    path: '/policies',
    auth: 'session',
    body: z.object({ policy: signedDocumentSchema }),
    status: 200,
    response: accessResponseSchema,
  },
} as const satisfies Record<string, RouteDefinition>;
