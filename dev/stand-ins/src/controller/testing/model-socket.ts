import assert from 'node:assert/strict';
import type {
  ServerSocket,
  ServerSocketHandlers,
} from '@gatepost/controller/ports/server-socket';
import {
  CONTROLLER_PROOF_FORMAT,
  decodeControllerMessage,
  decodeDocument,
  encodeServerMessage,
  NONCE_BYTES,
  OPEN_COMMAND_FORMAT,
  SERVER_PROOF_FORMAT,
  signDocument,
  type Clock,
  type ControllerMessage,
  type ControllerProof,
  type OpenCommand,
  type OpenResponse,
  type ServerMessage,
  type ServerProof,
  type Signer,
} from '@gatepost/protocol';
import { getNodeRandomBytes } from '@gatepost/protocol/node-primitives';

/** Delivers one network packet, at once or after a delay. */
export type TransmitPacket = (deliverPacket: () => void) => void;

/** The server's end of an in-process controller socket. */
export interface ModelSocket {
  /** The end that the controller uses. */
  readonly controllerEnd: ServerSocket;
  isOpen: boolean;
  closeSocket(): void;
  sendMessage(message: ServerMessage): void;
  sendPong(): void;
  sendChallenge(): void;
  /** @throws Until the controller has answered the challenge. */
  getControllerProof(): ControllerProof;
  sendProof(overrides?: Partial<ServerProof>, signer?: Signer): void;
  /** Binds `command` to this connection. */
  signCommand(
    command: Omit<OpenCommand, 'connectionNonce'>,
    signer?: Signer
  ): Uint8Array;
  /** `handleResult` is never called if the command or its result is lost. */
  sendCommand(
    command: Uint8Array,
    handleResult: (response: OpenResponse) => void
  ): void;
}

export function createModelSocket(
  controllerHandlers: ServerSocketHandlers,
  options: {
    clock: Clock;
    serverSigner: Signer;
    transmitPacket: TransmitPacket;
    handleMessage: (message: ControllerMessage) => void;
    handlePing: () => void;
  }
): ModelSocket {
  const { clock, serverSigner, transmitPacket } = options;
  const resultHandlers: ((response: OpenResponse) => void)[] = [];
  // As on TCP, frames keep their order whatever delay each packet has.
  const pendingFrames: (() => void)[] = [];
  let controllerProof: ControllerProof | null = null;

  function transmitFrame(deliverFrame: () => void): void {
    pendingFrames.push(deliverFrame);
    transmitPacket(() => socket.isOpen && pendingFrames.shift()?.());
  }

  function receiveFrame(frame: Uint8Array): void {
    const message = decodeControllerMessage(frame);
    assert(
      message && message.type !== 'unknown',
      `frame from the controller failed to decode (${frame.length} bytes)`
    );
    if (message.type === 'authenticate') {
      controllerProof = decodeDocument(CONTROLLER_PROOF_FORMAT, message.proof);
    } else if (message.type === 'open_result') {
      resultHandlers[message.commandId]?.(message.response);
    }
    options.handleMessage(message);
  }

  const socket: ModelSocket = {
    isOpen: true,
    controllerEnd: {
      sendMessage: (frame) => transmitFrame(() => receiveFrame(frame)),
      sendPing: options.handlePing,
      closeSocket: () => socket.closeSocket(),
    },
    closeSocket() {
      if (socket.isOpen) queueMicrotask(() => controllerHandlers.handleClose());
      socket.isOpen = false;
    },
    sendMessage(message) {
      const frame = encodeServerMessage(message);
      transmitFrame(() => controllerHandlers.handleMessage(frame));
    },
    sendPong: () => transmitFrame(() => controllerHandlers.handleHeartbeat()),
    sendChallenge() {
      const serverNonce = getNodeRandomBytes(NONCE_BYTES);
      socket.sendMessage({ type: 'challenge', serverNonce });
    },
    getControllerProof() {
      assert(controllerProof, 'controller sent no proof');
      return controllerProof;
    },
    sendProof(overrides, signer = serverSigner) {
      const timeMs = clock.getTimeMs();
      const fields = { ...socket.getControllerProof(), timeMs, ...overrides };
      const proof = signDocument(SERVER_PROOF_FORMAT, fields, signer);
      socket.sendMessage({ type: 'authenticated', proof });
    },
    signCommand(command, signer = serverSigner) {
      const connectionNonce = socket.getControllerProof().controllerNonce;
      const fields = { connectionNonce, ...command };
      return signDocument(OPEN_COMMAND_FORMAT, fields, signer);
    },
    sendCommand(command, handleResult) {
      const commandId = resultHandlers.push(handleResult) - 1;
      socket.sendMessage({ type: 'open', commandId, command });
    },
  };
  return socket;
}
