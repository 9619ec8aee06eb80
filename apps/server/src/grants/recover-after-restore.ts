import { restoreMarker, type Executor, type Transaction } from '@gatepost/db';
import { GRANT_MAX_VALIDITY_MS } from '@gatepost/protocol';
import { sql } from 'drizzle-orm';
import {
  getCurrentDate,
  type ContextDependencies,
} from '../core/server-context.ts';

/**
 * Records a grant, issued at `now`, for each gate and share of each signed-in
 * device, and returns their number. A share is also recorded for its creator's
 * devices, because its recipient may have signed in or accepted after the backup.
 */
async function recordPossibleGrants(
  transaction: Transaction,
  now: Date
): Promise<number> {
  const validity = sql.raw(`interval '${GRANT_MAX_VALIDITY_MS} ms'`);
  const { rowCount } = await transaction.execute(sql`
    insert into grants (device_id, gate_id, share_id, seq, issued_at, not_after)
    select devices.id, gate_id, share_id, seq, ${now}::timestamptz,
      least(greatest(starts_at, ${now}) + ${validity}, ends_at)
    from (
      select unnest(array[recipient_id, created_by]), gate_id, id, starts_at, ends_at
      from shares
      where status in ('pending', 'active') and (ends_at > ${now}) is not false
      union all
      select owner_id, id, null, null, null from gates where removed_at is null
    ) as gate_access (user_id, gate_id, share_id, starts_at, ends_at)
    join gate_policies using (gate_id)
    join devices using (user_id)
    where devices.revoked_at is null
    on conflict (device_id, access_id) do update
      set not_after = greatest(grants.not_after, excluded.not_after)`);
  return rowCount ?? 0;
}

/**
 * A restored database lacks the grants that were issued after its backup, so a
 * revocation would omit them or expire before them. At the first start after a
 * restore, every device is taken to have refreshed its grants just now.
 */
export function recoverAfterRestore(
  database: Executor,
  dependencies: ContextDependencies
): Promise<void> {
  const isOriginal = sql`${restoreMarker.origin} = concat(tableoid, ':', xmin)`;
  return database.transaction(async (transaction) => {
    if ((await transaction.$count(restoreMarker, isOriginal)) > 0) return;

    await transaction.delete(restoreMarker);
    await transaction.insert(restoreMarker).values({
      origin: sql`concat('restore_marker'::regclass::oid, ':', pg_current_xact_id()::xid)`,
    });
    const now = getCurrentDate(dependencies);
    const grantCount = await recordPossibleGrants(transaction, now);
    if (grantCount > 0) {
      dependencies.logger.warn({ grantCount }, 'database restore detected');
    }
  });
}
