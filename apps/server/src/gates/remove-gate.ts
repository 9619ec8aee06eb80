import {
  controllers,
  gates,
  getOnlyRow,
  isAnyOf,
  pendingClaims,
  shares,
  type Transaction,
} from '@gatepost/db';
import { and, eq, isNull } from 'drizzle-orm';
import { runAccountTransaction } from '../core/sessions.ts';
import { issuePolicies, lockControllers } from '../policies/issue-policies.ts';
import { findGatePolicies } from '../policies/gate-policies.ts';
import { requireOwnership } from '../access/gate-access.ts';
import { issueAccess } from '../grants/issue-access.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { publishPushMessages } from '../push/publish-push-message.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { markSharesRevoked } from '../shares/revoke-shares.ts';

/**
 * Marks gates as removed and revokes their shares. Returns the ids of those not
 * removed before, which need a new policy. The caller has locked the controllers.
 */
export async function retireGates(
  transaction: Transaction,
  gateIds: string[],
  now: Date
): Promise<string[]> {
  const retiredGates = await transaction
    .update(gates)
    .set({ removedAt: now, placeId: null })
    .where(and(isAnyOf(gates.id, gateIds), isNull(gates.removedAt)))
    .returning();
  if (retiredGates.length === 0) return [];

  const retiredIds = retiredGates.map(({ id }) => id);
  const controllerIds = retiredGates.map(({ controllerId }) => controllerId);
  await transaction
    .update(controllers)
    .set({ claimedBy: null })
    .where(isAnyOf(controllers.id, controllerIds));
  // The next claim of the controller must get a new gate id.
  await transaction
    .delete(pendingClaims)
    .where(isAnyOf(pendingClaims.gateId, retiredIds));
  await markSharesRevoked(
    transaction,
    isAnyOf(shares.gateId, retiredIds),
    now,
    'gate_removed'
  );
  await publishPushMessages(
    transaction,
    [...new Set(retiredGates.map(({ ownerId }) => ownerId))].map((userId) => ({
      userId,
      message: { type: 'gates_changed' },
    }))
  );
  return retiredIds;
}

export function removeGate(
  context: Pick<ServerContext, 'clock' | 'database' | 'signer'>,
  { session, params }: HandlerRequest<'removeGate'>
): HandlerResult<'removeGate'> {
  const gateIds = [params.id];
  return runAccountTransaction(context, session, async (transaction) => {
    // A gate that is already removed passes, so a repeated request succeeds.
    await requireOwnership(transaction, session.userId, gateIds);
    await lockControllers(transaction, gateIds);
    const now = getCurrentDate(context);
    const retiredIds = await retireGates(transaction, gateIds, now);
    await issuePolicies(context, transaction, retiredIds);
    return {
      removedGate: getOnlyRow(
        await findGatePolicies(transaction, eq(gates.id, params.id))
      ),
      access: await issueAccess(context, transaction, session, gateIds),
    };
  });
}
