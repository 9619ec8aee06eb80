import { createTimer, SECOND_MS, type GatePosition } from '@gatepost/protocol';
import type { PositionTracker } from '../opens/position-tracker.ts';
import type { SessionContext } from './session-context.ts';

const MIN_REPORT_INTERVAL_MS = SECOND_MS;

/** Returns a function that sends the position if it has changed, at most once a second. */
export function createPositionReporter(
  context: Pick<
    SessionContext,
    'clock' | 'wallClock' | 'positionSensor' | 'claimStore' | 'sendMessage'
  >,
  positionTracker: PositionTracker
): () => void {
  const { clock, wallClock, positionSensor, claimStore } = context;
  const intervalTimer = createTimer(clock, reportPosition);
  let reportedPosition: GatePosition | null = null;

  function getChangeTimeMs(): number | null {
    const changedAtMs = positionTracker.getChangedAtMs();
    if (changedAtMs === null) return null;
    const ageMs = Math.floor(clock.getMonotonicMs() - changedAtMs);
    return wallClock.readTime().timeMs - ageMs;
  }

  function reportPosition(): void {
    if (positionSensor === null || claimStore.getClaim() === null) return;
    const position = positionTracker.getPosition();
    if (position === reportedPosition || intervalTimer.isPending()) return;
    reportedPosition = position;
    intervalTimer.startTimer(MIN_REPORT_INTERVAL_MS);
    const changedAtMs = getChangeTimeMs();
    context.sendMessage({ type: 'position', position, changedAtMs });
  }

  return reportPosition;
}
