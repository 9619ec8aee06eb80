import { normalizeDigits } from '@gatepost/api-schema';
import type { CatalogGate } from '../ports/voice-module.ts';

/**
 * Returns the key by which gate names are compared. It ignores letter case,
 * accents, punctuation, spacing, the script of digits and a leading "the".
 * GateName.swift and GateName.kt apply the same steps, because the assistant
 * resolves a name before JavaScript starts.
 */
export function normalizeGateName(name: string): string {
  const text = name
    .normalize('NFKD')
    .replace(/\p{Mn}/gu, '')
    .toUpperCase();
  const words = normalizeDigits(text).match(/[\p{L}\p{Mc}\p{N}]+/gu) ?? [];
  const hasLeadingArticle = words.length > 1 && words[0] === 'THE';
  return words.slice(hasLeadingArticle ? 1 : 0).join('');
}

/** Returns every gate that `name` can mean. */
export function findGates(gates: CatalogGate[], name: string): CatalogGate[] {
  const key = normalizeGateName(name);
  if (key === '') return [];
  return gates.filter((gate) =>
    [gate.spokenName, ...gate.synonyms, ...gate.sharedNames]
      .map(normalizeGateName)
      .includes(key)
  );
}
