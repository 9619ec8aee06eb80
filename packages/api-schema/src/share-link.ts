export const SHARE_LINK_PATH = '/s';

// 32 bytes are 43 base64url characters. Some messengers percent-encode "#".
const TOKEN_IN_LINK = /\/s\/?(?:\?[^\s#]{0,500})?(?:#|%23)([\w-]{43})/i;
const BARE_TOKEN = /^([\w-]{43})$/;

/** The token is in the fragment, which no browser or link preview sends. */
export function createShareLink(publicUrl: string, token: string): string {
  return `${publicUrl.replace(/\/$/, '')}${SHARE_LINK_PATH}#${token}`;
}

/** Returns the token of the first share link in `text`, or null. */
export function extractShareToken(text: string): string | null {
  const match = TOKEN_IN_LINK.exec(text) ?? BARE_TOKEN.exec(text.trim());
  return match?.[1] ?? null;
}
