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
import { createMotor } from './opens/motor.ts';
import { createOpenHandler } from './opens/open-handler.ts';
import { createPositionTracker } from './opens/position-tracker.ts';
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
 * energizes the relay.
 *
 * @throws StorageError If a file has a newer format version.
 */
export function createController(adapters: ControllerAdapters): Controller {
  const { controllerId, bluetooth, wifi, resetButton, logger } = adapters;
  const clock = createScopedClock(adapters.clock);
  const context = loadControllerContext({ ...adapters, clock });
  const { claimStore } = context;
  const statusListeners: ((status: ControllerStatus) => void)[] = [];
  const unsubscribeFunctions: (() => void)[] = [];

  const positionTracker = createPositionTracker(context);
  const motor = createMotor({ ...context, positionTracker }, (attempt) => {
    const session = serverClient.getSession();
    session?.sendMessage({ ...attempt, type: 'did_not_move' });
    session?.scheduleEventUpload();
  });
  const executeOpen = createOpenHandler({ ...context, motor });
  const handlers: CommandHandlers = {
    positionTracker,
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

  function reportChanges(): void {
    serverClient.getSession()?.reportChanges();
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

  // An erasure that is not stored is undone by a restart. The server then needs
  // the network to deliver the removal again.
  function completeReset(): void {
    if (claimStore.getStoredClaim() === null) wifi.forgetNetwork();
  }

  function updateServerConnection(change: ClaimChange): void {
    const session = serverClient.getSession();
    switch (change.type) {
      case 'claimed':
        if (lingerTimer.isPending()) leaveNetwork();
        return serverClient.connectToServer();
      case 'updated':
        return reportChanges();
      case 'removed':
        if (session === null) return leaveNetwork();
        session.sendMessage({ ...change, type: 'policy_acknowledged' });
        return lingerTimer.startTimer(REMOVAL_LINGER_MS);
      case 'reset':
        serverClient.disconnectFromServer();
        return completeReset();
    }
  }

  function handleClaimChange(change: ClaimChange): void {
    updateServerConnection(change);
    if (change.type !== 'updated') {
      updateAdvertisement().catch((error: unknown) => {
        logger.error({ err: error }, 'advertisement update failed');
      });
    }
    publishStatus();
  }

  function handleWifiChange(): void {
    const isConnected = wifi.getReport().network?.state === 'connected';
    if (isConnected) serverClient.connectToServer();
    reportChanges();
  }

  positionTracker.subscribeToChanges(reportChanges);
  context.wallClock.subscribeToChanges(reportChanges);
  context.storageMonitor.subscribeToFault(() => {
    if (!lingerTimer.isPending()) completeReset();
    reportChanges();
  });

  return {
    registration: context.identity.registration,
    getStatus,
    subscribeToStatus: (listener) => void statusListeners.push(listener),
    requestServerTime: () => serverClient.getSession()?.requestTime(),

    async startServices() {
      unsubscribeFunctions.push(
        resetButton.subscribeToLongPress(() =>
          handlers.claimManager.resetClaim()
        ),
        wifi.subscribeToState(handleWifiChange),
        positionTracker.startTracking()
      );
      // A power cut may have interrupted a reset.
      completeReset();
      serverClient.connectToServer();
      const handleRequest = createRequestHandler({
        ...context,
        ...handlers,
        motor,
        getServerSession: () => serverClient.getSession(),
      });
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
