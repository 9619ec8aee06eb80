import { applyTimeout, KEY_BYTES, SECOND_MS } from '@gatepost/protocol';
import { createLinkPool } from './bluetooth/link-pool.ts';
import { startNearbyTracker } from './bluetooth/nearby-tracker.ts';
import { startPreconnection } from './bluetooth/preconnection.ts';
import { createClaimFlow } from './claim/claim-flow.ts';
import { updateWifi } from './claim/wifi-update.ts';
import type { Client } from './client.ts';
import { startMaintenanceScheduler } from './maintenance/maintenance-scheduler.ts';
import { createGateOpener } from './open/gate-opener.ts';
import { replaceEntry } from './state/by-gate-id.ts';
import { findGate } from './state/selectors.ts';
import { createCachingRequestSender } from './sync/route-effects.ts';
import { startSynchronizer } from './sync/synchronizer.ts';
import type { SessionContext } from './session/session-context.ts';

/** Long enough for the first screen to render, and shorter than a first tap. */
const TABLE_BUILD_DELAY_MS = 300;
const SIGN_OUT_STEP_TIMEOUT_MS = 4 * SECOND_MS;

export interface SessionServices extends Pick<
  Client,
  | 'sendRequest'
  | 'synchronizeState'
  | 'openGate'
  | 'startDiscovery'
  | 'identifyController'
  | 'verifySetupCode'
  | 'claimGate'
  | 'updateWifi'
  | 'setVoiceSetting'
> {
  /** Uploads the outbox and revokes the device, as far as the network allows. */
  notifySignOut: () => Promise<void>;
  stopSession: () => void;
}

/** Moves the first-use cost of both curves from the first tap to start-up. */
function scheduleTableBuild(context: SessionContext): void {
  const keyAgreementTimer = context.createSessionTimer(() =>
    context.primitives.createKeyAgreement(context.random(KEY_BYTES))
  );
  const signerTimer = context.createSessionTimer(() => {
    context.getDeviceSigner();
    keyAgreementTimer.restartTimer(0);
  });
  if (context.appState.isInForeground()) {
    signerTimer.restartTimer(TABLE_BUILD_DELAY_MS);
  }
}

export function startSessionServices(context: SessionContext): SessionServices {
  const nearby = startNearbyTracker(context);
  const links = createLinkPool(context);
  const synchronizer = startSynchronizer(context);
  const shared = { ...context, nearby, links, synchronizer };
  const maintenance = startMaintenanceScheduler(shared);
  const sendRequest = createCachingRequestSender(context, synchronizer);
  startPreconnection(shared);
  scheduleTableBuild(context);

  return {
    sendRequest,
    async synchronizeState() {
      maintenance.markAllDue();
      const results = await Promise.all([
        synchronizer.synchronizeGates(),
        // A background launch ends when this resolves, so it covers that work.
        maintenance.waitForPostOpenWork().then(synchronizer.uploadOutbox),
      ]);
      return results.every(Boolean);
    },
    openGate: createGateOpener(shared, maintenance),
    startDiscovery: nearby.startDiscovery,
    ...createClaimFlow({ ...shared, sendRequest }),
    updateWifi: (gateId, wifi) => updateWifi(shared, gateId, wifi),
    async setVoiceSetting(gateId, setting) {
      const state = context.getState();
      if (!findGate(state, gateId)) return;
      await context.saveState({
        voiceSettings: replaceEntry(state.voiceSettings, gateId, setting),
      });
    },
    async notifySignOut() {
      const timeoutMs = SIGN_OUT_STEP_TIMEOUT_MS;
      const upload = synchronizer.uploadOutbox();
      // Neither failure stops a sign-out: the controller's log also holds each
      // pulse, and the grants are useless once the device key is erased.
      await Promise.allSettled([
        applyTimeout(context.clock, upload, timeoutMs, 'uploadOutbox'),
      ]);
      await Promise.allSettled([
        context.sendRequest('endSession', {}, { timeoutMs }),
      ]);
    },
    stopSession: context.stopSession,
  };
}
