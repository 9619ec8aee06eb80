import { MINUTE_MS, REQUEST_ID_REUSE_MS, SECOND_MS } from '@gatepost/protocol';
import { replaceEntry } from '../state/by-gate-id.ts';
import type { UnresolvedRequest } from '../state/unresolved-request.ts';
import type { OpenDependencies } from './open-dependencies.ts';

const REUSE_PERIODS_MS: Record<UnresolvedRequest['status'], number> = {
  unanswered: REQUEST_ID_REUSE_MS,
  // The controller repeats this answer, so reuse keeps the user out.
  outcome_unknown: 30 * SECOND_MS,
  unverified: MINUTE_MS,
};
const CLOCK_TOLERANCE_MS = SECOND_MS;

export interface ReusableRequest extends UnresolvedRequest {
  /** Time since `endedAtMs`, or null if the clocks cannot establish it. */
  elapsedMs: number | null;
}

/** Each gate's `requestId` that the next attempt must reuse. */
export interface RequestStore {
  /** Also returns a request whose `elapsedMs` is unknown: reuse is harmless. */
  findReusableRequest: (gateId: string) => ReusableRequest | null;
  /** A null `request` deletes the entry. */
  saveRequest: (
    gateId: string,
    request: UnresolvedRequest | null
  ) => Promise<void>;
}

export function createRequestStore({
  addCleanup,
  appState,
  clock,
  getState,
  saveState,
}: Pick<
  OpenDependencies,
  'addCleanup' | 'appState' | 'clock' | 'getState' | 'saveState'
>): RequestStore {
  /** Monotonic equivalents of `endedAtMs`, for requests of this process. */
  const monotonicEnds = new Map<
    string,
    { endedAtMs: number; mayHaveSlept: boolean }
  >();
  addCleanup(
    appState.subscribeToForeground(() => {
      for (const end of monotonicEnds.values()) end.mayHaveSlept = true;
    })
  );

  /** The monotonic clock stops during sleep, and the wall clock can be set. */
  function getElapsedMs(
    gateId: string,
    request: UnresolvedRequest
  ): number | null {
    const wallElapsedMs = clock.getTimeMs() - request.endedAtMs;
    const end = monotonicEnds.get(gateId);
    if (!end) return wallElapsedMs >= 0 ? wallElapsedMs : null;
    const monotonicElapsedMs = clock.getMonotonicMs() - end.endedAtMs;
    if (!end.mayHaveSlept) return monotonicElapsedMs;
    return wallElapsedMs >= monotonicElapsedMs - CLOCK_TOLERANCE_MS
      ? Math.max(wallElapsedMs, monotonicElapsedMs)
      : null;
  }

  return {
    findReusableRequest(gateId) {
      const request = getState().unresolvedRequests[gateId];
      if (!request) return null;
      const elapsedMs = getElapsedMs(gateId, request);
      return elapsedMs === null || elapsedMs < REUSE_PERIODS_MS[request.status]
        ? { ...request, elapsedMs }
        : null;
    },
    saveRequest(gateId, request) {
      if (request) {
        monotonicEnds.set(gateId, {
          endedAtMs:
            clock.getMonotonicMs() + request.endedAtMs - clock.getTimeMs(),
          mayHaveSlept: !appState.isInForeground(),
        });
      }
      const { unresolvedRequests } = getState();
      return saveState({
        unresolvedRequests: replaceEntry(unresolvedRequests, gateId, request),
      });
    },
  };
}
