import { hash, randomUUID } from 'node:crypto';
import { createShareLink, shareSchema, type Share } from '@gatepost/api-schema';
import { DAY_MS } from '@gatepost/protocol';
import { createApiError } from '@gatepost/server/core/errors';
import { issueAccess, issueGateResponse } from './gate-handlers.ts';
import {
  formatCurrentTime,
  getOwnedGate,
  type MemoryHandlers,
  type MemoryStore,
} from './memory-store.ts';

const LINK_LIFETIME_MS = 7 * DAY_MS;

function deriveToken({ id }: Share): string {
  return hash('sha256', id, 'base64url');
}

function listAllShares(store: MemoryStore): Share[] {
  return [...store.gateById.values()].flatMap(({ shares }) => shares);
}

export const shareHandlers: MemoryHandlers = {
  listShares: (store, { user, params }) => ({
    shares: getOwnedGate(store, user, params.id).shares,
  }),

  createShare(store, { user, params, body }) {
    const share = shareSchema.parse({
      ...body,
      id: randomUUID(),
      gateId: params.id,
      status: 'pending',
      recipientId: null,
      recipientName: null,
      linkExpiresAt: new Date(
        store.clock.getTimeMs() + LINK_LIFETIME_MS
      ).toISOString(),
      canReplaceLink: true,
      lastUsedAt: null,
      createdAt: formatCurrentTime(store),
      revocation: null,
    });
    getOwnedGate(store, user, params.id).shares.unshift(share);
    const link = createShareLink(store.url, deriveToken(share));
    return { share, shares: [share], link };
  },

  acceptShare(store, request) {
    const { user, body } = request;
    const share = listAllShares(store).find(
      (item) => deriveToken(item) === body.token
    );
    if (
      share?.status === 'pending' &&
      formatCurrentTime(store) < share.linkExpiresAt
    ) {
      if (store.gateById.get(share.gateId)?.ownerId === user.id) {
        throw createApiError('own_share');
      }
      share.status = 'active';
      share.recipientId = user.id;
      share.recipientName = user.displayName;
    }
    if (share?.status !== 'active' || share.recipientId !== user.id) {
      throw createApiError('link_invalid');
    }
    return issueGateResponse(store, request, share.gateId);
  },

  revokeShare(store, request) {
    const share = listAllShares(store).find(
      ({ id }) => id === request.params.id
    );
    if (!share) throw createApiError('forbidden');
    getOwnedGate(store, request.user, share.gateId).gate.seq += 1;
    share.status = 'revoked';
    share.revocation ??= {
      revokedAt: formatCurrentTime(store),
      cause: 'revoked',
      isDelivered: true,
      grantsExpireAt: null,
      seq: null,
    };
    return { share, shares: [share], access: issueAccess(store, request) };
  },
};
