import {
  eventReports,
  shares,
  USER_TIME_INDEX_PREDICATE,
  users,
  type Executor,
  type GateRow,
} from '@gatepost/db';
import {
  and,
  desc,
  eq,
  gt,
  gte,
  isNotNull,
  isNull,
  lt,
  lte,
  or,
  sql,
} from 'drizzle-orm';
import { getOwnedGate } from '../access/gate-access.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import type { ServerContext } from '../core/server-context.ts';
import {
  createActivityPage,
  resolveActivityQuery,
  type ActivityQuery,
  type LabelledReport,
} from './activity-page.ts';

/** Reads one range of an index, whatever the page's position and filters. */
function findPageRows(
  executor: Executor,
  { revision, cursor, userId, from, to, limit }: ActivityQuery,
  gate: GateRow
): Promise<LabelledReport[]> {
  const { occurredAt, sequence, visibleFrom, visibleUntil } = eventReports;
  const shareLabel = executor
    .select({ label: shares.label })
    .from(shares)
    .where(
      and(eq(shares.id, eventReports.shareId), eq(shares.gateId, gate.id))
    );
  const ownerName = executor
    .select({ label: users.displayName })
    .from(users)
    .where(and(eq(users.id, eventReports.userId), eq(users.id, gate.ownerId)));
  return executor
    .select({
      report: eventReports,
      label: sql<string | null>`coalesce(${shareLabel}, ${ownerName})`,
    })
    .from(eventReports)
    .where(
      and(
        eq(eventReports.gateId, gate.id),
        userId === undefined
          ? undefined
          : and(eq(eventReports.userId, userId), USER_TIME_INDEX_PREDICATE),
        from && gte(occurredAt, from),
        to && lt(occurredAt, to),
        cursor &&
          sql`(${occurredAt}, ${sequence}) < (${cursor.occurredAt}, ${cursor.sequence})`,
        lte(visibleFrom, revision),
        or(isNull(visibleUntil), gt(visibleUntil, revision))
      )
    )
    .orderBy(desc(occurredAt), desc(sequence))
    .limit(limit + 1);
}

export async function listEvents(
  { database }: ServerContext,
  { session, params, query }: HandlerRequest<'listEvents'>
): HandlerResult<'listEvents'> {
  const gate = await getOwnedGate(database, session.userId, params.id);
  const activityQuery = resolveActivityQuery(query, gate);
  const rows = await findPageRows(database, activityQuery, gate);
  return createActivityPage(rows, activityQuery, gate);
}

/** A member with several shares appears once, under the newest label. */
export async function listPeople(
  { database }: ServerContext,
  { session, params }: HandlerRequest<'listPeople'>
): HandlerResult<'listPeople'> {
  const gate = await getOwnedGate(database, session.userId, params.id);
  const owners = await database
    .select({ userId: users.id, label: users.displayName })
    .from(users)
    .where(eq(users.id, gate.ownerId));
  const members = await database
    .selectDistinctOn([shares.recipientId], {
      userId: sql<string>`${shares.recipientId}`,
      label: shares.label,
    })
    .from(shares)
    .where(and(eq(shares.gateId, gate.id), isNotNull(shares.recipientId)))
    .orderBy(shares.recipientId, desc(shares.createdAt));
  members.sort((a, b) => a.label.localeCompare(b.label));
  return {
    people: [...owners, ...members].map((person) => ({
      ...person,
      isOwner: person.userId === gate.ownerId,
    })),
  };
}
