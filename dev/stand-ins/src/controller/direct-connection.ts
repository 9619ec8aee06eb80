import type { ReadableCharacteristic } from '@gatepost/controller/ports/bluetooth-peripheral';
import {
  createReassembler,
  decodeChallenge,
  KEY_BYTES,
  MAX_MTU,
  prepareEnvelope,
  signBluetoothRequest,
  splitMessage,
  type BluetoothCommand,
  type BluetoothRequest,
  type BluetoothResponse,
  type Challenge,
  type EncryptedRequest,
  type Signer,
  type WifiCredentials,
} from '@gatepost/protocol';
import {
  getNodeRandomBytes,
  nodePrimitives,
} from '@gatepost/protocol/node-primitives';
import type { SimulatedController } from './simulated-controller.ts';

export interface PhoneCredentials {
  /** The signed grant. */
  grant: Uint8Array;
  deviceSigner: Signer;
}

/** A synchronous GATT connection, with no radio and no phone in between. */
export interface DirectConnection {
  isOpen(): boolean;
  closeConnection(): void;
  readChallenge(): Challenge;
  writeFragment(fragment: Uint8Array): void;
  writeMessage(message: Uint8Array): void;
  /** Returns null when no response is available. */
  readResponse(): Uint8Array | null;
  /** Returns null if no authenticated response arrives. */
  sendRequest(request: EncryptedRequest): BluetoothResponse | null;
}

export function openDirectConnection(
  { bluetooth }: SimulatedController,
  mtu = MAX_MTU
): DirectConnection {
  let isOpen = true;
  const { connectionId, handlers } = bluetooth.acceptConnection(() => {
    isOpen = false;
  });

  function readMessage(
    characteristic: ReadableCharacteristic
  ): Uint8Array | null {
    const reassembler = createReassembler();
    while (isOpen) {
      const fragment = handlers.handleRead(connectionId, characteristic, mtu);
      const result = reassembler.addFragment(fragment);
      if (result.status === 'complete') return result.message;
      if (result.status === 'invalid') break;
    }
    return null;
  }

  function writeFragment(fragment: Uint8Array): void {
    if (isOpen) void handlers.handleWrite(connectionId, fragment);
  }

  function writeMessage(message: Uint8Array): void {
    splitMessage(message, mtu).forEach(writeFragment);
  }

  return {
    isOpen: () => isOpen,
    closeConnection: () => bluetooth.closeConnection(connectionId),
    writeFragment,
    writeMessage,
    sendRequest(request) {
      writeMessage(request.message);
      const response = readMessage('response');
      return response && request.decryptResponse(response);
    },
    readResponse: () => readMessage('response'),
    readChallenge() {
      const message = readMessage('challenge');
      const challenge = message && decodeChallenge(message);
      if (!challenge) throw new Error('controller returned no challenge');
      return challenge;
    },
  };
}

export function encryptRawRequest(
  encryptionPublicKey: Uint8Array,
  challenge: Challenge,
  request: BluetoothRequest
): EncryptedRequest {
  const ephemeralKey = nodePrimitives.createKeyAgreement(
    getNodeRandomBytes(KEY_BYTES)
  );
  const envelope = prepareEnvelope(ephemeralKey, encryptionPublicKey);
  return envelope.encryptRequest(challenge, request);
}

export function encryptCommand(
  encryptionPublicKey: Uint8Array,
  challenge: Challenge,
  command: BluetoothCommand,
  credentials?: PhoneCredentials
): EncryptedRequest {
  const request = credentials
    ? signBluetoothRequest({ ...credentials, challenge, command })
    : { command, authentication: null };
  return encryptRawRequest(encryptionPublicKey, challenge, request);
}

/** Runs one exchange. Returns null if no authenticated response arrives. */
export function sendBluetoothCommand(
  controller: SimulatedController,
  command: BluetoothCommand,
  credentials?: PhoneCredentials
): BluetoothResponse | null {
  const connection = openDirectConnection(controller);
  const request = encryptCommand(
    controller.registration.encryptionPublicKey,
    connection.readChallenge(),
    command,
    credentials
  );
  const response = connection.sendRequest(request);
  connection.closeConnection();
  return response;
}

/** Claims with the code on the display, and returns the signed receipt. */
export function claimController(
  controller: SimulatedController,
  claim: { ticket: Uint8Array; policy: Uint8Array; wifi?: WifiCredentials }
): Uint8Array {
  const response = sendBluetoothCommand(controller, {
    type: 'claim',
    setupCode: controller.getSnapshot().displayText,
    ticket: claim.ticket,
    policy: claim.policy,
    wifi: claim.wifi ?? null,
  });
  if (response?.type === 'claimed') return response.receipt;
  throw new Error(
    `claim of ${controller.controllerId} returned ${JSON.stringify(response)}`
  );
}
