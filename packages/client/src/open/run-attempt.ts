import { createOpenFailure, type Transport } from '../outcomes/open-outcome.ts';
import type { AttemptMachine, AttemptState } from './attempt-machine.ts';
import { authorizeRequest, enforceCachedAccess } from './authorize-request.ts';
import { runBluetoothRoute } from './bluetooth-route.ts';
import { checkAccess } from './check-access.ts';
import { runInternetRoute } from './internet-route.ts';
import type { OpenDependencies } from './open-dependencies.ts';
import { isUnanswered } from './request-tracker.ts';
import {
  isConclusive,
  selectResult,
  type RouteResult,
} from './route-result.ts';
import { refreshStaleLimits, startRefresh } from './state-refresh.ts';

/** Longer than either route waits for a response after its request's expiry. */
const RESPONSE_GRACE_MS = 1100;

const ROUTES = { bluetooth: runBluetoothRoute, internet: runInternetRoute };

async function runRoute(
  dependencies: OpenDependencies,
  attempt: AttemptMachine,
  transport: Transport
): Promise<void> {
  const { state } = attempt;
  await ROUTES[transport](dependencies, attempt);
  const result = state.results[transport];
  if (result && isConclusive(result)) attempt.stopAttempt();
  attempt.updateState({
    activeRoutes: state.activeRoutes.filter((route) => route !== transport),
  });
}

/** Starts the refresh, the authorization and both routes at once. */
async function runTasks(
  dependencies: OpenDependencies,
  attempt: AttemptMachine
): Promise<void> {
  void startRefresh(dependencies, attempt)?.then(() =>
    enforceCachedAccess(dependencies, attempt)
  );
  // Without a valid grant, the prompt waits until a route has a use for it.
  const authorization = checkAccess(dependencies, attempt).isGrantValid
    ? authorizeRequest(dependencies, attempt)
    : enforceCachedAccess(dependencies, attempt);
  const transports: Transport[] = attempt.isRunning()
    ? ['bluetooth', 'internet']
    : [];
  attempt.showStage('connecting', 'bluetooth');
  await Promise.all([
    authorization,
    ...transports.map((transport) =>
      runRoute(dependencies, attempt, transport)
    ),
  ]);
}

/** Depends on no task, so that one which hangs cannot outlast the deadline. */
async function waitForEnd(attempt: AttemptMachine): Promise<void> {
  while (attempt.isRunning()) {
    const { deadline } = attempt.state;
    await attempt.waitWhileRunning(
      (state) => state.deadline !== deadline,
      deadline.getRemainingMs()
    );
  }
}

function endAttempt(attempt: AttemptMachine): void {
  attempt.stopAttempt(
    attempt.state.phase === 'prompting'
      ? createOpenFailure('request_expired')
      : undefined
  );
}

function hasPulse({ results }: Readonly<AttemptState>): boolean {
  return Object.values(results).some(({ type }) => type === 'opened');
}

/** Once a failure is reported, no request in transit may fire the relay. */
async function waitForWrittenRequests(
  { clock }: Pick<OpenDependencies, 'clock'>,
  attempt: AttemptMachine
): Promise<void> {
  for (const request of attempt.requests.listRequests()) {
    const getLifetimeMs = (): number =>
      Math.ceil(request.expiresAtMs - clock.getMonotonicMs());
    await attempt.waitUntil(
      (state) => hasPulse(state) || request.status !== 'pending',
      getLifetimeMs() + RESPONSE_GRACE_MS
    );
    await attempt.waitUntil(
      (state) =>
        hasPulse(state) || !isUnanswered(request) || getLifetimeMs() <= 0,
      getLifetimeMs()
    );
  }
}

/**
 * Runs until a conclusive result, a decision of the phone, the end of both
 * routes or the deadline. Resolves with the most informative result, if any.
 */
export async function runAttempt(
  dependencies: OpenDependencies,
  attempt: AttemptMachine
): Promise<RouteResult | undefined> {
  const { state } = attempt;
  runTasks(dependencies, attempt).then(
    () => endAttempt(attempt),
    (error: unknown) => {
      dependencies.reportError(error);
      attempt.stopAttempt(createOpenFailure('internal_error'));
    }
  );
  await waitForEnd(attempt);
  endAttempt(attempt);
  await waitForWrittenRequests(dependencies, attempt);
  const isInRange = state.bluetoothStatus !== 'absent';
  const result = selectResult(
    state.results,
    isInRange ? 'bluetooth' : 'internet'
  );
  if (result?.type === 'refused') {
    await refreshStaleLimits(dependencies, attempt, result);
  }
  return result;
}
