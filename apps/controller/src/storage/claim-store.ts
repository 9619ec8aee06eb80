import {
  CLAIM_TICKET_FORMAT,
  decodeBase64Url,
  decodeDocument,
  encodeBase64Url,
  MINUTE_MS,
  POLICY_FORMAT,
  type ClaimTicket,
  type ControllerPolicy,
  type CryptoPrimitives,
  type Narrowing,
  type OwnerRevocation,
  type Revocation,
  type Verifier,
} from '@gatepost/protocol';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import { openMirroredFile } from './mirrored-file.ts';
import { StorageError } from './record-file.ts';
import type { StorageMonitor } from './storage-monitor.ts';

export interface Claim {
  signedTicket: Uint8Array;
  ticket: ClaimTicket;
  serverVerifier: Verifier;
  signedPolicy: Uint8Array;
  policy: ControllerPolicy;
  /** Revocations of earlier policies that `policy` omits. */
  retainedRevocations: Revocation[];
  /** Narrowings of earlier policies that `policy` omits. */
  retainedNarrowings: Narrowing[];
  /** Revocations from the owner's phones that no policy covers yet. */
  ownerRevocations: OwnerRevocation[];
}

export interface ClaimStore {
  getClaim(): Claim | null;
  /** The latest claim that was written. It lags while writes fail. */
  getStoredClaim(): Claim | null;
  getClaimEpoch(): number;
  /** False only if the latest claim, even an erased one, named this server. */
  isDifferentServer(serverPublicKey: Uint8Array): boolean;
  /** @throws StorageError If a write fails. The state is then unchanged. */
  saveClaim(claim: Claim): void;
  /** Applies in memory even if a write fails. */
  updateClaim(claim: Claim): void;
  /** Increments `claimEpoch`. Applies in memory even if a write fails. */
  eraseClaim(): void;
  /** Repeats a failed write. Returns whether both files hold the state. */
  flushClaim(): boolean;
}

/** Documents and keys are base64url. */
interface ClaimRecord {
  claimEpoch: number;
  lastServerPublicKey: string | null;
  claim: EncodedClaim | null;
}

interface EncodedClaim {
  ticket: string;
  policy: string;
  retainedRevocations: Revocation[];
  retainedNarrowings?: Narrowing[];
  ownerRevocations?: OwnerRevocation[];
}

export const CLAIM_FILE_NAME = 'claim';

function encodeClaim(claim: Claim): Omit<ClaimRecord, 'claimEpoch'> {
  return {
    lastServerPublicKey: encodeBase64Url(claim.ticket.serverPublicKey),
    claim: {
      ticket: encodeBase64Url(claim.signedTicket),
      policy: encodeBase64Url(claim.signedPolicy),
      retainedRevocations: claim.retainedRevocations,
      retainedNarrowings: claim.retainedNarrowings,
      ownerRevocations: claim.ownerRevocations,
    },
  };
}

function decodeClaim(
  encoded: EncodedClaim,
  primitives: CryptoPrimitives
): Claim {
  const signedTicket = decodeBase64Url(encoded.ticket);
  const signedPolicy = decodeBase64Url(encoded.policy);
  const ticket = decodeDocument(CLAIM_TICKET_FORMAT, signedTicket);
  const policy = decodeDocument(POLICY_FORMAT, signedPolicy);
  // The checksum is valid, so newer firmware wrote the document.
  if (ticket === null || policy === null) {
    throw new StorageError(
      `file "${CLAIM_FILE_NAME}" has a ticket or policy in a newer format`
    );
  }
  return {
    signedTicket,
    ticket,
    serverVerifier: primitives.createVerifier(ticket.serverPublicKey),
    signedPolicy,
    policy,
    retainedRevocations: encoded.retainedRevocations,
    retainedNarrowings: encoded.retainedNarrowings ?? [],
    ownerRevocations: encoded.ownerRevocations ?? [],
  };
}

/** @throws StorageError For a newer format, or if no file can be read. */
export function openClaimStore(
  adapters: Pick<ControllerAdapters, 'storage' | 'primitives' | 'rtc'>,
  monitor: StorageMonitor,
  isFirstStart: boolean
): ClaimStore {
  const { storage, primitives, rtc } = adapters;
  const file = openMirroredFile<ClaimRecord>(storage, CLAIM_FILE_NAME);
  let record = file.initialRecord ?? {
    claimEpoch: isFirstStart ? 1 : estimateLostEpoch(),
    lastServerPublicKey: null,
    claim: null,
  };
  let claim = record.claim && decodeClaim(record.claim, primitives);
  let storedClaim = claim;

  // The server refuses a receipt with a lower `claimEpoch` than it has seen,
  // and the Unix time in minutes exceeds any count of resets.
  function estimateLostEpoch(): number {
    return Math.floor((rtc.readTimeMs() ?? 0) / MINUTE_MS) + 1;
  }

  function flushClaim(): boolean {
    return monitor.attemptWrite(CLAIM_FILE_NAME, () => {
      file.writeRecord(record);
      storedClaim = claim;
    });
  }

  function setState(
    changes: Partial<ClaimRecord>,
    nextClaim: Claim | null
  ): boolean {
    record = { ...record, ...changes };
    claim = nextClaim;
    return flushClaim();
  }

  if (file.wasDamaged) monitor.reportDamage(CLAIM_FILE_NAME);
  flushClaim();

  return {
    flushClaim,
    getClaim: () => claim,
    getStoredClaim: () => storedClaim,
    getClaimEpoch: () => record.claimEpoch,

    isDifferentServer: (serverPublicKey) =>
      record.lastServerPublicKey !== encodeBase64Url(serverPublicKey),

    saveClaim(nextClaim) {
      const previous = { record, claim };
      if (setState(encodeClaim(nextClaim), nextClaim)) return;
      setState(previous.record, previous.claim);
      throw new StorageError(`write to file "${CLAIM_FILE_NAME}" failed`);
    },

    updateClaim(nextClaim) {
      setState(encodeClaim(nextClaim), nextClaim);
    },

    eraseClaim() {
      setState({ claimEpoch: record.claimEpoch + 1, claim: null }, null);
    },
  };
}
