import {
  controllers,
  gatePolicies,
  gates,
  type Executor,
  type GateRow,
  type Transaction,
} from '@gatepost/db';
import {
  decodeBase64Url,
  hashPolicy,
  POLICY_FORMAT,
  verifyDocument,
  type ControllerPolicy,
} from '@gatepost/protocol';
import { and, eq, lt } from 'drizzle-orm';
import { createApiError } from '../core/errors.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { runAccountTransaction } from '../core/sessions.ts';
import { issueAccess } from '../grants/issue-access.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import {
  advancePolicySeq,
  issuePolicies,
  lockControllers,
} from '../policies/issue-policies.ts';
import { findRecordedPolicies } from '../policies/policy-hashes.ts';
import { reapplyRestrictions } from './reapply-restrictions.ts';
import { lockLostSignOuts, reapplySignOuts } from './reapply-sign-outs.ts';

export type PolicyReturnDependencies = Pick<
  ServerContext,
  'clock' | 'database' | 'logger' | 'primitives' | 'signer'
>;

interface UnreconciledGate {
  gate: GateRow;
  restoredAt: Date | null;
  /** False once the controller has been claimed for another gate. */
  isCurrentGate: boolean;
}

/** Finds the policy's gate, unless this policy or a newer one was applied before. */
async function findUnreconciledGate(
  executor: Executor,
  { gateId, seq }: ControllerPolicy
): Promise<UnreconciledGate | undefined> {
  const [row] = await executor
    .select({
      gate: gates,
      restoredAt: gatePolicies.restoredAt,
      isCurrentGate: eq(gatePolicies.seq, controllers.revocationSeq).mapWith(
        Boolean
      ),
    })
    .from(gates)
    .innerJoin(gatePolicies, eq(gatePolicies.gateId, gates.id))
    .innerJoin(controllers, eq(controllers.id, gates.controllerId))
    .where(and(eq(gates.id, gateId), lt(gatePolicies.reconciledSeq, seq)));
  return row;
}

async function reconcilePolicy(
  context: PolicyReturnDependencies,
  transaction: Transaction,
  policy: ControllerPolicy,
  { gate: { ownerId }, restoredAt }: UnreconciledGate
): Promise<void> {
  const { controllerId, gateId, seq } = policy;
  const subjectIds = policy.revocations.map(({ id }) => id);
  const signOuts = await lockLostSignOuts(transaction, subjectIds, {
    ownerId,
    restoredAt,
  });
  await lockControllers(transaction, [gateId, ...signOuts.gateIds]);
  const state = await findUnreconciledGate(transaction, policy);
  if (!state) return;

  const now = getCurrentDate(context);
  await transaction
    .update(gatePolicies)
    .set({ reconciledSeq: seq })
    .where(eq(gatePolicies.gateId, gateId));
  const changedGateIds = await reapplySignOuts(transaction, signOuts, now);
  if (state.isCurrentGate) {
    await advancePolicySeq(transaction, policy);
    await reapplyRestrictions(transaction, state.gate, policy, now);
    changedGateIds.push(gateId);
  }
  await issuePolicies(context, transaction, [...new Set(changedGateIds)]);
  context.logger.warn({ controllerId, seq }, 'lost policy applied again');
}

/**
 * Applies the restrictions of a policy that this server signed and that a
 * database restore has lost. Any other policy changes nothing. Resolves with
 * the decoded policy, or with null if its signature is invalid.
 */
export async function applyReturnedPolicy(
  context: PolicyReturnDependencies,
  document: Uint8Array
): Promise<ControllerPolicy | null> {
  const { database, primitives, signer } = context;
  const verifier = primitives.createVerifier(signer.publicKey);
  const policy = verifyDocument(POLICY_FORMAT, document, verifier);
  if (policy === null) return null;

  const reference = { ...policy, policyHash: hashPolicy(document) };
  const recorded = await findRecordedPolicies(database, [reference]);
  const state = await findUnreconciledGate(database, policy);
  if (state && recorded.size === 0) {
    await database.transaction((transaction) =>
      reconcilePolicy(context, transaction, policy, state)
    );
  }
  return policy;
}

/** The server's signature is the authorisation, so any signed-in phone may call it. */
export async function returnPolicy(
  context: PolicyReturnDependencies,
  { session, body }: HandlerRequest<'returnPolicy'>
): HandlerResult<'returnPolicy'> {
  const policy = await applyReturnedPolicy(
    context,
    decodeBase64Url(body.policy)
  );
  if (policy === null) throw createApiError('invalid_signature');
  const access = await runAccountTransaction(context, session, (transaction) =>
    issueAccess(context, transaction, session, [policy.gateId])
  );
  return { access };
}
