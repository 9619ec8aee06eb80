import { Readable } from 'node:stream';
import { tzOffset } from '@date-fns/tz/tzOffset';
import {
  getEventOutcome,
  type ActivityEvent,
  type EventOutcome,
} from '@gatepost/api-schema';
import type { Executor, GateRow } from '@gatepost/db';
import { MINUTE_MS, type OpenMethod } from '@gatepost/protocol';
import { stringify } from 'csv-stringify/sync';
import { getOwnedGate } from '../access/gate-access.ts';
import type { ServerContext } from '../core/server-context.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import {
  resolveActivityQuery,
  serializeEvent,
  type ActivityQuery,
} from './activity-page.ts';
import { findPageRows } from './list-events.ts';

const BATCH_SIZE = 500;

const CSV_OPTIONS = {
  escape_formulas: true,
  record_delimiter: 'windows',
} as const;
const HEADER = [
  'Time',
  'Time zone',
  'Person',
  'Account name',
  'Result',
  'Method',
  'Reason',
  'Count',
  'Face confirmed',
  'Notes',
];

const METHOD_LABELS: Record<OpenMethod, string> = {
  ble: 'Bluetooth',
  internet: 'Internet',
  voice: 'Voice',
};
const OUTCOME_LABELS: Record<EventOutcome, string> = {
  opened: 'Opened',
  toggle: 'Opened or closed',
  close: 'Closed',
  stop: 'Stopped',
  denied: 'Denied',
  timeout: 'Timed out',
  error: 'Failed',
  unchanged: 'No change',
  gap: 'Not recorded',
};

/** What a spreadsheet would convert to a number, a date or a boolean. */
const CONVERTIBLE_TEXT =
  /^(?:[\d\s.,:/%()$£€-]+(?:e[+-]?\d+|[ap]m)?|true|false)$/i;
const DATE_WITH_MONTH_NAME =
  /^(?=.*\d)[\d\s.,/-]*(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?[\d\s.,:/-]*$/i;

function formatName(name: string | null): string | null {
  if (name === null) return null;
  return CONVERTIBLE_TEXT.test(name) || DATE_WITH_MONTH_NAME.test(name)
    ? `'${name}`
    : name;
}

/** Returns "2030-07-01 14:05:09" and "UTC+01:00". */
function formatTime(timestamp: string, timeZone: string): [string, string] {
  const date = new Date(timestamp);
  const offsetMs = tzOffset(timeZone, date) * MINUTE_MS;
  const wallClock = new Date(date.getTime() + offsetMs).toISOString();
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return [
    wallClock.slice(0, 19).replace('T', ' '),
    `UTC${offsetMs < 0 ? '-' : '+'}${offset}`,
  ];
}

function formatEvent(event: ActivityEvent, timeZone: string): unknown[] {
  const notes = [
    !event.isConfirmed && 'Reported only by the phone.',
    event.isTimeUncertain &&
      "The time is uncertain: the gate's clock was wrong.",
    event.didNotMove && 'It did not move.',
    event.kind === 'gap' && "The controller's log lost events.",
  ];
  return [
    ...formatTime(event.occurredAt, timeZone),
    formatName(event.label),
    formatName(event.personName),
    OUTCOME_LABELS[getEventOutcome(event)],
    event.method && METHOD_LABELS[event.method],
    formatName(event.reason?.replaceAll('_', ' ') ?? null),
    event.count || null,
    event.userVerified ? 'Yes' : 'No',
    notes.filter(Boolean).join(' '),
  ];
}

/** Reads one batch per chunk, so a slow reader holds no database connection. */
async function* generateCsv(
  executor: Executor,
  gate: GateRow,
  query: ActivityQuery
): AsyncGenerator<string> {
  // Excel reads UTF-8 only after a byte order mark.
  yield stringify([HEADER], { ...CSV_OPTIONS, bom: true });
  let { cursor } = query;
  do {
    const rows = await findPageRows(executor, { ...query, cursor }, gate);
    yield stringify(
      rows.map((row) => formatEvent(serializeEvent(row), gate.timeZone)),
      CSV_OPTIONS
    );
    cursor = rows[query.limit]?.report;
  } while (cursor);
}

export async function exportEvents(
  { database }: Pick<ServerContext, 'database'>,
  { session, params, query }: HandlerRequest<'exportEvents'>
): HandlerResult<'exportEvents'> {
  const gate = await getOwnedGate(database, session.userId, params.id);
  const activityQuery = resolveActivityQuery(
    { ...query, limit: BATCH_SIZE },
    gate
  );
  return Readable.from(generateCsv(database, gate, activityQuery), {
    objectMode: false,
  });
}
