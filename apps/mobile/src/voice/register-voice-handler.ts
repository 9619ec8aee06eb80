import { findGate, type Client } from '@gatepost/client';
import { i18n } from '../i18n/i18n.ts';
import type { Adapters } from '../ports/app-adapters.ts';
import { synchronizeCatalog } from './synchronize-catalog.ts';
import { VOICE_TASK_NAME, type VoiceRequest } from '../ports/voice-module.ts';
import { createVoiceResult } from './voice-result.ts';

/** Time to store the event and return the result before the native timeout. */
const COMPLETION_MARGIN_MS = 1000;

export interface VoiceRuntime {
  client: Client;
  adapters: Pick<
    Adapters,
    'voiceModule' | 'headlessTaskRegistry' | 'reportError'
  >;
}

async function handleRequest(
  { client, adapters }: VoiceRuntime,
  { requestId, gateId, deadlineMs }: VoiceRequest
): Promise<void> {
  const outcome = await client.openGate(gateId, {
    isVoice: true,
    canPrompt: false,
    deadlineMs: deadlineMs - COMPLETION_MARGIN_MS,
  });
  // A revocation can remove the gate from the cache during the attempt.
  const gateName =
    findGate(client.store.getState(), gateId)?.name ??
    i18n.t('voice:names.fallback');
  await adapters.voiceModule.completeRequest(
    requestId,
    createVoiceResult(outcome, gateName, client.getServerTimeMs())
  );
  // Someone who only ever uses voice has no other occasion to refresh grants.
  await client.synchronizeState();
}

/** Call it from the entry file: a background launch mounts no component. */
export function registerVoiceHandler(runtime: VoiceRuntime): void {
  const { voiceModule, headlessTaskRegistry, reportError } = runtime.adapters;
  const activeBatches = new Set<Promise<void>>();

  async function drainRequests(): Promise<void> {
    const requests = await voiceModule.drainPendingRequests();
    await Promise.all(
      requests.map((request) =>
        handleRequest(runtime, request).catch(reportError)
      )
    );
  }

  /**
   * Also awaits requests drained earlier: the event can arrive before their
   * headless task, and Android stops JavaScript timers when that task ends.
   */
  async function handlePendingRequests(): Promise<void> {
    const batch = drainRequests().catch(reportError);
    activeBatches.add(batch);
    await Promise.all(activeBatches);
    activeBatches.delete(batch);
  }

  synchronizeCatalog(runtime.client.store, runtime.adapters);
  headlessTaskRegistry.registerHeadlessTask(
    VOICE_TASK_NAME,
    () => handlePendingRequests
  );
  voiceModule.addListener(
    'onRequestAvailable',
    () => void handlePendingRequests()
  );
  void handlePendingRequests();
}
