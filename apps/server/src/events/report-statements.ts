import {
  eventReports,
  USER_TIME_INDEX_PREDICATE,
  type Transaction,
} from '@gatepost/db';
import { sql } from 'drizzle-orm';
import {
  PAIRING_WINDOW_MS,
  type EventReport,
  type MergedReport,
} from './merge-reports.ts';

/** Far above what one open per 3 s produces; it bounds the cost of false reports. */
const MAX_NEIGHBOUR_COUNT = 32;

export interface GateProgress {
  id: string;
  eventRevision: number;
  eventsCollectedAt?: Date;
}

/**
 * Returns the stored reports that `mergeReports` needs for `reports`. Each
 * lateral subquery is one index look-up. With plain joins the planner, which
 * assumes 100 incoming reports, scans the whole table for a single one.
 */
export async function findRelatedReports(
  transaction: Transaction,
  reports: EventReport[]
): Promise<MergedReport[]> {
  const window = sql.raw(`interval '${PAIRING_WINDOW_MS} ms'`);
  const isOfUser = sql`gate_id = "gateId" and user_id = "userId"`;
  const attempts = sql`(
    select distinct "gateId", "userId", related.id as attempt_id
    from json_to_recordset(${JSON.stringify(reports)}) as incoming (
      "gateId" uuid, "userId" uuid, id uuid, "occurredAt" timestamptz
    ), lateral (
      select incoming.id
      union all
      select neighbour.id from (
        select "occurredAt" as time
        union
        select occurred_at from event_reports
        where ${isOfUser} and id = incoming.id
      ) as anchor, lateral (
        select id from event_reports
        where ${isOfUser} and ${USER_TIME_INDEX_PREDICATE}
          and occurred_at between time - ${window} and time + ${window}
        order by occurred_at
        limit ${MAX_NEIGHBOUR_COUNT}
      ) as neighbour
    ) as related
  ) as attempt`;
  const attemptReports = transaction
    .select()
    .from(eventReports)
    .where(sql`${isOfUser} and id = attempt_id`)
    // An ordering keeps the planner from flattening the subquery into a join.
    .orderBy(eventReports.source)
    .as('report');
  const rows = await transaction
    .select()
    .from(attempts)
    .crossJoinLateral(attemptReports);
  return rows.map(({ report }) => report);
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
        "shareId" uuid, method event_method, "userVerified" boolean, reason text,
        "visibleFrom" bigint, "visibleUntil" bigint, "pairedId" uuid)
    ), report_upsert as (
      insert into event_reports (
        gate_id, user_id, id, source, result, count, occurred_at,
        share_id, method, user_verified, reason,
        visible_from, visible_until, paired_id)
      select * from report
      on conflict on constraint event_reports_pk do update set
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
