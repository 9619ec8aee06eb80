import { HOUR_MS } from '@gatepost/protocol';
import type { CachedShare } from '@gatepost/client';
import { matchesSearch } from '../../messages/search-text.ts';
import {
  canRevokeShare,
  getShareState,
  getWithdrawal,
  hasAccess,
  type ShareState,
} from './share-state.ts';

export const SHARE_TABS = ['current', 'invited', 'ended'] as const;
export type ShareTab = (typeof SHARE_TABS)[number];

export interface ShareListItem {
  share: CachedShare;
  state: ShareState;
  canRevoke: boolean;
}

export function getShareTab(state: ShareState): ShareTab {
  if (state === 'invited') return 'invited';
  return hasAccess(state) ? 'current' : 'ended';
}

/** Whether a revocation or a narrowing has not yet taken effect everywhere. */
export function isAwaitingDelivery(share: CachedShare): boolean {
  return share.isAwaitingServer || getWithdrawal(share)?.isDelivered === false;
}

function isRecentlyRevoked(
  { revocation }: CachedShare,
  timeMs: number
): boolean {
  return (
    revocation?.cause === 'revoked' &&
    timeMs - Date.parse(revocation.revokedAt) < HOUR_MS
  );
}

const labelCollator = new Intl.Collator(undefined, { numeric: true });

export interface ShareListOptions {
  searchText: string;
  /** Shares that were awaiting delivery at some time while the list was shown. */
  pinnedIds: ReadonlySet<string>;
  timeMs: number;
}

/**
 * Returns each tab's matching shares by label. A revoked member also stays under
 * `current` until the owner can have seen that the gate received the revocation.
 */
export function createShareListItems(
  shares: readonly CachedShare[],
  { searchText, pinnedIds, timeMs }: ShareListOptions
): Record<ShareTab, ShareListItem[]> {
  const isPinned = (share: CachedShare): boolean =>
    share.recipientId !== null &&
    (pinnedIds.has(share.id) ||
      isAwaitingDelivery(share) ||
      isRecentlyRevoked(share, timeMs));
  const items = shares
    .filter(({ label, recipientName }) =>
      matchesSearch(`${label} ${recipientName ?? ''}`, searchText)
    )
    .sort((a, b) => labelCollator.compare(a.label, b.label))
    .map((share) => ({
      share,
      state: getShareState(share, timeMs),
      canRevoke: canRevokeShare(share, timeMs),
    }));
  const selectItems = (tab: ShareTab): ShareListItem[] =>
    items.filter(({ state }) => getShareTab(state) === tab);

  return {
    current: [
      ...items.filter(({ share }) => isPinned(share)),
      ...selectItems('current').filter(({ share }) => !isPinned(share)),
    ],
    invited: selectItems('invited'),
    ended: selectItems('ended'),
  };
}
