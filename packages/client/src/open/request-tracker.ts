import {
  createUuid,
  INTERNET_OPEN_TIMEOUT_MS,
  REQUEST_ID_REUSE_MS,
  waitForDelay,
} from '@gatepost/protocol';
import type { SessionContext } from '../session/session-context.ts';
import { replaceEntry } from '../state/by-gate-id.ts';
import type { UnresolvedRequest } from '../state/stored-state.ts';
import type { Transport } from '../outcomes/open-outcome.ts';

export interface SentRequest {
  transport: Transport;
  /** Estimated server time. */
  sentAtMs: number;
  /** Monotonic time after which the controller drops the request. */
  expiresAtMs: number;
  /** `unanswered`: it may have fired the relay, or may until `expiresAtMs`. */
  status: 'unanswered' | 'answered' | 'outcome_unknown';
}

/** One attempt's `requestId`, and what is known of each request that used it. */
export interface RequestTracker {
  requestId: string;
  /** Must resolve before a request is sent, so that a restart reuses the id. */
  saveRequestId: () => Promise<void>;
  /** The caller updates `status` when an answer arrives. */
  addRequest: (transport: Transport, lifetimeMs: number) => SentRequest;
  /**
   * The controller checks a repeated `requestId` before access, so its access
   * denial proves that no request that reached it earlier fired the relay.
   */
  recordAccessDenial: () => void;
  getLastRequest: () => SentRequest | undefined;
  mayHaveOpened: () => boolean;
  /** Resolves when no request of this attempt can fire the relay any more. */
  waitForExpiry: () => Promise<void>;
  /** Keeps the id for the next attempt only if the outcome is unknown. */
  saveResolution: (isOpened: boolean) => Promise<void>;
}

export function createRequestTracker(
  context: SessionContext,
  gateId: string
): RequestTracker {
  const { clock } = context;
  const requests: SentRequest[] = [];
  const stored = context.getState().unresolvedRequests[gateId];
  let inherited =
    stored &&
    Math.abs(clock.getTimeMs() - stored.endedAtMs) <= REQUEST_ID_REUSE_MS
      ? stored
      : null;
  const requestId = inherited?.requestId ?? createUuid(context.random);

  function saveUnresolvedRequest(
    request: UnresolvedRequest | null
  ): Promise<void> {
    const { unresolvedRequests } = context.getState();
    return context.saveState({
      unresolvedRequests: replaceEntry(unresolvedRequests, gateId, request),
    });
  }

  function hasUnknownOutcome(): boolean {
    return requests.some(({ status }) => status !== 'answered');
  }

  return {
    requestId,
    saveRequestId: () =>
      saveUnresolvedRequest({
        requestId,
        endedAtMs: clock.getTimeMs() + INTERNET_OPEN_TIMEOUT_MS,
      }),
    addRequest(transport, lifetimeMs) {
      const request: SentRequest = {
        transport,
        sentAtMs: context.serverClock.estimateTimeMs(),
        expiresAtMs: clock.getMonotonicMs() + lifetimeMs,
        status: 'unanswered',
      };
      requests.push(request);
      return request;
    },
    recordAccessDenial() {
      if (inherited && inherited.endedAtMs <= clock.getTimeMs()) {
        inherited = null;
      }
      for (const request of requests) {
        // An internet request can still be in transit.
        if (request.transport === 'bluetooth') request.status = 'answered';
      }
    },
    getLastRequest: () => requests.at(-1),
    mayHaveOpened: () => inherited !== null || hasUnknownOutcome(),
    async waitForExpiry() {
      const expiryTimesMs = requests
        .filter(({ status }) => status === 'unanswered')
        .map(({ expiresAtMs }) => expiresAtMs);
      const delayMs = Math.max(...expiryTimesMs) - clock.getMonotonicMs();
      if (delayMs > 0) await waitForDelay(clock, Math.ceil(delayMs));
    },
    saveResolution(isOpened) {
      if (isOpened) return saveUnresolvedRequest(null);
      // The controller repeats `outcome_unknown` for as long as the id is reused,
      // so only a request that could have fired the relay restarts the period.
      const isRestarted = inherited
        ? requests.some(({ status }) => status === 'unanswered')
        : hasUnknownOutcome();
      return saveUnresolvedRequest(
        isRestarted ? { requestId, endedAtMs: clock.getTimeMs() } : inherited
      );
    },
  };
}
