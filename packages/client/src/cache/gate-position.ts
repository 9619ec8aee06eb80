import { SECOND_MS } from '@gatepost/protocol';
import { getAccessStatus } from '../access/access-status.ts';
import type { ClientState, PositionReading } from '../state/client-state.ts';
import { findGate, isReachableOverInternet } from '../state/selectors.ts';

/** Allows for two missed polls. */
const MAX_LIVE_READING_AGE_MS = 10 * SECOND_MS;

export interface CurrentPosition extends PositionReading {
  /** False if the gate may have moved since `observedAtMs`. */
  isLive: boolean;
}

/** Whether the server would push a change of the gate's position. */
export function isPositionPushed(state: ClientState, gateId: string): boolean {
  return state.isPushConnected && isReachableOverInternet(state, gateId);
}

/** Null without a sensor or a reading, and while the user may not open the gate. */
export function getGatePosition(
  state: ClientState,
  gateId: string,
  timeMs: number
): CurrentPosition | null {
  const gate = findGate(state, gateId);
  if (!gate?.hasSensor) return null;
  const access = getAccessStatus(gate, state.credentials[gateId], timeMs);
  if (access.status !== 'allowed') return null;

  const reading = state.positionReadings[gateId];
  const fromBluetooth = reading && {
    ...reading,
    isLive: Math.abs(timeMs - reading.observedAtMs) < MAX_LIVE_READING_AGE_MS,
  };
  if (!gate.position) return fromBluetooth ?? null;
  const fromServer = {
    position: gate.position.state,
    observedAtMs: Date.parse(gate.position.reportedAt),
    isLive: isPositionPushed(state, gateId),
  };
  const isBluetoothNewer =
    fromBluetooth &&
    fromBluetooth.observedAtMs > fromServer.observedAtMs &&
    (fromBluetooth.isLive || !fromServer.isLive);
  return isBluetoothNewer ? fromBluetooth : fromServer;
}
