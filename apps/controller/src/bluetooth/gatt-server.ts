import {
  BLUETOOTH_IDLE_TIMEOUT_MS,
  createReassembler,
  createTimer,
  decryptRequest,
  encodeChallenge,
  getMaxValueBytes,
  MAX_MTU,
  splitMessage,
  UNDECRYPTABLE_RESPONSE,
  type Reassembler,
  type Timer,
} from '@gatepost/protocol';
import type { ControllerContext } from '../context/controller-context.ts';
import type { GattHandlers } from '../ports/bluetooth-peripheral.ts';
import { issueNonce, type IssuedNonce } from '../context/time-token.ts';
import type { HandleRequest } from './request-handler.ts';

export const MAX_BLUETOOTH_CONNECTIONS = 4;

const MAX_FRAGMENT_BYTES = getMaxValueBytes(MAX_MTU);
const EMPTY_VALUE = new Uint8Array();

interface Connection {
  connectionId: string;
  idleTimer: Timer;
  reassembler: Reassembler;
  issuedNonce: IssuedNonce | null;
  challengeFragments: Uint8Array[];
  /** Split at the first read, which supplies the MTU. */
  response: Uint8Array | null;
  responseFragments: Uint8Array[];
}

/** Tracks connections and nonces, and turns fragments into requests. */
export function createGattServer(
  context: ControllerContext,
  handleRequest: HandleRequest
): GattHandlers {
  const { controllerId, identity, claimStore, wallClock } = context;
  const { bluetooth, clock, logger } = context;
  /** Ordered from the longest idle to the most recently active. */
  const connections = new Map<string, Connection>();

  function removeConnection(connectionId: string): void {
    connections.get(connectionId)?.idleTimer.cancelTimer();
    connections.delete(connectionId);
  }

  function dropConnection(connectionId: string): void {
    removeConnection(connectionId);
    bluetooth.closeConnection(connectionId);
  }

  function markActive(connection: Connection): void {
    connections.delete(connection.connectionId);
    connections.set(connection.connectionId, connection);
    connection.idleTimer.restartTimer(BLUETOOTH_IDLE_TIMEOUT_MS);
  }

  function setResponse(
    connection: Connection,
    response: Uint8Array | null
  ): void {
    connection.response = response;
    connection.responseFragments = [];
  }

  function readChallengeFragment(
    connection: Connection,
    mtu: number
  ): Uint8Array | undefined {
    if (connection.challengeFragments.length === 0) {
      const claim = claimStore.getClaim();
      connection.issuedNonce = issueNonce(context);
      const challenge = encodeChallenge({
        controllerId,
        nonce: connection.issuedNonce.nonce,
        policySeq: claim?.policy.seq ?? 0,
        isClockSet: wallClock.readTime().isClockSet,
        isClaimed: claim !== null,
      });
      connection.challengeFragments = splitMessage(challenge, mtu);
    }
    return connection.challengeFragments.shift();
  }

  function readResponseFragment(
    connection: Connection,
    mtu: number
  ): Uint8Array | undefined {
    if (connection.response !== null) {
      connection.responseFragments = splitMessage(connection.response, mtu);
      connection.response = null;
    }
    return connection.responseFragments.shift();
  }

  function answerMessage(
    connection: Connection,
    message: Uint8Array
  ): Uint8Array {
    const { issuedNonce } = connection;
    connection.issuedNonce = null;
    if (issuedNonce === null) return UNDECRYPTABLE_RESPONSE;
    const binding = { controllerId, nonce: issuedNonce.nonce };
    const exchange = decryptRequest(identity.keyAgreement, binding, message);
    return exchange
      ? exchange.encryptResponse(handleRequest(exchange.request, issuedNonce))
      : UNDECRYPTABLE_RESPONSE;
  }

  /** Returns the response, or null while the message is incomplete. */
  function receiveFragment(
    connection: Connection,
    fragment: Uint8Array
  ): Uint8Array | null {
    if (fragment.length > MAX_FRAGMENT_BYTES) return UNDECRYPTABLE_RESPONSE;
    const result = connection.reassembler.addFragment(fragment);
    if (result.status === 'invalid') return UNDECRYPTABLE_RESPONSE;
    markActive(connection);
    return result.status === 'complete'
      ? answerMessage(connection, result.message)
      : null;
  }

  return {
    handleDisconnect: removeConnection,

    handleConnect(connectionId) {
      removeConnection(connectionId);
      const [longestIdleId] = connections.keys();
      if (longestIdleId && connections.size >= MAX_BLUETOOTH_CONNECTIONS) {
        dropConnection(longestIdleId);
      }
      markActive({
        connectionId,
        idleTimer: createTimer(clock, () => dropConnection(connectionId)),
        reassembler: createReassembler(),
        issuedNonce: null,
        challengeFragments: [],
        response: null,
        responseFragments: [],
      });
    },

    handleRead(connectionId, characteristic, mtu) {
      const connection = connections.get(connectionId);
      if (!connection) return EMPTY_VALUE;
      const fragment =
        characteristic === 'challenge'
          ? readChallengeFragment(connection, mtu)
          : readResponseFragment(connection, mtu);
      // An event batch at the smallest MTU takes longer than the idle timeout.
      if (fragment) markActive(connection);
      return fragment ?? EMPTY_VALUE;
    },

    handleWrite(connectionId, fragment) {
      const connection = connections.get(connectionId);
      try {
        if (connection) {
          setResponse(connection, receiveFragment(connection, fragment));
        }
      } catch (error) {
        logger.error({ err: error }, 'Bluetooth request failed');
        dropConnection(connectionId);
      }
      return Promise.resolve();
    },
  };
}
