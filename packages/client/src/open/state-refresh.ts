import { applyTimeout, SECOND_MS } from '@gatepost/protocol';
import { ApiError } from '../api/api-error.ts';
import { refreshGrants } from '../sync/gate-cache.ts';
import type { AttemptMachine } from './attempt-machine.ts';
import { checkAccess, isDateDenial } from './check-access.ts';
import type { OpenDependencies } from './open-dependencies.ts';
import type { Refusal } from './route-result.ts';

type RefreshDependencies = Pick<
  OpenDependencies,
  | 'clock'
  | 'getState'
  | 'reportError'
  | 'sendRequest'
  | 'serverClock'
  | 'synchronizer'
>;

const REFRESH_TIMEOUT_MS = 5 * SECOND_MS;
/** The longest wait for a refresh while the cache is not known to be stale. */
const MAX_REFRESH_DELAY_MS = 500;

async function trackRefresh(
  { reportError }: Pick<OpenDependencies, 'reportError'>,
  attempt: AttemptMachine,
  refresh: Promise<unknown>
): Promise<boolean> {
  attempt.updateState({ refreshStatus: 'pending' });
  try {
    await refresh;
    attempt.updateState({ refreshStatus: 'succeeded' });
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) reportError(error);
    attempt.updateState({ refreshStatus: 'failed' });
    return false;
  }
}

/** Fetches the gate, its grants and its policy. Resolves with whether it did. */
export async function refreshAccess(
  dependencies: RefreshDependencies,
  attempt: AttemptMachine
): Promise<boolean> {
  if (!dependencies.getState().isOnline) return false;
  const refresh = refreshGrants(dependencies, [attempt.getGate().id], {
    timeoutMs: REFRESH_TIMEOUT_MS,
  });
  return trackRefresh(dependencies, attempt, refresh);
}

/**
 * Starts one request if the cached state may be stale. It also opens the TLS
 * connection and samples the server's time for the internet route.
 */
export function startRefresh(
  dependencies: RefreshDependencies,
  attempt: AttemptMachine
): Promise<boolean> | null {
  const { getState, serverClock, synchronizer } = dependencies;
  const { denial, isGrantValid } = checkAccess(dependencies, attempt);
  if (!getState().isOnline || (denial && !isDateDenial(denial))) return null;

  const isCurrent = synchronizer.isCurrent();
  // An offline controller enforces only the changes that this phone delivers.
  if (!isGrantValid || !(isCurrent || attempt.getGate().online)) {
    return refreshAccess(dependencies, attempt);
  }
  if (isCurrent && serverClock.getLowerBoundMs() !== null) return null;
  const options = { timeoutMs: REFRESH_TIMEOUT_MS };
  const refresh = dependencies.sendRequest('listGates', {}, options);
  return trackRefresh(dependencies, attempt, refresh);
}

export async function waitBrieflyForRefresh(
  { getState }: Pick<OpenDependencies, 'getState'>,
  attempt: AttemptMachine
): Promise<void> {
  await attempt.waitWhileRunning(
    ({ refreshStatus }) => refreshStatus !== 'pending' || !getState().isOnline,
    MAX_REFRESH_DELAY_MS
  );
}

/**
 * A failure quotes the share's start or hours from the cache, which is stale if
 * the server refused by time what it allows.
 */
export async function refreshStaleLimits(
  dependencies: RefreshDependencies,
  attempt: AttemptMachine,
  { reason, transport }: Refusal
): Promise<void> {
  const isCacheStale =
    transport === 'internet' &&
    (reason === 'not_started' || reason === 'outside_window') &&
    !checkAccess(dependencies, attempt).denial;
  if (!isCacheStale) return;
  // `refreshStatus` can instead report the end of the attempt's first refresh.
  await Promise.allSettled([
    applyTimeout(
      dependencies.clock,
      refreshAccess(dependencies, attempt),
      attempt.state.deadline.getRemainingMs(),
      'refreshAccess'
    ),
  ]);
}
