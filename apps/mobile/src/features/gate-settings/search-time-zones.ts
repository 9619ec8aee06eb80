import timeZoneNames from '@vvo/tzdb/time-zones-names.json' with { type: 'json' };
import { formatZoneName } from '../../time/gate-time.ts';

/** Removes letter case, accents, spaces and punctuation. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the matching IANA names: `pinnedZones` first, then the rest by city. */
export function searchTimeZones(
  searchText: string,
  pinnedZones: readonly string[]
): string[] {
  const query = normalizeSearchText(searchText);
  const sortedZones = [...timeZoneNames].sort((first, second) =>
    formatZoneName(first) < formatZoneName(second) ? -1 : 1
  );
  return [...new Set([...pinnedZones, ...sortedZones])].filter((timeZone) =>
    normalizeSearchText(timeZone).includes(query)
  );
}
