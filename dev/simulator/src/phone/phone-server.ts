import {
  API_PATH_PREFIX,
  DEVICE_SOCKET_PATH,
  RADIO_SOCKET_PATH,
  REPLACED_PAGE_PATH,
} from '@gatepost/dev-mobile/rpc/phone-contract';
import express from 'express';
import type { WebSocket } from 'ws';

import {
  startLoopbackServer,
  type LoopbackServer,
} from '../http/loopback-server.ts';
import type { PhoneNetwork } from './phone-network.ts';

interface PhoneServerOptions {
  network: PhoneNetwork;
  getBundleDirectory: () => string;
  handleDeviceSocket: (socket: WebSocket) => void;
  handleRadioSocket: (socket: WebSocket) => void;
}

const REPLACED_PAGE_HTML = `<!doctype html>
<html lang="en" style="color-scheme: light dark; font: 16px/1.5 system-ui; text-align: center">
<title>Gatepost</title>
<p style="margin-top: 40vh">This phone is open in another tab.<br><a href="/">Use it here</a></p>
</html>`;

/** One phone's origin: the app's bundle, its API proxy and its hardware. */
export function startPhoneServer(
  options: PhoneServerOptions
): Promise<LoopbackServer> {
  const app = express();
  app.all(`${API_PATH_PREFIX}/*path`, options.network.forwardRequest);
  app.get(['/_expo/*path', '/assets/*path'], (request, response) => {
    // Each of these file names contains a content hash.
    response.sendFile(decodeURIComponent(request.path), {
      root: options.getBundleDirectory(),
      immutable: true,
      maxAge: '1h',
    });
  });
  app.get(REPLACED_PAGE_PATH, (_request, response) =>
    response.send(REPLACED_PAGE_HTML)
  );
  app.get('/{*path}', (_request, response) => {
    response.sendFile('index.html', { root: options.getBundleDirectory() });
  });

  return startLoopbackServer({
    handleRequest: app,
    socketHandlers: {
      [DEVICE_SOCKET_PATH]: options.handleDeviceSocket,
      [RADIO_SOCKET_PATH]: options.handleRadioSocket,
    },
    handleOtherUpgrade: options.network.forwardUpgrade,
  });
}
