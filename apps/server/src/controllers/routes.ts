import { controllers } from '@gatepost/db';
import {
  decodeBase64Url,
  encodeBase64Url,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
  type PolicyAcknowledgement,
} from '@gatepost/protocol';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import { storeControllerReports } from '../events/store-controller-reports.ts';
import { createApiError } from '../core/errors.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import type { ServerContext } from '../core/server-context.ts';
import {
  applyAcknowledgement,
  joinStoredPolicies,
} from './acknowledgements.ts';
import {
  sanitizeFirmware,
  signTimeToken,
  verifyControllerDocument,
  type ControllerIdentity,
} from './controller-documents.ts';
import { signEventAcknowledgement, verifyEventBatch } from './event-batches.ts';

async function getControllerIdentity(
  { database }: ServerContext,
  controllerId: string
): Promise<ControllerIdentity> {
  const [controller] = await database
    .select({ controllerId: controllers.id, publicKey: controllers.publicKey })
    .from(controllers)
    .where(eq(controllers.id, controllerId));
  if (!controller) throw createApiError('controller_unregistered');
  return controller;
}

/** Needs no access to the gate: a token can only set the correct time. */
export async function createTimeToken(
  context: ServerContext,
  { params, body }: HandlerRequest<'createTimeToken'>
): HandlerResult<'createTimeToken'> {
  const { controllerId } = await getControllerIdentity(context, params.id);
  const nonce = decodeBase64Url(body.nonce);
  return {
    timeToken: encodeBase64Url(signTimeToken(context, controllerId, nonce)),
  };
}

async function storeCarriedAcknowledgement(
  context: ServerContext,
  acknowledgement: PolicyAcknowledgement
): Promise<void> {
  const { database, clock } = context;
  const { controllerId, issuedAtMs, firmware } = acknowledgement;
  const [entry] = await joinStoredPolicies(database, [{ acknowledgement }]);
  if (!entry) return;
  await applyAcknowledgement(context, entry.policy, acknowledgement);

  // The signed time, so that a late upload or a replay does not advance it.
  const lastSeenAt = new Date(Math.min(issuedAtMs, clock.getTimeMs()));
  await database
    .update(controllers)
    .set({ lastSeenAt, firmware: sanitizeFirmware(firmware) })
    .where(
      and(
        eq(controllers.id, controllerId),
        or(
          isNull(controllers.lastSeenAt),
          lte(controllers.lastSeenAt, lastSeenAt)
        )
      )
    );
}

/**
 * The controller's signature is the authorisation, so a phone whose share has
 * since ended can still upload what it carried. A document that fails
 * verification is skipped, because no retry would make it valid.
 */
export async function uploadControllerReports(
  context: ServerContext,
  { params, body }: HandlerRequest<'uploadControllerReports'>
): HandlerResult<'uploadControllerReports'> {
  const identity = await getControllerIdentity(context, params.id);
  const acknowledgement =
    body.acknowledgement !== undefined &&
    verifyControllerDocument(
      POLICY_ACKNOWLEDGEMENT_FORMAT,
      decodeBase64Url(body.acknowledgement),
      identity
    );
  if (acknowledgement) {
    await storeCarriedAcknowledgement(context, acknowledgement);
  }

  const batches = body.eventBatches.flatMap(
    (text) => verifyEventBatch(decodeBase64Url(text), identity) ?? []
  );
  if (batches.length > 0) await storeControllerReports(context, batches);
  return {
    eventAcknowledgements: batches.map((batch) =>
      encodeBase64Url(signEventAcknowledgement(context, batch))
    ),
  };
}
