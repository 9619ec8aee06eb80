import type { GateRow, ShareRow } from '@gatepost/db';
import {
  evaluateAccess,
  type AccessDenialReason,
  type InternetRequest,
} from '@gatepost/protocol';
import {
  createCredentials,
  type Credential,
  type CredentialShare,
  type CredentialSource,
} from '../access/create-credential.ts';
import type { UnboundCommand } from '../cluster/open-commands.ts';

type HeldShare = CredentialShare & Pick<ShareRow, 'status' | 'isBluetoothOnly'>;

/** `shares` includes revoked and expired ones, oldest first. */
export type AccessState = CredentialSource<HeldShare> & {
  gate: Pick<GateRow, 'removedAt'>;
};

export type InternetDenialReason = AccessDenialReason | 'bluetooth_only';

export interface Authorization {
  command: UnboundCommand;
  /** Null if `command` may be sent. */
  denialReason: InternetDenialReason | null;
}

/** The outcomes of a share that has not ended, from least to most permissive. */
const OUTCOME_RANKING: (InternetDenialReason | null)[] = [
  'not_started',
  'outside_window',
  'bluetooth_only',
  'biometric_required',
  null,
];

function rankAuthorization({ denialReason }: Authorization): number {
  return OUTCOME_RANKING.indexOf(denialReason);
}

function findDenialReason(
  { gate, shares, seq }: AccessState,
  credential: Credential,
  { userVerified }: InternetRequest,
  timeMs: number
): InternetDenialReason | null {
  const policy = {
    seq,
    guestBiometric: gate.guestBiometric,
    isRemoved: gate.removedAt !== null,
    revocations: shares.filter(({ status }) => status === 'revoked'),
  };
  const decision = evaluateAccess({
    credential,
    policy,
    timeMs,
    isClockSet: true,
    userVerified,
  });
  const reason = decision.isAllowed ? null : decision.reason;
  if (reason !== null && reason !== 'biometric_required') return reason;
  const share = shares.find(({ id }) => id === credential.shareId);
  return share?.isBluetoothOnly ? 'bluetooth_only' : reason;
}

/**
 * Evaluates each of the user's shares, and returns the most permissive result;
 * among equal ones, the newest share's. Returns null for a user with no role.
 */
export function authorizeOpen(
  state: AccessState,
  request: InternetRequest,
  timeMs: number
): Authorization | null {
  const authorizations = createCredentials(state, timeMs).map((credential) => {
    const { accessWindow, ...identity } = credential;
    return {
      command: { ...request, ...identity },
      denialReason: findDenialReason(state, credential, request, timeMs),
    };
  });
  authorizations.sort((a, b) => rankAuthorization(a) - rankAuthorization(b));
  return authorizations.at(-1) ?? null;
}
