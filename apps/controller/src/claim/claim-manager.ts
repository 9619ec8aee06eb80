import {
  areBytesEqual,
  createRefusal,
  MAX_OWNER_REVOCATION_COUNT,
  type BluetoothCommand,
  type BluetoothResponse,
} from '@gatepost/protocol';
import type { ControllerContext } from '../context/controller-context.ts';
import {
  describeClaim,
  signAcknowledgement,
  signClaimReceipt,
} from '../context/signed-reports.ts';
import type { Claim } from '../storage/claim-store.ts';
import { StorageError } from '../storage/record-file.ts';
import { verifyClaim, verifyPolicy } from './claim-documents.ts';
import { addOwnerRevocations, replacePolicy } from './restrictions.ts';
import { showSetupCode, type CheckSetupCode } from './setup-code.ts';

type ClaimCommand = Extract<BluetoothCommand, { type: 'claim' }>;

export type ClaimChange =
  | { type: 'claimed' | 'updated' | 'reset' }
  | { type: 'removed'; acknowledgement: Uint8Array };

/**
 * A policy, revocation or reset applies even if its write fails, but is then
 * refused with `storage_failure` instead of acknowledged.
 */
export interface ClaimManager {
  checkSetupCode: CheckSetupCode;
  acceptClaim(command: ClaimCommand): BluetoothResponse;
  /** Acknowledges the newest policy that the controller has received. */
  acceptPolicy(claim: Claim, signedPolicy: Uint8Array): BluetoothResponse;
  revokeShares(
    claim: Claim,
    revocation: { shareIds: string[]; deviceId: string }
  ): BluetoothResponse;
  resetClaim(): void;
}

function isSameClaim({ ticket }: Claim, { ticket: other }: Claim): boolean {
  return (
    ticket.gateId === other.gateId &&
    ticket.ownerId === other.ownerId &&
    areBytesEqual(ticket.serverPublicKey, other.serverPublicKey)
  );
}

export function createClaimManager(
  context: ControllerContext,
  reportChange: (change: ClaimChange) => void
): ClaimManager {
  const { claimStore, eventLog, wallClock, display, wifi } = context;
  let checkSetupCode = restartSetup();

  function restartSetup(): CheckSetupCode {
    if (claimStore.getClaim() === null) return showSetupCode(context);
    display?.showText('');
    return () => createRefusal('already_claimed');
  }

  function eraseClaim(): void {
    claimStore.eraseClaim();
    checkSetupCode = restartSetup();
  }

  function acknowledgeClaim(claim: Claim): BluetoothResponse {
    if (!claimStore.flushClaim()) return createRefusal('storage_failure');
    const content = describeClaim(context, claim);
    const acknowledgement = signAcknowledgement(context, content);
    return { type: 'policy_acknowledged', acknowledgement };
  }

  function updateClaim(claim: Claim): BluetoothResponse {
    claimStore.updateClaim(claim);
    const response = acknowledgeClaim(claim);
    reportChange({ type: 'updated' });
    return response;
  }

  function removeClaim(claim: Claim): BluetoothResponse {
    // The acknowledgement names the `claimEpoch` from before the erasure.
    const content = describeClaim(context, claim);
    eraseClaim();
    if (!claimStore.flushClaim()) {
      reportChange({ type: 'reset' });
      return createRefusal('storage_failure');
    }
    const acknowledgement = signAcknowledgement(context, content);
    reportChange({ type: 'removed', acknowledgement });
    return { type: 'policy_acknowledged', acknowledgement };
  }

  function acceptPolicy(
    claim: Claim,
    signedPolicy: Uint8Array
  ): BluetoothResponse {
    const policy = verifyPolicy(claim, signedPolicy);
    if (typeof policy === 'string') return createRefusal(policy);
    if (policy.seq <= claim.policy.seq) return acknowledgeClaim(claim);
    const { timeMs } = wallClock.readTime();
    const nextClaim = replacePolicy(claim, { policy, signedPolicy }, timeMs);
    return policy.isRemoved ? removeClaim(nextClaim) : updateClaim(nextClaim);
  }

  function startClaim(command: ClaimCommand): BluetoothResponse {
    const refusal = checkSetupCode(command.setupCode);
    if (refusal) return refusal;
    const claim = verifyClaim(context, command);
    if (typeof claim === 'string') return createRefusal(claim);

    // Whoever runs another server must not receive a previous owner's events.
    if (claimStore.isDifferentServer(claim.ticket.serverPublicKey)) {
      eventLog.deleteAllEntries();
    }
    try {
      claimStore.saveClaim(claim);
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      return createRefusal('storage_failure');
    }
    checkSetupCode = restartSetup();
    reportChange({ type: 'claimed' });
    if (command.wifi) wifi.joinNetwork(command.wifi);
    return { type: 'claimed', receipt: signClaimReceipt(context, claim) };
  }

  /** Answers an owner whose phone lost the first response. */
  function resumeClaim(claim: Claim, command: ClaimCommand): BluetoothResponse {
    const repeatedClaim = verifyClaim(context, command);
    if (
      typeof repeatedClaim === 'string' ||
      !isSameClaim(claim, repeatedClaim)
    ) {
      return createRefusal('already_claimed');
    }
    acceptPolicy(claim, command.policy);
    // A ticket cannot be revoked, so it must not replace a working network.
    if (command.wifi && wifi.getReport().network?.state !== 'connected') {
      wifi.joinNetwork(command.wifi);
    }
    return { type: 'claimed', receipt: signClaimReceipt(context, claim) };
  }

  return {
    checkSetupCode: (setupCode) => checkSetupCode(setupCode),
    acceptPolicy,

    resetClaim() {
      eraseClaim();
      reportChange({ type: 'reset' });
    },

    revokeShares(claim, revocation) {
      const { timeMs } = wallClock.readTime();
      const nextClaim = addOwnerRevocations(claim, revocation, timeMs);
      return nextClaim.ownerRevocations.length > MAX_OWNER_REVOCATION_COUNT
        ? createRefusal('limit_reached')
        : updateClaim(nextClaim);
    },

    acceptClaim(command) {
      const claim = claimStore.getClaim();
      return claim ? resumeClaim(claim, command) : startClaim(command);
    },
  };
}
