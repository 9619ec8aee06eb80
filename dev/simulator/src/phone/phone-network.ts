import type { IncomingMessage, RequestListener } from 'node:http';
import type { Socket } from 'node:net';

import { ROUTES, type RouteName } from '@gatepost/api-schema';
import { API_PATH_PREFIX } from '@gatepost/dev-mobile/rpc/phone-contract';
import { createProxyServer } from 'httpxy';

import type { UpgradeHandler } from '../http/loopback-server.ts';
import type { PhoneContext } from './phone-context.ts';

export interface ApiRequest {
  method: string;
  path: string;
}

export interface PhoneNetwork {
  /** Every request that the app attempted, delivered or not. */
  readonly requests: ApiRequest[];
  forwardRequest: RequestListener;
  forwardUpgrade: UpgradeHandler;
}

export function matchesRoute(
  request: ApiRequest,
  routeName: RouteName
): boolean {
  const { method, path } = ROUTES[routeName];
  const pathPattern = new RegExp(`^${path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`);
  return (
    request.method.toLowerCase() === method && pathPattern.test(request.path)
  );
}

/**
 * The phone's route to the API: a same-origin reverse proxy, so the server
 * needs no CORS. Airplane mode and faults destroy its sockets, open ones too.
 */
export function createPhoneNetwork(
  { device, state }: PhoneContext,
  serverUrl: string
): PhoneNetwork {
  const proxy = createProxyServer({ target: serverUrl, agent: false });
  const requests: ApiRequest[] = [];
  const requestSockets = new Set<Socket>();
  const pushSockets = new Set<Socket>();

  function destroyBlockedSockets(): void {
    const fault = state.getState().networkFault;
    const isServerBlocked =
      device.settings.getState().isAirplaneMode ||
      fault === 'server_unreachable';
    if (isServerBlocked) requestSockets.forEach((socket) => socket.destroy());
    if (isServerBlocked || fault !== 'none') {
      pushSockets.forEach((socket) => socket.destroy());
    }
  }

  /** Returns whether `request` may pass, and rewrites its URL for the server. */
  function admitRequest(request: IncomingMessage): boolean {
    request.url = request.url?.slice(API_PATH_PREFIX.length);
    // A native app sends no Origin header.
    delete request.headers.origin;
    destroyBlockedSockets();
    return (
      !request.socket.destroyed &&
      state.getState().networkFault !== 'connection_hangs'
    );
  }

  proxy.on('proxyRes', (_serverResponse, request) => {
    const { responseFault } = state.getState();
    const { method = '', url: path = '' } = request;
    if (!responseFault || method === 'GET' || method === 'HEAD') return;
    const { routeName, isDelivered, nextFault = 'none' } = responseFault;
    if (routeName && !matchesRoute({ method, path }, routeName)) return;
    requestSockets.delete(request.socket);
    // Chromium itself repeats a request whose connection closes with no bytes.
    if (!isDelivered)
      request.socket.end('HTTP/1.1 200 OK\r\nContent-Length: 1\r\n\r\n');
    state.setState({ responseFault: null, networkFault: nextFault });
  });

  device.settings.subscribe(destroyBlockedSockets);
  state.subscribe(destroyBlockedSockets);

  return {
    requests,
    forwardRequest(request, response) {
      const { socket } = request;
      requestSockets.add(socket);
      response.on('close', () => requestSockets.delete(socket));
      const sessionToken = request.headers.authorization?.split(' ')[1];
      if (sessionToken) state.setState({ sessionToken });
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
  };
}
