import type { GateStateResponse } from '@gatepost/protocol';
import {
  sendCommand,
  type ExchangeDependencies,
  type Peer,
} from '../bluetooth/exchange.ts';
import type { SessionContext } from '../session/session-context.ts';
import { replaceEntry } from '../state/by-gate-id.ts';

export type PositionDependencies = ExchangeDependencies &
  Pick<SessionContext, 'getState' | 'serverClock' | 'setState'>;

/** Updates `positionReadings`. Resolves with null if the controller refuses. */
export async function readPosition(
  context: PositionDependencies,
  peer: Peer,
  gateId: string
): Promise<GateStateResponse | null> {
  const response = await sendCommand(context, peer, { type: 'get_gate_state' });
  if (response.type !== 'gate_state') return null;
  context.setState({
    positionReadings: replaceEntry(
      context.getState().positionReadings,
      gateId,
      {
        position: response.position,
        observedAtMs: context.serverClock.estimateTimeMs(),
      }
    ),
  });
  return response;
}
