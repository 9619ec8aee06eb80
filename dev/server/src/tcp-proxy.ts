import {
  connect,
  createServer,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import pg from 'pg';
import { listenOnLoopback } from './listen-on-loopback.ts';

/** `refuse` closes every connection. `freeze` keeps them open and passes no data. */
export type ProxyMode = 'forward' | 'refuse' | 'freeze';

export interface TcpProxy {
  port: number;
  setMode: (mode: ProxyMode) => void;
  cutConnections: () => void;
  /** Makes the existing connections half-open; new ones are unaffected. */
  freezeConnections: () => void;
  stopProxy: () => Promise<void>;
}

/** A loopback proxy that injects network faults. */
export async function startTcpProxy(target: NetConnectOpts): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source.setNoDelay());
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    if (mode === 'freeze') source.pause();
  }

  function cutConnections(): void {
    for (const socket of sockets) socket.destroy();
  }

  function freezeConnections(): void {
    for (const socket of sockets) socket.pause();
  }

  const server = createServer((client) => {
    if (mode === 'refuse') return void client.destroy();
    const upstream = connect(target);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });

  return {
    port: await listenOnLoopback(server),
    cutConnections,
    freezeConnections,
    setMode(nextMode) {
      mode = nextMode;
      if (mode === 'refuse') cutConnections();
      else if (mode === 'freeze') freezeConnections();
      else for (const socket of sockets) socket.resume();
    },
    stopProxy() {
      cutConnections();
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
}

/** `url` reaches the database of `databaseUrl` through the proxy. */
export async function startDatabaseProxy(
  databaseUrl: string
): Promise<TcpProxy & { url: string }> {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
  );
  const url = new URL(`postgres://127.0.0.1:${proxy.port}/${database}`);
  url.username = encodeURIComponent(user ?? '');
  url.password = encodeURIComponent(password ?? '');
  return { ...proxy, url: url.href };
}
