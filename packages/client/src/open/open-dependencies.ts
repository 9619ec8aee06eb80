import type { LinkPool } from '../bluetooth/link-pool.ts';
import type { NearbyTracker } from '../bluetooth/nearby-tracker.ts';
import type { MaintenanceScheduler } from '../maintenance/maintenance-scheduler.ts';
import type { SessionContext } from '../session/session-context.ts';
import type { Synchronizer } from '../sync/synchronizer.ts';

export interface OpenDependencies extends Pick<
  SessionContext,
  | 'addCleanup'
  | 'appState'
  | 'biometrics'
  | 'bluetooth'
  | 'clock'
  | 'getDeviceSigner'
  | 'getState'
  | 'isActive'
  | 'outbox'
  | 'pushChannel'
  | 'getRandomBytes'
  | 'reportError'
  | 'saveState'
  | 'sendRequest'
  | 'serverClock'
  | 'setState'
  | 'subscribeToState'
> {
  links: Pick<LinkPool, 'acquireLease'>;
  maintenance: Pick<MaintenanceScheduler, 'startPostOpenWork'>;
  nearby: Pick<
    NearbyTracker,
    'listPeripherals' | 'retainScan' | 'subscribeToPeripherals'
  >;
  synchronizer: Pick<
    Synchronizer,
    'isCurrent' | 'synchronizeGates' | 'uploadOutbox'
  >;
}
