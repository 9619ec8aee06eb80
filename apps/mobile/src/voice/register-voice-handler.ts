import type { Client, ClientState } from '@gatepost/client';
import { i18n } from '../i18n/i18n.ts';
import type { Adapters } from '../ports/app-adapters.ts';
import {
  VOICE_REQUEST_TIMEOUT_MS,
  VOICE_TASK_NAME,
  type VoiceRequest,
  type VoiceResult,
} from '../ports/voice-module.ts';
import { synchronizeCatalog } from './synchronize-catalog.ts';
import { listVoiceGates } from './voice-gates.ts';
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

/** Never the gate's name if, on this phone, that name means another gate. */
function getNameForReply(state: ClientState, gateId: string): string {
  const voiceGate = listVoiceGates(state).find(
    ({ gate }) => gate.id === gateId
  );
  if (!voiceGate) return i18n.t('voice:names.fallback');
  const { gate, setting, spokenName } = voiceGate;
  const usesGateName =
    setting.ownName === null && setting.names.includes(gate.name);
  return usesGateName ? gate.name : spokenName;
}

async function runRequest(
  client: Client,
  { gateId, createdAtMs, isPhoneLocked }: VoiceRequest
): Promise<VoiceResult> {
  const outcome = await client.openGate(gateId, {
    isVoice: true,
    canPrompt: false,
    isPhoneLocked,
    deadlineMs: createdAtMs + VOICE_REQUEST_TIMEOUT_MS - COMPLETION_MARGIN_MS,
  });
  const state = client.store.getState();
  return createVoiceResult(outcome, {
    gateName: getNameForReply(state, gateId),
    session: state.session,
    timeMs: client.getServerTimeMs(),
  });
}

async function handleRequest(
  { client, adapters }: VoiceRuntime,
  request: VoiceRequest
): Promise<void> {
  const result = await runRequest(client, request);
  await adapters.voiceModule.completeRequest(request.requestId, result);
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

  synchronizeCatalog(runtime.client, runtime.adapters);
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
