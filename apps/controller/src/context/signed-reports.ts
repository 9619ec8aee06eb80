// The documents that a controller signs. Either transport carries them.
import {
  CLAIM_RECEIPT_FORMAT,
  EVENT_BATCH_FORMAT,
  hashPolicy,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
  signDocument,
} from '@gatepost/protocol';
import type { ControllerContext } from './controller-context.ts';
import type { Claim } from '../storage/claim-store.ts';

export function signClaimReceipt(
  { identity, claimStore, firmware }: ControllerContext,
  claim: Claim
): Uint8Array {
  return signDocument(
    CLAIM_RECEIPT_FORMAT,
    { ...claim.ticket, claimEpoch: claimStore.getClaimEpoch(), firmware },
    identity.signer
  );
}

export function signPolicyAcknowledgement(
  { identity, claimStore, wallClock, firmware }: ControllerContext,
  { policy, signedPolicy }: Claim
): Uint8Array {
  return signDocument(
    POLICY_ACKNOWLEDGEMENT_FORMAT,
    {
      controllerId: policy.controllerId,
      gateId: policy.gateId,
      claimEpoch: claimStore.getClaimEpoch(),
      seq: policy.seq,
      policyHash: hashPolicy(signedPolicy),
      firmware,
      issuedAtMs: wallClock.readTime().timeMs,
    },
    identity.signer
  );
}

/** @throws StorageError */
export function signEventBatch(
  { identity, eventLog, wallClock, controllerId }: ControllerContext,
  gateId: string,
  afterSequence: number
): { batch: Uint8Array; hasMore: boolean } {
  const { hasMore, ...page } = eventLog.readPage(gateId, afterSequence);
  const issuedAtMs = wallClock.readTime().timeMs;
  const batch = signDocument(
    EVENT_BATCH_FORMAT,
    { ...page, controllerId, gateId, afterSequence, issuedAtMs },
    identity.signer
  );
  return { batch, hasMore };
}
