import { eventReports, type Transaction } from '@gatepost/db';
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

/** Returns the stored reports that `mergeReports` needs for `reports`. */
export function findRelatedReports(
  transaction: Transaction,
  reports: EventReport[]
): Promise<MergedReport[]> {
  const window = sql.raw(`interval '${PAIRING_WINDOW_MS} ms'`);
  const attemptKeys = sql`(
    with incoming (gate_id, user_id, id, occurred_at) as (
      select * from json_to_recordset(${JSON.stringify(reports)})
        as ("gateId" uuid, "userId" uuid, id uuid, "occurredAt" timestamptz)
    ), anchor as (
      select gate_id, user_id, occurred_at from incoming
      union
      select gate_id, user_id, event_reports.occurred_at
      from incoming join event_reports using (gate_id, user_id, id)
    )
    select gate_id, user_id, id from incoming
    union all
    select gate_id, user_id, id from anchor, lateral (
      select id from event_reports
      where gate_id = anchor.gate_id and user_id = anchor.user_id
        and occurred_at between anchor.occurred_at - ${window}
          and anchor.occurred_at + ${window}
      order by occurred_at
      limit ${MAX_NEIGHBOUR_COUNT}
    ) as neighbour
  )`;
  return transaction
    .select()
    .from(eventReports)
    .where(sql`(gate_id, user_id, id) in ${attemptKeys}`);
}

/** Writes the reports, their shares' `lastUsedAt` and the gates' progress. */
export async function writeReports(
  transaction: Transaction,
  reports: MergedReport[],
  gateProgress: GateProgress[]
): Promise<void> {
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
    )
    update gates set
      event_revision = "eventRevision",
      events_collected_at = greatest(events_collected_at, "eventsCollectedAt")
    from json_to_recordset(${JSON.stringify(gateProgress)})
      as progress (id uuid, "eventRevision" bigint, "eventsCollectedAt" timestamptz)
    where gates.id = progress.id`);
}
