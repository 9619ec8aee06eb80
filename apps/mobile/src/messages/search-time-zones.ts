import timeZoneNames from '@vvo/tzdb/time-zones-names.json' with { type: 'json' };
import { formatZoneName } from '../time/gate-time.ts';
import { findZoneRecord } from '../time/time-zones.ts';

const searchTermsByZone = new Map<string, string[]>();

/** Removes letter case, accents, spaces and punctuation. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** The zone's name, its city and country, its former names and its large cities. */
function listZoneNames(timeZone: string): string[] {
  const record = findZoneRecord(timeZone);
  const names = [timeZone, formatZoneName(timeZone)];
  if (record) names.push(record.countryName);
  if (record?.name === timeZone) {
    const aliases = record.group.filter(
      (name) => !timeZoneNames.includes(name)
    );
    names.push(
      ...aliases.map(formatZoneName),
      ...record.mainCities,
      record.alternativeName
    );
  }
  return names;
}

function getSearchTerms(timeZone: string): string[] {
  const terms =
    searchTermsByZone.get(timeZone) ??
    listZoneNames(timeZone).map(normalizeSearchText);
  searchTermsByZone.set(timeZone, terms);
  return terms;
}

/**
 * Returns the matching zones: `pinnedZones` first, then the rest by city. A
 * whole name excludes partial matches, so "India" does not list Indiana.
 */
export function searchTimeZones(
  searchText: string,
  pinnedZones: readonly string[]
): string[] {
  const query = normalizeSearchText(searchText);
  const sortedZones = [...timeZoneNames].sort((first, second) =>
    formatZoneName(first) < formatZoneName(second) ? -1 : 1
  );
  const zones = [...new Set([...pinnedZones, ...sortedZones])];
  const exactMatches = zones.filter((zone) =>
    getSearchTerms(zone).includes(query)
  );
  return exactMatches.length > 0
    ? exactMatches
    : zones.filter((zone) =>
        getSearchTerms(zone).some((term) => term.includes(query))
      );
}
