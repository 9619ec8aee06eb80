import {
  VOICE_REQUEST_TIMEOUT_MS,
  type VoiceRequest,
  type VoiceResult,
} from '@gatepost/mobile/ports/voice-module';
import type { Clock } from '@gatepost/protocol';
import { NATIVE_MESSAGES } from './native-messages.ts';

export interface FakeRequestQueue {
  /** Resolves exactly once: with JavaScript's result, or with the timeout. */
  enqueueRequest(request: VoiceRequest): Promise<VoiceResult>;
  drainPendingRequests(): VoiceRequest[];
  completeRequest(requestId: string, result: VoiceResult): void;
  setForegroundRequest(request: VoiceRequest): void;
  consumeForegroundRequest(): VoiceRequest | null;
}

/** Stands in for VoiceRequestQueue.swift and VoiceRequestQueue.kt. */
export function createFakeRequestQueue(clock: Clock): FakeRequestQueue {
  const pendingRequests: VoiceRequest[] = [];
  const resultHandlers = new Map<string, (result: VoiceResult) => void>();
  let foregroundRequest: VoiceRequest | null = null;

  function completeRequest(requestId: string, result: VoiceResult): void {
    resultHandlers.get(requestId)?.(result);
    resultHandlers.delete(requestId);
  }

  return {
    enqueueRequest(request) {
      pendingRequests.push(request);
      const cancelTimer = clock.setTimer(() => {
        completeRequest(request.requestId, {
          status: 'failed',
          message: NATIVE_MESSAGES.timedOut,
        });
      }, VOICE_REQUEST_TIMEOUT_MS);
      return new Promise((resolve) => {
        resultHandlers.set(request.requestId, (result) => {
          cancelTimer();
          resolve(result);
        });
      });
    },
    drainPendingRequests: () =>
      pendingRequests
        .splice(0)
        .filter(({ requestId }) => resultHandlers.has(requestId)),
    completeRequest,
    setForegroundRequest(request) {
      foregroundRequest = request;
    },
    consumeForegroundRequest() {
      const request = foregroundRequest;
      foregroundRequest = null;
      return request;
    },
  };
}
