import type {
  OpenServerSocket,
  ServerSocketHandlers,
} from '@gatepost/controller/ports/server-socket';
import {
  INTERNET_OPEN_TIMEOUT_MS,
  type Clock,
  type ControllerMessage,
  type Grant,
  type OpenCommand,
  type OpenResponse,
  type Signer,
} from '@gatepost/protocol';
import { createRandomId } from './document-issuer.ts';
import { createModelSocket, type ModelSocket } from './model-socket.ts';

type MessageOfType<Type> = Extract<ControllerMessage, { type: Type }>;

/** A synchronous socket that records messages, and sends only what the test tells it to. */
export interface FakeServerSocket extends ModelSocket {
  readonly url: string;
  readonly openedAtMs: number;
  readonly handlers: ServerSocketHandlers;
  readonly messages: ControllerMessage[];
  pingCount: number;
  listMessages<Type extends ControllerMessage['type']>(
    type: Type
  ): MessageOfType<Type>[];
  signOpen(
    grant: Grant,
    overrides?: Partial<OpenCommand>,
    signer?: Signer
  ): Uint8Array;
  sendOpen(command: Uint8Array): OpenResponse | undefined;
}

export interface FakeServer {
  readonly sockets: FakeServerSocket[];
  openServerSocket: OpenServerSocket;
  getLatestSocket(): FakeServerSocket;
  /** Completes the handshake on the latest socket. */
  acceptConnection(): FakeServerSocket;
}

function createFakeSocket(
  url: string,
  handlers: ServerSocketHandlers,
  { clock, serverSigner }: { clock: Clock; serverSigner: Signer }
): FakeServerSocket {
  const messages: ControllerMessage[] = [];
  const modelSocket = createModelSocket(handlers, {
    clock,
    serverSigner,
    transmitPacket: (deliverPacket) => deliverPacket(),
    handleMessage: (message) => void messages.push(message),
    handlePing: () => void socket.pingCount++,
  });

  const socket: FakeServerSocket = Object.assign(modelSocket, {
    url,
    openedAtMs: clock.getMonotonicMs(),
    handlers,
    messages,
    pingCount: 0,
    listMessages: (type) =>
      messages.filter(
        (message): message is MessageOfType<typeof type> =>
          message.type === type
      ),
    signOpen: (grant, overrides, signer) =>
      modelSocket.signCommand(
        {
          ...grant,
          requestId: createRandomId(),
          method: 'internet',
          userVerified: false,
          expiresAtMs: clock.getTimeMs() + INTERNET_OPEN_TIMEOUT_MS,
          ...overrides,
        },
        signer
      ),
    sendOpen(command) {
      let result: OpenResponse | undefined;
      modelSocket.sendCommand(command, (response) => (result = response));
      return result;
    },
  } satisfies Omit<FakeServerSocket, keyof ModelSocket>);
  return socket;
}

/** An in-process stand-in for the server's controller endpoint. */
export function createFakeServer(options: {
  clock: Clock;
  serverSigner: Signer;
}): FakeServer {
  const sockets: FakeServerSocket[] = [];

  function getLatestSocket(): FakeServerSocket {
    const socket = sockets.at(-1);
    if (!socket) throw new Error('controller opened no socket');
    return socket;
  }

  return {
    sockets,
    getLatestSocket,

    openServerSocket(url, handlers) {
      const socket = createFakeSocket(url, handlers, options);
      sockets.push(socket);
      return socket.controllerEnd;
    },

    acceptConnection() {
      const socket = getLatestSocket();
      socket.sendChallenge();
      socket.sendProof();
      return socket;
    },
  };
}
