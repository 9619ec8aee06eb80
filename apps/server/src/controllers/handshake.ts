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
import type { ServerContext } from '../server-context.ts';
import {
  createPendingCommands,
  sendMessage,
  type ControllerConnection,
} from './controller-connection.ts';
import { verifyControllerDocument } from './controller-documents.ts';

const MAX_LOOKUPS_PER_STATEMENT = 200;

/**
 * Returns a function that runs the mutual authentication on a new socket. It
 * resolves with null if the peer is not a registered controller.
 */
export function createHandshake(
  context: ServerContext
): (socket: WebSocket) => Promise<ControllerConnection | null> {
  const { database, clock, primitives, signer } = context;
  // Batched, so that a fleet that reconnects occupies one pooled connection.
  const lookups = createBatcher(MAX_LOOKUPS_PER_STATEMENT, (ids: string[]) =>
    database
      .select({
        id: controllers.id,
        publicKey: controllers.publicKey,
        claimEpoch: controllers.claimEpoch,
        connectionSeq: sql`nextval(${controllerConnectionSeq.seqName})`.mapWith(
          Number
        ),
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
    if (message?.type !== 'authenticate') return null;

    const proof = decodeDocument(CONTROLLER_PROOF_FORMAT, message.proof);
    const isForThisChallenge =
      proof !== null &&
      CONTROLLER_ID_PATTERN.test(proof.controllerId) &&
      areBytesEqual(proof.serverNonce, serverNonce) &&
      areBytesEqual(proof.serverPublicKey, signer.publicKey);
    if (!isForThisChallenge) return null;

    const { controllerId, controllerNonce } = proof;
    const rows = await lookups.submitItem(controllerId);
    const controller = rows.find(({ id }) => id === controllerId);
    if (!controller) return null;

    const verifier = primitives.createVerifier(controller.publicKey);
    const identity = { controllerId, verifier };
    const acknowledgement =
      verifyControllerDocument(
        CONTROLLER_PROOF_FORMAT,
        message.proof,
        identity
      ) &&
      verifyControllerDocument(
        POLICY_ACKNOWLEDGEMENT_FORMAT,
        message.acknowledgement,
        identity
      );
    if (!acknowledgement) return null;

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
      acknowledgement,
    };
  };
}
