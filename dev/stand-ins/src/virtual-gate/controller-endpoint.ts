import type { OpenServerSocket } from '@gatepost/controller/ports/server-socket';
import type {
  Clock,
  ControllerMessage,
  OpenCommand,
  OpenResponse,
} from '@gatepost/protocol';
import {
  createModelSocket,
  type ModelSocket,
  type TransmitPacket,
} from '../controller/testing/model-socket.ts';
import type { GateModel } from './gate-model.ts';

export type { TransmitPacket };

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

export function createControllerEndpoint(
  model: GateModel,
  clock: Clock,
  transmitPacket: TransmitPacket
): ControllerEndpoint {
  const { issuer } = model;
  let session: ModelSocket | null = null;

  function pushPolicy(): void {
    session?.sendMessage({ type: 'policy', policy: model.signPolicy() });
  }

  function handleMessage(
    socket: ModelSocket,
    message: ControllerMessage
  ): void {
    switch (message.type) {
      case 'authenticate':
        session = socket;
        socket.sendProof();
        return pushPolicy();
      case 'time_request':
        return socket.sendMessage({
          type: 'time',
          timeToken: issuer.signTimeToken(message.nonce),
        });
      case 'events':
        return socket.sendMessage({
          type: 'events_acknowledged',
          acknowledgement: model.storeEventBatch(message.batch),
        });
    }
  }

  return {
    pushPolicy,
    isConnected: () => session?.isOpen ?? false,
    sendOpen: (command) =>
      new Promise((resolve) => {
        session?.sendCommand(session.signCommand(command), resolve);
      }),
    openServerSocket(_url, handlers) {
      const socket: ModelSocket = createModelSocket(handlers, {
        clock,
        serverSigner: issuer.serverSigner,
        transmitPacket,
        handleMessage: (message) => handleMessage(socket, message),
        handlePing: () => socket.sendPong(),
      });
      socket.sendChallenge();
      return socket.controllerEnd;
    },
  };
}
