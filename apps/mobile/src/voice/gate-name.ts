import type { CatalogGate } from './voice-module.ts';

const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes each script's digits as consecutive runs of 0 to 9. */
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runOffset = 0;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(codePoint - runOffset - 1))) {
    runOffset += 1;
  }
  return runOffset % 10;
}

/**
 * Returns the key by which gate names are compared. It ignores letter case,
 * accents, punctuation, spacing, the script of digits and a leading "the".
 * GateName.swift and GateName.kt apply the same steps, because the assistant
 * resolves a name before JavaScript starts.
 */
export function normalizeGateName(name: string): string {
  const words: string[] =
    name
      .normalize('NFKD')
      .replace(/\p{Mn}/gu, '')
      .toUpperCase()
      .replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)))
      .match(/[\p{L}\p{Mc}\p{N}]+/gu) ?? [];
  const hasLeadingArticle = words.length > 1 && words[0] === 'THE';
  return words.slice(hasLeadingArticle ? 1 : 0).join('');
}

/** Returns every gate that `name` can mean. */
export function findGates(gates: CatalogGate[], name: string): CatalogGate[] {
  const key = normalizeGateName(name);
  if (key === '') return [];
  return gates.filter((gate) =>
    [gate.name, gate.spokenName].map(normalizeGateName).includes(key)
  );
}
