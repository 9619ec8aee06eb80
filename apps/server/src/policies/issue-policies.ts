import {
  controllers,
  gatePolicies,
  gates,
  getOnlyRow,
  isAnyOf,
  policyHashes,
  revocations,
  type Executor,
  type Transaction,
} from '@gatepost/db';
import {
  areBytesEqual,
  hashPolicy,
  POLICY_FORMAT,
  signDocument,
} from '@gatepost/protocol';
import { eq, inArray, sql } from 'drizzle-orm';
import { publishNotifications } from '../cluster/notifications.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { publishPolicyChanges } from '../push/publish-push-message.ts';
import {
  createPolicyComposer,
  type ComposedPolicy,
  type PolicySettings,
} from './compose-policy.ts';
import { recordSettingSeqs } from './setting-seqs.ts';

export type SigningDependencies = Pick<ServerContext, 'clock' | 'signer'>;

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

function findPolicySettings(
  executor: Executor,
  gateIds: string[]
): Promise<PolicySettings[]> {
  return executor
    .select({
      controllerId: gates.controllerId,
      gateId: gates.id,
      seq: controllers.revocationSeq,
      gateType: gates.type,
      relayMs: gates.relayMs,
      motorInput: gates.motorInput,
      travelTimeMs: gates.travelTimeMs,
      guestBiometric: gates.guestBiometric,
      isRemoved: sql<boolean>`${gates.removedAt} is not null`,
      capabilities: controllers.capabilities,
    })
    .from(gates)
    .innerJoin(controllers, eq(controllers.id, gates.controllerId))
    .where(isAnyOf(gates.id, gateIds));
}

async function storePolicies(
  { signer }: SigningDependencies,
  transaction: Transaction,
  composedPolicies: ComposedPolicy[]
): Promise<void> {
  const policies = composedPolicies.map(({ policy }) => policy);
  await recordSettingSeqs(transaction, policies);
  const rows = policies.map((policy) => ({
    gateId: policy.gateId,
    seq: policy.seq,
    signedPolicy: signDocument(POLICY_FORMAT, policy, signer),
  }));
  await transaction
    .insert(gatePolicies)
    .values(rows)
    .onConflictDoUpdate({
      target: gatePolicies.gateId,
      set: {
        seq: sql`excluded.seq`,
        signedPolicy: sql`excluded.signed_policy`,
      },
    });
  await transaction.insert(policyHashes).values(
    rows.map(({ gateId, seq, signedPolicy }) => ({
      gateId,
      seq,
      hash: hashPolicy(signedPolicy),
    }))
  );

  const changes = composedPolicies.flatMap((item) => item.changedRevocations);
  if (changes.length === 0) return;
  await transaction.execute(sql`
    update ${revocations} set seq = change.seq
    from json_to_recordset(${JSON.stringify(changes)})
      as change ("gateId" uuid, "subjectId" uuid, seq integer)
    where gate_id = change."gateId" and subject_id = change."subjectId"`);
}

/**
 * Signs and stores a new policy for each gate, and returns its `seq` by gate
 * id. Call it in the transaction that changed the gates or their revocations,
 * after those changes. Controllers and phones are notified on commit.
 */
export async function issuePolicies(
  context: SigningDependencies,
  transaction: Transaction,
  gateIds: string[]
): Promise<Map<string, number>> {
  if (gateIds.length === 0) return new Map();
  const now = getCurrentDate(context);
  const controllerIds = await lockControllers(transaction, gateIds);
  await transaction
    .update(controllers)
    .set({ revocationSeq: sql`${controllers.revocationSeq} + 1` })
    .where(isAnyOf(controllers.id, controllerIds));
  const settingsList = await findPolicySettings(transaction, gateIds);
  const composePolicy = await createPolicyComposer(transaction, gateIds, now);
  await storePolicies(context, transaction, settingsList.map(composePolicy));

  await publishNotifications(
    transaction,
    controllerIds.map((controllerId) => ({
      message: { type: 'policy_issued', controllerId },
    }))
  );
  await publishPolicyChanges(transaction, settingsList, now);
  return new Map(settingsList.map(({ gateId, seq }) => [gateId, seq]));
}

/** Whether a policy issued now would differ from the stored one in more than `seq`. */
export async function isPolicyOutdated(
  context: SigningDependencies,
  executor: Executor,
  { gateId, signedPolicy }: { gateId: string; signedPolicy: Uint8Array }
): Promise<boolean> {
  const now = getCurrentDate(context);
  const settings = getOnlyRow(await findPolicySettings(executor, [gateId]));
  const composePolicy = await createPolicyComposer(executor, [gateId], now);
  const { policy } = composePolicy(settings);
  return !areBytesEqual(
    signDocument(POLICY_FORMAT, policy, context.signer),
    signedPolicy
  );
}

/** Makes the controller's next policy exceed `seq`. The caller has locked it. */
export async function advancePolicySeq(
  transaction: Transaction,
  { controllerId, seq }: { controllerId: string; seq: number }
): Promise<void> {
  await transaction
    .update(controllers)
    .set({ revocationSeq: sql`greatest(${controllers.revocationSeq}, ${seq})` })
    .where(eq(controllers.id, controllerId));
}
