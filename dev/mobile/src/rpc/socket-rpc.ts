import { createBirpc, type BirpcReturn } from 'birpc';
import { parse, stringify } from 'superjson';

/** The members that the browser's WebSocket and the `ws` package share. */
export interface RpcSocket {
  send(data: string): void;
  addEventListener(
    type: 'message',
    listener: (event: { data: unknown }) => void
  ): void;
}

/** `Functions` as seen from the other end of the socket. */
export type Remote<Functions> = {
  [Name in keyof Functions]: Functions[Name] extends (
    ...parameters: infer Parameters
  ) => infer Result
    ? (...parameters: Parameters) => Promise<Awaited<Result>>
    : never;
};

export type RpcFunction = (...parameters: unknown[]) => unknown;

/** Serves `localFunctions` on `socket` and returns the peer's functions. */
export function createSocketRpc<RemoteFunctions extends object>(
  socket: RpcSocket,
  localFunctions: object,
  resolveFunction?: (name: string) => RpcFunction | undefined
): BirpcReturn<RemoteFunctions, object> {
  return createBirpc<RemoteFunctions, object>(localFunctions, {
    post: (data: string) => socket.send(data),
    on: (handleMessage) =>
      socket.addEventListener('message', ({ data }) => handleMessage(data)),
    serialize: stringify,
    deserialize: (data: string) => parse<unknown>(data),
    resolver: resolveFunction,
    timeout: -1,
  });
}
