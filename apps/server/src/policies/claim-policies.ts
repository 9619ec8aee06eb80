import {
  controllers,
  gatePolicies,
  gates,
  getOnlyRow,
  revocations,
  settledRevocations,
  type Executor,
  type Transaction,
} from '@gatepost/db';
import {
  DEFAULT_TRAVEL_TIME_MS,
  POLICY_FORMAT,
  signDocument,
  type ClaimReceipt,
} from '@gatepost/protocol';
import { and, eq, sql } from 'drizzle-orm';
import { getCurrentDate } from '../core/server-context.ts';
import { createPolicyComposer, type PolicySettings } from './compose-policy.ts';
import { issuePolicies, type SigningDependencies } from './issue-policies.ts';

/**
 * Signs the policy of a claim ticket. It stores nothing, because anyone can ask
 * for a ticket. It has no extension, because the capabilities arrive only with
 * the receipt.
 */
export async function signClaimPolicy(
  context: SigningDependencies,
  executor: Executor,
  settings: Omit<
    PolicySettings,
    'isRemoved' | 'capabilities' | 'motorInput' | 'travelTimeMs'
  >
): Promise<Uint8Array> {
  const composePolicy = await createPolicyComposer(
    executor,
    [settings.gateId],
    getCurrentDate(context)
  );
  const { policy } = composePolicy({
    motorInput: 'open_only',
    travelTimeMs: DEFAULT_TRAVEL_TIME_MS,
    capabilities: [],
    ...settings,
    isRemoved: false,
  });
  return signDocument(POLICY_FORMAT, policy, context.signer);
}

/** Issues the first stored policy of a claim, for a controller that was erased. */
export async function issueClaimPolicy(
  context: SigningDependencies,
  transaction: Transaction,
  { controllerId, gateId, claimEpoch, capabilities = [] }: ClaimReceipt
): Promise<void> {
  // A connection under this claim has reported a newer status than the receipt.
  await transaction
    .update(controllers)
    .set({
      capabilities,
      faults: [],
      wifi: null,
      position: null,
      statusReportedAt: null,
    })
    .where(
      and(
        eq(controllers.id, controllerId),
        sql`${controllers.connectedClaimEpoch} is distinct from ${claimEpoch}`
      )
    );
  await transaction
    .update(revocations)
    .set({ seq: null })
    .where(eq(revocations.gateId, gateId));
  await transaction
    .delete(settledRevocations)
    .where(eq(settledRevocations.gateId, gateId));
  await issuePolicies(context, transaction, [gateId]);

  // The ticket's policy has no stored hash, and must not count as a lost one.
  const { seq } = await transaction
    .update(gatePolicies)
    .set({ reconciledSeq: sql`${gatePolicies.seq} - 1` })
    .where(eq(gatePolicies.gateId, gateId))
    .returning({ seq: gatePolicies.seq })
    .then(getOnlyRow);
  if (!capabilities.includes('toggle_motor')) return;
  // The ticket's policy had every setting except a toggle motor.
  await transaction
    .update(gates)
    .set({ openSettingsSeq: seq })
    .where(and(eq(gates.id, gateId), eq(gates.motorInput, 'toggle')));
}
