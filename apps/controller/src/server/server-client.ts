import { createTimer, SECOND_MS } from '@gatepost/protocol';
import type { ControllerContext } from '../context/controller-context.ts';
import { getRandomFraction } from '../context/random-fraction.ts';
import {
  openServerConnection,
  type ServerConnection,
} from './server-connection.ts';
import type { CommandHandlers, ServerSession } from './server-session.ts';

const MIN_RECONNECT_DELAY_MS = 100;
const FIRST_RECONNECT_WINDOW_MS = 500;
export const MAX_RECONNECT_DELAY_MS = 20 * SECOND_MS;

export interface ServerClient {
  /** Null while there is no authenticated connection. */
  getSession(): ServerSession | null;
  /** Connects now if the controller is claimed, and again after each close. */
  connectToServer(): void;
  disconnectFromServer(): void;
}

/** Keeps one connection to the claimed server. */
export function createServerClient(
  context: ControllerContext,
  handlers: CommandHandlers,
  reportSessionChange: () => void
): ServerClient {
  const { claimStore, clock, getRandomBytes } = context;
  const reconnectTimer = createTimer(clock, openConnection);
  let connection: ServerConnection | null = null;
  let reconnectWindowMs = FIRST_RECONNECT_WINDOW_MS;

  // A random delay within a doubling window spreads out the controllers that
  // one server restart disconnects together.
  function scheduleReconnect(): void {
    const jitterMs =
      (reconnectWindowMs - MIN_RECONNECT_DELAY_MS) *
      getRandomFraction(getRandomBytes);
    reconnectWindowMs = Math.min(2 * reconnectWindowMs, MAX_RECONNECT_DELAY_MS);
    reconnectTimer.restartTimer(MIN_RECONNECT_DELAY_MS + jitterMs);
  }

  function openConnection(): void {
    const claim = claimStore.getClaim();
    if (claim === null || connection !== null) return;
    connection = openServerConnection(context, claim, {
      ...handlers,
      handleSessionStart() {
        reconnectWindowMs = FIRST_RECONNECT_WINDOW_MS;
        reportSessionChange();
      },
      handleClose() {
        const hadSession = Boolean(connection?.getSession());
        connection = null;
        scheduleReconnect();
        if (hadSession) reportSessionChange();
      },
    });
  }

  return {
    getSession: () => connection?.getSession() ?? null,

    connectToServer() {
      // A pending attempt may have started while the network was still down.
      if (connection?.getSession() === null) connection.closeConnection();
      reconnectTimer.cancelTimer();
      reconnectWindowMs = FIRST_RECONNECT_WINDOW_MS;
      openConnection();
    },

    disconnectFromServer() {
      connection?.closeConnection();
      reconnectTimer.cancelTimer();
    },
  };
}
