import type { EventEmitter } from 'node:events';

import {
  createSocketRpc,
  type RpcFunction,
} from '@gatepost/dev-mobile/rpc/socket-rpc';
import express from 'express';
import type { WebSocket } from 'ws';

import {
  startLoopbackServer,
  type LoopbackServer,
} from '../http/loopback-server.ts';
import { createPageRouter } from '../http/page-router.ts';
import {
  CONTROL_SOCKET_PATH,
  type SimulatorSnapshot,
} from './control-types.ts';

interface ControlServerOptions {
  port?: number;
  /** `target` is `shared`, a phone id or a controller id. */
  findControls: (target: string) => object | undefined;
  getSnapshot: () => SimulatorSnapshot;
  /** Emits `change` when the snapshot may differ. */
  changes: EventEmitter;
}

interface SnapshotReceiver {
  applySnapshot: (snapshot: SimulatorSnapshot) => void;
}

/** Serves the simulator page, and the socket that `connectControlClient` uses. */
export function startControlServer(
  options: ControlServerOptions
): Promise<LoopbackServer> {
  function resolveFunction(qualifiedName: string): RpcFunction | undefined {
    const [target = '', name = ''] = qualifiedName.split('/');
    const controls = options.findControls(target) as
      Record<string, RpcFunction> | undefined;
    return controls?.[name];
  }

  function serveControls(socket: WebSocket): void {
    const client = createSocketRpc<SnapshotReceiver>(
      socket,
      {},
      resolveFunction
    );
    function sendSnapshot(): void {
      void client.applySnapshot.asEvent(options.getSnapshot());
    }
    options.changes.on('change', sendSnapshot);
    socket.on('close', () => options.changes.off('change', sendSnapshot));
    sendSnapshot();
  }

  return startLoopbackServer({
    port: options.port,
    handleRequest: express().use(createPageRouter()),
    socketHandlers: { [CONTROL_SOCKET_PATH]: serveControls },
  });
}
