import type {
  OpenServerSocket,
  ServerSocketHandlers,
} from '@gatepost/controller/ports/server-socket';
import {
  CONTROLLER_PROOF_FORMAT,
  decodeControllerMessage,
  decodeDocument,
  encodeServerMessage,
  INTERNET_OPEN_TIMEOUT_MS,
  NONCE_BYTES,
  OPEN_COMMAND_FORMAT,
  SERVER_PROOF_FORMAT,
  signDocument,
  type Clock,
  type ControllerMessage,
  type ControllerProof,
  type Grant,
  type OpenCommand,
  type OpenResponse,
  type ServerMessage,
  type ServerProof,
  type Signer,
} from '@gatepost/protocol';
import { getNodeRandomBytes } from '@gatepost/protocol/node-primitives';
import { createRandomId } from './document-issuer.ts';

type MessageOfType<Type> = Extract<ControllerMessage, { type: Type }>;

/** The server's end of one socket. It sends only what the test tells it to. */
export interface FakeServerSocket {
  readonly url: string;
  readonly openedAtMs: number;
  readonly handlers: ServerSocketHandlers;
  readonly messages: ControllerMessage[];
  pingCount: number;
  isOpen: boolean;
  closeSocket(): void;
  sendMessage(message: ServerMessage): void;
  listMessages<Type extends ControllerMessage['type']>(
    type: Type
  ): MessageOfType<Type>[];
  sendChallenge(): ControllerProof;
  sendProof(overrides?: Partial<ServerProof>, signer?: Signer): void;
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
  let commandCount = 0;

  function getControllerProof(): ControllerProof {
    const [message] = socket.listMessages('authenticate');
    const proof =
      message && decodeDocument(CONTROLLER_PROOF_FORMAT, message.proof);
    if (!proof) throw new Error('controller sent no proof');
    return proof;
  }

  const socket: FakeServerSocket = {
    url,
    openedAtMs: clock.getMonotonicMs(),
    handlers,
    messages: [],
    pingCount: 0,
    isOpen: true,
    closeSocket() {
      if (socket.isOpen) queueMicrotask(() => handlers.handleClose());
      socket.isOpen = false;
    },
    sendMessage(message) {
      if (socket.isOpen) handlers.handleMessage(encodeServerMessage(message));
    },
    listMessages: (type) =>
      socket.messages.filter(
        (message): message is MessageOfType<typeof type> =>
          message.type === type
      ),
    sendChallenge() {
      const serverNonce = getNodeRandomBytes(NONCE_BYTES);
      socket.sendMessage({ type: 'challenge', serverNonce });
      return getControllerProof();
    },
    sendProof(overrides, signer = serverSigner) {
      const timeMs = clock.getTimeMs();
      const fields = { ...getControllerProof(), timeMs, ...overrides };
      const proof = signDocument(SERVER_PROOF_FORMAT, fields, signer);
      socket.sendMessage({ type: 'authenticated', proof });
    },
    signOpen(grant, overrides, signer = serverSigner) {
      const command: OpenCommand = {
        ...grant,
        requestId: createRandomId(),
        method: 'internet',
        userVerified: false,
        expiresAtMs: clock.getTimeMs() + INTERNET_OPEN_TIMEOUT_MS,
        connectionNonce: getControllerProof().controllerNonce,
        ...overrides,
      };
      return signDocument(OPEN_COMMAND_FORMAT, command, signer);
    },
    sendOpen(command) {
      const commandId = ++commandCount;
      socket.sendMessage({ type: 'open', commandId, command });
      return socket
        .listMessages('open_result')
        .find((result) => result.commandId === commandId)?.response;
    },
  };
  return socket;
}

/** A synchronous, in-process stand-in for the server's controller endpoint. */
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
      return {
        sendMessage(frame) {
          const message = decodeControllerMessage(frame);
          if (!message) throw new Error('controller sent an undecodable frame');
          if (socket.isOpen) socket.messages.push(message);
        },
        sendPing: () => void socket.pingCount++,
        closeSocket: () => socket.closeSocket(),
      };
    },

    acceptConnection() {
      const socket = getLatestSocket();
      socket.sendChallenge();
      socket.sendProof();
      return socket;
    },
  };
}
