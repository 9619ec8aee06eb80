import {
  createShiftedClock,
  type ClockShift,
} from '@gatepost/dev-stand-ins/phone/devices/shifted-clock';
import type { Clock } from '@gatepost/protocol';
import { systemClock } from '@gatepost/protocol/system-clock';

/** The time of the server, the controllers and the phones. */
export interface SharedClock extends Clock {
  getShift: () => ClockShift;
  /** A positive `durationMs` counts as elapsed time; a negative one cannot. */
  shiftTime: (durationMs: number) => void;
}

export function createSharedClock(
  wallOffsetMs: number,
  onShift?: (shift: ClockShift) => void
): SharedClock {
  let shift: ClockShift = { wallMs: wallOffsetMs, monotonicMs: 0 };
  return {
    ...createShiftedClock(systemClock, () => shift),
    getShift: () => shift,
    shiftTime(durationMs) {
      if (!Number.isSafeInteger(durationMs)) {
        throw new RangeError(
          `durationMs must be an integer, received ${durationMs}`
        );
      }
      shift = {
        wallMs: shift.wallMs + durationMs,
        monotonicMs: shift.monotonicMs + Math.max(durationMs, 0),
      };
      onShift?.(shift);
    },
  };
}
