import { extractShareToken } from '@gatepost/api-schema';
import { estimateServerTimeMs } from './api/server-clock.ts';
import { assertOnline } from './api/session-requests.ts';
import type { Client } from './client.ts';
import { createOpenFailure } from './outcomes/open-outcome.ts';
import type { ClientDependencies } from './ports/client-dependencies.ts';
import { createSessionManager } from './session-manager.ts';
import type { SessionServices } from './session-services.ts';
import { replaceEntry } from './state/by-gate-id.ts';
import { createClientStore } from './state/state-container.ts';

/** Starts loading the stored state at once. */
export function createClient(dependencies: ClientDependencies): Client {
  const { api, appState, bluetooth, clock, pushChannel } = dependencies;
  const store = createClientStore();
  const { state, loadSession, signIn, eraseSession, stopManager } =
    createSessionManager(dependencies, store);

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

  async function saveShareToken(heldShareToken: string | null): Promise<void> {
    await loadSession();
    await state.saveState({ heldShareToken });
  }

  return {
    store,
    async waitUntilLoaded() {
      await loadSession();
    },
    getServerTimeMs: () => estimateServerTimeMs(clock, state.getState()),

    signIn,
    async signOut() {
      await (await loadSession())?.notifySignOut();
      await eraseSession(null);
    },

    async sendRequest(name, input, options) {
      const services = await loadSession();
      assertOnline(state);
      const output = await (services ?? api).sendRequest(name, input, options);
      if (name === 'deleteAccount') await eraseSession(null);
      return output;
    },
    synchronizeState: async () =>
      (await loadSession())?.synchronizeState() ?? false,
    subscribeToPush: (listener) => pushChannel.onMessage(listener),

    async openGate(gateId, options) {
      const services = await loadSession();
      if (services) return services.openGate(gateId, options);
      const isLocked = state.getState().session.status === 'locked';
      return createOpenFailure(isLocked ? 'phone_locked' : 'signed_out');
    },
    dismissOpenAttempt(gateId) {
      const { openAttempts } = state.getState();
      const stage = openAttempts[gateId]?.stage;
      if (stage !== 'opened' && stage !== 'failed') return;
      state.setState({
        openAttempts: replaceEntry(openAttempts, gateId, null),
      });
    },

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
    identifyController: async (peripheralId) =>
      (await requireSession()).identifyController(peripheralId),
    verifySetupCode: async (target, setupCode) =>
      (await requireSession()).verifySetupCode(target, setupCode),
    claimGate: async (request) => (await requireSession()).claimGate(request),
    updateWifi: async (gateId, wifi) =>
      (await requireSession()).updateWifi(gateId, wifi),

    async holdShareLink(text) {
      const token = extractShareToken(text);
      if (token !== null) await saveShareToken(token);
      return token !== null;
    },
    releaseShareLink: () => saveShareToken(null),
    setVoiceSetting: async (gateId, setting) =>
      (await requireSession()).setVoiceSetting(gateId, setting),

    stopClient() {
      unsubscribeFromForeground();
      stopManager();
    },
  };
}
