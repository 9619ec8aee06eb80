import type { RelatedShare, Share } from '@gatepost/api-schema';
import {
  gatePolicies,
  gates,
  grants,
  isAnyOf,
  revocations,
  shares,
  users,
  type Executor,
  type ShareRow,
} from '@gatepost/db';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  max,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { requireOwnership } from '../access/gate-access.ts';
import { createApiError } from '../core/errors.ts';
import {
  serializeShare,
  type ShareDetails,
} from '../share-state/serialize-share.ts';
import { isShareEditable } from '../share-state/share-status.ts';

const MAX_RELATED_SHARES = 100;

/** An unknown id is refused like another account's, so it reveals nothing. */
export async function getOwnedShare(
  executor: Executor,
  ownerId: string,
  shareId: string
): Promise<ShareRow> {
  const [share] = await executor
    .select()
    .from(shares)
    .where(eq(shares.id, shareId));
  if (share === undefined) throw createApiError('forbidden');
  await requireOwnership(executor, ownerId, [share.gateId]);
  return share;
}

/** Returns the matching shares of `ownerId`'s gates, newest first. */
export function findShareDetails(
  executor: Executor,
  ownerId: string,
  condition: SQL | undefined,
  now: Date
): Promise<ShareDetails[]> {
  const lastGrantExpiry = executor
    .select({ notAfter: max(grants.notAfter) })
    .from(grants)
    .where(and(eq(grants.shareId, shares.id), gt(grants.notAfter, now)));
  return executor
    .select({
      share: shares,
      timeZone: gates.timeZone,
      recipient: { displayName: users.displayName, deletedAt: users.deletedAt },
      grantsExpireAt: sql`${lastGrantExpiry}`.mapWith(grants.notAfter),
      withdrawal: { expiresAt: revocations.expiresAt, seq: revocations.seq },
      acknowledgedSeq: gatePolicies.acknowledgedSeq,
    })
    .from(shares)
    .innerJoin(gates, eq(gates.id, shares.gateId))
    .innerJoin(gatePolicies, eq(gatePolicies.gateId, shares.gateId))
    .leftJoin(users, eq(users.id, shares.recipientId))
    .leftJoin(
      revocations,
      and(
        eq(revocations.gateId, shares.gateId),
        eq(revocations.subjectId, shares.id),
        gt(revocations.expiresAt, now)
      )
    )
    .where(and(eq(gates.ownerId, ownerId), condition))
    .orderBy(desc(shares.createdAt), gates.createdAt, shares.id);
}

export function hasSameLink(
  a: Pick<ShareRow, 'tokenHash'>,
  b: Pick<ShareRow, 'tokenHash'>
): boolean {
  return Buffer.compare(a.tokenHash, b.tokenHash) === 0;
}

/** Until it is accepted, a link identifies the person that it is for. */
function getPersonKey({ recipientId, tokenHash }: ShareRow): string {
  return recipientId ?? Buffer.from(tokenHash).toString('hex');
}

/** Returns every editable share that the people of `shareRows` have from `ownerId`. */
export async function findSharesOfPeople(
  executor: Executor,
  ownerId: string,
  shareRows: ShareRow[],
  now: Date
): Promise<ShareDetails[]> {
  const recipientIds = shareRows.flatMap(
    ({ recipientId }) => recipientId ?? []
  );
  const tokenHashes = shareRows
    .filter(({ recipientId }) => recipientId === null)
    .map(({ tokenHash }) => tokenHash);
  const isCandidate = and(
    ne(shares.status, 'revoked'),
    or(
      isAnyOf(shares.recipientId, recipientIds),
      sql`${shares.recipientId} is null and ${shares.tokenHash} = any(${sql.param(tokenHashes)})`
    )
  );
  const candidates = await findShareDetails(
    executor,
    ownerId,
    isCandidate,
    now
  );
  return candidates.filter((details) => isShareEditable(details, now));
}

/** Returns the matching shares as their owner sees them, newest first. */
export async function findShares(
  executor: Executor,
  ownerId: string,
  condition: SQL | undefined,
  now: Date
): Promise<Share[]> {
  const detailsList = await findShareDetails(executor, ownerId, condition, now);
  const shareRows = detailsList.map(({ share }) => share);
  const detailsByPerson = Map.groupBy(
    await findSharesOfPeople(executor, ownerId, shareRows, now),
    ({ share }) => getPersonKey(share)
  );

  function listRelatedShares(share: ShareRow): RelatedShare[] {
    return (detailsByPerson.get(getPersonKey(share)) ?? [])
      .filter((other) => other.share.gateId !== share.gateId)
      .slice(0, MAX_RELATED_SHARES)
      .map((other) => ({
        id: other.share.id,
        gateId: other.share.gateId,
        isSameLink: hasSameLink(share, other.share),
        endsAt: other.share.endsAt?.toISOString() ?? null,
        grantsExpireAt: other.grantsExpireAt?.toISOString() ?? null,
      }));
  }

  return detailsList.map((details) =>
    serializeShare(details, listRelatedShares(details.share), now)
  );
}

const EXCLUDED_VALUES = Object.fromEntries(
  Object.keys(getTableColumns(shares))
    .filter((key) => key !== 'id')
    .map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`])
);

/** Overwrites any number of shares in one statement. The caller has locked them. */
export async function writeShares(
  executor: Executor,
  shareRows: ShareRow[]
): Promise<void> {
  if (shareRows.length === 0) return;
  await executor
    .insert(shares)
    .values(shareRows)
    .onConflictDoUpdate({ target: shares.id, set: EXCLUDED_VALUES });
}
