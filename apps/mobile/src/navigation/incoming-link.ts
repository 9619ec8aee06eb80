import { extractShareToken, SHARE_LINK_PATH } from '@gatepost/api-schema';

export type IncomingLink =
  | { type: 'share' }
  | { type: 'incomplete_share' }
  | { type: 'route'; path: string };

// These screens act only on a tap, so no URL can open a gate.
const DEEP_LINK =
  /^gatepost:\/{2,3}(gates\/[\da-f-]{36}|voice-assistant)(?:[/?#]|$)/i;
const SHARE_LINK = new RegExp(
  `^(?:https?://[^/]+|gatepost:/{1,2})${SHARE_LINK_PATH}\\b`,
  'i'
);

/** Returns null for a URL that only launches the app. */
export function parseIncomingLink(url: string): IncomingLink | null {
  if (extractShareToken(url) !== null) return { type: 'share' };
  // A messenger has truncated the link, or removed its fragment.
  if (SHARE_LINK.test(url)) return { type: 'incomplete_share' };
  const path = DEEP_LINK.exec(url)?.[1];
  return path ? { type: 'route', path: `/${path.toLowerCase()}` } : null;
}
