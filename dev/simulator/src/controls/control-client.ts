import {
  createSocketRpc,
  type Remote,
  type RpcFunction,
} from '@gatepost/dev-mobile/rpc/socket-rpc';

import {
  CONTROL_SOCKET_PATH,
  type ControllerControls,
  type PhoneControls,
  type SharedControls,
  type SimulatorSnapshot,
} from './control-types.ts';

/** The simulator's controls, for its page and for tests. */
export interface ControlClient {
  shared: Remote<SharedControls>;
  getPhone: (phoneId: string) => Remote<PhoneControls>;
  getController: (controllerId: string) => Remote<ControllerControls>;
}

interface ControlListeners {
  onSnapshot?: (snapshot: SimulatorSnapshot) => void;
  onClose?: () => void;
}

export async function connectControlClient(
  simulatorUrl: string,
  listeners: ControlListeners = {}
): Promise<ControlClient> {
  const socket = new WebSocket(new URL(CONTROL_SOCKET_PATH, simulatorUrl));
  const rpc = createSocketRpc<Record<string, RpcFunction>>(socket, {
    applySnapshot: (snapshot: SimulatorSnapshot) =>
      listeners.onSnapshot?.(snapshot),
  });

  await new Promise((resolve, reject) => {
    socket.addEventListener('open', resolve);
    socket.addEventListener('close', () => {
      reject(new Error(`no simulator is listening at ${simulatorUrl}`));
      rpc.$close();
      listeners.onClose?.();
    });
  });

  /** A call travels as `<target>/<function name>`. */
  function createRemote<Controls>(target: string): Remote<Controls> {
    return new Proxy({} as Remote<Controls>, {
      get: (_object, name) =>
        typeof name === 'string' && name !== 'then'
          ? (...parameters: unknown[]) =>
              rpc.$call(`${target}/${name}`, ...parameters)
          : undefined,
    });
  }

  return {
    shared: createRemote('shared'),
    getPhone: createRemote,
    getController: createRemote,
  };
}
