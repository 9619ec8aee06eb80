import type { Access, Gate, GateGrants } from '@gatepost/api-schema';
import { gates, grants, isAnyOf, type Transaction } from '@gatepost/db';
import {
  encodeBase64Url,
  GRANT_FORMAT,
  signDocument,
  type Grant,
} from '@gatepost/protocol';
import { and, eq, sql } from 'drizzle-orm';
import { createCredentials } from '../access/create-credential.ts';
import { findRecentlyEndedAccess } from '../access/ended-access.ts';
import { findGateAccess, type GateAccess } from '../access/gate-access.ts';
import { serializeGates } from '../access/serialize-gates.ts';
import { createApiError } from '../core/errors.ts';
import { getCurrentDate } from '../core/server-context.ts';
import type { Session } from '../core/sessions.ts';
import {
  findGatePolicies,
  IS_AWAITING_RESET,
} from '../policies/gate-policies.ts';
import {
  lockControllers,
  type SigningDependencies,
} from '../policies/issue-policies.ts';
import { findPlaces } from '../places/place-queries.ts';
import { findMemberGrantRefusal } from './grant-limits.ts';

function createGrants(
  { gate, policy, shares }: GateAccess,
  session: Session,
  issuedAtMs: number
): Grant[] {
  const source = { session, gate, shares, seq: policy.seq };
  return createCredentials(source, issuedAtMs).map((credential) => ({
    ...credential,
    gateId: gate.id,
    devicePublicKey: session.devicePublicKey,
    issuedAtMs,
  }));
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

async function issueGrants(
  { signer }: SigningDependencies,
  transaction: Transaction,
  session: Session,
  accessList: GateAccess[],
  now: Date
): Promise<GateGrants[]> {
  if (accessList.length === 0) return [];
  const memberRefusal = await findMemberGrantRefusal(transaction, session, now);
  const issuedGrants = accessList
    .filter(({ role }) => role === 'owner' || memberRefusal === null)
    .flatMap((access) => createGrants(access, session, now.getTime()));
  await recordGrants(transaction, issuedGrants);

  const grantsByGateId = Map.groupBy(issuedGrants, ({ gateId }) => gateId);
  const serializedGates = await serializeGates(transaction, accessList, now);
  const gateById = new Map(serializedGates.map((gate) => [gate.id, gate]));
  const policies = await findGatePolicies(
    transaction,
    isAnyOf(gates.id, [...gateById.keys()])
  );
  return policies.flatMap(({ gateName, gateType, ...policy }) => {
    const gate = gateById.get(policy.gateId);
    if (gate === undefined) return [];
    const gateGrants = grantsByGateId.get(gate.id) ?? [];
    const isLimitReached = gateGrants.length === 0;
    return {
      ...policy,
      gate,
      grants: gateGrants.map((grant) =>
        encodeBase64Url(signDocument(GRANT_FORMAT, grant, signer))
      ),
      isLimitReached,
      grantRefusal: isLimitReached ? memberRefusal : null,
    };
  });
}

/**
 * Issues the session's grants for `gateIds`, which defaults to every gate, and
 * returns all that the phone needs offline. Call it last in a transaction that
 * holds the account's lock. It locks the gates' controllers, so a transaction
 * that locks any other row must have locked those first.
 */
export async function issueAccess(
  context: SigningDependencies,
  transaction: Transaction,
  session: Session,
  gateIds?: string[]
): Promise<Access> {
  const { userId } = session;
  const now = getCurrentDate(context);

  // A revocation takes the same lock. Either it commits first and the second
  // read omits the share, or it waits and covers the grants recorded here.
  const candidates = await findGateAccess(transaction, userId, now, gateIds);
  const lockedIds = candidates.map(({ gate }) => gate.id);
  await lockControllers(transaction, lockedIds);
  const accessList = await findGateAccess(transaction, userId, now, lockedIds);

  const accessibleIds = new Set(accessList.map(({ gate }) => gate.id));
  return {
    gates: await issueGrants(context, transaction, session, accessList, now),
    inaccessibleGateIds: [...new Set(gateIds).difference(accessibleIds)],
    removedGates: await findGatePolicies(
      transaction,
      and(eq(gates.ownerId, userId), IS_AWAITING_RESET)
    ),
    endedAccess: await findRecentlyEndedAccess(transaction, userId, now),
    places: await findPlaces(transaction, userId),
    serverTime: getCurrentDate(context).toISOString(),
  };
}

/** `issueAccess` for a route that returns one gate, which must be accessible. */
export async function issueGateResponse(
  context: SigningDependencies,
  transaction: Transaction,
  session: Session,
  gateId: string,
  otherGateIds: string[] = []
): Promise<{ gate: Gate; access: Access }> {
  const gateIds = [gateId, ...otherGateIds];
  const access = await issueAccess(context, transaction, session, gateIds);
  const gate = access.gates.find((item) => item.gateId === gateId)?.gate;
  if (gate === undefined) throw createApiError('forbidden');
  return { gate, access };
}
