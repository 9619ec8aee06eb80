import type { PositionSensor } from '@gatepost/controller/ports/hardware';
import {
  createTimer,
  DEFAULT_TRAVEL_TIME_MS,
  SECOND_MS,
  type Clock,
  type MotorInput,
} from '@gatepost/protocol';

export type MotorDirection = 'opening' | 'closing';

export interface MotorOptions {
  input?: MotorInput;
  travelTimeMs?: number;
  hasSensor?: boolean;
}

export interface MotorSnapshot extends Required<MotorOptions> {
  /** From 0 (closed) to 1 (open), at the time of the snapshot. */
  openFraction: number;
  /** Null at rest. */
  direction: MotorDirection | null;
  isSensorStuck: boolean;
  isJammed: boolean;
}

export interface MotorControls {
  getSnapshot(): MotorSnapshot;
  /** The wall button and the relay share one input. */
  pressWallButton(): void;
  /** A stuck sensor keeps its current reading. */
  setSensorStuck(isStuck: boolean): void;
  /** Forces a reading, as a bouncing contact does. Null follows the door again. */
  overrideSensor(isClosed: boolean | null): void;
  /** A jammed motor ignores its input. */
  setJammed(isJammed: boolean): void;
}

export interface SimulatedMotor extends MotorControls {
  sensor: PositionSensor | null;
}

/** An open-only motor closes by itself after this time fully open. */
export const AUTO_CLOSE_DELAY_MS = 10 * SECOND_MS;

/** It has its own supply, so it keeps moving when the controller loses power. */
export function createSimulatedMotor(
  clock: Clock,
  handleChange: () => void,
  {
    input = 'open_only',
    travelTimeMs = DEFAULT_TRAVEL_TIME_MS,
    hasSensor = false,
  }: MotorOptions = {}
): SimulatedMotor {
  const sensorListeners = new Set<() => void>();
  const travelTimer = createTimer(clock, finishTravel);
  const autoCloseTimer = createTimer(clock, () => setDirection('closing'));
  let direction: MotorDirection | null = null;
  let lastDirection: MotorDirection = 'closing';
  let startFraction = 0;
  let startedAtMs = 0;
  let forcedReading: boolean | null = null;
  let reading = true;
  let isJammed = false;

  function getOpenFraction(): number {
    if (direction === null) return startFraction;
    const distance = (clock.getMonotonicMs() - startedAtMs) / travelTimeMs;
    return direction === 'opening'
      ? Math.min(1, startFraction + distance)
      : Math.max(0, startFraction - distance);
  }

  function publishChange(): void {
    const previousReading = reading;
    reading = forcedReading ?? (direction === null && startFraction === 0);
    if (reading !== previousReading) {
      for (const listener of sensorListeners) listener();
    }
    handleChange();
  }

  function setDirection(
    nextDirection: MotorDirection | null,
    openFraction = getOpenFraction()
  ): void {
    travelTimer.cancelTimer();
    autoCloseTimer.cancelTimer();
    direction = nextDirection;
    startFraction = openFraction;
    startedAtMs = clock.getMonotonicMs();
    if (direction !== null) {
      lastDirection = direction;
      const distance =
        direction === 'opening' ? 1 - openFraction : openFraction;
      travelTimer.startTimer(distance * travelTimeMs);
    }
    publishChange();
  }

  function finishTravel(): void {
    const isOpen = direction === 'opening';
    setDirection(null, Number(isOpen));
    if (isOpen && input === 'open_only') {
      autoCloseTimer.startTimer(AUTO_CLOSE_DELAY_MS);
    }
  }

  function overrideSensor(isClosed: boolean | null): void {
    forcedReading = isClosed;
    publishChange();
  }

  const sensor: PositionSensor = {
    readIsClosed: () => reading,
    subscribeToChanges(listener) {
      sensorListeners.add(listener);
      return () => sensorListeners.delete(listener);
    },
  };

  return {
    sensor: hasSensor ? sensor : null,
    overrideSensor,
    setSensorStuck: (isStuck) => overrideSensor(isStuck ? reading : null),

    setJammed(isNowJammed) {
      isJammed = isNowJammed;
      handleChange();
    },

    pressWallButton() {
      if (isJammed) return;
      if (input === 'toggle') {
        const reversal = lastDirection === 'opening' ? 'closing' : 'opening';
        setDirection(direction === null ? reversal : null);
      } else if (hasSensor) {
        // Only a sensor makes the travel of an open-only motor observable.
        setDirection('opening');
      }
    },

    getSnapshot: () => ({
      input,
      travelTimeMs,
      hasSensor,
      direction,
      isJammed,
      openFraction: getOpenFraction(),
      isSensorStuck: forcedReading !== null,
    }),
  };
}
