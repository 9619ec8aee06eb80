import {
  areBytesEqual,
  CONTROLLER_PROOF_FORMAT,
  SERVER_PROOF_FORMAT,
  signDocument,
  verifyDocument,
  type ServerProof,
} from '@gatepost/protocol';
import {
  describeStatus,
  signAcknowledgement,
  signClaimReceipt,
  type AcknowledgementContent,
} from '../context/signed-reports.ts';
import type { Claim } from '../storage/claim-store.ts';
import { issueNonce, type IssuedNonce } from '../context/time-token.ts';
import type { SessionContext } from './session-context.ts';

export interface Handshake {
  serverNonce: Uint8Array;
  connectionNonce: IssuedNonce;
  /** The content of the acknowledgement in `authenticate`. */
  status: AcknowledgementContent;
}

export function answerChallenge(
  context: SessionContext,
  claim: Claim,
  serverNonce: Uint8Array
): Handshake {
  const connectionNonce = issueNonce(context);
  const proof = signDocument(
    CONTROLLER_PROOF_FORMAT,
    {
      controllerId: context.controllerId,
      serverNonce,
      controllerNonce: connectionNonce.nonce,
      serverPublicKey: claim.ticket.serverPublicKey,
    },
    context.identity.signer
  );
  const status = describeStatus(context, claim);
  context.sendMessage({
    type: 'authenticate',
    proof,
    receipt: signClaimReceipt(context, claim),
    acknowledgement: signAcknowledgement(context, status),
  });
  return { serverNonce, connectionNonce, status };
}

/** Returns null unless the claimed server signed both nonces of `handshake`. */
export function verifyServerProof(
  { controllerId, serverVerifier }: SessionContext,
  handshake: Handshake,
  signedProof: Uint8Array
): ServerProof | null {
  const proof = verifyDocument(
    SERVER_PROOF_FORMAT,
    signedProof,
    serverVerifier
  );
  return proof?.controllerId === controllerId &&
    areBytesEqual(proof.serverNonce, handshake.serverNonce) &&
    areBytesEqual(proof.controllerNonce, handshake.connectionNonce.nonce)
    ? proof
    : null;
}
