import {
  gates,
  grants,
  isAnyOf,
  revocations,
  type Transaction,
} from '@gatepost/db';
import { and, eq, gt, isNull, max, sql } from 'drizzle-orm';

/**
 * Lists each share or device of `subjectIds` as revoked until its last grant
 * expires, and returns the ids of the gates that need a new policy. The caller
 * holds the locks of those gates' controllers, as grant issue does.
 */
export async function revokeGrants(
  transaction: Transaction,
  subjectType: 'shareId' | 'deviceId',
  subjectIds: string[],
  now: Date
): Promise<string[]> {
  const subjectColumn = grants[subjectType];
  const rows = await transaction
    .insert(revocations)
    .select(
      transaction
        .select({
          gateId: grants.gateId,
          subjectId: subjectColumn,
          expiresAt: max(grants.notAfter).as('expires_at'),
          seq: sql`null::integer`.as('seq'),
        })
        .from(grants)
        .innerJoin(gates, eq(gates.id, grants.gateId))
        .where(
          and(
            isAnyOf(subjectColumn, subjectIds),
            gt(grants.notAfter, now),
            // The policy of a removed gate already refuses every grant.
            isNull(gates.removedAt)
          )
        )
        .groupBy(grants.gateId, subjectColumn)
    )
    .onConflictDoNothing()
    .returning({ gateId: revocations.gateId });
  return [...new Set(rows.map(({ gateId }) => gateId))];
}
