import type { RefusalReason } from '@gatepost/protocol';
import { describeTimeDenial } from '../access/access-status.ts';
import { listEntitlements } from '../access/entitlements.ts';
import type { SessionContext } from '../session/session-context.ts';
import type { Attempt, Refusal } from './attempt.ts';
import type {
  OpenFailureCause,
  PlainFailureReason,
} from '../outcomes/open-outcome.ts';

const FAILURE_BY_REFUSAL: Partial<Record<RefusalReason, PlainFailureReason>> = {
  clock_unset: 'controller_clock_unset',
  invalid_grant: 'grant_rejected',
  invalid_signature: 'grant_rejected',
  wrong_gate: 'controller_reset',
  not_claimed: 'controller_reset',
  deadline_exceeded: 'controller_not_responding',
  outcome_unknown: 'outcome_unknown',
};

/** Explains a controller's or the server's refusal in terms of the user's shares. */
export function describeRefusal(
  context: SessionContext,
  { gate, peer }: Attempt,
  { reason, transport }: Refusal
): OpenFailureCause {
  const credentials = context.getState().credentials[gate.id];
  if (reason === 'revoked' || reason === 'gate_removed') {
    return { reason: 'access_revoked' };
  }
  if (reason === 'outside_window') {
    return describeTimeDenial(
      gate,
      credentials,
      context.serverClock.estimateTimeMs()
    );
  }
  if (reason !== 'not_started' && reason !== 'expired') {
    return { reason: FAILURE_BY_REFUSAL[reason] ?? 'controller_error' };
  }

  // The server checks a share's dates. A controller checks its grant's, which
  // are the share's only at the start and the end of the share.
  const grant = transport === 'bluetooth' ? peer?.grant : null;
  const entitlement = listEntitlements(gate, credentials).find(
    (item) => !grant || item.grant?.shareId === grant.shareId
  );
  const { startsAtMs = -Infinity, endsAtMs = Infinity } = entitlement ?? {};
  if (reason === 'expired') {
    const isShareEnded = !grant || endsAtMs <= grant.accessWindow.notAfterMs;
    return { reason: isShareEnded ? 'share_ended' : 'grant_expired' };
  }
  return startsAtMs >= (grant?.accessWindow.notBeforeMs ?? 0)
    ? { reason, startsAtMs, timeZone: gate.timeZone }
    : { reason: 'controller_clock_wrong' };
}
