import assert from 'node:assert/strict';
import type { OpenServerSocket } from '@gatepost/controller/ports/server-socket';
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
  type OpenCommand,
  type OpenResponse,
  type ServerMessage,
} from '@gatepost/protocol';
import type { GateModel } from './gate-model.ts';

/** Delivers one network packet after a delay. */
export type TransmitPacket = (deliverPacket: () => void) => void;

/** The model server's end of the controller's WebSocket. */
export interface ControllerEndpoint {
  openServerSocket: OpenServerSocket;
  isConnected(): boolean;
  pushPolicy(): void;
  /** Stays pending if the command or its result is lost. */
  sendOpen(
    command: Omit<OpenCommand, 'connectionNonce'>
  ): Promise<OpenResponse>;
}

interface Session {
  connectionNonce: Uint8Array;
  sendMessage: (message: ServerMessage) => void;
}

export function createControllerEndpoint(
  model: GateModel,
  clock: Clock,
  transmitPacket: TransmitPacket
): ControllerEndpoint {
  const { issuer } = model;
  const resultCallbacks: ((response: OpenResponse) => void)[] = [];
  let session: Session | null = null;

  function pushPolicy(): void {
    session?.sendMessage({ type: 'policy', policy: model.signPolicy() });
  }

  function handleMessage(
    message: ControllerMessage | null,
    sendMessage: Session['sendMessage']
  ): void {
    if (message?.type === 'authenticate') {
      const handshake = decodeDocument(CONTROLLER_PROOF_FORMAT, message.proof);
      assert(handshake, 'proof must be a controller proof');
      const proof = signDocument(
        SERVER_PROOF_FORMAT,
        { ...handshake, timeMs: clock.getTimeMs() },
        issuer.serverSigner
      );
      session = { connectionNonce: handshake.controllerNonce, sendMessage };
      sendMessage({ type: 'authenticated', proof });
      pushPolicy();
    } else if (message?.type === 'time_request') {
      sendMessage({
        type: 'time',
        timeToken: issuer.signTimeToken(message.nonce),
      });
    } else if (message?.type === 'events') {
      sendMessage({
        type: 'events_acknowledged',
        acknowledgement: model.storeEventBatch(message.batch),
      });
    } else if (message?.type === 'open_result') {
      resultCallbacks[message.commandId]?.(message.response);
    }
  }

  return {
    pushPolicy,
    isConnected: () => session !== null,
    sendOpen: (fields) =>
      new Promise((resolve) => {
        session?.sendMessage({
          type: 'open',
          commandId: resultCallbacks.push(resolve) - 1,
          command: signDocument(
            OPEN_COMMAND_FORMAT,
            { ...fields, ...session },
            issuer.serverSigner
          ),
        });
      }),
    openServerSocket(_url, handlers) {
      // As on TCP, frames keep their order whatever delay each packet has.
      const pendingFrames: (() => void)[] = [];
      let isOpen = true;

      function transmitFrame(deliverFrame: () => void): void {
        pendingFrames.push(deliverFrame);
        transmitPacket(() => isOpen && pendingFrames.shift()?.());
      }

      function sendMessage(message: ServerMessage): void {
        transmitFrame(() =>
          handlers.handleMessage(encodeServerMessage(message))
        );
      }

      sendMessage({
        type: 'challenge',
        serverNonce: new Uint8Array(NONCE_BYTES),
      });
      return {
        sendMessage: (frame) =>
          transmitFrame(() =>
            handleMessage(decodeControllerMessage(frame), sendMessage)
          ),
        sendPing: () => transmitFrame(() => handlers.handleHeartbeat()),
        closeSocket() {
          if (isOpen) queueMicrotask(() => handlers.handleClose());
          if (session?.sendMessage === sendMessage) session = null;
          isOpen = false;
        },
      };
    },
  };
}
