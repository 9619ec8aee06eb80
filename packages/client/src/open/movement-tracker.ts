import type { Gate } from '@gatepost/api-schema';
import {
  MOVEMENT_TIMEOUT_MS,
  SECOND_MS,
  waitForDelay,
  type Clock,
} from '@gatepost/protocol';
import type { CachedGrant } from '../access/decode-credentials.ts';
import { LinkError } from '../bluetooth/controller-link.ts';
import { getGatePosition, isPositionPushed } from '../cache/gate-position.ts';
import { readPosition } from '../maintenance/read-position.ts';
import { createDeadline, type Deadline } from './attempt-deadline.ts';
import type { OpenDependencies } from './open-dependencies.ts';
import type { PulseResult } from './route-result.ts';

const REPORT_POLL_INTERVAL_MS = SECOND_MS / 2;
/** How long after `MOVEMENT_TIMEOUT_MS` the controller's report can arrive. */
const REPORT_TIMEOUT_MS = 5 * SECOND_MS;

export interface Pulse extends PulseResult {
  gate: Gate;
  requestId: string;
  grant: CachedGrant | null;
}

/**
 * Returns a function that follows a pulse of this phone. It lists a toggle motor
 * in `movingGateIds` during its travel, and calls `onNoMovement` if a sensor
 * still reads closed.
 */
export function createMovementTracker(
  dependencies: Pick<
    OpenDependencies,
    | 'addCleanup'
    | 'appState'
    | 'getDeviceSigner'
    | 'getState'
    | 'links'
    | 'nearby'
    | 'pushChannel'
    | 'reportError'
    | 'serverClock'
    | 'setState'
    | 'subscribeToState'
  >,
  sessionClock: Clock,
  onNoMovement: (gate: Gate) => void
): (pulse: Pulse) => void {
  const { addCleanup, appState, getState, links, nearby, pushChannel } =
    dependencies;
  const travelEnds = new Map<string, Deadline>();
  const latestPulses = new Map<string, Pulse>();

  function hasClosed(gateId: string): boolean {
    const timeMs = dependencies.serverClock.estimateTimeMs();
    return (
      latestPulses.get(gateId)?.action === 'close' &&
      getGatePosition(getState(), gateId, timeMs)?.position === 'closed'
    );
  }

  function publishTravels(): void {
    if (travelEnds.size === 0) return;
    for (const [gateId, end] of travelEnds) {
      if (end.getRemainingMs() === 0 || hasClosed(gateId)) {
        travelEnds.delete(gateId);
      }
    }
    dependencies.setState({ movingGateIds: [...travelEnds.keys()] });
  }

  function trackTravel({ gate, action, ageMs }: Pulse): void {
    const remainingMs = action === 'stop' ? 0 : gate.travelTimeMs - ageMs;
    travelEnds.set(gate.id, createDeadline(sessionClock, remainingMs));
    publishTravels();
    if (remainingMs > 0) sessionClock.setTimer(publishTravels, remainingMs);
  }

  function reportNoMovement(gate: Gate): void {
    travelEnds.set(gate.id, createDeadline(sessionClock, 0));
    publishTravels();
    onNoMovement(gate);
  }

  /** Resolves with null if the controller gives no answer. */
  async function checkNoMovement(pulse: Pulse): Promise<boolean | null> {
    const { gate, grant, requestId } = pulse;
    const [peripheral] = nearby.listPeripherals(gate.controllerId);
    if (!peripheral || isPositionPushed(getState(), gate.id)) return null;
    const lease = links.acquireLease(peripheral.peripheralId, 'maintenance');
    try {
      const peer = { lease, controller: gate, grant };
      const response = await readPosition(dependencies, peer, gate.id);
      return response?.unmovedRequestId === requestId;
    } catch (error) {
      if (error instanceof LinkError) return null;
      throw error;
    } finally {
      lease.releaseLease();
    }
  }

  /** Asks over Bluetooth unless the server would push `gate_not_moved`. */
  async function watchSensor(pulse: Pulse): Promise<void> {
    const deadline = createDeadline(
      sessionClock,
      MOVEMENT_TIMEOUT_MS + REPORT_TIMEOUT_MS
    );
    const isRelevant = (): boolean =>
      latestPulses.get(pulse.gate.id) === pulse &&
      deadline.getRemainingMs() > 0;
    await waitForDelay(sessionClock, MOVEMENT_TIMEOUT_MS);
    let isUnmoved: boolean | null = null;
    while (isUnmoved === null && isRelevant()) {
      await waitForDelay(sessionClock, REPORT_POLL_INTERVAL_MS);
      isUnmoved = await checkNoMovement(pulse);
    }
    if (isUnmoved && isRelevant()) reportNoMovement(pulse.gate);
  }

  // Timers do not run in the background.
  addCleanup(appState.subscribeToForeground(publishTravels));
  dependencies.subscribeToState(publishTravels);
  addCleanup(
    pushChannel.onMessage((message) => {
      if (message.type !== 'gate_not_moved') return;
      const pulse = latestPulses.get(message.gateId);
      if (pulse?.requestId === message.requestId) reportNoMovement(pulse.gate);
    })
  );

  return (pulse) => {
    const { gate, action = 'toggle' } = pulse;
    latestPulses.set(gate.id, pulse);
    if (!gate.capabilities.includes('toggle_motor')) return;
    if (gate.motorInput === 'toggle') trackTravel(pulse);
    if (gate.hasSensor && gate.type !== 'door' && action === 'toggle') {
      watchSensor(pulse).catch(dependencies.reportError);
    }
  };
}
