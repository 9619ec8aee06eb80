import { grants, restoreMarker, shares, type Executor } from '@gatepost/db';
import { GRANT_MAX_VALIDITY_MS } from '@gatepost/protocol';
import { eq, sql } from 'drizzle-orm';
import type { ContextDependencies } from '../server-context.ts';

/**
 * A restored database lacks the grants that were renewed after its backup, so a
 * revocation would expire before them. At the first start after a restore, each
 * recorded grant is taken to have been renewed just now.
 */
export function recoverAfterRestore(
  database: Executor,
  { clock, logger }: ContextDependencies
): Promise<void> {
  const isOriginal = sql`${restoreMarker.origin} = concat(tableoid, ':', xmin)`;
  return database.transaction(async (transaction) => {
    if ((await transaction.$count(restoreMarker, isOriginal)) > 0) return;

    await transaction.delete(restoreMarker);
    await transaction.insert(restoreMarker).values({
      origin: sql`concat('restore_marker'::regclass::oid, ':', pg_current_xact_id()::xid)`,
    });
    const latestExpiry = new Date(clock.getTimeMs() + GRANT_MAX_VALIDITY_MS);
    const shareEnd = transaction
      .select({ endsAt: shares.endsAt })
      .from(shares)
      .where(eq(shares.id, grants.shareId));
    const { rowCount: grantCount } = await transaction.update(grants).set({
      notAfter: sql`greatest(${grants.notAfter}, least(${latestExpiry}, ${shareEnd}))`,
    });
    if (grantCount) logger.warn({ grantCount }, 'database restore detected');
  });
}
