import {
  CLOSE_CODE_KILLED,
  CLOSE_CODE_REPLACED,
  type BootState,
  type HostFunctions,
  type PageFunctions,
} from '@gatepost/dev-mobile/rpc/phone-contract';
import {
  createSocketRpc,
  type Remote,
} from '@gatepost/dev-mobile/rpc/socket-rpc';
import type { WebSocket } from 'ws';

type Page = Remote<PageFunctions>;

interface PageConnectionOptions {
  hostFunctions: HostFunctions;
  getBootState: () => BootState;
  onPageRequired: () => Promise<unknown>;
  onDisconnect: () => void;
}

export interface PageConnection {
  acceptSocket: (socket: WebSocket) => void;
  /** Waits for a page to load, then runs `action` on it. */
  callPage: <Result>(
    action: (page: Page) => Promise<Result>
  ) => Promise<Result>;
  /** For a change that the boot state also gives to the next page. */
  notifyPage: (action: (page: Page) => Promise<void>) => Promise<void>;
  disconnectPage: () => void;
  /** Ends the app's process. Resolves once the page has reloaded. */
  killPage: () => Promise<void>;
}

/** Tracks the one browser page that currently runs a phone's app. */
export function createPageConnection(
  options: PageConnectionOptions
): PageConnection {
  let connection: { socket: WebSocket; rpc: Page & { $close(): void } } | null =
    null;
  let connected = Promise.withResolvers<void>();

  function disconnectPage(closeCode?: number): void {
    if (!connection) return;
    const { socket, rpc } = connection;
    connection = null;
    connected = Promise.withResolvers();
    // A killed process makes no further storage call.
    socket.removeAllListeners('message');
    socket.close(closeCode);
    rpc.$close();
    options.onDisconnect();
  }

  return {
    disconnectPage,
    acceptSocket(socket) {
      disconnectPage(CLOSE_CODE_REPLACED);
      socket.send(JSON.stringify(options.getBootState()));
      const rpc = createSocketRpc<PageFunctions>(socket, options.hostFunctions);
      connection = { socket, rpc };
      connected.resolve();
      socket.on('close', () => {
        if (connection?.socket === socket) disconnectPage();
      });
    },
    async callPage(action) {
      if (!connection) await options.onPageRequired();
      while (!connection) await connected.promise;
      return action(connection.rpc);
    },
    async notifyPage(action) {
      const notifiedConnection = connection;
      if (!notifiedConnection) return;
      await action(notifiedConnection.rpc).catch((error: unknown) => {
        if (connection === notifiedConnection) throw error;
      });
    },
    async killPage() {
      if (!connection) return;
      disconnectPage(CLOSE_CODE_KILLED);
      await connected.promise;
    },
  };
}
