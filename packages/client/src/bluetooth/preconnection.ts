import type { Gate } from '@gatepost/api-schema';
import { getAccessStatus } from '../access/access-status.ts';
import type { ServiceContext } from '../maintenance/service-context.ts';
import { MAX_CHALLENGE_AGE_MS } from './controller-link.ts';

/** Lets every gate in range advertise once before the strongest is chosen. */
const SELECTION_DELAY_MS = 150;

function canOpenWithoutPrompt(context: ServiceContext, gate: Gate): boolean {
  const access = getAccessStatus(
    gate,
    context.getState().credentials[gate.id],
    context.serverClock.estimateTimeMs()
  );
  return (
    access.status === 'allowed' &&
    access.grant !== null &&
    !access.needsBiometric
  );
}

function findStrongestGate(
  context: ServiceContext
): { controller: Gate; peripheralId: string } | undefined {
  return context
    .getState()
    .gates.flatMap((gate) =>
      context.nearby
        .listPeripherals(gate.controllerId)
        .map((sighting) => ({ ...sighting, controller: gate }))
    )
    .sort((a, b) => b.rssiDbm - a.rssiDbm)
    .find(({ controller }) => canOpenWithoutPrompt(context, controller));
}

/**
 * Connects to the strongest gate when it becomes Nearby, which includes each
 * return to the foreground. The link is held for the lifetime of one challenge,
 * because a controller has only a few connections for everyone at the gate.
 */
export function startPreconnection(context: ServiceContext): void {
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
