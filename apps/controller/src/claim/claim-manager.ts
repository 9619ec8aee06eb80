import {
  areBytesEqual,
  createRefusal,
  type BluetoothCommand,
  type BluetoothResponse,
} from '@gatepost/protocol';
import type { ControllerContext } from '../context/controller-context.ts';
import {
  signClaimReceipt,
  signPolicyAcknowledgement,
} from '../context/signed-reports.ts';
import type { Claim } from '../storage/claim-store.ts';
import {
  replacePolicy,
  verifyClaim,
  verifyPolicy,
  type DocumentFault,
} from './claim-documents.ts';
import { showSetupCode, type CheckSetupCode } from './setup-code.ts';

type ClaimCommand = Extract<BluetoothCommand, { type: 'claim' }>;

/** Reported after the change is stored. */
export type ClaimChange =
  | { type: 'claimed' | 'reset' }
  | { type: 'policy_changed' | 'removed'; acknowledgement: Uint8Array };

export interface PolicyResult {
  status: 'applied' | 'not_newer' | DocumentFault;
  /** Acknowledges the newest policy that the controller has received. */
  acknowledgement: Uint8Array;
}

/** A method that changes the claim throws `StorageError` if the write fails. */
export interface ClaimManager {
  checkSetupCode: CheckSetupCode;
  acceptClaim(command: ClaimCommand): BluetoothResponse;
  acceptPolicy(claim: Claim, signedPolicy: Uint8Array): PolicyResult;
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
    display.showText('');
    return () => createRefusal('already_claimed');
  }

  function eraseClaim(change: ClaimChange): void {
    claimStore.eraseClaim();
    checkSetupCode = restartSetup();
    reportChange(change);
  }

  function acceptPolicy(claim: Claim, signedPolicy: Uint8Array): PolicyResult {
    const policy = verifyPolicy(claim, signedPolicy);
    if (typeof policy === 'string' || policy.seq <= claim.policy.seq) {
      return {
        status: typeof policy === 'string' ? policy : 'not_newer',
        acknowledgement: signPolicyAcknowledgement(context, claim),
      };
    }
    const { timeMs } = wallClock.readTime();
    const nextClaim = replacePolicy(claim, { policy, signedPolicy }, timeMs);
    const acknowledgement = signPolicyAcknowledgement(context, nextClaim);
    if (policy.isRemoved) {
      eraseClaim({ type: 'removed', acknowledgement });
    } else {
      claimStore.saveClaim(nextClaim);
      reportChange({ type: 'policy_changed', acknowledgement });
    }
    return { status: 'applied', acknowledgement };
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
    claimStore.saveClaim(claim);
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
    if (command.wifi && wifi.getState() !== 'connected') {
      wifi.joinNetwork(command.wifi);
    }
    return { type: 'claimed', receipt: signClaimReceipt(context, claim) };
  }

  return {
    checkSetupCode: (setupCode) => checkSetupCode(setupCode),
    acceptPolicy,
    resetClaim: () => eraseClaim({ type: 'reset' }),

    acceptClaim(command) {
      const claim = claimStore.getClaim();
      return claim ? resumeClaim(claim, command) : startClaim(command);
    },
  };
}
