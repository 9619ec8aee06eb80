import type { PhoneEvent } from '@gatepost/api-schema';
import type { AttemptMachine } from './attempt-machine.ts';
import type { RouteResult } from './route-result.ts';

const METHOD_BY_TRANSPORT = { bluetooth: 'ble', internet: 'internet' } as const;

const RESULT_BY_REASON: Partial<Record<string, PhoneEvent['result']>> = {
  controller_not_responding: 'timeout',
  deadline_exceeded: 'timeout',
  outcome_unknown: 'error',
  storage_failure: 'error',
};

/** Refusals that Activity omits, or that the next attempt's result replaces. */
const UNREPORTED_REASONS: readonly (string | null)[] = [
  'rate_limited',
  'not_moving',
  'confirmation_required',
  'biometric_required',
];

function describeResult(
  result: RouteResult
): Pick<PhoneEvent, 'result' | 'reason'> {
  if (result.type === 'opened') return { result: 'opened', reason: null };
  const defaultResult = result.type === 'refused' ? 'denied' : 'error';
  return {
    result: RESULT_BY_REASON[result.reason] ?? defaultResult,
    reason: result.reason,
  };
}

/** Returns null for an attempt that sent no request, or that Activity omits. */
export function createOpenEvent(
  attempt: AttemptMachine,
  selectedResult: RouteResult | undefined
): PhoneEvent | null {
  const { options, requests, state } = attempt;
  const sentRequests = [...requests.listRequests()].reverse();
  const request =
    sentRequests.find(
      ({ transport }) => transport === selectedResult?.transport
    ) ?? sentRequests[0];
  const routeResult = request && state.results[request.transport];
  if (!routeResult) return null;
  const { result, reason } = describeResult(routeResult);
  if (UNREPORTED_REASONS.includes(reason)) return null;

  const gate = attempt.getGate();
  const pulse = routeResult.type === 'opened' ? routeResult : null;
  return {
    id: requests.requestId,
    gateId: gate.id,
    shareId:
      state.answeredExchange?.peer.grant?.shareId ?? gate.shares[0]?.id ?? null,
    method: options.isVoice ? 'voice' : METHOD_BY_TRANSPORT[request.transport],
    action: options.action === 'open' ? pulse?.action : options.action,
    result,
    reason,
    userVerified: state.verification === 'passed',
    occurredAt: new Date(request.sentAtMs - (pulse?.ageMs ?? 0)).toISOString(),
  };
}
