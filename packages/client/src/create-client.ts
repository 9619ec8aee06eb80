import { extractShareToken } from '@gatepost/api-schema';
import { applyTimeout } from '@gatepost/protocol';
import { estimateServerTimeMs } from './api/server-clock.ts';
import type { StaleKeyListener } from './cache/response-cache.ts';
import type { Client } from './client.ts';
import { describeSessionFailure } from './open/describe-outcome.ts';
import type { ClientDependencies } from './ports/client-dependencies.ts';
import { createSessionManager } from './session-manager.ts';
import type { SessionServices } from './session-services.ts';
import { createClientStore } from './state/state-container.ts';

/** Starts loading the stored state at once. */
export function createClient(dependencies: ClientDependencies): Client {
  const { api, appState, bluetooth, clock, reportError } = dependencies;
  const store = createClientStore(reportError);
  const staleKeyListeners = new Set<StaleKeyListener>();
  const manager = createSessionManager(dependencies, store, (key) => {
    for (const notifyListener of staleKeyListeners) notifyListener(key);
  });
  const { state, loadSession, getServices, eraseSession } = manager;

  // The phone is unlocked by the time the app is in the foreground.
  const unsubscribeFromForeground = appState.subscribeToForeground(
    () => void loadSession()
  );
  void loadSession();

  async function requireSession(): Promise<SessionServices> {
    const services = await loadSession();
    if (services) return services;
    const { status } = state.getState().session;
    throw new Error(`session.status must be signed_in, received ${status}`);
  }

  function forwardCall<Arguments extends unknown[], Result>(
    selectMethod: (
      services: SessionServices
    ) => (...args: Arguments) => Promise<Result>
  ): (...args: Arguments) => Promise<Result> {
    return async (...args) => selectMethod(await requireSession())(...args);
  }

  async function updateShareTokens(
    updateTokens: (tokens: Set<string>) => void
  ): Promise<void> {
    await loadSession();
    const tokens = new Set(state.getState().heldShareTokens);
    updateTokens(tokens);
    await state.saveState({ heldShareTokens: [...tokens] });
  }

  return {
    store,
    async waitUntilLoaded() {
      await loadSession();
    },
    getServerTimeMs: () => estimateServerTimeMs(clock, state.getState()),

    requestSignInCode: manager.requestSignInCode,
    signIn: manager.signIn,
    cancelSignIn: () => state.saveState({ pendingSignIn: null }),
    async signOut() {
      const reportSignOut = await (await loadSession())?.prepareSignOutReport();
      const sessionToken = api.getSessionToken();
      await eraseSession(null);
      if (sessionToken === null) return;
      await reportSignOut?.((name, input, options) =>
        api.sendRequest(name, input, { ...options, sessionToken })
      );
    },
    async deleteAccount() {
      const services = await requireSession();
      try {
        await services.resetNearbyGates();
        await services.sendRequest('deleteAccount', {});
      } catch (error) {
        // After a lost response, any later request reports the deletion.
        await loadSession();
        if (state.getState().lastSignOut?.cause !== 'account_deleted') {
          throw error;
        }
      }
      await eraseSession(null);
    },

    async sendRequest(name, input, options) {
      const services = await loadSession();
      const sendRequest = services?.sendRequest ?? manager.sendSignedOutRequest;
      return sendRequest(name, input, options);
    },
    synchronizeState: async () =>
      (await loadSession())?.synchronizeState() ?? false,
    subscribeToStaleKeys(listener) {
      staleKeyListeners.add(listener);
      return () => staleKeyListeners.delete(listener);
    },
    revokeShares: forwardCall((services) => services.revokeShares),

    async openGate(gateId, options = {}) {
      const { deadlineMs } = options;
      // The first call can join a load that had already hung.
      const load = loadSession().then(loadSession);
      await Promise.allSettled([
        deadlineMs === undefined
          ? load
          : applyTimeout(
              clock,
              load,
              deadlineMs - clock.getTimeMs(),
              'loadSession'
            ),
      ]);
      const outcome = await getServices()?.openGate(gateId, options);
      if (!outcome) return describeSessionFailure(state.getState().session);
      if (outcome.status !== 'failed' || outcome.reason !== 'signed_out') {
        return outcome;
      }
      // The session ended during the attempt; its erasure then sets the cause.
      await loadSession();
      const { mayHaveOpened } = outcome;
      return {
        ...describeSessionFailure(state.getState().session),
        mayHaveOpened,
      };
    },
    dismissOpenAttempt: (gateId) => getServices()?.dismissOpenAttempt(gateId),

    async requestBluetoothPermission() {
      const bluetoothState = await bluetooth.requestPermission();
      state.setState({ bluetoothState });
      return bluetoothState;
    },
    startDiscovery() {
      const discovery = loadSession().then((services) =>
        services?.startDiscovery()
      );
      return () => void discovery.then((stopDiscovery) => stopDiscovery?.());
    },
    readControllerId: forwardCall((services) => services.readControllerId),
    identifyController: forwardCall((services) => services.identifyController),
    verifySetupCode: forwardCall((services) => services.verifySetupCode),
    claimGate: forwardCall((services) => services.claimGate),
    readWifiReport: forwardCall((services) => services.readWifiReport),
    scanWifiNetworks: forwardCall((services) => services.scanWifiNetworks),
    updateWifi: forwardCall((services) => services.updateWifi),

    async holdShareLink(text) {
      const token = extractShareToken(text);
      if (token !== null)
        await updateShareTokens((tokens) => tokens.add(token));
      return token !== null;
    },
    releaseShareLink: (token) =>
      updateShareTokens((tokens) => tokens.delete(token)),
    setPreferences: forwardCall((services) => services.setPreferences),
    setVoiceSettings: forwardCall((services) => services.setVoiceSettings),
    dismissEndedAccess: forwardCall((services) => services.dismissEndedAccess),

    stopClient() {
      unsubscribeFromForeground();
      manager.stopManager();
    },
  };
}
