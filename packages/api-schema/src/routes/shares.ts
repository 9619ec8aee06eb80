import { z } from 'zod';
import type { RouteDefinition } from '../route-definition.ts';
import { newShareSchema, shareLimitsSchema } from '../share-limits.ts';
import { idParamsSchema, timestampSchema, uuidSchema } from '../wire-fields.ts';
import { gateResponseSchema, gateTypeSchema } from './gates.ts';

const shareStatusSchema = z.enum(['pending', 'active', 'revoked', 'expired']);
export type ShareStatus = z.infer<typeof shareStatusSchema>;

/** A share as its gate's owner sees it. */
const shareSchema = shareLimitsSchema.extend({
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
  revocation: z
    .object({
      revokedAt: timestampSchema,
      isDelivered: z
        .boolean()
        .describe('True once no grant of this share can open the gate.'),
      grantsExpireAt: timestampSchema
        .nullable()
        .describe('When its last grant expires. Null if none is unexpired.'),
    })
    .nullable(),
});
export type Share = z.infer<typeof shareSchema>;

const sharePreviewSchema = shareLimitsSchema.extend({
  gateName: z.string(),
  gateType: gateTypeSchema,
  ownerName: z.string(),
  timeZone: z.string(),
  requireBiometric: z.boolean(),
  linkExpiresAt: timestampSchema,
});
export type SharePreview = z.infer<typeof sharePreviewSchema>;

const shareWithLinkSchema = z.object({
  share: shareSchema,
  link: z.string().describe('Returned once; only a hash is stored.'),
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
    response: z.object({ shares: z.array(shareSchema) }),
  },
  createShare: {
    summary: 'Create a share and its link (owner)',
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
    response: z.object({ preview: sharePreviewSchema }),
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
    response: z.object({ share: shareSchema }),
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
