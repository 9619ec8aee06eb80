import type { CachedShare } from '@gatepost/client';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useClient } from '../../../hooks/use-client.ts';
import { useTimedClientState } from '../../../hooks/use-timed-client-state.ts';
import {
  createShareListItems,
  isAwaitingDelivery,
  SHARE_TABS,
  type ShareListItem,
  type ShareTab,
} from '../share-list-items.ts';
import { getShareState } from '../share-state.ts';

export interface ShareTabsState {
  itemsByTab: Record<ShareTab, ShareListItem[]>;
  /** The user's choice, or else the first tab that has a match. */
  tab: ShareTab;
  searchText: string;
  selectTab: (tab: ShareTab) => void;
  searchShares: (searchText: string) => void;
}

export function useShareTabs(shares: readonly CachedShare[]): ShareTabsState {
  const client = useClient();
  const isFocused = useIsFocused();
  const [searchText, setSearchText] = useState('');
  const [selectedTab, selectTab] = useState<ShareTab | null>(null);
  // Renders again when a share starts or ends.
  useTimedClientState((_state, timeMs) =>
    shares.map((share) => getShareState(share, timeMs))
  );

  const [pinnedIds, setPinnedIds] = useState<ReadonlySet<string>>(new Set());
  const newPinnedIds = shares
    .filter((share) => isAwaitingDelivery(share) && !pinnedIds.has(share.id))
    .map(({ id }) => id);
  if (newPinnedIds.length > 0)
    setPinnedIds(new Set([...pinnedIds, ...newPinnedIds]));

  // A link that was created on a screen above this one is visible on return.
  const invitedCount = shares.filter(
    ({ status }) => status === 'pending'
  ).length;
  const [previousInvitedCount, setPreviousInvitedCount] =
    useState(invitedCount);
  const [hasNewInvitation, setHasNewInvitation] = useState(false);
  if (invitedCount !== previousInvitedCount) {
    setPreviousInvitedCount(invitedCount);
    if (!isFocused && invitedCount > previousInvitedCount) {
      setSearchText('');
      selectTab(null);
      setHasNewInvitation(true);
    }
  }

  const itemsByTab = createShareListItems(shares, {
    searchText,
    pinnedIds,
    timeMs: client.getServerTimeMs(),
  });
  const tabOrder = hasNewInvitation
    ? (['invited', ...SHARE_TABS] as const)
    : SHARE_TABS;
  return {
    itemsByTab,
    tab:
      selectedTab ??
      tabOrder.find((tab) => itemsByTab[tab].length > 0) ??
      'current',
    searchText,
    selectTab,
    searchShares(newSearchText) {
      setSearchText(newSearchText);
      selectTab(null);
      setHasNewInvitation(false);
    },
  };
}
