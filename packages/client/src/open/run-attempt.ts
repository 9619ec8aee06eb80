import {
  applyTimeout,
  SECOND_MS,
  type RefusalReason,
} from '@gatepost/protocol';
import { relayTimeToken } from '../maintenance/time-delivery.ts';
import type { ServiceContext } from '../maintenance/service-context.ts';
import { findGate } from '../state/selectors.ts';
import { refreshGrants } from '../sync/gate-cache.ts';
import type { Attempt } from './attempt.ts';
import { checkAccess } from './check-access.ts';
import { deliverRequest } from './deliver-request.ts';
import { describeRefusal } from './describe-refusal.ts';
import { confirmUser } from './face-confirmation.ts';
import {
  createOpenFailure,
  type OpenOutcome,
} from '../outcomes/open-outcome.ts';

const REFRESH_TIMEOUT_MS = 5 * SECOND_MS;

/** Refusals that an old grant or a wrong controller clock can cause. */
const STALE_STATE_REASONS: readonly RefusalReason[] = [
  'clock_unset',
  'not_started',
  'expired',
  'outside_window',
  'invalid_grant',
  'wrong_gate',
];

/** Renews the grant, and the clock of a connected controller, if it can. */
async function refreshStaleState(
  context: ServiceContext,
  attempt: Attempt
): Promise<void> {
  const { gate, peer, deadline } = attempt;
  const timeoutMs = Math.min(REFRESH_TIMEOUT_MS, deadline.getRemainingMs());
  await Promise.allSettled([
    refreshGrants(context, [gate.id], { timeoutMs }),
    peer &&
      applyTimeout(
        context.clock,
        relayTimeToken(context, peer),
        timeoutMs,
        'relayTimeToken'
      ),
  ]);
}

/**
 * Checks access and delivers the request. Each step that takes time or changes
 * the cached state (a refresh, the prompt) runs once and restarts the checks.
 */
export async function runAttempt(
  context: ServiceContext,
  attempt: Attempt
): Promise<OpenOutcome> {
  const revokedShareIds = new Set<string | null | undefined>();
  let isRefreshed = false;
  const canRefresh = (): boolean => !isRefreshed && context.getState().isOnline;

  while (context.isActive()) {
    const gate = findGate(context.getState(), attempt.gate.id);
    if (!gate) return createOpenFailure({ reason: 'access_revoked' });
    const shares = gate.shares.filter(({ id }) => !revokedShareIds.has(id));
    attempt.gate = { ...gate, shares };

    const access = checkAccess(context, attempt.gate);
    if (access.status === 'denied') return createOpenFailure(access.denial);
    if (attempt.deadline.getRemainingMs() === 0) {
      return createOpenFailure('deadline_exceeded');
    }
    if (!access.grant && !context.getState().isOnline) {
      return createOpenFailure('grant_expired');
    }
    if (!access.grant && canRefresh()) {
      isRefreshed = true;
      await refreshStaleState(context, attempt);
      continue;
    }

    const { lastResult } = attempt;
    const needsBiometric =
      access.needsBiometric ||
      (lastResult?.type === 'refused' &&
        lastResult.reason === 'biometric_required');
    if (needsBiometric && !attempt.userVerified) {
      const promptFailure = await confirmUser(context, attempt);
      if (promptFailure) return promptFailure;
      continue;
    }

    const result = await deliverRequest(context, attempt, access.grant);
    attempt.lastResult = result;
    if (result.type === 'opened') {
      return { status: 'opened', transport: result.transport };
    }
    if (result.type === 'undelivered') return createOpenFailure(result.reason);

    const { reason, transport } = result;
    if (reason === 'rate_limited') return { status: 'rate_limited' };
    if (reason === 'biometric_required' && !attempt.userVerified) continue;
    if (
      transport === 'bluetooth' &&
      reason === 'revoked' &&
      shares.length > 1
    ) {
      // The refusal is final for one share, and the user holds another.
      revokedShareIds.add(access.grant?.shareId);
    } else if (
      transport === 'bluetooth' &&
      STALE_STATE_REASONS.includes(reason) &&
      canRefresh()
    ) {
      isRefreshed = true;
      await refreshStaleState(context, attempt);
    } else {
      return createOpenFailure(describeRefusal(context, attempt, result));
    }
  }
  return createOpenFailure('signed_out');
}
