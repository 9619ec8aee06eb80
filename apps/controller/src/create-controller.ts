import {
  createScopedClock,
  createTimer,
  encodeAdvertisement,
  getShortId,
  SECOND_MS,
  type GateType,
} from '@gatepost/protocol';
import { createGattServer } from './bluetooth/gatt-server.ts';
import { createRequestHandler } from './bluetooth/request-handler.ts';
import { createClaimManager, type ClaimChange } from './claim/claim-manager.ts';
import { loadControllerContext } from './context/controller-context.ts';
import { createOpenHandler } from './opens/open-handler.ts';
import type { ControllerAdapters } from './ports/controller-adapters.ts';
import { createServerClient } from './server/server-client.ts';
import type { CommandHandlers } from './server/server-session.ts';
import type { ControllerRegistration } from './storage/identity.ts';

/** After a removal, the network stays up this long for the acknowledgement. */
export const REMOVAL_LINGER_MS = SECOND_MS;

export interface ClaimStatus {
  gateId: string;
  gateType: GateType;
  relayMs: number;
  guestBiometric: boolean;
  policySeq: number;
}

export interface ControllerStatus {
  claim: ClaimStatus | null;
  claimEpoch: number;
  isServerConnected: boolean;
}

export interface Controller {
  readonly registration: ControllerRegistration;
  getStatus(): ControllerStatus;
  /** The subscription lasts as long as the controller. */
  subscribeToStatus(listener: (status: ControllerStatus) => void): void;
  /** Starts advertising and, if claimed, connects to the server. */
  startServices(): Promise<void>;
  /** Asks a connected server for its time ahead of the periodic request. */
  requestServerTime(): void;
  /** Final: a stopped controller cannot be started again. */
  stopServices(): Promise<void>;
}

/**
 * Loads the stored state, creating the keys at the first start. It never
 * energises the relay.
 *
 * @throws StorageError If a file is unreadable or has a newer format version.
 */
export function createController(adapters: ControllerAdapters): Controller {
  const { controllerId, bluetooth, wifi, resetButton, logger } = adapters;
  const clock = createScopedClock(adapters.clock);
  const context = loadControllerContext({ ...adapters, clock });
  const { claimStore } = context;
  const statusListeners: ((status: ControllerStatus) => void)[] = [];
  const unsubscribeFunctions: (() => void)[] = [];

  const executeOpen = createOpenHandler(context);
  const handlers: CommandHandlers = {
    claimManager: createClaimManager(context, handleClaimChange),
    handleOpen(claim, open) {
      const response = executeOpen(claim, open);
      serverClient.getSession()?.scheduleEventUpload();
      return response;
    },
  };
  const serverClient = createServerClient(context, handlers, publishStatus);
  const lingerTimer = createTimer(clock, leaveNetwork);

  function getStatus(): ControllerStatus {
    const policy = claimStore.getClaim()?.policy;
    return {
      claim: policy
        ? {
            gateId: policy.gateId,
            gateType: policy.gateType,
            relayMs: policy.relayMs,
            guestBiometric: policy.guestBiometric,
            policySeq: policy.seq,
          }
        : null,
      claimEpoch: claimStore.getClaimEpoch(),
      isServerConnected: serverClient.getSession() !== null,
    };
  }

  function publishStatus(): void {
    const status = getStatus();
    for (const listener of statusListeners) listener(status);
  }

  function updateAdvertisement(): Promise<void> {
    const shortId = getShortId(controllerId);
    const isClaimed = claimStore.getClaim() !== null;
    return bluetooth.setAdvertisement(
      encodeAdvertisement({ shortId, isClaimed })
    );
  }

  function leaveNetwork(): void {
    lingerTimer.cancelTimer();
    serverClient.disconnectFromServer();
    wifi.forgetNetwork();
  }

  function updateServerConnection(change: ClaimChange): void {
    const session = serverClient.getSession();
    switch (change.type) {
      case 'claimed':
        if (lingerTimer.isPending()) leaveNetwork();
        return serverClient.connectToServer();
      case 'policy_changed':
        return session?.sendPolicyAcknowledgement(change.acknowledgement);
      case 'removed':
        if (session === null) return leaveNetwork();
        session.sendPolicyAcknowledgement(change.acknowledgement);
        return lingerTimer.startTimer(REMOVAL_LINGER_MS);
      case 'reset':
        return leaveNetwork();
    }
  }

  function handleClaimChange(change: ClaimChange): void {
    updateServerConnection(change);
    if (change.type !== 'policy_changed') {
      updateAdvertisement().catch((error: unknown) => {
        logger.error({ err: error }, 'advertisement update failed');
      });
    }
    publishStatus();
  }

  function handleLongPress(): void {
    try {
      handlers.claimManager.resetClaim();
    } catch (error) {
      logger.error({ err: error }, 'reset failed');
    }
  }

  return {
    registration: context.identity.registration,
    getStatus,
    subscribeToStatus: (listener) => void statusListeners.push(listener),
    requestServerTime: () => serverClient.getSession()?.requestTime(),

    async startServices() {
      unsubscribeFunctions.push(
        resetButton.subscribeToLongPress(handleLongPress),
        wifi.subscribeToState((state) => {
          if (state === 'connected') serverClient.connectToServer();
        })
      );
      // Completes a reset that a power cut interrupted.
      if (claimStore.getClaim() === null) wifi.forgetNetwork();
      serverClient.connectToServer();
      const handleRequest = createRequestHandler(context, handlers);
      await bluetooth.startService(createGattServer(context, handleRequest));
      await updateAdvertisement();
    },

    async stopServices() {
      clock.closeScope();
      for (const unsubscribe of unsubscribeFunctions.splice(0)) unsubscribe();
      serverClient.disconnectFromServer();
      try {
        await bluetooth.stopService();
      } finally {
        context.journal.flushChanges();
      }
    },
  };
}
