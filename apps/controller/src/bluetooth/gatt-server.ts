import {
  BLUETOOTH_IDLE_TIMEOUT_MS,
  createReassembler,
  createTimer,
  decryptRequest,
  encodeChallenge,
  getMaxValueBytes,
  MAX_MTU,
  MIN_MTU,
  splitMessage,
  UNDECRYPTABLE_RESPONSE,
  type Reassembler,
  type Timer,
} from '@gatepost/protocol';
import type { ControllerContext } from '../context/controller-context.ts';
import type { GattHandlers } from '../ports/bluetooth-peripheral.ts';
import {
  issueNonce,
  type IssuedNonce,
  type TimeContext,
} from '../context/time-token.ts';
import type { HandleRequest } from './request-handler.ts';

export const MAX_BLUETOOTH_CONNECTIONS = 4;

const MAX_FRAGMENT_BYTES = getMaxValueBytes(MAX_MTU);
const EMPTY_VALUE = new Uint8Array();

interface Connection {
  connectionId: string;
  idleTimer: Timer;
  reassembler: Reassembler;
  issuedNonce: IssuedNonce | null;
  /** The MTU at the latest challenge read. */
  mtu: number;
  challengeFragments: Uint8Array[];
  /** The response being computed. A later write supersedes it. */
  pendingResponse: Promise<Uint8Array> | null;
  /** Split at the first read, which supplies the MTU. */
  response: Uint8Array | null;
  responseFragments: Uint8Array[];
}

/** Tracks connections and nonces, and turns fragments into requests. */
export function createGattServer(
  context: TimeContext &
    Pick<ControllerContext, 'identity' | 'claimStore' | 'bluetooth' | 'logger'>,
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
    connection.pendingResponse = null;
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
      connection.mtu = mtu;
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
  ): Uint8Array | Promise<Uint8Array> {
    const { issuedNonce, mtu } = connection;
    connection.issuedNonce = null;
    if (issuedNonce === null) return UNDECRYPTABLE_RESPONSE;
    const binding = { controllerId, nonce: issuedNonce.nonce };
    const exchange = decryptRequest(identity.keyAgreement, binding, message);
    if (exchange === null) return UNDECRYPTABLE_RESPONSE;
    const { request, encryptResponse } = exchange;
    if (request === 'unsupported') return encryptResponse({ type: request });
    const response = handleRequest(request, { issuedNonce, mtu });
    return response instanceof Promise
      ? response.then(encryptResponse)
      : encryptResponse(response);
  }

  /** Returns the response, or null while the message is incomplete. */
  function receiveFragment(
    connection: Connection,
    fragment: Uint8Array
  ): Uint8Array | Promise<Uint8Array> | null {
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
        mtu: MIN_MTU,
        challengeFragments: [],
        pendingResponse: null,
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
      // A policy at the smallest MTU takes longer than the idle timeout.
      if (fragment) markActive(connection);
      return fragment ?? EMPTY_VALUE;
    },

    async handleWrite(connectionId, fragment) {
      const connection = connections.get(connectionId);
      if (!connection) return;
      try {
        const result = receiveFragment(connection, fragment);
        if (!(result instanceof Promise))
          return setResponse(connection, result);
        setResponse(connection, null);
        connection.pendingResponse = result;
        const response = await result;
        if (connection.pendingResponse === result) {
          setResponse(connection, response);
        }
      } catch (error) {
        logger.error({ err: error }, 'Bluetooth request failed');
        dropConnection(connectionId);
      }
    },
  };
}
