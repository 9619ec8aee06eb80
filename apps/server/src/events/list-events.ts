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

/** Reads up to `limit` + 1 rows, from one index range for any position and filters. */
export function findPageRows(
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
  const personName = executor
    .select({ name: users.displayName })
    .from(users)
    .where(and(eq(users.id, eventReports.userId), isNull(users.deletedAt)));
  return executor
    .select({
      report: eventReports,
      label: sql<
        string | null
      >`case when ${eq(eventReports.userId, gate.ownerId)} then ${personName} else ${shareLabel} end`,
      personName: sql<string | null>`${personName}`,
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
  { database }: Pick<ServerContext, 'database'>,
  { session, params, query }: HandlerRequest<'listEvents'>
): HandlerResult<'listEvents'> {
  const gate = await getOwnedGate(database, session.userId, params.id);
  const activityQuery = resolveActivityQuery(query, gate);
  const rows = await findPageRows(database, activityQuery, gate);
  return createActivityPage(rows, activityQuery, gate);
}

/** A member with several shares appears once, under the newest label. */
export async function listPeople(
  { database }: Pick<ServerContext, 'database'>,
  { session, params }: HandlerRequest<'listPeople'>
): HandlerResult<'listPeople'> {
  const gate = await getOwnedGate(database, session.userId, params.id);
  const owners = await database
    .select({
      userId: users.id,
      label: users.displayName,
      name: users.displayName,
      sharedAt: sql<null>`null`,
    })
    .from(users)
    .where(eq(users.id, gate.ownerId));
  const members = await database
    .selectDistinctOn([shares.recipientId], {
      userId: sql<string>`${shares.recipientId}`,
      label: shares.label,
      name: users.displayName,
      sharedAt: shares.createdAt,
    })
    .from(shares)
    .leftJoin(
      users,
      and(eq(users.id, shares.recipientId), isNull(users.deletedAt))
    )
    .where(and(eq(shares.gateId, gate.id), isNotNull(shares.recipientId)))
    .orderBy(shares.recipientId, desc(shares.createdAt));
  members.sort((a, b) => a.label.localeCompare(b.label));
  return {
    people: [...owners, ...members].map((person) => ({
      ...person,
      sharedAt: person.sharedAt?.toISOString() ?? null,
      isOwner: person.userId === gate.ownerId,
    })),
  };
}
