import { TimeoutError } from '@gatepost/protocol';
import { LinkError } from '../bluetooth/controller-link.ts';
import { beginExchange } from '../bluetooth/exchange.ts';
import type { LinkLease } from '../bluetooth/link-pool.ts';
import type { AttemptMachine } from './attempt-machine.ts';
import { authorizeRequest, enforceCachedAccess } from './authorize-request.ts';
import { createRecovery, type Recovery } from './bluetooth-recovery.ts';
import { sendBluetoothRequest } from './bluetooth-request.ts';
import {
  startBluetoothSearch,
  type BluetoothSearch,
} from './bluetooth-search.ts';
import { checkAccess } from './check-access.ts';
import type { OpenDependencies } from './open-dependencies.ts';
import { waitBrieflyForRefresh } from './state-refresh.ts';

interface RouteParts {
  attempt: AttemptMachine;
  search: BluetoothSearch;
  recovery: Recovery;
}

/** Connects and reads the challenge, which needs no grant and no passed prompt. */
async function prepareLink(
  dependencies: OpenDependencies,
  { attempt, search }: RouteParts,
  lease: LinkLease
): Promise<void> {
  const peer = { lease, controller: attempt.getGate(), grant: null };
  await beginExchange(dependencies, peer, search.reportProgress);
  search.reportIdle();
  const { isGrantValid } = checkAccess(dependencies, attempt);
  if (!isGrantValid || !attempt.getGate().online) {
    await waitBrieflyForRefresh(dependencies, attempt);
  }
}

/**
 * Performs the next exchange that the open needs: a renewal, a delivery or the
 * open command. Resolves with whether another exchange must follow.
 */
async function performExchange(
  dependencies: OpenDependencies,
  { attempt, search, recovery }: RouteParts,
  lease: LinkLease
): Promise<boolean> {
  const controller = attempt.getGate();
  const cachedAccess = await enforceCachedAccess(dependencies, attempt);
  if (!cachedAccess) return false;
  if (!cachedAccess.isGrantValid) {
    const { grant } = cachedAccess;
    search.reportProgress();
    if (await recovery.renewGrant({ lease, controller, grant })) return true;
    if (!grant) return false;
  }

  search.reportIdle();
  const access = await authorizeRequest(dependencies, attempt);
  if (!access) return false;
  search.reportProgress();
  const peer = { lease, controller, grant: access.grant };
  const { challenge } = await beginExchange(dependencies, peer);
  if (await recovery.prepareController(peer, challenge)) return true;

  const result = await sendBluetoothRequest(dependencies, attempt, peer);
  if (!result) return attempt.isRunning();
  if (result.type !== 'refused') return false;
  const { reason } = result;
  if (reason === 'nonce_expired' || reason === 'deadline_exceeded') {
    throw new TimeoutError(`open command was refused with ${reason}`);
  }
  search.reportProgress();
  return recovery.recoverFromRefusal(peer, result);
}

/** Reconnects after each transport failure, for as long as the search allows. */
export async function runBluetoothRoute(
  dependencies: OpenDependencies,
  attempt: AttemptMachine
): Promise<void> {
  const search = startBluetoothSearch(dependencies, attempt);
  const recovery = createRecovery(dependencies, attempt);
  const parts = { attempt, search, recovery };
  try {
    for (;;) {
      const lease = await search.acquireNextLease();
      if (!lease) return;
      try {
        await prepareLink(dependencies, parts, lease);
        while (await performExchange(dependencies, parts, lease));
        return;
      } catch (error) {
        if (!(error instanceof LinkError || error instanceof TimeoutError)) {
          throw error;
        }
        if (attempt.state.phase === 'stopped') return;
        attempt.recordResult({
          type: 'undelivered',
          transport: 'bluetooth',
          reason: 'bluetooth_failed',
        });
        search.reportFailure(lease);
      }
    }
  } finally {
    search.endSearch();
  }
}
