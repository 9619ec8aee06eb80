import { create } from 'zustand';

import {
  connectControlClient,
  type ControlClient,
} from '../controls/control-client.ts';
import type { SimulatorSnapshot } from '../controls/control-types.ts';

const RECONNECT_DELAY_MS = 1000;

interface SimulatorState {
  client: ControlClient | null;
  snapshot: SimulatorSnapshot | null;
  isDisconnected: boolean;
  errorMessage: string | null;
}

export const useSimulatorStore = create<SimulatorState>(() => ({
  client: null,
  snapshot: null,
  isDisconnected: false,
  errorMessage: null,
}));

const { getState, setState } = useSimulatorStore;

/** Reconnects for as long as the page is open, so it survives a restart. */
export function connectToSimulator(): void {
  connectControlClient(location.origin, {
    onSnapshot: (snapshot) => setState({ snapshot, isDisconnected: false }),
    onClose() {
      setState({ client: null, snapshot: null, isDisconnected: true });
      setTimeout(connectToSimulator, RECONNECT_DELAY_MS);
    },
  }).then(
    (client) => setState({ client }),
    () => setState({ isDisconnected: true })
  );
}

/** Runs a control from an event handler, and shows its failure on the page. */
export function runControl(
  action: (client: ControlClient) => Promise<unknown>
): void {
  const { client } = getState();
  if (!client) return;
  setState({ errorMessage: null });
  action(client).catch((error: Error) =>
    setState({ errorMessage: error.message })
  );
}
