import { randomBytes, randomUUID } from 'node:crypto';
import {
  CLAIM_RECEIPT_FORMAT,
  CONTROLLER_PROOF_FORMAT,
  CONTROLLER_SOCKET_PATH,
  decodeBase64Url,
  decodeServerMessage,
  encodeControllerMessage,
  EVENT_BATCH_FORMAT,
  getSocketUrl,
  hashPolicy,
  INTERNET_OPEN_TIMEOUT_MS,
  NONCE_BYTES,
  OPEN_COMMAND_FORMAT,
  POLICY_ACKNOWLEDGEMENT_FORMAT,
  POLICY_FORMAT,
  signDocument,
  verifyDocument,
  type AttemptLogEntry,
  type ControllerMessage,
  type ControllerPolicy,
  type ControllerProof,
  type DocumentFormat,
  type EventBatch,
  type OpenCommand,
  type OpenResponse,
  type PolicyAcknowledgement,
  type ServerMessage,
  type UnknownMessage,
} from '@gatepost/protocol';
import { nodePrimitives } from '@gatepost/protocol/node-primitives';
import type { ClientOptions } from 'ws';
import { readDocument, type ControllerIdentity } from '../fixtures.ts';
import { openTestSocket, type TestSocket } from './test-socket.ts';

export interface ScriptedConnection extends TestSocket<
  ServerMessage | UnknownMessage
> {
  controllerNonce: Uint8Array;
  sendMessage: (message: ControllerMessage) => void;
  /** Answers the challenge, and returns the message that it sent. */
  sendProof: (fields?: Partial<ControllerProof>) => Promise<ControllerMessage>;
  /** Takes the next policy, stores it and acknowledges it. */
  acceptPolicy: () => Promise<ControllerPolicy>;
  /** Takes the next open command, and answers it with `response`. */
  answerCommand: (response?: OpenResponse) => Promise<OpenCommand>;
}

/**
 * A controller's keys without its state machine, so that a test can send what a
 * real controller never would. `fields` override the correct values.
 */
export interface ScriptedController {
  id: string;
  gateId: string;
  openSocket: (
    serverUrl: string,
    options?: ClientOptions
  ) => Promise<ScriptedConnection>;
  /** Opens a socket and completes the handshake. */
  connect: (
    serverUrl: string,
    options?: ClientOptions
  ) => Promise<ScriptedConnection>;
  storePolicy: (signedPolicy: Uint8Array) => ControllerPolicy;
  signAcknowledgement: (fields?: Partial<PolicyAcknowledgement>) => Uint8Array;
  /** Signs a batch with one `opened` entry. */
  signEventBatch: (
    entry: Partial<AttemptLogEntry> & { userId: string },
    fields?: Partial<EventBatch>
  ) => Uint8Array;
  /** @throws Unless the server signed `document`. */
  verifyServerDocument: <T>(
    format: DocumentFormat<T>,
    document: Uint8Array
  ) => T;
}

/** @param receipt The claim receipt that `identity` signed, in base64url. */
export function createScriptedController(
  { id: controllerId, signer }: ControllerIdentity,
  receipt: string
): ScriptedController {
  const claim = readDocument(CLAIM_RECEIPT_FORMAT, receipt);
  const { gateId, serverPublicKey } = claim;
  const serverVerifier = nodePrimitives.createVerifier(serverPublicKey);
  let policyState = { seq: 0, policyHash: hashPolicy(new Uint8Array()) };

  function verifyServerDocument<T>(
    format: DocumentFormat<T>,
    document: Uint8Array
  ): T {
    const value = verifyDocument(format, document, serverVerifier);
    if (value === null) {
      throw new TypeError(`document with tag ${format.typeTag} is invalid`);
    }
    return value;
  }

  function storePolicy(signedPolicy: Uint8Array): ControllerPolicy {
    const policy = verifyServerDocument(POLICY_FORMAT, signedPolicy);
    policyState = { seq: policy.seq, policyHash: hashPolicy(signedPolicy) };
    return policy;
  }

  function signAcknowledgement(
    fields?: Partial<PolicyAcknowledgement>
  ): Uint8Array {
    const value = {
      ...claim,
      ...policyState,
      issuedAtMs: Date.now(),
      ...fields,
    };
    return signDocument(POLICY_ACKNOWLEDGEMENT_FORMAT, value, signer);
  }

  async function openSocket(
    serverUrl: string,
    options?: ClientOptions
  ): Promise<ScriptedConnection> {
    const url = getSocketUrl(serverUrl, CONTROLLER_SOCKET_PATH);
    const testSocket = await openTestSocket(url, decodeServerMessage, options);
    const { socket, takeMessage } = testSocket;
    const controllerNonce = new Uint8Array(randomBytes(NONCE_BYTES));

    function sendMessage(message: ControllerMessage): void {
      socket.send(encodeControllerMessage(message));
    }

    return {
      ...testSocket,
      controllerNonce,
      sendMessage,
      async sendProof(fields) {
        const { serverNonce } = await takeMessage('challenge');
        const proof = { ...claim, serverNonce, controllerNonce, ...fields };
        const message: ControllerMessage = {
          type: 'authenticate',
          proof: signDocument(CONTROLLER_PROOF_FORMAT, proof, signer),
          receipt: decodeBase64Url(receipt),
          acknowledgement: signAcknowledgement({
            controllerId: proof.controllerId,
          }),
        };
        sendMessage(message);
        return message;
      },
      async acceptPolicy() {
        const previousSeq = policyState.seq;
        let policy: ControllerPolicy;
        // The server may send a policy more than once.
        do policy = storePolicy((await takeMessage('policy')).policy);
        while (policy.seq <= previousSeq);
        const acknowledgement = signAcknowledgement();
        sendMessage({ type: 'policy_acknowledged', acknowledgement });
        return policy;
      },
      async answerCommand(response) {
        const { commandId, command: document } = await takeMessage('open');
        const command = verifyServerDocument(OPEN_COMMAND_FORMAT, document);
        const occurredAtMs = command.expiresAtMs - INTERNET_OPEN_TIMEOUT_MS;
        response ??= { type: 'opened', occurredAtMs };
        sendMessage({ type: 'open_result', commandId, response });
        return command;
      },
    };
  }

  return {
    id: controllerId,
    gateId,
    openSocket,
    storePolicy,
    signAcknowledgement,
    verifyServerDocument,

    async connect(serverUrl, options) {
      const connection = await openSocket(serverUrl, options);
      await connection.sendProof();
      await connection.takeMessage('authenticated');
      return connection;
    },

    signEventBatch(entryFields, fields) {
      const entry: AttemptLogEntry = {
        type: 'attempt',
        sequence: 1,
        occurredAtMs: Date.now(),
        count: 1,
        requestId: randomUUID(),
        method: 'ble',
        userVerified: false,
        shareId: null,
        result: 'opened',
        reason: null,
        ...entryFields,
      };
      const range = { controllerId, gateId, afterSequence: 0, lastSequence: 1 };
      const batch = { ...range, issuedAtMs: Date.now(), entries: [entry] };
      return signDocument(EVENT_BATCH_FORMAT, { ...batch, ...fields }, signer);
    },
  };
}
