import {
  authenticateBluetoothRequest,
  createRefusal,
  type BluetoothRequest,
  type BluetoothResponse,
} from '@gatepost/protocol';
import type { ClaimManager } from '../claim/claim-manager.ts';
import type { ControllerContext } from '../context/controller-context.ts';
import { listCapabilities } from '../context/signed-reports.ts';
import {
  applyServerTime,
  verifyTimeToken,
  type IssuedNonce,
} from '../context/time-token.ts';
import type { Claim } from '../storage/claim-store.ts';
import {
  runOpenCommand,
  runQueryCommand,
  type MemberContext,
} from './member-commands.ts';
import { listWifiNetworks, runOwnerCommand } from './owner-commands.ts';
import {
  createRenewalHandler,
  type RenewalContext,
} from './renewal-handler.ts';

/** Only a renewal is asynchronous. */
export type HandleRequest = (
  request: BluetoothRequest,
  link: { issuedNonce: IssuedNonce; mtu: number }
) => BluetoothResponse | Promise<BluetoothResponse>;

/** Authenticates each decrypted request as its command needs, and runs it. */
export function createRequestHandler(
  context: ControllerContext &
    MemberContext &
    RenewalContext & { claimManager: ClaimManager }
): HandleRequest {
  const { controllerId, claimStore, primitives, claimManager } = context;
  const handleRenewal = createRenewalHandler(context);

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

  return (request, { issuedNonce, mtu }) => {
    const { command } = request;
    const { nonce } = issuedNonce;
    if (command.type === 'get_capabilities') {
      return { type: 'capabilities', capabilities: listCapabilities(context) };
    }
    if (command.type === 'claim') return claimManager.acceptClaim(command);
    if (command.type === 'check_setup_code') {
      const refusal = claimManager.checkSetupCode(command.setupCode);
      return refusal ?? { type: 'accepted' };
    }
    if (command.type === 'scan_wifi' && command.setupCode !== null) {
      const refusal = claimManager.checkSetupCode(command.setupCode);
      return refusal ?? listWifiNetworks(context);
    }

    const claim = claimStore.getClaim();
    if (claim === null) {
      // A phone takes `not_claimed` as proof that its removal has been stored.
      const isRemovalUnstored =
        command.type === 'deliver_policy' && !claimStore.flushClaim();
      return createRefusal(
        isRemovalUnstored ? 'storage_failure' : 'not_claimed'
      );
    }
    // These two have the server's signature, so any phone may deliver them.
    if (command.type === 'deliver_policy') {
      return claimManager.acceptPolicy(claim, command.policy);
    }
    if (command.type === 'deliver_time') {
      return acceptTimeToken(claim, command.timeToken, issuedNonce);
    }

    const sender = authenticateBluetoothRequest({
      request,
      challenge: { controllerId, nonce },
      gateId: claim.ticket.gateId,
      serverVerifier: claim.serverVerifier,
      primitives,
    });
    if (command.type === 'renew_grant') {
      const grant = sender.isAuthenticated ? sender.grant : null;
      return handleRenewal(command.request, { claim, nonce, grant });
    }
    if (!sender.isAuthenticated) return createRefusal(sender.reason);

    const exchange = { claim, grant: sender.grant, issuedNonce, mtu };
    switch (command.type) {
      case 'open':
        return runOpenCommand(context, command, exchange);
      case 'get_gate_state':
      case 'get_policy':
        return runQueryCommand(context, command.type, exchange);
      default:
        return runOwnerCommand(context, command, exchange);
    }
  };
}
