import { createShareLink, type Share } from '@gatepost/api-schema';
import type { ShareRow } from '@gatepost/db';
import { createToken } from '@gatepost/server/core/tokens';
import { createApiError } from '@gatepost/server/core/errors';
import { getCurrentDate } from '@gatepost/server/core/server-context';
import {
  checkAcceptable,
  isRepeatedAcceptance,
} from '@gatepost/server/shares/accept-share';
import { createShareRow } from '@gatepost/server/shares/create-share';
import {
  serializeShare,
  serializeSharePreview,
} from '@gatepost/server/share-state/serialize-share';
import { describeGate } from './gate-handlers.ts';
import {
  getAccess,
  getOwnedGate,
  type MemoryHandlers,
  type MemoryStore,
  type StoredGate,
} from './memory-store.ts';

function describeShare(
  store: MemoryStore,
  { grantExpiries }: StoredGate,
  share: ShareRow
): Share {
  const recipient = store.users.find(({ id }) => id === share.recipientId);
  const details = {
    share,
    recipientName: recipient?.displayName,
    grantsExpireAt: grantExpiries.get(share.id),
    isAcknowledged: true,
  };
  return serializeShare(details, getCurrentDate(store));
}

function markRevoked(
  store: MemoryStore,
  stored: StoredGate,
  share: ShareRow
): void {
  share.status = 'revoked';
  share.revokedAt ??= getCurrentDate(store);
  stored.policy.seq += 1;
}

function resolveToken(
  store: MemoryStore,
  token: string
): { share: ShareRow; stored: StoredGate } {
  const entry = store.shareByToken.get(token);
  if (!entry) throw createApiError('link_invalid');
  return entry;
}

export const shareHandlers: MemoryHandlers = {
  listShares(store, { user, params }) {
    const stored = getOwnedGate(store, user, params.id);
    return {
      shares: stored.shares.map((share) => describeShare(store, stored, share)),
    };
  },

  createShare(store, { user, params, body }) {
    const stored = getOwnedGate(store, user, params.id);
    const token = createToken();
    const share = createShareRow(
      stored.gate,
      body,
      token,
      getCurrentDate(store)
    );
    stored.shares.unshift(share);
    store.shareByToken.set(token, { share, stored });
    return {
      share: describeShare(store, stored, share),
      link: createShareLink(store.url, token),
    };
  },

  previewShare(store, { user, body }) {
    const { share, stored } = resolveToken(store, body.token);
    checkAcceptable(share, user.id, getCurrentDate(store));
    const offer = { ...getAccess(store, user, stored), share };
    return { preview: serializeSharePreview(offer) };
  },

  acceptShare(store, { user, body }) {
    const { share, stored } = resolveToken(store, body.token);
    const now = getCurrentDate(store);
    if (!isRepeatedAcceptance(share, user.id, now)) {
      checkAcceptable(share, user.id, now);
      share.status = 'active';
      share.recipientId = user.id;
    }
    return { gate: describeGate(store, user, stored) };
  },

  revokeShare(store, { user, params }) {
    const entry = store.shareByToken
      .values()
      .find(({ share }) => share.id === params.id);
    if (entry?.stored.owner !== user) throw createApiError('forbidden');
    markRevoked(store, entry.stored, entry.share);
    return { share: describeShare(store, entry.stored, entry.share) };
  },

  leaveGate(store, { user, params }) {
    const stored = store.gateById.get(params.id);
    if (!stored?.shares.some(({ recipientId }) => recipientId === user.id)) {
      throw createApiError('forbidden');
    }
    for (const share of getAccess(store, user, stored).shares) {
      markRevoked(store, stored, share);
    }
  },
};
