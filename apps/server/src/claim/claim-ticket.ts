import type { NewGate } from '@gatepost/api-schema';
import {
  controllers,
  gates,
  getOnlyRow,
  pendingClaims,
  shares,
  type ControllerRow,
  type Executor,
  type GateRow,
  type PendingClaimRow,
  type Transaction,
} from '@gatepost/db';
import {
  CLAIM_TICKET_FORMAT,
  DEFAULT_TRAVEL_TIME_MS,
  encodeBase64Url,
  signDocument,
  type ClaimTicket,
  type Signer,
} from '@gatepost/protocol';
import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';
import { runAccountTransaction } from '../core/sessions.ts';
import { signClaimPolicy } from '../policies/claim-policies.ts';
import { checkTimeZone } from '../gates/time-zone.ts';
import { createApiError } from '../core/errors.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { findPlaceIdByName, getOwnedPlace } from '../places/place-queries.ts';
import { checkPlaceLimit } from '../places/places.ts';
import { getCurrentDate, type ServerContext } from '../core/server-context.ts';
import { getShareStatus } from '../share-state/share-status.ts';

type TicketDependencies = Pick<
  ServerContext,
  'clock' | 'configuration' | 'database' | 'signer'
>;

/** A controller with one account's gate and pending claim. */
interface ClaimState {
  controller: ControllerRow;
  gate: GateRow | null;
  pendingClaim: PendingClaimRow | null;
}

async function getClaimState(
  executor: Executor,
  controllerId: string,
  ownerId: string
): Promise<ClaimState> {
  const [state] = await executor
    .select({
      controller: controllers,
      gate: gates,
      pendingClaim: pendingClaims,
    })
    .from(controllers)
    .leftJoin(
      gates,
      and(
        eq(gates.controllerId, controllerId),
        eq(gates.ownerId, ownerId),
        isNull(gates.removedAt)
      )
    )
    .leftJoin(
      pendingClaims,
      and(
        eq(pendingClaims.controllerId, controllerId),
        eq(pendingClaims.ownerId, ownerId)
      )
    )
    .where(eq(controllers.id, controllerId));
  if (state === undefined) throw createApiError('controller_unregistered');
  return state;
}

/** A new place is created with the gate, so an abandoned claim leaves none. */
async function checkPlace(
  transaction: Transaction,
  ownerId: string,
  place: NewGate['place']
): Promise<Pick<PendingClaimRow, 'placeId' | 'placeName'>> {
  if ('id' in place) {
    const { id, name } = await getOwnedPlace(transaction, ownerId, place.id);
    return { placeId: id, placeName: name };
  }
  const placeId = await findPlaceIdByName(transaction, ownerId, place.name);
  if (placeId === undefined) await checkPlaceLimit(transaction, ownerId);
  return { placeId: placeId ?? null, placeName: place.name };
}

export function signClaimTicket(
  claim: Pick<ClaimTicket, 'controllerId' | 'gateId' | 'ownerId'>,
  serverUrl: string,
  signer: Signer
): string {
  const ticket = { ...claim, serverUrl, serverPublicKey: signer.publicKey };
  return encodeBase64Url(signDocument(CLAIM_TICKET_FORMAT, ticket, signer));
}

/** Returns the ids of a gate's pending and active shares that match `condition`. */
export async function findCurrentShareIds(
  executor: Executor,
  gateId: string,
  now: Date,
  condition?: SQL
): Promise<string[]> {
  const rows = await executor
    .select()
    .from(shares)
    .where(
      and(eq(shares.gateId, gateId), ne(shares.status, 'revoked'), condition)
    );
  return rows
    .filter((share) => getShareStatus(share, now) !== 'expired')
    .map(({ id }) => id);
}

async function signClaimDocuments(
  context: TicketDependencies,
  executor: Executor,
  { controller, gate }: ClaimState,
  { controllerId, gateId, ownerId, type, relayMs }: PendingClaimRow
): Promise<{ ticket: string; policy: string }> {
  const ticket = signClaimTicket(
    { controllerId, gateId, ownerId },
    context.configuration.publicUrl,
    context.signer
  );
  const policy = await signClaimPolicy(context, executor, {
    controllerId,
    gateId,
    seq: controller.revocationSeq,
    gateType: type,
    relayMs,
    guestBiometric: gate?.guestBiometric ?? false,
  });
  return { ticket, policy: encodeBase64Url(policy) };
}

export async function getController(
  context: TicketDependencies,
  { session, params }: HandlerRequest<'getController'>
): HandlerResult<'getController'> {
  const { database } = context;
  const state = await getClaimState(database, params.id, session.userId);
  const { controller, gate, pendingClaim } = state;
  const shareIds = gate
    ? await findCurrentShareIds(database, gate.id, getCurrentDate(context))
    : [];
  return {
    controller: {
      id: controller.id,
      publicKey: encodeBase64Url(controller.publicKey),
      encryptionPublicKey: encodeBase64Url(controller.encryptionPublicKey),
    },
    gateId: gate?.id ?? null,
    shareCount: shareIds.length,
    hasPendingClaim: pendingClaim !== null,
    pendingClaim:
      pendingClaim &&
      (await signClaimDocuments(context, database, state, pendingClaim)),
  };
}

/**
 * Any account gets a ticket, because only the controller knows whether its
 * reset button was pressed. A ticket changes nothing until a receipt follows.
 */
export function createClaimTicket(
  context: TicketDependencies,
  { session, params, body }: HandlerRequest<'createClaimTicket'>
): HandlerResult<'createClaimTicket'> {
  const { place, shouldKeepShares = true, ...settings } = body;
  const controllerId = params.id;
  const ownerId = session.userId;

  return runAccountTransaction(context, session, async (transaction) => {
    checkTimeZone(settings.timeZone);
    const state = await getClaimState(transaction, controllerId, ownerId);
    const { gate } = state;
    // The same id lets the owner resume, or keep the gate after a button reset.
    const gateId =
      gate?.id ?? state.pendingClaim?.gateId ?? crypto.randomUUID();
    const claim = {
      ...settings,
      ...(await checkPlace(transaction, ownerId, place)),
      gateId,
      motorInput: settings.motorInput ?? gate?.motorInput ?? 'open_only',
      travelTimeMs:
        settings.travelTimeMs ?? gate?.travelTimeMs ?? DEFAULT_TRAVEL_TIME_MS,
      shareCutoffAt: shouldKeepShares ? null : getCurrentDate(context),
    };
    const pendingClaim = await transaction
      .insert(pendingClaims)
      .values({ ...claim, ownerId, controllerId })
      .onConflictDoUpdate({
        target: [pendingClaims.ownerId, pendingClaims.controllerId],
        set: claim,
      })
      .returning()
      .then(getOnlyRow);
    return {
      gateId,
      ...(await signClaimDocuments(context, transaction, state, pendingClaim)),
    };
  });
}
