import { controllers } from '@gatepost/db';
import {
  decodeBase64Url,
  encodeBase64Url,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
} from '@gatepost/protocol';
import { eq } from 'drizzle-orm';
import { storeControllerReports } from '../events/store-controller-reports.ts';
import { createApiError } from '../core/errors.ts';
import type { HandlerRequest, HandlerResult } from '../http/route-handler.ts';
import type { ServerContext } from '../core/server-context.ts';
import {
  applyAcknowledgement,
  type AcknowledgementDependencies,
} from './acknowledgements.ts';
import {
  signTimeToken,
  verifyControllerDocument,
  type ControllerIdentity,
} from './controller-documents.ts';
import { signEventAcknowledgement, verifyEventBatch } from './event-batches.ts';
import { matchAcknowledgements } from './stored-policies.ts';

async function getControllerIdentity(
  { database }: Pick<ServerContext, 'database'>,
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
  context: Pick<ServerContext, 'clock' | 'database' | 'signer'>,
  { params, body }: HandlerRequest<'createTimeToken'>
): HandlerResult<'createTimeToken'> {
  const { controllerId } = await getControllerIdentity(context, params.id);
  const nonce = decodeBase64Url(body.nonce);
  return {
    timeToken: encodeBase64Url(signTimeToken(context, controllerId, nonce)),
  };
}

/**
 * The controller's signature is the authorisation, so a phone whose share has
 * since ended can still upload what it has read. A document that fails
 * verification is skipped, because no retry would make it valid.
 */
export async function uploadControllerReports(
  context: AcknowledgementDependencies,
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
    const [match] = await matchAcknowledgements(context.database, [
      { acknowledgement },
    ]);
    if (match) await applyAcknowledgement(context, match, 'phone');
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
