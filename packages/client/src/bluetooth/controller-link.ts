import {
  decodeBase64Url,
  decodeChallenge,
  KEY_BYTES,
  NONCE_LIFETIME_MS,
  prepareEnvelope,
  SECOND_MS,
  type BluetoothRequest,
  type BluetoothResponse,
  type Challenge,
  type PreparedEnvelope,
} from '@gatepost/protocol';
import type { SessionContext } from '../session/session-context.ts';
import type { BluetoothConnection } from '../ports/bluetooth-central.ts';

export const CONNECT_TIMEOUT_MS = 3 * SECOND_MS;
/** Leaves time to write a request at the smallest MTU before the nonce expires. */
export const MAX_CHALLENGE_AGE_MS = NONCE_LIFETIME_MS - 2 * SECOND_MS;

/** A transport failure: the radio failed, or the peer is not the controller. */
export class LinkError extends Error {
  override readonly name = 'LinkError';
}

export interface ControllerIdentity {
  controllerId: string;
  /** The X25519 key, in base64url. */
  encryptionPublicKey: string;
}

export interface ReceivedChallenge extends Challenge {
  /** Monotonic time. The controller issued the nonce no later than this. */
  receivedAtMs: number;
}

/** One connection from set-up to disconnect. A failure closes it for good. */
export interface ControllerLink {
  /** Returns the unused challenge if it is recent, and otherwise reads one. */
  getChallenge: () => Promise<ReceivedChallenge>;
  /** Runs the next request's key agreement while the radio is working. */
  prepareRequest: (controller: ControllerIdentity) => void;
  /** Consumes `challenge`. Resolves only with an authenticated response. */
  sendRequest: (
    controller: ControllerIdentity,
    challenge: Challenge,
    request: BluetoothRequest
  ) => Promise<BluetoothResponse>;
  /** Whether it is connected or connecting, with no request in progress. */
  isReusable: () => boolean;
  closeLink: () => Promise<void>;
}

export function openControllerLink(
  context: SessionContext,
  peripheralId: string,
  previousLinkClosure: Promise<void>
): ControllerLink {
  const { bluetooth, clock, primitives, random } = context;
  let isClosed = false;
  let isSending = false;
  let connection: BluetoothConnection | undefined;
  let challengeRead: Promise<ReceivedChallenge> | null = null;
  let prepared: { key: string; envelope: PreparedEnvelope } | null = null;
  let cancelPreparation: (() => void) | undefined;

  const connectionSetup = previousLinkClosure.then(async () => {
    assertOpen();
    connection = await bluetooth.openConnection(peripheralId, {
      timeoutMs: CONNECT_TIMEOUT_MS,
    });
    return connection;
  });
  connectionSetup.catch(closeLink);

  function assertOpen(): void {
    if (isClosed) throw new Error('the link is closed');
  }

  async function closeLink(): Promise<void> {
    isClosed = true;
    cancelPreparation?.();
    await Promise.allSettled([connectionSetup]);
    await connection?.disconnect();
  }

  async function runOperation<Result>(
    operation: (connection: BluetoothConnection) => Promise<Result>
  ): Promise<Result> {
    try {
      const openConnection = await connectionSetup;
      assertOpen();
      return await operation(openConnection);
    } catch (cause) {
      void closeLink();
      throw new LinkError(`link to peripheral ${peripheralId} failed`, {
        cause,
      });
    }
  }

  function readChallenge(): Promise<ReceivedChallenge> {
    challengeRead = runOperation(async (openConnection) => {
      const challenge = decodeChallenge(await openConnection.readChallenge());
      if (!challenge) throw new Error('the challenge is malformed');
      return { ...challenge, receivedAtMs: clock.getMonotonicMs() };
    });
    return challengeRead;
  }

  function getEnvelope({
    encryptionPublicKey: key,
  }: ControllerIdentity): PreparedEnvelope {
    if (prepared?.key !== key) {
      const ephemeralKey = primitives.createKeyAgreement(random(KEY_BYTES));
      prepared = {
        key,
        envelope: prepareEnvelope(ephemeralKey, decodeBase64Url(key)),
      };
    }
    return prepared.envelope;
  }

  return {
    async getChallenge() {
      const challenge = await (challengeRead ?? readChallenge());
      const ageMs = clock.getMonotonicMs() - challenge.receivedAtMs;
      return ageMs < MAX_CHALLENGE_AGE_MS ? challenge : readChallenge();
    },
    prepareRequest(controller) {
      cancelPreparation?.();
      // Separate timers let the radio call start, and a frame render, first.
      cancelPreparation = clock.setTimer(() => {
        context.getDeviceSigner();
        cancelPreparation = clock.setTimer(() => getEnvelope(controller), 0);
      }, 0);
    },
    sendRequest(controller, challenge, request) {
      isSending = true;
      challengeRead = null;
      cancelPreparation?.();
      return runOperation(async (openConnection) => {
        const encrypted = getEnvelope(controller).encryptRequest(
          challenge,
          request
        );
        prepared = null;
        await openConnection.writeRequest(encrypted.message);
        const response = encrypted.decryptResponse(
          await openConnection.readResponse()
        );
        if (!response) throw new Error('the response is not authentic');
        isSending = false;
        return response;
      });
    },
    isReusable: () =>
      !isClosed && !isSending && (connection?.isConnected() ?? true),
    closeLink,
  };
}
