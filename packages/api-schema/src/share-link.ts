export const SHARE_LINK_PATH = '/s';
/** Precedes the token in a link whose "#" a messenger has percent-encoded. */
export const ENCODED_SHARE_LINK_PREFIX = `${SHARE_LINK_PATH}%23`;

// 32 bytes are 43 base64url characters. Some mail filters replace "#" with "*".
const TOKEN_IN_LINK = /\/s\/?(?:\?[^\s#]{0,500})?[#*]([\w-]{43})/i;
const BARE_TOKEN = /^([\w-]{43})$/;
/** Each further wrapper encodes the "%" of an escape as "%25". */
const NESTED_PERCENT_ESCAPE = /%(?:25){0,8}([2-7][\da-f])/gi;

/** The token is in the fragment, which no browser or link preview sends. */
export function createShareLink(publicUrl: string, token: string): string {
  return `${publicUrl.replace(/\/$/, '')}${SHARE_LINK_PATH}#${token}`;
}

/** Unlike `decodeURIComponent`, it accepts a stray "%" in the surrounding text. */
function decodeLinkText(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(NESTED_PERCENT_ESCAPE, (_escape, hexCode: string) =>
      String.fromCharCode(parseInt(hexCode, 16))
    );
}

/**
 * Returns the token of the first share link in `text`, or null. The link may be
 * a parameter of another URL, as after a mail filter's rewriting.
 */
export function extractShareToken(text: string): string | null {
  const decodedText = decodeLinkText(text);
  const match =
    TOKEN_IN_LINK.exec(decodedText) ?? BARE_TOKEN.exec(decodedText.trim());
  return match?.[1] ?? null;
}
