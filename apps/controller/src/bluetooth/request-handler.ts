import {
  authenticateBluetoothRequest,
  createRefusal,
  NONCE_LIFETIME_MS,
  type BluetoothRequest,
  type BluetoothResponse,
} from '@gatepost/protocol';
import type { ClaimManager } from '../claim/claim-manager.ts';
import type { ControllerContext } from '../context/controller-context.ts';
import type { HandleOpen } from '../opens/open-handler.ts';
import type { Claim } from '../storage/claim-store.ts';
import { StorageError } from '../storage/record-file.ts';
import {
  applyServerTime,
  getNonceAgeMs,
  verifyTimeToken,
  type IssuedNonce,
} from '../context/time-token.ts';
import { runOwnerCommand } from './owner-commands.ts';

export type HandleRequest = (
  request: BluetoothRequest,
  issuedNonce: IssuedNonce
) => BluetoothResponse;

/** Authenticates each decrypted request as its command needs, and runs it. */
export function createRequestHandler(
  context: ControllerContext,
  handlers: { claimManager: ClaimManager; handleOpen: HandleOpen }
): HandleRequest {
  const { controllerId, claimStore, primitives, logger } = context;
  const { claimManager, handleOpen } = handlers;

  function acceptTimeToken(
    { serverVerifier }: Claim,
    timeToken: Uint8Array,
    issuedNonce: IssuedNonce
  ): BluetoothResponse {
    const timeMs = verifyTimeToken(context, {
      timeToken,
      nonce: issuedNonce.nonce,
      serverVerifier,
    });
    if (timeMs === null) return createRefusal('invalid_document');
    return applyServerTime(context, timeMs, issuedNonce)
      ? { type: 'accepted' }
      : createRefusal('nonce_expired');
  }

  function acceptPolicy(claim: Claim, policy: Uint8Array): BluetoothResponse {
    const { status, acknowledgement } = claimManager.acceptPolicy(
      claim,
      policy
    );
    return status === 'applied' || status === 'not_newer'
      ? { type: 'policy_acknowledged', acknowledgement }
      : createRefusal(status);
  }

  function dispatchRequest(
    request: BluetoothRequest,
    issuedNonce: IssuedNonce
  ): BluetoothResponse {
    const { command } = request;
    if (command.type === 'claim') return claimManager.acceptClaim(command);
    if (command.type === 'check_setup_code') {
      const refusal = claimManager.checkSetupCode(command.setupCode);
      return refusal ?? { type: 'accepted' };
    }

    const claim = claimStore.getClaim();
    if (claim === null) return createRefusal('not_claimed');
    // These two carry the server's signature, so any phone may deliver them.
    if (command.type === 'deliver_policy') {
      return acceptPolicy(claim, command.policy);
    }
    if (command.type === 'deliver_time') {
      return acceptTimeToken(claim, command.timeToken, issuedNonce);
    }

    const sender = authenticateBluetoothRequest({
      request,
      challenge: { controllerId, nonce: issuedNonce.nonce },
      gateId: claim.ticket.gateId,
      serverVerifier: claim.serverVerifier,
      primitives,
    });
    if (!sender.isAuthenticated) return createRefusal(sender.reason);

    if (command.type !== 'open') {
      return runOwnerCommand(context, claim, sender.grant, command);
    }
    if (getNonceAgeMs(context, issuedNonce) >= NONCE_LIFETIME_MS) {
      return createRefusal('nonce_expired');
    }
    return handleOpen(claim, {
      ...command,
      credential: sender.grant,
      deadlineMs: issuedNonce.issuedAtMs + command.deadlineOffsetMs,
    });
  }

  return (request, issuedNonce) => {
    try {
      return dispatchRequest(request, issuedNonce);
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      const command = request.command.type;
      logger.error({ err: error, command }, 'command could not be stored');
      return createRefusal('storage_failure');
    }
  };
}
