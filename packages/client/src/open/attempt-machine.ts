import type { Gate } from '@gatepost/api-schema';
import { SECOND_MS, type Challenge } from '@gatepost/protocol';
import type { Peer } from '../bluetooth/exchange.ts';
import type { LinkLease } from '../bluetooth/link-pool.ts';
import type {
  OpenAction,
  OpenOptions,
  OpenOutcome,
  OpenProgressStage,
  Transport,
} from '../outcomes/open-outcome.ts';
import { createDeadline, type Deadline } from './attempt-deadline.ts';
import type { OpenDependencies } from './open-dependencies.ts';
import type { RequestTracker } from './request-tracker.ts';
import type { RouteResult } from './route-result.ts';

/** Also stops an attempt that the system suspended and resumed much later. */
export const ATTEMPT_TIMEOUT_MS = 20 * SECOND_MS;

/**
 * `searching`: the initial status, for at most 400 ms of scanning.
 * `absent`: there is neither an advertisement nor a link.
 * `exchanging`: the gate is in range, and each step completes in time.
 * `stalled`: the gate is in range, and a step has failed or is overdue.
 */
export type BluetoothStatus = 'searching' | 'absent' | 'exchanging' | 'stalled';

/** The last open command that the controller answered over Bluetooth. */
export interface AnsweredExchange {
  peer: Peer;
  challenge: Challenge;
  /** The controller's time minus the estimated server time, if it is known. */
  clockOffsetMs: number | null;
}

export interface AttemptState {
  /** No request is written in `prompting` or `stopped`, and `stopped` is final. */
  phase: 'running' | 'prompting' | 'stopped';
  bluetoothStatus: BluetoothStatus;
  /** Whether the gate advertised or accepted a connection during the attempt. */
  wasInRange: boolean;
  /** The routes that have started and not ended. */
  activeRoutes: readonly Transport[];
  refreshStatus: 'skipped' | 'pending' | 'succeeded' | 'failed';
  /** `demanded`: a refusal asked for the prompt, whatever the cache says. */
  verification: 'none' | 'demanded' | 'passed';
  /** Shares that the controller refused as revoked. */
  revokedShareIds: readonly (string | null)[];
  deadline: Deadline;
  /** Held until the attempt ends or uses another peripheral. */
  lease: LinkLease | null;
  answeredExchange: AnsweredExchange | null;
  /** The latest result of each route. */
  results: Partial<Record<Transport, RouteResult>>;
  /** An outcome that the phone decided by itself, such as a failed prompt. */
  localOutcome: OpenOutcome | null;
}

type Condition = (state: Readonly<AttemptState>) => boolean;

/**
 * One open, from the tap to its outcome. The routes and the authorization run
 * concurrently, and communicate only through `state`.
 */
export interface AttemptMachine {
  readonly options: OpenOptions & { action: OpenAction };
  readonly requests: RequestTracker;
  readonly state: Readonly<AttemptState>;
  /** The gate as it is cached now, or as it was before access ended. */
  getGate: () => Gate;
  /** Also evaluates the condition of every pending wait. */
  updateState: (changes: Partial<AttemptState>) => void;
  recordResult: (result: RouteResult) => void;
  /** Ends both routes. Only the first call has an effect. */
  stopAttempt: (localOutcome?: OpenOutcome) => void;
  /** False after `stopAttempt`, the deadline or the end of the session. */
  isRunning: () => boolean;
  /** Resolves with whether `condition` became true within `timeoutMs`. */
  waitUntil: (condition: Condition, timeoutMs?: number) => Promise<boolean>;
  /** Like `waitUntil`, but also resolves when the attempt stops. */
  waitWhileRunning: (condition: Condition, timeoutMs?: number) => Promise<void>;
  /** Ignored unless `phase` is `running`. */
  showStage: (stage: OpenProgressStage, transport?: Transport) => void;
}

export function createAttemptMachine(
  { clock, isActive }: Pick<OpenDependencies, 'clock' | 'isActive'>,
  parts: Pick<AttemptMachine, 'options' | 'requests' | 'getGate' | 'showStage'>
): AttemptMachine {
  const { options, requests } = parts;
  const listeners = new Set<() => void>();
  const state: AttemptState = {
    phase: 'running',
    bluetoothStatus: 'searching',
    wasInRange: false,
    activeRoutes: ['bluetooth'],
    refreshStatus: 'skipped',
    verification: requests.isVerificationDemanded ? 'demanded' : 'none',
    revokedShareIds: [],
    deadline: createDeadline(clock, ATTEMPT_TIMEOUT_MS, options.deadlineMs),
    lease: null,
    answeredExchange: null,
    results: {},
    localOutcome: null,
  };

  function updateState(changes: Partial<AttemptState>): void {
    Object.assign(state, changes);
    for (const notifyListener of [...listeners]) notifyListener();
  }

  function isRunning(): boolean {
    return (
      state.phase !== 'stopped' &&
      state.deadline.getRemainingMs() > 0 &&
      isActive()
    );
  }

  function waitUntil(
    condition: Condition,
    timeoutMs?: number
  ): Promise<boolean> {
    if (condition(state)) return Promise.resolve(true);
    return new Promise((resolve) => {
      const cancelTimer =
        timeoutMs === undefined
          ? undefined
          : clock.setTimer(() => finishWait(false), timeoutMs);
      function finishWait(isConditionMet: boolean): void {
        cancelTimer?.();
        listeners.delete(checkCondition);
        resolve(isConditionMet);
      }
      function checkCondition(): void {
        if (condition(state)) finishWait(true);
      }
      listeners.add(checkCondition);
    });
  }

  return {
    ...parts,
    state,
    updateState,
    recordResult: (result) =>
      updateState({
        results: { ...state.results, [result.transport]: result },
      }),
    stopAttempt(localOutcome) {
      if (state.phase === 'stopped') return;
      updateState({ phase: 'stopped', localOutcome: localOutcome ?? null });
    },
    isRunning,
    waitUntil,
    async waitWhileRunning(condition, timeoutMs) {
      await waitUntil(() => !isRunning() || condition(state), timeoutMs);
    },
    showStage(stage, transport) {
      if (state.phase === 'running') parts.showStage(stage, transport);
    },
  };
}
