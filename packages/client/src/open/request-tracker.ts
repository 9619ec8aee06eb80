import {
  ACCESS_DENIAL_REASONS,
  createUuid,
  INTERNET_OPEN_TIMEOUT_MS,
  REQUEST_ID_REUSE_MS,
  type RefusalReason,
} from '@gatepost/protocol';
import type {
  OpenAction,
  OpenOptions,
  Transport,
} from '../outcomes/open-outcome.ts';
import type { UnresolvedRequest } from '../state/unresolved-request.ts';
import type { OpenDependencies } from './open-dependencies.ts';
import type { RequestStore } from './request-store.ts';

/** Refusals that the controller gives only for a `requestId` without a pulse. */
const NO_PULSE_REASONS: readonly RefusalReason[] = [
  ...ACCESS_DENIAL_REASONS,
  'signed_out',
  'rate_limited',
  'already_open',
  'already_closed',
  'already_moving',
  'not_moving',
];

export interface SentRequest {
  transport: Transport;
  /** Estimated server time. */
  sentAtMs: number;
  /** Monotonic time after which the controller drops the request. */
  expiresAtMs: number;
  /** Time since the first request with the same `requestId`. */
  requestAgeMs: number;
  /**
   * `pending`: its response is awaited. `unanswered`: it is not. In both, the
   * request may have fired the relay, or may until `expiresAtMs`.
   */
  status: 'pending' | 'unanswered' | 'answered' | 'outcome_unknown';
}

/** One attempt's `requestId`, and what is known of each request that used it. */
export interface RequestTracker {
  requestId: string;
  /** Whether the previous attempt's request was refused as `biometric_required`. */
  isVerificationDemanded: boolean;
  /** Must resolve before a request is sent, so that a restart reuses the id. */
  saveRequestId: () => Promise<void>;
  /** The caller updates `status`. */
  addRequest: (transport: Transport, lifetimeMs: number) => SentRequest;
  /** Notes what a Bluetooth refusal proves about the requests before it. */
  recordBluetoothRefusal: (reason: RefusalReason) => void;
  listRequests: () => readonly SentRequest[];
  /** Whether a request of this attempt or of an earlier one is unresolved. */
  mayHaveOpened: () => boolean;
  /** Keeps the id for the next attempt unless its outcome is known. */
  saveResolution: (resolution: {
    isOpened: boolean;
    isVerificationDemanded: boolean;
  }) => Promise<void>;
}

export function isUnanswered({ status }: SentRequest): boolean {
  return status === 'pending' || status === 'unanswered';
}

export function createRequestTracker(
  {
    clock,
    getRandomBytes,
    serverClock,
  }: Pick<OpenDependencies, 'clock' | 'getRandomBytes' | 'serverClock'>,
  store: RequestStore,
  gateId: string,
  { action, isNewRequest }: OpenOptions & { action: OpenAction }
): RequestTracker {
  const requests: SentRequest[] = [];
  const storedRequest = isNewRequest ? null : store.findReusableRequest(gateId);
  const reusedRequest = storedRequest?.action === action ? storedRequest : null;
  const requestId = reusedRequest?.requestId ?? createUuid(getRandomBytes);
  /** An earlier attempt's request that may have fired the relay. */
  let previousRequest =
    reusedRequest?.status === 'unverified' ? null : reusedRequest;
  /** Monotonic time. */
  let firstSentAtMs = previousRequest
    ? clock.getMonotonicMs() -
      previousRequest.durationMs -
      (previousRequest.elapsedMs ?? REQUEST_ID_REUSE_MS)
    : null;
  let storageStatus: 'unsaved' | 'saved' | 'resolved' = 'unsaved';

  function getRequestAgeMs(): number {
    return firstSentAtMs === null
      ? 0
      : Math.ceil(clock.getMonotonicMs() - firstSentAtMs);
  }

  function saveRequest(
    status: UnresolvedRequest['status'],
    endOffsetMs = 0
  ): Promise<void> {
    return store.saveRequest(gateId, {
      requestId,
      action,
      status,
      endedAtMs: clock.getTimeMs() + endOffsetMs,
      durationMs: getRequestAgeMs() + endOffsetMs,
    });
  }

  return {
    requestId,
    isVerificationDemanded: reusedRequest?.status === 'unverified',
    async saveRequestId() {
      // A route can still be running when the other one has ended the attempt.
      if (storageStatus === 'resolved') return;
      storageStatus = 'saved';
      await saveRequest('unanswered', INTERNET_OPEN_TIMEOUT_MS);
    },
    addRequest(transport, lifetimeMs) {
      const request: SentRequest = {
        transport,
        sentAtMs: serverClock.estimateTimeMs(),
        expiresAtMs: clock.getMonotonicMs() + lifetimeMs,
        requestAgeMs: getRequestAgeMs(),
        status: 'pending',
      };
      firstSentAtMs ??= clock.getMonotonicMs();
      requests.push(request);
      return request;
    },
    recordBluetoothRefusal(reason) {
      if (!NO_PULSE_REASONS.includes(reason)) return;
      // An internet request, or one whose end is unknown, can still be in transit.
      if (previousRequest?.elapsedMs !== null) previousRequest = null;
      for (const request of requests) {
        if (request.transport === 'bluetooth') request.status = 'answered';
      }
    },
    listRequests: () => requests,
    mayHaveOpened: () =>
      previousRequest !== null ||
      requests.some(({ status }) => status !== 'answered'),
    async saveResolution({ isOpened, isVerificationDemanded }) {
      const isSaved = storageStatus === 'saved';
      storageStatus = 'resolved';
      if (!isSaved) return;
      if (isOpened) return store.saveRequest(gateId, null);
      const isUnknown = requests.some(
        ({ status }) => status === 'outcome_unknown'
      );
      if (isUnknown && previousRequest?.status !== 'outcome_unknown') {
        return saveRequest('outcome_unknown');
      }
      if (!isUnknown && requests.some(isUnanswered)) {
        return saveRequest('unanswered');
      }
      // Nothing new is unknown, so the reuse period does not restart.
      if (previousRequest) {
        const { status, elapsedMs } = previousRequest;
        const endOffsetMs = previousRequest.durationMs - getRequestAgeMs();
        return saveRequest(status, elapsedMs === null ? 0 : endOffsetMs);
      }
      return isVerificationDemanded
        ? saveRequest('unverified')
        : store.saveRequest(gateId, null);
    },
  };
}
