import {
  CLAIM_TICKET_FORMAT,
  decodeBase64Url,
  decodeDocument,
  encodeBase64Url,
  POLICY_FORMAT,
  type ClaimTicket,
  type ControllerPolicy,
  type Revocation,
  type Verifier,
} from '@gatepost/protocol';
import type { ControllerAdapters } from '../ports/controller-adapters.ts';
import { openRecordFile, StorageError } from './record-file.ts';

export interface Claim {
  signedTicket: Uint8Array;
  ticket: ClaimTicket;
  serverVerifier: Verifier;
  signedPolicy: Uint8Array;
  policy: ControllerPolicy;
  /** Revocations of earlier policies that `policy` omits. */
  retainedRevocations: Revocation[];
}

/** A failed write throws `StorageError` and leaves the state unchanged. */
export interface ClaimStore {
  getClaim(): Claim | null;
  getClaimEpoch(): number;
  /** Whether the latest claim, even an erased one, named another server. */
  isDifferentServer(serverPublicKey: Uint8Array): boolean;
  saveClaim(claim: Claim): void;
  /** Erases the claim and its policy, and increments `claimEpoch`. */
  eraseClaim(): void;
}

/** Documents and keys are base64url. */
interface StoredState {
  claimEpoch: number;
  lastServerPublicKey: string | null;
  claim: {
    ticket: string;
    policy: string;
    retainedRevocations: Revocation[];
  } | null;
}

const FACTORY_STATE: StoredState = {
  claimEpoch: 1,
  lastServerPublicKey: null,
  claim: null,
};

export function openClaimStore({
  storage,
  primitives,
}: Pick<ControllerAdapters, 'storage' | 'primitives'>): ClaimStore {
  const file = openRecordFile<StoredState>(storage, 'claim');
  let state = file.readRecords()?.[0] ?? FACTORY_STATE;
  let claim = decodeClaim(state.claim);

  function decodeClaim(stored: StoredState['claim']): Claim | null {
    if (stored === null) return null;
    const signedTicket = decodeBase64Url(stored.ticket);
    const signedPolicy = decodeBase64Url(stored.policy);
    const ticket = decodeDocument(CLAIM_TICKET_FORMAT, signedTicket);
    const policy = decodeDocument(POLICY_FORMAT, signedPolicy);
    if (ticket === null || policy === null) {
      throw new StorageError(
        'file "claim" has an undecodable ticket or policy'
      );
    }
    return {
      signedTicket,
      ticket,
      serverVerifier: primitives.createVerifier(ticket.serverPublicKey),
      signedPolicy,
      policy,
      retainedRevocations: stored.retainedRevocations,
    };
  }

  function writeState(changes: Partial<StoredState>): void {
    const nextState = { ...state, ...changes };
    file.replaceRecords([nextState]);
    state = nextState;
  }

  return {
    getClaim: () => claim,
    getClaimEpoch: () => state.claimEpoch,

    isDifferentServer: (serverPublicKey) =>
      state.lastServerPublicKey !== null &&
      state.lastServerPublicKey !== encodeBase64Url(serverPublicKey),

    saveClaim(nextClaim) {
      writeState({
        lastServerPublicKey: encodeBase64Url(nextClaim.ticket.serverPublicKey),
        claim: {
          ticket: encodeBase64Url(nextClaim.signedTicket),
          policy: encodeBase64Url(nextClaim.signedPolicy),
          retainedRevocations: nextClaim.retainedRevocations,
        },
      });
      claim = nextClaim;
    },

    eraseClaim() {
      writeState({ claimEpoch: state.claimEpoch + 1, claim: null });
      claim = null;
    },
  };
}
