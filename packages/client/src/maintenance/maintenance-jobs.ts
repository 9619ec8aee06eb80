import type { Gate } from '@gatepost/api-schema';
import { SECOND_MS } from '@gatepost/protocol';
import { getAccessStatus } from '../access/access-status.ts';
import { findOwnerGrant } from '../access/decode-credentials.ts';
import { beginExchange } from '../bluetooth/exchange.ts';
import type { LinkLease } from '../bluetooth/link-pool.ts';
import { isPositionPushed } from '../cache/gate-position.ts';
import { isReachableOverInternet } from '../state/selectors.ts';
import {
  getDeliveryKey,
  maintainGate,
  type MaintenanceDependencies,
} from './maintain-gate.ts';
import { deliverRemoval, listUndeliveredShareIds } from './policy-delivery.ts';
import { readPosition, type PositionDependencies } from './read-position.ts';

export const MAINTENANCE_INTERVAL_MS = 30 * SECOND_MS;
const POSITION_INTERVAL_MS = 3 * SECOND_MS;

export type JobDependencies = MaintenanceDependencies & PositionDependencies;

/** Bluetooth work that repeats while its controller is Nearby. */
export interface MaintenanceJob {
  /** A job with a new key is due at once. */
  key: string;
  gateId: string;
  controllerId: string;
  intervalMs: number;
  runJob: (lease: LinkLease) => Promise<unknown>;
}

/** For an owned gate that the server cannot maintain. */
function createOwnerJob(
  context: JobDependencies,
  gate: Gate
): MaintenanceJob | null {
  const state = context.getState();
  const credentials = state.credentials[gate.id];
  const isMaintainedByServer =
    gate.isPolicyDelivered &&
    isReachableOverInternet(state, gate.id) &&
    listUndeliveredShareIds(state, gate).length === 0;
  if (gate.role !== 'owner' || !credentials || isMaintainedByServer)
    return null;
  return {
    key: `maintenance/${gate.id}/${getDeliveryKey(state, gate)}`,
    gateId: gate.id,
    controllerId: gate.controllerId,
    intervalMs: MAINTENANCE_INTERVAL_MS,
    async runJob(lease) {
      const peer = {
        lease,
        controller: gate,
        grant: findOwnerGrant(credentials),
      };
      const { challenge } = await beginExchange(context, peer);
      await maintainGate(context, peer, gate, challenge, null);
    },
  };
}

/** For a sensor whose changes the server cannot push. */
function createPositionJob(
  context: JobDependencies,
  gate: Gate
): MaintenanceJob | null {
  const state = context.getState();
  if (!gate.hasSensor || isPositionPushed(state, gate.id)) return null;
  const access = getAccessStatus(
    gate,
    state.credentials[gate.id],
    context.serverClock.estimateTimeMs()
  );
  const grant = access.status === 'allowed' && access.grant;
  if (!grant) return null;
  return {
    key: `position/${gate.id}`,
    gateId: gate.id,
    controllerId: gate.controllerId,
    intervalMs: POSITION_INTERVAL_MS,
    runJob: (lease) =>
      readPosition(context, { lease, controller: gate, grant }, gate.id),
  };
}

/** In order of priority. */
export function listMaintenanceJobs(
  context: JobDependencies
): MaintenanceJob[] {
  const { gates, nearbyGateIds, removedGates } = context.getState();
  const nearbyGates = gates.filter(({ id }) => nearbyGateIds.includes(id));
  return [
    ...removedGates.map((removedGate) => ({
      key: `removal/${removedGate.gateId}`,
      gateId: removedGate.gateId,
      controllerId: removedGate.controllerId,
      intervalMs: MAINTENANCE_INTERVAL_MS,
      runJob: (lease: LinkLease) => deliverRemoval(context, lease, removedGate),
    })),
    ...nearbyGates.flatMap((gate) => createOwnerJob(context, gate) ?? []),
    ...nearbyGates.flatMap((gate) => createPositionJob(context, gate) ?? []),
  ];
}
