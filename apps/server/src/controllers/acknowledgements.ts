import {
  controllers,
  gatePolicies,
  gates,
  isAnyOf,
  policyHashes,
  type Executor,
  type Transaction,
} from '@gatepost/db';
import {
  areBytesEqual,
  hashPolicy,
  type PolicyAcknowledgement,
} from '@gatepost/protocol';
import { and, eq, exists, lt, lte, sql } from 'drizzle-orm';
import { publishPushMessages } from '../push/publish-push-message.ts';
import type { ServerContext } from '../core/server-context.ts';
import { issuePolicies, lockControllers } from '../policies/issue-policies.ts';

/**
 * Half the column's range. A compromised controller could otherwise exhaust it,
 * and every transaction that issues this gate's policy, such as a member's
 * sign-out, would fail.
 */
const MAX_REISSUE_SEQ = 2 ** 30;

interface StoredPolicy {
  gateId: string;
  controllerId: string;
  ownerId: string;
  seq: number;
  signedPolicy: Uint8Array;
  acknowledgedSeq: number;
}

function listPolicies(
  executor: Executor,
  gateIds: string[]
): Promise<StoredPolicy[]> {
  return executor
    .select({
      gateId: gates.id,
      controllerId: gates.controllerId,
      ownerId: gates.ownerId,
      seq: gatePolicies.seq,
      signedPolicy: gatePolicies.signedPolicy,
      acknowledgedSeq: gatePolicies.acknowledgedSeq,
    })
    .from(gatePolicies)
    .innerJoin(gates, eq(gates.id, gatePolicies.gateId))
    .where(isAnyOf(gatePolicies.gateId, gateIds))
    .execute();
}

/**
 * Pairs each acknowledgement with its gate's policy. A controller chooses the
 * `gateId` that it names, so an item is dropped unless the gate is its own.
 */
export async function joinStoredPolicies<
  Item extends { acknowledgement: PolicyAcknowledgement },
>(
  executor: Executor,
  items: Item[]
): Promise<(Item & { policy: StoredPolicy })[]> {
  // Copied before the query: a later acknowledgement can be ahead of its result.
  const snapshots = items.map((item) => ({ ...item }));
  const policies = await listPolicies(
    executor,
    snapshots.map(({ acknowledgement }) => acknowledgement.gateId)
  );
  const policyByGate = new Map(
    policies.map((policy) => [policy.gateId, policy])
  );
  return snapshots.flatMap((item) => {
    const { gateId, controllerId } = item.acknowledgement;
    const policy = policyByGate.get(gateId);
    return policy?.controllerId === controllerId ? [{ ...item, policy }] : [];
  });
}

/** Whether the controller holds an unknown policy that makes it refuse `policy`. */
function needsReissue(
  policy: StoredPolicy,
  { seq, policyHash }: PolicyAcknowledgement
): boolean {
  return seq === policy.seq
    ? !areBytesEqual(policyHash, hashPolicy(policy.signedPolicy))
    : seq > policy.seq;
}

async function reissuePolicy(
  context: ServerContext,
  transaction: Transaction,
  acknowledgement: PolicyAcknowledgement
): Promise<void> {
  const { controllerId, gateId, seq } = acknowledgement;
  await lockControllers(transaction, [gateId]);
  const [policy] = await listPolicies(transaction, [gateId]);
  if (!policy || !needsReissue(policy, acknowledgement)) return;
  await transaction
    .update(controllers)
    .set({ revocationSeq: sql`greatest(${controllers.revocationSeq}, ${seq})` })
    .where(eq(controllers.id, controllerId));
  await issuePolicies(context, transaction, [gateId]);
  context.logger.warn(
    { controllerId, storedSeq: policy.seq, acknowledgedSeq: seq },
    'policy reissued above an unrecognised acknowledgement'
  );
}

/**
 * Requires the hash to match: after a database restore, the same `seq` can name
 * a policy that lacks the revocations which the server stored under it.
 */
async function recordDelivery(
  transaction: Transaction,
  ownerId: string,
  { gateId, seq, policyHash }: PolicyAcknowledgement
): Promise<void> {
  const matchingHashes = transaction
    .select()
    .from(policyHashes)
    .where(
      and(
        eq(policyHashes.gateId, gateId),
        eq(policyHashes.seq, seq),
        eq(policyHashes.hash, policyHash)
      )
    );
  const { rowCount } = await transaction
    .update(gatePolicies)
    .set({ acknowledgedSeq: seq })
    .where(
      and(
        eq(gatePolicies.gateId, gateId),
        lt(gatePolicies.acknowledgedSeq, seq),
        exists(matchingHashes)
      )
    );
  if (rowCount === 0) return;
  await transaction
    .delete(policyHashes)
    .where(and(eq(policyHashes.gateId, gateId), lte(policyHashes.seq, seq)));
  await publishPushMessages(transaction, [
    { userId: ownerId, message: { type: 'shares_changed', gateId } },
  ]);
}

/** Idempotent. It runs no statement for an acknowledgement that is already stored. */
export async function applyAcknowledgement(
  context: ServerContext,
  policy: StoredPolicy,
  acknowledgement: PolicyAcknowledgement
): Promise<void> {
  const { database } = context;
  if (needsReissue(policy, acknowledgement)) {
    if (acknowledgement.seq > MAX_REISSUE_SEQ) return;
    await database.transaction((transaction) =>
      reissuePolicy(context, transaction, acknowledgement)
    );
  } else if (acknowledgement.seq > policy.acknowledgedSeq) {
    await database.transaction((transaction) =>
      recordDelivery(transaction, policy.ownerId, acknowledgement)
    );
  }
}
