import type { Share } from '@gatepost/api-schema';

/** In display order: what needs the owner's attention comes first. */
const SHARE_SECTIONS = ['undelivered', 'pending', 'active', 'ended'] as const;

type ShareSection = (typeof SHARE_SECTIONS)[number];

export interface ShareListItem {
  share: Share;
  /** Set on the first share of each section. */
  sectionHeader: ShareSection | null;
}

function getShareSection({ status, revocation }: Share): ShareSection {
  if (status === 'pending' || status === 'active') return status;
  return revocation?.isDelivered === false ? 'undelivered' : 'ended';
}

/** Groups `shares` into sections, keeping their order within each. */
export function createShareListItems(
  shares: readonly Share[]
): ShareListItem[] {
  return SHARE_SECTIONS.flatMap((section) =>
    shares
      .filter((share) => getShareSection(share) === section)
      .map((share, index) => ({
        share,
        sectionHeader: index === 0 ? section : null,
      }))
  );
}

/** Returns the shares that still admit the recipient once `share` is revoked. */
export function findOtherActiveShares(
  share: Share,
  shares: readonly Share[]
): Share[] {
  return shares.filter(
    ({ id, recipientId, status }) =>
      id !== share.id &&
      status === 'active' &&
      recipientId === share.recipientId
  );
}
