import type { Relay } from '@gatepost/controller/ports/hardware';
import { createTimer, type Clock } from '@gatepost/protocol';

export interface RelayPulse {
  requestId: string;
  /** True time, which the controller's RTC does not affect. */
  startedAtMs: number;
  durationMs: number;
  /** Later opens that restarted this pulse's timer, as on a door. */
  restartRequestIds: string[];
}

export interface SimulatedRelay extends Relay {
  /** One item for each time that the contact closed. */
  readonly pulses: readonly RelayPulse[];
  releaseRelay(): void;
}

export function createSimulatedRelay(
  clock: Clock,
  handlers: {
    handlePulse: (pulse: RelayPulse) => void;
    handleRelease: () => void;
  }
): SimulatedRelay {
  const pulses: RelayPulse[] = [];
  const releaseTimer = createTimer(clock, handlers.handleRelease);

  return {
    pulses,
    isEnergized: () => releaseTimer.isPending(),
    releaseRelay: () => releaseTimer.cancelTimer(),

    startPulse(durationMs, requestId) {
      const activePulse = releaseTimer.isPending() ? pulses.at(-1) : undefined;
      const startedAtMs = clock.getTimeMs();
      releaseTimer.restartTimer(durationMs);
      if (activePulse) {
        activePulse.durationMs =
          startedAtMs + durationMs - activePulse.startedAtMs;
        activePulse.restartRequestIds.push(requestId);
        return;
      }
      const pulse = {
        requestId,
        startedAtMs,
        durationMs,
        restartRequestIds: [],
      };
      pulses.push(pulse);
      handlers.handlePulse(pulse);
    },
  };
}
