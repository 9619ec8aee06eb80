import { findGates } from '@gatepost/mobile/voice/gate-name';
import {
  VOICE_TASK_NAME,
  type CatalogGate,
  type HeadlessTaskRegistry,
  type VoiceModule,
  type VoiceRequest,
  type VoiceResult,
} from '@gatepost/mobile/ports/voice-module';
import type { Clock } from '@gatepost/protocol';
import { createFakeRequestQueue } from './fake-request-queue.ts';
import { NATIVE_MESSAGES } from './native-messages.ts';
import { parsePhrase } from './spoken-phrase.ts';

/** The native storage, which outlives the app's process. */
export interface VoiceStorage {
  catalog: CatalogGate[];
  emptyMessage: string;
  tileGateId: string | null;
}

export const EMPTY_VOICE_STORAGE: VoiceStorage = {
  catalog: [],
  emptyMessage: NATIVE_MESSAGES.emptyCatalog,
  tileGateId: null,
};

export interface AssistantReply {
  status: VoiceResult['status'] | 'ambiguous';
  message: string;
  /** Present when the assistant waits for `answerQuestion` with one of them. */
  choices?: string[];
}

export interface FakeVoiceAssistantOptions {
  platform: 'ios' | 'android';
  clock: Clock;
  isLocked(): boolean;
  readStorage(): VoiceStorage;
  writeStorage(storage: VoiceStorage): void;
  /** Evaluates the app's entry file without mounting it. Idempotent. */
  startJavaScript(): void;
  bringToForeground(): void;
  /** Called when the app opens the system's shortcut settings. */
  openSystemSettings(): void;
}

export interface FakeVoiceAssistant {
  voiceModule: VoiceModule;
  headlessTaskRegistry: HeadlessTaskRegistry;
  /** `ageMs` models a process that was suspended before it saw the request. */
  speakPhrase(
    phrase: string,
    options?: { ageMs?: number }
  ): Promise<AssistantReply>;
  answerQuestion(choice: string): Promise<AssistantReply>;
  launchShortcut(gateId: string): Promise<AssistantReply>;
  tapTile(): Promise<AssistantReply>;
}

type Answer = [choice: string, getReply: () => Promise<AssistantReply>];

function createRefusal(message: string): Promise<AssistantReply> {
  return Promise.resolve({ status: 'failed', message });
}

/** The native voice module together with the system assistant that calls it. */
export function createFakeVoiceAssistant(
  options: FakeVoiceAssistantOptions
): FakeVoiceAssistant {
  const queue = createFakeRequestQueue(options.clock);
  const listeners = new Set<() => void>();
  const headlessTasks = new Map<string, () => () => Promise<void>>();
  let answers: Answer[] = [];
  let requestCount = 0;

  function emitRequestAvailable(): void {
    listeners.forEach((listener) => listener());
  }

  function updateStorage(changes: Partial<VoiceStorage>): Promise<void> {
    options.writeStorage({ ...options.readStorage(), ...changes });
    return Promise.resolve();
  }

  function askQuestion(
    reply: AssistantReply,
    newAnswers: Answer[]
  ): AssistantReply {
    answers = newAnswers;
    return { ...reply, choices: answers.map(([choice]) => choice) };
  }

  async function openGate(
    gateId: string | null,
    ageMs = 0
  ): Promise<AssistantReply> {
    const { catalog, emptyMessage } = options.readStorage();
    const gate = catalog.find((entry) => entry.gateId === gateId);
    if (catalog.length === 0) return createRefusal(emptyMessage);
    if (!gate) return createRefusal(NATIVE_MESSAGES.unknownGate);
    if (options.isLocked() && !gate.isAllowedWhileLocked) {
      return createRefusal(NATIVE_MESSAGES.phoneLocked);
    }

    requestCount += 1;
    const request = {
      requestId: `voice-${requestCount}`,
      gateId: gate.gateId,
      createdAtMs: options.clock.getTimeMs() - ageMs,
      isPhoneLocked: options.isLocked(),
    };
    const pendingResult = queue.enqueueRequest(request);
    options.startJavaScript();
    emitRequestAvailable();
    void headlessTasks.get(VOICE_TASK_NAME)?.()();
    const result = await pendingResult;
    return result.status === 'requiresForeground'
      ? requestForeground(request, result)
      : result;
  }

  async function requestForeground(
    request: VoiceRequest,
    result: VoiceResult
  ): Promise<AssistantReply> {
    function continueInApp(): Promise<AssistantReply> {
      queue.setForegroundRequest(request);
      emitRequestAvailable();
      options.bringToForeground();
      return Promise.resolve(result);
    }
    if (options.platform === 'android') return continueInApp();
    return askQuestion(result, [
      ['Continue', continueInApp],
      ['Cancel', () => createRefusal('Cancelled.')],
    ]);
  }

  /** Asks which of `gates` is meant, or confirms the only one. */
  function offerGates(gates: CatalogGate[]): AssistantReply {
    const [firstGate] = gates;
    if (!firstGate || gates.length > 1) {
      return askQuestion(
        { status: 'ambiguous', message: NATIVE_MESSAGES.whichGate },
        gates.map((gate) => [gate.spokenName, () => openGate(gate.gateId)])
      );
    }
    return askQuestion(
      { status: 'ambiguous', message: `Open ${firstGate.spokenName}?` },
      [
        ['Yes', () => openGate(firstGate.gateId)],
        ['No', () => createRefusal('OK, I didn’t open it.')],
      ]
    );
  }

  const voiceModule: VoiceModule = {
    setGateCatalog: (catalog, emptyMessage) =>
      updateStorage({ catalog, emptyMessage }),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    drainPendingRequests: () => Promise.resolve(queue.drainPendingRequests()),
    completeRequest: (requestId, result) =>
      Promise.resolve(queue.completeRequest(requestId, result)),
    consumeForegroundRequest: () =>
      Promise.resolve(queue.consumeForegroundRequest()),
    openShortcutSettings: () => Promise.resolve(options.openSystemSettings()),
    ...(options.platform === 'android' && {
      requestPinShortcut: () => Promise.resolve(true),
      requestAddTile: (tileGateId: string) =>
        updateStorage({ tileGateId }).then(() => true),
    }),
  };

  return {
    voiceModule,
    headlessTaskRegistry: {
      registerHeadlessTask(taskName, getTask) {
        headlessTasks.set(taskName, getTask);
      },
    },
    async speakPhrase(phrase, { ageMs } = {}) {
      answers = [];
      const name = parsePhrase(phrase);
      if (name === null) {
        return createRefusal('Try “Open Front gate with Gatepost”.');
      }
      const { catalog } = options.readStorage();
      const gates = findGates(catalog, name);
      if (gates.length > 1) return offerGates(gates);
      const isUnnamed = options.platform === 'ios' && /^a gate$/i.test(name);
      if (isUnnamed && catalog.length > 0) {
        const accessibleGates = catalog.filter(({ hasAccess }) => hasAccess);
        return offerGates(
          accessibleGates.length > 0 ? accessibleGates : catalog
        );
      }
      return openGate(gates[0]?.gateId ?? null, ageMs);
    },
    async answerQuestion(choice) {
      const answer = answers.splice(0).find(([label]) => label === choice);
      if (!answer) throw new Error(`choice "${choice}" was not offered`);
      return answer[1]();
    },
    launchShortcut: (gateId) => openGate(gateId),
    tapTile: () => openGate(options.readStorage().tileGateId),
  };
}
