import { TZDate } from '@date-fns/tz';
import type {
  ActivityEvent,
  RouteOutput,
  RouteRequest,
} from '@gatepost/api-schema';
import type { EventReportRow, GateRow } from '@gatepost/db';
import { createFieldError } from '../core/errors.ts';
import { GAP_USER_ID } from './event-report.ts';

export interface ActivityCursor {
  /**
   * The gate's `eventRevision` at the first page. Later pages show the reports
   * of that revision, because a merge can move an event across the position.
   */
  revision: number;
  /** The position of the last event of the previous page. */
  occurredAt: Date;
  sequence: number;
}

export interface ActivityQuery {
  revision: number;
  cursor?: Omit<ActivityCursor, 'revision'>;
  userId?: string;
  /** Inclusive. */
  from?: Date;
  /** Exclusive. */
  to?: Date;
  limit: number;
}

export interface LabelledReport {
  report: EventReportRow;
  label: string | null;
  personName: string | null;
}

function decodeCursor(text: string): ActivityCursor {
  const match = /^(\d{1,15})-(\d{1,13})-(\d{1,15})$/.exec(text);
  if (match === null) {
    throw createFieldError('cursor', 'must be the nextCursor of a page');
  }
  return {
    revision: Number(match[1]),
    occurredAt: new Date(Number(match[2])),
    sequence: Number(match[3]),
  };
}

function getMidnightMs(
  date: string,
  dayOffset: number,
  timeZone: string
): number {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  return new TZDate(year, month - 1, day + dayOffset, timeZone).getTime();
}

export function resolveActivityQuery(
  {
    cursor: cursorText,
    userId,
    from,
    to,
    date,
    firstDate,
    lastDate,
    limit,
  }: RouteRequest<'listEvents'>['query'],
  { eventRevision, timeZone }: GateRow
): ActivityQuery {
  const cursor = cursorText ? decodeCursor(cursorText) : undefined;
  const fromMs = Math.max(
    from ? Date.parse(from) : -Infinity,
    ...[date, firstDate].map((day) =>
      day ? getMidnightMs(day, 0, timeZone) : -Infinity
    )
  );
  const toMs = Math.min(
    to ? Date.parse(to) : Infinity,
    ...[date, lastDate].map((day) =>
      day ? getMidnightMs(day, 1, timeZone) : Infinity
    )
  );
  return {
    revision: cursor?.revision ?? eventRevision,
    cursor,
    userId,
    from: Number.isFinite(fromMs) ? new Date(fromMs) : undefined,
    to: Number.isFinite(toMs) ? new Date(toMs) : undefined,
    limit,
  };
}

export function serializeEvent({
  report,
  label,
  personName,
}: LabelledReport): ActivityEvent {
  const isGap = report.userId === GAP_USER_ID;
  return {
    id: report.id,
    gateId: report.gateId,
    kind: isGap ? 'gap' : 'attempt',
    userId: isGap ? null : report.userId,
    shareId: report.shareId,
    label,
    personName,
    method: report.method,
    action: report.action,
    result: report.result,
    reason: report.reason,
    userVerified: report.userVerified,
    count: report.count,
    occurredAt: report.occurredAt.toISOString(),
    isTimeUncertain: report.isTimeUncertain,
    source: report.source,
    isConfirmed:
      report.source === 'controller' || report.serverDeadline !== null,
    didNotMove: report.didNotMove,
  };
}

/** @param rows Newest first. A row beyond `limit` shows that a next page exists. */
export function createActivityPage(
  rows: LabelledReport[],
  { limit, revision }: ActivityQuery,
  { eventsCollectedAt }: GateRow
): RouteOutput<'listEvents'> {
  const last = rows.length > limit ? rows[limit - 1]?.report : undefined;
  return {
    events: rows.slice(0, limit).map(serializeEvent),
    nextCursor: last
      ? [revision, last.occurredAt.getTime(), last.sequence].join('-')
      : null,
    collectedAt: eventsCollectedAt?.toISOString() ?? null,
  };
}
