import type { PulseAction, RefusalReason } from '@gatepost/protocol';
import type {
  PlainFailureReason,
  Transport,
} from '../outcomes/open-outcome.ts';

export interface PulseResult {
  type: 'opened';
  transport: Transport;
  /** Absent if the pulse opened the gate. */
  action?: PulseAction;
  /** Time since the pulse; zero unless an earlier request caused it. */
  ageMs: number;
}

/** The refusals of an internet request that no controller gives. */
export const SERVER_REFUSAL_REASONS = [
  'bluetooth_only',
  'controller_never_connected',
] as const;

export interface Refusal {
  type: 'refused';
  transport: Transport;
  reason: RefusalReason | (typeof SERVER_REFUSAL_REASONS)[number];
  retryAfterMs?: number;
}

export interface DeliveryFailure {
  type: 'undelivered';
  transport: Transport;
  reason: PlainFailureReason;
}

/** What one route learned about the attempt's request. */
export type RouteResult = PulseResult | Refusal | DeliveryFailure;

/** Refusals that the controller gives on either transport. */
const COMMON_REFUSALS: readonly Refusal['reason'][] = [
  'gate_removed',
  'revoked',
  'signed_out',
  'rate_limited',
  'outcome_unknown',
  'storage_failure',
  'already_open',
  'already_closed',
  'already_moving',
  'not_moving',
];

const CONCLUSIVE_REFUSALS: Record<Transport, readonly Refusal['reason'][]> = {
  bluetooth: [...COMMON_REFUSALS, 'not_claimed'],
  // The server has the current share and time, unlike a grant and a controller.
  internet: [...COMMON_REFUSALS, 'not_started', 'expired', 'outside_window'],
};

/** Whether `result` also holds for the other route, and therefore stops both. */
export function isConclusive(result: RouteResult): boolean {
  return (
    result.type === 'opened' ||
    (result.type === 'refused' &&
      CONCLUSIVE_REFUSALS[result.transport].includes(result.reason))
  );
}

/** Lower is more informative. */
function rankResult(result: RouteResult): number {
  if (result.type === 'opened') return 0;
  if (isConclusive(result)) return 1;
  return result.type === 'refused' ? 2 : 3;
}

/** Of two results with the same rank, that of `preferredTransport` is selected. */
export function selectResult(
  results: Partial<Record<Transport, RouteResult>>,
  preferredTransport: Transport
): RouteResult | undefined {
  return [results[preferredTransport], ...Object.values(results)]
    .filter((result) => result !== undefined)
    .reduce<RouteResult | undefined>(
      (selected, result) =>
        selected && rankResult(selected) <= rankResult(result)
          ? selected
          : result,
      undefined
    );
}
