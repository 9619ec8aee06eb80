import type { Gate } from '@gatepost/api-schema';
import type { GatePosition } from '@gatepost/protocol';
import { getGatePosition } from '../cache/gate-position.ts';
import type { OpenAction } from '../outcomes/open-outcome.ts';
import type { ClientState } from '../state/client-state.ts';

/** `toggle` is the action `open` on a motor whose direction is unknown. */
export type GateControl = OpenAction | 'toggle';

/** The position by which the controller would decide a pulse now. */
function getEnforcedPosition(
  state: ClientState,
  gate: Gate,
  timeMs: number
): GatePosition {
  const reading = getGatePosition(state, gate.id, timeMs);
  return reading?.isLive && gate.capabilities.includes('toggle_motor')
    ? reading.position
    : 'unknown';
}

/** Whether the pulse of an open could close the door. */
export function isDirectionUnknown(
  state: ClientState,
  gate: Gate,
  timeMs: number
): boolean {
  return (
    gate.motorInput === 'toggle' &&
    getEnforcedPosition(state, gate, timeMs) === 'unknown'
  );
}

/** What the gate's main button does at the server time `timeMs`. */
export function getGateControl(
  state: ClientState,
  gate: Gate,
  timeMs: number
): GateControl {
  if (gate.motorInput !== 'toggle') return 'open';
  const isNearby = state.nearbyGateIds.includes(gate.id);
  if (isNearby && state.movingGateIds.includes(gate.id)) return 'stop';
  const position = getEnforcedPosition(state, gate, timeMs);
  if (position === 'unknown') return 'toggle';
  return isNearby && position === 'not_closed' ? 'close' : 'open';
}
