import { describe, expect, jest, test } from '@jest/globals';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { createStore } from 'zustand/vanilla';
import { subscribeToForegroundRequests } from './foreground-requests.ts';
import { registerVoiceHandler } from './register-voice-handler.ts';

const OPENED = { status: 'opened', transport: 'bluetooth' };

function createRequest(gateId) {
  return { requestId: `request-${gateId}`, gateId, createdAtMs: 0 };
}

function createMockModule(requests) {
  const listeners = [];
  return {
    addListener: (_eventName, listener) => listeners.push(listener),
    drainPendingRequests: async () => requests.splice(0),
    consumeForegroundRequest: async () => requests.shift() ?? null,
    completeRequest: jest.fn(async () => {}),
    enqueueRequest(request) {
      requests.push(request);
      listeners.forEach((listener) => listener());
    },
  };
}

describe('registerVoiceHandler', () => {
  function startHandler(requests = []) {
    const voiceModule = createMockModule(requests);
    const registerHeadlessTask = jest.fn();
    const reportError = jest.fn();
    const client = {
      store: createStore(() => ({
        session: { status: 'loading' },
        gates: [],
        voiceSettings: {},
      })),
      getServerTimeMs: () => 0,
      openGate: jest.fn(async () => OPENED),
      synchronizeState: jest.fn(async () => true),
    };
    const headlessTaskRegistry = { registerHeadlessTask };
    registerVoiceHandler({
      client,
      adapters: { voiceModule, headlessTaskRegistry, reportError },
    });
    const runHeadlessTask = registerHeadlessTask.mock.calls[0][1]();
    return { voiceModule, client, reportError, runHeadlessTask };
  }

  test('handles once a request that predates JavaScript', async () => {
    const { client, runHeadlessTask } = startHandler([createRequest('gate')]);

    await runHeadlessTask();

    expect(client.openGate.mock.calls).toEqual([
      ['gate', { isVoice: true, canPrompt: false, deadlineMs: 19_000 }],
    ]);
  });

  test('reports the result first and keeps the task alive for the upload', async () => {
    const { voiceModule, client, runHeadlessTask } = startHandler();
    const upload = Promise.withResolvers();
    client.synchronizeState.mockReturnValue(upload.promise);
    const recordTaskEnd = jest.fn();

    voiceModule.enqueueRequest(createRequest('gate'));
    const task = runHeadlessTask().then(recordTaskEnd);
    await flushMicrotasks();

    expect(voiceModule.completeRequest).toHaveBeenCalledTimes(1);
    expect(recordTaskEnd).not.toHaveBeenCalled();
    upload.resolve(true);
    await task;
  });

  test('does not delay one gate behind another', async () => {
    const { voiceModule, client } = startHandler();
    client.openGate.mockReturnValueOnce(new Promise(() => {}));

    voiceModule.enqueueRequest(createRequest('slow'));
    voiceModule.enqueueRequest(createRequest('fast'));
    await flushMicrotasks();

    expect(voiceModule.completeRequest.mock.calls).toEqual([
      ['request-fast', expect.objectContaining({ status: 'opened' })],
    ]);
  });

  // React Native never finishes a headless task that rejects.
  test('resolves the task when the native module rejects', async () => {
    const { voiceModule, reportError, runHeadlessTask } = startHandler();
    const error = new Error('context lost');
    voiceModule.completeRequest.mockRejectedValue(error);

    voiceModule.enqueueRequest(createRequest('gate'));
    await runHeadlessTask();

    expect(reportError.mock.calls).toEqual([[error]]);
  });
});

describe('subscribeToForegroundRequests', () => {
  test.each([
    [59_999, [['gate', { isVoice: true, deadlineMs: 60_000 }]]],
    [60_000, []],
  ])('on activation at %i ms, delivers %j', async (timeMs, expectedCalls) => {
    const appState = { isActive: () => false, subscribeToActive: jest.fn() };
    const listener = jest.fn();
    subscribeToForegroundRequests(
      {
        appState,
        clock: { getTimeMs: () => timeMs },
        voiceModule: createMockModule([createRequest('gate')]),
      },
      listener
    );
    await flushMicrotasks();
    expect(listener).not.toHaveBeenCalled();

    const [notifyActive] = appState.subscribeToActive.mock.calls[0];
    appState.isActive = () => true;
    notifyActive(true);
    notifyActive(true);
    await flushMicrotasks();

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});
