import type { RealTimeClock } from '@gatepost/controller/ports/hardware';
import type { Clock } from '@gatepost/protocol';

/** Follows the wall time of its clock, also while the controller is off. */
export interface SimulatedRtc extends RealTimeClock {
  /** A positive `skewMs` puts the RTC ahead of the true time. */
  setSkew(skewMs: number): void;
  /** The RTC is invalid until it is set, as after a power cut with no battery. */
  loseTime(): void;
}

export function createSimulatedRtc(clock: Clock): SimulatedRtc {
  let offsetMs: number | null = 0;

  return {
    readTimeMs: () => (offsetMs === null ? null : clock.getTimeMs() + offsetMs),
    writeTimeMs(timeMs) {
      offsetMs = timeMs - clock.getTimeMs();
    },
    setSkew(skewMs) {
      offsetMs = skewMs;
    },
    loseTime() {
      offsetMs = null;
    },
  };
}
