import type { Gate } from '@gatepost/api-schema';
import { getAccessStatus } from '../access/access-status.ts';
import type { SessionContext } from '../session/session-context.ts';
import { MAX_CHALLENGE_AGE_MS } from './controller-link.ts';
import type { LinkPool } from './link-pool.ts';
import type { NearbyTracker } from './nearby-tracker.ts';

/** Lets every gate in range advertise once before the strongest is chosen. */
const SELECTION_DELAY_MS = 150;

interface PreconnectionDependencies extends Pick<
  SessionContext,
  | 'appState'
  | 'createSessionTimer'
  | 'getState'
  | 'serverClock'
  | 'subscribeToState'
> {
  links: LinkPool;
  nearby: NearbyTracker;
}

function isAccessAllowed(
  context: PreconnectionDependencies,
  gate: Gate
): boolean {
  const access = getAccessStatus(
    gate,
    context.getState().credentials[gate.id],
    context.serverClock.estimateTimeMs()
  );
  return access.status === 'allowed';
}

function findStrongestGate(
  context: PreconnectionDependencies
): { controller: Gate; peripheralId: string } | undefined {
  return context
    .getState()
    .gates.flatMap((gate) =>
      context.nearby
        .listPeripherals(gate.controllerId)
        .map((scanResult) => ({ ...scanResult, controller: gate }))
    )
    .sort((a, b) => b.rssiDbm - a.rssiDbm)
    .find(({ controller }) => isAccessAllowed(context, controller));
}

/**
 * Connects to the strongest gate when it becomes Nearby, which includes each
 * return to the foreground. The link is held for the lifetime of one challenge,
 * because a controller has only a few connections for everyone at the gate.
 */
export function startPreconnection(context: PreconnectionDependencies): void {
  const { appState, links } = context;
  const selectionTimer = context.createSessionTimer(selectGate);
  const expiryTimer = context.createSessionTimer(() =>
    links.setPreconnection(null)
  );
  let selectedGateId: string | undefined;

  function selectGate(): void {
    const target = appState.isInForeground()
      ? findStrongestGate(context)
      : undefined;
    if (target?.controller.id === selectedGateId) return;
    selectedGateId = target?.controller.id;
    // A connection made during an open would compete with it for the radio.
    const isOpening = Object.values(context.getState().openAttempts).some(
      (attempt) => !('outcome' in attempt)
    );
    links.setPreconnection(isOpening ? null : (target ?? null));
    expiryTimer.restartTimer(MAX_CHALLENGE_AGE_MS);
  }

  context.subscribeToState((state, previousState) => {
    const isUnchanged =
      state.nearbyGateIds === previousState.nearbyGateIds &&
      state.credentials === previousState.credentials;
    if (isUnchanged) return;
    // Android runs no timer in the background, where `nearbyGateIds` is empty.
    const nearbyCount = state.nearbyGateIds.length;
    if (nearbyCount === 0 || nearbyCount === state.gates.length) selectGate();
    else selectionTimer.restartTimer(SELECTION_DELAY_MS);
  });
}
