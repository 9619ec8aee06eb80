import { parseUtcOffsetMinutes, timeZoneSchema } from '@gatepost/api-schema';
import { MINUTE_MS } from '@gatepost/protocol';
import zoneRecords from '@vvo/tzdb/raw-time-zones.json' with { type: 'json' };

type ZoneRecord = (typeof zoneRecords)[number];

/** Returns a zone's UTC offset in minutes, east positive. */
type OffsetReader = (timeMs: number) => number;

const offsetReadersByZone = new Map<string, OffsetReader | null>();
let recordsByZone: Map<string, ZoneRecord> | undefined;

/** A record covers the names, in one country, that have the same rules. */
export function findZoneRecord(timeZone: string): ZoneRecord | undefined {
  recordsByZone ??= new Map(
    zoneRecords.flatMap((record) =>
      record.group.map((name) => [name, record] as const)
    )
  );
  return recordsByZone.get(timeZone);
}

// `tzOffset` of @date-fns/tz parses a `timeZoneName` part, which Hermes does
// not format reliably on iOS.
function readIntlOffset(
  zoneFormat: Intl.DateTimeFormat,
  timeMs: number
): number {
  const parts = zoneFormat.formatToParts(timeMs);

  function readField(type: Intl.DateTimeFormatPartTypes): number {
    return Number(parts.find((part) => part.type === type)?.value);
  }

  const wallClockMs = Date.UTC(
    readField('year'),
    readField('month') - 1,
    readField('day'),
    // Some engines format midnight as hour 24.
    readField('hour') % 24,
    readField('minute')
  );
  return wallClockMs / MINUTE_MS - Math.floor(timeMs / MINUTE_MS);
}

function createIntlReader(timeZone: string): OffsetReader | null {
  try {
    const zoneFormat = new Intl.DateTimeFormat('en-US', {
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
      timeZone,
    });
    return (timeMs) => readIntlOffset(zoneFormat, timeMs);
  } catch {
    return null;
  }
}

/** For a valid name that the phone's zone data lacks, such as Europe/Kyiv. */
function createEquivalentReader(timeZone: string): OffsetReader | null {
  const record = findZoneRecord(timeZone);
  if (!record) return null;
  if (!record.dstAbbreviation) return () => record.rawOffsetInMinutes;

  const equivalentRecords = zoneRecords.filter(
    ({ continentCode, alternativeName, dstAbbreviation }) =>
      continentCode === record.continentCode &&
      alternativeName === record.alternativeName &&
      dstAbbreviation === record.dstAbbreviation
  );
  for (const name of [record, ...equivalentRecords].flatMap(
    ({ group }) => group
  )) {
    const reader = createIntlReader(name);
    if (reader) return reader;
  }
  return null;
}

function findOffsetReader(timeZone: string): OffsetReader | null {
  let reader = offsetReadersByZone.get(timeZone);
  if (reader === undefined) {
    const fixedMinutes = parseUtcOffsetMinutes(timeZone);
    reader =
      fixedMinutes === null
        ? (createIntlReader(timeZone) ?? createEquivalentReader(timeZone))
        : () => fixedMinutes;
    offsetReadersByZone.set(timeZone, reader);
  }
  return reader;
}

/** East positive. A zone that neither the phone nor the app knows reads as UTC. */
export function getUtcOffsetMinutes(timeZone: string, timeMs: number): number {
  return findOffsetReader(timeZone)?.(timeMs) ?? 0;
}

export function isZoneKnown(timeZone: string): boolean {
  return (
    findZoneRecord(timeZone) !== undefined ||
    findOffsetReader(timeZone) !== null
  );
}

/** Returns the zone that a phone reports, or null for one such as `Etc/Unknown`. */
export function parsePhoneZone(phoneZone: string): string | null {
  const timeZone = timeZoneSchema.safeParse(phoneZone).data;
  if (timeZone === undefined) return null;
  const isValid =
    findZoneRecord(timeZone) !== undefined ||
    parseUtcOffsetMinutes(timeZone) !== null ||
    /^(Etc\/)?(UTC|GMT([+-]\d+)?)$/.test(timeZone);
  return isValid ? timeZone : null;
}
