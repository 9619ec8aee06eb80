import type { RouteName } from '@gatepost/api-schema';
import { ApiError, type ApiClient } from '@gatepost/client';
import type { FakeDevice } from '../devices/fake-device.ts';

/** The path between one phone's API client and the server. */
export interface SimulatedNetwork {
  /** The route of every request that left the phone, in order. */
  readonly sentRouteNames: RouteName[];
  /** Decides whether, when and how often a request is forwarded. */
  interceptRequest?: <Output>(
    name: RouteName,
    forwardRequest: () => Promise<Output>
  ) => Promise<Output>;
}

export function createConnectionError(name: RouteName): ApiError {
  return new ApiError({
    kind: 'unreachable',
    message: `${name} lost its connection`,
  });
}

/** Airplane mode fails new requests, and the responses of requests in flight. */
export function routeThroughNetwork(
  api: ApiClient,
  network: SimulatedNetwork,
  device: FakeDevice
): ApiClient {
  function assertConnected(name: RouteName): void {
    if (device.settings.getState().isAirplaneMode) {
      throw createConnectionError(name);
    }
  }

  return {
    ...api,
    async sendRequest(name, input, options) {
      assertConnected(name);
      network.sentRouteNames.push(name);
      const output = await (network.interceptRequest
        ? network.interceptRequest(name, () =>
            api.sendRequest(name, input, options)
          )
        : api.sendRequest(name, input, options));
      assertConnected(name);
      return output;
    },
  };
}
