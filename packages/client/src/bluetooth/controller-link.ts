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

export type LinkDependencies = Pick<
  SessionContext,
  'bluetooth' | 'clock' | 'getDeviceSigner' | 'primitives' | 'getRandomBytes'
>;

export interface ControllerIdentity {
  controllerId: string;
  /** The X25519 key, in base64url. */
  encryptionPublicKey: string;
}

export interface ReceivedChallenge extends Challenge {
  /** Monotonic time. The controller issued the nonce no later than this. */
  receivedAtMs: number;
}

/** One connection from set-up to disconnect. A failure closes it permanently. */
export interface ControllerLink {
  /** Resolves with true before service discovery, or with false on failure. */
  waitForConnection: () => Promise<boolean>;
  /** Returns the unused challenge if it is recent, and otherwise reads one. */
  getChallenge: () => Promise<ReceivedChallenge>;
  /** Runs the next request's key agreement while the radio is working. */
  prepareRequest: (controller: ControllerIdentity) => void;
  /** Consumes `challenge`. Resolves only with an authenticated response. */
  exchangeMessages: (
    controller: ControllerIdentity,
    challenge: Challenge,
    request: BluetoothRequest
  ) => Promise<BluetoothResponse>;
  /** Settles when no request is in progress; never rejects. */
  waitUntilIdle: () => Promise<unknown>;
  /** Whether it is connected or connecting, with no request in progress. */
  isReusable: () => boolean;
  closeLink: () => Promise<void>;
}

export function openControllerLink(
  context: LinkDependencies,
  peripheralId: string,
  previousLinkClosure: Promise<void>
): ControllerLink {
  const { bluetooth, clock, primitives, getRandomBytes } = context;
  const closure = new AbortController();
  let isSending = false;
  let lastExchange: Promise<unknown> = Promise.resolve();
  let connection: BluetoothConnection | undefined;
  let challengeRead: Promise<ReceivedChallenge> | null = null;
  let prepared: { key: string; envelope: PreparedEnvelope } | null = null;
  let cancelPreparation: (() => void) | undefined;

  let reportConnection: (isConnected: boolean) => void;
  const connectionResult = new Promise<boolean>((resolve) => {
    reportConnection = resolve;
  });
  const connectionSetup = previousLinkClosure.then(async () => {
    assertOpen();
    connection = await bluetooth.openConnection(peripheralId, {
      timeoutMs: CONNECT_TIMEOUT_MS,
      signal: closure.signal,
      onConnected: () => reportConnection(true),
    });
    return connection;
  });
  connectionSetup.catch(closeLink);

  function assertOpen(): void {
    if (closure.signal.aborted) {
      throw new Error(`link to peripheral ${peripheralId} is closed`);
    }
  }

  async function closeLink(): Promise<void> {
    closure.abort();
    reportConnection(false);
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
      const message = await openConnection.readChallenge();
      const challenge = decodeChallenge(message);
      if (!challenge) {
        throw new Error(
          `challenge from peripheral ${peripheralId} failed to decode (${message.length} bytes)`
        );
      }
      return { ...challenge, receivedAtMs: clock.getMonotonicMs() };
    });
    return challengeRead;
  }

  function getEnvelope({
    encryptionPublicKey: key,
  }: ControllerIdentity): PreparedEnvelope {
    if (prepared?.key !== key) {
      const ephemeralKey = primitives.createKeyAgreement(
        getRandomBytes(KEY_BYTES)
      );
      prepared = {
        key,
        envelope: prepareEnvelope(ephemeralKey, decodeBase64Url(key)),
      };
    }
    return prepared.envelope;
  }

  return {
    waitForConnection: () => connectionResult,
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
    exchangeMessages(controller, challenge, request) {
      isSending = true;
      challengeRead = null;
      cancelPreparation?.();
      const exchange = runOperation(async (openConnection) => {
        const encrypted = getEnvelope(controller).encryptRequest(
          challenge,
          request
        );
        prepared = null;
        await openConnection.writeRequest(encrypted.message);
        const response = encrypted.decryptResponse(
          await openConnection.readResponse()
        );
        if (!response) {
          throw new Error(
            `response from peripheral ${peripheralId} failed authentication`
          );
        }
        isSending = false;
        return response;
      });
      lastExchange = Promise.allSettled([exchange]);
      return exchange;
    },
    waitUntilIdle: () => lastExchange,
    isReusable: () =>
      !closure.signal.aborted &&
      !isSending &&
      (connection?.isConnected() ?? true),
    closeLink,
  };
}
