import {
  createRefusal,
  INTERNET_OPEN_TIMEOUT_MS,
  MAX_TRAVEL_TIME_MS,
  MOVEMENT_TIMEOUT_MS,
  PULSE_COALESCING_MS,
  type ControllerPolicy,
  type GatePosition,
  type RefusedResponse,
} from '@gatepost/protocol';
import type { ControllerContext } from '../context/controller-context.ts';
import type { StoredAttempt } from '../storage/entry-table.ts';
import {
  SENSOR_DEBOUNCE_MS,
  type PositionTracker,
} from './position-tracker.ts';
import {
  planTogglePulse,
  type MotorRequest,
  type MotorState,
  type PlannedPulse,
} from './toggle-rules.ts';

/** A toggle input needs the contact open for this long to register another pulse. */
export const MIN_RELAY_RELEASE_MS = 250;

/** `coalesced`: a pulse that has just started covers the request. */
export type PulsePlan = PlannedPulse | { type: 'coalesced' };

/** Drives the relay, and tracks what the motor behind it is doing. */
export interface Motor {
  getState(): MotorState;
  /** The latest pulse, if it moved nothing and the contact is still closed. */
  getUnmovedAttempt(): StoredAttempt | null;
  planPulse(
    policy: ControllerPolicy,
    request: MotorRequest
  ): PulsePlan | RefusedResponse;
  /** @throws If the relay cannot be driven. */
  startPulse(policy: ControllerPolicy, attempt: StoredAttempt): void;
}

interface Travel extends Partial<Pick<StoredAttempt, 'userId' | 'action'>> {
  endsAtMs: number;
}

const AT_REST: Travel = { endsAtMs: -Infinity };

/** Its times are monotonic, so that a clock correction permits no second pulse. */
export function createMotor(
  context: Pick<
    ControllerContext,
    'clock' | 'wallClock' | 'journal' | 'eventLog' | 'claimStore' | 'relay'
  > & { positionTracker: PositionTracker },
  reportNoMovement: (attempt: StoredAttempt) => void
): Motor {
  const { clock, relay, eventLog, claimStore, positionTracker } = context;
  const recentRefusals = new Map<string, RefusedResponse>();
  // A pulse from before a restart may have been cut short, so it covers no open.
  let pulseStartedAtMs = -Infinity;
  let relayReadyAtMs = -Infinity;
  let travel = restoreTravel();
  let wasCloseStopped = false;
  let unmovedAttempt: StoredAttempt | null = null;
  let cancelMovementCheck: (() => void) | undefined;

  function restoreTravel(): Travel {
    const { timeMs } = context.wallClock.readTime();
    const remainingMs = context.journal.counters.travelEndsAtMs - timeMs;
    return remainingMs <= MAX_TRAVEL_TIME_MS
      ? { endsAtMs: clock.getMonotonicMs() + remainingMs }
      : AT_REST;
  }

  function getRemainingMs(endsAtMs: number): number {
    return Math.max(0, Math.ceil(endsAtMs - clock.getMonotonicMs()));
  }

  function getState(): MotorState {
    const travelRemainingMs = getRemainingMs(travel.endsAtMs);
    const position = positionTracker.readPosition();
    // A contact that has opened within the debounce time shows a moving door.
    const minRemainingMs =
      position === positionTracker.getPosition() ? 0 : SENSOR_DEBOUNCE_MS;
    return {
      position,
      travelRemainingMs: Math.max(travelRemainingMs, minRemainingMs),
      travelUserId: travelRemainingMs > 0 ? (travel.userId ?? null) : null,
      wasCloseStopped,
    };
  }

  function resetMovementCheck(): void {
    cancelMovementCheck?.();
    unmovedAttempt = null;
  }

  function handleNoMovement(attempt: StoredAttempt): void {
    unmovedAttempt = attempt;
    travel = AT_REST;
    eventLog.updateAttempt(attempt, { didNotMove: true });
    positionTracker.markSensorSuspect();
    reportNoMovement(attempt);
  }

  function handlePositionChange(previousPosition: GatePosition): void {
    const position = positionTracker.getPosition();
    if (!positionTracker.isContactClosed()) resetMovementCheck();
    if (position === 'closed') {
      wasCloseStopped = false;
      if (previousPosition === 'not_closed') travel = AT_REST;
    }
    const hasLeftClosed =
      previousPosition === 'closed' && position === 'not_closed';
    const toggleMotor = claimStore.getClaim()?.policy.toggleMotor;
    if (hasLeftClosed && toggleMotor && getRemainingMs(travel.endsAtMs) === 0) {
      travel = { endsAtMs: clock.getMonotonicMs() + toggleMotor.travelTimeMs };
    }
  }

  function planOpenOnlyPulse({ gateType }: ControllerPolicy): PulsePlan {
    const elapsedMs = clock.getMonotonicMs() - pulseStartedAtMs;
    const isCovered =
      gateType !== 'door' &&
      (elapsedMs < PULSE_COALESCING_MS || relay.isEnergized());
    return { type: isCovered ? 'coalesced' : 'pulse' };
  }

  // A copy of a refused request can still be in transit on the other transport.
  // It must not close the door after its user was told that it is moving.
  function planOrRepeatRefusal(
    request: MotorRequest
  ): PlannedPulse | RefusedResponse {
    const key = `${request.userId}/${request.requestId}`;
    const recentRefusal = recentRefusals.get(key);
    if (recentRefusal) return recentRefusal;
    const plan = planTogglePulse(request, getState());
    if (plan.type === 'refused' && plan.reason !== 'confirmation_required') {
      recentRefusals.set(key, plan);
      clock.setTimer(
        () => recentRefusals.delete(key),
        INTERNET_OPEN_TIMEOUT_MS
      );
    }
    return plan;
  }

  positionTracker.subscribeToChanges(handlePositionChange);

  return {
    getState,
    getUnmovedAttempt: () => unmovedAttempt,

    planPulse(policy, request) {
      if (!policy.toggleMotor) {
        return request.action
          ? createRefusal('action_not_allowed')
          : planOpenOnlyPulse(policy);
      }
      const plan = planOrRepeatRefusal(request);
      const delayMs = getRemainingMs(relayReadyAtMs);
      return plan.type === 'pulse' && (delayMs > 0 || relay.isEnergized())
        ? createRefusal('rate_limited', delayMs)
        : plan;
    },

    startPulse({ gateType, relayMs, toggleMotor }, attempt) {
      const { userId, action, requestId } = attempt;
      relay.startPulse(relayMs, requestId);
      pulseStartedAtMs = clock.getMonotonicMs();
      relayReadyAtMs = pulseStartedAtMs + relayMs + MIN_RELAY_RELEASE_MS;
      wasCloseStopped = action === 'stop' && travel.action !== undefined;
      travel = AT_REST;
      resetMovementCheck();
      if (action === 'stop') return;

      if (toggleMotor) {
        const endsAtMs = pulseStartedAtMs + toggleMotor.travelTimeMs;
        travel = { userId, action, endsAtMs };
      }
      if (gateType !== 'door' && positionTracker.isContactClosed()) {
        cancelMovementCheck = clock.setTimer(
          () => handleNoMovement(attempt),
          MOVEMENT_TIMEOUT_MS
        );
      }
    },
  };
}
