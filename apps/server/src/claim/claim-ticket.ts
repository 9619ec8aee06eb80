import type { NewGate } from '@gatepost/api-schema';
import {
  controllers,
  gates,
  pendingClaims,
  type ControllerRow,
  type Executor,
  type GateRow,
  type PendingClaimRow,
  type Transaction,
} from '@gatepost/db';
import {
  CLAIM_TICKET_FORMAT,
  encodeBase64Url,
  signDocument,
  type ClaimTicket,
  type Signer,
} from '@gatepost/protocol';
import { and, eq, isNull } from 'drizzle-orm';
import { runAccountTransaction } from '../core/sessions.ts';
import { signClaimPolicy } from '../policies/issue-policies.ts';
import { checkTimeZone } from '../gates/time-zone.ts';
import { createApiError } from '../core/errors.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import { findPlaceIdByName, getOwnedPlace } from '../places/place-queries.ts';
import { checkPlaceLimit } from '../places/places.ts';
import type { ServerContext } from '../core/server-context.ts';

/** A controller as one account sees it: other accounts' claims are left out. */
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

export async function getController(
  { database }: ServerContext,
  { session, params }: HandlerRequest<'getController'>
): HandlerResult<'getController'> {
  const { controller, gate, pendingClaim } = await getClaimState(
    database,
    params.id,
    session.userId
  );
  return {
    controller: {
      id: controller.id,
      publicKey: encodeBase64Url(controller.publicKey),
      encryptionPublicKey: encodeBase64Url(controller.encryptionPublicKey),
    },
    gateId: gate?.id ?? null,
    hasPendingClaim: pendingClaim !== null,
  };
}

/**
 * Any account gets a ticket, because only the controller knows whether its
 * reset button was pressed. A ticket changes nothing until a receipt follows.
 */
export function createClaimTicket(
  context: ServerContext,
  { session, params, body }: HandlerRequest<'createClaimTicket'>
): HandlerResult<'createClaimTicket'> {
  const { configuration, signer } = context;
  const { place, ...settings } = body;
  const controllerId = params.id;
  const ownerId = session.userId;

  return runAccountTransaction(context, session, async (transaction) => {
    checkTimeZone(settings.timeZone);
    const state = await getClaimState(transaction, controllerId, ownerId);
    // The same id lets the owner resume, or keep the gate after a button reset.
    const gateId =
      state.gate?.id ?? state.pendingClaim?.gateId ?? crypto.randomUUID();
    const claim = {
      ...settings,
      ...(await checkPlace(transaction, ownerId, place)),
      gateId,
    };
    await transaction
      .insert(pendingClaims)
      .values({ ...claim, ownerId, controllerId })
      .onConflictDoUpdate({
        target: [pendingClaims.ownerId, pendingClaims.controllerId],
        set: claim,
      });

    const ticket = signClaimTicket(
      { controllerId, gateId, ownerId },
      configuration.publicUrl,
      signer
    );
    const policy = await signClaimPolicy(context, transaction, {
      controllerId,
      gateId,
      seq: state.controller.revocationSeq,
      gateType: settings.type,
      relayMs: settings.relayMs,
      guestBiometric: state.gate?.guestBiometric ?? false,
    });
    return { gateId, ticket, policy: encodeBase64Url(policy) };
  });
}
