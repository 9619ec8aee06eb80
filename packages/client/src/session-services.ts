import { createLinkPool } from './bluetooth/link-pool.ts';
import { startNearbyTracker } from './bluetooth/nearby-tracker.ts';
import { startPreconnection } from './bluetooth/preconnection.ts';
import { repeatLostMutations } from './cache/repeat-mutations.ts';
import { createSetupFlow } from './claim/setup-flow.ts';
import type { Client } from './client.ts';
import { startMaintenanceScheduler } from './maintenance/maintenance-scheduler.ts';
import { resetNearbyGates } from './maintenance/reset-nearby-gates.ts';
import { startGateOpener, type GateOpener } from './open/gate-opener.ts';
import type { SetupFlow } from './outcomes/setup-result.ts';
import type { SessionContext } from './session/session-context.ts';
import {
  createLocalSettings,
  type LocalSettings,
} from './state/local-settings.ts';
import { revokeShares } from './sync/offline-revocations.ts';
import { startPushSubscription } from './sync/push-subscription.ts';
import {
  prepareSignOutReport,
  type ReportSignOut,
} from './sync/sign-out-report.ts';
import { startSynchronizer } from './sync/synchronizer.ts';

export interface SessionServices
  extends
    GateOpener,
    LocalSettings,
    SetupFlow,
    Pick<
      Client,
      'sendRequest' | 'synchronizeState' | 'revokeShares' | 'startDiscovery'
    > {
  resetNearbyGates: () => Promise<void>;
  prepareSignOutReport: () => Promise<ReportSignOut>;
  stopSession: () => void;
}

export function startSessionServices(context: SessionContext): SessionServices {
  const nearby = startNearbyTracker(context);
  const links = createLinkPool(context);
  const synchronizer = startSynchronizer(context);
  const sendRequest = repeatLostMutations(
    context.sendRequest,
    context.getRandomBytes
  );
  const dependencies = { ...context, nearby, links, synchronizer, sendRequest };
  const maintenance = startMaintenanceScheduler(dependencies);
  startPushSubscription(context);
  startPreconnection(dependencies);

  return {
    ...createLocalSettings(context),
    sendRequest,
    async synchronizeState() {
      maintenance.markAllDue();
      const results = await Promise.all([
        synchronizer.synchronizeGates(),
        // A background launch ends when this resolves, so it covers that work.
        maintenance.waitForPostOpenWork().then(synchronizer.uploadOutbox),
      ]);
      // The gate list can reveal a restore.
      if (context.getState().policiesToReturn.length > 0) {
        results.push(await synchronizer.uploadOutbox());
      }
      return results.every(Boolean);
    },
    revokeShares: (shares) =>
      revokeShares(dependencies, shares).finally(
        () => void synchronizer.uploadOutbox()
      ),
    ...startGateOpener({ ...dependencies, maintenance }),
    startDiscovery: nearby.startDiscovery,
    ...createSetupFlow(dependencies),
    resetNearbyGates: () => resetNearbyGates(dependencies),
    prepareSignOutReport: () => prepareSignOutReport(context),
    stopSession: context.stopSession,
  };
}
