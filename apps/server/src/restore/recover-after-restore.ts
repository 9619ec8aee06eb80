import {
  gatePolicies,
  gates,
  restoreMarker,
  type Executor,
  type Transaction,
} from '@gatepost/db';
import { GRANT_MAX_VALIDITY_MS } from '@gatepost/protocol';
import { isNull, sql } from 'drizzle-orm';
import {
  getCurrentDate,
  type ContextDependencies,
} from '../core/server-context.ts';
import { enqueueMails } from '../mail/mail-queue.ts';

const RESTORE_MAIL = {
  subject: 'Please check who can open your gates',
  text: [
    'The Gatepost server was restored from a backup, so your most recent changes may be missing.',
    'Revocations and sign-outs that had reached a gate or a phone come back by themselves. Others do not.',
    "Open the app, and check each gate's Share screen and the phones listed under Account. Revoke any share and sign out any phone that should not be there, and create any share that is missing again.",
  ].join('\n\n'),
};

/**
 * Records a grant, issued at `now`, for each gate and share of each signed-in
 * device, and returns their number. A share is also recorded for the owner's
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
      select unnest(array[recipient_id, owner_id]), gate_id, shares.id, starts_at, ends_at
      from shares join gates on gates.id = gate_id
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

async function notifyOwners(
  transaction: Transaction,
  now: Date
): Promise<void> {
  const owners = await transaction
    .selectDistinct({ userId: gates.ownerId })
    .from(gates)
    .where(isNull(gates.removedAt));
  const mails = owners.map(({ userId }) => ({ ...RESTORE_MAIL, userId }));
  await enqueueMails(transaction, mails, now);
}

/**
 * A restored database lacks the grants that were issued after its backup, so a
 * revocation would omit them or expire before them. At the first start after a
 * restore, every device is taken to have refreshed its grants just now, and
 * `restoredAt` makes each phone return the policies that it holds.
 */
export function recoverAfterRestore(
  database: Executor,
  dependencies: Pick<ContextDependencies, 'clock' | 'logger'>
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
    await transaction.update(gatePolicies).set({ restoredAt: now });
    await notifyOwners(transaction, now);
    if (grantCount > 0) {
      dependencies.logger.warn({ grantCount }, 'database restore detected');
    }
  });
}
