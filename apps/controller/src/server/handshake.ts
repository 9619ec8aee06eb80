import {
  areBytesEqual,
  CONTROLLER_PROOF_FORMAT,
  SERVER_PROOF_FORMAT,
  signDocument,
  verifyDocument,
  type ServerProof,
} from '@gatepost/protocol';
import {
  signClaimReceipt,
  signPolicyAcknowledgement,
} from '../context/signed-reports.ts';
import type { Claim } from '../storage/claim-store.ts';
import { issueNonce, type IssuedNonce } from '../context/time-token.ts';
import type { SessionContext } from './session-context.ts';

export interface Handshake {
  serverNonce: Uint8Array;
  connectionNonce: IssuedNonce;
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
  context.sendMessage({
    type: 'authenticate',
    proof,
    receipt: signClaimReceipt(context, claim),
    acknowledgement: signPolicyAcknowledgement(context, claim),
  });
  return { serverNonce, connectionNonce };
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
