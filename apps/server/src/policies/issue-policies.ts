import {
  controllers,
  gatePolicies,
  gates,
  isAnyOf,
  policyHashes,
  revocations,
  type Executor,
  type Transaction,
} from '@gatepost/db';
import {
  hashPolicy,
  POLICY_FORMAT,
  signDocument,
  type ControllerPolicy,
} from '@gatepost/protocol';
import { and, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import { publishNotifications } from '../cluster/notifications.ts';
import { publishGateMessages } from '../push/publish-push-message.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';

type PolicySettings = Omit<ControllerPolicy, 'revocations'>;

/**
 * Serialises grant issue, revocation and policy changes for these gates, and
 * returns their controllers' ids. Every statement that locks several
 * controllers does so in id order, which rules out a deadlock.
 */
export async function lockControllers(
  transaction: Transaction,
  gateIds: string[]
): Promise<string[]> {
  const controllerIds = transaction
    .select({ id: gates.controllerId })
    .from(gates)
    .where(isAnyOf(gates.id, gateIds));
  const rows = await transaction
    .select({ id: controllers.id })
    .from(controllers)
    .where(inArray(controllers.id, controllerIds))
    .orderBy(controllers.id)
    .for('no key update');
  return rows.map(({ id }) => id);
}

/** Returns a function that signs a policy with its gate's unexpired revocations. */
async function createPolicySigner(
  context: ServerContext,
  executor: Executor,
  gateIds: string[]
): Promise<(settings: PolicySettings) => Uint8Array> {
  const rows = await executor
    .select()
    .from(revocations)
    .where(
      and(
        isAnyOf(revocations.gateId, gateIds),
        gt(revocations.expiresAt, getCurrentDate(context))
      )
    )
    .orderBy(revocations.subjectId);
  const rowsByGate = Map.groupBy(rows, ({ gateId }) => gateId);

  return (settings) => {
    const policy = {
      ...settings,
      revocations: (rowsByGate.get(settings.gateId) ?? []).map((row) => ({
        id: row.subjectId,
        expiresAtMs: row.expiresAt.getTime(),
      })),
    };
    return signDocument(POLICY_FORMAT, policy, context.signer);
  };
}

/**
 * Signs the policy of a claim ticket. It stores nothing, because anyone can ask
 * for a ticket; completing the claim issues the gate's first stored policy.
 */
export async function signClaimPolicy(
  context: ServerContext,
  executor: Executor,
  settings: Omit<PolicySettings, 'isRemoved'>
): Promise<Uint8Array> {
  const signPolicy = await createPolicySigner(context, executor, [
    settings.gateId,
  ]);
  return signPolicy({ ...settings, isRemoved: false });
}

async function incrementSeqs(
  transaction: Transaction,
  gateIds: string[]
): Promise<PolicySettings[]> {
  const controllerIds = await lockControllers(transaction, gateIds);
  await transaction
    .update(controllers)
    .set({ revocationSeq: sql`${controllers.revocationSeq} + 1` })
    .where(isAnyOf(controllers.id, controllerIds));
  return transaction
    .select({
      controllerId: gates.controllerId,
      gateId: gates.id,
      seq: controllers.revocationSeq,
      gateType: gates.type,
      relayMs: gates.relayMs,
      guestBiometric: gates.guestBiometric,
      isRemoved: sql<boolean>`${gates.removedAt} is not null`,
    })
    .from(gates)
    .innerJoin(controllers, eq(controllers.id, gates.controllerId))
    .where(isAnyOf(gates.id, gateIds));
}

/**
 * Signs and stores a new policy for each gate, and returns its `seq` by gate
 * id. Call it in the transaction that changed the gates or their revocations,
 * after those changes. Controllers and phones are notified on commit.
 */
export async function issuePolicies(
  context: ServerContext,
  transaction: Transaction,
  gateIds: string[]
): Promise<Map<string, number>> {
  if (gateIds.length === 0) return new Map();
  const settingsList = await incrementSeqs(transaction, gateIds);
  const signPolicy = await createPolicySigner(context, transaction, gateIds);
  const policies = settingsList.map((settings) => ({
    gateId: settings.gateId,
    seq: settings.seq,
    signedPolicy: signPolicy(settings),
  }));

  await transaction
    .insert(gatePolicies)
    .values(policies)
    .onConflictDoUpdate({
      target: gatePolicies.gateId,
      set: {
        seq: sql`excluded.seq`,
        signedPolicy: sql`excluded.signed_policy`,
      },
    });
  await transaction.insert(policyHashes).values(
    policies.map(({ gateId, seq, signedPolicy }) => ({
      gateId,
      seq,
      hash: hashPolicy(signedPolicy),
    }))
  );
  await transaction
    .update(revocations)
    .set({ seq: gatePolicies.seq })
    .from(gatePolicies)
    .where(
      and(
        isAnyOf(revocations.gateId, gateIds),
        isNull(revocations.seq),
        eq(gatePolicies.gateId, revocations.gateId)
      )
    );

  await publishNotifications(
    transaction,
    settingsList.map(({ controllerId }) => ({
      message: { type: 'policy_issued', controllerId },
    }))
  );
  await publishGateMessages(
    transaction,
    policies.map(({ gateId, seq }) => ({
      type: 'policy_changed',
      gateId,
      seq,
    })),
    getCurrentDate(context)
  );
  return new Map(policies.map(({ gateId, seq }) => [gateId, seq]));
}
