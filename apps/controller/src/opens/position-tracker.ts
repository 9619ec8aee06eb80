import { createTimer, type GatePosition } from '@gatepost/protocol';
import type { ControllerContext } from '../context/controller-context.ts';

export const SENSOR_DEBOUNCE_MS = 200;

export interface PositionTracker {
  /** Debounced. `unknown` without a sensor, and while the sensor is suspect. */
  getPosition(): GatePosition;
  /** As `getPosition`, but a contact that has just opened counts at once. */
  readPosition(): GatePosition;
  /** Monotonic time; null if the position has not changed since start-up. */
  getChangedAtMs(): number | null;
  /** The debounced contact, also while the sensor is suspect. */
  isContactClosed(): boolean;
  /** Makes the position unknown, across restarts, until the contact opens. */
  markSensorSuspect(): void;
  subscribeToChanges(listener: (previousPosition: GatePosition) => void): void;
  /** Returns the function that stops tracking. */
  startTracking(): () => void;
}

export function createPositionTracker({
  positionSensor,
  journal,
  clock,
}: Pick<
  ControllerContext,
  'positionSensor' | 'journal' | 'clock'
>): PositionTracker {
  const listeners: ((previousPosition: GatePosition) => void)[] = [];
  const debounceTimer = createTimer(clock, acceptReading);
  let contact: GatePosition = 'unknown';
  let position: GatePosition = 'unknown';
  let changedAtMs: number | null = null;

  function readContact(): GatePosition {
    const isClosed = positionSensor?.readIsClosed() ?? null;
    if (isClosed === null) return 'unknown';
    return isClosed ? 'closed' : 'not_closed';
  }

  function updatePosition(
    isSensorSuspect: boolean,
    timeMs: number | null
  ): void {
    if (isSensorSuspect !== journal.counters.isSensorSuspect) {
      journal.commitChange({ counters: { isSensorSuspect } });
    }
    const previousPosition = position;
    position = isSensorSuspect ? 'unknown' : contact;
    if (position === previousPosition) return;
    changedAtMs = timeMs;
    for (const listener of listeners) listener(previousPosition);
  }

  function acceptReading(): void {
    const isFirstReading = contact === 'unknown';
    contact = readContact();
    updatePosition(
      journal.counters.isSensorSuspect && contact !== 'not_closed',
      isFirstReading ? null : clock.getMonotonicMs()
    );
  }

  function handleContactChange(): void {
    if (contact === 'unknown') acceptReading();
    debounceTimer.restartTimer(SENSOR_DEBOUNCE_MS);
  }

  return {
    getPosition: () => position,
    readPosition: () =>
      readContact() === 'not_closed' ? 'not_closed' : position,
    getChangedAtMs: () => changedAtMs,
    isContactClosed: () => contact === 'closed',
    markSensorSuspect: () => updatePosition(true, clock.getMonotonicMs()),
    subscribeToChanges: (listener) => void listeners.push(listener),

    startTracking() {
      const unsubscribe =
        positionSensor?.subscribeToChanges(handleContactChange);
      acceptReading();
      return () => unsubscribe?.();
    },
  };
}
