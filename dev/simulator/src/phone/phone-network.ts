import type { IncomingMessage, RequestListener } from 'node:http';
import type { Socket } from 'node:net';

import { API_PATH_PREFIX } from '@gatepost/dev-mobile/rpc/phone-contract';
import type { FakeDevice } from '@gatepost/dev-phone/devices/fake-device';
import { createProxyServer } from 'httpxy';

import type { NetworkFault } from '../controls/control-types.ts';
import type { UpgradeHandler } from '../http/loopback-server.ts';

export interface ApiRequest {
  method: string;
  path: string;
}

export interface PhoneNetwork {
  /** Every request that the app attempted, delivered or not. */
  readonly requests: ApiRequest[];
  forwardRequest: RequestListener;
  forwardUpgrade: UpgradeHandler;
  setFault: (fault: NetworkFault) => void;
}

/**
 * The phone's route to the API: a same-origin reverse proxy, so the server
 * needs no CORS. Airplane mode and faults destroy its sockets, open ones too.
 */
export function createPhoneNetwork(
  device: FakeDevice,
  serverUrl: string,
  onSessionToken: (sessionToken: string) => void
): PhoneNetwork {
  const proxy = createProxyServer({ target: serverUrl, agent: false });
  const requests: ApiRequest[] = [];
  const requestSockets = new Set<Socket>();
  const pushSockets = new Set<Socket>();
  let fault: NetworkFault = 'none';

  function destroyBlockedSockets(): void {
    const isServerBlocked =
      device.settings.getState().isAirplaneMode ||
      fault === 'server_unreachable';
    if (isServerBlocked) requestSockets.forEach((socket) => socket.destroy());
    if (isServerBlocked || fault === 'push_unreachable') {
      pushSockets.forEach((socket) => socket.destroy());
    }
  }

  /** Returns whether `request` may pass, and rewrites its URL for the server. */
  function admitRequest(request: IncomingMessage): boolean {
    request.url = request.url?.slice(API_PATH_PREFIX.length);
    // A native app sends no Origin header.
    delete request.headers.origin;
    destroyBlockedSockets();
    return !request.socket.destroyed;
  }

  device.settings.subscribe(destroyBlockedSockets);

  return {
    requests,
    forwardRequest(request, response) {
      const { socket } = request;
      requestSockets.add(socket);
      response.on('close', () => requestSockets.delete(socket));
      const sessionToken = request.headers.authorization?.split(' ')[1];
      if (sessionToken) onSessionToken(sessionToken);
      const isAdmitted = admitRequest(request);
      requests.push({ method: request.method ?? '', path: request.url ?? '' });
      if (isAdmitted)
        proxy.web(request, response).catch(() => socket.destroy());
    },
    forwardUpgrade(request, socket, head) {
      pushSockets.add(socket);
      socket.on('close', () => pushSockets.delete(socket));
      if (admitRequest(request)) {
        proxy.ws(request, socket, {}, head).catch(() => socket.destroy());
      }
    },
    setFault(newFault) {
      fault = newFault;
      destroyBlockedSockets();
    },
  };
}
