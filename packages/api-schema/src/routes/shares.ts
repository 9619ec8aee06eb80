import { z } from 'zod';
import { accessSchema, gateResponseSchema } from '../access.ts';
import { gateTypeSchema } from '../gate.ts';
import type { RouteDefinition } from '../route-definition.ts';
import {
  newShareSchema,
  shareChangesSchema,
  shareLimitsSchema,
} from '../share-limits.ts';
import {
  createListSchema,
  idParamsSchema,
  timestampSchema,
  uuidSchema,
} from '../wire-fields.ts';

const shareStatusSchema = z.enum(['pending', 'active', 'revoked', 'expired']);
export type ShareStatus = z.infer<typeof shareStatusSchema>;

const revocationCauseSchema = z.enum([
  'revoked',
  'left',
  'account_deleted',
  'gate_removed',
]);
export type RevocationCause = z.infer<typeof revocationCauseSchema>;

/** How far a revocation or a narrowing has reached the gate's controller. */
const deliverySchema = z.object({
  isDelivered: z
    .boolean()
    .describe('True once no withdrawn grant can open the gate.'),
  grantsExpireAt: timestampSchema
    .nullable()
    .describe('When the last withdrawn grant expires. Null after that.'),
  seq: z
    .int()
    .nullable()
    .default(null)
    .describe(
      'The first policy that withdraws the grants. Null if none is needed, ' +
        'or if the controller needs an update to enforce it.'
    ),
});
export type ShareDelivery = z.infer<typeof deliverySchema>;

const relatedShareSchema = z.object({
  id: uuidSchema,
  gateId: uuidSchema,
  isSameLink: z.boolean(),
  endsAt: timestampSchema.nullable(),
  grantsExpireAt: timestampSchema.nullable(),
});
export type RelatedShare = z.infer<typeof relatedShareSchema>;

/** A share as its gate's owner sees it. */
export const shareSchema = shareLimitsSchema.extend({
  id: uuidSchema,
  gateId: uuidSchema,
  label: z.string(),
  status: shareStatusSchema,
  recipientId: uuidSchema.nullable(),
  recipientName: z.string().nullable(),
  linkExpiresAt: timestampSchema.describe('The deadline for acceptance.'),
  canReplaceLink: z.boolean(),
  lastUsedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  grantsExpireAt: timestampSchema
    .nullable()
    .default(null)
    .describe('When its last grant expires. Null if none is unexpired.'),
  editableUntil: timestampSchema
    .nullable()
    .default(null)
    .describe('From this time on, PATCH is refused. Null sets no limit.'),
  revocation: deliverySchema
    .extend({
      revokedAt: timestampSchema,
      cause: revocationCauseSchema.catch('revoked'),
    })
    .nullable(),
  narrowing: deliverySchema
    .nullable()
    .default(null)
    .describe('Null once the grants with the wider limits have expired.'),
  relatedShares: z
    .array(relatedShareSchema)
    .default([])
    .describe(
      "The same person's editable shares of the owner's other gates, newest first; at most 100."
    ),
});
export type Share = z.infer<typeof shareSchema>;

const sharePreviewSchema = shareLimitsSchema.extend({
  gateName: z.string(),
  gateType: gateTypeSchema,
  ownerName: z.string(),
  timeZone: z.string(),
  requireBiometric: z.boolean(),
  hasConnected: z
    .boolean()
    .default(true)
    .describe('False if the controller has not connected since its claim.'),
  linkExpiresAt: timestampSchema,
});
export type SharePreview = z.infer<typeof sharePreviewSchema>;

const changedSharesSchema = z.object({
  share: shareSchema,
  shares: z
    .array(shareSchema)
    .default([])
    .describe('`share`, and the shares of the other gates that were changed.'),
});

const changedAccessSchema = changedSharesSchema.extend({
  access: accessSchema,
});

const shareWithLinkSchema = changedSharesSchema.extend({
  link: z.string().describe('Only a hash of its token is stored.'),
});

const tokenBodySchema = z.object({ token: z.string().trim().max(256) });

export const shareRoutes = {
  listShares: {
    summary: "List a gate's shares, newest first (owner)",
    method: 'get',
    path: '/gates/:id/shares',
    auth: 'session',
    params: idParamsSchema,
    status: 200,
    response: z.object({ shares: createListSchema(shareSchema) }),
  },
  createShare: {
    summary: 'Create a share for each gate, and one link for all (owner)',
    method: 'post',
    path: '/gates/:id/shares',
    auth: 'session',
    params: idParamsSchema,
    body: newShareSchema,
    status: 201,
    response: shareWithLinkSchema,
  },
  previewShare: {
    summary: 'Describe the share behind a link without accepting it',
    method: 'post',
    path: '/shares/preview',
    auth: 'session',
    body: tokenBodySchema,
    status: 200,
    response: z.object({
      preview: sharePreviewSchema.describe('The first of `previews`.'),
      previews: z.array(sharePreviewSchema).describe('One per gate.'),
    }),
  },
  acceptShare: {
    summary: 'Accept a link (idempotent for the account that accepted it)',
    method: 'post',
    path: '/shares/accept',
    auth: 'session',
    body: tokenBodySchema,
    status: 200,
    response: gateResponseSchema,
  },
  updateShare: {
    summary: "Change a share's label or limits, with no new link (owner)",
    method: 'patch',
    path: '/shares/:id',
    auth: 'session',
    params: idParamsSchema,
    body: shareChangesSchema,
    status: 200,
    response: changedAccessSchema,
  },
  replaceShareLink: {
    summary: 'Replace the link of a share that nobody has accepted (owner)',
    method: 'post',
    path: '/shares/:id/link',
    auth: 'session',
    params: idParamsSchema,
    status: 200,
    response: shareWithLinkSchema,
  },
  revokeShare: {
    summary: 'Revoke a share (owner; idempotent)',
    method: 'delete',
    path: '/shares/:id',
    auth: 'session',
    params: idParamsSchema,
    status: 200,
    response: changedAccessSchema,
  },
  leaveGate: {
    summary: "Revoke all of the caller's shares for a gate (idempotent)",
    method: 'post',
    path: '/gates/:id/leave',
    auth: 'session',
    params: idParamsSchema,
    status: 204,
  },
} as const satisfies Record<string, RouteDefinition>;
