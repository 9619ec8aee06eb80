import {
  controllers,
  gates,
  grants,
  isAnyOf,
  revocations,
  type RevocationRow,
  type Transaction,
} from '@gatepost/db';
import { and, eq, gt, isNull, max, sql } from 'drizzle-orm';

/** A new entry replaces a narrowing of the same share, and never a revocation. */
async function insertRevocations(
  transaction: Transaction,
  { kind, isVoluntary }: Pick<RevocationRow, 'kind' | 'isVoluntary'>,
  subjectIds: string[],
  now: Date
): Promise<string[]> {
  const subjectColumn = kind === 'sign_out' ? grants.deviceId : grants.shareId;
  const minGrantSeq =
    kind === 'narrowing'
      ? sql`max(${controllers.revocationSeq}) + 1`
      : sql`null::integer`;
  const rows = await transaction
    .insert(revocations)
    .select(
      transaction
        .select({
          gateId: grants.gateId,
          subjectId: subjectColumn,
          kind: sql`${kind}::revocation_kind`.as('kind'),
          isVoluntary: sql`${isVoluntary}::boolean`.as('is_voluntary'),
          minGrantSeq: minGrantSeq.as('min_grant_seq'),
          expiresAt: max(grants.notAfter).as('expires_at'),
          seq: sql`null::integer`.as('seq'),
        })
        .from(grants)
        .innerJoin(gates, eq(gates.id, grants.gateId))
        .innerJoin(controllers, eq(controllers.id, gates.controllerId))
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
    .onConflictDoUpdate({
      target: [revocations.gateId, revocations.subjectId],
      set: {
        kind,
        isVoluntary,
        minGrantSeq: sql`excluded.min_grant_seq`,
        expiresAt: sql`excluded.expires_at`,
        seq: null,
      },
      setWhere: eq(revocations.kind, 'narrowing'),
    })
    .returning({ gateId: revocations.gateId });
  return [...new Set(rows.map(({ gateId }) => gateId))];
}

/**
 * Lists each share or device of `subjectIds` as revoked until its last grant
 * expires, and returns the ids of the gates that need a new policy. The caller
 * holds the locks of those gates' controllers, as grant issue does.
 */
export function revokeGrants(
  transaction: Transaction,
  subjectType: 'shareId' | 'deviceId',
  subjectIds: string[],
  now: Date,
  { isVoluntary = false }: { isVoluntary?: boolean } = {}
): Promise<string[]> {
  const kind = subjectType === 'shareId' ? 'revocation' : 'sign_out';
  return insertRevocations(transaction, { kind, isVoluntary }, subjectIds, now);
}

/**
 * Like `revokeGrants`, for the shares' existing grants only. The caller issues
 * the new policies in the same transaction.
 */
export function narrowGrants(
  transaction: Transaction,
  shareIds: string[],
  now: Date
): Promise<string[]> {
  const narrowing = { kind: 'narrowing', isVoluntary: false } as const;
  return insertRevocations(transaction, narrowing, shareIds, now);
}
