import type { Gate } from '@gatepost/api-schema';
import type { Challenge } from '@gatepost/protocol';
import { LinkError } from '../bluetooth/controller-link.ts';
import type { Peer } from '../bluetooth/exchange.ts';
import type { LinkLease, LinkPool } from '../bluetooth/link-pool.ts';
import type { NearbyTracker } from '../bluetooth/nearby-tracker.ts';
import { recordObservation } from '../cache/observations.ts';
import { computeBackoffMs } from '../scheduling/backoff.ts';
import { coalesceRuns } from '../scheduling/coalesce-runs.ts';
import type { SessionContext } from '../session/session-context.ts';
import { maintainGate } from './maintain-gate.ts';
import {
  listMaintenanceJobs,
  MAINTENANCE_INTERVAL_MS,
  type JobDependencies,
  type MaintenanceJob,
} from './maintenance-jobs.ts';

export interface MaintenanceScheduler {
  /**
   * Continues on the link of an open whose lease has just been released.
   * `controllerTimeMs` is the controller's current time, if its response had it.
   */
  startPostOpenWork: (
    gate: Gate,
    peer: Peer,
    challenge: Challenge,
    controllerTimeMs?: number | null
  ) => void;
  waitForPostOpenWork: () => Promise<unknown>;
  markAllDue: () => void;
}

type SchedulerDependencies = JobDependencies &
  Pick<
    SessionContext,
    | 'appState'
    | 'clock'
    | 'createSessionTimer'
    | 'isActive'
    | 'getRandomBytes'
    | 'reportError'
    | 'subscribeToState'
  > & { links: LinkPool; nearby: NearbyTracker };

interface JobRun {
  gateId: string;
  dueAtMs: number;
  failureCount: number;
}

/** Runs the jobs of Nearby gates, one at a time. Any open preempts them. */
export function startMaintenanceScheduler(
  context: SchedulerDependencies
): MaintenanceScheduler {
  const { appState, clock, links, nearby, getRandomBytes } = context;
  const lastRunByKey = new Map<string, JobRun>();
  const timer = context.createSessionTimer(() => void runDueJobs());
  let postOpenWork: Promise<unknown> = Promise.resolve();

  async function runWithLease(
    peripheralId: string,
    runWork: (lease: LinkLease) => Promise<unknown>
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

  async function runJob(
    job: MaintenanceJob,
    peripheralId: string
  ): Promise<void> {
    const { key, gateId } = job;
    const run = {
      failureCount: 0,
      ...lastRunByKey.get(key),
      gateId,
      dueAtMs: Infinity,
    };
    lastRunByKey.set(key, run);
    const isDone = await runWithLease(peripheralId, job.runJob);
    run.failureCount = isDone ? 0 : run.failureCount + 1;
    const delayMs = isDone
      ? job.intervalMs
      : computeBackoffMs(
          run.failureCount,
          MAINTENANCE_INTERVAL_MS,
          getRandomBytes
        );
    run.dueAtMs = clock.getMonotonicMs() + delayMs;
  }

  function findNextJob():
    { job: MaintenanceJob; peripheralId: string; dueAtMs: number } | undefined {
    return listMaintenanceJobs(context)
      .flatMap((job) => {
        const [peripheral] = nearby.listPeripherals(job.controllerId);
        if (!peripheral?.isClaimed) return [];
        const dueAtMs = lastRunByKey.get(job.key)?.dueAtMs ?? -Number.MAX_VALUE;
        return { job, peripheralId: peripheral.peripheralId, dueAtMs };
      })
      .sort((a, b) => a.dueAtMs - b.dueAtMs)[0];
  }

  const runDueJobs = coalesceRuns(async () => {
    while (context.isActive() && appState.isInForeground()) {
      // A new maintenance lease would preempt that work.
      await postOpenWork;
      const next = findNextJob();
      if (!next) return;
      const delayMs = Math.ceil(next.dueAtMs - clock.getMonotonicMs());
      if (delayMs > 0) return timer.restartTimer(delayMs);
      await runJob(next.job, next.peripheralId);
    }
  });

  nearby.subscribeToPeripherals(() => timer.restartTimer(0));
  context.subscribeToState((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) lastRunByKey.clear();
    for (const [key, { gateId }] of lastRunByKey) {
      const hasBecomeNearby =
        state.nearbyGateIds.includes(gateId) &&
        !previousState.nearbyGateIds.includes(gateId);
      const hasNewAcknowledgement =
        (state.eventAcknowledgements[gateId]?.length ?? 0) >
        (previousState.eventAcknowledgements[gateId]?.length ?? 0);
      if (hasBecomeNearby || hasNewAcknowledgement) lastRunByKey.delete(key);
    }
    // The progress of an open makes nothing due, and must cost no CPU time.
    if (state.openAttempts === previousState.openAttempts) {
      timer.restartTimer(0);
    }
  });

  return {
    startPostOpenWork(gate, peer, challenge, controllerTimeMs = null) {
      if (gate.role === 'owner') void recordObservation(context, gate.id);
      postOpenWork = runWithLease(peer.lease.peripheralId, (lease) =>
        maintainGate(
          context,
          { ...peer, lease },
          gate,
          challenge,
          controllerTimeMs
        )
      );
    },
    waitForPostOpenWork: () => postOpenWork,
    markAllDue() {
      lastRunByKey.clear();
      timer.restartTimer(0);
    },
  };
}
