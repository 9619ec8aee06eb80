import { gates, grants, isAnyOf, type Transaction } from '@gatepost/db';
import {
  encodeBase64Url,
  GRANT_FORMAT,
  signDocument,
  type Grant,
  type Signer,
} from '@gatepost/protocol';
import { and, eq, sql } from 'drizzle-orm';
import { runAccountTransaction, type Session } from '../core/sessions.ts';
import { lockControllers } from '../policies/issue-policies.ts';
import { findGateAccess, type GateAccess } from '../access/gate-access.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { createCredential } from './create-credential.ts';
import {
  findGatePolicies,
  IS_AWAITING_RESET,
} from '../policies/gate-policies.ts';
import { applyGrantLimits } from './grant-limits.ts';

/** One grant for the owner, or one per share for a member. */
export function createGrants(
  { gate, policy, shares }: GateAccess,
  { userId, deviceId, devicePublicKey }: Session,
  timeMs: number
): Grant[] {
  return (gate.ownerId === userId ? [null] : shares).map((share) => ({
    ...createCredential({ gate, share, deviceId, seq: policy.seq, timeMs }),
    controllerId: gate.controllerId,
    gateId: gate.id,
    userId,
    devicePublicKey,
    issuedAtMs: timeMs,
  }));
}

export function signGrant(grant: Grant, signer: Signer): string {
  return encodeBase64Url(signDocument(GRANT_FORMAT, grant, signer));
}

async function recordGrants(
  transaction: Transaction,
  issuedGrants: Grant[]
): Promise<void> {
  if (issuedGrants.length === 0) return;
  const rows = issuedGrants.map((grant) => ({
    deviceId: grant.deviceId,
    gateId: grant.gateId,
    shareId: grant.shareId,
    seq: grant.seq,
    issuedAt: new Date(grant.issuedAtMs),
    notAfter: new Date(grant.accessWindow.notAfterMs),
  }));
  await transaction
    .insert(grants)
    .values(rows)
    .onConflictDoUpdate({
      target: [grants.deviceId, grants.accessId],
      set: {
        seq: sql`excluded.seq`,
        issuedAt: sql`excluded.issued_at`,
        notAfter: sql`greatest(${grants.notAfter}, excluded.not_after)`,
      },
    });
}

export function refreshGrants(
  context: ServerContext,
  { session, body }: HandlerRequest<'refreshGrants'>
): HandlerResult<'refreshGrants'> {
  const { userId } = session;
  return runAccountTransaction(context, session, async (transaction) => {
    const now = getCurrentDate(context);
    const findAccess = (gateIds?: string[]): Promise<GateAccess[]> =>
      findGateAccess(transaction, userId, now, gateIds);

    // A revocation takes the same lock. Either it commits first and the second
    // read omits the share, or it waits and covers the grants recorded here.
    const gateIds = (await findAccess(body.gateIds)).map(({ gate }) => gate.id);
    await lockControllers(transaction, gateIds);
    const candidates = (await findAccess(gateIds)).flatMap((access) =>
      createGrants(access, session, now.getTime())
    );
    const issuedGrants = new Set(
      await applyGrantLimits(transaction, session, candidates, now)
    );
    await recordGrants(transaction, [...issuedGrants]);

    const candidatesByGateId = Map.groupBy(candidates, ({ gateId }) => gateId);
    const policies = await findGatePolicies(
      transaction,
      isAnyOf(gates.id, [...candidatesByGateId.keys()])
    );
    return {
      gates: policies.map((policy) => {
        const gateCandidates = candidatesByGateId.get(policy.gateId) ?? [];
        const signedGrants = gateCandidates
          .filter((grant) => issuedGrants.has(grant))
          .map((grant) => signGrant(grant, context.signer));
        const isLimitReached = signedGrants.length < gateCandidates.length;
        return { ...policy, grants: signedGrants, isLimitReached };
      }),
      removedGates: await findGatePolicies(
        transaction,
        and(eq(gates.ownerId, userId), IS_AWAITING_RESET)
      ),
      serverTime: getCurrentDate(context).toISOString(),
    };
  });
}
