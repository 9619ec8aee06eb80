import type { LinkPool } from '../bluetooth/link-pool.ts';
import type { NearbyTracker } from '../bluetooth/nearby-tracker.ts';
import type { Synchronizer } from '../sync/synchronizer.ts';
import type { SessionContext } from '../session/session-context.ts';

/** A session with the services that opening, claiming and maintenance share. */
export interface ServiceContext extends SessionContext {
  nearby: NearbyTracker;
  links: LinkPool;
  synchronizer: Synchronizer;
}
