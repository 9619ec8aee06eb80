import type {
  BluetoothCommand,
  BluetoothResponse,
  RefusalReason,
} from '@gatepost/protocol';
import pLimit, { type LimitFunction } from 'p-limit';
import { ApiError } from '../api/api-error.ts';
import { LinkError } from '../bluetooth/controller-link.ts';
import {
  sendCommand,
  type ExchangeDependencies,
  type Peer,
} from '../bluetooth/exchange.ts';
import type { LinkLease, LinkPool } from '../bluetooth/link-pool.ts';
import { findRadioFailure } from '../bluetooth/radio-failure.ts';
import type {
  PlainSetupFailureReason,
  SetupFailure,
} from '../outcomes/setup-result.ts';
import type { SessionContext } from '../session/session-context.ts';
import type { ClientState } from '../state/client-state.ts';

const MAX_CONNECTION_COUNT = 3;

const FAILURE_REASONS: Partial<Record<RefusalReason, PlainSetupFailureReason>> =
  {
    wrong_setup_code: 'wrong_code',
    button_press_required: 'button_press_required',
    already_claimed: 'already_claimed',
    not_claimed: 'controller_reset',
    wrong_gate: 'already_claimed',
    invalid_grant: 'grant_expired',
    not_started: 'grant_expired',
    expired: 'grant_expired',
    storage_failure: 'storage_failure',
  };

/** Repeats `operation`, which must be idempotent, after a `LinkError`. */
export async function retryOnLinkError<Result>(
  operation: () => Promise<Result>
): Promise<Result> {
  for (let connectionCount = 1; ; connectionCount += 1) {
    try {
      return await operation();
    } catch (error) {
      if (
        !(error instanceof LinkError) ||
        connectionCount === MAX_CONNECTION_COUNT
      ) {
        throw error;
      }
    }
  }
}

/** Every setup command is idempotent, so it is repeated after a `LinkError`. */
export function sendSetupCommand(
  context: ExchangeDependencies,
  peer: Peer,
  command: BluetoothCommand
): Promise<BluetoothResponse> {
  return retryOnLinkError(() => sendCommand(context, peer, command));
}

export function describeSetupRefusal(
  response: BluetoothResponse
): SetupFailure {
  const refusal = response.type === 'refused' ? response : null;
  if (refusal?.reason === 'setup_locked') {
    const { retryAfterMs } = refusal;
    return { status: 'failed', reason: 'code_locked', retryAfterMs };
  }
  const reason = refusal && FAILURE_REASONS[refusal.reason];
  return { status: 'failed', reason: reason ?? 'controller_refused' };
}

function describeSetupError(
  { bluetoothState, isOnline }: ClientState,
  error: unknown
): SetupFailure {
  if (error instanceof LinkError) {
    return {
      status: 'failed',
      reason: findRadioFailure(bluetoothState) ?? 'bluetooth_failed',
    };
  }
  if (!(error instanceof ApiError)) throw error;
  if (error.kind !== 'refused') {
    return {
      status: 'failed',
      reason: isOnline ? 'server_unreachable' : 'offline',
    };
  }
  return error.code === 'controller_unregistered'
    ? { status: 'failed', reason: 'unregistered_controller' }
    : { status: 'failed', reason: 'server_refused', message: error.message };
}

/** Runs `runStep` with a lease, and turns radio and server errors into results. */
export type SetupStepRunner = <Result>(
  peripheralId: string,
  runStep: (lease: LinkLease) => Promise<Result>
) => Promise<Result | SetupFailure>;

/** Queues each peripheral's steps, because a new lease would preempt the last. */
export function createSetupStepRunner({
  getState,
  links,
}: Pick<SessionContext, 'getState'> & { links: LinkPool }): SetupStepRunner {
  const queues = new Map<string, LimitFunction>();
  return (peripheralId, runStep) => {
    const enqueueStep = queues.get(peripheralId) ?? pLimit(1);
    queues.set(peripheralId, enqueueStep);
    return enqueueStep(async () => {
      const lease = links.acquireLease(peripheralId, 'setup');
      try {
        return await runStep(lease);
      } catch (error) {
        return describeSetupError(getState(), error);
      } finally {
        lease.releaseLease();
      }
    });
  };
}
