import { normalizeDigits } from '@gatepost/api-schema';

/** Removes letter case, accents, punctuation and invisible characters. */
function normalizeSearchText(text: string): string {
  return normalizeDigits(text.normalize('NFKD'))
    .toUpperCase()
    .replace(/[\p{M}\p{P}\p{Cf}]/gu, '');
}

/** Whether `text` contains every word of `searchText`, in any order. */
export function matchesSearch(text: string, searchText: string): boolean {
  if (searchText === '') return true;
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
