import type { Gate, GatePolicy } from '@gatepost/api-schema';
import { SECOND_MS, type Challenge } from '@gatepost/protocol';
import { findOwnerGrant } from '../access/decode-credentials.ts';
import { LinkError } from '../bluetooth/controller-link.ts';
import { beginExchange, type Peer } from '../bluetooth/exchange.ts';
import type { LinkLease } from '../bluetooth/link-pool.ts';
import { computeBackoffMs } from '../scheduling/backoff.ts';
import { coalesceRuns } from '../scheduling/coalesce-runs.ts';
import type { ServiceContext } from './service-context.ts';
import { findGate, isReachableOverInternet } from '../state/selectors.ts';
import type { InternalState } from '../state/stored-state.ts';
import { maintainGate } from './maintain-gate.ts';
import { deliverRemoval } from './policy-delivery.ts';

const MAINTENANCE_INTERVAL_MS = 30 * SECOND_MS;

export interface MaintenanceScheduler {
  /** Continues on the link of an open whose lease has just been released. */
  startPostOpenWork: (gate: Gate, peer: Peer, challenge: Challenge) => void;
  waitForPostOpenWork: () => Promise<unknown>;
  markAllDue: () => void;
}

/** The owner's gates, present or removed, that the server cannot maintain. */
function listTargets(state: InternalState): GatePolicy[] {
  const gatePolicies = state.gates
    .filter(
      (gate) =>
        gate.role === 'owner' &&
        !(gate.isPolicyDelivered && isReachableOverInternet(state, gate.id))
    )
    .flatMap(({ id }) => state.credentials[id] ?? []);
  return [...state.removedGates, ...gatePolicies];
}

/** Maintains the owner's Nearby gates, one at a time. Any open preempts it. */
export function startMaintenanceScheduler(
  context: ServiceContext
): MaintenanceScheduler {
  const { appState, clock, getState, links, nearby, random } = context;
  const lastRuns = new Map<string, { seq: number; dueAtMs: number }>();
  const failureCounts = new Map<string, number>();
  const timer = context.createSessionTimer(() => void runDueWork());
  let postOpenWork: Promise<unknown> = Promise.resolve();

  async function runWithLease(
    peripheralId: string,
    runWork: (lease: LinkLease) => Promise<void>
  ): Promise<boolean> {
    const lease = links.acquireLease(peripheralId, 'maintenance');
    try {
      await runWork(lease);
      return true;
    } catch (error) {
      if (!(error instanceof LinkError)) context.reportError(error);
      return false;
    } finally {
      lease.releaseLease();
    }
  }

  async function maintainTarget(
    target: GatePolicy,
    lease: LinkLease
  ): Promise<void> {
    const state = getState();
    if (state.removedGates.includes(target)) {
      return deliverRemoval(context, lease, target);
    }
    const gate = findGate(state, target.gateId);
    if (!gate) return;
    const peer = {
      lease,
      controller: gate,
      grant: findOwnerGrant(state.credentials[gate.id]),
    };
    const { challenge } = await beginExchange(context, peer);
    await maintainGate(context, peer, gate, challenge);
  }

  async function runTarget(
    target: GatePolicy,
    peripheralId: string
  ): Promise<void> {
    const { gateId, seq } = target;
    const run = { seq, dueAtMs: Infinity };
    lastRuns.set(gateId, run);
    const isDone = await runWithLease(peripheralId, (lease) =>
      maintainTarget(target, lease)
    );
    const failureCount = isDone ? 0 : (failureCounts.get(gateId) ?? 0) + 1;
    failureCounts.set(gateId, failureCount);
    const delayMs = isDone
      ? MAINTENANCE_INTERVAL_MS
      : computeBackoffMs(failureCount, MAINTENANCE_INTERVAL_MS, random);
    run.dueAtMs = clock.getMonotonicMs() + delayMs;
  }

  function findNextJob():
    { target: GatePolicy; peripheralId: string; dueAtMs: number } | undefined {
    return listTargets(getState())
      .flatMap((target) => {
        const [sighting] = nearby.listPeripherals(target.controllerId);
        if (!sighting?.isClaimed) return [];
        const lastRun = lastRuns.get(target.gateId);
        const dueAtMs = lastRun?.seq === target.seq ? lastRun.dueAtMs : 0;
        return { target, peripheralId: sighting.peripheralId, dueAtMs };
      })
      .sort((a, b) => a.dueAtMs - b.dueAtMs)[0];
  }

  const runDueWork = coalesceRuns(async () => {
    while (context.isActive() && appState.isInForeground()) {
      const job = findNextJob();
      if (!job) return;
      const delayMs = Math.ceil(job.dueAtMs - clock.getMonotonicMs());
      if (delayMs > 0) return timer.restartTimer(delayMs);
      await runTarget(job.target, job.peripheralId);
    }
  });

  function markAllDue(): void {
    lastRuns.clear();
    timer.restartTimer(0);
  }

  nearby.subscribeToSightings(() => timer.restartTimer(0));
  context.subscribeToState((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) lastRuns.clear();
    for (const gateId of lastRuns.keys()) {
      const hasArrived =
        state.nearbyGateIds.includes(gateId) &&
        !previousState.nearbyGateIds.includes(gateId);
      const hasNewAcknowledgement =
        (state.eventAcknowledgements[gateId]?.length ?? 0) >
        (previousState.eventAcknowledgements[gateId]?.length ?? 0);
      if (hasArrived || hasNewAcknowledgement) lastRuns.delete(gateId);
    }
    // The progress of an open makes nothing due, and must cost no CPU time.
    if (state.openAttempts === previousState.openAttempts) {
      timer.restartTimer(0);
    }
  });

  return {
    startPostOpenWork(gate, peer, challenge) {
      postOpenWork = runWithLease(peer.lease.peripheralId, (lease) =>
        maintainGate(context, { ...peer, lease }, gate, challenge)
      );
    },
    waitForPostOpenWork: () => postOpenWork,
    markAllDue,
  };
}
