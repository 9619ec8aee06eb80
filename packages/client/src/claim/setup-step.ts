import type { BluetoothResponse } from '@gatepost/protocol';
import { ApiError } from '../api/api-error.ts';
import { LinkError } from '../bluetooth/controller-link.ts';
import type { LinkLease } from '../bluetooth/link-pool.ts';
import { findRadioFailure } from '../bluetooth/radio-failure.ts';
import type { ServiceContext } from '../maintenance/service-context.ts';
import type { SetupFailure } from '../outcomes/setup-result.ts';

const MAX_CONNECTION_COUNT = 3;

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

export function describeSetupRefusal(
  response: BluetoothResponse
): SetupFailure {
  const refusal = response.type === 'refused' ? response : null;
  switch (refusal?.reason) {
    case 'wrong_setup_code':
      return { status: 'failed', reason: 'wrong_code' };
    case 'setup_locked':
      return {
        status: 'failed',
        reason: 'code_locked',
        retryAfterMs: refusal.retryAfterMs,
      };
    case 'already_claimed':
      return { status: 'failed', reason: 'already_claimed' };
    default:
      return { status: 'failed', reason: 'controller_refused' };
  }
}

function describeSetupError(
  context: ServiceContext,
  error: unknown
): SetupFailure {
  const { bluetoothState, isOnline } = context.getState();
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
export async function runSetupStep<Result>(
  context: ServiceContext,
  peripheralId: string,
  runStep: (lease: LinkLease) => Promise<Result>
): Promise<Result | SetupFailure> {
  const lease = context.links.acquireLease(peripheralId, 'setup');
  try {
    return await runStep(lease);
  } catch (error) {
    return describeSetupError(context, error);
  } finally {
    lease.releaseLease();
  }
}
