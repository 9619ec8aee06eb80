import {
  eventReports,
  USER_TIME_INDEX_PREDICATE,
  type Transaction,
} from '@gatepost/db';
import { SECOND_MS } from '@gatepost/protocol';
import { sql, type SQL } from 'drizzle-orm';
import {
  getReportKey,
  type EventReport,
  type MergedReport,
} from './event-report.ts';
import { PAIRING_WINDOW_MS, REPETITION_WINDOW_MS } from './match-reports.ts';

/** Far above what one open per 3 s produces; they bound the cost of false reports. */
const MAX_REPORTS_PER_SECOND = 3;
const MAX_ADJACENT_REPORT_COUNT = 20_000;

const IS_OF_USER = sql`gate_id = "gateId" and user_id = "userId"`;

export interface GateProgress {
  id: string;
  eventRevision: number;
  eventsCollectedAt?: Date;
}

interface SearchRange extends Pick<EventReport, 'gateId' | 'userId'> {
  startMs: number;
  endMs: number;
}

/** Returns disjoint ranges that contain every report which can match one of `reports`. */
function createSearchRanges(reports: EventReport[]): SearchRange[] {
  const ranges = reports.map(({ gateId, userId, result, occurredAt }) => {
    const radiusMs =
      result === 'opened'
        ? PAIRING_WINDOW_MS
        : REPETITION_WINDOW_MS + PAIRING_WINDOW_MS;
    const timeMs = occurredAt.getTime();
    return {
      gateId,
      userId,
      startMs: timeMs - radiusMs,
      endMs: timeMs + radiusMs,
    };
  });
  const lastRangeByUser = new Map<string, SearchRange>();
  const disjointRanges: SearchRange[] = [];
  for (const range of ranges.sort((a, b) => a.startMs - b.startMs)) {
    const userKey = `${range.gateId} ${range.userId}`;
    const lastRange = lastRangeByUser.get(userKey);
    if (lastRange && range.startMs <= lastRange.endMs) {
      lastRange.endMs = Math.max(lastRange.endMs, range.endMs);
    } else {
      lastRangeByUser.set(userKey, range);
      disjointRanges.push(range);
    }
  }
  return disjointRanges;
}

/**
 * Each lateral subquery is one index look-up. With plain joins the planner,
 * which assumes 100 JSON records, scans the whole table for a single one.
 *
 * @param requests A query with the columns "gateId", "userId" and request_id.
 */
async function findReportsOfRequests(
  transaction: Transaction,
  requests: SQL
): Promise<MergedReport[]> {
  const requestReports = transaction
    .select()
    .from(eventReports)
    .where(sql`${IS_OF_USER} and id = request_id`)
    // An ordering keeps the planner from flattening the subquery into a join.
    .orderBy(eventReports.source)
    .as('report');
  const rows = await transaction
    .select()
    .from(sql`(${requests}) as request`)
    .crossJoinLateral(requestReports);
  return rows.map(({ report }) => report);
}

/**
 * Returns the stored reports that `mergeReports` needs for `reports`: all of
 * each request that has one of their ids or is near one of those in time.
 */
export async function findRelatedReports(
  transaction: Transaction,
  reports: EventReport[]
): Promise<MergedReport[]> {
  const sameIdReports = await findReportsOfRequests(
    transaction,
    sql`select distinct "gateId", "userId", id as request_id
      from json_to_recordset(${JSON.stringify(reports, ['gateId', 'userId', 'id'])})
        as incoming ("gateId" uuid, "userId" uuid, id uuid)`
  );
  const ranges = createSearchRanges([...reports, ...sameIdReports]).map(
    (range) => ({
      ...range,
      maxCount: Math.ceil(
        (MAX_REPORTS_PER_SECOND * (range.endMs - range.startMs)) / SECOND_MS
      ),
    })
  );
  const adjacentReports = await findReportsOfRequests(
    transaction,
    sql`select distinct * from (
      select "gateId", "userId", adjacent.id as request_id
      from json_to_recordset(${JSON.stringify(ranges)}) as range (
        "gateId" uuid, "userId" uuid, "startMs" float8, "endMs" float8, "maxCount" bigint
      ), lateral (
        select id from event_reports
        where ${IS_OF_USER} and ${USER_TIME_INDEX_PREDICATE}
          and occurred_at between to_timestamp("startMs" / 1000) and to_timestamp("endMs" / 1000)
        order by occurred_at
        limit "maxCount"
      ) as adjacent
      limit ${MAX_ADJACENT_REPORT_COUNT}
    ) as adjacent_request`
  );
  const relatedReports = [...sameIdReports, ...adjacentReports];
  return [
    ...new Map(
      relatedReports.map((report) => [getReportKey(report), report])
    ).values(),
  ];
}

/** Writes the reports, their shares' `lastUsedAt` and the gates' progress. */
export async function writeReports(
  transaction: Transaction,
  reports: MergedReport[],
  gateProgress: GateProgress[]
): Promise<void> {
  // Redundant with the joins: they show the planner how few rows are updated.
  const shareIds = reports.flatMap(({ shareId }) => shareId ?? []);
  const gateIds = gateProgress.map(({ id }) => id);
  await transaction.execute(sql`
    with report as (
      select * from json_to_recordset(${JSON.stringify(reports)}) as (
        "gateId" uuid, "userId" uuid, id uuid, source event_source,
        result event_result, count integer, "occurredAt" timestamptz,
        "loggedAt" timestamptz, "isTimeUncertain" boolean, "serverDeadline" timestamptz,
        "shareId" uuid, method event_method, action event_action,
        "userVerified" boolean, "didNotMove" boolean, reason text,
        "visibleFrom" bigint, "visibleUntil" bigint, "pairedId" uuid)
    ), report_upsert as (
      insert into event_reports (
        gate_id, user_id, id, source,
        result, count, occurred_at,
        logged_at, is_time_uncertain, server_deadline,
        share_id, method, action,
        user_verified, did_not_move, reason,
        visible_from, visible_until, paired_id)
      select * from report
      on conflict on constraint event_reports_pk do update set
        occurred_at = excluded.occurred_at,
        logged_at = excluded.logged_at,
        is_time_uncertain = excluded.is_time_uncertain,
        server_deadline = excluded.server_deadline,
        share_id = excluded.share_id,
        method = excluded.method,
        action = excluded.action,
        user_verified = excluded.user_verified,
        did_not_move = excluded.did_not_move,
        reason = excluded.reason,
        visible_from = excluded.visible_from,
        visible_until = excluded.visible_until,
        paired_id = excluded.paired_id
    ), share_update as (
      update shares set last_used_at = greatest(last_used_at, last_open.time)
      from (
        select "shareId", "gateId", max("occurredAt") as time
        from report where result = 'opened' group by 1, 2
      ) as last_open
      where shares.id = "shareId" and shares.gate_id = "gateId"
        and shares.id = any(${sql.param(shareIds)})
    )
    update gates set
      event_revision = "eventRevision",
      events_collected_at = greatest(events_collected_at, "eventsCollectedAt")
    from json_to_recordset(${JSON.stringify(gateProgress)})
      as progress (id uuid, "eventRevision" bigint, "eventsCollectedAt" timestamptz)
    where gates.id = progress.id and gates.id = any(${sql.param(gateIds)})`);
}
