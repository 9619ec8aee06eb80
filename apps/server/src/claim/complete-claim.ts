import {
  controllers,
  gates,
  pendingClaims,
  shares,
  type PendingClaimRow,
  type Transaction,
} from '@gatepost/db';
import {
  areBytesEqual,
  CLAIM_RECEIPT_FORMAT,
  decodeBase64Url,
  decodeDocument,
  verifyDocument,
  type ClaimReceipt,
} from '@gatepost/protocol';
import { and, eq, isNull, lte } from 'drizzle-orm';
import { lockAccount, runAccountTransaction } from '../core/sessions.ts';
import { issuePolicies } from '../policies/issue-policies.ts';
import { issueClaimPolicy } from '../policies/claim-policies.ts';
import { issueGateResponse } from '../grants/issue-access.ts';
import { revokeShares } from '../shares/revoke-shares.ts';
import { retireGates } from '../gates/remove-gate.ts';
import { publishGateChange } from '../gates/update-gate.ts';
import { createApiError } from '../core/errors.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { findPlaceIdByName, insertPlace } from '../places/place-queries.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { findCurrentShareIds } from './claim-ticket.ts';

export type ClaimDependencies = Pick<
  ServerContext,
  'clock' | 'database' | 'primitives' | 'signer'
>;

export type ClaimOutcome =
  { status: 'claimed'; gateId: string } | { status: 'invalid' | 'superseded' };

/** Creates the gate, or updates it when its owner has claimed it again. */
async function saveGate(
  context: ClaimDependencies,
  transaction: Transaction,
  claim: PendingClaimRow,
  receipt: ClaimReceipt
): Promise<void> {
  const { gateId: id, ownerId, placeName, shareCutoffAt, ...settings } = claim;
  const now = getCurrentDate(context);
  const placeId =
    claim.placeId ??
    (await findPlaceIdByName(transaction, ownerId, placeName)) ??
    (await insertPlace(transaction, ownerId, placeName));
  await transaction
    .insert(gates)
    .values({ ...settings, placeId, id, ownerId, createdAt: now })
    .onConflictDoUpdate({ target: gates.id, set: { ...settings, placeId } });
  await transaction
    .update(controllers)
    .set({ claimedBy: ownerId, lastSeenAt: now })
    .where(eq(controllers.id, claim.controllerId));
  if (shareCutoffAt !== null) {
    const isCovered = lte(shares.createdAt, shareCutoffAt);
    const shareIds = await findCurrentShareIds(transaction, id, now, isCovered);
    await revokeShares(transaction, shareIds, now);
  }
  await publishGateChange(transaction, { id, ownerId }, now);
  await issueClaimPolicy(context, transaction, receipt);
}

async function takePendingClaim(
  transaction: Transaction,
  { controllerId, gateId, ownerId }: ClaimReceipt
): Promise<PendingClaimRow | undefined> {
  const [claim] = await transaction
    .delete(pendingClaims)
    .where(
      and(
        eq(pendingClaims.ownerId, ownerId),
        eq(pendingClaims.controllerId, controllerId),
        eq(pendingClaims.gateId, gateId)
      )
    )
    .returning();
  return claim;
}

async function applyVerifiedReceipt(
  context: ClaimDependencies,
  transaction: Transaction,
  receipt: ClaimReceipt,
  knownEpoch: number
): Promise<ClaimOutcome> {
  const { controllerId, gateId, claimEpoch, firmware } = receipt;
  if (claimEpoch < knownEpoch) return { status: 'superseded' };

  const [gate] = await transaction
    .select()
    .from(gates)
    .where(and(eq(gates.controllerId, controllerId), isNull(gates.removedAt)));
  const isSameGate = gate?.id === gateId && gate.ownerId === receipt.ownerId;
  if (gate !== undefined && !isSameGate) {
    // Only a reset, which increments the epoch, ends another claim.
    if (claimEpoch === knownEpoch) return { status: 'superseded' };
    await retireGates(transaction, [gate.id], getCurrentDate(context));
    await issuePolicies(context, transaction, [gate.id]);
  }
  if (claimEpoch > knownEpoch) {
    await transaction
      .update(controllers)
      .set({ claimEpoch, firmware })
      .where(eq(controllers.id, controllerId));
  }

  // A removed gate has no pending claim, so its old receipt cannot restore it.
  const claim = await takePendingClaim(transaction, receipt);
  if (claim !== undefined) await saveGate(context, transaction, claim, receipt);
  return claim !== undefined || isSameGate
    ? { status: 'claimed', gateId }
    : { status: 'superseded' };
}

/** Idempotent: the owner's phone and the controller both deliver the receipt. */
export async function applyClaimReceipt(
  context: ClaimDependencies,
  controllerId: string,
  signedReceipt: Uint8Array
): Promise<ClaimOutcome> {
  const { database, primitives, signer } = context;
  const receipt = decodeDocument(CLAIM_RECEIPT_FORMAT, signedReceipt);
  if (
    receipt?.controllerId !== controllerId ||
    !areBytesEqual(receipt.serverPublicKey, signer.publicKey)
  ) {
    return { status: 'invalid' };
  }

  return database.transaction(async (transaction) => {
    await lockAccount(transaction, receipt.ownerId);
    const [controller] = await transaction
      .select()
      .from(controllers)
      .where(eq(controllers.id, controllerId))
      .for('no key update');
    if (controller === undefined) return { status: 'invalid' };
    const verifier = primitives.createVerifier(controller.publicKey);
    if (!verifyDocument(CLAIM_RECEIPT_FORMAT, signedReceipt, verifier)) {
      return { status: 'invalid' };
    }
    const knownEpoch = controller.claimEpoch ?? -1;
    return applyVerifiedReceipt(context, transaction, receipt, knownEpoch);
  });
}

export async function completeClaim(
  context: ClaimDependencies,
  { session, params, body }: HandlerRequest<'completeClaim'>
): HandlerResult<'completeClaim'> {
  const signedReceipt = decodeBase64Url(body.receipt);
  const receipt = decodeDocument(CLAIM_RECEIPT_FORMAT, signedReceipt);
  if (receipt !== null && receipt.ownerId !== session.userId) {
    throw createApiError('forbidden');
  }
  const outcome = await applyClaimReceipt(context, params.id, signedReceipt);
  if (outcome.status !== 'claimed') {
    throw createApiError(
      outcome.status === 'invalid' ? 'invalid_signature' : 'claim_superseded'
    );
  }
  return runAccountTransaction(context, session, (transaction) =>
    issueGateResponse(context, transaction, session, outcome.gateId)
  );
}
