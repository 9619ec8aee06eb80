import {
  gates,
  isAnyOf,
  revocations,
  shares,
  type GateRow,
  type Transaction,
} from '@gatepost/db';
import type { ControllerPolicy } from '@gatepost/protocol';
import { and, eq, ne, sql } from 'drizzle-orm';
import { retireGates } from '../gates/remove-gate.ts';
import { publishGateChange } from '../gates/update-gate.ts';
import { narrowGrants } from '../policies/revoke-grants.ts';
import { publishPushMessages } from '../push/publish-push-message.ts';
import { revokeShares } from '../shares/revoke-shares.ts';
import { intersectLimits } from './intersect-limits.ts';

async function reapplyRevocations(
  transaction: Transaction,
  { gateId, revocations: entries }: ControllerPolicy,
  now: Date
): Promise<void> {
  if (entries.length === 0) return;
  const subjectIds = entries.map(({ id }) => id);
  await revokeShares(transaction, subjectIds, now);
  // The backup may lack a subject, and the controller may lack this policy.
  await transaction
    .insert(revocations)
    .values(
      entries.map(({ id, expiresAtMs }) => ({
        gateId,
        subjectId: id,
        expiresAt: new Date(expiresAtMs),
      }))
    )
    .onConflictDoUpdate({
      target: [revocations.gateId, revocations.subjectId],
      set: {
        expiresAt: sql`greatest(${revocations.expiresAt}, excluded.expires_at)`,
      },
    });
}

/** A share whose stored and narrowed limits have nothing in common is revoked. */
async function reapplyNarrowings(
  transaction: Transaction,
  { narrowings = [] }: ControllerPolicy,
  now: Date
): Promise<void> {
  const narrowingById = new Map(narrowings.map((item) => [item.shareId, item]));
  const shareIds = [...narrowingById.keys()];
  const rows = await transaction
    .select()
    .from(shares)
    .where(and(isAnyOf(shares.id, shareIds), ne(shares.status, 'revoked')));
  const disjointIds: string[] = [];
  for (const share of rows) {
    const narrowing = narrowingById.get(share.id);
    const limits = narrowing && intersectLimits(share, narrowing);
    if (!limits) disjointIds.push(share.id);
    else {
      await transaction
        .update(shares)
        .set({ ...limits, limitsChangedAt: now })
        .where(eq(shares.id, share.id));
    }
  }
  await narrowGrants(transaction, shareIds, now);
  await revokeShares(transaction, disjointIds, now);
}

/** Applies those parts of `policy` that reduce access, and no others. */
export async function reapplyRestrictions(
  transaction: Transaction,
  gate: GateRow,
  policy: ControllerPolicy,
  now: Date
): Promise<void> {
  await reapplyRevocations(transaction, policy, now);
  await reapplyNarrowings(transaction, policy, now);
  if (policy.isRemoved) await retireGates(transaction, [gate.id], now);
  if (policy.guestBiometric && !gate.guestBiometric) {
    await transaction
      .update(gates)
      .set({ guestBiometric: true })
      .where(eq(gates.id, gate.id));
  }
  await publishGateChange(transaction, gate, now);
  await publishPushMessages(transaction, [
    {
      userId: gate.ownerId,
      message: { type: 'shares_changed', gateId: gate.id },
    },
  ]);
}
