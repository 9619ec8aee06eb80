import assert from 'node:assert/strict';
import type { OpenServerSocket } from '@gatepost/controller/ports/server-socket';
import {
  createRefusal,
  decodeDocument,
  RENEWAL_REQUEST_FORMAT,
  type Clock,
  type ControllerMessage,
  type OpenCommand,
  type OpenResponse,
  type PositionReport,
  type RenewalResponse,
} from '@gatepost/protocol';
import {
  createModelSocket,
  type ModelSocket,
  type TransmitPacket,
} from '../controller/testing/model-socket.ts';
import type { GateModel } from './gate-model.ts';
import type { ModelActivity } from './model-activity.ts';

/** The model server's end of the controller's WebSocket. */
export interface ControllerEndpoint {
  openServerSocket: OpenServerSocket;
  isConnected(): boolean;
  hasConnected(): boolean;
  /** The latest report, and when it was last known to hold. */
  getPosition(): (PositionReport & { reportedAtMs: number }) | null;
  /** The number of renewal requests that were answered with a grant. */
  getRenewalCount(): number;
  /** Whether a command got `opened` as a new result, rather than as a repeat. */
  hasExecuted(requestId: string): boolean;
  /** Stays pending if the command or its result is lost. */
  sendOpen(
    command: Omit<OpenCommand, 'connectionNonce'>
  ): Promise<OpenResponse>;
}

export function createControllerEndpoint({
  clock,
  model,
  activity,
  transmitPacket,
}: {
  clock: Clock;
  model: GateModel;
  activity: ModelActivity;
  transmitPacket: TransmitPacket;
}): ControllerEndpoint {
  const { issuer, policy } = model;
  const executedRequestIds = new Set<string>();
  let session: ModelSocket | null = null;
  let position: ReturnType<ControllerEndpoint['getPosition']> = null;
  let renewalCount = 0;

  function pushPolicy(): void {
    if (policy.acknowledgedSeq === policy.seq) return;
    session?.sendMessage({ type: 'policy', policy: policy.document });
  }

  function renewGrants(signedRequest: Uint8Array): RenewalResponse {
    const request = decodeDocument(RENEWAL_REQUEST_FORMAT, signedRequest);
    const account = model.accounts.find(
      ({ deviceId }) => deviceId === request?.deviceId
    );
    assert(
      request && account,
      "signedRequest must be an account's renewal request"
    );
    if (account.revokedAtMs !== null) return createRefusal('revoked');
    renewalCount += 1;
    return {
      type: 'renewed',
      grants: model.issueGrants(account),
      policy: request.policySeq === policy.seq ? null : policy.document,
    };
  }

  function handleMessage(
    socket: ModelSocket,
    message: ControllerMessage
  ): void {
    switch (message.type) {
      case 'authenticate':
        model.acceptAcknowledgement(message.acknowledgement);
        session = socket;
        socket.sendProof();
        return pushPolicy();
      case 'policy_acknowledged':
        return model.acceptAcknowledgement(message.acknowledgement);
      case 'time_request':
        return socket.sendMessage({
          type: 'time',
          timeToken: issuer.signTimeToken(message.nonce),
        });
      case 'events':
        return socket.sendMessage({
          type: 'events_acknowledged',
          acknowledgement: activity.storeEventBatch(message.batch),
        });
      case 'renewal_request':
        return socket.sendMessage({
          type: 'renewal_result',
          renewalId: message.renewalId,
          response: renewGrants(message.request),
        });
      case 'position':
        position = { ...message, reportedAtMs: clock.getTimeMs() };
    }
  }

  model.subscribeToPolicy(pushPolicy);

  return {
    isConnected: () => session?.isOpen ?? false,
    hasConnected: () => session !== null,
    hasExecuted: (requestId) => executedRequestIds.has(requestId),
    getRenewalCount: () => renewalCount,
    getPosition: () =>
      position && session?.isOpen
        ? { ...position, reportedAtMs: clock.getTimeMs() }
        : position,
    sendOpen: (command) =>
      new Promise((resolve) => {
        session?.sendCommand(session.signCommand(command), (response) => {
          if (response.type === 'opened' && response.ageMs === undefined) {
            executedRequestIds.add(command.requestId);
          }
          resolve(response);
        });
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
