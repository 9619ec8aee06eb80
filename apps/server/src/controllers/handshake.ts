import { controllerConnectionSeq, controllers, isAnyOf } from '@gatepost/db';
import {
  areBytesEqual,
  CONTROLLER_ID_PATTERN,
  CONTROLLER_PROOF_FORMAT,
  decodeControllerMessage,
  decodeDocument,
  NONCE_BYTES,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
  SERVER_PROOF_FORMAT,
  signDocument,
} from '@gatepost/protocol';
import { getNodeRandomBytes } from '@gatepost/protocol/node-primitives';
import { sql } from 'drizzle-orm';
import type { WebSocket } from 'ws';
import { applyClaimReceipt } from '../claim/complete-claim.ts';
import { createBatcher } from '../cluster/batcher.ts';
import { receiveFrame } from '../cluster/socket-monitor.ts';
import type { ServerContext } from '../core/server-context.ts';
import {
  createPendingCommands,
  sendMessage,
  type ControllerConnection,
} from './controller-connection.ts';
import { verifyControllerDocument } from './controller-documents.ts';

const MAX_LOOKUPS_PER_STATEMENT = 200;

type HandshakeFailure =
  | 'missing_proof'
  | 'wrong_nonce'
  | 'wrong_server_key'
  | 'unregistered_serial'
  | 'invalid_signature';

/** Returns a function that runs the mutual authentication on a new socket. */
export function createHandshake(
  context: Pick<ServerContext, 'clock' | 'database' | 'primitives' | 'signer'>
): (socket: WebSocket) => Promise<ControllerConnection | HandshakeFailure> {
  const { database, clock, signer } = context;
  // Batched, so that a fleet that reconnects occupies one pooled connection.
  const lookUpController = createBatcher(
    { maxBatchSize: MAX_LOOKUPS_PER_STATEMENT },
    (ids: string[]) =>
      database
        .select({
          id: controllers.id,
          publicKey: controllers.publicKey,
          claimEpoch: controllers.claimEpoch,
          connectionSeq:
            sql`nextval(${controllerConnectionSeq.seqName})`.mapWith(Number),
        })
        .from(controllers)
        .where(isAnyOf(controllers.id, ids))
        .execute()
  );

  return async (socket) => {
    const serverNonce = getNodeRandomBytes(NONCE_BYTES);
    sendMessage(socket, { type: 'challenge', serverNonce });
    const frame = await receiveFrame(socket);
    const message = frame && decodeControllerMessage(frame);
    if (message?.type !== 'authenticate') return 'missing_proof';

    const proof = decodeDocument(CONTROLLER_PROOF_FORMAT, message.proof);
    if (!proof) return 'missing_proof';
    if (!areBytesEqual(proof.serverNonce, serverNonce)) return 'wrong_nonce';
    if (!areBytesEqual(proof.serverPublicKey, signer.publicKey)) {
      return 'wrong_server_key';
    }

    const { controllerId, controllerNonce } = proof;
    // A NUL character would fail the lookup of every controller in the batch.
    const rows = CONTROLLER_ID_PATTERN.test(controllerId)
      ? await lookUpController(controllerId)
      : [];
    const controller = rows.find(({ id }) => id === controllerId);
    if (!controller) return 'unregistered_serial';

    // A copy, because the driver's Buffer would retain its whole allocation pool.
    const identity = {
      controllerId,
      publicKey: new Uint8Array(controller.publicKey),
    };
    const verifiedProof = verifyControllerDocument(
      CONTROLLER_PROOF_FORMAT,
      message.proof,
      identity
    );
    const acknowledgement = verifyControllerDocument(
      POLICY_ACKNOWLEDGEMENT_FORMAT,
      message.acknowledgement,
      identity
    );
    if (!verifiedProof || !acknowledgement) return 'invalid_signature';

    if (acknowledgement.claimEpoch !== controller.claimEpoch) {
      await applyClaimReceipt(context, controllerId, message.receipt);
    }
    const serverProof = {
      controllerId,
      serverNonce,
      controllerNonce,
      timeMs: clock.getTimeMs(),
    };
    sendMessage(socket, {
      type: 'authenticated',
      proof: signDocument(SERVER_PROOF_FORMAT, serverProof, signer),
    });
    return {
      ...identity,
      socket,
      connectionNonce: controllerNonce,
      connectionSeq: controller.connectionSeq,
      pendingCommands: createPendingCommands(),
      pendingBatchCount: 0,
      acknowledgement,
      pendingRequestCount: 0,
      positionReport: null,
      policyReturn: null,
    };
  };
}
