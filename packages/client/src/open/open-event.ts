import type { PhoneEvent } from '@gatepost/api-schema';
import type { Attempt, TransportResult } from './attempt.ts';

const METHOD_BY_TRANSPORT = { bluetooth: 'ble', internet: 'internet' } as const;

const RESULT_BY_REASON: Partial<Record<string, PhoneEvent['result']>> = {
  controller_not_responding: 'timeout',
  deadline_exceeded: 'timeout',
  outcome_unknown: 'error',
  storage_failure: 'error',
};

function describeResult(
  result: TransportResult
): Pick<PhoneEvent, 'result' | 'reason'> {
  if (result.type === 'opened') return { result: 'opened', reason: null };
  const defaultResult = result.type === 'refused' ? 'denied' : 'error';
  return {
    result: RESULT_BY_REASON[result.reason] ?? defaultResult,
    reason: result.reason,
  };
}

/** Returns null for an attempt that sent no request or was rate-limited. */
export function createOpenEvent(attempt: Attempt): PhoneEvent | null {
  const { gate, lastResult, options, peer, requests, userVerified } = attempt;
  const request = requests.getLastRequest();
  if (!request || !lastResult) return null;
  const { result, reason } = describeResult(lastResult);
  if (reason === 'rate_limited') return null;
  return {
    id: requests.requestId,
    gateId: gate.id,
    shareId: peer?.grant?.shareId ?? gate.shares[0]?.id ?? null,
    method: options.isVoice ? 'voice' : METHOD_BY_TRANSPORT[request.transport],
    result,
    reason,
    userVerified,
    occurredAt: new Date(request.sentAtMs).toISOString(),
  };
}
