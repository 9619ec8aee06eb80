const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes every script's decimal digits as contiguous runs of 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return (codePoint - runStart) % 10;
}

/** Replaces the decimal digits of any script with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
}

/** Removes white space and the format characters that pasted text contains. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\s\p{Cf}]/gu, '');
}

/** Replaces the typographic apostrophes that phone keyboards insert. */
export function normalizeApostrophes(text: string): string {
  return text.replace(/[‘’‛ʼ´′]/g, "'");
}
